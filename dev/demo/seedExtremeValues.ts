import { addMonths } from '../../src/domain/dates';
import { buildLinePair } from '../../src/domain/entries';
import { updateAccount } from '../../src/services/accounts/accounts';
import { createBank } from '../../src/services/accounts/banks';
import { createEntries } from '../../src/services/entries/entries';
import { createFixedAsset } from '../../src/services/fixedAssets/fixedAssets';
import { getToday, type Ledger } from '../../src/services/ledger/Ledger';
import { createLoan } from '../../src/services/loans/loans';
import type { HouseholdAccountIds } from '../../test/household/writeHousehold';

const MONTH_COUNT = 30;

// prettier-ignore
const MONTHLY_ENTRIES = [
  { otherKey: 'selfEmployment', amountCents: 2_345_678_90, description: 'VIR SEPA OFFICE NOTARIAL DES QUATRE CHEMINS ET ASSOCIES HONORAIRES' },
  { otherKey: 'homeMaintenance', amountCents: -1_234_567_89, description: 'Compagnons charpentiers-couvreurs de Saint-Rémy-de-Provence' },
  { otherKey: 'schooling', amountCents: -456_789_01, description: 'Institut international Sainte-Geneviève, frais de scolarité' },
] as const;

/** Long names and amounts in the millions, on top of the demo household. */
export async function seedExtremeValues(
  ledger: Ledger,
  accountIds: HouseholdAccountIds,
): Promise<void> {
  const today = getToday(ledger);
  await updateAccount(ledger, accountIds.checking, {
    customName: 'Compte joint de Marie-Charlotte et Jean-Baptiste',
    bankId: await createBank(ledger, 'Caisse régionale de crédit Provence-Alpes-Côte d’Azur'),
  });
  await updateAccount(ledger, accountIds.homeMaintenance, {
    customName: 'Entretien et restauration de la maison de famille',
  });
  const dates = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(today, -index));
  await createEntries(
    ledger,
    dates.flatMap((date) =>
      MONTHLY_ENTRIES.map(({ otherKey, amountCents, description }) => ({
        date,
        description,
        lines: buildLinePair(accountIds.checking, accountIds[otherKey], amountCents),
      })),
    ),
  );
  await createLoan(ledger, {
    name: 'Prêt relais pour la maison de famille de Saint-Rémy',
    principalCents: 12_400_000_00,
    annualRatePct: 3.875,
    termMonths: 300,
    startDate: addMonths(today, -1),
    payingAccountId: accountIds.checking,
    insuranceCents: 1_234_56,
    appearance: { icon: 'home', color: 'orange' },
  });
  await createFixedAsset(ledger, {
    name: 'Maison de famille de Saint-Rémy-de-Provence et dépendances',
    kind: 'housing',
    costCents: 23_456_789_00,
    acquiredOn: addMonths(today, -1),
    appearance: { icon: 'home', color: 'orange' },
  });
}
