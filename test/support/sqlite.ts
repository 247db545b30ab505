// The package's root would resolve to its browser build under jsdom.
import initSqlJs from 'sql.js/dist/sql-wasm.js';

const sqlJsPromise = initSqlJs();

/** Real SQLite behind the `SqlConnection` interface. `fileBytes` is the content of a database file. */
export async function openSqlite(fileBytes?) {
  const sqlite = new (await sqlJsPromise).Database(fileBytes && new Uint8Array(fileBytes));

  function queryRows(sql, parameters = []) {
    const [{ columns = [], values = [] } = {}] = sqlite.exec(sql, parameters);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  return {
    databasePath: sqlite.filename,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => ({
      changes: sqlite.run(sql, parameters).getRowsModified(),
    }),
    getAllAsync: async (sql, parameters?) => queryRows(sql, parameters),
    getFirstAsync: async (sql, parameters?) => queryRows(sql, parameters)[0] ?? null,
    // sql.js would delete the file on close.
    closeAsync: async () => undefined,
    /** Discards an open transaction, as the end of the process would. */
    exportFile() {
      // Unlike BEGIN, SAVEPOINT is valid both inside and outside a transaction.
      sqlite.exec('SAVEPOINT export; ROLLBACK');
      return sqlite.export();
    },
  };
}

/** Resolves to the content of a compacted copy. Unlike `exportFile`, it leaves `sql` as it is. */
export async function exportSnapshot(sql) {
  const snapshot = await openSqlite();
  await sql.runAsync('VACUUM INTO ?', [snapshot.databasePath]);
  return snapshot.exportFile();
}

export function createSqlSnapshots(fileStore) {
  return {
    createSnapshot: async (sql) => fileStore.addTemporaryFile(await exportSnapshot(sql)),
    openSnapshot: async (uri) => openSqlite(await fileStore.readBytes(uri)),
  };
}
