import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** Real SQLite behind the `SqlConnection` interface. `fileBytes` is the content of a database file. */
export async function openSqlite(fileBytes?) {
  const sqlite = new (await sqlJsPromise).Database(fileBytes && Uint8Array.from(fileBytes));
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => void sqlite.run(sql, parameters),
    async getAllAsync(sql, parameters = []) {
      const [{ columns = [], values = [] } = {}] = sqlite.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    /** Discards an open transaction, as the end of the process would. */
    exportFile() {
      // Unlike BEGIN, SAVEPOINT is valid both inside and outside a transaction.
      sqlite.exec('SAVEPOINT export; ROLLBACK');
      return sqlite.export();
    },
  };
}
