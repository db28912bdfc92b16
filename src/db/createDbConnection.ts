import type { Db, DbConnection, DbDriver } from './Db';

/** Queues every operation on `driver`, so that no query joins another caller's transaction. */
export function createDbConnection(driver: DbDriver): DbConnection {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    exec: (sql) => enqueue(() => driver.exec(sql)),
    run: (sql, params) => enqueue(() => driver.run(sql, params)),
    getAll: (sql, params) => enqueue(() => driver.getAll(sql, params)),
    transaction: (work) => enqueue(() => runTransaction(driver, work)),
    close: () => enqueue(() => driver.close()),
  };
}

async function runTransaction<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  await db.exec('BEGIN');
  try {
    const result = await work(db);
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await Promise.allSettled([db.exec('ROLLBACK')]);
    throw error;
  }
}
