import fc from 'fast-check';
import { createTestLedger } from '../../../test/createTestLedger';
import { featureCommandArbitrary } from '../../../test/commands/featureCommands';
import { ledgerCommandArbitrary, runCommands } from '../../../test/commands/ledgerCommands';
import type { DateRange } from '../../domain/dates';
import { sumCents } from '../../domain/money';
import { getFiscalCalendar } from '../ledger/fiscalYears';
import type { Ledger } from '../ledger/Ledger';
import { lockFiscalYear } from '../yearLock/yearLock';
import { getDashboard, getYearSummaries } from './dashboard';
import { getBalanceSheet, getProfitAndLoss, getTrialBalance } from './reports';

const RUN_OPTIONS = { numRuns: 15 };

const commandsArbitrary = fc.array(fc.oneof(ledgerCommandArbitrary, featureCommandArbitrary), {
  minLength: 15,
  maxLength: 40,
});
const startMonthArbitrary = fc.constantFrom(1, 9);

/** Runs `check` on each fiscal year of the ledger that each seeded sequence of commands leaves. */
function assertInEveryYear(check: (ledger: Ledger, fiscalYearId: number) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(startMonthArbitrary, commandsArbitrary, async (startMonth, commands) => {
      const ledger = await createTestLedger({ fiscalYearStartMonth: startMonth });
      await runCommands(ledger, commands);
      for (const { id } of (await getFiscalCalendar(ledger)).fiscalYears) await check(ledger, id);
      await ledger.db.close();
    }),
    RUN_OPTIONS,
  );
}

async function sumOpeningEntriesOnCash({ db }: Ledger, { startDate, endDate }: DateRange) {
  const [{ netCents }] = await db.getAll<{ netCents: number }>(
    `SELECT total(l.debit_cents - l.credit_cents) AS netCents
     FROM entry AS e JOIN entry_line AS l ON l.entry_id = e.id
     JOIN account AS a ON a.id = l.account_id
     WHERE e.kind = 'opening' AND a.is_cash AND e.date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  return netCents;
}

async function getYearFigures(ledger: Ledger, fiscalYearId: number) {
  const { cash, monthlyCashFlows } = await getDashboard(ledger, fiscalYearId);
  return {
    balanceSheet: await getBalanceSheet(ledger, fiscalYearId),
    profitAndLoss: await getProfitAndLoss(ledger, fiscalYearId),
    trialBalance: await getTrialBalance(ledger, fiscalYearId),
    cashCents: cash.balanceCents,
    monthlyCashFlows,
  };
}

describe('after any sequence of commands, in every year', () => {
  it('assets equal liabilities, equity and the surplus', () =>
    assertInEveryYear(async (ledger, id) => {
      const { assets, liabilities, equityCents, surplusCents } = await getBalanceSheet(ledger, id);

      expect(assets.amountCents).toBe(liabilities.amountCents + equityCents + surplusCents);
    }));

  it('the debits of the trial balance equal its credits', () =>
    assertInEveryYear(async (ledger, id) => {
      const { current } = (await getTrialBalance(ledger, id)).total;

      expect(current.debitCents).toBe(current.creditCents);
    }));

  it('opening cash plus opening entries plus inflow minus outflow is closing cash', () =>
    assertInEveryYear(async (ledger, id) => {
      const openingCents = (await getDashboard(ledger, id - 1)).cash.balanceCents;
      const { cash, monthlyCashFlows, yearRange } = await getDashboard(ledger, id);

      expect(
        openingCents +
          (await sumOpeningEntriesOnCash(ledger, yearRange)) +
          sumCents(monthlyCashFlows, (flow) => flow.inflowCents) -
          sumCents(monthlyCashFlows, (flow) => flow.outflowCents),
      ).toBe(cash.balanceCents);
    }));

  it('the year summaries agree with the balance sheets', () =>
    assertInEveryYear(async (ledger, id) => {
      const { surplusCents, netWorthCents } = await getBalanceSheet(ledger, id);
      const summaries = await getYearSummaries(ledger);

      for (const summary of summaries.filter(({ fiscalYear }) => fiscalYear.id === id)) {
        expect(summary).toMatchObject({ surplusCents, netWorthCents });
      }
    }));
});

it('no sequence of commands changes the figures of a locked year', () =>
  fc.assert(
    fc.asyncProperty(
      startMonthArbitrary,
      fc.constantFrom(2024, 2025),
      commandsArbitrary,
      commandsArbitrary,
      async (startMonth, fiscalYearId, commandsBeforeLock, commandsAfterLock) => {
        const ledger = await createTestLedger({ fiscalYearStartMonth: startMonth });
        await runCommands(ledger, commandsBeforeLock);
        const expectedFigures = await getYearFigures(ledger, fiscalYearId);

        await lockFiscalYear(ledger, fiscalYearId);
        await runCommands(ledger, commandsAfterLock);

        expect(await getYearFigures(ledger, fiscalYearId)).toEqual(expectedFigures);
        await ledger.db.close();
      },
    ),
    RUN_OPTIONS,
  ));
