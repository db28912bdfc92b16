import { seedDemoProfile } from '../../dev/demo/seedDemoProfile';
import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { nameAccounts } from '../../src/domain/accountNames';
import { addDays, type DateRange } from '../../src/domain/dates';
import type { FiscalYear } from '../../src/domain/fiscalYears';
import type { ReportRow } from '../../src/domain/reports/reportRows';
import type { TrialBalance } from '../../src/domain/reports/trialBalance';
import { buildHledgerAccountNames } from '../../src/exporters/hledger';
import { getAccounts } from '../../src/services/accounts/accounts';
import { createExportFile } from '../../src/services/export/createExportFile';
import { getFiscalCalendar } from '../../src/services/ledger/fiscalYears';
import type { Ledger } from '../../src/services/ledger/Ledger';
import { openProfileRegistry } from '../../src/services/profiles/openProfileRegistry';
import { listProfiles } from '../../src/services/profiles/profileList';
import { unlockProfile } from '../../src/services/profiles/unlockProfile';
import {
  getBalanceSheet,
  getProfitAndLoss,
  getTrialBalance,
} from '../../src/services/reports/reports';
import { createFakePlatformServices } from '../fakes/createFakePlatformServices';
import { createTestLedger, postEntry } from '../createTestLedger';
import { createRandomLedger } from './createRandomLedger';
import {
  getBalances,
  getStatement,
  omitZeros,
  runHledger,
  toPeriodArgs,
  type Journal,
} from './runHledger';

const RETAINED_EARNINGS = 'retained earnings';
/** Makes hledger sum the income and expense accounts into one. */
const RETAINED_EARNINGS_ALIAS = `--alias=/^(income|expenses):.*/=${RETAINED_EARNINGS}`;

async function openDemoLedger(): Promise<Ledger> {
  const platformServices = createFakePlatformServices();
  await seedDemoProfile(platformServices);
  const registry = await openProfileRegistry(platformServices);
  const [profile] = await listProfiles(registry);
  return (await unlockProfile(registry, profile.id, DEMO_PASSWORD)).ledger;
}

async function exportJournal(ledger: Ledger): Promise<Journal> {
  const { bytes } = await createExportFile(ledger, { kind: 'hledger', language: 'fr' });
  return { bytes, currencyExponent: ledger.currency.exponent };
}

function getOpeningBalances(journal: Journal, { startDate }: DateRange) {
  const periodArgs = toPeriodArgs({ endDate: addDays(startDate, -1) });
  return getBalances(journal, [RETAINED_EARNINGS_ALIAS, ...periodArgs]);
}

/** Debit, credit and balance by account name, from hledger's opening balances and postings. */
function getExpectedTrialBalance(journal: Journal, range: DateRange) {
  const openings = getOpeningBalances(journal, range);
  const debits = getBalances(journal, ['amt:>0', ...toPeriodArgs(range)]);
  const credits = getBalances(journal, ['amt:<0', ...toPeriodArgs(range)]);
  return Object.fromEntries(
    Object.keys({ ...openings, ...debits, ...credits }).map((name) => {
      const debitCents = (debits[name] ?? 0) + Math.max(openings[name] ?? 0, 0);
      const creditCents = Math.max(-(openings[name] ?? 0), 0) - (credits[name] ?? 0);
      const isDebitNormal = /^(assets|expenses):/.test(name);
      const balanceCents = isDebitNormal ? debitCents - creditCents : creditCents - debitCents;
      return [name, { debitCents, creditCents, balanceCents }];
    }),
  );
}

const LEDGERS: [string, () => Promise<Ledger>][] = [
  ['the demo', openDemoLedger],
  ...Array.from({ length: 20 }, (_, index): [string, () => Promise<Ledger>] => [
    `random ledger ${index + 1}`,
    () => createRandomLedger(index + 1),
  ]),
];

