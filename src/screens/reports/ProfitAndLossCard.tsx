import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../contexts/FormattersContext';
import { calculateChange } from '../../domain/reports/reportRows';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { spacing } from '../../theme';
import { ExpandableRow, type RowState } from './ExpandableRow';
import { FigureLine, NO_FIGURE, type Figure } from './FigureLine';
import type { DisplayRow } from './useDisplayRows';
import { COLUMN_GAP } from './useTableWidths';
import { useYearLabels } from './useYearLabels';

const ICON_SIZE = 32;

export interface ProfitAndLossLayout {
  /**
   * `inline` puts a row on one line. `stacked` puts the three amounts under the name, and
   * `compact` moves the change to a third line.
   */
  mode: 'inline' | 'stacked' | 'compact';
  columnWidth: number;
  /** There is room left of the columns, for a row's icon and the currency beside the titles. */
  hasGutter: boolean;
}

interface ProfitAndLossCardProps {
  /** The section's total, whose children are its accounts. */
  total: DisplayRow;
  /** Which direction of change is good news. */
  favorableChange: 'increase' | 'decrease';
  layout: ProfitAndLossLayout;
}

export function ProfitAndLossCard({ total, ...rowProps }: ProfitAndLossCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent, currency } = useFormatters();
  const openJournal = useOpenJournal();
  const { year, priorYear } = useYearLabels();
  const { mode, columnWidth, hasGutter } = rowProps.layout;
  const titles = [
    year,
    priorYear,
    ...(mode === 'compact' ? [] : [t('reports.profitAndLoss.change')]),
    ...(mode === 'inline' ? ['%'] : []),
  ];

  function describeRow(row: DisplayRow): string {
    const { changeCents, changeRatio } = calculateChange(row);
    return [
      row.name,
      `${year} ${formatAmount(row.amountCents)}`,
      row.priorCents !== null && `${priorYear} ${formatAmount(row.priorCents)}`,
      changeCents !== null &&
        `${t('reports.profitAndLoss.change')} ${formatAmount(changeCents, { sign: 'always' })}`,
      changeRatio !== null && formatPercent(changeRatio, { sign: 'always' }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <View style={styles.section}>
      <View aria-hidden style={styles.titles}>
        <FigureLine
          label={hasGutter ? t('reports.inCurrency', { currency: currency.code }) : undefined}
          columnWidth={columnWidth}
          figures={titles.map((text) => ({
            text,
            variant: 'caption',
            weight: 'medium',
            color: 'textMuted',
          }))}
        />
      </View>
      <Card isPadded={false}>
        <AppPressable
          role="button"
          accessibilityLabel={describeRow(total)}
          feedback="highlight"
          onPress={() => total.drillDown && openJournal(total.drillDown)}
          style={styles.total}
        >
          <RowContent row={total} {...rowProps} />
        </AppPressable>
        {total.children.map((row) => (
          <ExpandableRow
            firstIndent={ICON_SIZE + spacing.sm}
            key={row.key}
            row={row}
            getAccessibilityLabel={describeRow}
            renderContent={(item, state) => <RowContent row={item} state={state} {...rowProps} />}
          />
        ))}
      </Card>
    </View>
  );
}

interface RowContentProps extends Omit<ProfitAndLossCardProps, 'total'> {
  row: DisplayRow;
  /** Undefined for the section's total. */
  state?: RowState;
}

function RowContent({ row, state, favorableChange, layout }: RowContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const { mode, columnWidth, hasGutter } = layout;
  const { changeCents, changeRatio } = calculateChange(row);
  const isFavorable = Math.sign(changeCents ?? 0) === (favorableChange === 'increase' ? 1 : -1);
  const changeColor = isFavorable ? 'positive' : 'text';
  const isSubAccount = state !== undefined && state.depth > 0;
  const formatFigure = (cents: number | null, sign?: 'always'): string =>
    cents === null ? NO_FIGURE : formatAmount(cents, { hasSymbol: false, sign });

  const years: Figure[] = [
    { text: formatFigure(row.amountCents), weight: isSubAccount ? 'regular' : 'semibold' },
    { text: formatFigure(row.priorCents), color: 'textMuted' },
  ];
  const change: Figure = {
    text: formatFigure(changeCents, 'always'),
    color: changeCents === null ? 'textMuted' : changeColor,
  };
  const percent: Figure = {
    text: changeRatio === null ? NO_FIGURE : formatPercent(changeRatio, { sign: 'always' }),
    color: isFavorable && changeRatio !== null ? 'positive' : 'textMuted',
    variant: 'caption',
  };
  const icon =
    row.icon && !isSubAccount ? (
      <CategoryIcon icon={row.icon} color={row.color} size={ICON_SIZE} />
    ) : null;
  const name = (
    <View style={[styles.name, { paddingLeft: state?.indent }]}>
      {!hasGutter && icon}
      <AppText
        variant={state ? 'body' : 'headline'}
        weight={isSubAccount ? 'regular' : 'semibold'}
        style={styles.nameText}
      >
        {row.name}
      </AppText>
      {state?.expansionIcon && <Icon name={state.expansionIcon} size={15} color="outline" />}
    </View>
  );

  if (mode === 'inline') {
    return (
      <View style={styles.line}>
        {icon}
        {name}
        <FigureLine figures={[...years, change, percent]} columnWidth={columnWidth} />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      {hasGutter && icon}
      <View style={styles.lines}>
        <View style={styles.line}>
          {name}
          <FigureLine figures={[percent]} columnWidth={0} />
        </View>
        <FigureLine
          figures={mode === 'stacked' ? [...years, change] : years}
          columnWidth={columnWidth}
        />
        {mode === 'compact' && (
          <FigureLine
            label={t('reports.profitAndLoss.change')}
            figures={[change]}
            columnWidth={columnWidth}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titles: { paddingHorizontal: spacing.lg },
  total: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  lines: { flex: 1, gap: 2 },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nameText: { flexShrink: 1 },
});
