import { createDbConnection } from '../src/db/createDbConnection';
import { calculateAccountBalance } from '../src/domain/accounts';
import { toLocalDate, type IsoDate } from '../src/domain/dates';
import { buildLinePair, type Entry } from '../src/domain/entries';
import { SEED_ACCOUNTS, type SeedKey } from '../src/domain/seedAccounts';
import { getAccounts, getTotalsByAccount } from '../src/services/accounts/accounts';
import { createEntries } from '../src/services/entries/entries';
import type { Ledger } from '../src/services/ledger/Ledger';
import { initializeLedger, openLedger } from '../src/services/ledger/openLedger';
import { openSqlJsDriver } from './fakes/openSqlJsDriver';

/** The ids of the seeded accounts, which are the same in every new ledger. */
export const ACCOUNT_IDS = Object.fromEntries(
  Object.keys(SEED_ACCOUNTS).map((key, index) => [key, index + 1]),
) as Record<SeedKey, number>;

/** An in-memory ledger with the real schema and the seeded chart of accounts. */
export async function createTestLedger({
  today = '2026-06-15',
  currencyCode = 'EUR',
  fiscalYearStartMonth = 1,
} = {}): Promise<Ledger> {
  const connection = createDbConnection(await openSqlJsDriver());
  await initializeLedger(connection, { currencyCode, fiscalYearStartMonth });
  return openLedger(connection, { getNow: () => toLocalDate(today) });
}

/** Posts a two-line entry. Accounts are seed keys or ids. */
export async function postEntry(
  ledger: Ledger,
  date: IsoDate,
  debitAccount: SeedKey | number,
  creditAccount: SeedKey | number,
  amountCents: number,
  description = 'Test entry',
): Promise<Entry> {
  const lines = buildLinePair(toAccountId(debitAccount), toAccountId(creditAccount), amountCents);
  const [entry] = await createEntries(ledger, [{ date, description, lines }]);
  return entry!;
}

export async function getBalance(
  ledger: Ledger,
  account: SeedKey | number,
  endDate?: IsoDate,
): Promise<number> {
  const accountId = toAccountId(account);
  const { type } = (await getAccounts(ledger)).find(({ id }) => id === accountId)!;
  const totals = await getTotalsByAccount(ledger, { endDate });
  return calculateAccountBalance(type, totals.get(accountId));
}

/** Every row of every table of the books, by table name. */
export async function dumpTables({ db }: Pick<Ledger, 'db'>): Promise<Record<string, unknown[]>> {
  const tables = await db.getAll<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await db.getAll(`SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  return rowsByTable;
}

function toAccountId(account: SeedKey | number): number {
  return typeof account === 'number' ? account : ACCOUNT_IDS[account];
}
