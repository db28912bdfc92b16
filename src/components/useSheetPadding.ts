import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useLayout } from '../theme';

/** What covers or follows the bottom of a screen's content. */
export type BottomEdge = 'tabBar' | 'footer' | 'safeArea';

/** The tab bar, its raised button and a gap above them. */
const TAB_BAR_CLEARANCE = sizes.tabBarHeight + 32;

/** The gap, in points, between the floating tab bar and the bottom of the screen. */
export function useTabBarBottom(): number {
  const { isNarrow } = useLayout();
  return Math.max(useSafeAreaInsets().bottom, isNarrow ? spacing.sm : 22);
}

/** The bottom padding, in points, that keeps content clear of the floating tab bar. */
function useTabBarInset(): number {
  const { hasRail } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const tabBarBottom = useTabBarBottom();
  return hasRail ? bottom + spacing.lg : tabBarBottom + TAB_BAR_CLEARANCE;
}

/** The `contentContainerStyle` of a list inside a screen layout. */
export function useSheetPadding(bottomEdge: BottomEdge): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const paddingsBottom = {
    tabBar: useTabBarInset(),
    footer: spacing.lg,
    safeArea: bottom + spacing.lg,
  };
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: paddingsBottom[bottomEdge],
  };
}
