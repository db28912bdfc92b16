import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DonutChart } from '../../components/charts/DonutChart';
import type { DonutSlice } from '../../components/charts/DonutLegend';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import { assignDistinctColors } from '../../domain/accountColors';
import type { Dashboard } from '../../domain/reports/dashboard';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { useCellStyle } from './DashboardRow';

export function TopExpensesCard({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openJournal = useOpenJournal();
  const { accountsById } = useAccounts();
  const { label: year } = useFiscalYears().selectedYear;
  const cellStyle = useCellStyle('side');
  const { range, topExpenses } = dashboard;
  const { categories, other, totalCents } = topExpenses;
  if (categories.length === 0) return null;

  const accounts = categories.map(({ accountId }) => accountsById.get(accountId));
  const colors = assignDistinctColors(accounts.map((account) => account?.color ?? 'slate'));
  const slices = categories.map(({ accountId, amountCents }, index): DonutSlice => ({
    label: accounts[index]?.name ?? '',
    cents: amountCents,
    color: colors[index] ?? 'slate',
    onPress: () => openJournal({ accountIds: [accountId], range }),
  }));
  if (other) {
    const title = t('dashboard.topExpenses.other');
    const onPress = (): void => openJournal({ accountIds: other.accountIds, range, title });
    slices.push({ label: title, cents: other.amountCents, color: 'other', onPress });
  }

  return (
    <Card style={cellStyle}>
      <SectionHeader
        variant="card"
        title={t('dashboard.topExpenses.title')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('dashboard.topExpenses.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'ProfitAndLoss' }),
        }}
      />
      <DonutChart
        slices={slices}
        totalCents={totalCents}
        caption={t('dashboard.topExpenses.caption', { year })}
        accessibilityLabel={t('dashboard.topExpenses.chart', { year })}
      />
    </Card>
  );
}
