import { createTestLedger } from '../../../test/createTestLedger';
import { generateHousehold } from '../../../test/household/generateHousehold';
import { writeHousehold } from '../../../test/household/writeHousehold';
import type { Account } from '../../domain/accounts';
import { getMonthRange } from '../../domain/dates';
import type { JournalDrillDown } from '../../domain/journal/journalDrillDown';
import { getAccountDrillDown, getRetainedEarningsDrillDown } from '../../domain/reports/drillDowns';
import type { ReportRow } from '../../domain/reports/reportRows';
import { getAccounts } from '../accounts/accounts';
import type { Ledger } from '../ledger/Ledger';
import { getDashboard } from '../reports/dashboard';
import { getBalanceSheet, getProfitAndLoss } from '../reports/reports';
import { getJournalSummary } from './journal';

const YEAR_RANGE = { startDate: '2025-01-01', endDate: '2025-12-31' };

let ledger: Ledger;
let accounts: Account[];

beforeAll(async () => {
  ledger = await createTestLedger();
  await writeHousehold(ledger, generateHousehold({ seed: 3, endDate: '2026-06-15', yearCount: 3 }));
  accounts = await getAccounts(ledger);
});

async function getTotalCents(drillDown: JournalDrillDown) {
  return (await getJournalSummary(ledger, drillDown)).totalCents;
}

function flattenRows(rows: ReportRow[]): ReportRow[] {
  return rows.flatMap((row) => [row, ...flattenRows(row.children)]);
}

describe('the total of a drill-down equals', () => {
  it('each row of the balance sheet and the P&L', async () => {
    const { assets, liabilities, equityAccounts } = await getBalanceSheet(ledger, 2025);
    const { income, expenses } = await getProfitAndLoss(ledger, 2025);
    const sections = [assets, liabilities, equityAccounts, income, expenses];
    const rows = flattenRows(sections.flatMap((section) => section.rows));

    const totals = await Promise.all(
      rows.map(({ accountId, isOwnLines }) => {
        const account = accounts.find(({ id }) => id === accountId)!;
        return getTotalCents(getAccountDrillDown(account, YEAR_RANGE, isOwnLines));
      }),
    );

    expect(rows.length).toBeGreaterThan(30);
    expect(totals).toEqual(rows.map((row) => row.amountCents));
  });

  it('the retained earnings', async () => {
    const { retainedEarningsCents } = await getBalanceSheet(ledger, 2025);

    const totalCents = await getTotalCents(getRetainedEarningsDrillDown(accounts, YEAR_RANGE, ''));

    expect(totalCents).toBe(retainedEarningsCents);
  });

  it('the outflow of each month', async () => {
    const { monthlyCashFlows } = await getDashboard(ledger, 2025);

    const totals = await Promise.all(
      monthlyCashFlows.map(({ month }) =>
        getTotalCents({ range: getMonthRange(month), cashFlow: 'outflow' }),
      ),
    );

    expect(totals).toEqual(monthlyCashFlows.map(({ outflowCents }) => -outflowCents));
  });
});
