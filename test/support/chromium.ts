// Finds and launches the machine's own Chromium. No browser is downloaded.

import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { SetupError } from '../../packages/server/src/config/setupError';

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const DEFAULT_INSTALL_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  chromium.executablePath(),
];
// Replaces Playwright's own list. The first five start extra renderers for each
// context, and the rest use the network.
const DISABLED_FEATURES = [
  'InitialWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  'DialMediaRouteProvider',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
];

export function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env) {
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new SetupError(`CHROMIUM_PATH names no file: ${CHROMIUM_PATH}`);
  }

  const executablePath = PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name))
    )
    .concat(DEFAULT_INSTALL_PATHS)
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new SetupError(
    'Chromium was not found. Install it (sudo apt-get install chromium) or set CHROMIUM_PATH.'
  );
}

export function launchChromium(extraArguments: string[] = []) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // Hinting would change the width of text from what a phone lays out.
      '--font-render-hinting=none',
      ...extraArguments,
    ],
  });
}
