import type { SeedKey } from '../../src/domain/seedAccounts';
import { saveRule } from '../../src/services/classify/rules';
import type { Ledger } from '../../src/services/ledger/Ledger';
import type { RecurringSeries } from '../../test/household/types';
import type { HouseholdAccountIds } from '../../test/household/writeHousehold';

const RULE_CATEGORY_KEYS: SeedKey[] = ['salaries', 'water', 'vehicleInsurance'];

/** Rules for recurring payments only, so that none matches the purchases left to classify. */
export async function seedRules(
  ledger: Ledger,
  accountIds: HouseholdAccountIds,
  series: RecurringSeries[],
): Promise<void> {
  for (const { merchantId, categoryKey } of series) {
    if (!RULE_CATEGORY_KEYS.includes(categoryKey)) continue;
    await saveRule(ledger, {
      pattern: merchantId,
      accountId: accountIds[categoryKey],
      isMerchantOnly: false,
    });
  }
}
