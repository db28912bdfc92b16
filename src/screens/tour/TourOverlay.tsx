import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import {
  buildCutoutPath,
  calculateCardPlacement,
  calculateCutout,
  type Frame,
} from './tourGeometry';

const MAX_CARD_WIDTH = 380;
const ARROW_SIZE = 16;

interface TourOverlayProps {
  targetFrame: Frame | null;
  /** The content of the card. */
  children: ReactNode;
}

/** Dims the screen except for the target, and points a card at it. */
export function TourOverlay({ targetFrame, children }: TourOverlayProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);

  const bounds = {
    x: insets.left + spacing.lg,
    y: insets.top + spacing.lg,
    width: width - insets.left - insets.right - 2 * spacing.lg,
    height: height - insets.top - insets.bottom - 2 * spacing.lg,
  };
  const cardWidth = Math.min(bounds.width, MAX_CARD_WIDTH);
  const cutout = targetFrame && calculateCutout(targetFrame, { width, height });
  const cutoutPath = cutout ? buildCutoutPath(cutout) : '';
  const { x, y, arrow } = calculateCardPlacement(
    cutout,
    { width: cardWidth, height: cardHeight },
    bounds,
  );
  const backgroundColor = colors.surface;

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z${cutoutPath}`}
          fill={colors.scrim}
          fillRule="evenodd"
        />
        {cutout && (
          <Path
            testID="tour-cutout"
            d={cutoutPath}
            fill="none"
            stroke={colors.onHeader}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      {arrow && <View style={[styles.arrow, { left: arrow.x, top: arrow.y, backgroundColor }]} />}
      <View
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
        style={[
          styles.card,
          { left: x, top: y, width: cardWidth, maxHeight: bounds.height, backgroundColor },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', borderRadius: radii.card },
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    marginLeft: -ARROW_SIZE / 2,
    marginTop: -ARROW_SIZE / 2,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
});
