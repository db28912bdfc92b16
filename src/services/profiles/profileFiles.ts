import { getFormatVersion } from '../../db/migrations/runMigrations';
import {
  deleteDisposableFileRow,
  insertDisposableFile,
  listDisposableFiles,
} from '../../db/profiles/disposableFiles';
import { AppError } from '../../domain/errors';
import type { DatabaseFile } from '../../platform/AppStorage';
import { closeOnFailure } from './closeOnFailure';
import type { ProfileRegistry } from './ProfileRegistry';

export function getSaltFileName(dbFile: string): string {
  return `${dbFile}.salt`;
}

export function getKeystoreKey(dbFile: string): string {
  return `passphrase.${dbFile}`;
}

export async function readSalt(registry: ProfileRegistry, dbFile: string): Promise<Uint8Array> {
  await assertFileExists(registry, getSaltFileName(dbFile));
  return registry.platform.storage.readFile(getSaltFileName(dbFile));
}

/** A missing or empty file accepts any passphrase, and would pass for empty books. */
export async function openExistingDatabase(
  registry: ProfileRegistry,
  dbFile: string,
  passphrase: string,
): Promise<DatabaseFile> {
  await assertFileExists(registry, dbFile);
  const database = await registry.platform.storage.openDatabase(dbFile, passphrase);
  await closeOnFailure(database, async () => {
    if ((await getFormatVersion(database)) === 0) throw new AppError('profileFilesMissing');
  });
  return database;
}

/** A new file name, recorded so that the next launch discards the file unless a profile adopts it. */
export async function reserveDisposableFile(registry: ProfileRegistry): Promise<string> {
  const dbFile = `${registry.platform.crypto.createUuid()}.db`;
  await insertDisposableFile(registry.db, dbFile);
  return dbFile;
}

/** Discards the file after `work`, unless a profile has adopted it. */
export async function withDisposableFile<Result>(
  registry: ProfileRegistry,
  work: (dbFile: string) => Promise<Result>,
): Promise<Result> {
  const dbFile = await reserveDisposableFile(registry);
  try {
    return await work(dbFile);
  } finally {
    await discardFile(registry, dbFile);
  }
}

/** Never rejects: a file that cannot be deleted stays recorded, and the next launch retries. */
export async function discardFile(registry: ProfileRegistry, dbFile: string): Promise<void> {
  await Promise.allSettled([deleteIfDisposable(registry, dbFile)]);
}

export async function discardLeftoverFiles(registry: ProfileRegistry): Promise<void> {
  for (const dbFile of await listDisposableFiles(registry.db)) {
    await discardFile(registry, dbFile);
  }
}

/** Deletes the database, its journal files, its salt and its keystore item. */
async function deleteIfDisposable(registry: ProfileRegistry, dbFile: string): Promise<void> {
  if (!(await listDisposableFiles(registry.db)).includes(dbFile)) return;
  const { keystore, storage } = registry.platform;
  await keystore.deleteSecret(getKeystoreKey(dbFile));
  for (const fileName of await storage.listFileNames()) {
    if (fileName.startsWith(dbFile)) await storage.deleteFile(fileName);
  }
  await deleteDisposableFileRow(registry.db, dbFile);
}

async function assertFileExists(registry: ProfileRegistry, fileName: string): Promise<void> {
  const fileNames = await registry.platform.storage.listFileNames();
  if (!fileNames.includes(fileName)) throw new AppError('profileFilesMissing', { fileName });
}
