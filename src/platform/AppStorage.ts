import type { DbConnection } from '../db/Db';

export interface DatabaseFile extends DbConnection {
  /** Writes a consistent snapshot, under the same passphrase, to a file that does not exist yet. */
  copyTo(fileName: string): Promise<void>;
  /** Re-encrypts the file in one transaction. */
  changePassphrase(newPassphrase: string): Promise<void>;
}

export interface FileStore {
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<Uint8Array>;
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

/** The app's private directory. It is flat, and excluded from the system's backups. */
export interface AppStorage extends FileStore {
  /**
   * Opens a new connection, with foreign keys enforced, and creates the file if it is missing. A
   * null `passphrase` means no encryption. Rejects with `wrongPassword` if the file is unreadable.
   */
  openDatabase(fileName: string, passphrase: string | null): Promise<DatabaseFile>;
}
