import { heroColors, schemeColors, waitColors } from '../colors';
import { illustrationColors } from '../illustrationColors';
import { getContrastRatio } from './contrastRatio';

const TEXT_PAIRS = [
  ...['text', 'secondary', 'accent', 'good', 'error'].flatMap(foreground =>
    ['page', 'card', 'fill', 'accentTint', 'goodTint', 'errorTint'].map(
      background => [foreground, background]
    )
  ),
  ['onAccent', 'accent'],
  ['text', 'thumb'],
];

describe.each([
  ['light', schemeColors.light],
  ['dark', schemeColors.dark],
  ['light hero', heroColors.light],
  ['dark hero', heroColors.dark],
])('the %s tokens', (_name, colors) => {
  it.each(TEXT_PAIRS)(
    'give %s on %s at least 4.5:1',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background])
      ).toBeGreaterThanOrEqual(4.5);
    }
  );

  it('give a field border at least 3:1', () => {
    expect(
      getContrastRatio(colors.fieldBorder, colors.card)
    ).toBeGreaterThanOrEqual(3);
  });
});

it.each(Object.entries(waitColors))(
  'gives the %s wait pill at least 4.5:1',
  (_level, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  }
);

it.each(Object.entries(illustrationColors))(
  'gives text on the %s onboarding sky at least 4.5:1',
  (_scheme, { onSky, sky }) => {
    expect(getContrastRatio(onSky, sky)).toBeGreaterThanOrEqual(4.5);
  }
);

it('computes the WCAG ratio of 21:1 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});
