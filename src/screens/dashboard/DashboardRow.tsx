import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, useLayout } from '../../theme';

const IsInRowContext = createContext(false);

/**
 * Puts cards side by side on a wide window. Each card applies `useCellStyle`, so that one that
 * renders nothing leaves its width to the other.
 */
export function DashboardRow({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  if (!isWide) return children;
  return (
    <View style={styles.row}>
      <IsInRowContext value>{children}</IsInRowContext>
    </View>
  );
}

export function useCellStyle(cell: 'main' | 'side'): StyleProp<ViewStyle> {
  return use(IsInRowContext) && styles[cell];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  // The bases exceed any card's padding, which would otherwise skew the 3:2 ratio between rows.
  main: { flexGrow: 3, flexBasis: 300 },
  side: { flexGrow: 2, flexBasis: 200 },
});
