import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, G } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import type { AccountColor } from '../../domain/accounts';
import { radii } from '../../theme';
import { AppPressable } from '../AppPressable';
import { ChartCanvas } from './ChartCanvas';
import { useChartFrame, ChartGrid } from './ChartGrid';
import { ChartLabel } from './ChartLabel';
import { layOutBars, createBarPath } from './barGeometry';
import { AXIS_FONT_SIZE } from './valueAxis';
import { estimateTextWidth } from '../estimateTextWidth';
import { useMeasuredWidth } from '../useMeasuredWidth';

export interface BarGroup {
  /** The axis label, such as `Nov`. Narrow columns show only its initial. */
  label: string;
  /** One amount in cents for each of the chart's `colors`. */
  values: readonly number[];
  /** Names the group's button. Defaults to `label`. */
  accessibilityLabel?: string;
}

interface BarChartProps {
  groups: readonly BarGroup[];
  colors: readonly AccountColor[];
  accessibilityLabel: string;
  selectedIndex?: number;
  onSelect?: (index: number) => void;
  height?: number;
}

const UNSELECTED_OPACITY = 0.6;

export function BarChart({
  groups,
  colors: barColors,
  accessibilityLabel,
  selectedIndex,
  onSelect,
  height = 190,
}: BarChartProps): ReactElement {
  const { colors, palette } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const valuesByGroup = groups.map(({ values }) => values);
  const frame = useChartFrame(valuesByGroup.flat(), width, height);
  const { plot } = frame;
  const columnWidth = (plot.right - plot.left) / Math.max(groups.length, 1);
  const getColumnLeft = (index: number): number => plot.left + index * columnWidth;
  const doLabelsFit = groups.every(
    ({ label }) => estimateTextWidth(label, AXIS_FONT_SIZE) <= columnWidth,
  );

  return (
    <View>
      <ChartCanvas accessibilityLabel={accessibilityLabel} height={height} onLayout={handleLayout}>
        {columnWidth > 0 && (
          <>
            {selectedIndex !== undefined && groups[selectedIndex] && (
              <View
                style={[
                  styles.selection,
                  {
                    left: getColumnLeft(selectedIndex),
                    width: columnWidth,
                    backgroundColor: colors.primaryTint,
                  },
                ]}
              />
            )}
            <ChartGrid frame={frame} />
            <Svg width={width} height={height} style={styles.bars}>
              {layOutBars(valuesByGroup, frame).map((bars, groupIndex) => (
                <G
                  key={groupIndex}
                  opacity={
                    selectedIndex === undefined || groupIndex === selectedIndex
                      ? 1
                      : UNSELECTED_OPACITY
                  }
                >
                  {bars.map((bar, index) => (
                    <Path
                      key={index}
                      d={createBarPath(bar)}
                      fill={palette[barColors[index] ?? 'slate']}
                    />
                  ))}
                </G>
              ))}
            </Svg>
            {groups.map(({ label }, index) => (
              <ChartLabel
                key={index}
                box={{ left: getColumnLeft(index), top: plot.bottom + 5, width: columnWidth }}
                color={index === selectedIndex ? 'primaryText' : 'textMuted'}
                weight={index === selectedIndex ? 'bold' : 'medium'}
              >
                {doLabelsFit ? label : label.charAt(0).toUpperCase()}
              </ChartLabel>
            ))}
          </>
        )}
      </ChartCanvas>
      {onSelect && (
        <View style={[styles.targets, { left: plot.left }]}>
          {groups.map((group, index) => (
            <AppPressable
              key={index}
              role="button"
              accessibilityLabel={group.accessibilityLabel ?? group.label}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.target}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { position: 'absolute', top: 2, bottom: 0, borderRadius: radii.small },
  bars: { position: 'absolute' },
  targets: { position: 'absolute', top: 0, bottom: 0, right: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
