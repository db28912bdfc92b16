import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { archiveAccount } from '../accounts/accounts';
import { getEntryDefaults, suggestEntries } from './entryHistory';

const { checking, savings, creditCard, wallet, groceries, restaurants, pets, fuel } = ACCOUNT_IDS;

describe('getEntryDefaults', () => {
  it('proposes the checking account in new books', async () => {
    const { accountIds } = await getEntryDefaults(await createTestLedger());

    expect(accountIds).toEqual({ expense: checking, income: checking, transfer: checking });
  });

  it('remembers the last account of each kind of entry', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-06-10', 'groceries', 'checking', 100);
    await postEntry(ledger, '2026-06-01', 'groceries', 'creditCard', 100);
    await postEntry(ledger, '2026-06-02', 'savings', 'interestIncome', 100);
    await postEntry(ledger, '2026-06-03', 'checking', 'wallet', 100);

    const { accountIds } = await getEntryDefaults(ledger);

    expect(accountIds).toEqual({ expense: creditCard, income: savings, transfer: wallet });
  });

  it('ranks the most used categories before the common ones', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-06-01', 'fuel', 'checking', 9000);
    await postEntry(ledger, '2026-06-02', 'pets', 'checking', 100);
    await postEntry(ledger, '2026-06-03', 'pets', 'checking', 100);

    const { categoryIds } = await getEntryDefaults(ledger);

    expect(categoryIds.expense.slice(0, 4)).toEqual([pets, fuel, groceries, restaurants]);
  });

  it('leaves out an archived category', async () => {
    const ledger = await createTestLedger();
    await archiveAccount(ledger, groceries);

    expect((await getEntryDefaults(ledger)).categoryIds.expense).not.toContain(groceries);
  });
});

describe('suggestEntries', () => {
  it.each([
    ['MARCHE', ['Marché de Talensac', 'Petit marché']],
    ['tal', ['Marché de Talensac']],
    ['arche', []],
    ['m', []],
  ])('completes "%s" with %j', async (typedText, expectedDescriptions) => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-06-01', 'groceries', 'wallet', 100, 'Marché de Talensac');
    await postEntry(ledger, '2026-06-02', 'groceries', 'wallet', 100, 'Marché de Talensac');
    await postEntry(ledger, '2026-06-03', 'groceries', 'wallet', 100, 'Petit marché');

    const entries = await suggestEntries(ledger, typedText);

    expect(entries.map((entry) => entry.description)).toEqual(expectedDescriptions);
  });
});
