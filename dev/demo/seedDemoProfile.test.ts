import { getTotalsByAccount } from '../../src/services/accounts/accounts';
import { getLoanStatuses } from '../../src/services/loans/loans';
import { openProfileRegistry } from '../../src/services/profiles/openProfileRegistry';
import { listProfiles } from '../../src/services/profiles/profileList';
import { unlockProfile } from '../../src/services/profiles/unlockProfile';
import { createFakePlatformServices } from '../../test/fakes/createFakePlatformServices';
import { ACCOUNT_IDS } from '../../test/createTestLedger';
import { DEMO_PASSWORD } from '../demoLogin';
import { seedDemoProfile } from './seedDemoProfile';

const platformServices = createFakePlatformServices();

beforeAll(() => seedDemoProfile(platformServices));

async function openDemoLedger() {
  const registry = await openProfileRegistry(platformServices);
  const [profile] = await listProfiles(registry);
  return (await unlockProfile(registry, profile.id, DEMO_PASSWORD)).ledger;
}

describe('seedDemoProfile', () => {
  it('leaves 12 entries to classify', async () => {
    const ledger = await openDemoLedger();

    expect((await getTotalsByAccount(ledger)).get(ACCOUNT_IDS.suspense)?.lineCount).toBe(12);
  });

  it('has two loans whose books equal their schedules', async () => {
    expect(await getLoanStatuses(await openDemoLedger())).toMatchObject([
      { remainingCents: 159_280_58, gapCents: 0 },
      { remainingCents: 4_960_43, gapCents: 0 },
    ]);
  });

  it('creates no second profile on a relaunch', async () => {
    await seedDemoProfile(platformServices);

    expect(await listProfiles(await openProfileRegistry(platformServices))).toMatchObject([
      { name: 'Famille Martin', language: 'en', tourDone: true },
    ]);
  });
});
