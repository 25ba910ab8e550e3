import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const sqlJs = initSqlJs();

// WebAssembly compiles in real time, which fake timers do not wait for.
beforeAll(() => sqlJs);

/** Returns an `OpenDatabase` on real SQLite. Its files last as long as the returned function. */
export function createDatabaseOpener() {
  const databasesByFileName = new Map();

  return async (fileName) => {
    const { Database } = await sqlJs;
    if (!databasesByFileName.has(fileName)) databasesByFileName.set(fileName, new Database());
    const database = databasesByFileName.get(fileName);
    return {
      async execAsync(sql) {
        database.exec(sql);
      },
      async runAsync(sql, ...params) {
        database.run(sql, params.flat());
        return { changes: database.getRowsModified() };
      },
      async getAllAsync(sql, ...params) {
        const [{ columns, values } = { columns: [], values: [] }] = database.exec(
          sql,
          params.flat(),
        );
        return values.map((row) =>
          Object.fromEntries(columns.map((column, index) => [column, row[index]])),
        );
      },
    };
  };
}
