import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { OpeningBalancesPrompt } from './OpeningBalancesPrompt';

export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked } = useFiscalYears().selectedYear;
  return (
    <>
      <EmptyState
        illustration="chart"
        icon="add"
        title={t('dashboard.empty.title')}
        message={t('dashboard.empty.message')}
        action={{
          label: t('dashboard.empty.import'),
          icon: 'download-outline',
          isDisabled: isLocked,
          onPress: () => navigation.navigate('Import'),
        }}
        secondaryAction={{
          label: t('dashboard.empty.addEntry'),
          icon: 'add',
          isDisabled: isLocked,
          onPress: () => navigation.navigate('EntryEditor'),
        }}
      />
      <OpeningBalancesPrompt />
    </>
  );
}
