// Runs a scripted flow on sample data. Each capture saves the screen's variants
// as one contact sheet, and scans it with axe in both themes.

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { startSampleData } from '../../../dev/sample-data';
import type { AppDriver, AppOptions } from '../appDriver';
import { setUpJourney } from '../journey';
import { applyVariant, DEFAULT_VARIANTS, type VariantName } from './variants';

const OUTPUT_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../.local/screenshots'
);
const MAX_STABILITY_ATTEMPTS = 10;
const STABILITY_INTERVAL_MS = 150;
const SCANNED_VARIANTS: VariantName[] = ['light', 'dark', 'tall'];

export interface CaptureDriver extends AppDriver {
  capture(name: string, variants?: VariantName[]): Promise<void>;
}

/** Repeats the screenshot until two in a row are equal. */
async function takeStableScreenshot(page: Page, fileName: string) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt++) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'single', fileName),
      animations: 'disabled',
    });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

/** The sheet is as high as its first screenshot. */
async function saveContactSheet(name: string, screenshots: Buffer[]) {
  const gap = 16;
  const { height } = await sharp(screenshots[0]).metadata();
  const tiles = [];
  let left = 0;
  for (const screenshot of screenshots) {
    const { data, info } = await sharp(screenshot)
      .resize({ height, withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    tiles.push({ input: data, left, top: 0 });
    left += info.width + gap;
  }
  await sharp({
    create: {
      width: left - gap,
      height,
      channels: 3,
      background: '#8A8A8F',
    },
  })
    .composite(tiles)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

async function captureVariants(
  app: AppDriver,
  name: string,
  variants = DEFAULT_VARIANTS
) {
  const screenshots = [];
  for (const variant of variants) {
    await applyVariant(app, variant);
    const label = `${name}-${variant}`;
    screenshots.push(await takeStableScreenshot(app.page, `${label}.png`));
    if (SCANNED_VARIANTS.includes(variant))
      expect.soft(await app.findAccessibilityViolations(), label).toEqual([]);
  }
  await applyVariant(app, 'light');
  await saveContactSheet(name, screenshots);
}

/** `now` holds the clock; the default is a Friday afternoon in July. */
export function setUpScreenshots({
  now = '2027-07-16T12:20:00Z',
  hasSampleData = true,
} = {}) {
  const journey = setUpJourney({ now }, { hasBaseMap: true });

  beforeAll(async () => {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    if (!hasSampleData) return;
    const stopSampleData = await startSampleData(journey.server.context);
    stopSampleData();
  });

  function captureFlow(
    title: string,
    options: AppOptions,
    flow: (app: CaptureDriver) => Promise<void>
  ) {
    test(title, async () => {
      const app = await journey.openApp({ hasSystemBars: true, ...options });
      // The base map is drawn when the page is idle.
      if (options.skipOnboarding !== false)
        await app.page.locator('canvas').waitFor({ state: 'attached' });
      try {
        await flow({
          ...app,
          capture: (name, variants) => captureVariants(app, name, variants),
        });
      } catch (error) {
        await takeStableScreenshot(app.page, `failure-${title}.png`);
        throw error;
      }
    });
  }

  return { journey, captureFlow };
}
