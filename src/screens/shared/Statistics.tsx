import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing, useLayout } from '../../theme';

interface StatisticsProps {
  items: readonly { label: string; value: string }[];
  /** On the dark header the value comes first. */
  isOnHeader?: boolean;
  trailing?: ReactNode;
}

const MAX_NARROW_COLUMN_COUNT = 2;
/** In characters: three longer values, such as millions with cents, overflow a phone's width. */
const MAX_COLUMN_VALUE_LENGTH = 12;

/** Labelled figures side by side, or one per line when the window cannot hold them. */
export function Statistics({ items, isOnHeader = false, trailing }: StatisticsProps): ReactElement {
  const { isNarrow, hasRail } = useLayout();
  const hasLongValues = items.every(({ value }) => value.length > MAX_COLUMN_VALUE_LENGTH);
  const isList =
    items.length > MAX_NARROW_COLUMN_COUNT && (isNarrow || (hasLongValues && !hasRail));

  function getItemStyle(): ViewStyle {
    if (isList) return styles.line;
    if (isOnHeader) return styles.headerColumn;
    return trailing && !isNarrow ? styles.fixedColumn : styles.column;
  }

  return (
    <View style={[isList ? styles.list : styles.row, isOnHeader && styles.header]}>
      {items.map(({ label, value }) => (
        <View key={label} accessible style={getItemStyle()}>
          <AppText
            variant={isList ? 'footnote' : 'caption'}
            color={isOnHeader ? 'onHeaderMuted' : 'textMuted'}
            style={isList && styles.lineLabel}
          >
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
  list: { gap: spacing.xs },
  header: { paddingTop: spacing.sm },
  column: { flexGrow: 1, gap: 2 },
  headerColumn: { flexGrow: 1, minWidth: '28%', flexDirection: 'column-reverse' },
  // It does not grow, so that the figures of successive cards line up.
  fixedColumn: { minWidth: '32%', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  lineLabel: { flex: 1 },
  trailing: { marginLeft: 'auto' },
});
