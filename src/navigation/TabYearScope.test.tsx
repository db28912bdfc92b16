import { screen } from '@testing-library/react-native';
import { postEntry } from '../../test/createTestLedger';
import { renderProfileApp } from '../../test/renderProfileApp';
import { pressControl } from '../../test/screenSteps';

async function selectYearBehindHiddenJournal() {
  await renderProfileApp(async (ledger) => {
    await postEntry(ledger, '2025-02-02', 'rent', 'checking', 40_000, 'February rent');
    await postEntry(ledger, '2025-03-02', 'rent', 'checking', 40_000, 'March rent');
    await postEntry(ledger, '2026-04-02', 'rent', 'checking', 41_000, 'April rent');
  });
  await pressControl('Journal', 'tab');
  await screen.findByText('April rent');
  await pressControl('Dashboard', 'tab');
  await pressControl('Fiscal year 2026');
  await pressControl(/^2025/, 'radio');
  await screen.findByRole('button', { name: 'Money out, −€400.00' });
}

it('leaves a hidden tab on its year', async () => {
  await selectYearBehindHiddenJournal();

  expect(screen.getByText('April rent', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('gives a tab the selected year when it comes into view', async () => {
  await selectYearBehindHiddenJournal();

  await pressControl('Journal', 'tab');

  expect(await screen.findByText('February rent')).toBeOnTheScreen();
});

it('keeps a drill-down that arrives together with the new year', async () => {
  await selectYearBehindHiddenJournal();

  await pressControl('Money out, −€400.00');

  expect(await screen.findByText('March rent')).toBeOnTheScreen();
  expect(screen.queryByText('February rent')).toBeNull();
});
