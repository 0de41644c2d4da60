<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Starkept</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 2 2'%3E%3Ccircle cx='1' cy='1' r='.8' fill='%239D65FF'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="/frame.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script type="module" src="/dialog-keys.mjs"></script>
  </head>
  <body>
    <main id="phone">
      <p id="other-tab" hidden>
        Starkept is open in another tab, and its database admits only one. Close that tab and this
        one will start.
      </p>
      <div id="root"></div>
    </main>
    <aside id="panel" aria-label="Control panel"></aside>
  </body>
</html>
