// Runs a scripted flow on sample data in light and dark, at 390 and 320 points,
// and saves its screenshots with one contact sheet per capture.

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { beforeAll, test } from 'vitest';

import { startSampleData } from '../../dev/sample-data';
import type { AppDriver, AppOptions } from './appDriver';
import { setUpJourney } from './journey';

const OUTPUT_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../.local/screenshots'
);
const MAX_STABILITY_ATTEMPTS = 6;
const STABILITY_INTERVAL_MS = 250;
const DEFAULT_VARIANTS: AppOptions[] = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
];

type Flow = (
  app: AppDriver & { capture(name: string): Promise<void> }
) => Promise<void>;

/** Repeats the screenshot until two in a row are equal. */
async function takeStableScreenshot(page: Page, filePath: string) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt++) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

async function saveContactSheet(name: string, images: Buffer[]) {
  const join = { across: images.length, shim: 16, background: '#8A8A8F' };
  const sheet = images.length > 1 ? sharp(images, { join }) : sharp(images[0]);
  await sheet.png().toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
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
    {
      variants = DEFAULT_VARIANTS,
      ...options
    }: AppOptions & { variants?: AppOptions[] },
    flow: Flow
  ) {
    test(title, async () => {
      const imagesByName = new Map<string, Buffer[]>();
      for (const variant of variants) {
        const app = await journey.openApp({
          hasSystemBars: true,
          ...options,
          ...variant,
        });
        const capture = async (name: string) => {
          const fileName = `${name}-${variant.colorScheme ?? 'light'}-${app.page.viewportSize().width}.png`;
          const image = await takeStableScreenshot(
            app.page,
            path.join(OUTPUT_DIRECTORY, 'single', fileName)
          );
          imagesByName.set(name, [...(imagesByName.get(name) ?? []), image]);
          await saveContactSheet(name, imagesByName.get(name));
        };
        try {
          await flow({ ...app, capture });
        } catch (error) {
          await capture('failure');
          throw error;
        }
        await app.close();
      }
    });
  }

  return { journey, captureFlow };
}
