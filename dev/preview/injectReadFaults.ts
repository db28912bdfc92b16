import type { AppStorage } from '../../src/platform/AppStorage';
import type { Db } from '../../src/db/Db';

const POLL_INTERVAL_MS = 50;

export interface ReadFault {
  kind: 'stall' | 'fail';
  /** Limits the fault to the statements that contain this text. */
  sqlFragment?: string;
}

declare global {
  /** Set it from the browser's console or from a scenario, to see loading and error states. */
  var readFault: ReadFault | undefined;
}

/** Database reads wait while `globalThis.readFault` is a stall, and reject while it is a failure. */
export function injectReadFaults(storage: AppStorage): AppStorage {
  return {
    ...storage,
    async openDatabase(fileName, passphrase) {
      const file = await storage.openDatabase(fileName, passphrase);
      return {
        ...wrapReads(file),
        transaction: (work) => file.transaction((db) => work(wrapReads(db))),
      };
    },
  };
}

function wrapReads<Source extends Db>(db: Source): Source {
  const getAll: Db['getAll'] = async (sql, params) => {
    while (getFaultKind(sql) === 'stall') {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    if (getFaultKind(sql) === 'fail') throw new Error('readFault.kind is "fail"');
    return db.getAll(sql, params);
  };
  return { ...db, getAll };
}

function getFaultKind(sql: string): ReadFault['kind'] | undefined {
  const fault = globalThis.readFault;
  return fault && sql.includes(fault.sqlFragment ?? '') ? fault.kind : undefined;
}