describe.each(LEDGERS)('%s', (_, createLedger) => {
  let ledger: Ledger;
  let journal: Journal;
  let fiscalYears: FiscalYear[];
  let namesById: Map<number, string>;

  beforeAll(async () => {
    ledger = await createLedger();
    journal = await exportJournal(ledger);
    ({ fiscalYears } = await getFiscalCalendar(ledger));
    namesById = buildHledgerAccountNames(nameAccounts(await getAccounts(ledger), 'fr'));
  });

  /** hledger's tree has no row for a parent's own lines, so they are checked by subtraction. */
  function listRowAmounts(rows: ReportRow[], key: 'amountCents' | 'priorCents') {
    return rows.flatMap((row): [string, number][] => {
      if (row.isOwnLines) return [];
      if (row.children.length > 0) {
        expect(row.children.reduce((sum, child) => sum + child[key], 0)).toBe(row[key]);
      }
      return [[namesById.get(row.accountId), row[key]], ...listRowAmounts(row.children, key)];
    });
  }

  function getTrialBalanceColumns({ rows }: TrialBalance, year: 'current' | 'prior') {
    return Object.fromEntries(
      rows
        .filter((row) => row[year].debitCents + row[year].creditCents > 0)
        .map((row) => [namesById.get(row.accountId) ?? RETAINED_EARNINGS, row[year]]),
    );
  }

  it('exports a journal that passes the strict checks', () => {
    expect(runHledger(journal, ['check', '--strict', 'ordereddates'])).toBe('');
  });

  it('has the balance sheet of hledger in every year', async () => {
    for (const year of fiscalYears) {
      const report = await getBalanceSheet(ledger, year.id);
      const { assets, liabilities, equityAccounts } = report;

      expect(
        omitZeros([
          ['assets', assets.amountCents],
          ['liabilities', liabilities.amountCents],
          ['equity', equityAccounts.amountCents],
          ...listRowAmounts(
            [...assets.rows, ...liabilities.rows, ...equityAccounts.rows],
            'amountCents',
          ),
          ['net', report.retainedEarningsCents + report.surplusCents],
        ]),
      ).toEqual(getStatement(journal, ['bse', ...toPeriodArgs({ endDate: year.endDate })]));
      expect(report.retainedEarningsCents).toBe(
        0 - (getOpeningBalances(journal, year)[RETAINED_EARNINGS] ?? 0),
      );
    }
  });

  it('has the income statement of hledger in every year and elapsed period', async () => {
    for (const year of fiscalYears) {
      for (const basis of ['fullYear', 'elapsed'] as const) {
        const report = await getProfitAndLoss(ledger, year.id, basis);
        if (basis === 'elapsed' && !report.isElapsedPeriod) continue;
        const columns = [
          ['amountCents', report.range],
          ['priorCents', report.priorRange],
        ] as const;

        for (const [key, range] of columns.filter(([, range]) => range !== null)) {
          expect(
            omitZeros([
              ['income', report.income[key]],
              ['expenses', report.expenses[key]],
              ...listRowAmounts([...report.income.rows, ...report.expenses.rows], key),
              ['net', report.surplus[key]],
            ]),
          ).toEqual(getStatement(journal, ['is', ...toPeriodArgs(range)]));
        }
      }
    }
  });

  it('has the debits, credits and balances of hledger in every year', async () => {
    let expectedPriorColumns = null;
    for (const year of fiscalYears) {
      const report = await getTrialBalance(ledger, year.id);
      const expectedColumns = getExpectedTrialBalance(journal, year);

      expect(getTrialBalanceColumns(report, 'current')).toEqual(expectedColumns);
      expect(report.priorRange && getTrialBalanceColumns(report, 'prior')).toEqual(
        expectedPriorColumns,
      );
      expectedPriorColumns = expectedColumns;
    }
  });
});

it.each([
  ['(unclosed', '(unclosed'],
  ['(code) shop', '(code) shop'],
  ['* cleared', '* cleared'],
  ['! pending', '! pending'],
  ['Shop; aisle: 4', 'Shop, aisle: 4'],
  ['Shop | note', 'Shop / note'],
])('hledger reads the description %j as the payee %j', async (description, expectedPayee) => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2026-01-01', 'groceries', 'checking', 100, description);

  expect(runHledger(await exportJournal(ledger), ['payees'])).toBe(`${expectedPayee}\n`);
});
