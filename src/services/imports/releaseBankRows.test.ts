import { classifyByDescription, listGroups, listProposals } from '../../../test/classifyQueue';
import {
  ACCOUNT_IDS,
  createTestLedger,
  dumpTables,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import type { RowTuple } from '../../../test/statementFiles';
import { buildLinePair } from '../../domain/entries';
import { deleteAccount, getAccounts } from '../accounts/accounts';
import { findEntry, updateEntry } from '../entries/entries';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { lockFiscalYear } from '../yearLock/yearLock';
import { deleteImport } from './importHistory';

const { checking, savings, creditCard, wallet, groceries } = ACCOUNT_IDS;
const PURCHASE: RowTuple = ['2026-03-10', -900, 'CB FOURNIL'];

async function repostFirstEntry(ledger, debitAccountId, creditAccountId, amountCents) {
  const lines = buildLinePair(debitAccountId, creditAccountId, amountCents);
  await updateEntry(ledger, 1, { ...(await findEntry(ledger, 1)), lines });
}

describe('an imported line moved to another account', () => {
  async function movePurchaseToCard() {
    const ledger = await createTestLedger();
    await importRows(ledger, savings, [PURCHASE]);
    await repostFirstEntry(ledger, groceries, creditCard, 900);
    return ledger;
  }

  it('is linked by the statement of its new account', async () => {
    const ledger = await movePurchaseToCard();
    await importRows(ledger, creditCard, [PURCHASE]);
    expect(await getBalance(ledger, 'creditCard')).toBe(900);
  });

  it('lets its former account be deleted', async () => {
    const ledger = await movePurchaseToCard();
    await deleteAccount(ledger, savings);
    expect((await getAccounts(ledger)).map(({ id }) => id)).not.toContain(savings);
  });

  it('outlives its former import', async () => {
    const ledger = await movePurchaseToCard();
    await deleteImport(ledger, 1);
    expect(await getBalance(ledger, 'creditCard')).toBe(900);
  });
});

describe('a linked typed entry moved to another account', () => {
  async function linkTypedPurchase() {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-08', 'groceries', 'checking', 900);
    await importRows(ledger, checking, [PURCHASE]);
    return ledger;
  }

  it('leaves the bank’s row on the account, to classify', async () => {
    const ledger = await linkTypedPurchase();
    await repostFirstEntry(ledger, groceries, wallet, 900);
    expect(await getBalance(ledger, 'suspense')).toBe(-900);
  });

  it('leaves that row a duplicate', async () => {
    const ledger = await linkTypedPurchase();
    await repostFirstEntry(ledger, groceries, wallet, 900);
    expect(await importRows(ledger, checking, [PURCHASE])).toMatchObject({ duplicateCount: 1 });
  });

  it('is linked again by undo', async () => {
    const ledger = await linkTypedPurchase();
    const tables = await dumpTables(ledger);
    await repostFirstEntry(ledger, groceries, wallet, 900);
    await undoLastStep(ledger);
    expect(await dumpTables(ledger)).toEqual(tables);
  });
});

describe('a transfer that both statements hold', () => {
  async function importLinkedTransfer(outgoingDate, incomingDate) {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [[outgoingDate, -30000, 'VIR LIVRET']]);
    await classifyByDescription(ledger, 'VIR LIVRET', savings);
    await importRows(ledger, savings, [[incomingDate, 30000, 'VIR RECU']]);
    return ledger;
  }

  it('keeps the far side when it becomes an expense', async () => {
    const ledger = await importLinkedTransfer('2026-03-02', '2026-03-04');
    await repostFirstEntry(ledger, groceries, checking, 30000);
    expect(await getBalance(ledger, 'savings')).toBe(30000);
  });

  it('returns the far side to its own date when the first import is deleted', async () => {
    const ledger = await importLinkedTransfer('2025-12-31', '2026-01-02');
    await deleteImport(ledger, 1);
    expect(await getBalance(ledger, 'savings', '2025-12-31')).toBe(0);
  });

  it('keeps the far side out of a locked year', async () => {
    const ledger = await importLinkedTransfer('2026-01-02', '2025-12-31');
    await lockFiscalYear(ledger, 2025);
    await deleteImport(ledger, 1);
    expect(await getBalance(ledger, 'savings')).toBe(30000);
  });
});

describe('a weekly transfer linked to the row of another week', () => {
  async function importOutOfOrder() {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [['2026-03-02', -5000, 'VIR LIVRET']]);
    await classifyByDescription(ledger, 'VIR LIVRET', savings);
    await importRows(ledger, savings, [['2026-03-09', 5000, 'VIR RECU']]);
    await importRows(ledger, savings, [['2026-03-02', 5000, 'VIR RECU']]);
    return ledger;
  }

  it('gives that row back when its own arrives', async () => {
    const ledger = await importOutOfOrder();
    expect(await listGroups(ledger)).toMatchObject([{ entries: [{ date: '2026-03-09' }] }]);
  });

  it('lets the other week be paired', async () => {
    const ledger = await importOutOfOrder();
    await importRows(ledger, checking, [['2026-03-09', -5000, 'VIR LIVRET']]);
    expect(await listProposals(ledger)).toMatchObject([
      { outgoing: { date: '2026-03-09' }, incoming: { date: '2026-03-09' } },
    ]);
  });
});
