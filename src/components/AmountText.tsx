import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../contexts/FormattersContext';
import type { AmountOptions } from '../i18n/formatAmounts';
import { type AppTextProps, AppText } from './AppText';

type AmountKind = 'balance' | 'expense' | 'income' | 'transfer' | 'signed';

interface AmountTextProps extends Omit<AppTextProps, 'children'>, AmountOptions {
  cents: number;
  /**
   * `balance` shows a minus when negative. `signed` and `income` also show a plus, in green.
   * `expense` negates `cents`, so a refund is positive. `transfer` has no sign.
   */
  kind?: AmountKind;
}

const DEFAULT_SIGNS: Record<AmountKind, AmountOptions['sign']> = {
  balance: 'auto',
  expense: 'always',
  income: 'always',
  signed: 'always',
  transfer: 'never',
};

/** It never shrinks or truncates: the text beside it must wrap instead. */
export function AmountText({
  cents,
  kind = 'balance',
  sign = DEFAULT_SIGNS[kind],
  isRounded,
  hasSymbol,
  style,
  ...textProps
}: AmountTextProps): ReactElement {
  const { formatAmount } = useFormatters();
  const displayedCents = kind === 'expense' ? -cents : cents;
  const isInflow = DEFAULT_SIGNS[kind] === 'always' && displayedCents > 0;
  return (
    <AppText
      weight="semibold"
      color={isInflow ? 'positive' : 'text'}
      isTabular
      {...textProps}
      style={[styles.amount, style]}
    >
      {formatAmount(displayedCents, { sign, isRounded, hasSymbol })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
