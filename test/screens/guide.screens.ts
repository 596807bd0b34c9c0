// The list of countries, each tab of Country Detail, and the Converter.

import {
  chooseOption,
  openAccountRow,
  openCountry,
  openTab,
  pressButton,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';

const { captureFlow } = setUpScreenshots({ hasSampleData: false });

const TABS = ['Fuel', 'Vignette', 'Rules', 'Customs'];
/** The most products, the longest name, miles and pounds, and the fewest facts. */
const EDGE_COUNTRIES = {
  ro: 'Romania',
  ba: 'Bosnia and Herzegovina',
  gb: 'United Kingdom',
  xk: 'Kosovo',
};

captureFlow('countries', {}, async ({ page, capture }) => {
  await openTab(page, 'Guide');
  await capture('countries');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('qqq');
  await capture('countries-no-match', STATE_VARIANTS);
});

captureFlow('country', {}, async ({ page, capture }) => {
  await openCountry(page, 'Hungary');
  for (const tab of TABS) {
    await openTab(page, tab);
    await capture(`country-${tab.toLowerCase()}`);
    await capture(`country-${tab.toLowerCase()}-tall`, TALL_VARIANTS);
  }
  await openTab(page, 'Fuel');
  await chooseOption(page, /^CNG/);
  await capture('country-no-price', STATE_VARIANTS);
});

for (const [code, name] of Object.entries(EDGE_COUNTRIES)) {
  captureFlow(name, {}, async ({ page, capture }) => {
    await openCountry(page, name);
    for (const tab of TABS) {
      await openTab(page, tab);
      await capture(`country-${code}-${tab.toLowerCase()}`, TALL_VARIANTS);
    }
  });
}

for (const [state, fault] of [
  ['loading', 'holdRoute'],
  ['failing', 'failRoute'],
]) {
  captureFlow(
    `guide with its download ${state}`,
    { beforeLoad: faults => faults[fault]('/v1/{countries,rates}') },
    async ({ page, capture }) => {
      await openTab(page, 'Guide');
      await capture(`countries-${state}`, STATE_VARIANTS);
      await openCountry(page, 'Türkiye');
      await capture(`country-${state}`, STATE_VARIANTS);
    }
  );
}

captureFlow('converter', {}, async ({ page, capture }) => {
  await openTab(page, 'Guide');
  await pressButton(page, /^Converter/);
  await capture('converter');
  await capture('converter-tall', TALL_VARIANTS);
  await page.getByLabel('Amount').fill('1.2.3,4,');
  await capture('converter-invalid', STATE_VARIANTS);

  await pressButton(page, /^To:/);
  await capture('currencies');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill('qqq');
  await capture('currencies-no-match', STATE_VARIANTS);
  await sheet.getByRole('searchbox').fill('BAM');
  await pressButton(sheet, /BAM/);
  await page.getByLabel('Amount').fill('987654321.99');
  await capture('converter-longest');
});

captureFlow('a currency without a rate', {}, async ({ page, capture }) => {
  await openAccountRow(page, 'Home currency');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill('JPY');
  await pressButton(sheet, /JPY/);
  await openTab(page, 'Guide');
  await pressButton(page, /^Converter/);
  await capture('converter-no-rate', STATE_VARIANTS);
  await pressButton(page, 'Back');
  await openCountry(page, 'Hungary');
  await capture('country-no-rate', STATE_VARIANTS);
});
