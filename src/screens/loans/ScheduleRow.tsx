import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { ScheduleAmounts, ScheduleLine, ScheduleYear } from '../../domain/loans/scheduleViews';
import { radii, spacing, type ColorToken } from '../../theme';
import { FIRST_COLUMN_WIDTH, type ScheduleLayout } from './useScheduleLayout';

type RowState = ScheduleLine['state'] | ScheduleYear['state'];

interface ScheduleHeaderProps {
  firstLabel: string;
  layout: ScheduleLayout;
}

interface ScheduleRowProps {
  label: string;
  state: RowState;
  amounts: ScheduleAmounts;
  layout: ScheduleLayout;
  onPress?: () => void;
}

const STATE_STYLES: Record<RowState, { icon: IconName; color: ColorToken }> = {
  paid: { icon: 'checkmark-circle', color: 'positive' },
  earlyRepayment: { icon: 'flash', color: 'positive' },
  next: { icon: 'time', color: 'primaryText' },
  running: { icon: 'time', color: 'primaryText' },
  due: { icon: 'ellipse-outline', color: 'textMuted' },
  overdue: { icon: 'alert-circle', color: 'error' },
};

export function ScheduleHeader({ firstLabel, layout }: ScheduleHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      {layout.arrangement === 'beside' && (
        <AppText variant="caption2" color="textMuted" style={styles.firstCell}>
          {firstLabel}
        </AppText>
      )}
      {layout.columns.map(({ field, labelKey, width }) => (
        <AppText
          key={field}
          variant="caption2"
          color="textMuted"
          align="right"
          style={{ flex: width }}
        >
          {t(labelKey)}
        </AppText>
      ))}
    </View>
  );
}

export function ScheduleRow(props: ScheduleRowProps): ReactElement {
  const { label, state, amounts, layout, onPress } = props;
  const { columns, arrangement, textVariant } = layout;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormatters();
  const { icon, color } = STATE_STYLES[state];
  const stateLabel = t(`loans.schedule.states.${state}`);
  const accessibilityLabel = [
    label,
    stateLabel,
    ...columns.map(({ field, labelKey }) => `${t(labelKey)} ${formatAmount(amounts[field])}`),
  ].join(', ');
  const isCurrent = state === 'next' || state === 'running';
  const isBeside = arrangement === 'beside';
  const isGrid = arrangement === 'grid';
  const style = [
    styles.row,
    !isBeside && styles.stackedRow,
    isCurrent && { backgroundColor: colors.primaryTint },
  ];

  const amountCells = columns.map(({ field, labelKey, width }) => (
    <View key={field} style={isGrid ? styles.gridCell : { flex: width }}>
      {isGrid && (
        <AppText variant="caption2" color="textMuted">
          {t(labelKey)}
        </AppText>
      )}
      <AppText
        variant={textVariant}
        weight={field === 'remainingCents' ? 'semibold' : 'regular'}
        align={isGrid ? 'left' : 'right'}
        isTabular
      >
        {formatAmount(amounts[field], { hasSymbol: false })}
      </AppText>
    </View>
  ));
  const cells = (
    <>
      <View style={isBeside ? styles.firstCell : styles.dateLine}>
        <AppText variant={textVariant === 'footnote' ? 'footnote' : 'caption'} weight="semibold">
          {label}
        </AppText>
        <View style={styles.state}>
          <Icon name={icon} size={12} color={color} />
          <AppText variant="caption2" color={color}>
            {stateLabel}
          </AppText>
        </View>
      </View>
      {isBeside ? amountCells : <View style={styles.amountLines}>{amountCells}</View>}
    </>
  );

  return onPress ? (
    <AppPressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={style}
    >
      {cells}
    </AppPressable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={style}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  firstCell: { flex: FIRST_COLUMN_WIDTH, gap: 2 },
  dateLine: { flexDirection: 'row', justifyContent: 'space-between' },
  amountLines: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  gridCell: { minWidth: '50%' },
  state: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
