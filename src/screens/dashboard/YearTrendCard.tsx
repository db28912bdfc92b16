import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useYearSummaries } from '../../hooks/dashboard/useDashboard';
import { useCellStyle } from './DashboardRow';
import { YearTrendChart } from './YearTrendChart';

export function YearTrendCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summaries = [] } = useYearSummaries();
  const cellStyle = useCellStyle('side');
  if (summaries.length === 0) return null;

  return (
    <Card style={cellStyle}>
      <SectionHeader
        variant="card"
        title={t('dashboard.years.title')}
        action={{
          label: t('dashboard.years.details'),
          accessibilityLabel: t('dashboard.years.open'),
          onPress: () => navigation.navigate('YearSummary'),
        }}
      />
      <YearTrendChart summaries={summaries} />
    </Card>
  );
}
