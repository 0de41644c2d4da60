/** The notes folder in a browser flow, as another app sees it. */
export const folderOf = (app) => ({
  paths: () =>
    app.run(async ({ services }) =>
      (await services.folder.vault().list()).map(({ path }) => path).sort(),
    ),

  read: (path) =>
    app.run(async ({ services }, path) => {
      const bytes = await services.folder.vault().read(path);
      return bytes && new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
    }, path),

  /** Each file is text or a list of bytes. The app then reads the folder. */
  write: (files) =>
    app.run(async ({ services: { folder } }, files) => {
      for (const [path, content] of Object.entries(files)) {
        const bytes = Array.isArray(content)
          ? new Uint8Array(content)
          : new TextEncoder().encode(content);
        await folder.vault().write(path, bytes);
      }
      await folder.rescan();
    }, files),
});

/** A note's row, by the start of its title. */
export const rowOf = (app, title) =>
  app.phone.getByRole('button', { name: new RegExp(`^${title}`) });
