import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

interface Statistic {
  label: string;
  value: string;
}

interface StatisticsProps {
  items: readonly Statistic[];
  /** On the dark header the value comes first. */
  isOnHeader?: boolean;
  trailing?: ReactNode;
}

/** A row of labelled figures, which wraps rather than truncates. */
export function Statistics({ items, isOnHeader = false, trailing }: StatisticsProps): ReactElement {
  return (
    <View style={[styles.row, isOnHeader && styles.headerRow]}>
      {items.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={[trailing ? styles.alignedItem : styles.item, isOnHeader && styles.headerItem]}
        >
          <AppText variant="caption" color={isOnHeader ? 'onHeaderMuted' : 'textMuted'}>
            {label}
          </AppText>
          <AppText weight="semibold" color={isOnHeader ? 'onHeader' : 'text'} isTabular>
            {value}
          </AppText>
        </View>
      ))}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  headerRow: { paddingTop: spacing.sm },
  // It does not grow, so that the figures of successive cards line up.
  alignedItem: { minWidth: '32%', gap: 2 },
  trailing: { marginLeft: 'auto' },
  item: { flexGrow: 1, minWidth: '28%', gap: 2 },
  headerItem: { flexDirection: 'column-reverse', gap: 0 },
});
