import fc from 'fast-check';
import { createTestLedger, dumpTables } from '../../../test/createTestLedger';
import { ledgerCommandArbitrary, runCommands } from '../../../test/commands/ledgerCommands';
import type { Ledger } from '../ledger/Ledger';
import { redoLastStep, undoLastStep } from '../ledger/runLedgerCommand';

const TIMEOUT_MS = 60_000;

/** Runs `check` on the ledger that each seeded sequence of commands leaves. */
function assertAfterRandomCommands(seed: number, check: (ledger: Ledger) => Promise<void>) {
  const commandsArbitrary = fc.array(ledgerCommandArbitrary, { minLength: 10, maxLength: 40 });
  return fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const ledger = await createTestLedger();
      await runCommands(ledger, commands);
      await check(ledger);
      await ledger.db.close();
    }),
    { seed, numRuns: 15 },
  );
}

/** Returns the number of steps that it undid. */
async function undoAllSteps(ledger: Ledger) {
  const stepCount = ledger.history.getState().undoSteps.length;
  for (let index = 0; index < stepCount; index += 1) await undoLastStep(ledger);
  return stepCount;
}

jest.setTimeout(TIMEOUT_MS);

describe('after any sequence of ledger commands', () => {
  it('every entry balances', () =>
    assertAfterRandomCommands(1, async ({ db }) => {
      const unbalancedEntries = await db.getAll(
        `SELECT e.id FROM entry AS e LEFT JOIN entry_line AS l ON l.entry_id = e.id GROUP BY e.id
         HAVING total(l.debit_cents) <> total(l.credit_cents) OR total(l.debit_cents) = 0`,
      );

      expect(unbalancedEntries).toEqual([]);
    }));

  it('the stored account totals equal a recomputation from lines', () =>
    assertAfterRandomCommands(2, async ({ db }) => {
      const expectedTotals = await db.getAll(
        `SELECT l.account_id, substr(e.date, 1, 7) AS month, sum(l.debit_cents) AS debit_cents,
           sum(l.credit_cents) AS credit_cents, count(*) AS line_count
         FROM entry_line AS l JOIN entry AS e ON e.id = l.entry_id GROUP BY 1, 2 ORDER BY 1, 2`,
      );

      expect((await dumpTables({ db })).account_month_total).toEqual(expectedTotals);
    }));

  it('the stored cash flows equal a recomputation from lines', () =>
    assertAfterRandomCommands(3, async ({ db }) => {
      const expectedTotals = await db.getAll(
        `SELECT month, sum(max(net_cents, 0)) AS inflow_cents, sum(max(-net_cents, 0)) AS outflow_cents
         FROM (
           SELECT substr(e.date, 1, 7) AS month, sum(l.debit_cents - l.credit_cents) AS net_cents
           FROM entry AS e JOIN entry_line AS l ON l.entry_id = e.id
           JOIN account AS a ON a.id = l.account_id
           WHERE a.is_cash AND e.kind <> 'opening' GROUP BY e.id
         )
         WHERE net_cents <> 0 GROUP BY month ORDER BY month`,
      );

      expect((await dumpTables({ db })).cash_flow_month_total).toEqual(expectedTotals);
    }));

  it('undoing everything restores every table', async () => {
    const initialTables = await dumpTables(await createTestLedger());

    await assertAfterRandomCommands(4, async (ledger) => {
      await undoAllSteps(ledger);

      expect(await dumpTables(ledger)).toEqual(initialTables);
    });
  });

  it('redoing everything restores the end state', () =>
    assertAfterRandomCommands(5, async (ledger) => {
      const finalTables = await dumpTables(ledger);

      const stepCount = await undoAllSteps(ledger);
      for (let index = 0; index < stepCount; index += 1) await redoLastStep(ledger);

      expect(await dumpTables(ledger)).toEqual(finalTables);
    }));
});
