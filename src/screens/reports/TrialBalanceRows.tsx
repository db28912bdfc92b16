import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { useAccounts } from '../../contexts/LedgerContext';
import type { AccountColor } from '../../domain/accounts';
import type { JournalDrillDown } from '../../domain/journal/journalDrillDown';
import { getAccountDrillDown, getRetainedEarningsDrillDown } from '../../domain/reports/drillDowns';
import {
  hasAmounts,
  type TrialBalance,
  type TrialBalanceRow,
  type TrialBalanceYears,
} from '../../domain/reports/trialBalance';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { spacing } from '../../theme';
import {
  TrialBalanceFigures,
  useTrialBalanceDescription,
  type TrialBalanceLayout,
} from './TrialBalanceFigures';

export interface NamedRow extends TrialBalanceRow {
  name: string;
  code?: string;
  icon: string;
  color: AccountColor;
  drillDown: JournalDrillDown;
}

/** A row that only the prior year uses opens the entries of that year. */
export function useNamedRows({ rows, range, priorRange }: TrialBalance): NamedRow[] {
  const { t } = useTranslation();
  const { accounts, accountsById } = useAccounts();
  return rows.flatMap((row): NamedRow[] => {
    const entriesRange = hasAmounts(row.current) ? range : (priorRange ?? range);
    if (row.accountId === null) {
      const name = t('reports.retainedEarnings');
      const drillDown = getRetainedEarningsDrillDown(accounts, entriesRange, name);
      return [{ ...row, name, icon: 'layers', color: 'violet', drillDown }];
    }
    const account = accountsById.get(row.accountId);
    if (!account) return [];
    const { name, code, icon, color } = account;
    const drillDown = getAccountDrillDown(account, entriesRange, true);
    return [{ ...row, name, code, icon, color, drillDown }];
  });
}

export function AccountRow({
  row,
  layout,
}: {
  row: NamedRow;
  layout: TrialBalanceLayout;
}): ReactElement {
  const openJournal = useOpenJournal();
  const describeRow = useTrialBalanceDescription();
  return (
    <AppPressable
      role="button"
      accessibilityLabel={describeRow(row.name, row)}
      feedback="highlight"
      onPress={() => openJournal(row.drillDown)}
      style={[styles.row, layout.isNameInline && styles.inlineRow]}
    >
      <View style={[styles.titleLine, layout.isNameInline && styles.inlineTitle]}>
        <CategoryIcon icon={row.icon} color={row.color} size={26} />
        <AppText weight="semibold" style={layout.isNameInline ? styles.inlineName : styles.name}>
          {row.name}
        </AppText>
        <AppText variant="caption" color="textMuted" isTabular>
          {row.code}
        </AppText>
      </View>
      <TrialBalanceFigures years={row} layout={layout} />
    </AppPressable>
  );
}

export function TotalCard({
  total,
  layout,
}: {
  total: TrialBalanceYears;
  layout: TrialBalanceLayout;
}): ReactElement {
  const { t } = useTranslation();
  const describeRow = useTrialBalanceDescription();
  const isBalanced = total.current.balanceCents === 0;
  return (
    <Card isPadded={false} style={[styles.row, layout.isNameInline && styles.inlineRow]}>
      <View
        style={[styles.titleLine, layout.isNameInline ? styles.inlineTitle : styles.totalTitleLine]}
      >
        <AppText role="heading" variant="headline">
          {t('common.total')}
        </AppText>
        <Badge
          tone={isBalanced ? 'positive' : 'error'}
          icon={isBalanced ? 'checkmark' : 'alert-circle'}
          label={t(isBalanced ? 'reports.trialBalance.balanced' : 'reports.trialBalance.mismatch')}
          style={styles.badge}
        />
      </View>
      <View accessible role="group" aria-label={describeRow(t('common.total'), total)}>
        <TrialBalanceFigures years={total} layout={layout} />
      </View>
      {!isBalanced && (
        <AppText variant="footnote" color="error">
          {t('reports.mismatchRemedy')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  totalTitleLine: { justifyContent: 'space-between', marginBottom: spacing.sm },
  inlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  inlineTitle: { flex: 1, minWidth: 200, marginBottom: 0 },
  inlineName: { flexShrink: 1 },
  name: { flex: 1 },
  badge: { flexShrink: 1 },
});
