import { DEMO_PASSWORD } from '../dev/demoLogin';
import { createProfile, type NewProfile } from '../src/services/profiles/createProfile';
import type { OpenProfile } from '../src/services/profiles/OpenProfile';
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
