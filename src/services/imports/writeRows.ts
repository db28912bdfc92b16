import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { getSystemAccountId } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import { insertEntries, listEntriesById, replaceEntryLines } from '../../db/entries/entries';
import {
  type BankRow,
  deleteBankRows,
  insertBankRows,
  listRedatedTransferRows,
} from '../../db/imports/bankRows';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { yieldToEventLoop } from '../../domain/chunks';
import { indexById } from '../../domain/collections';
import type { Entry, EntryDraft, LineDraft } from '../../domain/entries';
import { isDateLocked } from '../../domain/fiscalYears';
import { adjustInstalmentLines } from '../../domain/imports/adjustInstalmentLines';
import type { PreviewRow } from '../../domain/imports/importPreview';
import {
  buildIdentityText,
  findNearerRows,
  getMatchRange,
  type UnlinkedLine,
} from '../../domain/imports/matchRows';
import { assignBankLines, buildRowEntry } from '../../domain/imports/rowEntries';
import type { StatementRow } from '../../domain/imports/statement';
import type { CryptoProvider } from '../../platform/CryptoProvider';
import type { Ledger } from '../ledger/Ledger';
import { findRuleAccounts } from './findRuleAccounts';
import { repostBankRows } from './releaseBankRows';

export interface ImportContext {
  ledger: Ledger;
  crypto: Pick<CryptoProvider, 'computeSha256'>;
  onRowsWritten: (rowCount: number) => void;
}

interface Batch {
  id: number;
  accountId: number;
}

/** Rows per bulk insert: few statements, yet no long task to build their parameters. */
const INSERT_ROW_COUNT = 2000;
/** Each digest is a native call, so a few hundred run at once rather than one after another. */
const CONCURRENT_DIGEST_COUNT = 500;

/** Posts each row against its rule's account, else against suspense. Returns the latter's count. */
export async function createRowEntries(
  db: Db,
  context: ImportContext,
  batch: Batch,
  rows: readonly StatementRow[],
): Promise<number> {
  const suspenseAccountId = await getSystemAccountId(db, 'suspense');
  const ruleAccountIds = await findRuleAccounts(db, context.ledger, batch.accountId, rows);
  const origin = { createdAt: context.ledger.clock.getNow(), importBatchId: batch.id };

  for (let start = 0; start < rows.length; start += INSERT_ROW_COUNT) {
    const chunk = rows.slice(start, start + INSERT_ROW_COUNT);
    const drafts = chunk.map((row) =>
      buildRowEntry(row, batch.accountId, ruleAccountIds.get(row.rowNumber) ?? suspenseAccountId),
    );
    const entries = await insertEntries(db, drafts, origin);
    await saveIdentities(db, context, batch, assignBankLines(chunk, entries));
  }
  return rows.length - ruleAccountIds.size;
}

/** Gives each matched line its row's identity, and a recorded instalment the bank's amount. */
export async function linkRows(
  db: Db,
  context: ImportContext,
  batch: Batch,
  rows: readonly PreviewRow[],
): Promise<void> {
  const links = rows.flatMap((row) =>
    row.flag.kind === 'similarEntry' ? { row, line: row.flag.line } : [],
  );
  if (links.length === 0) return;

  const differingLinks = links.filter(({ row, line }) => row.amountCents !== line.amountCents);
  await adjustInstalments(db, context, batch, differingLinks);
  await saveIdentities(
    db,
    context,
    batch,
    links.map(({ row, line }) => ({
      ...row,
      lineId: line.lineId,
      lineDate: line.date,
      isLinked: true,
    })),
  );
}

/** The difference goes to interest: in the instalment's entry, or in a new one if that is locked. */
async function adjustInstalments(
  db: Db,
  { ledger }: ImportContext,
  batch: Batch,
  links: readonly { row: StatementRow; line: UnlinkedLine }[],
): Promise<void> {
  const { lockedThroughDate } = await getLedgerDates(db);
  const entryIds = links.map(({ line }) => line.entryId);
  const entriesById = indexById(await listEntriesById(db, entryIds));

  const changes: { entry: Entry; lines: LineDraft[] }[] = [];
  const drafts: EntryDraft[] = [];
  for (const { row, line } of links) {
    const entry = entriesById.get(line.entryId);
    if (!entry || line.interestAccountId === null) continue;
    if (isDateLocked(line.date, lockedThroughDate)) {
      const difference = { ...row, amountCents: row.amountCents - line.amountCents };
      drafts.push(buildRowEntry(difference, batch.accountId, line.interestAccountId));
    } else {
      changes.push({ entry, lines: adjustInstalmentLines(entry, line, row.amountCents) });
    }
  }
  await replaceEntryLines(db, changes);
  await insertEntries(db, drafts, { createdAt: ledger.clock.getNow(), importBatchId: batch.id });
}

/**
 * A weekly transfer can be linked to the row of the week before or after, while its own is not
 * imported yet. Its own row now takes the line, and the other returns to suspense. Returns the
 * numbers of the rows that took a line.
 */
export async function relinkTransfers(
  db: Db,
  context: ImportContext,
  batch: Batch,
  rows: readonly StatementRow[],
): Promise<Set<number>> {
  const range = getMatchRange(rows);
  const heldRows = range ? await listRedatedTransferRows(db, batch.accountId, range) : [];
  const pairs = await findNearerRows(rows, heldRows);
  if (pairs.length === 0) return new Set();

  const displacedRows = pairs.map(([, heldRow]) => heldRow);
  await deleteBankRows(db, displacedRows);
  await repostBankRows(db, context.ledger, displacedRows);
  await saveIdentities(
    db,
    context,
    batch,
    pairs.map(([row, { lineId, lineDate }]) => ({ ...row, lineId, lineDate, isLinked: true })),
  );
  return new Set(pairs.map(([row]) => row.rowNumber));
}

async function saveIdentities(
  db: Db,
  { crypto, onRowsWritten }: ImportContext,
  { id: importBatchId, accountId }: Batch,
  rows: readonly Omit<BankRow, 'importBatchId' | 'accountId' | 'hash'>[],
): Promise<void> {
  const bankRows: BankRow[] = [];
  for (let start = 0; start < rows.length; start += CONCURRENT_DIGEST_COUNT) {
    const group = rows.slice(start, start + CONCURRENT_DIGEST_COUNT).map(async (row) => {
      const identity = utf8fromStringLoose(`${accountId}|${buildIdentityText(row)}`);
      const hash = toHex(await crypto.computeSha256(identity));
      return { ...row, importBatchId, accountId, hash };
    });
    bankRows.push(...(await Promise.all(group)));
    onRowsWritten(group.length);
    if (group.length === CONCURRENT_DIGEST_COUNT) await yieldToEventLoop();
  }
  await insertBankRows(db, bankRows);
}
