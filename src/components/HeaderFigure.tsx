import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../contexts/FormattersContext';
import type { AmountOptions } from '../i18n/formatAmounts';
import { spacing, typography } from '../theme';
import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { Skeleton } from './Skeleton';

interface HeaderFigureProps {
  label: string;
  /** Undefined shows a skeleton. */
  cents: number | undefined;
  /** The read failed: a dash replaces the skeleton. */
  isError?: boolean;
  sign?: AmountOptions['sign'];
  variant?: 'display' | 'displaySmall';
  /** Beside the figure: a button, a sparkline or a comparison. */
  accessory?: ReactNode;
  /** Below the figure. */
  children?: ReactNode;
}

export function HeaderFigure({
  label,
  cents,
  isError = false,
  sign,
  variant = 'displaySmall',
  accessory,
  children,
}: HeaderFigureProps): ReactElement {
  const { splitAmount } = useFormatters();
  const parts = cents === undefined ? undefined : splitAmount(cents, { sign });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View accessible style={styles.figure}>
          <AppText variant="footnote" weight="medium" color="onHeaderMuted">
            {label}
          </AppText>
          {parts || isError ? (
            <FittedText
              text={parts?.major ?? '—'}
              minorText={parts?.minor}
              variant={variant}
              color="onHeader"
              minorColor="onHeaderMuted"
            />
          ) : (
            <Skeleton
              isOnHeader
              width="70%"
              height={typography[variant].lineHeight - spacing.sm}
              style={styles.skeleton}
            />
          )}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingLeft: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  figure: { flex: 1, minWidth: 150 },
  skeleton: { marginVertical: spacing.xs },
});
