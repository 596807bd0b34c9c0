// Operator commands that refresh, inspect and correct the road guide.

import { Argument, type Command } from 'commander';

import { SetupError } from '../config/setupError';
import type { ServiceContext } from '../context';
import {
  discardCountryCorrections,
  importCountryFacts,
} from '../services/guide/countryCorrections';
import { feeds } from '../services/guide/feeds';
import { getGuideStatus } from '../services/guide/guideStatus';
import {
  importFuelPrices,
  importRates,
  type FigureImportOptions,
} from '../services/guide/importFigures';
import {
  describeRefreshError,
  refreshFeed,
} from '../services/guide/refreshFeeds';
import { readCsvText } from '../services/support/csvTable';
import type { ContextLoader } from './command';
import { createDateOrderOption, createSourceOption } from './importOptions';

const FEED_NAMES = feeds.map(feed => feed.name);
const FIGURE_IMPORTS = [
  {
    usage: 'import-fuel-prices <file>',
    description: 'import fuel prices from a CSV file (docs/guide.md)',
    importFigures: importFuelPrices,
  },
  {
    usage: 'import-rates <file>',
    description: 'import exchange rates from a CSV file (docs/guide.md)',
    importFigures: importRates,
  },
];

/** Refreshes every feed when `feedNames` is empty. */
async function refreshNamedFeeds(
  context: ServiceContext,
  feedNames: string[]
): Promise<void> {
  let hasErrors = false;
  for (const feed of feeds) {
    if (feedNames.length > 0 && !feedNames.includes(feed.name)) continue;
    const result = await refreshFeed(context, feed);
    const error = describeRefreshError(result);
    console.log(
      `${feed.name}: ${result.savedCount} updated${error ? `; ${error}` : ''}`
    );
    if (error) hasErrors = true;
  }
  if (hasErrors)
    throw new SetupError(
      'Stored figures were kept wherever a download failed or a figure was rejected.'
    );
}

async function printGuideStatus(context: ServiceContext): Promise<void> {
  const { dataSets, feedStatuses, corrections } = await getGuideStatus(context);
  console.table(
    Object.fromEntries(dataSets.map(({ dataSet, ...ages }) => [dataSet, ages]))
  );
  for (const name of FEED_NAMES) {
    const status = feedStatuses.find(({ feed }) => feed === name);
    console.log(
      `${name}: last read ${status?.succeededAt?.toISOString() ?? 'never'}`
    );
    if (status?.error)
      console.log(`  ${status.attemptedAt.toISOString()}: ${status.error}`);
  }
  for (const { iso2, section, field, date, source } of corrections)
    console.log(`Corrected ${iso2} ${section}.${field} on ${date} (${source})`);
}

export function registerGuideCommands(
  program: Command,
  loadContext: ContextLoader
): void {
  program
    .command('refresh-guide')
    .description('download rates and fuel prices now')
    .addArgument(new Argument('[feeds...]', 'default: all').choices(FEED_NAMES))
    .action(async (feedNames: string[]) =>
      refreshNamedFeeds(await loadContext(), feedNames)
    );

  program
    .command('guide-status')
    .description('show the age of each guide data set, and the corrections')
    .action(async () => printGuideStatus(await loadContext()));

  for (const { usage, description, importFigures } of FIGURE_IMPORTS) {
    program
      .command(usage)
      .description(description)
      .addOption(createSourceOption())
      .addOption(createDateOrderOption())
      .option('--allow-jump', 'accept a large change from the stored figure')
      .action(async (filePath: string, options: FigureImportOptions) => {
        const text = await readCsvText(filePath);
        const lines = await importFigures(await loadContext(), text, options);
        console.log([...lines, `Imported ${lines.length}.`].join('\n'));
      });
  }

  program
    .command('import-country-facts <file>')
    .description('correct country facts from a JSON file (docs/guide.md)')
    .addOption(createSourceOption())
    .action(async (filePath: string, { source }: { source: string }) => {
      const text = await readCsvText(filePath);
      const fieldCount = await importCountryFacts(
        await loadContext(),
        text,
        source
      );
      console.log(`Fields corrected: ${fieldCount}.`);
    });

  program
    .command('discard-country-facts <country>')
    .description("restore a country's corrected facts to those of the release")
    .action(async (country: string) => {
      const fieldCount = await discardCountryCorrections(
        await loadContext(),
        country
      );
      console.log(`Fields restored: ${fieldCount}.`);
    });
}
