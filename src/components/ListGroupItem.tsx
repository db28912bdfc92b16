import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii } from '../theme';
import { type DividerInset, Divider } from './Divider';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: DividerInset;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive rows look like one ListGroup. */
export function ListGroupItem({
  isFirst,
  isLast,
  dividerInset = 'icon',
  children,
}: ListGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {children}
      {!isLast && <Divider inset={dividerInset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // As high as a row with its divider: FlashList ignores a 1-point change in a recycled row.
  last: {
    paddingBottom: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
