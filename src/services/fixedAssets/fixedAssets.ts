import type { Db } from '../../db/Db';
import {
  deleteFixedAssetById,
  insertFixedAsset,
  listFixedAssets,
  rewriteFixedAsset,
  saveValuation,
} from '../../db/fixedAssets/fixedAssets';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { countOtherEntries } from '../../db/linkedAccounts/accountLinks';
import type { Account } from '../../domain/accounts';
import { isIsoDate, type IsoDate } from '../../domain/dates';
import { buildLinePair } from '../../domain/entries';
import { AppError } from '../../domain/errors';
import {
  assertValidFixedAsset,
  assertValidValue,
  buildExpectedProceeds,
  findSale,
  getEarliestSaleDate,
  getLatestAcquisitionDate,
  isFixedAssetLocked,
  KIND_APPEARANCES,
  type FixedAsset,
  type FixedAssetFields,
  type SaleTerms,
} from '../../domain/fixedAssets/fixedAssets';
import type { DeletionEffects } from '../../domain/linkedAccounts/deletionEffects';
import { assertDateUnlocked } from '../ledger/fiscalYears';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import {
  assertPaymentAccount,
  changeLinkedAccount,
  linkAccount,
  renameLinkedAccount,
  unlinkAccount,
} from '../linkedAccounts/linkedAccounts';
import {
  findPaymentMatch,
  postPayment,
  releasePayments,
  unclassifyPayments,
} from '../linkedAccounts/linkedEntries';
import { removeValuation } from './synchronizeFixedAssets';

export interface FixedAssetInput extends FixedAssetFields {
  /** Records a valuation dated today. */
  valueCents?: number | null;
  /** The icon and colour of the asset's account; a new one has those of its kind by default. */
  appearance?: Pick<Account, 'icon' | 'color'>;
}

export interface NewFixedAsset extends FixedAssetInput {
  /** An existing asset account; without it, the asset gets a new one. */
  accountId?: number | null;
}

export interface ValuationInput {
  fixedAssetId: number;
  date: IsoDate;
  valueCents: number;
}

export interface SaleInput extends SaleTerms {
  fixedAssetId: number;
  /** Posts an entry even when matching proceeds are already in the books. */
  isNewEntry?: boolean;
}

export function getFixedAssets(ledger: Ledger): Promise<FixedAsset[]> {
  return listFixedAssets(ledger.db);
}

export function createFixedAsset(ledger: Ledger, input: NewFixedAsset): Promise<number> {
  return runLedgerCommand(ledger, { action: 'saveFixedAsset' }, async (db) => {
    const today = getToday(ledger);
    assertValidFixedAsset(input, today);
    const accountId = await linkAccount(db, {
      accountId: input.accountId ?? null,
      parentKey: 'fixedAssets',
      name: input.name,
      ...(input.appearance ?? KIND_APPEARANCES[input.kind]),
    });
    const id = await insertFixedAsset(db, input, { accountId, addedOn: today });
    await addCurrentValuation(db, ledger, id, input);
    return id;
  });
}

/** An asset keeps its account. Its cost and date are frozen once one of its entries is locked. */
export function updateFixedAsset(
  ledger: Ledger,
  id: number,
  input: FixedAssetInput,
): Promise<void> {
  return runLedgerCommand(ledger, { action: 'saveFixedAsset' }, async (db) => {
    const asset = await loadFixedAsset(db, id);
    assertValidFixedAsset(input, getLatestAcquisitionDate(asset, getToday(ledger)));
    const hasNewPurchase =
      input.costCents !== asset.costCents || input.acquiredOn !== asset.acquiredOn;
    if (hasNewPurchase && (await hasLockedEntries(db, asset))) throw new AppError('yearLocked');

    await rewriteFixedAsset(db, id, input);
    await renameLinkedAccount(db, asset, input.name);
    await changeLinkedAccount(db, asset.accountId, () => input.appearance ?? {});
    await addCurrentValuation(db, ledger, id, input);
  });
}

export function revalueFixedAsset(ledger: Ledger, input: ValuationInput): Promise<void> {
  return runLedgerCommand(ledger, { action: 'revalueFixedAsset' }, (db) =>
    addValuation(db, ledger, input),
  );
}

export function deleteValuation(
  ledger: Ledger,
  fixedAssetId: number,
  valuationId: number,
): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteValuation' }, async (db) => {
    const asset = await loadFixedAsset(db, fixedAssetId);
    const valuation = asset.valuations.find(({ id, isSale }) => id === valuationId && !isSale);
    if (valuation) await removeValuation(db, asset, valuation);
  });
}

