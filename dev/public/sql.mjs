// The app's Sql interface on a sqlite-wasm database. The browser's worker and Node both use it.

/** @returns {import('../../src/types/storage').Sql} */
export const sqlOn = (database) => ({
  query: async (sql, params = []) =>
    database.selectObjects(sql, params.length > 0 ? params : undefined),
  async runEach(sql, paramSets) {
    const statement = database.prepare(sql);
    try {
      for (const params of paramSets) statement.bind(params).stepReset();
    } finally {
      statement.finalize();
    }
  },
  runScript: async (sql) => void database.exec(sql),
});
