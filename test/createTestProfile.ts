import { DEMO_PASSWORD } from '../dev/demoLogin';
import type { PlatformServices } from '../src/platform/PlatformServices';
import { createProfile, type NewProfile } from '../src/services/profiles/createProfile';
import type { OpenProfile } from '../src/services/profiles/OpenProfile';
import { openProfileRegistry } from '../src/services/profiles/openProfileRegistry';
import type { ProfileRegistry } from '../src/services/profiles/ProfileRegistry';

/** An open profile with empty books, named Martin, whose password is `DEMO_PASSWORD`. */
export function createTestProfile(
  registry: ProfileRegistry,
  overrides: Partial<NewProfile> = {},
): Promise<OpenProfile> {
  return createProfile(registry, {
    name: 'Martin',
    language: 'en',
    currencyCode: 'EUR',
    fiscalYearStartMonth: 1,
    password: DEMO_PASSWORD,
    ...overrides,
  });
}

/** Launches `platform` and creates the test profile on it. */
export async function launchWithProfile<Platform extends PlatformServices>(
  platform: Platform,
  overrides: Partial<NewProfile> = {},
): Promise<{
  platform: Platform;
  registry: ProfileRegistry;
  openProfile: OpenProfile;
  id: string;
}> {
  const registry = await openProfileRegistry(platform);
  const openProfile = await createTestProfile(registry, overrides);
  return { platform, registry, openProfile, id: openProfile.profile.id };
}
