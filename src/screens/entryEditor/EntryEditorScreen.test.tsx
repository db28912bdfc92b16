import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ACCOUNT_IDS, getBalance, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { fillField, pressControl } from '../../../test/screenSteps';
import { setOpeningBalances } from '../../services/accounts/knownBalances';
import { getJournalPage } from '../../services/journal/journal';

async function openNewEntry(arrange?) {
  const { ledger } = await renderProfileApp(arrange);
  await pressControl('New entry');
  await fillField('Amount', '12,5');
  return ledger;
}

async function openEntry(name, arrange) {
  const { ledger } = await renderProfileApp(arrange);
  await pressControl('Journal', 'tab');
  await pressControl(name);
  return ledger;
}

async function saveEntry() {
  await pressControl('Save entry');
  await waitFor(() => expect(screen.queryByText('Save entry')).toBeNull());
}

async function listEntries(ledger) {
  return (await getJournalPage(ledger, { range: {} })).rows;
}

const postMarket = (ledger) =>
  postEntry(ledger, '2026-06-01', 'groceries', 'wallet', 3000, 'Marché');

describe('a new entry', () => {
  it('is saved once by a double tap', async () => {
    const ledger = await openNewEntry();
    await pressControl('Groceries', 'radio');

    const saveButton = screen.getByRole('button', { name: 'Save entry' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Entry added');
    expect(await listEntries(ledger)).toMatchObject([
      { description: 'Groceries', amountCents: -1250 },
    ]);
  });

  it('asks before its changes are lost', async () => {
    await openNewEntry();

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12,5');
  });

  it('closes without asking when only its kind and mode changed', async () => {
    await renderProfileApp();
    await pressControl('New entry');
    await pressControl('Income', 'tab');
    await pressControl('Lines');

    await pressControl('Close');

    await waitFor(() => expect(screen.queryByText('Save entry')).toBeNull());
  });

  it('needs a category', async () => {
    await openNewEntry();

    await pressControl('Save entry');

    expect(await screen.findByText('Choose a category')).toBeOnTheScreen();
  });

  it('names the line that has no account', async () => {
    await openNewEntry();
    await pressControl('Lines');

    await pressControl('Save entry');

    expect(await screen.findByText('Choose an account')).toBeOnTheScreen();
  });

  it('credits its category when it is a refund', async () => {
    const ledger = await openNewEntry();
    await pressControl('Groceries', 'radio');
    await pressControl('Refund');

    await saveEntry();

    expect(await getBalance(ledger, 'groceries')).toBe(-1250);
  });

  it('takes the accounts of a suggested description', async () => {
    const ledger = await openNewEntry(async (books) => {
      await postMarket(books);
      await postEntry(books, '2026-06-02', 'fuel', 'checking', 100);
    });
    await fillField('Description', 'marc');

    await pressControl('Use “Marché”');
    await saveEntry();

    expect(await getBalance(ledger, 'groceries')).toBe(4250);
    expect(await getBalance(ledger, 'wallet')).toBe(-4250);
  });
});

describe('a saved entry', () => {
  it('is split in the lines mode without changing its payment', async () => {
    const ledger = await openEntry(/^Marché,/, postMarket);
    await pressControl('Lines');
    await pressControl('Add a line');
    await pressControl(/^Housing,/, 'radio');
    await fillField('Debit of line 3', '10');

    await pressControl('Take €10.00 off Groceries');
    await saveEntry();

    expect(await getBalance(ledger, 'groceries')).toBe(2000);
    expect(await getBalance(ledger, 'housing')).toBe(1000);
  });

  it('is duplicated to today', async () => {
    const ledger = await openEntry(/^Marché,/, postMarket);

    await pressControl('Duplicate');
    await screen.findByRole('heading', { name: 'New entry' });
    await saveEntry();

    expect(await listEntries(ledger)).toMatchObject([
      { date: '2026-06-15', description: 'Marché', amountCents: -3000 },
      { date: '2026-06-01' },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    await openEntry(/^Marché,/, postMarket);

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });

  it('is read-only when Foyer calculates it', async () => {
    const balance = { accountId: ACCOUNT_IDS.checking, date: '2026-06-01', balanceCents: 5000 };

    await openEntry(/^Opening balance,/, (ledger) => setOpeningBalances(ledger, [balance]));

    expect(await screen.findByRole('button', { name: 'Open Checking' })).toBeOnTheScreen();
    expect(screen.queryByText('Save entry')).toBeNull();
  });
});
