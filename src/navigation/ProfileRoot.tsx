import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { runAfterNestedSheetRemoval } from '../components/sheetPresentation';
import { LedgerProvider } from '../contexts/LedgerProvider';
import { useAutoLock } from '../hooks/session/useAutoLock';
import { useRequiredOpenProfile, useSessionActions } from '../hooks/session/useProfiles';
import { ErrorBoundary } from '../screens/shared/ErrorBoundary';
import { TourTargetsProvider } from '../screens/tour/tourTargets';
import { ProfileNavigator } from './ProfileNavigator';

/** Everything that belongs to the open profile. Locking unmounts it. */
export function ProfileRoot(): ReactElement {
  const { t } = useTranslation();
  const { ledger } = useRequiredOpenProfile();
  const { lockProfile } = useSessionActions();
  useAutoLock(() => runAfterNestedSheetRemoval(() => void lockProfile('timeout')));

  const switchButton = (
    <Button
      variant="secondary"
      icon="people-outline"
      label={t('profiles.unlock.switchProfile')}
      onPress={() => void lockProfile('switch')}
    />
  );
  return (
    <ErrorBoundary footer={switchButton}>
      <LedgerProvider ledger={ledger}>
        <TourTargetsProvider>
          <ProfileNavigator />
        </TourTargetsProvider>
      </LedgerProvider>
    </ErrorBoundary>
  );
}
