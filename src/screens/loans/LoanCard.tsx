import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import type { LoanStatus } from '../../domain/loans/loanStatus';
import { spacing, useLayout } from '../../theme';
import { CardHeading } from '../wealth/CardHeading';
import { useLoanFormatters } from './useLoanFormatters';

export function LoanCard({ status }: { status: LoanStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { formatAmount } = useFormatters();
  const { formatRate, formatRepaidShare, formatTerm } = useLoanFormatters();
  const { loan } = status;
  const account = useAccounts().accountsById.get(loan.accountId);
  const repaidText = formatRepaidShare(status);

  const amounts = (
    <View style={isNarrow ? styles.inlineAmounts : styles.amounts}>
      <AmountText cents={status.remainingCents} weight="semibold" />
      <AppText variant="footnote" color="textMuted">
        {t('loans.card.ofPrincipal', {
          amount: formatAmount(loan.principalCents, { isRounded: true }),
        })}
      </AppText>
    </View>
  );
  return (
    <Card onPress={() => navigation.navigate('LoanSchedule', { loanId: loan.id })}>
      <CardHeading
        accountId={loan.accountId}
        title={loan.name}
        subtitle={t('loans.card.terms', {
          rate: formatRate(status.currentRatePct),
          term: formatTerm(status.instalments.length || loan.termMonths),
        })}
        trailing={!isNarrow && amounts}
      />
      {isNarrow && amounts}
      <ProgressBar
        progress={status.repaidRatio}
        color={account?.color}
        accessibilityLabel={repaidText}
      />
      <View style={styles.footer}>
        <AppText variant="caption" weight="semibold">
          {repaidText}
        </AppText>
        <NextPayment status={status} />
      </View>
      {status.gapCents !== 0 && (
        <Badge
          tone="warning"
          icon="alert-circle"
          label={t('loans.card.gap')}
          style={styles.gapBadge}
        />
      )}
    </Card>
  );
}

function NextPayment({ status }: { status: LoanStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatMonthOf } = useLoanFormatters();
  const { nextInstalment, overdueCount, endDate } = status;

  if (overdueCount > 0) {
    return <Badge tone="warning" label={t('loans.card.overdue', { count: overdueCount })} />;
  }
  if (!nextInstalment) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('loans.card.ended', { month: formatMonthOf(endDate) })}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textMuted">
      <AmountText cents={nextInstalment.totalCents} variant="caption" />{' '}
      {t('loans.card.due', { date: formatDate(nextInstalment.dueDate, 'dayMonth') })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', gap: 2 },
  inlineAmounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  gapBadge: { alignSelf: 'flex-start' },
});
