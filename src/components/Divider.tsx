import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { sizes, spacing } from '../theme';

/** `icon` starts under the text of a row that has a CategoryIcon; `text` at the card's padding. */
export type DividerInset = 'icon' | 'text' | 'none';

export function Divider({ inset = 'none' }: { inset?: DividerInset }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, styles[inset], { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  icon: { marginLeft: spacing.lg + sizes.categoryIcon + spacing.md, marginRight: spacing.lg },
  text: { marginHorizontal: spacing.lg },
  none: {},
});
