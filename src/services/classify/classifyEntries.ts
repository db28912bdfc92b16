import { getSystemAccountId } from '../../db/accounts/accounts';
import { insertPairs } from '../../db/classify/transfers';
import { listUnclassifiedEntries, moveLines } from '../../db/classify/unclassifiedEntries';
import type { Db } from '../../db/Db';
import type { AccountChoice, ClassifyRequest } from '../../domain/classify/classifyRequest';
import type { TransferPair } from '../../domain/classify/transfers';
import { AppError } from '../../domain/errors';
import type { UndoLabel } from '../../domain/undo';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { applyInstalmentSplits } from '../loans/instalments';
import { assertAssignableAccounts, assignAccounts, type Assignment } from './assignAccounts';
import { saveAndRunRules } from './rules';

/**
 * Applies a request as one undo step, and returns how many entries it classified, those of its new
 * rules included. Entries that are locked or already classified are skipped.
 */
export function classifyEntries(ledger: Ledger, request: ClassifyRequest): Promise<number> {
  const { choices = [], transfers = [], instalmentEntryIds = [] } = request;
  const buildLabel = (count: number): UndoLabel => ({ action: 'classifyEntries', count });
  return runLedgerCommand(ledger, buildLabel, async (db) => {
    let entryCount = await splitInstalments(db, ledger, instalmentEntryIds);
    entryCount += await confirmTransfers(db, transfers);
    entryCount += await applyChoices(db, choices);
    if (entryCount === 0) throw await buildNothingClassifiedError(db, choices);

    const ruleDrafts = choices.flatMap(({ rulePattern, accountId }) =>
      rulePattern ? { pattern: rulePattern, accountId, isMerchantOnly: true } : [],
    );
    entryCount += await saveAndRunRules(db, ledger, ruleDrafts);
    return entryCount;
  });
}

/** The two entries go back to their merchants' groups, and are not proposed together again. */
export function declineTransfer(ledger: Ledger, pair: TransferPair): Promise<void> {
  return runLedgerCommand(ledger, { action: 'declineTransfer' }, (db) =>
    insertPairs(db, 'declined_transfer', [pair]),
  );
}

async function splitInstalments(
  db: Db,
  ledger: Ledger,
  entryIds: readonly number[],
): Promise<number> {
  if (entryIds.length === 0) return 0;
  const openEntryIds = (await listUnclassifiedEntries(db, entryIds)).map(({ entryId }) => entryId);
  await applyInstalmentSplits(db, ledger, openEntryIds);
  return openEntryIds.length;
}

async function confirmTransfers(db: Db, pairs: readonly TransferPair[]): Promise<number> {
  if (pairs.length === 0) return 0;
  const listEntryIds = (pair: TransferPair) => [pair.outgoingEntryId, pair.incomingEntryId];
  const entries = await listUnclassifiedEntries(db, pairs.flatMap(listEntryIds));
  const unclassifiedIds = new Set(entries.map(({ entryId }) => entryId));
  const openPairs = pairs.filter((pair) =>
    listEntryIds(pair).every((entryId) => unclassifiedIds.has(entryId)),
  );

  const fromAccountId = await getSystemAccountId(db, 'suspense');
  const toAccountId = await getSystemAccountId(db, 'transferClearing');
  const entryIds = openPairs.flatMap(listEntryIds);
  await moveLines(
    db,
    entryIds.map((entryId) => ({ entryId, fromAccountId, toAccountId })),
  );
  await insertPairs(db, 'transfer_pair', openPairs);
  return entryIds.length;
}

async function applyChoices(db: Db, choices: readonly AccountChoice[]): Promise<number> {
  await assertAssignableAccounts(
    db,
    choices.map(({ accountId }) => accountId),
  );
  return assignAccounts(db, await listAssignments(db, choices), 'user');
}

async function listAssignments(db: Db, choices: readonly AccountChoice[]): Promise<Assignment[]> {
  const accountIdsByEntryId = new Map(
    choices.flatMap(({ entryIds, accountId }) => entryIds.map((id) => [id, accountId] as const)),
  );
  const entries = await listUnclassifiedEntries(db, [...accountIdsByEntryId.keys()]);
  return entries.flatMap((entry) => {
    const targetAccountId = accountIdsByEntryId.get(entry.entryId);
    return targetAccountId === undefined ? [] : { ...entry, targetAccountId };
  });
}

async function buildNothingClassifiedError(
  db: Db,
  choices: readonly AccountChoice[],
): Promise<AppError> {
  const [skipped] = await listAssignments(db, choices);
  if (!skipped) return new AppError('nothingToClassify');
  const isOwnAccount = skipped.accountId === skipped.targetAccountId;
  return new AppError(isOwnAccount ? 'classifyAccountInvalid' : 'transferSideLocked');
}
