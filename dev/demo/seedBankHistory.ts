import { createEntries } from '../../src/services/entries/entries';
import type { Ledger } from '../../src/services/ledger/Ledger';
import type { HouseholdTransaction } from '../../test/household/types';
import { toEntryDraft, type HouseholdAccountIds } from '../../test/household/writeHousehold';

const UNCLASSIFIED_PURCHASE_COUNT = 10;

export async function seedBankHistory(
  ledger: Ledger,
  accountIds: HouseholdAccountIds,
  transactions: HouseholdTransaction[],
): Promise<void> {
  const unclassified = selectUnclassified(transactions);
  const drafts = transactions.map((transaction) => {
    const categoryKey = unclassified.has(transaction) ? 'suspense' : transaction.categoryKey;
    return toEntryDraft({ ...transaction, categoryKey }, accountIds);
  });
  await createEntries(ledger, drafts);
}

/** Every other one of the latest purchases, and both sides of the latest transfer between banks. */
function selectUnclassified(transactions: HouseholdTransaction[]): Set<HouseholdTransaction> {
  const purchases = transactions
    .filter((row) => row.accountKey === 'checking' && !row.seriesId && !row.transferId)
    .slice(-2 * UNCLASSIFIED_PURCHASE_COUNT)
    .filter((_, index) => index % 2 === 0);
  const transferSides = transactions
    .filter((row) => row.transferId?.startsWith('secondChecking'))
    .slice(-2);
  return new Set([...purchases, ...transferSides]);
}
