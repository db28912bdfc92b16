import { addDays, getLaterDate, type IsoDate } from '../dates';
import { isDateLocked } from '../fiscalYears';
import { sumCents } from '../money';
import type { OpeningTarget } from '../openingEntries';
import { findSale, type AssetLine, type FixedAsset, type Valuation } from './fixedAssets';

/** How long after the acquisition a payment still belongs to the purchase. */
const PURCHASE_DAY_COUNT = 90;

export interface ValuationChange {
  valuation: Valuation;
  /** Debit minus credit that its entry needs on the asset's account; zero means no entry. */
  netCents: number;
}

/** The part of the cost that no purchase line in the books accounts for. */
export function buildAssetOpeningTarget(asset: FixedAsset): OpeningTarget {
  return {
    accountId: asset.accountId,
    netCents:
      asset.costCents - sumNetCents(asset.lines.filter((line) => isPurchaseLine(asset, line))),
    earliestDate: asset.acquiredOn,
  };
}

/** The unlocked valuations whose entry no longer brings the account to their value. */
export function listValuationChanges(
  asset: FixedAsset,
  lockedThroughDate: IsoDate | null,
): ValuationChange[] {
  const proceedsEntryId = findSale(asset)?.proceedsEntryId;
  const otherLines = asset.lines.filter(
    (line) =>
      line.entryKind === 'standard' &&
      line.entryId !== proceedsEntryId &&
      !isPurchaseLine(asset, line),
  );

  const changes: ValuationChange[] = [];
  // The opening entries and the purchase lines add up to the cost.
  let valuedCents = asset.costCents;
  for (const valuation of asset.valuations) {
    const { date, entryId, valueCents, isSale } = valuation;
    const storedCents = sumNetCents(asset.lines.filter((line) => line.entryId === entryId));
    // A sale empties the account, so it takes in later lines too.
    const otherCents = sumNetCents(otherLines.filter((line) => isSale || line.date <= date));
    const netCents = isDateLocked(date, lockedThroughDate)
      ? storedCents
      : valueCents - valuedCents - otherCents;
    if (netCents !== storedCents) changes.push({ valuation, netCents });
    valuedCents += netCents;
  }
  return changes;
}

/** A debit that the cost already includes. A later one is an improvement, which adds to the value. */
function isPurchaseLine(asset: FixedAsset, line: AssetLine): boolean {
  const lastDate = getLaterDate(asset.addedOn, addDays(asset.acquiredOn, PURCHASE_DAY_COUNT));
  return line.entryKind === 'standard' && line.netCents > 0 && line.date <= lastDate;
}

export function sumNetCents(lines: readonly AssetLine[]): number {
  return sumCents(lines, (line) => line.netCents);
}
