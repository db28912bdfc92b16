import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PresentationProvider } from '../contexts/PresentationProvider';
import { SessionContext, type Session } from '../contexts/SessionContext';
import { useDevicePreferences } from '../hooks/session/useDevicePreferences';
import { useOpenProfile } from '../hooks/session/useProfiles';
import { ErrorBoundary } from '../screens/shared/ErrorBoundary';
import { SnackbarHost } from '../screens/shared/SnackbarHost';
import { selectCurrentProfile } from '../stores/sessionStore';
import { COLORS } from '../theme';
import { LockedNavigator } from './LockedNavigator';
import { ProfileRoot } from './ProfileRoot';

export function SessionRoot({ session }: { session: Session }): ReactElement {
  const openProfile = useStore(session.store, (state) => state.openProfile);
  const chosenLanguage = useStore(session.store, (state) => state.chosenLanguage);
  const profile = useStore(session.store, selectCurrentProfile);

  return (
    <SessionContext value={session}>
      <PresentationProvider
        locale={session.registry.platform.locale}
        language={chosenLanguage ?? profile?.language}
        theme={profile?.theme}
        currency={openProfile?.ledger.currency}
        areAmountsHidden={openProfile !== null && profile?.hideAmounts}
      >
        <SessionContent />
      </PresentationProvider>
    </SessionContext>
  );
}

/** Shows the open profile, or the screens that lead to one. */
function SessionContent(): ReactElement {
  const openProfile = useOpenProfile();
  useDevicePreferences();
  return (
    <View style={styles.root}>
      {openProfile ? (
        <ProfileRoot key={openProfile.profile.dbFile} />
      ) : (
        <ErrorBoundary>
          <LockedNavigator />
        </ErrorBoundary>
      )}
      <SnackbarHost />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.light.header },
});
