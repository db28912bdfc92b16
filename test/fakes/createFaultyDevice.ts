import type { SqliteDatabase, SqliteModule } from '../../src/platform/expo/createSqlCipherStorage';
import { createSqlCipherModule } from './createSqlCipherModule';
import {
  createSqlCipherPlatformServices,
  type SqlCipherPlatformServices,
} from './createSqlCipherPlatformServices';

/** `diskFull` fails one step. `kill` fails that step and every later one, as if the app had died. */
export type FaultKind = 'diskFull' | 'kill';

export interface FaultyDevice {
  platform: SqlCipherPlatformServices;
  /** A step is one call to SQLite, the file system or the keystore, counted from now. */
  injectFault(kind: FaultKind, stepIndex: number): void;
  /** Removes the fault, and tells whether its step was reached. */
  clearFault(): boolean;
  /** Drops every connection, as the end of the process does. */
  closeConnections(): Promise<void>;
}

/** Real SQLCipher files, without slow key derivation, so that a test can try every step. */
export function createFaultyDevice(): FaultyDevice {
  const connections = new Set<SqliteDatabase>();
  let fault: { kind: FaultKind; stepIndex: number } | null = null;
  let stepCount = 0;

  function failStep<Args extends unknown[], Result>(
    step: (...args: Args) => Promise<Result>,
    leavePartialEffect?: (...args: Args) => Promise<void>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      const stepIndex = stepCount++;
      if (!fault || stepIndex < fault.stepIndex) return step(...args);
      if (stepIndex === fault.stepIndex) await leavePartialEffect?.(...args);
      else if (fault.kind === 'diskFull') return step(...args);
      throw new Error('database or disk is full');
    };
  }

  const sqlCipher = createSqlCipherModule();
  const sqlite: SqliteModule = {
    openDatabaseAsync: failStep(async (...args) => {
      const database = await sqlCipher.openDatabaseAsync(...args);
      connections.add(database);
      return {
        execAsync: failStep((sql) =>
          database.execAsync(sql.startsWith('PRAGMA key') ? `${sql}; PRAGMA kdf_iter = 1` : sql),
        ),
        runAsync: failStep(database.runAsync),
        getAllAsync: failStep(database.getAllAsync),
        async closeAsync() {
          connections.delete(database);
          await database.closeAsync();
        },
      };
    }),
  };

  const platform = createSqlCipherPlatformServices(sqlite);
  const { keystore, storage } = platform;
  const { writeFile } = storage;
  storage.writeFile = failStep(writeFile, (fileName, bytes) =>
    writeFile(fileName, bytes.subarray(0, bytes.length / 2)),
  );
  storage.readFile = failStep(storage.readFile);
  storage.deleteFile = failStep(storage.deleteFile);
  storage.listFileNames = failStep(storage.listFileNames);
  keystore.storeSecret = failStep(keystore.storeSecret);
  keystore.deleteSecret = failStep(keystore.deleteSecret);

  return {
    platform,
    injectFault(kind, stepIndex) {
      fault = { kind, stepIndex };
      stepCount = 0;
    },
    clearFault() {
      const wasReached = fault !== null && stepCount > fault.stepIndex;
      fault = null;
      return wasReached;
    },
    async closeConnections() {
      for (const database of connections) await database.closeAsync();
      connections.clear();
    },
  };
}
