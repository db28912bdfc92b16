import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function AllClassifiedState({
  lockedEntryCount,
}: {
  lockedEntryCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLockedEntries = lockedEntryCount > 0;
  return (
    <EmptyState
      illustration="list"
      icon={hasLockedEntries ? 'lock-closed' : 'checkmark'}
      title={t(hasLockedEntries ? 'classify.done.lockedTitle' : 'classify.done.title')}
      message={
        hasLockedEntries
          ? t('classify.locked', { count: lockedEntryCount })
          : t('classify.done.message')
      }
      action={{
        label: t('classify.done.dashboard'),
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' })),
      }}
      secondaryAction={{
        label: t('classify.done.import'),
        onPress: () => navigation.dispatch(StackActions.replace('Import')),
      }}
    />
  );
}
