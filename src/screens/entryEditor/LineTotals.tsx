import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FittedText } from '../../components/FittedText';
import { useFormatters } from '../../contexts/FormattersContext';
import type { DebitCredit } from '../../domain/accounts';
import { spacing } from '../../theme';

/** The two running totals of the header, and whether they are equal. */
export function LineTotals({ debitCents, creditCents }: DebitCredit): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isBalanced = debitCents === creditCents;

  function renderTotal(label: string, cents: number, align: 'left' | 'right'): ReactElement {
    return (
      <View accessible style={styles.total}>
        <AppText variant="footnote" color="onHeaderMuted" align={align}>
          {label}
        </AppText>
        <FittedText variant="title1" color="onHeader" align={align} text={formatAmount(cents)} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderTotal(t('entryEditor.lines.totalDebit'), debitCents, 'left')}
      <AppText
        aria-hidden
        variant="title1"
        color={isBalanced ? 'onHeaderPositive' : 'onHeaderError'}
      >
        {isBalanced ? '=' : '≠'}
      </AppText>
      {renderTotal(t('entryEditor.lines.totalCredit'), creditCents, 'right')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  total: { flex: 1 },
});
