// Vitest global setup: builds the preview once for all journey files.

import type { TestProject } from 'vitest/node';

import { findChromium } from './chromium';
import { buildPreview } from './previewServer';

export default async function providePreviewBuild(project: TestProject) {
  // Throws before the build if Chromium is missing.
  findChromium();
  const build = await buildPreview(process.env.PREVIEW_BUILD);
  project.provide('previewBuildDirectory', build.directory);
  return build.remove;
}
