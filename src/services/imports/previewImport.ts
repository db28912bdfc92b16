import { listAccounts } from '../../db/accounts/accounts';
import { getAccountTotals } from '../../db/accounts/accountTotals';
import { listOpeningBalanceRows } from '../../db/accounts/knownBalances';
import type { Db } from '../../db/Db';
import { listOpeningEntries } from '../../db/entries/openingEntries';
import { listImportedLines, listUnlinkedLines } from '../../db/imports/bankRows';
import { hasImportBatch } from '../../db/imports/importBatches';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import type { Account } from '../../domain/accounts';
import { groupByKey } from '../../domain/collections';
import { getEarlierDate, getLaterDate, type IsoDate } from '../../domain/dates';
import { getNetCents } from '../../domain/entries';
import { AppError } from '../../domain/errors';
import { isDateLocked } from '../../domain/fiscalYears';
import { canReceiveStatement } from '../../domain/imports/importBatch';
import {
  type AccountPreview,
  type BalancePreview,
  flagRows,
  type ImportSource,
} from '../../domain/imports/importPreview';
import { getMatchRange, matchRows } from '../../domain/imports/matchRows';
import {
  assertStatementCurrency,
  findLastDate,
  mergeStatements,
  type Statement,
  type StatementFormat,
} from '../../domain/imports/statement';
import { getToday, type Ledger } from '../ledger/Ledger';

export interface AccountStatement {
  account: Account;
  statement: Statement;
  format: StatementFormat;
}

/** What `importStatement` would do, for each account. It writes nothing. */
export async function previewImport(
  ledger: Ledger,
  source: ImportSource,
): Promise<AccountPreview[]> {
  const previews: AccountPreview[] = [];
  for (const accountStatement of await groupByAccount(ledger.db, ledger, source)) {
    previews.push(await previewAccount(ledger.db, ledger, accountStatement));
  }
  return previews;
}

/** Rejects another currency, and an account that cannot receive a statement. */
export async function groupByAccount(
  db: Db,
  ledger: Ledger,
  { targets, format }: ImportSource,
): Promise<AccountStatement[]> {
  const accounts = await listAccounts(db);
  return [...groupByKey(targets, ({ accountId }) => accountId)].map(([accountId, group]) => {
    const account = accounts.find(({ id }) => id === accountId);
    if (!account || !canReceiveStatement(account)) {
      throw new AppError('statementAccountInvalid', { accountId });
    }
    const statements = group.map(({ statement }) => statement);
    for (const statement of statements) assertStatementCurrency(statement, ledger.currency.code);
    return { account, format, statement: mergeStatements(statements) };
  });
}

export async function previewAccount(
  db: Db,
  ledger: Ledger,
  { account, statement, format }: AccountStatement,
): Promise<AccountPreview> {
  const today = getToday(ledger);
  const { lockedThroughDate } = await getLedgerDates(db);
  const range = getMatchRange(statement.rows);
  const matches = await matchRows({
    rows: statement.rows,
    format,
    importedLines: range ? await listImportedLines(db, account.id, range) : [],
    unlinkedLines: range ? await listUnlinkedLines(db, account.id, range) : [],
    instalmentToleranceCents: 10 ** ledger.currency.exponent,
  });
  const { rows, skippedRows } = await flagRows(statement.rows, matches, {
    today,
    lockedThroughDate,
  });
  return {
    accountId: account.id,
    accountNumber: statement.accountNumber,
    rows,
    skippedRows: statement.skippedRows.concat(skippedRows),
    balance: await previewBalance(db, account.id, statement, { today, lockedThroughDate }),
  };
}

async function previewBalance(
  db: Db,
  accountId: number,
  { closingBalance, rows }: Statement,
  { today, lockedThroughDate }: { today: IsoDate; lockedThroughDate: IsoDate | null },
): Promise<BalancePreview | null> {
  if (!closingBalance) return null;
  const lastRowDate = findLastDate(rows) ?? today;
  // Some banks date the balance at the end of a period that has not ended.
  const date = getEarlierDate(closingBalance.date ?? lastRowDate, getLaterDate(today, lastRowDate));

  const totals = (await getAccountTotals(db, { endDate: date })).get(accountId);
  const isOwn = (item: { accountId: number }) => item.accountId === accountId;
  const openingEntry = (await listOpeningEntries(db)).find(isOwn);
  const openingBalance = (await listOpeningBalanceRows(db)).find(isOwn);
  const isOpeningLocked = openingEntry ? isDateLocked(openingEntry.date, lockedThroughDate) : false;
  // The opening entry precedes every other entry, whatever date it has until older rows arrive.
  const laterOpeningCents = openingEntry && openingEntry.date > date ? openingEntry.netCents : 0;
  return {
    date,
    statementCents: closingBalance.amountCents,
    booksCents: (totals ? getNetCents(totals) : 0) + laterOpeningCents,
    openingBalanceDate: openingBalance && !isOpeningLocked ? openingBalance.date : null,
    canSetOpeningBalance: !openingBalance && !openingEntry,
    isFirstImport: !(await hasImportBatch(db, 'account_id', accountId)),
  };
}
