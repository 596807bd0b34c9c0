// Copies the flags that the app shows from circle-flags into one JSON asset.
// Run `npx tsx scripts/generateFlags.ts` after adding a country or a currency.

import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { englishMessages } from '@wayover/shared';

const SOURCE_DIRECTORY = 'node_modules/circle-flags';
const OUTPUT_DIRECTORY = 'packages/mobile/src/assets/flags';
const CURRENCY_REGION_CODES =
  'EU US CA AU NZ JP CN IN IL AE BR MX ZA KR SG AM AZ KZ AR DZ HK ID MY PH SA TH TN'.split(
    ' '
  );

function readFlag(code: string): string {
  return readFileSync(
    `${SOURCE_DIRECTORY}/flags/${code.toLowerCase()}.svg`,
    'utf8'
  ).trim();
}

/** `Flag` clips with a border radius, which is cheaper to draw than an SVG mask. */
function removeCircleMask(svg: string): string {
  return svg
    .replace(/<mask id="a">.*?<\/mask>/, '')
    .replace(' mask="url(#a)"', '');
}

const codes = [
  ...Object.keys(englishMessages.countries),
  ...CURRENCY_REGION_CODES,
].sort();
const flags = Object.fromEntries(
  codes.map(code => [code, removeCircleMask(readFlag(code))])
);

writeFileSync(
  `${OUTPUT_DIRECTORY}/flags.json`,
  `${JSON.stringify(flags, null, 2)}\n`
);
copyFileSync(
  `${SOURCE_DIRECTORY}/LICENSE.md`,
  `${OUTPUT_DIRECTORY}/LICENSE.md`
);
