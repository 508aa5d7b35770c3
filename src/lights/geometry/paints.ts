/** Daylight colours of the vessel models. */
export const PAINTS = {
  white: '#F3F4F1',
  sail: '#FBF7EC',
  steel: '#A9B3BB',
  wire: '#56616B',
  glass: '#12283A',
  black: '#14171B',
  navy: '#1B3556',
  blue: '#1F62A8',
  green: '#1F6650',
  red: '#C9302A',
  rust: '#8C3B2B',
  orange: '#F0701E',
  ochre: '#DDA83A',
  teak: '#B98E5F',
  sand: '#C9B184',
  deck: '#5E6C68',
} as const;
