import { AVATAR_COLORS, COLORS, PALETTES, TONES, type ColorToken } from './colors';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function combineTokens(foregrounds: ColorToken[], backgrounds: ColorToken[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const textPairs = [
  ...combineTokens(
    ['text', 'textMuted', 'primaryText', 'positive', 'warning', 'error'],
    ['background', 'surface', 'surfaceMuted', 'primaryTint'],
  ),
  ...combineTokens(
    [
      'onHeader',
      'onHeaderMuted',
      'onHeaderPositive',
      'onHeaderAccent',
      'onHeaderWarning',
      'onHeaderError',
    ],
    ['header', 'headerControl', 'tabBar', 'snackbar'],
  ),
  ...combineTokens(['text'], ['positiveTint', 'warningTint', 'errorTint']),
  ...combineTokens(['onPrimary'], ['primary']),
  ...combineTokens(['textMuted'], ['border']),
  ...Object.values(TONES),
];

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  const colors = COLORS[colorScheme];

  it('has a contrast of 4.5:1 for all text', () => {
    const failingPairs = textPairs.filter(
      ({ foreground, background }) =>
        calculateContrast(colors[foreground], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  it('has a contrast of 3:1 for outlines and chart colours', () => {
    const graphicColors = [colors.outline, ...Object.values(PALETTES[colorScheme])];
    expect(graphicColors.filter((color) => calculateContrast(color, colors.surface) < 3)).toEqual(
      [],
    );
  });
});

it.each(AVATAR_COLORS)('has a contrast of 4.5:1 for initials on $background', (pair) => {
  expect(calculateContrast(pair.foreground, pair.background)).toBeGreaterThanOrEqual(4.5);
});
