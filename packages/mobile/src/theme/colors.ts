// Colour tokens for the light scheme, the dark scheme and the hero card.

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  page: '#FCFCFC',
  card: '#FFFFFF',
  fill: '#F2F2F7',
  divider: '#E3E3E8',
  thumb: '#FFFFFF',
  handle: '#C7C7CC',
  fieldBorder: '#8A8A8F',
  text: '#111114',
  secondary: '#6A6A6A',
  accent: '#0761E0',
  onAccent: '#FFFFFF',
  accentTint: '#EBF3FE',
  good: '#256B29',
  goodTint: '#EAF5EB',
  error: '#C62828',
  errorTint: '#FDEEEE',
  hero: '#15161A',
  heroRim: '#15161A',
  floatingRim: '#FFFFFF',
  rangeBand: '#D3E4FC',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(8, 8, 10, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#1C1C1E',
  card: '#2C2C2E',
  fill: '#2C2C2E',
  divider: '#3A3A3C',
  thumb: '#505054',
  handle: '#5A5A5E',
  fieldBorder: '#8A8A8F',
  text: '#FFFFFF',
  secondary: '#AEAEB2',
  accent: '#6CB2FF',
  onAccent: '#06203F',
  accentTint: '#1F3047',
  good: '#86D992',
  goodTint: '#1D2F21',
  error: '#FF8A80',
  errorTint: '#3B2222',
  hero: '#08080A',
  heroRim: '#3A3A3C',
  floatingRim: '#505054',
  rangeBand: '#1F3047',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const schemeColors: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

function createHeroColors({ hero }: Colors): Colors {
  return { ...darkColors, page: hero, card: '#26272C', fill: '#26272C' };
}

/** The tokens inside a hero card, which is dark in both schemes. */
export const heroColors: Record<ColorScheme, Colors> = {
  light: createHeroColors(lightColors),
  dark: createHeroColors(darkColors),
};

/** The same in both schemes. */
export const waitColors = {
  short: { fill: '#2E7D32', text: '#FFFFFF' },
  medium: { fill: '#FFB300', text: '#111114' },
  long: { fill: '#C62828', text: '#FFFFFF' },
  none: { fill: '#6A6A6A', text: '#FFFFFF' },
} as const;

export const brandColors = {
  blue: '#0761E0',
  lightBlue: '#6CB2FF',
  navy: '#0A2A5E',
  amber: '#FFB300',
  white: '#FFFFFF',
} as const;
