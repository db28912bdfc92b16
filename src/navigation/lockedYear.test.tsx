import { screen } from '@testing-library/react-native';
import { postEntry } from '../../test/createTestLedger';
import { renderProfileApp } from '../../test/renderProfileApp';
import { pressControl } from '../../test/screenSteps';

/** Locks 2025, which has the only entry and is therefore the default year. */
async function lockLastYear() {
  await renderProfileApp((ledger) => postEntry(ledger, '2025-12-20', 'groceries', 'checking', 100));
  await pressControl('Reports', 'tab');
  await pressControl('Lock year');
  await pressControl('Lock 2025');
  await screen.findByText('2025 locked');
}

it('stays on a year that has just been locked', async () => {
  await lockLastYear();

  expect(await screen.findByRole('button', { name: 'Fiscal year 2025, locked' })).toBeOnTheScreen();
});

it('selects the running year from the locked-year banner', async () => {
  await lockLastYear();

  await pressControl('Go to 2026');

  expect(await screen.findByRole('button', { name: 'Fiscal year 2026' })).toBeOnTheScreen();
});

it('opens the entry editor from a locked year', async () => {
  await lockLastYear();
  await pressControl('Year locked');

  await pressControl('Add in 2026');

  expect(await screen.findByRole('button', { name: 'Save entry' })).toBeOnTheScreen();
});
