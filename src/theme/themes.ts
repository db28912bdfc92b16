import { COLORS, PALETTES, type Colors, type ColorScheme, type Palette } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  palette: Palette;
  /** Values of the `boxShadow` style. */
  shadows: { card: string | undefined; floating: string };
  /** The opacity of a palette colour behind an icon of the same colour. */
  tintOpacity: number;
}

const FLOATING_SHADOW = '0 10px 18px rgba(0, 0, 0, 0.2)';

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: COLORS.light,
    palette: PALETTES.light,
    shadows: { card: '0 2px 10px rgba(0, 0, 0, 0.05)', floating: FLOATING_SHADOW },
    tintOpacity: 0.13,
  },
  dark: {
    colorScheme: 'dark',
    colors: COLORS.dark,
    palette: PALETTES.dark,
    shadows: { card: undefined, floating: FLOATING_SHADOW },
    tintOpacity: 0.18,
  },
};
