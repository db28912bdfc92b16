import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { MAX_FONT_SCALE, typography, useLayout, type ColorToken, type TextVariant } from '../theme';
import { type AppTextProps, AppText } from './AppText';
import { estimateTextWidth } from './estimateTextWidth';
import { useMeasuredWidth } from './useMeasuredWidth';

const MINOR_SCALE = 0.6;

interface FittedTextProps extends Pick<AppTextProps, 'color' | 'weight' | 'align'> {
  text: string;
  /** A smaller, muted suffix, such as the cents. */
  minorText?: string;
  minorColor?: ColorToken;
  variant: TextVariant;
}

/** One line that shrinks to the width of its parent, which must not take its width from it. */
export function FittedText({
  text,
  minorText = '',
  minorColor = 'textMuted',
  variant,
  ...textProps
}: FittedTextProps): ReactElement {
  const { fontScale } = useLayout();
  const [availableWidth, handleLayout] = useMeasuredWidth();
  const { fontSize, lineHeight, letterSpacing } = typography[variant];
  const naturalWidth = estimateFittedWidth(variant, text, minorText);
  const scale =
    availableWidth > 0 ? Math.min(fontScale, MAX_FONT_SCALE, availableWidth / naturalWidth) : 1;

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <AppText
        {...textProps}
        variant={variant}
        allowFontScaling={false}
        style={{
          fontSize: fontSize * scale,
          lineHeight: lineHeight * Math.max(scale, 1),
          letterSpacing: letterSpacing * scale,
        }}
      >
        {text}
        {minorText ? (
          <MinorText color={minorColor} fontSize={fontSize * scale * MINOR_SCALE}>
            {minorText}
          </MinorText>
        ) : null}
      </AppText>
    </View>
  );
}

/** The width, in points, below which a FittedText shrinks at a font scale of 1. */
export function estimateFittedWidth(variant: TextVariant, text: string, minorText = ''): number {
  const { fontSize } = typography[variant];
  return estimateTextWidth(text, fontSize) + estimateTextWidth(minorText, fontSize * MINOR_SCALE);
}

function MinorText({
  color,
  fontSize,
  children,
}: {
  color: ColorToken;
  fontSize: number;
  children: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Text allowFontScaling={false} style={[styles.minor, { color: colors[color], fontSize }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  minor: { letterSpacing: -0.3 },
});
