import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { lockFiscalYear } from '../../services/yearLock/yearLock';

async function postEntries(ledger) {
  await postEntry(ledger, '2026-03-02', 'rent', 'checking', 40_000, 'March rent');
  await postEntry(ledger, '2026-03-03', 'housing', 'checking', 1000, 'Keys');
  await postEntry(ledger, '2026-03-04', 'savings', 'checking', 5000, 'Saving');
}

async function openJournal(arrange = postEntries) {
  const { ledger } = await renderProfileApp(arrange);
  await pressControl('Journal', 'tab');
  return ledger;
}

async function openHousingDrillDown() {
  await renderProfileApp(postEntries);
  await pressControl(/^Housing/);
}

it('shows the entries and the total of a drill-down', async () => {
  await openHousingDrillDown();

  expect(await screen.findByText('2 entries · Spent €410.00')).toBeOnTheScreen();
  expect(screen.queryByText('Saving')).toBeNull();
});

it('shows the other entries once the chip of a drill-down is removed', async () => {
  await openHousingDrillDown();

  await pressControl('Remove filter: Housing');

  expect(await screen.findByText('Saving')).toBeOnTheScreen();
});

it('disables undo, redo and Import in a locked year', async () => {
  await openJournal(async (ledger) => {
    await postEntries(ledger);
    await lockFiscalYear(ledger, 2026);
  });

  expect(await screen.findByText('2026 is locked. Its entries are read-only.')).toBeOnTheScreen();
  for (const name of ['Undo', 'Redo', 'Import']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('leaves a selected transfer out of a recategorisation, and says so first', async () => {
  const ledger = await openJournal();
  await userEvent.longPress(await screen.findByRole('button', { name: /^Keys,/ }));
  await pressControl(/^Saving,/, 'checkbox');
  await pressControl('Recategorise');
  await pressControl(/^Groceries,/, 'radio');

  await screen.findByText('Move 1 entry to Groceries?');
  await pressControl('Recategorise');

  await screen.findByText('Entry recategorised');
  expect(await getBalance(ledger, 'groceries')).toBe(1000);
});

it('ends the selection when the search changes', async () => {
  await openJournal();
  await userEvent.longPress(await screen.findByRole('button', { name: /^Keys,/ }));

  await userEvent.paste(screen.getByRole('searchbox'), 'rent');

  await screen.findByText('1 entry · Total −€400.00');
  expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});

it('ends the selection on Android’s back button, and stays in the Journal', async () => {
  await openJournal();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await userEvent.longPress(await screen.findByRole('button', { name: /^Keys,/ }));
  platform.restore();

  const [, handleBack] = addBackListener.mock.lastCall;
  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});
