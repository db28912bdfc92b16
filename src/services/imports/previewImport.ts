import { listAccounts } from '../../db/accounts/accounts';
import { getAccountTotals } from '../../db/accounts/accountTotals';
import {
  getTimingCents,
  listLaterTypedLineIds,
  listOpeningBalanceRows,
} from '../../db/accounts/knownBalances';
import type { Db } from '../../db/Db';
import { listOpeningEntries } from '../../db/entries/openingEntries';
import { listImportedLines, listUnlinkedLines } from '../../db/imports/bankRows';
import { findFirstBatchId } from '../../db/imports/importBatches';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import type { Account } from '../../domain/accounts';
import { groupByKey } from '../../domain/collections';
import { getEarlierDate, getLaterDate, type IsoDate } from '../../domain/dates';
import { getNetCents } from '../../domain/entries';
import { AppError } from '../../domain/errors';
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
import { getInstalmentToleranceCents } from '../../domain/loans/instalmentSplits';
import { sumOpeningCents } from '../../domain/openingEntries';
import { isOpeningEntryLocked } from '../accounts/knownBalances';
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
    instalmentToleranceCents: getInstalmentToleranceCents(ledger.currency),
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
    balance: await previewBalance(db, account.id, statement, today),
  };
}

async function previewBalance(
  db: Db,
  accountId: number,
  { closingBalance, rows }: Statement,
  today: IsoDate,
): Promise<BalancePreview | null> {
  if (!closingBalance) return null;
  const lastRowDate = findLastDate(rows) ?? today;
  // Some banks date the balance at the end of a period that has not ended.
  const date = getEarlierDate(closingBalance.date ?? lastRowDate, getLaterDate(today, lastRowDate));

  const totals = (await getAccountTotals(db, { endDate: date })).get(accountId);
  const isOwn = (item: { accountId: number }) => item.accountId === accountId;
  const openingEntries = (await listOpeningEntries(db)).filter(isOwn);
  const openingBalance = (await listOpeningBalanceRows(db)).find(isOwn);
  const isOpeningLocked = await isOpeningEntryLocked(db, accountId);
  // The opening entry precedes every other entry, whatever date it has until older rows arrive.
  const laterOpeningEntries = openingEntries.filter((entry) => entry.date > date);
  return {
    date,
    statementCents: closingBalance.amountCents,
    booksCents:
      (totals ? getNetCents(totals) : 0) +
      sumOpeningCents(laterOpeningEntries, accountId) +
      (await getTimingCents(db, accountId, date)),
    openingBalanceDate: openingBalance && !isOpeningLocked ? openingBalance.date : null,
    laterTypedLineIds: await listLaterTypedLineIds(db, accountId),
    canSetOpeningBalance: !openingBalance && openingEntries.length === 0,
    isFirstImport: (await findFirstBatchId(db, accountId)) === null,
  };
}
