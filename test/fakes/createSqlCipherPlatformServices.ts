import { mkdtempSync, rmSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createSqlCipherStorage,
  type SqliteModule,
  type StorageDirectory,
} from '../../src/platform/expo/createSqlCipherStorage';
import {
  createFakePlatformServices,
  type FakePlatformServices,
} from './createFakePlatformServices';
import { createSqlCipherModule } from './createSqlCipherModule';

export interface SqlCipherPlatformServices extends FakePlatformServices {
  directoryPath: string;
  removeDirectory(): void;
}

/** The fake device, but with real SQLCipher files in a temporary directory, on the phone's adapter. */
export function createSqlCipherPlatformServices(
  sqlite: SqliteModule = createSqlCipherModule(),
): SqlCipherPlatformServices {
  const directoryPath = mkdtempSync(join(tmpdir(), 'foyer-'));
  return {
    ...createFakePlatformServices(),
    storage: createSqlCipherStorage(sqlite, createNodeDirectory(directoryPath)),
    directoryPath,
    removeDirectory: () => rmSync(directoryPath, { recursive: true, force: true }),
  };
}

function createNodeDirectory(path: string): StorageDirectory {
  return {
    path,
    prepare: async () => void (await mkdir(path, { recursive: true })),
    listFileNames: () => readdir(path),
    async readFile(fileName) {
      const buffer = await readFile(join(path, fileName));
      return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
    },
    writeFile: (fileName, bytes) => writeFile(join(path, fileName), bytes),
    deleteFile: (fileName) => rm(join(path, fileName)),
  };
}
