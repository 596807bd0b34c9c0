// The themes, window sizes and text sizes in which a screen is captured.

import path from 'node:path';

import type { AppDriver } from '../appDriver';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };
const TALL_PHONE = { ...PHONE, height: 1800 };
const TALL_SMALL_PHONE = { ...SMALL_PHONE, height: 1800 };

export const VARIANTS = {
  light: { colorScheme: 'light', viewport: PHONE, fontScale: 1 },
  dark: { colorScheme: 'dark', viewport: PHONE, fontScale: 1 },
  smallDark: { colorScheme: 'dark', viewport: SMALL_PHONE, fontScale: 1 },
  smallLight: { colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 1 },
  smallLargeText: {
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    fontScale: 1.5,
  },
  largeText: { colorScheme: 'light', viewport: PHONE, fontScale: 2 },
  tablet: { colorScheme: 'light', viewport: TABLET, fontScale: 1 },
  tall: { colorScheme: 'light', viewport: TALL_PHONE, fontScale: 1 },
  tallSmallDark: {
    colorScheme: 'dark',
    viewport: TALL_SMALL_PHONE,
    fontScale: 1,
  },
  tallLargeText: {
    colorScheme: 'light',
    viewport: TALL_SMALL_PHONE,
    fontScale: 1.5,
  },
} as const;

export type VariantName = keyof typeof VARIANTS;

export const DEFAULT_VARIANTS: VariantName[] = [
  'light',
  'dark',
  'smallDark',
  'smallLight',
  'smallLargeText',
  'largeText',
  'tablet',
];

/** Enough for a further state of a screen that is captured in full elsewhere. */
export const STATE_VARIANTS: VariantName[] = [
  'light',
  'smallDark',
  'smallLargeText',
];

/** Windows that show the part of a screen that a phone scrolls to. */
export const TALL_VARIANTS: VariantName[] = [
  'tall',
  'tallSmallDark',
  'tallLargeText',
];

/** Changes the running app, as a rotation or a system setting would. */
export async function applyVariant(app: AppDriver, name: VariantName) {
  const { colorScheme, viewport, fontScale } = VARIANTS[name];
  const { page } = app;
  if (!(await page.evaluate('"setTextScale" in window')))
    await page.addScriptTag({
      path: path.join(import.meta.dirname, 'textScale.js'),
    });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await app.setFontScale(fontScale);
  await page.evaluate(`setTextScale(${fontScale})`);
}
