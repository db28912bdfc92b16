import {
  ACCOUNT_IDS,
  createTestLedger,
  dumpTables,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { addFixedAsset, CAR, getFixedAsset, importAndClassify } from '../../../test/wealthFixtures';
import { buildLinePair } from '../../domain/entries';
import { findSale, type FixedAsset } from '../../domain/fixedAssets/fixedAssets';
import { deleteAccount, getAccounts } from '../accounts/accounts';
import { deleteEntries, updateEntry } from '../entries/entries';
import type { Ledger } from '../ledger/Ledger';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { lockFiscalYear } from '../yearLock/yearLock';
import {
  cancelFixedAssetSale,
  deleteFixedAsset,
  deleteValuation,
  revalueFixedAsset,
  sellFixedAsset,
  updateFixedAsset,
} from './fixedAssets';

const { checking } = ACCOUNT_IDS;

let ledger: Ledger;
let car: FixedAsset;

beforeEach(async () => {
  ledger = await createTestLedger();
  car = await addFixedAsset(ledger);
});

function revalueCar(date: string, valueCents: number) {
  return revalueFixedAsset(ledger, { fixedAssetId: car.id, date, valueCents });
}

async function sellCar(priceCents: number, date = '2026-06-10') {
  const sale = { fixedAssetId: car.id, date, priceCents, receivingAccountId: checking };
  await sellFixedAsset(ledger, sale);
  return findSale(await getFixedAsset(ledger, car.id))!;
}

function getCarValue(date?: string) {
  return getBalance(ledger, car.accountId, date);
}

describe('createFixedAsset', () => {
  it('posts a current value against the revaluation reserve', async () => {
    const flat = await addFixedAsset(ledger, { costCents: 265_000_00, valueCents: 289_000_00 });

    expect(await getBalance(ledger, flat.accountId)).toBe(289_000_00);
    expect(await getBalance(ledger, 'revaluationReserve')).toBe(24_000_00);
  });

  it.each([
    [{ acquiredOn: '2026-06-16' }, 'acquisitionDateInvalid'],
    [{ costCents: -1 }, 'fixedAssetInvalid'],
    [{ name: ' ' }, 'fixedAssetInvalid'],
    [{ accountId: checking }, 'linkedAccountInvalid'],
  ])('rejects %j', async (changes, code) => {
    await expect(addFixedAsset(ledger, changes)).rejects.toMatchObject({ code });
  });

  it('protects the account of the asset', async () => {
    await expect(deleteAccount(ledger, car.accountId)).rejects.toMatchObject({
      code: 'accountLinkedToFixedAsset',
    });
  });
});

describe("today's value", () => {
  it('is unchanged by the import of older history', async () => {
    await importRows(ledger, checking, [['2023-01-10', -50_00, 'CARREFOUR']]);

    expect(await getCarValue()).toBe(20_000_00);
    expect(await getCarValue('2024-03-09')).toBe(0);
  });

  it.each([20_000_00, 5_000_00])('is unchanged by an imported purchase of %i', async (cents) => {
    await revalueCar('2026-01-15', 15_000_00);

    await importAndClassify(ledger, ['2024-03-12', -cents, 'GARAGE'], car.accountId);

    expect(await getCarValue()).toBe(15_000_00);
    expect(await getBalance(ledger, 'openingBalance')).toBe(20_000_00 - cents);
  });

  it('is unchanged by a purchase that the bank posts after the first valuation', async () => {
    const bike = await addFixedAsset(ledger, { acquiredOn: '2026-06-15', valueCents: 18_000_00 });

    await postEntry(ledger, '2026-06-18', bike.accountId, 'checking', 20_000_00);

    expect(await getBalance(ledger, bike.accountId)).toBe(18_000_00);
  });

  it('rises with a later improvement', async () => {
    await postEntry(ledger, '2026-07-01', car.accountId, 'checking', 900_00);

    expect(await getCarValue()).toBe(20_900_00);
  });
});

describe('valuations', () => {
  it('keeps a later value after a backdated one', async () => {
    await revalueCar('2026-06-01', 15_000_00);

    await revalueCar('2025-06-01', 18_000_00);

    expect(await getCarValue('2025-12-31')).toBe(18_000_00);
    expect(await getCarValue()).toBe(15_000_00);
  });

  it('keeps a later value when an earlier one is removed', async () => {
    await revalueCar('2025-06-01', 18_000_00);
    await revalueCar('2026-06-01', 18_000_00);
    const [firstValuation] = (await getFixedAsset(ledger, car.id)).valuations;

    await deleteValuation(ledger, car.id, firstValuation!.id);

    expect(await getCarValue()).toBe(18_000_00);
  });

  it('keeps its value when the cost is corrected', async () => {
    await revalueCar('2026-06-01', 15_000_00);

    await updateFixedAsset(ledger, car.id, { ...CAR, costCents: 21_000_00 });

    expect(await getCarValue()).toBe(15_000_00);
  });

  it('replaces the valuation of the same date', async () => {
    await revalueCar('2026-06-01', 15_000_00);

    await revalueCar('2026-06-01', 14_000_00);

    expect((await getFixedAsset(ledger, car.id)).valuations).toMatchObject([
      { valueCents: 14_000_00 },
    ]);
  });

  it.each(['2024-03-09', '2026-06-16'])('rejects the date %s', async (date) => {
    await expect(revalueCar(date, 1)).rejects.toMatchObject({ code: 'valuationDateInvalid' });
  });
});

describe('sellFixedAsset', () => {
  it('moves the price to the bank and the loss to the reserve', async () => {
    await sellCar(12_000_00);

    expect(await getCarValue()).toBe(0);
    expect(await getBalance(ledger, 'checking')).toBe(12_000_00);
    expect(await getBalance(ledger, 'revaluationReserve')).toBe(-8_000_00);
  });

  it('archives the account', async () => {
    await sellCar(0);

    expect(await getAccounts(ledger)).toContainEqual(
      expect.objectContaining({ id: car.accountId, isArchived: true }),
    );
  });

  it('reuses proceeds that are already imported', async () => {
    await importRows(ledger, checking, [['2026-06-12', 12_000_00, 'VIR ACHAT VOITURE']]);

    await sellCar(12_000_00);

    expect(await getBalance(ledger, 'checking')).toBe(12_000_00);
  });

  it('is recognised by a later import of the proceeds', async () => {
    await sellCar(12_000_00);

    await importRows(ledger, checking, [['2026-06-12', 12_000_00, 'VIR ACHAT VOITURE']]);

    expect(await getBalance(ledger, 'checking')).toBe(12_000_00);
  });

  it('takes its price from the edited proceeds entry', async () => {
    const { proceedsEntryId } = await sellCar(12_000_00);
    const lines = buildLinePair(checking, car.accountId, 11_500_00);

    await updateEntry(ledger, proceedsEntryId!, { date: '2026-06-10', description: 'Car', lines });

    expect(await getBalance(ledger, 'revaluationReserve')).toBe(-8_500_00);
  });

  it('is cancelled when the proceeds entry is deleted', async () => {
    const { proceedsEntryId } = await sellCar(12_000_00);

    await deleteEntries(ledger, [proceedsEntryId!]);

    expect(await getCarValue()).toBe(20_000_00);
  });

  it('returns imported proceeds to suspense when it is cancelled', async () => {
    await importRows(ledger, checking, [['2026-06-12', 12_000_00, 'VIR ACHAT VOITURE']]);
    await sellCar(12_000_00);

    await cancelFixedAssetSale(ledger, car.id);

    expect(await getCarValue()).toBe(20_000_00);
    expect(await getBalance(ledger, 'suspense')).toBe(12_000_00);
  });
});

describe('deleteFixedAsset', () => {
  it('returns the proceeds of a sale to suspense', async () => {
    await sellCar(12_000_00);

    await deleteFixedAsset(ledger, car.id);

    expect(await getBalance(ledger, 'suspense')).toBe(12_000_00);
  });

  it('leaves no entry or account of a revalued asset', async () => {
    await revalueCar('2026-01-15', 15_000_00);

    await deleteFixedAsset(ledger, car.id);

    expect(await dumpTables(ledger)).toEqual(await dumpTables(await createTestLedger()));
  });

  it('is one undo step', async () => {
    await revalueCar('2026-01-15', 15_000_00);
    const expectedTables = await dumpTables(ledger);

    await deleteFixedAsset(ledger, car.id);
    await undoLastStep(ledger);

    expect(await dumpTables(ledger)).toEqual(expectedTables);
  });
});

describe('an asset with entries in a locked year', () => {
  beforeEach(async () => {
    await revalueCar('2025-06-01', 18_000_00);
    await lockFiscalYear(ledger, 2025);
  });

  it('takes a new value without changing that year', async () => {
    await revalueCar('2026-06-01', 15_000_00);

    expect(await getCarValue('2025-12-31')).toBe(18_000_00);
    expect(await getCarValue()).toBe(15_000_00);
  });

  it.each<[string, () => Promise<void>]>([
    ['a valuation in that year', () => revalueCar('2025-12-31', 17_000_00)],
    ['a new cost', () => updateFixedAsset(ledger, car.id, { ...CAR, costCents: 1 })],
    ['deletion', () => deleteFixedAsset(ledger, car.id)],
  ])('refuses %s', async (_, changeAsset) => {
    await expect(changeAsset()).rejects.toMatchObject({ code: 'yearLocked' });
  });
});

it('counts once a purchase that the bank posts after its year is locked', async () => {
  const boat = await addFixedAsset(ledger, { acquiredOn: '2025-12-28', costCents: 8_000_00 });
  await postEntry(ledger, '2025-05-01', 'groceries', 'checking', 500);
  await lockFiscalYear(ledger, 2025);

  await importAndClassify(ledger, ['2026-01-03', -8_000_00, 'CHEQUE 1042'], boat.accountId);

  expect(await getBalance(ledger, boat.accountId)).toBe(8_000_00);
});
