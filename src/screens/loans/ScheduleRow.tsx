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
      <AppText variant="caption2" color="textMuted" style={styles.firstCell}>
        {firstLabel}
      </AppText>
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
  const { columns, isStacked, textVariant } = layout;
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
  const style = [
    styles.row,
    isStacked && styles.stackedRow,
    isCurrent && { backgroundColor: colors.primaryTint },
  ];

  const cells = (
    <>
      <View style={isStacked ? styles.stackedFirstCell : styles.firstCell}>
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
        <View style={styles.state}>
          <Icon name={icon} size={12} color={color} />
          <AppText variant="caption2" color={color}>
            {stateLabel}
          </AppText>
        </View>
      </View>
      {columns.map(({ field, labelKey, width }) => (
        <View key={field} style={isStacked ? styles.stackedCell : { flex: width }}>
          {isStacked && (
            <AppText variant="caption2" color="textMuted">
              {t(labelKey)}
            </AppText>
          )}
          <AppText
            variant={textVariant}
            weight={field === 'remainingCents' ? 'semibold' : 'regular'}
            align={isStacked ? 'left' : 'right'}
            isTabular
          >
            {formatAmount(amounts[field], { hasSymbol: false })}
          </AppText>
        </View>
      ))}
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
  stackedRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  firstCell: { flex: FIRST_COLUMN_WIDTH, gap: 2 },
  stackedFirstCell: { width: '100%', flexDirection: 'row', justifyContent: 'space-between' },
  stackedCell: { minWidth: '50%' },
  state: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
