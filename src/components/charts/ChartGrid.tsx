import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { ChartLabel } from './ChartLabel';
import { LABEL_HEIGHT } from './lineGeometry';
import { type ChartFrame, AXIS_LABEL_GAP, calculateValueAxis, layOutChartFrame } from './valueAxis';

export function useChartFrame(
  values: readonly number[],
  width: number,
  height: number,
): ChartFrame {
  const { currency, formatCompactAmount } = useFormatters();
  const axis = calculateValueAxis(values, 10 ** currency.exponent);
  return layOutChartFrame(axis, { width, height }, formatCompactAmount);
}

/** The gridlines and labels of the value axis. */
export function ChartGrid({ frame: { plot, ticks } }: { frame: ChartFrame }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {ticks.map(({ y, label, isZero }) => {
        const isAboveNegativeValues = isZero && y < plot.bottom;
        const backgroundColor = isAboveNegativeValues ? colors.outline : colors.border;
        return (
          <Fragment key={y}>
            <View style={[styles.gridline, { top: y, left: plot.left, backgroundColor }]} />
            <ChartLabel
              align="right"
              box={{ left: 0, top: y - LABEL_HEIGHT / 2, width: plot.left - AXIS_LABEL_GAP }}
            >
              {label}
            </ChartLabel>
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  gridline: { position: 'absolute', right: 0, height: 1 },
});
