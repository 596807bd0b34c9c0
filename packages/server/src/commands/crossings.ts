// Operator commands that correct a crossing's status, hours and throughput.

import {
  CROSSING_STATUSES,
  getThroughput,
  listedHoursSchema,
  VEHICLES,
  type CrossingStatus,
  type ListedHours,
  type Vehicle,
} from '@wayover/shared';
import { Argument, Option, type Command } from 'commander';
import { z } from 'zod';

import { SetupError } from '../config/setupError';
import {
  correctCrossing,
  MIN_THROUGHPUT_PAIR_COUNT,
  setThroughput,
  suggestThroughputs,
  type ThroughputSuggestion,
} from '../services/crossings/corrections';
import { createArgumentParser } from './argumentParser';
import type { ContextLoader } from './command';

const MIN_THROUGHPUT = 0.01;
const MAX_THROUGHPUT = 30;
const THROUGHPUT_UNIT = 'vehicles per lane per minute';

interface CorrectionOptions {
  status?: CrossingStatus;
  hours?: ListedHours;
  reset?: boolean;
}

const parseThroughput = createArgumentParser(
  z.union([
    z.literal('default'),
    z
      .string()
      .transform(text => Number(text.replace(',', '.')))
      .pipe(z.number().min(MIN_THROUGHPUT).max(MAX_THROUGHPUT)),
  ]),
  `${MIN_THROUGHPUT} to ${MAX_THROUGHPUT} ${THROUGHPUT_UNIT}, or "default"`
);

const parseHours = createArgumentParser(
  z
    .string()
    .transform(text => {
      const [, opensAt = '', closesAt = ''] =
        /^(\S+?) ?[-–] ?(\S+)$/.exec(text) ?? [];
      return {
        opensAt: opensAt.padStart(5, '0'),
        closesAt: closesAt.padStart(5, '0'),
      };
    })
    .pipe(listedHoursSchema)
    .refine(
      ({ opensAt, closesAt }) => opensAt !== closesAt && opensAt !== '24:00'
    ),
  'two different times, such as 07:00-19:00, or 00:00-24:00 for all day'
);

function describeSuggestion({
  vehicle,
  currentThroughput,
  pairCount,
  quartiles,
}: ThroughputSuggestion): string {
  const prefix = `${vehicle}: currently ${currentThroughput};`;
  if (!quartiles)
    return `${prefix} no suggestion from ${pairCount} paired readings (${MIN_THROUGHPUT_PAIR_COUNT} needed)`;
  const [lower, median, upper] = quartiles.map(value =>
    Number(value.toPrecision(2))
  );
  return `${prefix} ${pairCount} paired readings suggest ${median} (middle half ${lower} to ${upper})`;
}

export function registerCrossingCommands(
  program: Command,
  loadContext: ContextLoader
): void {
  program
    .command('correct-crossing <crossing>')
    .description(
      "correct a crossing's status or hours; deploys keep the correction"
    )
    .addOption(
      new Option('--status <status>', 'whether vehicles can cross').choices(
        CROSSING_STATUSES
      )
    )
    .option(
      '--hours <range>',
      "daily hours in the crossing's zone, such as 07:00-19:00",
      parseHours
    )
    .addOption(
      new Option('--reset', 'restore the shipped status and hours').conflicts([
        'status',
        'hours',
      ])
    )
    .action(async (crossingId: string, options: CorrectionOptions) => {
      if (Object.keys(options).length === 0)
        throw new SetupError('Pass --status, --hours or --reset.');
      const { name, status, hours, timeZone } = await correctCrossing(
        await loadContext(),
        crossingId,
        options.reset ? { status: null, hours: null } : options
      );
      const hoursText = hours
        ? `${hours.opensAt}-${hours.closesAt} (${timeZone})`
        : 'not listed';
      console.log(`${name}: status ${status}, hours ${hoursText}.`);
    });

  program
    .command('set-throughput <crossing>')
    .description('set the rate that converts later queue counts to minutes')
    .addArgument(new Argument('<vehicle>').choices(VEHICLES))
    .argument(
      '<throughput>',
      `${THROUGHPUT_UNIT}, or "default"`,
      parseThroughput
    )
    .action(
      async (
        crossingId: string,
        vehicle: Vehicle,
        throughput: number | 'default'
      ) => {
        const crossing = await setThroughput(
          await loadContext(),
          crossingId,
          vehicle,
          throughput === 'default' ? null : throughput
        );
        console.log(
          `${crossing.name}, ${vehicle}: ${getThroughput(crossing, vehicle)} ${THROUGHPUT_UNIT}.`
        );
      }
    );

  program
    .command('suggest-throughput <crossing>')
    .description(
      "show the throughput that a crossing's paired readings and reports imply"
    )
    .action(async (crossingId: string) => {
      const suggestions = await suggestThroughputs(
        await loadContext(),
        crossingId
      );
      console.log(`Throughput of ${crossingId}, in ${THROUGHPUT_UNIT}:`);
      for (const suggestion of suggestions)
        console.log(`  ${describeSuggestion(suggestion)}`);
    });
}
