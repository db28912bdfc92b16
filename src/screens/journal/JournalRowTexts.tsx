import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { NamedAccount } from '../../domain/accounts';
import { spacing, useLayout } from '../../theme';
import { EntrySides } from './EntrySides';

/** Room for an amount in the millions, in points. */
const AMOUNT_COLUMN_WIDTH = 130;
const MIN_TEXT_WIDTH = 100;

interface JournalRowTextsProps {
  title: string;
  amount: string;
  isMoneyReceived: boolean;
  /** The running balance, when the journal shows one account. */
  balance: string | undefined;
  debitAccounts: readonly NamedAccount[];
  creditAccounts: readonly NamedAccount[];
}

/** Two lines on a phone, and columns on a wide window. */
export function JournalRowTexts({
  title,
  amount,
  isMoneyReceived,
  balance,
  ...accounts
}: JournalRowTextsProps): ReactElement {
  const { isNarrow, isWide, fontScale } = useLayout();
  const textStyle = [styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }];
  const titleText = (
    <AppText weight="semibold" numberOfLines={isNarrow || isWide ? 2 : 1} style={textStyle}>
      {title}
    </AppText>
  );
  const amountText = (
    <AppText weight="semibold" isTabular color={isMoneyReceived ? 'positive' : 'text'}>
      {amount}
    </AppText>
  );
  const balanceText = balance && (
    <AppText variant="caption" color="textMuted" isTabular>
      {balance}
    </AppText>
  );

  if (isWide) {
    return (
      <View style={styles.columns}>
        {titleText}
        <EntrySides {...accounts} style={styles.sidesColumn} />
        <View style={[styles.amountColumn, { minWidth: AMOUNT_COLUMN_WIDTH * fontScale }]}>
          {amountText}
          {balanceText}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        {titleText}
        {amountText}
      </View>
      <View style={styles.line}>
        <EntrySides {...accounts} style={textStyle} />
        {balanceText}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  sidesColumn: { width: '34%', flexDirection: 'column', flexWrap: 'nowrap' },
  amountColumn: { alignItems: 'flex-end' },
  lines: { flex: 1, gap: spacing.xs },
  // Where the text would be too narrow beside a figure, the figure takes a line of its own.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  text: { flex: 1 },
});
