// Parses a file of waits into typed rows. It needs no database.

import {
  DIRECTIONS,
  MAX_CARS_QUEUEING,
  MAX_LANES_OPEN,
  MAX_WAIT_MINUTES,
  roundHalfUp,
  VEHICLES,
  type Series,
} from '@wayover/shared';

import {
  createCellError,
  parseDecimalCell,
  parseKeywordCell,
} from '../support/csvCells';
import {
  inferDateOrder,
  parseTimestampCell,
  type TimestampOptions,
} from '../support/csvDates';
import {
  parseCsvTable,
  RowError,
  type CsvCells,
  type CsvTable,
} from '../support/csvTable';

const COLUMNS = {
  required: ['crossing', 'direction', 'vehicle', 'observedAt'],
  optional: ['minutes', 'carsQueueing', 'lanesOpen'],
} as const;
/** "1,200" and "1.200" are 1200 in some locales and 1.2 in others. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9][.,]\d{3}$/;
/** A count is whole, so "1,500" can only be 1500. "1,000" can still be 1. */
const GROUPED_COUNT_PATTERN = /^([1-9])[.,](?!000)(\d{3})$/;
const MINUTES_UNIT_PATTERN = /(?<=\d) ?min(ute)?s?\.?$/i;

type WaitCells = CsvCells<(typeof COLUMNS)[keyof typeof COLUMNS][number]>;

type Measurement =
  | { kind: 'report'; minutes: number }
  | { kind: 'reading'; carsQueueing: number; lanesOpen: number };

export type WaitFileRow = Series &
  Measurement & { line: number; observedAt: Date };

export interface WaitFileOptions extends TimestampOptions {
  /** The `lanesOpen` of counts that have none. */
  lanes?: number;
}

function parseQuantity(
  column: string,
  text: string,
  min: number,
  max: number
): number {
  if (AMBIGUOUS_NUMBER_PATTERN.test(text))
    throw createCellError(
      column,
      text,
      'is ambiguous; write it without a thousands separator'
    );
  const value = parseDecimalCell(column, text);
  if (value < min || value > max)
    throw createCellError(column, text, `is outside ${min} to ${max}`);
  return value;
}

function parseCount(
  column: string,
  text: string,
  min: number,
  max: number
): number {
  const digits = text.replace(GROUPED_COUNT_PATTERN, '$1$2');
  const count = parseQuantity(column, digits, min, max);
  if (!Number.isInteger(count))
    throw createCellError(column, text, 'is not a whole number');
  return count;
}

/** A row with both `minutes` and `carsQueueing` is a report. */
function parseMeasurement(
  cells: WaitCells,
  defaultLanes?: number
): Measurement {
  if (cells.minutes) {
    const text = cells.minutes.replace(MINUTES_UNIT_PATTERN, '');
    const minutes = parseQuantity('minutes', text, 0, MAX_WAIT_MINUTES);
    return { kind: 'report', minutes: roundHalfUp(minutes) };
  }
  if (!cells.carsQueueing)
    throw new RowError('neither minutes nor carsQueueing has a value');

  const carsQueueing = parseCount(
    'carsQueueing',
    cells.carsQueueing,
    0,
    MAX_CARS_QUEUEING
  );
  const lanesOpen = cells.lanesOpen
    ? parseCount('lanesOpen', cells.lanesOpen, 1, MAX_LANES_OPEN)
    : defaultLanes;
  if (lanesOpen === undefined)
    throw new RowError('lanesOpen is empty; pass --lanes to set a default');
  return { kind: 'reading', carsQueueing, lanesOpen };
}

export function parseWaitFile(
  text: string,
  { lanes, timeZone, dateOrder = inferDateOrder(text) }: WaitFileOptions = {}
): CsvTable<WaitFileRow> {
  return parseCsvTable(text, COLUMNS, (cells, line) => ({
    line,
    crossingId: cells.crossing.toLowerCase(),
    direction: parseKeywordCell('direction', cells.direction, DIRECTIONS),
    vehicle: parseKeywordCell('vehicle', cells.vehicle, VEHICLES),
    observedAt: parseTimestampCell('observedAt', cells.observedAt, {
      dateOrder,
      timeZone,
    }),
    ...parseMeasurement(cells, lanes),
  }));
}
