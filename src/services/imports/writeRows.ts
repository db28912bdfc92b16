import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { getSystemAccountId } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import { insertEntries, listEntriesById, replaceEntryLines } from '../../db/entries/entries';
import { insertBankRows, type BankRows } from '../../db/imports/bankRows';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { yieldToEventLoop } from '../../domain/chunks';
import { indexById } from '../../domain/collections';
import { buildLinePair, MAX_DESCRIPTION_LENGTH } from '../../domain/entries';
import { isDateLocked } from '../../domain/fiscalYears';
import { adjustInstalmentLines } from '../../domain/imports/adjustInstalmentLines';
import type { PreviewRow } from '../../domain/imports/importPreview';
import { buildIdentityText } from '../../domain/imports/matchRows';
import type { StatementRow } from '../../domain/imports/statement';
import type { CryptoProvider } from '../../platform/CryptoProvider';
import type { Ledger } from '../ledger/Ledger';
import { findRuleAccounts } from './findRuleAccounts';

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
  const ruleAccountIds = await findRuleAccounts(db, batch.accountId, rows);
  const origin = { createdAt: context.ledger.clock.getNow(), importBatchId: batch.id };

  for (let start = 0; start < rows.length; start += INSERT_ROW_COUNT) {
    const chunk = rows.slice(start, start + INSERT_ROW_COUNT);
    const drafts = chunk.map(({ rowNumber, date, description, amountCents }) => {
      const otherAccountId = ruleAccountIds.get(rowNumber) ?? suspenseAccountId;
      return {
        date,
        description: description.slice(0, MAX_DESCRIPTION_LENGTH),
        lines: buildLinePair(batch.accountId, otherAccountId, amountCents),
      };
    });
    const entries = await insertEntries(db, drafts, origin);
    const bankLines = entries.flatMap(({ lines }) =>
      lines.filter(({ accountId }) => accountId === batch.accountId),
    );
    const lineIds = bankLines.map(({ id }) => id);
    await saveIdentities(db, context, batch, { rows: chunk, lineIds, isLinked: false });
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

  const { lockedThroughDate } = await getLedgerDates(db);
  const adjustedLinks = links.filter(
    ({ row, line }) =>
      row.amountCents !== line.amountCents && !isDateLocked(line.date, lockedThroughDate),
  );
  const entryIds = adjustedLinks.map(({ line }) => line.entryId);
  const entriesById = indexById(await listEntriesById(db, entryIds));
  await replaceEntryLines(
    db,
    adjustedLinks.flatMap(({ row, line }) => {
      const entry = entriesById.get(line.entryId);
      return entry ? { entry, lines: adjustInstalmentLines(entry, line, row.amountCents) } : [];
    }),
  );
  const lineIds = links.map(({ line }) => line.lineId);
  await saveIdentities(db, context, batch, { rows, lineIds, isLinked: true });
}

/** `lineIds` holds the bank line of each of `rows`, in order. */
async function saveIdentities(
  db: Db,
  { crypto, onRowsWritten }: ImportContext,
  batch: Batch,
  { rows, lineIds, isLinked }: Omit<BankRows, 'hashes'>,
): Promise<void> {
  const hashRow = async (row: StatementRow) => {
    const identity = utf8fromStringLoose(`${batch.accountId}|${buildIdentityText(row)}`);
    return toHex(await crypto.computeSha256(identity));
  };
  const hashes: string[] = [];
  for (let start = 0; start < rows.length; start += CONCURRENT_DIGEST_COUNT) {
    const group = rows.slice(start, start + CONCURRENT_DIGEST_COUNT);
    hashes.push(...(await Promise.all(group.map(hashRow))));
    onRowsWritten(group.length);
    if (group.length === CONCURRENT_DIGEST_COUNT) await yieldToEventLoop();
  }
  await insertBankRows(db, batch, { rows, lineIds, hashes, isLinked });
}
