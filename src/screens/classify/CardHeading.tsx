import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sizes, spacing } from '../../theme';

interface CardHeadingProps {
  title: string;
  details: string;
  /** The amount, at the end of the row. */
  children: ReactNode;
}

export function CardHeading({ title, details, children }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {details}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
});
