import {
  ACCOUNT_IDS,
  createTestLedger,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { addLoan, getLoanStatus, setToday } from '../../../test/wealthFixtures';
import { buildLinePair } from '../../domain/entries';
import type { Loan } from '../../domain/loans/loans';
import { deleteAccount, getAccounts } from '../accounts/accounts';
import { deleteEntries, findEntry, updateEntry } from '../entries/entries';
import type { Ledger } from '../ledger/Ledger';
import { lockFiscalYear } from '../yearLock/yearLock';
import {
  acceptInstalmentSplits,
  cancelInstalment,
  getInstalmentMatches,
  listUpcomingInstalments,
  proposeInstalmentSplits,
  recordInstalment,
} from './instalments';

const { checking } = ACCOUNT_IDS;

let ledger: Ledger;
let loan: Loan;

beforeEach(async () => {
  ledger = await createTestLedger();
  loan = await addLoan(ledger);
  setToday(ledger, '2026-07-20');
});

function importDebit(date: string, amountCents: number) {
  return importRows(ledger, checking, [[date, -amountCents, 'ECH PRET']]);
}

async function getInstalment(period: number) {
  return (await getLoanStatus(ledger, loan.id)).instalments[period - 1]!;
}

describe('proposeInstalmentSplits', () => {
  it.each([
    ['2026-07-05', 995_09, 182_70],
    ['2026-07-12', 996_09, 183_70],
    ['2026-06-28', 994_09, 181_70],
  ])('splits a debit on %s of %i, the difference to interest', async (date, cents, interest) => {
    await importDebit(date, cents);

    expect(await proposeInstalmentSplits(ledger)).toMatchObject([
      { period: 73, principalCents: 782_39, interestCents: interest, insuranceCents: 30_00 },
    ]);
  });

  it.each([
    ['8 days late', '2026-07-13', 995_09, checking],
    ['1.01 too high', '2026-07-05', 996_10, checking],
    ['on another account', '2026-07-05', 995_09, ACCOUNT_IDS.savings],
  ])('ignores a debit %s', async (_, date, amountCents, accountId) => {
    await importRows(ledger, accountId, [[date, -amountCents, 'ECH PRET']]);

    expect(await proposeInstalmentSplits(ledger)).toEqual([]);
  });

  it('gives two loans with the same payment one debit each', async () => {
    await addLoan(ledger, { name: 'Second' });
    await importRows(ledger, checking, [
      ['2026-07-05', -995_09, 'ECH PRET 1'],
      ['2026-07-05', -995_09, 'ECH PRET 2'],
    ]);

    expect(await proposeInstalmentSplits(ledger)).toMatchObject([
      { loanName: 'Mortgage', description: 'ECH PRET 1' },
      { loanName: 'Second', description: 'ECH PRET 2' },
    ]);
  });

  it('leaves a debit that already has a category to a review', async () => {
    await postEntry(ledger, '2026-07-05', 'rent', 'checking', 995_09);

    expect(await proposeInstalmentSplits(ledger)).toEqual([]);
    expect(await getInstalmentMatches(ledger)).toMatchObject([{ isUnclassified: false }]);
  });

  it('ignores a transfer of the same amount', async () => {
    await postEntry(ledger, '2026-07-05', 'savings', 'checking', 995_09);

    expect(await getInstalmentMatches(ledger)).toEqual([]);
  });

  it('ignores a debit in a locked year', async () => {
    await importDebit('2025-12-05', 995_09);
    await lockFiscalYear(ledger, 2025);

    expect(await getInstalmentMatches(ledger)).toEqual([]);
  });
});

describe('acceptInstalmentSplits', () => {
  it('posts principal, interest and insurance in place of the category', async () => {
    const { id } = await postEntry(ledger, '2026-07-05', 'rent', 'checking', 995_09);

    await acceptInstalmentSplits(ledger, [id]);

    const { lines } = (await findEntry(ledger, id))!;
    expect(lines.map((line) => [line.accountId, line.debitCents - line.creditCents])).toEqual([
      [loan.accountId, 782_39],
      [checking, -995_09],
      [ACCOUNT_IDS.loanInterest, 182_70],
      [ACCOUNT_IDS.loanInsurance, 30_00],
    ]);
  });

  it('omits the interest and insurance lines of a loan that has neither', async () => {
    const terms = { principalCents: 1_000_00, annualRatePct: 0, termMonths: 10, insuranceCents: 0 };
    await addLoan(ledger, { ...terms, startDate: '2026-06-01' });
    const { id } = await postEntry(ledger, '2026-07-01', 'suspense', 'checking', 100_00);

    await acceptInstalmentSplits(ledger, [id]);

    expect((await findEntry(ledger, id))?.lines).toHaveLength(2);
  });
});

describe('recordInstalment', () => {
  it('is recognised by a later import, which corrects the amount', async () => {
    await recordInstalment(ledger, { loanId: loan.id, period: 73 });

    await importDebit('2026-07-07', 995_50);

    expect(await getBalance(ledger, 'checking')).toBe(-995_50);
    expect(await getBalance(ledger, 'loanInterest')).toBe(183_11);
  });

  it.each([
    ['splits the debit that is already imported', false, -995_09],
    ['posts a second debit on request', true, -1_990_18],
  ])('%s', async (_, isNewEntry, expectedCents) => {
    await importDebit('2026-07-06', 995_09);

    await recordInstalment(ledger, { loanId: loan.id, period: 73, isNewEntry });

    expect(await getBalance(ledger, 'checking')).toBe(expectedCents);
  });

  it('refuses an instalment that is already recorded', async () => {
    await recordInstalment(ledger, { loanId: loan.id, period: 73 });

    await expect(recordInstalment(ledger, { loanId: loan.id, period: 73 })).rejects.toMatchObject({
      code: 'instalmentNotPayable',
    });
  });

  it('refuses an amount below the principal and insurance', async () => {
    const record = recordInstalment(ledger, { loanId: loan.id, period: 73, amountCents: 99_50 });

    await expect(record).rejects.toMatchObject({ code: 'instalmentAmountTooLow' });
  });

  it('recreates an interest account that the user deleted', async () => {
    await deleteAccount(ledger, ACCOUNT_IDS.loanInterest);

    await recordInstalment(ledger, { loanId: loan.id, period: 73 });

    const account = (await getAccounts(ledger)).find(({ seedKey }) => seedKey === 'loanInterest');
    expect(await getBalance(ledger, account!.id)).toBe(182_70);
  });
});

describe('a recorded instalment', () => {
  let entryId: number;

  beforeEach(async () => {
    await recordInstalment(ledger, { loanId: loan.id, period: 73 });
    entryId = (await getInstalment(73)).entryId!;
  });

  it('is unpaid again when its entry is deleted', async () => {
    await deleteEntries(ledger, [entryId]);

    expect((await getInstalment(73)).state).toBe('overdue');
  });

  it('is unpaid again when its entry becomes something else', async () => {
    const lines = buildLinePair(ACCOUNT_IDS.rent, checking, 995_09);

    await updateEntry(ledger, entryId, { date: '2026-07-05', description: 'Rent', lines });

    expect((await getInstalment(73)).state).toBe('overdue');
  });

  it('stays paid, with a gap, when its principal is edited', async () => {
    const lines = buildLinePair(loan.accountId, checking, 995_09);

    await updateEntry(ledger, entryId, { date: '2026-07-05', description: 'Mortgage', lines });

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      paidCount: 73,
      gapCents: -212_70,
    });
  });

  it('loses its entry when the payment is removed', async () => {
    await cancelInstalment(ledger, loan.id, 73);

    expect(await findEntry(ledger, entryId)).toBeNull();
  });
});

describe('listUpcomingInstalments', () => {
  const range = { startDate: '2026-08-01', endDate: '2026-09-30' };

  it('lists each instalment in the range with its insurance', async () => {
    expect(await listUpcomingInstalments(ledger, range)).toMatchObject([
      { date: '2026-08-05', payingAccountId: checking, totalCents: 995_09 },
      { date: '2026-09-05', loanAccountId: loan.accountId },
    ]);
  });

  it('leaves out an instalment that the bank debited early', async () => {
    setToday(ledger, '2026-08-04');
    await importDebit('2026-08-03', 995_09);

    expect(await listUpcomingInstalments(ledger, range)).toMatchObject([{ date: '2026-09-05' }]);
  });
});
