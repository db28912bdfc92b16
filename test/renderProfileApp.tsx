import { render, screen } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../dev/demoLogin';
import type { Session } from '../src/contexts/SessionContext';
import { createSession } from '../src/hooks/session/useLaunch';
import { createQueryClient } from '../src/hooks/createQueryClient';
import { SessionRoot } from '../src/navigation/SessionRoot';
import type { Ledger } from '../src/services/ledger/Ledger';
import { createProfile } from '../src/services/profiles/createProfile';
import { listProfiles, updatePreferences } from '../src/services/profiles/profileList';
import {
  createFakePlatformServices,
  type FakePlatformServices,
} from './fakes/createFakePlatformServices';
import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

/**
 * Renders the app on the dashboard of a new English profile, on 15 June 2026. `arrange` fills its
 * books first.
 */
export async function renderProfileApp(
  arrange?: (ledger: Ledger) => Promise<unknown>,
): Promise<{ ledger: Ledger; platform: FakePlatformServices; session: Session }> {
  const platform = createFakePlatformServices();
  const session = await createSession(platform);
  const openProfile = await createProfile(session.registry, {
    name: 'Camille',
    language: 'en',
    currencyCode: 'EUR',
    fiscalYearStartMonth: 1,
    password: DEMO_PASSWORD,
  });
  await updatePreferences(session.registry, openProfile.profile.id, { tourDone: true });
  await arrange?.(openProfile.ledger);
  session.store.setState({ openProfile, profiles: await listProfiles(session.registry) });

  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <QueryClientProvider client={createQueryClient()}>
        <SessionRoot session={session} />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await screen.findByRole('tab', { name: 'Dashboard' });
  return { ledger: openProfile.ledger, platform, session };
}
