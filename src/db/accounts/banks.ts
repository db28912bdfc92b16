import type { Bank } from '../../domain/accounts';
import type { Db } from '../Db';
import { insertRow, updateRow } from '../queries';

export function listBanks(db: Db): Promise<Bank[]> {
  return db.getAll('SELECT id, name FROM bank ORDER BY name COLLATE NOCASE');
}

export function insertBank(db: Db, name: string): Promise<number> {
  return insertRow(db, 'bank', { name });
}

export function rewriteBank(db: Db, { id, name }: Bank): Promise<void> {
  return updateRow(db, 'bank', id, { name });
}

/** Its accounts stay, with no bank. */
export async function deleteBankById(db: Db, id: number): Promise<void> {
  await db.run('UPDATE account SET bank_id = NULL WHERE bank_id = ?', [id]);
  await db.run('DELETE FROM bank WHERE id = ?', [id]);
}
