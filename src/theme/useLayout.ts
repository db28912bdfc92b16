import { useWindowDimensions } from 'react-native';
import { breakpoints } from './metrics';

export interface Layout {
  /** The navigation rail replaces the tab bar. */
  hasRail: boolean;
  /** Two columns of cards fit. */
  isWide: boolean;
  /** A small phone or large text: stack what normally sits side by side. */
  isNarrow: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    hasRail: width >= breakpoints.rail,
    isWide: width >= breakpoints.wide,
    isNarrow: width / Math.max(fontScale, 1) < breakpoints.narrow,
    fontScale,
  };
}
