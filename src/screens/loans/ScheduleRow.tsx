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

type RowState = ScheduleLine['state'] | ScheduleYear['state'];

interface ScheduleRowProps {
  label: string;
  state: RowState;
  amounts: ScheduleAmounts;
  /** Puts the amounts under the date, each with its label, when five columns do not fit. */
  isStacked: boolean;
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

const COLUMNS = [
  { field: 'paymentCents', labelKey: 'loans.schedule.payment', flex: 9.5 },
  { field: 'interestCents', labelKey: 'loans.interest', flex: 8.5 },
  { field: 'principalCents', labelKey: 'loans.principal', flex: 9.5 },
  { field: 'remainingCents', labelKey: 'loans.schedule.remaining', flex: 11.5 },
] as const;

export function ScheduleHeader({ firstLabel }: { firstLabel: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="caption2" color="textMuted" style={styles.firstCell}>
        {firstLabel}
      </AppText>
      {COLUMNS.map(({ field, labelKey, flex }) => (
        <AppText key={field} variant="caption2" color="textMuted" align="right" style={{ flex }}>
          {t(labelKey)}
        </AppText>
      ))}
    </View>
  );
}

export function ScheduleRow(props: ScheduleRowProps): ReactElement {
  const { label, state, amounts, isStacked, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormatters();
  const { icon, color } = STATE_STYLES[state];
  const stateLabel = t(`loans.schedule.states.${state}`);
  const accessibilityLabel = [
    label,
    stateLabel,
    ...COLUMNS.map(({ field, labelKey }) => `${t(labelKey)} ${formatAmount(amounts[field])}`),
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
      {COLUMNS.map(({ field, labelKey, flex }) => (
        <View key={field} style={isStacked ? styles.stackedCell : { flex }}>
          {isStacked && (
            <AppText variant="caption2" color="textMuted">
              {t(labelKey)}
            </AppText>
          )}
          <AppText
            variant="caption"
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
  firstCell: { flex: 11, gap: 2 },
  stackedFirstCell: { width: '100%', flexDirection: 'row', justifyContent: 'space-between' },
  stackedCell: { minWidth: '50%' },
  state: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
