import { acceptAll, classifyByDescription } from '../../../test/classifyQueue';
import {
  ACCOUNT_IDS,
  createTestLedger,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import type { RowTuple } from '../../../test/statementFiles';
import { addLoan, setToday } from '../../../test/wealthFixtures';
import { saveRule } from '../classify/rules';
import { deleteImport } from '../imports/importHistory';
import { lockFiscalYear, unlockFiscalYear } from '../yearLock/yearLock';
import { recordInstalment } from './instalments';

const { checking, housing } = ACCOUNT_IDS;
const KNOWN_DEBT_CENTS = 146_160_69;
const JUNE_DEBIT: RowTuple = ['2026-06-05', -995_09, 'ECH PRET'];
const JULY_DEBIT: RowTuple = ['2026-07-05', -995_09, 'ECH PRET'];
const RULE = { pattern: 'ECH PRET', accountId: housing, isMerchantOnly: false };

describe('a rule that matches an instalment', () => {
  async function createLedgerInJuly() {
    const ledger = await createTestLedger();
    await addLoan(ledger);
    setToday(ledger, '2026-07-10');
    return ledger;
  }

  it('leaves it to be split at import', async () => {
    const ledger = await createLedgerInJuly();
    await saveRule(ledger, RULE);
    await importRows(ledger, checking, [JULY_DEBIT]);
    await acceptAll(ledger);
    expect(await getBalance(ledger, 'loanInterest')).toBe(182_70);
  });

  it('leaves it to be split when the rule is saved', async () => {
    const ledger = await createLedgerInJuly();
    await importRows(ledger, checking, [JULY_DEBIT]);
    expect(await saveRule(ledger, RULE)).toBe(0);
  });

  it('still classifies a second debit of a close amount', async () => {
    const ledger = await createLedgerInJuly();
    await saveRule(ledger, RULE);
    await importRows(ledger, checking, [['2026-07-04', -995_00, 'ECH PRET'], JULY_DEBIT]);
    expect(await getBalance(ledger, 'housing')).toBe(995_00);
  });
});

describe('a loan whose opening entry is locked', () => {
  async function createLedgerWithLoan(changes = {}) {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-05-01', 'groceries', 'checking', 500);
    return { ledger, loan: await addLoan(ledger, changes) };
  }

  it('keeps today’s debt when an import is deleted and imported again', async () => {
    const { ledger, loan } = await createLedgerWithLoan();
    await importRows(ledger, checking, [JUNE_DEBIT]);
    await acceptAll(ledger);
    await lockFiscalYear(ledger, 2025);

    await deleteImport(ledger, 1);
    await importRows(ledger, checking, [JUNE_DEBIT]);
    await acceptAll(ledger);

    expect(await getBalance(ledger, loan.accountId)).toBe(KNOWN_DEBT_CENTS);
  });

  it('counts once a disbursement that the bank posts in the next year', async () => {
    const { ledger, loan } = await createLedgerWithLoan({
      principalCents: 10_000_00,
      annualRatePct: 0,
      termMonths: 10,
      startDate: '2025-12-29',
    });
    await lockFiscalYear(ledger, 2025);

    await importRows(ledger, checking, [['2026-01-03', 10_000_00, 'DEBLOCAGE PRET']]);
    await classifyByDescription(ledger, 'DEBLOCAGE PRET', loan.accountId);

    expect(await getBalance(ledger, loan.accountId)).toBe(5_000_00);
  });

  it('adds the principal of later imports to that year’s debt once it is unlocked', async () => {
    const { ledger, loan } = await createLedgerWithLoan();
    await lockFiscalYear(ledger, 2025);
    await importRows(ledger, checking, [JUNE_DEBIT]);
    await acceptAll(ledger);

    await unlockFiscalYear(ledger, 2025);

    expect(await getBalance(ledger, loan.accountId, '2025-12-31')).toBe(146_942_10);
  });
});

it('refuses to record an instalment that the bank debited early, in a locked year', async () => {
  const ledger = await createTestLedger({ today: '2025-12-15' });
  const loan = await addLoan(ledger, { startDate: '2025-12-02' });
  setToday(ledger, '2026-01-20');
  await importRows(ledger, checking, [['2025-12-31', -995_09, 'ECH PRET']]);
  await lockFiscalYear(ledger, 2025);

  await expect(recordInstalment(ledger, { loanId: loan.id, period: 1 })).rejects.toMatchObject({
    code: 'yearLocked',
  });
});

it('takes the bank’s amount for an instalment recorded in a locked year', async () => {
  const ledger = await createTestLedger({ today: '2025-12-15' });
  const loan = await addLoan(ledger, { startDate: '2025-11-30' });
  setToday(ledger, '2026-01-20');
  await recordInstalment(ledger, { loanId: loan.id, period: 1 });
  await lockFiscalYear(ledger, 2025);

  await importRows(ledger, checking, [['2026-01-02', -995_50, 'ECH PRET']]);

  expect(await getBalance(ledger, 'checking')).toBe(-995_50);
});
