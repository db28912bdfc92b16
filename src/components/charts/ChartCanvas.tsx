import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAnimatedNumber } from '../useAnimatedNumber';

interface ChartCanvasProps {
  accessibilityLabel: string;
  height: number;
  onLayout?: (event: LayoutChangeEvent) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades a chart in, and presents it to screen readers as one labelled image. */
export function ChartCanvas({
  accessibilityLabel,
  height,
  onLayout,
  style,
  children,
}: ChartCanvasProps): ReactElement {
  const opacity = useAnimatedNumber(1, { initialValue: 0, durationMs: 260 });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [6, 0] });
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={[{ height }, style]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity, transform: [{ translateY }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}
