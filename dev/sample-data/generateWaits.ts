// Generates one series' sample inputs for one UTC day. Every value derives from
// a hash of the series, day and index, so generating again gives the same rows.

import { hash } from 'node:crypto';

import { tzOffset } from '@date-fns/tz';
import {
  DAY_MS,
  deriveReadingMinutes,
  fromDayNumber,
  getOpeningState,
  getSeriesKey,
  getThroughput,
  getWeekdayIndex,
  MAX_WAIT_MINUTES,
  MINUTE_MS,
} from '@wayover/shared';

import type { WaitProfile } from './waitProfiles';

const READING_SHARE = 0.3;
const MAX_READING_MINUTES = 300;
const DAY_DEVIATION = 0.18;
const INPUT_DEVIATION = 0.16;
/** From January: the winter holidays, Easter and the summer peak. */
const MONTH_MULTIPLIERS = [
  0.85, 0.6, 0.65, 0.95, 0.8, 1.05, 1.45, 1.65, 1.05, 0.75, 0.7, 1,
];

/** The `wait_inputs` columns that vary between sample rows. */
export interface SampleRow {
  id: string;
  kind: 'report' | 'reading';
  crossing_id: string;
  direction: string;
  vehicle: string;
  joined_at: Date;
  observed_at: Date;
  minutes: number;
  cars_queueing?: number;
  lanes_open?: number;
  throughput?: number;
}

/** Returns a generator of up to 16 uniform values in [0, 1). */
function createRandom(seed: string): () => number {
  const bytes = hash('sha512', seed, 'buffer');
  let index = 0;
  return () => bytes.readUInt32BE(4 * index++) / 2 ** 32;
}

/** The Box–Muller transform. */
function drawNormal(random: () => number): number {
  return (
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
  );
}

function convertToReading(report: SampleRow, profile: WaitProfile): SampleRow {
  const throughput = getThroughput(profile.crossing, profile.series.vehicle);
  const lanesOpen = profile.typicalMinutes > 30 ? 3 : 1;
  const carsQueueing = Math.round(report.minutes * lanesOpen * throughput);
  return {
    ...report,
    kind: 'reading',
    observed_at: report.joined_at,
    minutes: deriveReadingMinutes(carsQueueing, lanesOpen, throughput),
    cars_queueing: carsQueueing,
    lanes_open: lanesOpen,
    throughput,
  };
}

export function generateDayRows(
  profile: WaitProfile,
  dayNumber: number,
  rowCount: number
): SampleRow[] {
  if (rowCount === 0) return [];

  const { series, crossing } = profile;
  const seriesKey = getSeriesKey(series);
  const startMs = dayNumber * DAY_MS;
  const offsetMs = tzOffset(crossing.timeZone, new Date(startMs)) * MINUTE_MS;
  const startLevel = drawNormal(createRandom(`${seriesKey}/${dayNumber}`));
  const endLevel = drawNormal(createRandom(`${seriesKey}/${dayNumber + 1}`));

  return Array.from({ length: rowCount }, (_, index) => {
    const seed = `${seriesKey}/${dayNumber}/${index}`;
    const random = createRandom(seed);
    const dayFraction = random();
    const joinedMs = startMs + Math.floor(dayFraction * DAY_MS);
    const wallTime = new Date(joinedMs + offsetMs);
    const localDate = fromDayNumber(Math.floor(wallTime.getTime() / DAY_MS));
    const level = startLevel + dayFraction * (endLevel - startLevel);
    const minutes = Math.min(
      MAX_WAIT_MINUTES,
      Math.round(
        profile.typicalMinutes *
          profile.hourMultipliers[wallTime.getUTCHours()]! *
          profile.weekdayMultipliers[getWeekdayIndex(localDate)]! *
          MONTH_MULTIPLIERS[wallTime.getUTCMonth()]! *
          Math.exp(DAY_DEVIATION * level + INPUT_DEVIATION * drawNormal(random))
      )
    );
    const report: SampleRow = {
      id: hash('md5', seed),
      kind: 'report',
      crossing_id: series.crossingId,
      direction: series.direction,
      vehicle: series.vehicle,
      joined_at: new Date(joinedMs),
      observed_at: new Date(joinedMs + minutes * MINUTE_MS),
      minutes,
    };
    const isReading = random() < READING_SHARE && minutes < MAX_READING_MINUTES;
    return isReading ? convertToReading(report, profile) : report;
  }).filter(row => getOpeningState(crossing, row.joined_at) === 'open');
}
