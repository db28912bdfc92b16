import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { COLUMN_GAP } from './useTableWidths';

/** Stands for a figure that does not exist, which differs from zero. */
export const NO_FIGURE = '—';

export interface Figure extends Pick<AppTextProps, 'color' | 'weight' | 'variant'> {
  text: string;
}

interface FigureLineProps {
  label?: string;
  figures: readonly Figure[];
  columnWidth: number;
}

/** Right-aligned columns. One that does not fit moves to the next line whole. */
export function FigureLine({ label, figures, columnWidth }: FigureLineProps): ReactElement {
  return (
    <View style={styles.line}>
      {label ? (
        <AppText variant="caption" color="textMuted" isTabular style={styles.label}>
          {label}
        </AppText>
      ) : null}
      {figures.map(({ text, ...textProps }, index) => (
        <AppText
          key={index}
          variant="footnote"
          align="right"
          isTabular
          {...textProps}
          style={{ minWidth: columnWidth }}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: COLUMN_GAP,
  },
  label: { flexGrow: 1 },
});
