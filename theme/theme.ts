const lightColors = {
  background: '#F3F6FA',
  surface: '#FFFFFF',
  fill: '#E7EDF4',
  border: '#DFE6EE',
  text: '#0B1F33',
  textMuted: '#586A7D',
  primary: '#0A62B5',
  onPrimary: '#FFFFFF',
  accent: '#B83D1A',
  success: '#0B7550',
  warning: '#8F5A00',
  danger: '#C22E24',
  star: '#F2A413',
  mapWater: '#CFE5F5',
  mapLand: '#F7F4EC',
  mapBorder: '#E2DCCD',
  /** Text over the ocean scene, photos and video, which are dark in both themes. */
  onImage: '#FFFFFF',
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  background: '#07131F',
  surface: '#102234',
  fill: '#1A3047',
  border: '#1F374F',
  text: '#EEF4FA',
  textMuted: '#97ABBF',
  primary: '#62B3FF',
  onPrimary: '#07131F',
  accent: '#FF9470',
  success: '#4BD6A0',
  warning: '#F5BC55',
  danger: '#FF8479',
  star: '#F2A413',
  mapWater: '#0A1D30',
  mapLand: '#1D3247',
  mapBorder: '#2C455E',
  onImage: '#FFFFFF',
};

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorRole, string>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {scheme: 'light', colors: lightColors},
  dark: {scheme: 'dark', colors: darkColors},
};

export const resolveTheme = (
  preference: ThemePreference,
  systemScheme: string | null | undefined,
): Theme => {
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? themes.dark : themes.light;
};

/** Returns a `#RRGGBB` colour at 10% opacity, as a background for content of that colour. */
export const getTint = (color: string): string => `${color}1A`;

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const radii = {input: 14, card: 18, hero: 22, pill: 999} as const;