/** Revalues the asset to its price, credits it with the proceeds and archives its account. */
export function sellFixedAsset(ledger: Ledger, input: SaleInput): Promise<void> {
  return runLedgerCommand(ledger, { action: 'sellFixedAsset' }, async (db) => {
    const { date, priceCents } = input;
    const asset = await loadFixedAsset(db, input.fixedAssetId);
    const valuation = { date, valueCents: priceCents };
    await assertValidValuation(db, ledger, asset, valuation, getEarliestSaleDate(asset));

    const proceedsEntryId = priceCents > 0 ? await postProceeds(db, ledger, asset, input) : null;
    await saveValuation(db, asset.id, { ...valuation, isSale: true, proceedsEntryId });
    await changeLinkedAccount(db, asset.accountId, () => ({ isArchived: true }));
  });
}

/** Imported proceeds return to suspense; those recorded by hand are deleted. */
export function cancelFixedAssetSale(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'cancelFixedAssetSale' }, async (db) => {
    const asset = await loadFixedAsset(db, id);
    const sale = findSale(asset);
    if (sale) await removeValuation(db, asset, sale);
    await releasePayments(db, asset.accountId, listProceedsEntryIds(asset));
  });
}

export async function getFixedAssetDeletionEffects(
  { db }: Ledger,
  id: number,
): Promise<DeletionEffects> {
  const asset = await loadFixedAsset(db, id);
  const entryIds = listProceedsEntryIds(asset);
  return {
    isLocked: await hasLockedEntries(db, asset),
    unclassifiedCount: entryIds.length,
    keptCount: await countOtherEntries(db, asset.accountId, entryIds),
  };
}

export function deleteFixedAsset(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteFixedAsset' }, async (db) => {
    const asset = await loadFixedAsset(db, id);
    for (const valuation of asset.valuations) await removeValuation(db, asset, valuation);
    await unclassifyPayments(db, asset.accountId, listProceedsEntryIds(asset));
    await deleteFixedAssetById(db, id);
    await unlinkAccount(db, asset);
  });
}

async function addCurrentValuation(
  db: Db,
  ledger: Ledger,
  fixedAssetId: number,
  { valueCents = null }: FixedAssetInput,
): Promise<void> {
  if (valueCents === null) return;
  await addValuation(db, ledger, { fixedAssetId, date: getToday(ledger), valueCents });
}

async function addValuation(db: Db, ledger: Ledger, input: ValuationInput): Promise<void> {
  const asset = await loadFixedAsset(db, input.fixedAssetId);
  await assertValidValuation(db, ledger, asset, input, asset.acquiredOn);
  await saveValuation(db, asset.id, { ...input, isSale: false, proceedsEntryId: null });
}

async function assertValidValuation(
  db: Db,
  ledger: Ledger,
  asset: FixedAsset,
  { date, valueCents }: Omit<ValuationInput, 'fixedAssetId'>,
  earliestDate: IsoDate,
): Promise<void> {
  if (findSale(asset)) throw new AppError('fixedAssetSold');
  assertValidValue(valueCents);
  if (!isIsoDate(date) || date < earliestDate || date > getToday(ledger)) {
    throw new AppError('valuationDateInvalid', { earliestDate });
  }
  await assertDateUnlocked(db, date);
}

async function postProceeds(
  db: Db,
  ledger: Ledger,
  asset: FixedAsset,
  input: SaleInput,
): Promise<number> {
  const { date, priceCents, receivingAccountId } = input;
  await assertPaymentAccount(db, receivingAccountId);
  const proceeds = buildExpectedProceeds(asset, input);
  const match = input.isNewEntry ? null : await findPaymentMatch({ db }, proceeds);
  const lines = buildLinePair(receivingAccountId, asset.accountId, priceCents);
  return postPayment(db, ledger, { date, description: asset.name, lines }, match);
}

function listProceedsEntryIds(asset: FixedAsset): number[] {
  return asset.valuations.flatMap(({ proceedsEntryId }) => proceedsEntryId ?? []);
}

async function hasLockedEntries(db: Db, asset: FixedAsset): Promise<boolean> {
  return isFixedAssetLocked(asset, (await getLedgerDates(db)).lockedThroughDate);
}

async function loadFixedAsset(db: Db, fixedAssetId: number): Promise<FixedAsset> {
  const asset = (await listFixedAssets(db)).find(({ id }) => id === fixedAssetId);
  if (!asset) throw new AppError('fixedAssetNotFound', { fixedAssetId });
  return asset;
}
