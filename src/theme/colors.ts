import type { AccountColor } from '../domain/accounts';

export type ColorScheme = 'light' | 'dark';

const commonColors = {
  primary: '#0868F0',
  onPrimary: '#FFFFFF',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#AEB2BD',
  onHeaderPositive: '#5ADB8B',
  onHeaderAccent: '#6FB0FF',
  onHeaderWarning: '#FFC266',
  onHeaderError: '#FF8F8F',
  tabBar: '#000000',
  tabBarBorder: '#3A3D46',
  snackbar: '#2B2D34',
  scrim: '#00000099',
};

const lightColors = {
  ...commonColors,
  background: '#F3F4F8',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEEF3',
  border: '#E4E6EC',
  /** Field borders and chevrons. Its contrast is too low for text. */
  outline: '#868B98',
  text: '#16171B',
  textMuted: '#5D6270',
  primaryText: '#075BD4',
  primaryTint: '#E6F0FE',
  positive: '#0B7539',
  positiveTint: '#E2F5E9',
  warning: '#8A4E00',
  warningTint: '#FFF1D9',
  error: '#C0242B',
  errorTint: '#FDEAEA',
  header: '#17181C',
  headerControl: '#2B2D34',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

const darkColors: Colors = {
  ...commonColors,
  background: '#131418',
  surface: '#1F2127',
  surfaceMuted: '#2B2D34',
  border: '#30333B',
  outline: '#7A8191',
  text: '#F5F6F8',
  textMuted: '#A6ABB7',
  primaryText: '#7AB6FF',
  primaryTint: '#172C4B',
  positive: '#5ADB8B',
  positiveTint: '#173324',
  warning: '#FFC266',
  warningTint: '#392B14',
  error: '#FF8F8F',
  errorTint: '#3F1D20',
  header: '#000000',
  headerControl: '#1F2127',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** For charts and icons, never for text. */
export type Palette = Record<AccountColor, string>;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    blue: '#0868F0',
    orange: '#D9620A',
    pink: '#D6408B',
    violet: '#7A55E8',
    teal: '#0A8F9C',
    green: '#16964F',
    slate: '#7A8191',
    amber: '#B36B00',
  },
  dark: {
    blue: '#4D9BFF',
    orange: '#FF9A4D',
    pink: '#F777B6',
    violet: '#A78BFF',
    teal: '#35C4D1',
    green: '#3CCB78',
    slate: '#8F96A6',
    amber: '#FFC266',
  },
};

export interface ColorPair<Color> {
  foreground: Color;
  background: Color;
}

export type Tone = 'neutral' | 'info' | 'positive' | 'warning' | 'error';

export const TONES: Record<Tone, ColorPair<ColorToken>> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  info: { foreground: 'primaryText', background: 'primaryTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
};

export const AVATAR_COLORS = [
  { foreground: '#0646A5', background: '#CFE2FF' },
  { foreground: '#4527A0', background: '#E6DCFF' },
  { foreground: '#7A3500', background: '#FFE2CC' },
  { foreground: '#075C2D', background: '#D2F0DD' },
] as const;

/** `hexColor` is `#RRGGBB`; `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
