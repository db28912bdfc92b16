import {
  ACCOUNT_IDS,
  createTestLedger,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { recategorizeEntries } from './entries';

describe('recategorizeEntries', () => {
  it('moves purchases, refunds and unclassified entries to the category', async () => {
    const ledger = await createTestLedger();
    const purchase = await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 1000);
    const refund = await postEntry(ledger, '2026-03-02', 'checking', 'groceries', 200);
    const unclassified = await postEntry(ledger, '2026-03-03', 'suspense', 'creditCard', 30);

    await recategorizeEntries(ledger, [purchase.id, refund.id, unclassified.id], ACCOUNT_IDS.pets);

    expect(await getBalance(ledger, 'pets')).toBe(830);
    expect(await getBalance(ledger, 'checking')).toBe(-800);
  });

  it('is one undo step', async () => {
    const ledger = await createTestLedger();
    const first = await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 1000);
    const second = await postEntry(ledger, '2026-03-02', 'groceries', 'checking', 200);
    await recategorizeEntries(ledger, [first.id, second.id], ACCOUNT_IDS.pets);

    await undoLastStep(ledger);

    expect(await getBalance(ledger, 'groceries')).toBe(1200);
  });

  it('rejects a transfer', async () => {
    const ledger = await createTestLedger();
    const transfer = await postEntry(ledger, '2026-03-01', 'savings', 'checking', 1000);

    await expect(
      recategorizeEntries(ledger, [transfer.id], ACCOUNT_IDS.pets),
    ).rejects.toMatchObject({
      code: 'entryHasNoSingleCategory',
    });
  });
});
