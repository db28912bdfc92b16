import { screen, userEvent } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { getFiscalCalendar } from '../../services/ledger/fiscalYears';
import type { Ledger } from '../../services/ledger/Ledger';
import { lockFiscalYear } from '../../services/yearLock/yearLock';

async function postTwoYears(ledger: Ledger): Promise<void> {
  await postEntry(ledger, '2025-03-01', 'checking', 'salaries', 100_000);
  await postEntry(ledger, '2025-09-01', 'checking', 'salaries', 60_000);
  await postEntry(ledger, '2026-03-01', 'checking', 'salaries', 120_000);
  await postEntry(ledger, '2026-03-02', 'rent', 'checking', 40_000);
  await postEntry(ledger, '2026-03-03', 'housing', 'checking', 1000);
  await postEntry(ledger, '2026-03-04', 'suspense', 'checking', 500);
}

async function openReport(tabName: string, arrange = postTwoYears) {
  const app = await renderProfileApp(arrange);
  await pressControl('Reports', 'tab');
  await pressControl(tabName, 'tab');
  return app;
}

describe('balance sheet', () => {
  it('lists retained earnings under equity', async () => {
    await openReport('Balance sheet');

    await pressControl(/^Equity,/);

    expect(screen.getByRole('button', { name: 'Retained earnings, €1,600.00' })).toBeOnTheScreen();
  });

  it('states the unclassified entries', async () => {
    await openReport('Balance sheet');

    expect(
      await screen.findByRole('button', { name: '1 entry to classify, €0.00 in, €5.00 out' }),
    ).toBeOnTheScreen();
  });

  it('warns when its two sides differ', async () => {
    await openReport('Balance sheet', async (ledger) => {
      await postEntry(ledger, '2026-03-01', 'checking', 'salaries', 1000);
      await ledger.db.run('UPDATE account_month_total SET debit_cents = 999 WHERE debit_cents > 0');
    });

    expect(await screen.findByText('The two sides differ by €0.01')).toBeOnTheScreen();
  });
});

describe('P&L', () => {
  it('compares the same period on request', async () => {
    await openReport('P&L');

    await pressControl('Same period', 'radio');

    const name = 'Salaries, 2026 €1,200.00, 2025 €1,000.00, Change +€200.00, +20.0%';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('gives the lines of a parent account their own row', async () => {
    await openReport('P&L');

    await pressControl(/^Housing, 2026 €410.00/);

    const name = /^Housing, no sub-account, 2026 €10.00/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('trial balance', () => {
  it('sorts by the pressed column, largest first', async () => {
    await openReport('Trial balance');

    await pressControl('Sort by Debit');

    const rows = screen.getAllByRole('button', { name: /\. 2026, Debit/ });
    expect(rows[1]).toHaveAccessibleName(/^Rent and charges/);
  });
});

describe('year lock', () => {
  it.each([/^2025 will be locked too/, /^2026 has not ended/, /^1 entry is not classified/])(
    'warns before locking: %s',
    async (expectedWarning) => {
      await openReport('Balance sheet');

      await pressControl('Lock year');

      expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
    },
  );

  async function submitUnlockPassword(password: string): Promise<Ledger> {
    const { ledger } = await openReport('Balance sheet', (emptyLedger) =>
      lockFiscalYear(emptyLedger, 2026),
    );
    await pressControl('Unlock');
    await userEvent.paste(await screen.findByLabelText('Password'), password);
    await pressControl('Unlock 2026');
    return ledger;
  }

  it('unlocks with the password', async () => {
    await submitUnlockPassword(DEMO_PASSWORD);

    expect(await screen.findByText('2026 unlocked')).toBeOnTheScreen();
  });

  it('stays locked after a wrong password', async () => {
    const ledger = await submitUnlockPassword('incorrect');

    await screen.findByRole('alert');

    expect((await getFiscalCalendar(ledger)).lockedThroughDate).toBe('2026-12-31');
  });
});
