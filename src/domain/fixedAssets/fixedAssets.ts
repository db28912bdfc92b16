import { MAX_ACCOUNT_NAME_LENGTH } from '../accountRules';
import type { Account } from '../accounts';
import { isIsoDate, type IsoDate } from '../dates';
import type { EntryKind } from '../entries';
import { AppError } from '../errors';
import { isDateLocked } from '../fiscalYears';
import type { ExpectedPayment } from '../linkedAccounts/matchPayments';
import { isValidAmount, sumCents } from '../money';

export const FIXED_ASSET_KINDS = ['housing', 'vehicle', 'other'] as const;
export type FixedAssetKind = (typeof FIXED_ASSET_KINDS)[number];

export const KIND_APPEARANCES: Record<FixedAssetKind, Pick<Account, 'icon' | 'color'>> = {
  housing: { icon: 'home', color: 'blue' },
  vehicle: { icon: 'car-sport', color: 'teal' },
  other: { icon: 'cube', color: 'violet' },
};

export interface FixedAssetFields {
  name: string;
  kind: FixedAssetKind;
  acquiredOn: IsoDate;
  costCents: number;
}

export interface Valuation {
  id: number;
  date: IsoDate;
  valueCents: number;
  /** Null while the account already stands at `valueCents`. */
  entryId: number | null;
  /** A sale is the last valuation, at the sale price. */
  isSale: boolean;
  /** Null unless this is a sale with a price. */
  proceedsEntryId: number | null;
}

export interface AssetLine {
  entryId: number;
  entryKind: EntryKind;
  date: IsoDate;
  /** Debit minus credit. */
  netCents: number;
}

export interface FixedAsset extends FixedAssetFields {
  id: number;
  accountId: number;
  addedOn: IsoDate;
  /** In date order. */
  valuations: Valuation[];
  /** Every line on the asset's account, in date order. */
  lines: AssetLine[];
}

export interface ValueStep {
  valuation: Valuation;
  /** Since the previous valuation, or the purchase. */
  changeCents: number;
}

export interface SaleTerms {
  date: IsoDate;
  /** Zero for an asset that is given away or scrapped. */
  priceCents: number;
  receivingAccountId: number;
}

export function buildExpectedProceeds(asset: FixedAsset, sale: SaleTerms): ExpectedPayment {
  return {
    bankAccountId: sale.receivingAccountId,
    linkedAccountId: asset.accountId,
    date: sale.date,
    netCents: sale.priceCents,
    toleranceCents: 0,
  };
}

export function findSale(asset: FixedAsset): Valuation | null {
  return asset.valuations.find(({ isSale }) => isSale) ?? null;
}

/** The balance of the asset's account. */
export function calculateValueCents(asset: FixedAsset): number {
  return sumCents(asset.lines, (line) => line.netCents);
}

/** The current value, or the price of an asset that is sold. */
export function getLastValueCents(asset: FixedAsset): number {
  return findSale(asset)?.valueCents ?? calculateValueCents(asset);
}

export function calculateGainCents(asset: FixedAsset): number {
  return getLastValueCents(asset) - asset.costCents;
}

export function listValueSteps({ valuations, costCents }: FixedAsset): ValueStep[] {
  return valuations.map((valuation, index) => ({
    valuation,
    changeCents: valuation.valueCents - (valuations[index - 1]?.valueCents ?? costCents),
  }));
}

export function findKindOfIcon(icon: string | undefined): FixedAssetKind {
  return FIXED_ASSET_KINDS.find((kind) => KIND_APPEARANCES[kind].icon === icon) ?? 'other';
}

export function getLatestAcquisitionDate(asset: FixedAsset, today: IsoDate): IsoDate {
  return asset.valuations[0]?.date ?? today;
}

/** A locked opening entry or valuation freezes the cost and the acquisition date. */
export function isFixedAssetLocked(asset: FixedAsset, lockedThroughDate: IsoDate | null): boolean {
  const openingLines = asset.lines.filter(({ entryKind }) => entryKind === 'opening');
  return [...openingLines, ...asset.valuations].some(({ date }) =>
    isDateLocked(date, lockedThroughDate),
  );
}

/** A sale follows everything else that changed the asset's value. */
export function getEarliestSaleDate(asset: FixedAsset): IsoDate {
  return asset.valuations.at(-1)?.date ?? asset.acquiredOn;
}

export function assertValidFixedAsset(fields: FixedAssetFields, latestDate: IsoDate): void {
  const { name, acquiredOn, costCents } = fields;
  if (name.trim() === '' || name.length > MAX_ACCOUNT_NAME_LENGTH) {
    throw new AppError('fixedAssetInvalid', { name });
  }
  assertValidValue(costCents);
  if (!isIsoDate(acquiredOn)) throw new AppError('dateInvalid', { value: acquiredOn });
  if (acquiredOn > latestDate) throw new AppError('acquisitionDateInvalid', { latestDate });
}

export function assertValidValue(valueCents: number): void {
  if (!isValidAmount(valueCents, 0)) {
    throw new AppError('fixedAssetInvalid', { valueCents });
  }
}

/** The cost, then each valuation, then today's value unless the asset is sold. */
export function listValuePoints(
  asset: FixedAsset,
  today: IsoDate,
): { date: IsoDate; valueCents: number }[] {
  const points = [{ date: asset.acquiredOn, valueCents: asset.costCents }, ...asset.valuations];
  const isCurrent = findSale(asset) !== null || points.at(-1)?.date === today;
  return isCurrent ? points : [...points, { date: today, valueCents: calculateValueCents(asset) }];
}
