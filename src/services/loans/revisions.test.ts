import { ACCOUNT_IDS, createTestLedger, getBalance } from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { addLoan, getLoanStatus, MORTGAGE, setToday } from '../../../test/wealthFixtures';
import { buildLinePair } from '../../domain/entries';
import type { Loan } from '../../domain/loans/loans';
import { deleteEntries, updateEntry } from '../entries/entries';
import type { Ledger } from '../ledger/Ledger';
import { recordInstalment } from './instalments';
import { updateLoan } from './loans';
import {
  changeLoanRate,
  deleteLoanRevision,
  repayLoanEarly,
  type RepaymentInput,
} from './revisions';

const { checking } = ACCOUNT_IDS;

let ledger: Ledger;
let loan: Loan;

beforeEach(async () => {
  ledger = await createTestLedger();
  loan = await addLoan(ledger);
});

async function repayEarly(changes: Partial<RepaymentInput> = {}) {
  await repayLoanEarly(ledger, {
    loanId: loan.id,
    date: '2026-06-15',
    amountCents: 20_000_00,
    effect: 'shorterTerm',
    ...changes,
  });
  return (await getLoanStatus(ledger, loan.id)).loan.revisions[0]!;
}

describe('repayLoanEarly', () => {
  it.each(['2026-06-15', '2026-06-20'])('lowers the debt once when dated %s', async (date) => {
    setToday(ledger, date);

    await repayEarly({ date });

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      remainingCents: 126_160_69,
      gapCents: 0,
    });
  });

  it("leaves today's debt alone when dated in the future", async () => {
    await repayEarly({ date: '2026-12-01' });

    expect((await getLoanStatus(ledger, loan.id)).remainingCents).toBe(146_160_69);
  });

  it('is recognised by a later import, with its fee', async () => {
    await repayEarly({ feeCents: 150_00 });

    await importRows(ledger, checking, [['2026-06-17', -20_150_00, 'REMB ANTICIPE']]);

    expect(await getBalance(ledger, 'checking')).toBe(-20_150_00);
    expect(await getBalance(ledger, 'bankFees')).toBe(150_00);
  });

  it('reuses the debit that is already imported', async () => {
    await importRows(ledger, checking, [['2026-06-12', -20_000_00, 'REMB ANTICIPE']]);

    await repayEarly();

    expect(await getBalance(ledger, 'checking')).toBe(-20_000_00);
    expect(await getBalance(ledger, 'suspense')).toBe(0);
  });

  it('changes the debt but not the cash when dated before the books begin', async () => {
    await repayEarly({ date: '2026-06-10' });

    expect(await getBalance(ledger, loan.accountId)).toBe(126_160_69);
    expect(await getBalance(ledger, 'checking')).toBe(0);
  });

  it('splits the later payments again when it is recorded late', async () => {
    setToday(ledger, '2026-07-20');
    await recordInstalment(ledger, { loanId: loan.id, period: 73 });

    await repayEarly({ date: '2026-06-20' });

    expect(await getBalance(ledger, 'loanInterest')).toBe(157_70);
  });

  it('ends the loan when it repays everything', async () => {
    await repayEarly({ amountCents: 146_160_69 });

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      remainingCents: 0,
      nextInstalment: null,
      endDate: '2026-06-15',
    });
  });

  it.each([
    [{ amountCents: 146_160_70 }, 'repaymentTooLarge'],
    [{ amountCents: 0 }, 'loanTermsInvalid'],
    [{ date: '2020-06-04' }, 'revisionDateInvalid'],
    [{ date: '2040-06-05' }, 'revisionDateInvalid'],
  ])('rejects %j', async (changes, code) => {
    await expect(repayEarly(changes)).rejects.toMatchObject({ code });
  });
});

describe('a recorded early repayment', () => {
  it('follows the amount of its edited entry', async () => {
    const { entryId } = await repayEarly();
    const lines = buildLinePair(loan.accountId, checking, 10_000_00);

    await updateEntry(ledger, entryId!, { date: '2026-06-15', description: 'Mortgage', lines });

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      remainingCents: 136_160_69,
      gapCents: 0,
    });
  });

  it('is removed with its entry', async () => {
    const { entryId } = await repayEarly();

    await deleteEntries(ledger, [entryId!]);

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      loan: { revisions: [] },
      remainingCents: 146_160_69,
    });
  });

  it('takes its entry with it when it is removed', async () => {
    const { id } = await repayEarly();

    await deleteLoanRevision(ledger, loan.id, id);

    expect(await getBalance(ledger, 'checking')).toBe(0);
  });

  it('blocks terms under which the loan would have ended before it', async () => {
    await repayEarly();

    await expect(
      updateLoan(ledger, loan.id, { ...MORTGAGE, termMonths: 24 }),
    ).rejects.toMatchObject({ code: 'revisionOutsideTerms' });
  });
});

describe('changeLoanRate', () => {
  it('changes later instalments and not the debt', async () => {
    await changeLoanRate(ledger, { loanId: loan.id, date: '2026-06-15', annualRatePct: 0 });

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      currentRatePct: 0,
      remainingCents: 146_160_69,
      nextInstalment: { paymentCents: 870_00, interestCents: 0 },
    });
  });
});
