import { getSystemAccountId } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import { deleteEntriesById, insertEntries } from '../../db/entries/entries';
import {
  deleteValuationById,
  listFixedAssets,
  saveValuation,
  setValuationEntry,
} from '../../db/fixedAssets/fixedAssets';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { buildLinePair } from '../../domain/entries';
import { findSale, type FixedAsset, type Valuation } from '../../domain/fixedAssets/fixedAssets';
import {
  buildAssetOpeningTarget,
  listValuationChanges,
  sumNetCents,
  type ValuationChange,
} from '../../domain/fixedAssets/valuations';
import type { OpeningTarget } from '../../domain/openingEntries';
import { assertDateUnlocked } from '../ledger/fiscalYears';
import type { Ledger } from '../ledger/Ledger';
import { changeLinkedAccount } from '../linkedAccounts/linkedAccounts';

export async function listAssetOpeningTargets(db: Db): Promise<OpeningTarget[]> {
  return (await listFixedAssets(db)).map(buildAssetOpeningTarget);
}

/** Makes each sale follow its proceeds entry, and each unlocked valuation keep its value. */
export async function synchronizeFixedAssets(db: Db, ledger: Ledger): Promise<void> {
  let assets = await listFixedAssets(db);
  if (assets.every(({ valuations }) => valuations.length === 0)) return;
  for (const asset of assets) {
    if (await repairSale(db, asset)) assets = await listFixedAssets(db);
  }

  const { lockedThroughDate } = await getLedgerDates(db);
  for (const asset of assets) {
    for (const change of listValuationChanges(asset, lockedThroughDate)) {
      await replaceValuationEntry(db, ledger, asset, change);
    }
  }
}

/** Removes a valuation with its entry. Removing a sale puts the asset's account back in use. */
export async function removeValuation(
  db: Db,
  asset: FixedAsset,
  valuation: Valuation,
): Promise<void> {
  await assertDateUnlocked(db, valuation.date);
  await deleteValuationById(db, valuation.id);
  if (valuation.entryId !== null) await deleteEntriesById(db, [valuation.entryId]);
  if (valuation.isSale) {
    await changeLinkedAccount(db, asset.accountId, () => ({ isArchived: false }));
  }
}

/** Takes the price from an edited proceeds entry, or cancels the sale. Returns whether it did. */
async function repairSale(db: Db, asset: FixedAsset): Promise<boolean> {
  const sale = findSale(asset);
  if (!sale || sale.proceedsEntryId === null) return false;
  const lines = asset.lines.filter(({ entryId }) => entryId === sale.proceedsEntryId);
  const valueCents = -sumNetCents(lines);
  if (valueCents === sale.valueCents) return false;

  if (valueCents > 0) await saveValuation(db, asset.id, { ...sale, valueCents });
  else await removeValuation(db, asset, sale);
  return true;
}

async function replaceValuationEntry(
  db: Db,
  ledger: Ledger,
  asset: FixedAsset,
  { valuation, netCents }: ValuationChange,
): Promise<void> {
  if (valuation.entryId !== null) await deleteEntriesById(db, [valuation.entryId]);
  const reserveAccountId = await getSystemAccountId(db, 'revaluationReserve');
  const lines = buildLinePair(asset.accountId, reserveAccountId, netCents);
  const drafts = netCents === 0 ? [] : [{ date: valuation.date, description: '', lines }];
  const origin = { kind: 'valuation', createdAt: ledger.clock.getNow() } as const;
  const [entry] = await insertEntries(db, drafts, origin);
  await setValuationEntry(db, valuation.id, entry?.id ?? null);
}
