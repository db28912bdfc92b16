import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Divider } from '../../components/Divider';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccounts } from '../../contexts/LedgerContext';
import { getSpentRatio, type BudgetLine } from '../../domain/budget/budgetReport';
import type { DateRange } from '../../domain/dates';
import { sizes, spacing } from '../../theme';
import { useBudgetTexts } from './useBudgetTexts';

interface BudgetLineProps {
  line: BudgetLine;
  reportRange: DateRange;
  onSelect: (line: BudgetLine) => void;
}

/** A budget, followed by the budgets inside it. */
export function BudgetLineCard(props: BudgetLineProps): ReactElement {
  return (
    <Card isPadded={false}>
      <BudgetLineRow {...props} />
    </Card>
  );
}

function BudgetLineRow({
  line,
  parentName,
  ...props
}: BudgetLineProps & { parentName?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMonths, formatRemainder, formatUsage } = useBudgetTexts();
  const account = useAccounts().accountsById.get(line.accountId);
  if (!account) return null;

  const isOverspent = line.remainingCents < 0;
  const months = formatMonths(line.range);
  const notes = [
    parentName && t('budget.within', { name: parentName }),
    months !== formatMonths(props.reportRange) && months,
  ].filter(Boolean);

  return (
    <>
      {parentName && <Divider inset="icon" />}
      <AppPressable
        role="button"
        feedback="highlight"
        accessibilityLabel={[account.name, formatRemainder(line), formatUsage(line), ...notes].join(
          ', ',
        )}
        onPress={() => props.onSelect(line)}
        style={styles.row}
      >
        <View style={styles.icon}>
          <CategoryIcon
            icon={account.icon}
            color={account.color}
            size={parentName ? 30 : sizes.categoryIcon}
          />
        </View>
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText weight="semibold" style={styles.name}>
              {account.name}
            </AppText>
            <AppText
              variant="footnote"
              weight="semibold"
              color={isOverspent ? 'error' : 'text'}
              isTabular
            >
              {formatRemainder(line)}
            </AppText>
          </View>
          <ProgressBar
            progress={getSpentRatio(line)}
            color={isOverspent ? 'error' : account.color}
            accessibilityLabel={formatUsage(line)}
          />
          <AppText variant="caption" color="textMuted" isTabular>
            {[formatUsage(line), ...notes].join(' · ')}
          </AppText>
        </View>
      </AppPressable>
      {line.children.map((child) => (
        <BudgetLineRow key={child.accountId} {...props} line={child} parentName={account.name} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  icon: { width: sizes.categoryIcon, alignItems: 'flex-end' },
  content: { flex: 1, gap: 6 },
  // A remainder that would squeeze the name goes under it.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
