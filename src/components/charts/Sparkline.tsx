import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { ChartCanvas } from './ChartCanvas';
import { type Coordinates, createExtentScale, createLinePath } from './lineGeometry';

interface SparklineProps {
  values: readonly number[];
  accessibilityLabel: string;
  width?: number;
  height?: number;
}

const HALO_RADIUS = 8;

/** A trend without axes, for the dark header. */
export function Sparkline({
  values,
  accessibilityLabel,
  width = 112,
  height = 52,
}: SparklineProps): ReactElement | null {
  const { colors } = useTheme();
  const getX = createExtentScale(
    values.map((_, index) => index),
    [2, width - HALO_RADIUS],
  );
  const getY = createExtentScale(values, [height - HALO_RADIUS, HALO_RADIUS]);
  const points = values.map((value, index): Coordinates => [getX(index), getY(value)]);
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;

  const [cx, cy] = lastPoint;
  return (
    <ChartCanvas accessibilityLabel={accessibilityLabel} height={height} style={{ width }}>
      <Svg width={width} height={height}>
        <Path
          d={createLinePath(points)}
          fill="none"
          stroke={colors.onHeaderAccent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={cx} cy={cy} r={HALO_RADIUS} fill={colors.onHeaderAccent} fillOpacity={0.25} />
        <Circle cx={cx} cy={cy} r={3.5} fill={colors.onHeader} />
      </Svg>
    </ChartCanvas>
  );
}
