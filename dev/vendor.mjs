/** Package files that the browser loads as they are, by the folder of public/vendor that gets them. */
export const VENDOR_FILES = {
  sqlite: [
    '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
    '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  ],
};
