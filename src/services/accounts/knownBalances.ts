import {
  deleteKnownBalanceById,
  hasKnownBalanceRow,
  listAccountIdsWithoutKnownBalance,
  listKnownBalanceRows,
  saveKnownBalance,
} from '../../db/accounts/knownBalances';
import type { Db } from '../../db/Db';
import { getLastIds } from '../../db/entries/entries';
import { listOpeningEntries } from '../../db/entries/openingEntries';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { applyAccountSign } from '../../domain/accounts';
import { AppError } from '../../domain/errors';
import { isDateLocked } from '../../domain/fiscalYears';
import { type KnownBalance, sumOpeningCents } from '../../domain/openingEntries';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { assertAccountUnlinked } from '../linkedAccounts/linkedAccounts';

export type BalanceInput = Pick<KnownBalance, 'accountId' | 'date' | 'balanceCents'>;

/** Newest first, each with the balance of the books at the same moment. */
export async function getKnownBalances(ledger: Ledger): Promise<KnownBalance[]> {
  const rows = await listKnownBalanceRows(ledger.db);
  const openingEntries = await listOpeningEntries(ledger.db);
  return rows.map(({ accountType, linesNetCents, importBatchId, ...knownBalance }) => {
    const netCents = linesNetCents + sumOpeningCents(openingEntries, knownBalance.accountId);
    return { ...knownBalance, bookBalanceCents: applyAccountSign(accountType, netCents) };
  });
}

export function hasKnownBalance(ledger: Ledger): Promise<boolean> {
  return hasKnownBalanceRow(ledger.db);
}

export function getAccountIdsWithoutKnownBalance(ledger: Ledger): Promise<number[]> {
  return listAccountIdsWithoutKnownBalance(ledger.db);
}

export function setOpeningBalances(ledger: Ledger, inputs: readonly BalanceInput[]): Promise<void> {
  const label = { action: 'setOpeningBalance', count: inputs.length } as const;
  return runLedgerCommand(ledger, label, async (db) => {
    for (const input of inputs) {
      await assertAccountUnlinked(db, input.accountId);
      await assertOpeningEntryUnlocked(db, input.accountId);
      await saveTypedBalance(db, ledger, input, true);
    }
  });
}

/** Records what the bank shows. It changes no entry. */
export function addBalanceAssertion(ledger: Ledger, input: BalanceInput): Promise<void> {
  return runLedgerCommand(ledger, { action: 'checkBalance' }, (db) =>
    saveTypedBalance(db, ledger, input, false),
  );
}

export function deleteKnownBalance(ledger: Ledger, knownBalance: KnownBalance): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteKnownBalance' }, async (db) => {
    if (knownBalance.isOpening) await assertOpeningEntryUnlocked(db, knownBalance.accountId);
    await deleteKnownBalanceById(db, knownBalance.id);
  });
}

async function saveTypedBalance(
  db: Db,
  ledger: Ledger,
  input: BalanceInput,
  isOpening: boolean,
): Promise<void> {
  const today = getToday(ledger);
  if (input.date > today) throw new AppError('balanceDateInFuture', { balanceDate: input.date });
  const lastEntryId = input.date === today ? (await getLastIds(db)).lastEntryId : null;
  await saveKnownBalance(db, { ...input, lastEntryId, importBatchId: null, isOpening });
}

export async function isOpeningEntryLocked(db: Db, accountId: number): Promise<boolean> {
  const { lockedThroughDate } = await getLedgerDates(db);
  return (await listOpeningEntries(db)).some(
    (entry) => entry.accountId === accountId && isDateLocked(entry.date, lockedThroughDate),
  );
}

async function assertOpeningEntryUnlocked(db: Db, accountId: number): Promise<void> {
  if (await isOpeningEntryLocked(db, accountId)) throw new AppError('yearLocked');
}
