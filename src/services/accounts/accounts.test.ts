import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { getMonthlyCashFlows } from '../reports/dashboard';
import { deleteEntries } from '../entries/entries';
import { lockFiscalYear } from '../yearLock/yearLock';
import {
  archiveAccount,
  createAccount,
  deleteAccount,
  getAccounts,
  unarchiveAccount,
  updateAccount,
} from './accounts';

const NEW_EXPENSE_ACCOUNT = {
  code: '6999',
  customName: 'Garden',
  type: 'expense',
  parentId: null,
  bankId: null,
  isCash: false,
  icon: 'leaf',
  color: 'green',
};

async function findAccount(ledger, id) {
  return (await getAccounts(ledger)).find((account) => account.id === id);
}

describe('createAccount', () => {
  it('stores the account', async () => {
    const ledger = await createTestLedger();

    const id = await createAccount(ledger, NEW_EXPENSE_ACCOUNT);

    expect(await findAccount(ledger, id)).toMatchObject(NEW_EXPENSE_ACCOUNT);
  });

  it.each([
    ['accountCodeTaken', { code: '6010' }],
    ['accountCashNotAsset', { isCash: true }],
    ['accountParentInvalid', { parentId: ACCOUNT_IDS.salaries }],
  ])('rejects with %s for %j', async (code, fields) => {
    const ledger = await createTestLedger();

    const command = createAccount(ledger, { ...NEW_EXPENSE_ACCOUNT, ...fields });

    await expect(command).rejects.toMatchObject({ code });
  });
});

describe('updateAccount', () => {
  it('rejects a move under a descendant', async () => {
    const ledger = await createTestLedger();

    const command = updateAccount(ledger, ACCOUNT_IDS.housing, { parentId: ACCOUNT_IDS.rent });

    await expect(command).rejects.toMatchObject({ code: 'accountParentInvalid' });
  });

  it('recomputes the cash flow when an account stops being cash', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-10', 'savings', 'checking', 30_000);

    await updateAccount(ledger, ACCOUNT_IDS.savings, { isCash: false });

    const [january] = await getMonthlyCashFlows(ledger, 2026);
    expect(january.outflowCents).toBe(30_000);
  });

  it('rejects a change of the cash flag of an account with locked lines', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-01-10', 'savings', 'checking', 30_000);
    await lockFiscalYear(ledger, 2025);

    const command = updateAccount(ledger, ACCOUNT_IDS.savings, { isCash: false });

    await expect(command).rejects.toMatchObject({ code: 'yearLocked' });
  });
});

describe('archiveAccount', () => {
  it('archives an expense account that has lines', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-10', 'pets', 'checking', 1_000);

    await archiveAccount(ledger, ACCOUNT_IDS.pets);

    expect(await findAccount(ledger, ACCOUNT_IDS.pets)).toMatchObject({ isArchived: true });
  });

  it.each([
    ['accountHasBalance', 'checking'],
    ['accountHasChildren', 'housing'],
    ['accountIsSystem', 'suspense'],
  ])('rejects with %s for %s', async (code, seedKey) => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-10', 'pets', 'checking', 1_000);

    await expect(archiveAccount(ledger, ACCOUNT_IDS[seedKey])).rejects.toMatchObject({ code });
  });

  it('keeps an archived balance-sheet account at zero', async () => {
    const ledger = await createTestLedger();
    const deposit = await postEntry(ledger, '2026-01-10', 'savings', 'checking', 1_000);
    await postEntry(ledger, '2026-01-11', 'checking', 'savings', 1_000);
    await archiveAccount(ledger, ACCOUNT_IDS.savings);

    const command = deleteEntries(ledger, [deposit.id]);

    await expect(command).rejects.toMatchObject({ code: 'accountArchived' });
  });
});

it('unarchives the archived parent with its child', async () => {
  const ledger = await createTestLedger();
  for (const seedKey of ['childcare', 'schooling', 'children']) {
    await archiveAccount(ledger, ACCOUNT_IDS[seedKey]);
  }

  await unarchiveAccount(ledger, ACCOUNT_IDS.childcare);

  expect(await findAccount(ledger, ACCOUNT_IDS.children)).toMatchObject({ isArchived: false });
});

describe('deleteAccount', () => {
  it('deletes an account without lines', async () => {
    const ledger = await createTestLedger();

    await deleteAccount(ledger, ACCOUNT_IDS.pets);

    expect(await findAccount(ledger, ACCOUNT_IDS.pets)).toBeUndefined();
  });

  it.each([
    ['accountHasLines', 'pets'],
    ['accountHasChildren', 'housing'],
    ['accountIsSystem', 'revaluationReserve'],
  ])('rejects with %s for %s', async (code, seedKey) => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-10', 'pets', 'checking', 1_000);

    await expect(deleteAccount(ledger, ACCOUNT_IDS[seedKey])).rejects.toMatchObject({ code });
  });
});
