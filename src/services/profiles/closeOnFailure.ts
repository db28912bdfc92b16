import type { DbConnection } from '../../db/Db';

/** Leaves `connection` open only if `work` resolves. */
export async function closeOnFailure<Result>(
  connection: DbConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    await connection.close();
    throw error;
  }
}
