import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { FilterChip } from '../../components/FilterChip';
import { Icon } from '../../components/Icon';
import type { TrialBalanceSort } from '../../domain/reports/trialBalance';
import { sizes, spacing } from '../../theme';
import { AMOUNT_COLUMNS, type TrialBalanceLayout } from './TrialBalanceFigures';
import { COLUMN_GAP } from './useTableWidths';
import { useYearLabels } from './useYearLabels';

interface SortProps {
  sort: TrialBalanceSort;
  onChange: (sort: TrialBalanceSort) => void;
}

/** The column titles. A press sorts by that column, and a second press reverses the order. */
export function SortHeader({
  sort,
  onChange,
  layout,
}: SortProps & { layout: TrialBalanceLayout }): ReactElement {
  const { t } = useTranslation();
  const accountColumn = sort.column === 'name' ? 'name' : 'code';
  const amountStyle = [
    styles.amountTitle,
    layout.mode === 'yearRows' ? { flexBasis: layout.columnWidth } : styles.spread,
  ];

  function renderTitle(
    column: TrialBalanceSort['column'],
    title: string,
    style: StyleProp<ViewStyle>,
  ): ReactElement {
    const isActive = column === sort.column;
    const direction = sort.isDescending ? 'descending' : 'ascending';
    const activeIcon = sort.isDescending ? 'arrow-down' : 'arrow-up';
    const color = isActive ? 'primaryText' : 'textMuted';
    // Amounts start with the largest, accounts with the first.
    const isDescending = isActive ? !sort.isDescending : column !== accountColumn;
    return (
      <AppPressable
        key={title}
        role="button"
        accessibilityLabel={t(`reports.trialBalance.sort.${isActive ? direction : 'inactive'}`, {
          column: title,
        })}
        onPress={() => onChange({ ...sort, column, isDescending })}
        style={[styles.title, style]}
      >
        <Icon name={isActive ? activeIcon : 'swap-vertical'} size={12} color={color} />
        <AppText variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.1}>
          {title}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={styles.header}>
      {renderTitle(accountColumn, t('reports.trialBalance.account'), styles.spread)}
      {AMOUNT_COLUMNS.map(({ column, titleKey }) => renderTitle(column, t(titleKey), amountStyle))}
    </View>
  );
}

/** Each column holds two values: a code and a name, or two years. This picks the one that sorts. */
export function SortKeyChips({
  sort,
  onChange,
  hasPriorYear,
}: SortProps & { hasPriorYear: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { year, priorYear } = useYearLabels();
  const isAccountSort = sort.column === 'code' || sort.column === 'name';
  if (!isAccountSort && !hasPriorYear) return null;

  const choices: { label: string; sort: TrialBalanceSort }[] = isAccountSort
    ? [
        { label: t('reports.trialBalance.code'), sort: { ...sort, column: 'code' } },
        { label: t('common.name'), sort: { ...sort, column: 'name' } },
      ]
    : [
        { label: year, sort: { ...sort, year: 'current' } },
        { label: priorYear, sort: { ...sort, year: 'prior' } },
      ];
  return (
    <View style={styles.chips}>
      <AppText variant="footnote" weight="semibold" color="textMuted" style={styles.chipsLabel}>
        {t('reports.trialBalance.sortBy')}
      </AppText>
      {choices.map((choice) => (
        <FilterChip
          key={choice.label}
          label={choice.label}
          isSelected={choice.sort.column === sort.column && choice.sort.year === sort.year}
          onPress={() => onChange(choice.sort)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    columnGap: COLUMN_GAP,
    paddingHorizontal: 2 * spacing.lg,
    paddingTop: spacing.sm,
  },
  title: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  amountTitle: { flexShrink: 1, justifyContent: 'flex-end' },
  spread: { flexGrow: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
    paddingLeft: spacing.xs,
  },
  chipsLabel: { flexGrow: 1 },
});
