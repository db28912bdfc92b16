import type { Account, AccountRole } from '../../domain/accounts';
import { SEED_ACCOUNTS, type SeedAccount } from '../../domain/seedAccounts';
import type { Db, SqlValue } from '../Db';
import { findRow, getRow, insertRow, insertRows, listIds, updateRow } from '../queries';

export type AccountFields = Omit<Account, 'id' | 'seedKey' | 'role'>;

/** Tables whose rows mean nothing without their account, and are deleted with it. */
const ACCOUNT_DETAIL_TABLES = [
  'known_balance',
  'classify_rule',
  'bank_row',
  'import_batch',
  'csv_mapping',
  'budget_change',
  'dismissed_series',
];

/** Ordered by code. */
export async function listAccounts(db: Db): Promise<Account[]> {
  const rows = await db.getAll<Account>(
    `SELECT id, code, custom_name AS customName, seed_key AS seedKey, type, parent_id AS parentId,
       bank_id AS bankId, is_cash AS isCash, is_archived AS isArchived, role, icon, color
     FROM account ORDER BY code`,
  );
  return rows.map((row) => ({
    ...row,
    isCash: Boolean(row.isCash),
    isArchived: Boolean(row.isArchived),
  }));
}

export async function getSystemAccountId(db: Db, role: AccountRole): Promise<number> {
  const { id } = await getRow<{ id: number }>(db, 'SELECT id FROM account WHERE role = ?', [role]);
  return id;
}

/** The accounts of the most recently written lines, newest first, with repeats. */
export function listRecentAccountIds(db: Db): Promise<number[]> {
  return listIds(
    db,
    'SELECT account_id AS id FROM entry_line ORDER BY entry_line.id DESC LIMIT 200',
  );
}

export async function insertSeedAccounts(db: Db): Promise<void> {
  const seeds: [string, SeedAccount][] = Object.entries(SEED_ACCOUNTS);
  const idsByKey = new Map(seeds.map(([key], index) => [key, index + 1]));
  await insertRows(
    db,
    'account',
    ['id', 'seed_key', 'code', 'type', 'parent_id', 'is_cash', 'role', 'icon', 'color'],
    seeds.map(([key, seed], index) => [
      index + 1,
      key,
      seed.code,
      seed.type,
      idsByKey.get(seed.parentKey ?? '') ?? null,
      seed.isCash ? 1 : 0,
      seed.role ?? null,
      seed.icon,
      seed.color,
    ]),
  );
}

export function insertAccount(db: Db, fields: AccountFields): Promise<number> {
  return insertRow(db, 'account', toAccountRow(fields));
}

export function rewriteAccount(db: Db, account: Account): Promise<void> {
  return updateRow(db, 'account', account.id, toAccountRow(account));
}

export async function deleteAccountById(db: Db, id: number): Promise<void> {
  for (const table of ACCOUNT_DETAIL_TABLES) {
    await db.run(`DELETE FROM ${table} WHERE account_id = ?`, [id]);
  }
  await db.run('DELETE FROM account WHERE id = ?', [id]);
}

/** An archived balance-sheet account must stay at a zero balance. */
export function findArchivedAccountWithBalance(db: Db): Promise<{ code: string } | null> {
  return findRow(
    db,
    `SELECT code FROM account
     WHERE is_archived AND type NOT IN ('income', 'expense') AND (
       SELECT sum(debit_cents - credit_cents) FROM account_month_total WHERE account_id = account.id
     ) <> 0
     LIMIT 1`,
  );
}

function toAccountRow(fields: AccountFields): Record<string, SqlValue> {
  return {
    code: fields.code,
    custom_name: fields.customName,
    type: fields.type,
    parent_id: fields.parentId,
    bank_id: fields.bankId,
    is_cash: Number(fields.isCash),
    is_archived: Number(fields.isArchived),
    icon: fields.icon,
    color: fields.color,
  };
}
