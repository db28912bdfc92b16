/** Each weight is a family of its own, because Android does not select a loaded font by weight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

function createTypeStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacingRatio = 0,
): TypeStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing: fontSize * letterSpacingRatio,
  };
}

export const typography = {
  amountInput: createTypeStyle(56, 62, 'bold', -0.03),
  display: createTypeStyle(40, 46, 'bold', -0.03),
  displaySmall: createTypeStyle(34, 40, 'bold', -0.03),
  title1: createTypeStyle(28, 34, 'bold', -0.02),
  title2: createTypeStyle(20, 26, 'bold', -0.02),
  headline: createTypeStyle(17, 22, 'semibold', -0.02),
  body: createTypeStyle(15, 20, 'regular', -0.01),
  footnote: createTypeStyle(13, 18, 'regular'),
  caption: createTypeStyle(12, 16, 'regular'),
  caption2: createTypeStyle(11, 14, 'medium'),
};

export type TextVariant = keyof typeof typography;

/** WCAG asks for text that scales to 200%. */
export const MAX_FONT_SCALE = 2;
