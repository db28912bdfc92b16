import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type AppTextProps, AppText } from '../AppText';
import { type LabelBox, LABEL_HEIGHT } from './lineGeometry';

/** Text at a fixed position. It does not scale, because the chart's label is the text alternative. */
export function ChartLabel({
  box,
  style,
  ...textProps
}: AppTextProps & { box: LabelBox }): ReactElement {
  const { left, top, width } = box;
  return (
    <AppText
      variant="caption2"
      color="textMuted"
      align="center"
      allowFontScaling={false}
      {...textProps}
      style={[styles.label, { left, top, width }, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
});
