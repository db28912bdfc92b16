import type { AccountLink } from '../../domain/linkedAccounts/linkedAccounts';
import { SEED_ACCOUNTS, type SeedKey } from '../../domain/seedAccounts';
import type { Db } from '../Db';
import { getRow, insertRow } from '../queries';

export function listAccountLinks(db: Db): Promise<AccountLink[]> {
  return db.getAll(
    `SELECT account_id AS accountId, 'loan' AS use, id AS ownerId, name FROM loan
     UNION ALL SELECT account_id, 'fixedAsset', id, name FROM fixed_asset
     UNION ALL SELECT paying_account_id, 'loanPayment', id, name FROM loan`,
  );
}

/** The opening entry stops following the account's known balance, which stays as an assertion. */
export async function releaseOpeningBalance(db: Db, accountId: number): Promise<void> {
  await db.run('UPDATE known_balance SET is_opening = 0 WHERE account_id = ? AND is_opening', [
    accountId,
  ]);
}

export function insertSeedAccount(db: Db, seedKey: SeedKey, code: string): Promise<number> {
  const { type, icon, color } = SEED_ACCOUNTS[seedKey];
  return insertRow(db, 'account', { seed_key: seedKey, code, type, is_cash: 0, icon, color });
}

/** Counts the standard entries with a line on `accountId`, other than `excludedEntryIds`. */
export async function countOtherEntries(
  db: Db,
  accountId: number,
  excludedEntryIds: readonly number[],
): Promise<number> {
  const { entryCount } = await getRow<{ entryCount: number }>(
    db,
    `SELECT count(DISTINCT e.id) AS entryCount
     FROM entry_line AS l CROSS JOIN entry AS e ON e.id = l.entry_id
     WHERE l.account_id = ? AND e.kind = 'standard'
       AND e.id NOT IN (SELECT value FROM json_each(?))`,
    [accountId, JSON.stringify(excludedEntryIds)],
  );
  return entryCount;
}
