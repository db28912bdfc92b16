import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useFiscalYears } from '../../contexts/LedgerContext';
import type { ReportKind } from '../../domain/reports/exportKinds';

export function EmptyReport({ kind }: { kind: ReportKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, isLocked } = useFiscalYears().selectedYear;
  return (
    <EmptyState
      illustration={kind === 'trialBalance' ? 'list' : 'chart'}
      title={t('reports.empty.title', { year: label })}
      message={t(`reports.empty.${kind}`)}
      action={{
        label: t('reports.empty.import'),
        icon: 'download-outline',
        isDisabled: isLocked,
        onPress: () => navigation.navigate('Import'),
      }}
      secondaryAction={{
        label: t('reports.empty.addEntry'),
        icon: 'add',
        isDisabled: isLocked,
        onPress: () => navigation.navigate('EntryEditor'),
      }}
    />
  );
}
