import {
  ACCOUNT_IDS,
  createTestLedger,
  dumpTables,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import {
  addLoan,
  getLoanStatus,
  importAndClassify,
  MORTGAGE,
  setToday,
} from '../../../test/wealthFixtures';
import { archiveAccount, deleteAccount, getAccounts } from '../accounts/accounts';
import { setOpeningBalances } from '../accounts/knownBalances';
import type { Ledger } from '../ledger/Ledger';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { lockFiscalYear } from '../yearLock/yearLock';
import { acceptInstalmentSplits, proposeInstalmentSplits, recordInstalment } from './instalments';
import { deleteLoan, getLoanDeletionEffects, updateLoan } from './loans';

const { checking, payables } = ACCOUNT_IDS;
const KNOWN_DEBT_CENTS = 146_160_69;

let ledger: Ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

async function importInstalments(...dates: string[]) {
  await importRows(
    ledger,
    checking,
    dates.map((date) => [date, -995_09, 'ECH PRET']),
  );
  const proposals = await proposeInstalmentSplits(ledger);
  await acceptInstalmentSplits(
    ledger,
    proposals.map(({ entryId }) => entryId),
  );
}

describe('createLoan', () => {
  it("opens a running loan at the schedule's remaining principal", async () => {
    const loan = await addLoan(ledger);

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      remainingCents: KNOWN_DEBT_CENTS,
      paidCount: 72,
      gapCents: 0,
      nextInstalment: { dueDate: '2026-07-05', totalCents: 995_09 },
    });
  });

  it('owes nothing before the start date of a future loan', async () => {
    const loan = await addLoan(ledger, { startDate: '2026-09-01' });

    expect(await getBalance(ledger, loan.accountId, '2026-08-31')).toBe(0);
    expect(await getBalance(ledger, loan.accountId, '2026-09-01')).toBe(200_000_00);
  });

  it('replaces the lines and the opening balance of an existing account', async () => {
    await postEntry(ledger, '2026-02-05', payables, 'checking', 995_09);
    await setOpeningBalances(ledger, [
      { accountId: payables, date: '2026-03-01', balanceCents: 150_000_00 },
    ]);

    await addLoan(ledger, { accountId: payables });

    expect(await getBalance(ledger, payables)).toBe(KNOWN_DEBT_CENTS);
  });

  it.each([
    [{ annualRatePct: 100.01 }, 'loanTermsInvalid'],
    [{ annualRatePct: -1 }, 'loanTermsInvalid'],
    [{ termMonths: 0 }, 'loanTermsInvalid'],
    [{ termMonths: 601 }, 'loanTermsInvalid'],
    [{ principalCents: 0 }, 'loanTermsInvalid'],
    [{ startDate: '2026-02-30' }, 'dateInvalid'],
    [{ accountId: checking }, 'linkedAccountInvalid'],
    [{ payingAccountId: ACCOUNT_IDS.groceries }, 'paymentAccountInvalid'],
    [{ accountId: payables, payingAccountId: payables }, 'paymentAccountInvalid'],
  ])('rejects %j', async (changes, code) => {
    await expect(addLoan(ledger, changes)).rejects.toMatchObject({ code });
  });
});

describe("today's debt", () => {
  it('is unchanged by the import of older instalments', async () => {
    const loan = await addLoan(ledger);

    await importInstalments('2025-11-05', '2025-12-05', '2026-01-06');

    expect(await getBalance(ledger, loan.accountId)).toBe(KNOWN_DEBT_CENTS);
    expect((await getLoanStatus(ledger, loan.id)).loan.payments).toHaveLength(3);
  });

  it('is unchanged by an instalment due before the loan was added and debited after', async () => {
    setToday(ledger, '2026-06-06');
    const loan = await addLoan(ledger);
    setToday(ledger, '2026-06-15');

    await importInstalments('2026-06-08');

    expect(await getBalance(ledger, loan.accountId)).toBe(KNOWN_DEBT_CENTS);
  });

  it('falls by an instalment debited before the loan was added and due after', async () => {
    setToday(ledger, '2026-07-04');
    const loan = await addLoan(ledger);

    await importInstalments('2026-07-03');

    expect(await getBalance(ledger, loan.accountId)).toBe(KNOWN_DEBT_CENTS - 782_39);
  });

  it.each([
    ['six years ago', '2020-06-05', '2020-06-05', KNOWN_DEBT_CENTS],
    ['after the loan was added', '2026-06-15', '2026-06-19', 200_000_00],
  ])(
    'is unchanged by an imported disbursement dated %s',
    async (_, startDate, date, expectedCents) => {
      const loan = await addLoan(ledger, { startDate });

      await importAndClassify(ledger, [date, 200_000_00, 'DEBLOCAGE PRET'], loan.accountId);

      expect(await getBalance(ledger, 'suspense')).toBe(0);
      expect(await getBalance(ledger, loan.accountId)).toBe(expectedCents);
    },
  );

  it('shows an entry typed after the loan was added as a gap', async () => {
    const loan = await addLoan(ledger);

    await postEntry(ledger, '2026-06-15', loan.accountId, 'checking', 500_00);

    expect((await getLoanStatus(ledger, loan.id)).gapCents).toBe(-500_00);
  });

  it('keeps the principal of an overdue instalment', async () => {
    const loan = await addLoan(ledger);

    setToday(ledger, '2026-07-06');

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      overdueCount: 1,
      remainingCents: KNOWN_DEBT_CENTS,
    });
  });
});

