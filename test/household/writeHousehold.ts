import { applyAccountSign } from '../../src/domain/accounts';
import { groupByKey } from '../../src/domain/collections';
import { addDays } from '../../src/domain/dates';
import { buildLinePair, type EntryDraft } from '../../src/domain/entries';
import { SEED_ACCOUNTS, type SeedKey } from '../../src/domain/seedAccounts';
import { createAccount, getAccounts } from '../../src/services/accounts/accounts';
import { setOpeningBalances } from '../../src/services/accounts/knownBalances';
import { classifyEntries } from '../../src/services/classify/classifyEntries';
import { createEntries } from '../../src/services/entries/entries';
import type { Ledger } from '../../src/services/ledger/Ledger';
import {
  OWN_ACCOUNT_KEYS,
  type Household,
  type HouseholdTransaction,
  type OwnAccountKey,
} from './types';

export type HouseholdAccountIds = Record<SeedKey | OwnAccountKey, number>;

/** Limits the size of the JSON parameter of one bulk insert. */
const BATCH_SIZE = 20_000;

/** Writes `household` into a new ledger, with every transaction classified. */
export async function writeHousehold(
  ledger: Ledger,
  household: Household,
): Promise<HouseholdAccountIds> {
  const accountIds = await createHouseholdAccounts(ledger, household);
  await writeTransactions(ledger, accountIds, household.transactions);
  return accountIds;
}

/** Adds `secondChecking` to the seeded chart of accounts, and sets the opening balances. */
export async function createHouseholdAccounts(
  ledger: Ledger,
  household: Household,
): Promise<HouseholdAccountIds> {
  const seedIds = Object.fromEntries(
    (await getAccounts(ledger)).map((account) => [account.seedKey, account.id]),
  ) as Record<SeedKey, number>;
  const secondChecking = await createAccount(ledger, {
    code: '5115',
    customName: 'Compte personnel',
    type: 'asset',
    parentId: seedIds.cashAndSavings,
    bankId: null,
    isCash: true,
    icon: 'card',
    color: 'violet',
  });
  const accountIds = { ...seedIds, secondChecking };

  await setOpeningBalances(
    ledger,
    OWN_ACCOUNT_KEYS.map((key) => ({
      accountId: accountIds[key],
      date: addDays(household.startDate, -1),
      balanceCents: applyAccountSign(
        key === 'secondChecking' ? 'asset' : SEED_ACCOUNTS[key].type,
        household.openingBalancesCents[key],
      ),
    })),
  );
  return accountIds;
}

/** Posts each transaction against its category, and confirms each transfer as a pair. */
export async function writeTransactions(
  ledger: Ledger,
  accountIds: HouseholdAccountIds,
  transactions: HouseholdTransaction[],
): Promise<void> {
  const entryIds: number[] = [];
  for (let offset = 0; offset < transactions.length; offset += BATCH_SIZE) {
    const drafts = transactions
      .slice(offset, offset + BATCH_SIZE)
      .map((transaction) => toEntryDraft(transaction, accountIds));
    for (const { id } of await createEntries(ledger, drafts)) entryIds.push(id);
  }
  await confirmTransfers(ledger, transactions, entryIds);
}

/** `entryIds` holds the entry of each of `transactions`, in order. */
export async function confirmTransfers(
  ledger: Ledger,
  transactions: HouseholdTransaction[],
  entryIds: number[],
): Promise<void> {
  const sides = transactions.flatMap(({ transferId, amountCents }, index) =>
    transferId === null ? [] : { transferId, amountCents, entryId: entryIds[index] },
  );
  const transfers = [...groupByKey(sides, (side) => side.transferId).values()].flatMap((pair) => {
    const outgoingEntryId = pair.find((side) => side.amountCents < 0)?.entryId;
    const incomingEntryId = pair.find((side) => side.amountCents > 0)?.entryId;
    return outgoingEntryId && incomingEntryId ? { outgoingEntryId, incomingEntryId } : [];
  });
  if (transfers.length > 0) await classifyEntries(ledger, { transfers });
}

function toEntryDraft(
  { accountKey, categoryKey, date, amountCents, description, transferId }: HouseholdTransaction,
  accountIds: HouseholdAccountIds,
): EntryDraft {
  const otherAccountId = accountIds[transferId === null ? categoryKey : 'suspense'];
  const lines = buildLinePair(accountIds[accountKey], otherAccountId, amountCents);
  return { date, description, lines };
}
