/** Package files that the browser loads as they are, by the folder of public/vendor that gets them. */
export const VENDOR_FILES = {
  sqlite: [
    '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
    '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  ],
  tesseract: [
    'tesseract.js/dist/tesseract.esm.min.js',
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ],
  pdf: [
    'pdfjs-dist/build/pdf.min.mjs',
    'pdfjs-dist/build/pdf.worker.min.mjs',
    'pdfjs-dist/standard_fonts',
  ],
};
