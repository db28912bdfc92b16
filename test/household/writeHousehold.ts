import { applyAccountSign } from '../../src/domain/accounts';
import { addDays } from '../../src/domain/dates';
import { buildLinePair, type EntryDraft } from '../../src/domain/entries';
import { SEED_ACCOUNTS, type SeedKey } from '../../src/domain/seedAccounts';
import { createAccount, getAccounts } from '../../src/services/accounts/accounts';
import { setOpeningBalances } from '../../src/services/accounts/knownBalances';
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
  const drafts = household.transactions.map((transaction) => toEntryDraft(transaction, accountIds));
  for (let offset = 0; offset < drafts.length; offset += BATCH_SIZE) {
    await createEntries(ledger, drafts.slice(offset, offset + BATCH_SIZE));
  }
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

export function toEntryDraft(
  { accountKey, categoryKey, date, amountCents, description }: HouseholdTransaction,
  accountIds: HouseholdAccountIds,
): EntryDraft {
  const lines = buildLinePair(accountIds[accountKey], accountIds[categoryKey], amountCents);
  return { date, description, lines };
}
