import {
  ACCOUNT_IDS,
  createTestLedger,
  dumpTables,
  postEntry,
} from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { buildLinePair } from '../../domain/entries';
import { setOpeningBalances } from '../accounts/knownBalances';
import { createEntries } from '../entries/entries';
import { acceptInstalmentSplits, getInstalmentMatches } from '../loans/instalments';
import { createLoan } from '../loans/loans';
import { dismissSeries, getCashOutlook, restoreSeries } from './forecast';

const { checking, savings } = ACCOUNT_IDS;
const MONTHS = ['2026-01', '2026-02', '2026-03', '2026-04', '2026-05', '2026-06'];

async function postMonthly(ledger, day, debitKey, creditKey, cents, label, months = MONTHS) {
  for (const month of months) {
    await postEntry(ledger, `${month}-${day}`, debitKey, creditKey, cents, label);
  }
}

/** On 15 June 2026: 2,000.00 comes in on the 1st and 800.00 leaves on the 15th, leaving 7,200.00. */
async function createSalariedLedger() {
  const ledger = await createTestLedger();
  await postMonthly(ledger, '01', 'checking', 'salaries', 200_000, 'Salaire Acme');
  await postMonthly(ledger, '15', 'rent', 'checking', 80_000, 'Foncia');
  return ledger;
}

async function getProjection(ledger, accountId = null) {
  const { forecast } = await getCashOutlook(ledger);
  return [forecast.allCash, ...forecast.accounts].find((item) => item.accountId === accountId);
}

describe('history', () => {
  it('is too short in empty books', async () => {
    const { forecast } = await getCashOutlook(await createTestLedger());

    expect(forecast).toEqual({ status: 'shortHistory', progress: 0 });
  });

  it('is too short under three months', async () => {
    const ledger = await createTestLedger();
    await postMonthly(ledger, '01', 'checking', 'salaries', 200_000, 'Acme', MONTHS.slice(3));

    expect((await getCashOutlook(ledger)).forecast.status).toBe('shortHistory');
  });

  it('is outdated when the books ended over 90 days ago', async () => {
    const ledger = await createTestLedger({ today: '2026-10-01' });
    await postMonthly(ledger, '01', 'checking', 'salaries', 200_000, 'Acme');

    const { forecast } = await getCashOutlook(ledger);

    expect(forecast).toEqual({ status: 'outdated', lastDate: '2026-06-01' });
  });

  it('still yields an old yearly bill when the books are too busy to read in full', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2024-10-15', 'taxes', 'checking', 120_000, 'Taxe fonciere');
    await postEntry(ledger, '2025-10-15', 'taxes', 'checking', 124_000, 'Taxe fonciere');
    const lines = buildLinePair(ACCOUNT_IDS.groceries, checking, 100);
    await createEntries(
      ledger,
      Array(5_001).fill({ date: '2026-06-01', description: 'Lidl', lines }),
    );

    const { seriesList } = await getCashOutlook(ledger);

    expect(seriesList).toMatchObject([{ interval: 'yearly', amountCents: -124_000 }]);
  });
});

it('projects recurring income and bills over 90 days', async () => {
  const { points } = await getProjection(await createSalariedLedger());

  expect(points.at(-1)).toEqual({ date: '2026-09-13', balanceCents: 1_160_000 });
});

it('finds the lowest point and the first day below zero', async () => {
  const ledger = await createSalariedLedger();
  await postMonthly(ledger, '20', 'taxes', 'checking', 130_000, 'Impots', MONTHS.slice(0, 5));

  expect(await getProjection(ledger, checking)).toMatchObject({
    firstNegativeDate: '2026-06-20',
    lowestPoint: { date: '2026-08-20', balanceCents: -80_000 },
  });
});

it('writes nothing', async () => {
  const ledger = await createSalariedLedger();
  const expectedTables = await dumpTables(ledger);

  await getCashOutlook(ledger);

  expect(await dumpTables(ledger)).toEqual(expectedTables);
});

describe('other spending', () => {
  it('continues at its daily average, unclassified rows included', async () => {
    const ledger = await createSalariedLedger();
    await postEntry(ledger, '2026-02-11', 'groceries', 'checking', 10_000, 'Lidl');
    await postEntry(ledger, '2026-05-03', 'suspense', 'checking', 6_600, 'Fnac');

    // 166.00 over the 166 days from 1 January.
    expect((await getProjection(ledger)).partsCents.other).toBe(-9_000);
  });

  it('leaves out a one-off purchase', async () => {
    const ledger = await createSalariedLedger();
    await postEntry(ledger, '2026-02-11', 'otherExpenses', 'checking', 1_500_000, 'Garage');

    expect((await getProjection(ledger)).partsCents.other).toBe(0);
  });

  it('leaves out an opening balance', async () => {
    const ledger = await createSalariedLedger();
    await setOpeningBalances(ledger, [
      { accountId: checking, date: '2025-12-31', balanceCents: 50_000 },
    ]);

    expect(await getProjection(ledger)).toMatchObject({
      bookCents: 770_000,
      partsCents: { other: 0 },
    });
  });
});

it('moves each account by a standing order, and not all cash', async () => {
  const ledger = await createSalariedLedger();
  await postMonthly(ledger, '10', 'savings', 'checking', 10_000, 'Epargne');

  const projections = await Promise.all(
    [checking, savings, null].map((accountId) => getProjection(ledger, accountId)),
  );

  expect(projections.map(({ partsCents }) => partsCents.transfer)).toEqual([-30_000, 30_000, 0]);
});

