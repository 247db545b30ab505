export type SqlValue = string | number | null;

/** One SQLite connection. A subset of expo-sqlite's `SQLiteDatabase`. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** Every `path` is relative to the document directory, which iOS moves on app updates. */
export interface FileStore {
  /** Moves a temporary file to `path` and creates its directories. Rejects if `path` exists. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  /** Resolves to the absolute URI, or to `null` if the file is missing or empty. */
  findUri(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes the photos and PDFs that device libraries left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}
