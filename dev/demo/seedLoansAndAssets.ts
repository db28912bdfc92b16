import { addMonths, toIsoMonth, type IsoDate } from '../../src/domain/dates';
import { buildLinePair } from '../../src/domain/entries';
import { buildLoanSchedule } from '../../src/domain/loans/loanSchedule';
import type { Language } from '../../src/domain/text';
import { createEntries } from '../../src/services/entries/entries';
import { createFixedAsset, revalueFixedAsset } from '../../src/services/fixedAssets/fixedAssets';
import { getToday, type Ledger } from '../../src/services/ledger/Ledger';
import { acceptInstalmentSplits } from '../../src/services/loans/instalments';
import { createLoan } from '../../src/services/loans/loans';
import type { HouseholdAccountIds } from '../../test/household/writeHousehold';

// prettier-ignore
const LOANS = [
  { en: 'Mortgage', fr: 'Prêt immobilier', label: 'ECH PRET IMMO 0204187', principalCents: 212_000_00, annualRatePct: 1.35, termMonths: 240, day: '05', paidCount: 66, icon: 'home', color: 'blue' },
  { en: 'Car loan', fr: 'Crédit auto', label: 'ECH PRET AUTO 0731552', principalCents: 15_000_00, annualRatePct: 4.2, termMonths: 48, day: '10', paidCount: 33, icon: 'car-sport', color: 'teal' },
] as const;

/** Valuations are `[age in months, value]`, oldest first. */
// prettier-ignore
const ASSETS = [
  { en: 'Flat, Nantes', fr: 'Appartement, Nantes', kind: 'housing', ageInMonths: 66, costCents: 265_000_00, valuations: [[42, 281_000_00], [18, 276_500_00], [2, 289_000_00]], icon: 'home', color: 'blue' },
  { en: 'Peugeot 308', fr: 'Peugeot 308', kind: 'vehicle', ageInMonths: 33, costCents: 21_400_00, valuations: [[15, 18_200_00], [3, 15_800_00]], icon: 'car-sport', color: 'teal' },
  { en: 'Cargo bike', fr: 'Vélo cargo', kind: 'other', ageInMonths: 20, costCents: 3_890_00, valuations: [[4, 2_900_00]], icon: 'bicycle', color: 'violet' },
] as const;

/** Instalments before `booksStartDate` stay out of the journal, as the rest of that period does. */
export async function seedLoansAndAssets(
  ledger: Ledger,
  accountIds: HouseholdAccountIds,
  language: Language,
  booksStartDate: IsoDate,
): Promise<void> {
  const today = getToday(ledger);
  const debits = [];
  for (const { icon, color, day, paidCount, label, ...loan } of LOANS) {
    const terms = { ...loan, startDate: addMonths(getLastDueDate(today, day), -paidCount) };
    await createLoan(ledger, {
      ...terms,
      name: loan[language],
      payingAccountId: accountIds.checking,
      insuranceCents: 0,
      appearance: { icon, color },
    });
    const rows = buildLoanSchedule(terms).slice(0, paidCount);
    for (const { dueDate, paymentCents } of rows.filter((row) => row.dueDate >= booksStartDate)) {
      const lines = buildLinePair(accountIds.suspense, accountIds.checking, paymentCents);
      debits.push({ date: dueDate, description: label, lines });
    }
  }
  const entryIds = (await createEntries(ledger, debits)).map(({ id }) => id);
  await acceptInstalmentSplits(ledger, entryIds);

  for (const { icon, color, ageInMonths, valuations, ...asset } of ASSETS) {
    const fixedAssetId = await createFixedAsset(ledger, {
      ...asset,
      name: asset[language],
      acquiredOn: addMonths(getLastDueDate(today, '10'), -ageInMonths),
      appearance: { icon, color },
    });
    for (const [age, valueCents] of valuations) {
      await revalueFixedAsset(ledger, { fixedAssetId, date: addMonths(today, -age), valueCents });
    }
  }
}

/** The latest date up to `today` that falls on `day` of a month. */
export function getLastDueDate(today: IsoDate, day: string): IsoDate {
  const currentDueDate = `${toIsoMonth(today)}-${day}`;
  return currentDueDate <= today ? currentDueDate : addMonths(currentDueDate, -1);
}
