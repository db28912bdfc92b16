import { act, screen } from '@testing-library/react-native';
import { postEntry } from '../../test/createTestLedger';
import { renderProfileApp } from '../../test/renderProfileApp';
import { pressControl } from '../../test/screenSteps';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function postBehindHiddenJournal() {
  const { ledger } = await renderProfileApp((ledger) =>
    postEntry(ledger, '2026-03-02', 'rent', 'checking', 40_000, 'March rent'),
  );
  await pressControl('Journal', 'tab');
  await screen.findByText(/^1 entry ·/);
  await pressControl('Dashboard', 'tab');
  await act(() => postEntry(ledger, '2026-04-02', 'rent', 'checking', 40_000, 'April rent'));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('leaves a hidden tab alone while the visible one paints a change', async () => {
  await postBehindHiddenJournal();

  expect(screen.queryByText('April rent', INCLUDING_HIDDEN)).toBeNull();
});

it('updates a hidden tab a second after a change', async () => {
  await postBehindHiddenJournal();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('April rent', INCLUDING_HIDDEN)).toBeOnTheScreen();
});

it('updates a hidden tab at once when it is selected within that second', async () => {
  await postBehindHiddenJournal();

  await pressControl('Journal', 'tab');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText('April rent')).toBeOnTheScreen();
});
