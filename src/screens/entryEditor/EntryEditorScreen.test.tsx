import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ACCOUNT_IDS, getBalance, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { setOpeningBalances } from '../../services/accounts/knownBalances';
import { getJournalPage } from '../../services/journal/journal';

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function typeInField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function openNewEntry(arrange?) {
  const { ledger } = await renderProfileApp(arrange);
  await pressControl('button', 'New entry');
  await typeInField('Amount', '12,5');
  return ledger;
}

async function openEntry(name, arrange) {
  const { ledger } = await renderProfileApp(arrange);
  await pressControl('tab', 'Journal');
  await pressControl('button', name);
  return ledger;
}

async function saveEntry() {
  await pressControl('button', 'Save entry');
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
    await pressControl('radio', 'Groceries');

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

    await pressControl('button', 'Close');
    await pressControl('button', 'Keep editing');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12,5');
  });

  it('closes without asking when only its kind and mode changed', async () => {
    await renderProfileApp();
    await pressControl('button', 'New entry');
    await pressControl('tab', 'Income');
    await pressControl('button', 'Lines');

    await pressControl('button', 'Close');

    await waitFor(() => expect(screen.queryByText('Save entry')).toBeNull());
  });

  it('needs a category', async () => {
    await openNewEntry();

    await pressControl('button', 'Save entry');

    expect(await screen.findByText('Choose a category')).toBeOnTheScreen();
  });

  it('names the line that has no account', async () => {
    await openNewEntry();
    await pressControl('button', 'Lines');

    await pressControl('button', 'Save entry');

    expect(await screen.findByText('Choose an account')).toBeOnTheScreen();
  });

  it('credits its category when it is a refund', async () => {
    const ledger = await openNewEntry();
    await pressControl('radio', 'Groceries');
    await pressControl('button', 'Refund');

    await saveEntry();

    expect(await getBalance(ledger, 'groceries')).toBe(-1250);
  });

  it('takes the accounts of a suggested description', async () => {
    const ledger = await openNewEntry(async (books) => {
      await postMarket(books);
      await postEntry(books, '2026-06-02', 'fuel', 'checking', 100);
    });
    await typeInField('Description', 'marc');

    await pressControl('button', 'Use “Marché”');
    await saveEntry();

    expect(await getBalance(ledger, 'groceries')).toBe(4250);
    expect(await getBalance(ledger, 'wallet')).toBe(-4250);
  });
});

describe('a saved entry', () => {
  it('is split in the lines mode without changing its payment', async () => {
    const ledger = await openEntry(/^Marché,/, postMarket);
    await pressControl('button', 'Lines');
    await pressControl('button', 'Add a line');
    await pressControl('radio', /^Housing,/);
    await typeInField('Debit of line 3', '10');

    await pressControl('button', 'Take €10.00 off Groceries');
    await saveEntry();

    expect(await getBalance(ledger, 'groceries')).toBe(2000);
    expect(await getBalance(ledger, 'housing')).toBe(1000);
  });

  it('is duplicated to today', async () => {
    const ledger = await openEntry(/^Marché,/, postMarket);

    await pressControl('button', 'Duplicate');
    await screen.findByRole('heading', { name: 'New entry' });
    await saveEntry();

    expect(await listEntries(ledger)).toMatchObject([
      { date: '2026-06-15', description: 'Marché', amountCents: -3000 },
      { date: '2026-06-01' },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    await openEntry(/^Marché,/, postMarket);

    await pressControl('button', 'Delete entry');
    await pressControl('button', 'Delete');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });

  it('is read-only when Foyer calculates it', async () => {
    const balance = { accountId: ACCOUNT_IDS.checking, date: '2026-06-01', balanceCents: 5000 };

    await openEntry(/^Opening balance,/, (ledger) => setOpeningBalances(ledger, [balance]));

    expect(await screen.findByRole('button', { name: 'Open Checking' })).toBeOnTheScreen();
    expect(screen.queryByText('Save entry')).toBeNull();
  });
});