it('expects the next settlement of a deferred-debit card to be its debt', async () => {
  const ledger = await createSalariedLedger();
  for (const [index, cents] of [10_000, 30_000, 20_000, 25_000, 15_000].entries()) {
    await postEntry(
      ledger,
      `${MONTHS[index]}-20`,
      'groceries',
      'creditCard',
      cents,
      `Shop ${cents}`,
    );
    await postEntry(ledger, `${MONTHS[index + 1]}-03`, 'creditCard', 'checking', cents, 'Releve');
  }
  await postEntry(ledger, '2026-06-12', 'holidays', 'creditCard', 90_000, 'Hotel');

  const { items } = await getProjection(ledger);

  // The first is June's 900.00 so far, plus half of a usual month for its last 15 days.
  const settlements = items.filter(({ source }) => source === 'transfer');
  expect(settlements.map(({ amountCents }) => amountCents)).toEqual([-100_000, -20_000, -20_000]);
});

describe('loan instalments count once', () => {
  async function createLedgerWithLoan(categoryKey) {
    const ledger = await createSalariedLedger();
    await postMonthly(ledger, '05', categoryKey, 'checking', 50_000, 'Echeance pret');
    await createLoan(ledger, {
      name: 'Car loan',
      principalCents: 1_200_000,
      annualRatePct: 0,
      termMonths: 24,
      startDate: '2025-12-05',
      payingAccountId: checking,
      insuranceCents: 0,
    });
    return ledger;
  }
  const expectedParts = { instalment: -150_000, bill: -160_000, transfer: 0, other: 0 };

  it.each(['suspense', 'otherExpenses'])('when their debits are filed under %s', async (key) => {
    const ledger = await createLedgerWithLoan(key);

    expect((await getProjection(ledger)).partsCents).toMatchObject(expectedParts);
  });

  it('when their debits are split', async () => {
    const ledger = await createLedgerWithLoan('suspense');
    const matches = await getInstalmentMatches(ledger);
    await acceptInstalmentSplits(
      ledger,
      matches.map(({ entryId }) => entryId),
    );

    expect((await getProjection(ledger)).partsCents).toMatchObject(expectedParts);
  });
});

it('replaces an expected bill with the entry that the user dated ahead', async () => {
  const ledger = await createSalariedLedger();
  await postEntry(ledger, '2026-07-14', 'rent', 'checking', 80_000, 'Loyer');

  expect(await getProjection(ledger)).toMatchObject({
    bookCents: 720_000,
    partsCents: { entry: -80_000, bill: -80_000 },
  });
});

it('counts a bill that is a few days late tomorrow', async () => {
  const ledger = await createSalariedLedger();
  await postMonthly(ledger, '10', 'energy', 'checking', 9_000, 'EDF', MONTHS.slice(0, 5));

  const [firstItem] = (await getProjection(ledger)).items;

  expect(firstItem).toMatchObject({ dueDate: '2026-06-10', date: '2026-06-16', isLate: true });
});

describe('six weeks after the last import', () => {
  async function createOutdatedLedger() {
    const ledger = await createTestLedger({ today: '2026-07-27' });
    const rows = MONTHS.flatMap((month) => [
      [`${month}-01`, 200_000, 'VIR SALAIRE ACME'],
      [`${month}-15`, -80_000, 'PRLV FONCIA'],
    ]);
    await importRows(ledger, checking, rows);
    return ledger;
  }

  it('calls no series stopped, even after a typed entry', async () => {
    const ledger = await createOutdatedLedger();
    await postEntry(ledger, '2026-07-27', 'groceries', 'checking', 500, 'Marché');

    const { seriesList } = await getCashOutlook(ledger);

    expect(seriesList.map(({ status }) => status)).toEqual(['active', 'active']);
  });

  it('adds the payments due since to today’s balance', async () => {
    const { bookCents, points } = await getProjection(await createOutdatedLedger());

    expect([bookCents, points[0].balanceCents]).toEqual([720_000, 840_000]);
  });

  it('starts from a balance that the user gave for today', async () => {
    const ledger = await createOutdatedLedger();
    await setOpeningBalances(ledger, [
      { accountId: checking, date: '2026-07-27', balanceCents: 123_400 },
    ]);

    expect((await getProjection(ledger)).points[0].balanceCents).toBe(123_400);
  });
});

describe('a dismissed series', () => {
  async function dismissRent(ledger) {
    const { seriesList } = await getCashOutlook(ledger);
    await dismissSeries(ledger, seriesList.find(({ name }) => name === 'Foncia').lastPayment);
  }

  it('becomes part of the average spending', async () => {
    const ledger = await createSalariedLedger();

    await dismissRent(ledger);

    expect((await getProjection(ledger)).partsCents).toMatchObject({ bill: 0, other: -260_241 });
  });

  it('is expected again once restored', async () => {
    const ledger = await createSalariedLedger();
    await dismissRent(ledger);
    const { seriesList } = await getCashOutlook(ledger);

    await restoreSeries(ledger, seriesList.find(({ name }) => name === 'Foncia').dismissalId);

    expect((await getProjection(ledger)).partsCents).toMatchObject({ bill: -160_000, other: 0 });
  });
});
