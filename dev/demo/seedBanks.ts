import type { Language } from '../../src/domain/text';
import { updateAccount } from '../../src/services/accounts/accounts';
import { createBank } from '../../src/services/accounts/banks';
import type { Ledger } from '../../src/services/ledger/Ledger';
import type { HouseholdAccountIds } from '../../test/household/writeHousehold';

const ACCOUNT_NAMES = {
  en: { joint: 'Joint account', personal: 'Camille’s account' },
  fr: { joint: 'Compte joint', personal: 'Compte de Camille' },
};

export async function seedBanks(
  ledger: Ledger,
  accountIds: HouseholdAccountIds,
  language: Language,
): Promise<void> {
  const names = ACCOUNT_NAMES[language];
  const bankId = await createBank(ledger, 'Crédit Mutuel');
  await updateAccount(ledger, accountIds.checking, { bankId, customName: names.joint });
  await updateAccount(ledger, accountIds.savings, { bankId, customName: 'Livret A' });
  await updateAccount(ledger, accountIds.creditCard, { bankId });
  await updateAccount(ledger, accountIds.secondChecking, {
    bankId: await createBank(ledger, 'BoursoBank'),
    customName: names.personal,
  });
}
