import { addToOpeningBalance, saveKnownBalance } from '../../db/accounts/knownBalances';
import type { Db } from '../../db/Db';
import { getLastIds } from '../../db/entries/entries';
import { saveCsvMapping } from '../../db/imports/csvMappings';
import { insertImportBatch } from '../../db/imports/importBatches';
import { applyAccountSign } from '../../domain/accounts';
import {
  countRowActions,
  getRowAction,
  type ImportRequest,
  type ImportResult,
  projectClosingBalance,
} from '../../domain/imports/importPreview';
import { findLastDate } from '../../domain/imports/statement';
import type { CryptoProvider } from '../../platform/CryptoProvider';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { type AccountStatement, groupByAccount, previewAccount } from './previewImport';
import { createRowEntries, type ImportContext, linkRows, relinkTransfers } from './writeRows';

/**
 * Imports every statement of a file as one transaction and one undo step. The rows are matched
 * again inside the transaction, by the code that built the preview. `onProgress` gets 0 to 1.
 */
export function importStatement(
  ledger: Ledger,
  crypto: Pick<CryptoProvider, 'computeSha256'>,
  request: ImportRequest,
  onProgress?: (ratio: number) => void,
): Promise<ImportResult> {
  const totalRowCount = request.targets.flatMap(({ statement }) => statement.rows).length;
  let writtenRowCount = 0;
  const onRowsWritten = (rowCount: number) => {
    writtenRowCount += rowCount;
    onProgress?.(writtenRowCount / totalRowCount);
  };

  return runLedgerCommand(ledger, { action: 'importStatement' }, async (db) => {
    const results: ImportResult[] = [];
    // One account after another, so that a transfer that a rule posts links to its other side.
    for (const accountStatement of await groupByAccount(db, ledger, request)) {
      const context = { ledger, crypto, onRowsWritten };
      results.push(await importAccount(db, context, accountStatement, request));
    }
    return sumResults(results);
  });
}

async function importAccount(
  db: Db,
  context: ImportContext,
  accountStatement: AccountStatement,
  { fileName, format, decisions, csvMapping, openingAccountIds = [] }: ImportRequest,
): Promise<ImportResult> {
  const { ledger } = context;
  const { accountId, accountNumber, rows, balance } = await previewAccount(
    db,
    ledger,
    accountStatement,
  );
  const counts = countRowActions(rows, decisions);
  const createdRows = rows.filter((row) => getRowAction(row, decisions) === 'create');
  const linkedRows = rows.filter((row) => getRowAction(row, decisions) === 'link');
  const writtenRows = createdRows.concat(linkedRows);
  const isOpening = Boolean(balance?.canSetOpeningBalance) && openingAccountIds.includes(accountId);
  if (writtenRows.length === 0 && !isOpening) {
    return { ...counts, unclassifiedCount: 0, lastDate: null };
  }

  const id = await insertImportBatch(db, {
    fileName,
    format,
    accountId,
    accountNumber,
    importedAt: ledger.clock.getNow(),
    rowCount: writtenRows.length,
    duplicateCount: counts.duplicateCount,
  });
  const batch = { id, accountId };
  const newRows = createdRows.filter(({ flag }) => flag.kind === 'new');
  const relinkedRowNumbers = await relinkTransfers(db, context, batch, newRows);
  await linkRows(db, context, batch, linkedRows);
  const postedRows = createdRows.filter(({ rowNumber }) => !relinkedRowNumbers.has(rowNumber));
  const unclassifiedCount =
    relinkedRowNumbers.size + (await createRowEntries(db, context, batch, postedRows));

  if (csvMapping) await saveCsvMapping(db, accountId, csvMapping);
  if (balance) {
    const { lateCents } = projectClosingBalance(rows, balance, decisions);
    const { type } = accountStatement.account;
    if (lateCents !== 0)
      await addToOpeningBalance(db, accountId, applyAccountSign(type, lateCents));
    await saveKnownBalance(db, {
      accountId,
      date: balance.date,
      balanceCents: applyAccountSign(type, balance.statementCents),
      lastEntryId: balance.date === getToday(ledger) ? (await getLastIds(db)).lastEntryId : null,
      importBatchId: id,
      isOpening,
    });
  }
  return { ...counts, unclassifiedCount, lastDate: findLastDate(writtenRows) };
}

function sumResults(results: readonly ImportResult[]): ImportResult {
  const sumCounts = (key: Exclude<keyof ImportResult, 'lastDate'>) =>
    results.reduce((count, result) => count + result[key], 0);
  return {
    createdCount: sumCounts('createdCount'),
    linkedCount: sumCounts('linkedCount'),
    duplicateCount: sumCounts('duplicateCount'),
    unclassifiedCount: sumCounts('unclassifiedCount'),
    lastDate: findLastDate(results.flatMap(({ lastDate }) => (lastDate ? { date: lastDate } : []))),
  };
}
