import {
  ACCOUNT_IDS,
  createTestLedger,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { listOpeningEntries } from '../../db/entries/openingEntries';
import { deleteEntries } from '../entries/entries';
import { lockFiscalYear } from '../yearLock/yearLock';
import {
  addBalanceAssertion,
  deleteKnownBalance,
  getKnownBalances,
  setOpeningBalances,
} from './knownBalances';

const TODAY = '2026-06-15';

async function createLedgerWithBalance(date, balanceCents, accountId = ACCOUNT_IDS.checking) {
  const ledger = await createTestLedger({ today: TODAY });
  await setOpeningBalances(ledger, [{ accountId, date, balanceCents }]);
  return ledger;
}

it('keeps today’s balance when two earlier years of entries are added', async () => {
  const ledger = await createLedgerWithBalance(TODAY, 150_000);

  await postEntry(ledger, '2025-02-10', 'checking', 'salaries', 280_000);
  await postEntry(ledger, '2024-07-04', 'groceries', 'checking', 6_420);

  expect(await getBalance(ledger, 'checking')).toBe(150_000);
});

it('lowers today’s balance by an expense typed afterwards', async () => {
  const ledger = await createLedgerWithBalance(TODAY, 150_000);

  await postEntry(ledger, TODAY, 'groceries', 'checking', 4_250);

  expect(await getBalance(ledger, 'checking')).toBe(145_750);
});

it('includes in today’s balance an expense typed before it', async () => {
  const ledger = await createTestLedger({ today: TODAY });
  await postEntry(ledger, TODAY, 'groceries', 'checking', 4_250);

  await setOpeningBalances(ledger, [
    { accountId: ACCOUNT_IDS.checking, date: TODAY, balanceCents: 150_000 },
  ]);

  expect(await getBalance(ledger, 'checking')).toBe(150_000);
});

it('takes a past balance as that of the end of its day', async () => {
  const ledger = await createLedgerWithBalance('2026-03-31', 100_000);

  await postEntry(ledger, '2026-03-31', 'groceries', 'checking', 1_000);
  await postEntry(ledger, '2026-04-01', 'groceries', 'checking', 200);

  expect(await getBalance(ledger, 'checking')).toBe(99_800);
});

it('dates the opening entry on the first day of the books', async () => {
  const ledger = await createLedgerWithBalance(TODAY, 150_000);

  await postEntry(ledger, '2024-07-04', 'groceries', 'wallet', 500);

  expect(await listOpeningEntries(ledger.db)).toMatchObject([{ date: '2024-07-04' }]);
});

it('keeps the known balance when older history is removed', async () => {
  const ledger = await createLedgerWithBalance(TODAY, 150_000);
  const entry = await postEntry(ledger, '2024-07-04', 'groceries', 'checking', 6_420);

  await deleteEntries(ledger, [entry.id]);

  expect(await getBalance(ledger, 'checking')).toBe(150_000);
});

it('credits a card with the amount owed', async () => {
  const ledger = await createLedgerWithBalance(TODAY, 32_000, ACCOUNT_IDS.creditCard);

  expect(await listOpeningEntries(ledger.db)).toMatchObject([{ netCents: -32_000 }]);
});

it('deletes the opening entry with its known balance', async () => {
  const ledger = await createLedgerWithBalance(TODAY, 150_000);
  const [knownBalance] = await getKnownBalances(ledger);

  await deleteKnownBalance(ledger, knownBalance);

  expect(await listOpeningEntries(ledger.db)).toEqual([]);
});

it('reports an assertion against the books without adjusting them', async () => {
  const ledger = await createLedgerWithBalance('2026-01-31', 100_000);
  await postEntry(ledger, '2026-02-10', 'groceries', 'checking', 5_000);

  await addBalanceAssertion(ledger, {
    accountId: ACCOUNT_IDS.checking,
    date: '2026-02-28',
    balanceCents: 94_000,
  });

  const [assertion] = await getKnownBalances(ledger);
  expect(assertion).toMatchObject({ balanceCents: 94_000, bookBalanceCents: 95_000 });
});

it('rejects a balance dated in the future', async () => {
  await expect(createLedgerWithBalance('2026-06-16', 100)).rejects.toThrow('balanceDateInFuture');
});

describe('with a locked year', () => {
  it('dates a new opening entry on the first unlocked day', async () => {
    const ledger = await createTestLedger({ today: TODAY });
    await postEntry(ledger, '2025-05-01', 'groceries', 'wallet', 500);
    await lockFiscalYear(ledger, 2025);

    await setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.checking, date: TODAY, balanceCents: 100 },
    ]);

    expect(await listOpeningEntries(ledger.db)).toMatchObject([{ date: '2026-01-01' }]);
  });

  it('treats the known balance of a locked opening entry as an assertion', async () => {
    const ledger = await createLedgerWithBalance(TODAY, 150_000);
    await postEntry(ledger, '2025-05-01', 'groceries', 'wallet', 500);
    await lockFiscalYear(ledger, 2025);

    await postEntry(ledger, '2026-02-01', 'groceries', 'checking', 1_000);

    expect(await getKnownBalances(ledger)).toMatchObject([{ bookBalanceCents: 149_000 }]);
  });

  it('refuses to replace the balance of a locked opening entry', async () => {
    const ledger = await createLedgerWithBalance(TODAY, 150_000);
    await postEntry(ledger, '2025-05-01', 'groceries', 'wallet', 500);
    await lockFiscalYear(ledger, 2025);

    const command = setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.checking, date: TODAY, balanceCents: 1 },
    ]);

    await expect(command).rejects.toThrow('yearLocked');
  });
});
