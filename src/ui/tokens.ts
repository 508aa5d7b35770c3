import type { TextStyle } from 'react-native';

const fixedColors = {
  level1: '#F2A93B',
  level2: '#5AA2F2',
  level3: '#1E9E5A',
  brandStart: '#0B2545',
  brandEnd: '#12457F',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C5D8F2',
  onBrandAccent: '#7DBBFF',
  onBrandHighlight: '#FFC566',
  onBrandTrack: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(3, 8, 16, 0.6)',
};

const lightColors = {
  ...fixedColors,
  background: '#F2F4F8',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  text: '#0E1A2B',
  textSecondary: '#566378',
  border: '#DFE4EC',
  track: '#E6EAF1',
  level0: '#C9D1DE',
  primary: '#0B5FCC',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEFC',
  correct: '#14753F',
  correctContainer: '#E1F4E8',
  incorrect: '#C22B2B',
  incorrectContainer: '#FCE8E7',
  highlight: '#8F5600',
  highlightContainer: '#FFF2D6',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#07101D',
  surface: '#121F32',
  surfaceRaised: '#3A4C66',
  text: '#F1F5FB',
  textSecondary: '#9BAAC0',
  border: '#24354D',
  track: '#1E2E45',
  level0: '#3A4C66',
  primary: '#6BB0FF',
  onPrimary: '#06182E',
  primaryContainer: '#142E50',
  correct: '#55D38C',
  correctContainer: '#0F3323',
  incorrect: '#FF8079',
  incorrectContainer: '#3D1A1D',
  highlight: '#FFC566',
  highlightContainer: '#33270F',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** A foreground role that has a matching container role, such as `correct` and `correctContainer`. */
export type Tone = 'primary' | 'correct' | 'incorrect' | 'highlight';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 12, answer: 16, card: 20, hero: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

/** The SVG images in the content bundle use the same family names. */
export const fontFamily = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;

export const typography = {
  title: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  heading: { fontFamily: fontFamily.semiBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.35 },
  body: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 23, letterSpacing: -0.25 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.25 },
  answer: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  secondary: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  secondaryStrong: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
} satisfies Record<string, TextStyle>;
