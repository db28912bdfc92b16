import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect, Path, G } from 'react-native-svg';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { AccountColor } from '../../domain/accounts';
import { ChartCanvas } from './ChartCanvas';
import { useChartFrame, ChartGrid } from './ChartGrid';
import { ChartLabel } from './ChartLabel';
import type { MarkerShape } from './ChartLegend';
import {
  type Coordinates,
  createExtentScale,
  createLinePath,
  createAreaPath,
  clampLabelLeft,
  placePointLabels,
  removeOverlappingLabels,
} from './lineGeometry';
import { AXIS_FONT_SIZE } from './valueAxis';
import { estimateTextWidth } from '../estimateTextWidth';
import { useMeasuredWidth } from '../useMeasuredWidth';

export interface LinePoint {
  /** Any increasing number: an index, a year or a day count. */
  x: number;
  cents: number;
}

export interface LineSeries {
  points: readonly LinePoint[];
  color: AccountColor;
  hasArea?: boolean;
  isDashed?: boolean;
  /** Drawn at every point of a short series. Without it, or on a long one, only the ends are marked. */
  marker?: MarkerShape;
  /** The point whose amount is written beside it. */
  labelledPoint?: 'first' | 'last';
}

export interface LineAnnotation extends LinePoint {
  label: string;
  color?: AccountColor;
  /** Prefers the space under the point, which is free at a minimum. */
  isBelow?: boolean;
}

interface LineChartProps {
  series: readonly LineSeries[];
  /** Labels of the horizontal axis, in order. Those that would overlap are dropped. */
  xTicks: readonly { x: number; label: string }[];
  annotations?: readonly LineAnnotation[];
  accessibilityLabel: string;
  height?: number;
}

const SIDE_PADDING = 8;
const VALUE_FONT_SIZE = 12;
/** A label that is a point too narrow wraps after its minus sign. */
const POINT_LABEL_MARGIN = 6;
const MAX_MARKER_COUNT = 16;

export function LineChart({
  series,
  xTicks,
  annotations = [],
  accessibilityLabel,
  height = 150,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatAmount } = useFormatters();
  const [width, handleLayout] = useMeasuredWidth();
  const allPoints = series.flatMap(({ points }) => points);
  const frame = useChartFrame(
    allPoints.map(({ cents }) => cents),
    width,
    height,
  );
  const { plot, getY } = frame;
  const getX = createExtentScale(
    allPoints.map(({ x }) => x),
    [plot.left + SIDE_PADDING, plot.right - SIDE_PADDING],
  );
  const getCoordinates = ({ x, cents }: LinePoint): Coordinates => [getX(x), getY(cents)];

  const axisLabels = removeOverlappingLabels(
    xTicks.map(({ x, label }) => {
      const labelWidth = estimateTextWidth(label, AXIS_FONT_SIZE) + 2;
      return {
        label,
        width: labelWidth,
        top: plot.bottom + 6,
        left: clampLabelLeft(getX(x), labelWidth, 0, width),
      };
    }),
  );
  const valueLabels = series.flatMap(({ points, labelledPoint }) => {
    const point = labelledPoint && points.at(labelledPoint === 'first' ? 0 : -1);
    return point ? [{ ...point, label: formatAmount(point.cents, { isRounded: true }) }] : [];
  });
  const pointLabels: LineAnnotation[] = [...valueLabels, ...annotations];
  const pointLabelBoxes = placePointLabels(
    pointLabels.map((point, index) => ({
      point: getCoordinates(point),
      width: Math.min(
        estimateTextWidth(
          point.label,
          index < valueLabels.length ? VALUE_FONT_SIZE : AXIS_FONT_SIZE,
        ) + POINT_LABEL_MARGIN,
        plot.right - plot.left,
      ),
      isAfterPoint: index >= valueLabels.length && !point.isBelow,
      isBelow: point.isBelow,
    })),
    plot,
  );

  return (
    <ChartCanvas accessibilityLabel={accessibilityLabel} height={height} onLayout={handleLayout}>
      {width > 0 && (
        <>
          <ChartGrid frame={frame} />
          <Svg width={width} height={height} style={styles.lines}>
            {series.map((item, index) => (
              <SeriesShape
                key={index}
                series={item}
                coordinates={item.points.map(getCoordinates)}
                baseY={getY(0)}
              />
            ))}
            {annotations.map((annotation, index) => (
              <Marker
                key={index}
                center={getCoordinates(annotation)}
                color={annotation.color ?? 'teal'}
              />
            ))}
          </Svg>
          {axisLabels.map((box) => (
            <ChartLabel key={box.left} box={box}>
              {box.label}
            </ChartLabel>
          ))}
          {pointLabelBoxes.map((box, index) => (
            <ChartLabel
              key={index}
              box={box}
              {...(index < valueLabels.length ? VALUE_LABEL_PROPS : ANNOTATION_PROPS)}
              style={
                index < valueLabels.length && [styles.value, { backgroundColor: colors.surface }]
              }
            >
              {pointLabels[index]?.label}
            </ChartLabel>
          ))}
        </>
      )}
    </ChartCanvas>
  );
}

const VALUE_LABEL_PROPS = { variant: 'caption', weight: 'semibold', color: 'text' } as const;
const ANNOTATION_PROPS = { weight: 'regular', numberOfLines: 1 } as const;

interface SeriesShapeProps {
  series: LineSeries;
  coordinates: Coordinates[];
  baseY: number;
}

function SeriesShape({
  series: { color, hasArea, isDashed, marker },
  coordinates,
  baseY,
}: SeriesShapeProps): ReactElement {
  const { palette } = useTheme();
  const isEveryPointMarked = marker !== undefined && coordinates.length <= MAX_MARKER_COUNT;
  const markerCenters = coordinates.filter(
    (_, index) => isEveryPointMarked || index === 0 || index === coordinates.length - 1,
  );
  return (
    <G>
      {hasArea && (
        <Path d={createAreaPath(coordinates, baseY)} fill={palette[color]} fillOpacity={0.1} />
      )}
      <Path
        d={createLinePath(coordinates)}
        fill="none"
        stroke={palette[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? [5, 6] : undefined}
      />
      {markerCenters.map((center, index) => (
        <Marker key={index} center={center} color={color} shape={marker} />
      ))}
    </G>
  );
}

function Marker({
  center: [x, y],
  color,
  shape = 'circle',
}: {
  center: Coordinates;
  color: AccountColor;
  shape?: MarkerShape;
}): ReactElement {
  const { colors, palette } = useTheme();
  return (
    <Rect
      x={x - 4.5}
      y={y - 4.5}
      width={9}
      height={9}
      rx={shape === 'circle' ? 4.5 : 1.5}
      fill={palette[color]}
      stroke={colors.surface}
      strokeWidth={1.5}
    />
  );
}

const styles = StyleSheet.create({
  // The background keeps an amount readable where a line passes behind it.
  value: { borderRadius: 4, overflow: 'hidden' },
  lines: { position: 'absolute' },
});
