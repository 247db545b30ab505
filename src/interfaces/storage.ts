export type SqlValue = string | number | null;

/** One SQLite connection. A subset of expo-sqlite's `SQLiteDatabase`. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

interface SnapshotConnection extends SqlConnection {
  /** The argument for `ATTACH DATABASE`. */
  databasePath: string;
  closeAsync(): Promise<void>;
}

export interface SqlSnapshots {
  /** Copies the database, without the remains of deleted rows. Resolves to a temporary URI. */
  createSnapshot(sql: SqlConnection): Promise<string>;
  openSnapshot(uri: string): Promise<SnapshotConnection>;
}

export interface FileInfo {
  /** Absolute. */
  uri: string;
  size: number;
}

export type FileFault = 'fileMissing' | 'fileDamaged';

export interface ChunkReader {
  size: number;
  /** Resolves to fewer than `byteCount` bytes only at the end of the file. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface ChunkWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Returns the URI of the file. */
  close(): string;
}

/** Every `path` is relative to the document directory, which iOS moves on app updates. */
export interface FileStore {
  /** Moves a file to `path` and creates its directories. Rejects if `path` exists. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to `null` if the file is missing or empty. */
  findFile(path: string): Promise<FileInfo | null>;
  /** Resolves to the paths of all files below a directory. A missing one has none. */
  listFiles(path: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  openFile(uri: string): Promise<ChunkReader>;
  /** Several can have the same `fileName`. It is `null` for a file that no user sees. */
  createTemporaryFile(fileName: string | null): Promise<ChunkWriter>;
  /** Deletes the app's temporary files, and those that device libraries left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
  getFreeBytes(): Promise<number>;
}
