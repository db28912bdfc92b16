import { addDays } from '../../src/domain/dates';
import { buildLinePair } from '../../src/domain/entries';
import type { Language } from '../../src/domain/text';
import { setOpeningBalances } from '../../src/services/accounts/knownBalances';
import { createEntries } from '../../src/services/entries/entries';
import { getToday, type Ledger } from '../../src/services/ledger/Ledger';
import type { HouseholdAccountIds } from '../../test/household/writeHousehold';

const BALANCE_CENTS = 17_140;

// prettier-ignore
const WALLET_ENTRIES = [
  { ageInDays: 34, otherKey: 'checking', amountCents: 15_000, en: 'Cash withdrawal', fr: 'Retrait au distributeur' },
  { ageInDays: 27, otherKey: 'childcare', amountCents: -3_600, en: 'Babysitting, Inès', fr: 'Baby-sitting, Inès' },
  { ageInDays: 21, otherKey: 'groceries', amountCents: -2_480, en: 'Marché de Talensac', fr: 'Marché de Talensac' },
  { ageInDays: 15, otherKey: 'otherIncome', amountCents: 4_500, en: 'Pushchair sold', fr: 'Vente de la poussette' },
  { ageInDays: 6, otherKey: 'schooling', amountCents: -1_200, en: 'School trip', fr: 'Sortie scolaire' },
  { ageInDays: 0, otherKey: 'groceries', amountCents: -3_260, en: 'Marché de Talensac', fr: 'Marché de Talensac' },
] as const;

/** The entries that the household types by hand. */
export async function seedWallet(
  ledger: Ledger,
  accountIds: HouseholdAccountIds,
  language: Language,
): Promise<void> {
  const today = getToday(ledger);
  await createEntries(
    ledger,
    WALLET_ENTRIES.map((entry) => ({
      date: addDays(today, -entry.ageInDays),
      description: entry[language],
      lines: buildLinePair(accountIds.wallet, accountIds[entry.otherKey], entry.amountCents),
    })),
  );
  await setOpeningBalances(ledger, [
    { accountId: accountIds.wallet, date: today, balanceCents: BALANCE_CENTS },
  ]);
}
