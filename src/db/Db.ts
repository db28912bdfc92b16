export type SqlValue = string | number | null;

/** Runs SQL. Parameters bind to `?` or `?1`, `?2`... in order. */
export interface Db {
  /** Runs any number of statements that take no parameter. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection as its driver provides it, with no queue. */
export interface DbDriver extends Db {
  close(): Promise<void>;
}

/** A connection that runs one operation or one transaction at a time. */
export interface DbConnection extends DbDriver {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must query through the
   * `db` that it receives: a query on the connection would wait for the transaction forever.
   */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}
