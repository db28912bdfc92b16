import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../theme';

export const PILL_ICON_SIZE = 32;

/** The layout that the merchant and transfer cards share. */
export const cardStyles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pill: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radii.sheet,
  },
  fill: { flex: 1 },
});
