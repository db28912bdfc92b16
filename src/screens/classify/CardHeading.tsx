import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sizes, spacing, useLayout } from '../../theme';

/** Below this width, in points, the amount moves under the title. */
const MIN_TITLE_WIDTH = 120;

interface CardHeadingProps {
  title: string;
  details: string;
  /** The amount, at the end of the row. */
  children: ReactNode;
}

export function CardHeading({ title, details, children }: CardHeadingProps): ReactElement {
  const { fontScale } = useLayout();
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { minWidth: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText weight="semibold" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {details}
        </AppText>
      </View>
      <View style={styles.amount}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
});
