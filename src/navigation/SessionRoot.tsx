import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LedgerProvider } from '../contexts/LedgerProvider';
import { PresentationProvider } from '../contexts/PresentationProvider';
import { SessionContext, type Session } from '../contexts/SessionContext';
import { ErrorBoundary } from '../screens/shared/ErrorBoundary';
import { SnackbarHost } from '../screens/shared/SnackbarHost';
import { selectCurrentProfile } from '../stores/sessionStore';
import { COLORS } from '../theme';
import { LockedNavigator } from './LockedNavigator';
import { ProfileNavigator } from './ProfileNavigator';

/** Shows the open profile, or the screens that lead to one. */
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
        <View style={styles.root}>
          <ErrorBoundary>
            {openProfile ? (
              <LedgerProvider key={openProfile.profile.dbFile} ledger={openProfile.ledger}>
                <ProfileNavigator />
              </LedgerProvider>
            ) : (
              <LockedNavigator />
            )}
          </ErrorBoundary>
          <SnackbarHost />
        </View>
      </PresentationProvider>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.light.header },
});
