import { getSystemAccountId } from '../../db/accounts/accounts';
import { listOpeningBalanceRows } from '../../db/accounts/knownBalances';
import type { Db } from '../../db/Db';
import { deleteEntriesById, insertEntries } from '../../db/entries/entries';
import { findFirstOtherEntryDate, listOpeningEntries } from '../../db/entries/openingEntries';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { listLoanOpeningTargets } from '../../db/loans/loanLedger';
import { applyAccountSign } from '../../domain/accounts';
import { buildLinePair } from '../../domain/entries';
import { planOpeningEntries, type OpeningTarget } from '../../domain/openingEntries';
import { listAssetOpeningTargets } from '../fixedAssets/synchronizeFixedAssets';
import { getToday, type Ledger } from './Ledger';

/** Recomputes the unlocked opening entries, so that every known balance still holds. */
export async function synchronizeOpeningEntries(db: Db, ledger: Ledger): Promise<void> {
  const { staleEntries, newEntries } = planOpeningEntries({
    targets: await listOpeningTargets(db),
    storedEntries: await listOpeningEntries(db),
    firstEntryDate: await findFirstOtherEntryDate(db),
    today: getToday(ledger),
    lockedThroughDate: (await getLedgerDates(db)).lockedThroughDate,
  });
  await deleteEntriesById(
    db,
    staleEntries.map(({ entryId }) => entryId),
  );
  if (newEntries.length === 0) return;

  const equityAccountId = await getSystemAccountId(db, 'openingBalance');
  const drafts = newEntries.map(({ accountId, date, netCents }) => ({
    date,
    description: '',
    lines: buildLinePair(accountId, equityAccountId, netCents),
  }));
  await insertEntries(db, drafts, { kind: 'opening', createdAt: ledger.clock.getNow() });
}

/** One target an account: that of its loan or asset replaces that of a statement's balance. */
async function listOpeningTargets(db: Db): Promise<OpeningTarget[]> {
  const linkedTargets = [
    ...(await listLoanOpeningTargets(db)),
    ...(await listAssetOpeningTargets(db)),
  ];
  const targets = [
    ...(await listKnownBalanceTargets(db)),
    ...linkedTargets.map((target) => ({ ...target, holdsWhenLocked: true })),
  ];
  return [...new Map(targets.map((target) => [target.accountId, target])).values()];
}

async function listKnownBalanceTargets(db: Db): Promise<OpeningTarget[]> {
  const rows = await listOpeningBalanceRows(db);
  return rows.map(({ accountId, accountType, balanceCents, linesNetCents }) => ({
    accountId,
    netCents: applyAccountSign(accountType, balanceCents) - linesNetCents,
  }));
}
