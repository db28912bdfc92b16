import { getLocaleLanguage, type Language } from '../../src/domain/text';
import type { CryptoProvider } from '../../src/platform/CryptoProvider';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { getToday, type Ledger } from '../../src/services/ledger/Ledger';
import { createProfile } from '../../src/services/profiles/createProfile';
import { closeProfile } from '../../src/services/profiles/OpenProfile';
import {
  closeProfileRegistry,
  openProfileRegistry,
} from '../../src/services/profiles/openProfileRegistry';
import { listProfiles, updatePreferences } from '../../src/services/profiles/profileList';
import { createHouseholdAccounts } from '../../test/household/writeHousehold';
import { DEMO_PASSWORD, DEMO_PROFILE_NAME } from '../demoLogin';
import { generateDemoHousehold } from './generateDemoHousehold';
import { seedBankHistory } from './seedBankHistory';
import { seedBanks } from './seedBanks';
import { seedBudgets } from './seedBudgets';
import { seedExtremeValues } from './seedExtremeValues';
import { seedRules } from './seedRules';
import { seedLoansAndAssets } from './seedLoansAndAssets';
import { seedWallet } from './seedWallet';

const EXTREME_PROFILE_NAME = 'Famille de La Rochefoucauld-Montmorency';

/** `extreme` adds long names, a September year start and amounts in the millions. */
type DemoVariant = 'demo' | 'extreme';

/** Creates the synthetic demo household, unless the device already has a profile. */
export async function seedDemoProfile(
  platformServices: PlatformServices,
  variant: DemoVariant = 'demo',
): Promise<void> {
  const registry = await openProfileRegistry(platformServices);
  if ((await listProfiles(registry)).length === 0) {
    const language = getLocaleLanguage(platformServices.locale.languageTag);
    const openProfile = await createProfile(registry, {
      name: variant === 'extreme' ? EXTREME_PROFILE_NAME : DEMO_PROFILE_NAME,
      password: DEMO_PASSWORD,
      language,
      currencyCode: 'EUR',
      fiscalYearStartMonth: variant === 'extreme' ? 9 : 1,
    });
    await updatePreferences(registry, openProfile.profile.id, { tourDone: true });
    await seedLedger(openProfile.ledger, platformServices.crypto, language, variant);
    await closeProfile(openProfile);
  }
  await closeProfileRegistry(registry);
}

async function seedLedger(
  ledger: Ledger,
  crypto: CryptoProvider,
  language: Language,
  variant: DemoVariant,
): Promise<void> {
  const household = generateDemoHousehold(getToday(ledger));
  const accountIds = await createHouseholdAccounts(ledger, household);
  await seedBanks(ledger, accountIds, language);
  await seedRules(ledger, accountIds, household.series);
  await seedWallet(ledger, accountIds, language);
  await seedBankHistory(ledger, crypto, accountIds, household);
  await seedLoansAndAssets(ledger, accountIds, language, household.startDate);
  await seedBudgets(ledger, accountIds);
  if (variant === 'extreme') await seedExtremeValues(ledger, accountIds);
}
