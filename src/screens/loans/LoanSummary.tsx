import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderFigure } from '../../components/HeaderFigure';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../contexts/FormattersContext';
import type { LoanStatus } from '../../domain/loans/loanStatus';
import { spacing } from '../../theme';
import { Statistics } from '../shared/Statistics';
import { useLoanFormatters } from './useLoanFormatters';

/** The header of a loan's schedule. */
export function LoanSummary({ status }: { status: LoanStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { formatRate, formatRepaidShare } = useLoanFormatters();
  const paymentCounts = { paid: status.paidCount, total: status.instalments.length };

  return (
    <HeaderFigure label={t('loans.leftToRepay')} cents={status.remainingCents}>
      <View style={styles.details}>
        <ProgressBar
          isOnHeader
          progress={status.repaidRatio}
          accessibilityLabel={formatRepaidShare(status)}
        />
        <Statistics
          isOnHeader
          items={[
            {
              label: t('loans.schedule.paymentsMade'),
              value: t('loans.schedule.paidCount', paymentCounts),
            },
            { label: t('loans.annualRate'), value: formatRate(status.currentRatePct) },
            { label: t('loans.totalInterest'), value: formatAmount(status.totalInterestCents) },
          ]}
        />
      </View>
    </HeaderFigure>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingTop: spacing.sm },
});
