// The palette of the onboarding illustrations: day in the light scheme and
// night in the dark one.

import { brandColors } from './colors';
import { useScheme } from './ColorSchemeProvider';

const dayColors = {
  ...brandColors,
  sky: '#DEEBFD',
  onSky: '#0A2A5E',
  sun: '#FFB300',
  halo: 'rgba(255, 255, 255, 0.42)',
  cloud: '#FFFFFF',
  farHill: '#B5D2FA',
  nearHill: '#84B3F5',
  verge: '#4E92EE',
  foliage: '#3A84E9',
  road: '#0A2A5E',
  shadow: '#061A3C',
  tyre: '#04122B',
  shade: '#D3E4FC',
  red: '#C62828',
};

const nightColors: typeof dayColors = {
  ...dayColors,
  sky: '#101D36',
  onSky: '#FFFFFF',
  sun: '#FFE6A8',
  halo: 'rgba(255, 255, 255, 0.05)',
  cloud: '#24385E',
  farHill: '#1B3A6E',
  nearHill: '#24509A',
  verge: '#2F69C4',
  road: '#0A2148',
};

export const illustrationColors = { light: dayColors, dark: nightColors };

export function useIllustrationColors(): typeof dayColors {
  return illustrationColors[useScheme()];
}
