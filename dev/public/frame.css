:root {
  --ground: #08080c;
  --surface: #111018;
  --raised: #181622;
  --border: #6a539973;
  --violet: #6a5399;
  --text: #f0edf8;
  --soft: #a9a3ba;
  color-scheme: dark;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  color: var(--text);
  background: #1c1a24;
  font:
    13px/18px PlusJakartaSans-Regular,
    system-ui,
    sans-serif;
}

/* Containment makes the phone, not the window, the frame of fixed elements such as toasts. */
#phone {
  width: 100%;
  height: 100%;
  background: var(--ground);
  contain: strict;
}
#phone * {
  scrollbar-width: none;
  /* Phones do not hint text. */
  text-rendering: geometricPrecision;
}
#phone [role='dialog'] {
  outline: none;
}
#root {
  display: flex;
  height: 100%;
}
#other-tab {
  margin: 40% 32px;
  font-size: 15px;
  line-height: 22px;
  text-align: center;
}

.date-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 46px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  color: inherit;
  background: var(--surface);
  font: inherit;
  font-size: 15px;
}

@media (min-width: 840px) {
  body {
    gap: 40px;
  }
  #phone,
  #panel {
    height: min(844px, 100% - 40px);
  }
  #phone {
    width: 390px;
    border-radius: 32px;
    box-shadow:
      0 0 0 8px #000,
      0 0 0 9px #3a3648;
  }
}
