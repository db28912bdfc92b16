import type { Dismissal, SeriesReference } from '../../domain/forecast/recurringSeries';
import type { Db } from '../Db';
import { insertRow } from '../queries';

export function listDismissals(db: Db): Promise<Dismissal[]> {
  return db.getAll(
    `SELECT id, account_id AS accountId, payee_key AS payeeKey, date, amount_cents AS amountCents
     FROM dismissed_series`,
  );
}

export async function insertDismissal(db: Db, reference: SeriesReference): Promise<void> {
  await insertRow(db, 'dismissed_series', {
    account_id: reference.accountId,
    payee_key: reference.payeeKey,
    date: reference.date,
    amount_cents: reference.amountCents,
  });
}

export async function deleteDismissalById(db: Db, id: number): Promise<void> {
  await db.run('DELETE FROM dismissed_series WHERE id = ?', [id]);
}