describe('updateLoan', () => {
  it('recomputes the opening entry for new terms', async () => {
    const loan = await addLoan(ledger);

    await updateLoan(ledger, loan.id, { ...MORTGAGE, startDate: '2023-06-05' });

    expect(await getBalance(ledger, loan.accountId)).toBe(173_685_55);
  });

  it('keeps a payment on its month, with its new split, when the start date moves', async () => {
    const loan = await addLoan(ledger, { startDate: '2020-08-05' });
    setToday(ledger, '2026-07-10');
    await importInstalments('2026-07-05');

    await updateLoan(ledger, loan.id, MORTGAGE);

    expect(await getLoanStatus(ledger, loan.id)).toMatchObject({
      loan: { payments: [{ period: 73 }] },
      remainingCents: KNOWN_DEBT_CENTS - 782_39,
      gapCents: 0,
    });
  });

  it('renames the account with the loan', async () => {
    const loan = await addLoan(ledger);

    await updateLoan(ledger, loan.id, { ...MORTGAGE, name: 'Flat' });

    expect(await getAccounts(ledger)).toContainEqual(
      expect.objectContaining({ id: loan.accountId, customName: 'Flat' }),
    );
  });
});

describe('deleteLoan', () => {
  it('returns its payments to suspense, so that the bank balance holds', async () => {
    const loan = await addLoan(ledger);
    await importInstalments('2026-06-05');
    await recordInstalment(ledger, { loanId: loan.id, period: 73 });

    const effects = await getLoanDeletionEffects(ledger, loan.id);
    await deleteLoan(ledger, loan.id);

    expect(effects).toMatchObject({ unclassifiedCount: 2, keptCount: 0 });
    expect(await getBalance(ledger, 'suspense')).toBe(-1_990_18);
    expect(await getBalance(ledger, 'checking')).toBe(-1_990_18);
  });

  it('deletes the account that it created', async () => {
    const accounts = await getAccounts(ledger);

    await deleteLoan(ledger, (await addLoan(ledger)).id);

    expect(await getAccounts(ledger)).toEqual(accounts);
  });

  it('is one undo step', async () => {
    const loan = await addLoan(ledger);
    await importInstalments('2026-05-05', '2026-06-05');
    const expectedTables = await dumpTables(ledger);

    await deleteLoan(ledger, loan.id);
    await undoLastStep(ledger);

    expect(await dumpTables(ledger)).toEqual(expectedTables);
  });
});

describe('a loan with entries in a locked year', () => {
  let loanId: number;

  beforeEach(async () => {
    loanId = (await addLoan(ledger)).id;
    await importInstalments('2025-12-05');
    await lockFiscalYear(ledger, 2025);
  });

  it('refuses new terms', async () => {
    const update = updateLoan(ledger, loanId, { ...MORTGAGE, annualRatePct: 2 });

    await expect(update).rejects.toMatchObject({ code: 'yearLocked' });
  });

  it('accepts a new insurance amount', async () => {
    await updateLoan(ledger, loanId, { ...MORTGAGE, insuranceCents: 20_00 });

    expect((await getLoanStatus(ledger, loanId)).nextInstalment?.totalCents).toBe(985_09);
  });

  it("keeps today's debt when an instalment that counted as paid is imported", async () => {
    await importInstalments('2026-06-05');

    expect(await getLoanStatus(ledger, loanId)).toMatchObject({
      loan: { payments: [{ period: 66 }, { period: 72 }] },
      remainingCents: KNOWN_DEBT_CENTS,
    });
  });

  it('cannot be deleted', async () => {
    await expect(deleteLoan(ledger, loanId)).rejects.toMatchObject({ code: 'yearLocked' });
  });
});

describe("a loan's accounts", () => {
  it.each<[string, (ledger: Ledger, accountId: number) => Promise<void>]>([
    ['archiving', archiveAccount],
    ['deleting', deleteAccount],
    [
      'an opening balance for',
      (ledger, accountId) =>
        setOpeningBalances(ledger, [{ accountId, date: '2026-01-01', balanceCents: 1 }]),
    ],
  ])('refuses %s the linked account', async (_, changeAccount) => {
    const loan = await addLoan(ledger);

    await expect(changeAccount(ledger, loan.accountId)).rejects.toMatchObject({
      code: 'accountLinkedToLoan',
      params: { name: 'Mortgage' },
    });
  });

  it('refuses deleting the paying account', async () => {
    await addLoan(ledger);

    await expect(deleteAccount(ledger, checking)).rejects.toMatchObject({
      code: 'accountPaysLoan',
    });
  });
});
