import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../contexts/FormattersContext';
import type { AmountOptions } from '../i18n/formatAmounts';
import { spacing, typography, useLayout } from '../theme';
import { AppText } from './AppText';
import { estimateTextWidth } from './estimateTextWidth';
import { estimateFittedWidth, FittedText } from './FittedText';
import { Skeleton } from './Skeleton';

/** Below this width, in points, the accessory moves under the figure. */
const MIN_FIGURE_WIDTH = 150;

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
  const { isWide, fontScale } = useLayout();
  // On a wide window the figure takes only the width it needs, so that the accessory stays near it.
  const naturalWidth = Math.max(
    estimateTextWidth(label, typography.footnote.fontSize),
    estimateFittedWidth(variant, parts?.major ?? '', parts?.minor),
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View
          accessible
          style={[
            styles.figure,
            { minWidth: MIN_FIGURE_WIDTH * fontScale },
            isWide && { maxWidth: naturalWidth * fontScale },
          ]}
        >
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
  figure: { flex: 1 },
  skeleton: { marginVertical: spacing.xs },
});
