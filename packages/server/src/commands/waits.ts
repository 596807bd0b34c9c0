// Operator commands that import a file of waits and remove an imported source.

import {
  lanesOpenSchema,
  MAX_LANES_OPEN,
  timeZoneSchema,
} from '@wayover/shared';
import type { Command } from 'commander';
import { z } from 'zod';

import { SetupError } from '../config/setupError';
import { readCsvText } from '../services/support/csvTable';
import {
  importWaits,
  removeImportedWaits,
  type ImportOptions,
  type ImportResult,
} from '../services/waitImport/importWaits';
import { createArgumentParser } from './argumentParser';
import type { ContextLoader } from './command';
import { createDateOrderOption, createSourceOption } from './importOptions';

const parseLanes = createArgumentParser(
  z.coerce.number().pipe(lanesOpenSchema),
  `an integer from 1 to ${MAX_LANES_OPEN}`
);
const parseTimeZone = createArgumentParser(
  timeZoneSchema,
  'an IANA zone, such as UTC or Europe/Zagreb'
);

function printProgress(processedCount: number, totalCount: number): void {
  console.log(`Processed ${processedCount} of ${totalCount} rows`);
}

function printImportResult(
  { source, addedCount, existingCount, refusals }: ImportResult,
  requestedSource: string
): void {
  for (const { line, reason } of refusals)
    console.error(`Refused line ${line}: ${reason}`);
  if (addedCount + existingCount === 0) {
    const cause =
      refusals.length > 0
        ? 'every row was refused'
        : 'the file has no data rows';
    throw new SetupError(`Nothing was imported: ${cause}.`);
  }
  if (source !== requestedSource)
    console.log(
      `This file was first imported as "${source}" and keeps that source.`
    );
  console.log(
    `Done: ${addedCount} added, ${existingCount} already imported, ${refusals.length} refused.`
  );
}

export function registerWaitCommands(
  program: Command,
  loadContext: ContextLoader
): void {
  program
    .command('import-waits <file>')
    .description(
      'import waits and queue counts from a CSV file (docs/importing.md)'
    )
    .addOption(createSourceOption())
    .option(
      '--lanes <count>',
      'open lanes, for counts without lanesOpen',
      parseLanes
    )
    .option(
      '--time-zone <zone>',
      'the zone of times without a UTC offset',
      parseTimeZone
    )
    .addOption(createDateOrderOption())
    .action(async (filePath: string, options: ImportOptions) => {
      const text = await readCsvText(filePath);
      const result = await importWaits(await loadContext(), text, {
        ...options,
        onProgress: printProgress,
      });
      printImportResult(result, options.source);
    });

  program
    .command('remove-waits')
    .description('delete everything imported from one source')
    .addOption(createSourceOption('the name given to import-waits'))
    .action(async ({ source }: { source: string }) => {
      const removedCount = await removeImportedWaits(
        await loadContext(),
        source
      );
      console.log(`Removed ${removedCount} rows of "${source}".`);
    });
}
