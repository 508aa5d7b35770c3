export const PALETTE = {
  day: '#DCEBFB',
  night: '#0A1830',
  water: '#6FA8E0',
  planWater: '#A9CBEF',
  land: '#E9DDB8',
  ink: '#0E1A2B',
  secondary: '#44526A',
  steel: '#8394AC',
  nightText: '#F1F5FB',
  nightSecondary: '#A9B8CE',
  blue: '#0B5FCC',
  red: '#D92D2D',
  green: '#1E9E5A',
  yellow: '#FFD21F',
  black: '#14181F',
  white: '#FFFFFF',
} as const;

export type PaintColour = 'black' | 'white' | 'red' | 'green' | 'yellow' | 'blue';

/** Lights are brighter than paint of the same name, because they are drawn on a night background. */
export const LIGHT_PALETTE = {
  white: '#FFFFFF',
  red: '#FF3B3B',
  green: '#25DB78',
  yellow: '#FFD21F',
  blue: '#3D8BFF',
} as const;

export type LightColour = keyof typeof LIGHT_PALETTE;
