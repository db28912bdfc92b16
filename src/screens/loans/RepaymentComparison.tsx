import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Loan } from '../../domain/loans/loans';
import { simulateRevision, type RevisionOutcome } from '../../domain/loans/revisionOutcomes';
import type { EarlyRepayment, RepaymentEffect } from '../../domain/loans/loanSchedule';
import { radii, spacing, useLayout } from '../../theme';
import { useLoanFormatters } from './useLoanFormatters';

interface RepaymentComparisonProps {
  loan: Loan;
  repayment: EarlyRepayment;
  onChangeEffect: (effect: RepaymentEffect) => void;
}

/** A shorter term beside a lower payment, each with the interest that it saves. */
export function RepaymentComparison({
  loan,
  repayment,
  onChangeEffect,
}: RepaymentComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { formatAmount } = useFormatters();
  const outcomes = {
    shorterTerm: simulateRevision(loan, { ...repayment, effect: 'shorterTerm' }),
    lowerPayment: simulateRevision(loan, { ...repayment, effect: 'lowerPayment' }),
  };

  if (outcomes.shorterTerm.remainingCents === 0) {
    const amount = formatAmount(outcomes.shorterTerm.savedInterestCents);
    return <Banner tone="positive" message={t('loans.repayment.fullRepayment', { amount })} />;
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('loans.repayment.effect')}
      style={[styles.options, !isNarrow && styles.row]}
    >
      {(['shorterTerm', 'lowerPayment'] as const).map((effect) => (
        <EffectOption
          key={effect}
          title={t(`loans.repayment.${effect}`)}
          outcome={outcomes[effect]}
          isSelected={effect === repayment.effect}
          onPress={() => onChangeEffect(effect)}
        />
      ))}
    </View>
  );
}

interface EffectOptionProps {
  title: string;
  outcome: RevisionOutcome;
  isSelected: boolean;
  onPress: () => void;
}

function EffectOption({ title, outcome, isSelected, onPress }: EffectOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { formatAmount } = useFormatters();
  const { formatMonthOf, formatTerm } = useLoanFormatters();
  const selectionColors = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.border };

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={undefined}
      onPress={onPress}
      style={[styles.option, !isNarrow && styles.fill, selectionColors]}
    >
      <View style={styles.heading}>
        <AppText variant="footnote" weight="semibold" style={styles.fill}>
          {title}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primaryText' : 'outline'}
        />
      </View>
      <View>
        <AmountText cents={outcome.savedInterestCents} variant="headline" color="positive" />
        <AppText variant="caption" color="textMuted">
          {t('loans.repayment.saved')}
        </AppText>
      </View>
      <AppText variant="caption">
        {t('loans.repayment.outcome', {
          payment: formatAmount(outcome.paymentCents),
          month: formatMonthOf(outcome.endDate),
        })}
      </AppText>
      {outcome.savedMonthCount > 0 && (
        <AppText variant="caption" weight="semibold">
          {t('loans.repayment.sooner', { term: formatTerm(outcome.savedMonthCount) })}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  option: { gap: spacing.sm, padding: spacing.md, borderWidth: 2, borderRadius: radii.banner },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
