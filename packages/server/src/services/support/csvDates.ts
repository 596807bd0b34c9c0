// Parses date and timestamp cells of an imported file. A value that has two
// readings is refused with the option that settles it, never guessed.

import { tzOffset } from '@date-fns/tz';
import {
  calendarDateSchema,
  DAY_MS,
  MINUTE_MS,
  type CalendarDate,
} from '@wayover/shared';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { createCellError } from './csvCells';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface TimestampOptions {
  dateOrder?: DateOrder;
  /** The IANA zone of values that have no UTC offset. */
  timeZone?: string;
}

type DateParts = [year: string, month: string, day: string];

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const DOTTED_PATTERN = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4})\.?$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
const ORDER_EVIDENCE_PATTERN = /\b(\d\d?)[-/](\d\d?)[-/]\d{4}\b/g;
const MONTH_NAME_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
/** date-fns reads a two-digit year as the one nearest to this date. */
const TWO_DIGIT_YEAR_REFERENCE = new Date(2050, 0, 1);
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const MAX_TIMESTAMP_LENGTH = 60;
const TIMESTAMP_PATTERN =
  /^(.+?)(?:T|,? +)(\d\d?):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))? *([ap]m)? *(.*)$/i;
const UTC_OFFSET_PATTERN =
  /^(?:Z|UTC|GMT)?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;

/** Returns the order that the dates in `text` prove, such as dmy for 16/06/2026. */
export function inferDateOrder(text: string): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const [, first, second] of text.matchAll(ORDER_EVIDENCE_PATTERN)) {
    if (Number(first) > 12) orders.add('dmy');
    if (Number(second) > 12) orders.add('mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

function splitMonthNameDate(text: string): DateParts | undefined {
  const words = text.replace(/^\p{L}+, /u, '').replace(/[-/., ]+/g, ' ');
  const date = MONTH_NAME_FORMATS.map(pattern =>
    parse(words, pattern, TWO_DIGIT_YEAR_REFERENCE)
  ).find(isValid);
  return date && (format(date, 'yyyy M d').split(' ') as DateParts);
}

function splitDate(
  column: string,
  text: string,
  dateOrder?: DateOrder
): DateParts | undefined {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) return yearFirstMatch.slice(1) as DateParts;

  const dottedMatch = dateOrder !== 'mdy' && DOTTED_PATTERN.exec(text);
  if (dottedMatch) return dottedMatch.slice(1).reverse() as DateParts;

  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!first || !second || !year) return splitMonthNameDate(text);
  if (!dateOrder) {
    throw createCellError(
      column,
      text,
      'is ambiguous: the file does not show whether day or month comes first; pass --date-order dmy or mdy'
    );
  }
  const fullYear = year.padStart(4, '20');
  return dateOrder === 'dmy'
    ? [fullYear, second, first]
    : [fullYear, first, second];
}

function assertNotSerialDate(column: string, text: string): void {
  if (SERIAL_DATE_PATTERN.test(text))
    throw createCellError(
      column,
      text,
      'is a spreadsheet serial number; give the column a date format'
    );
}

export function parseDateCell(
  column: string,
  text: string,
  dateOrder?: DateOrder
): CalendarDate {
  assertNotSerialDate(column, text);
  const date = splitDate(column, text, dateOrder)
    ?.map(part => part.padStart(2, '0'))
    .join('-');
  const result = calendarDateSchema.safeParse(date);
  if (!result.success)
    throw createCellError(column, text, 'is not a date such as 2026-07-16');
  return result.data;
}

/** Returns no instant for a local time that a clock change skips, two for a repeated one. */
function findInstantsInZone(localTimeMs: number, timeZone: string): Date[] {
  const nearbyOffsets = [-DAY_MS, DAY_MS].map(shiftMs =>
    tzOffset(timeZone, new Date(localTimeMs + shiftMs))
  );
  return [...new Set(nearbyOffsets)].flatMap(offsetMinutes => {
    const instant = new Date(localTimeMs - offsetMinutes * MINUTE_MS);
    return tzOffset(timeZone, instant) === offsetMinutes ? [instant] : [];
  });
}

/** Returns undefined if `hour` is out of range. */
function convertTo24Hour(hour: number, meridiem?: string): number | undefined {
  if (!meridiem) return hour < 24 ? hour : undefined;
  if (hour < 1 || hour > 12) return undefined;
  return (hour % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0);
}

/** Returns undefined unless `text` is Z, UTC, GMT or a numeric offset. */
function parseOffsetMinutes(text: string): number | undefined {
  const match = UTC_OFFSET_PATTERN.exec(text);
  if (!match) return undefined;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function parseTimestampCell(
  column: string,
  text: string,
  { dateOrder, timeZone }: TimestampOptions
): Date {
  const createError = (problem: string): Error =>
    createCellError(column, text, problem);

  assertNotSerialDate(column, text);
  const match =
    text.length <= MAX_TIMESTAMP_LENGTH &&
    TIMESTAMP_PATTERN.exec(text.normalize('NFKC'));
  const [, dateText, hourText, minute, second = 0, meridiem, zoneText] =
    match || [];
  const hour = convertTo24Hour(Number(hourText), meridiem);
  if (!dateText || hour === undefined)
    throw createError('is not a date and time such as 2026-07-16T14:20:00Z');

  const localTimeMs =
    Date.parse(parseDateCell(column, dateText, dateOrder)) +
    Math.round((hour * 60 + Number(minute) + Number(second) / 60) * MINUTE_MS);

  if (zoneText) {
    const offsetMinutes = parseOffsetMinutes(zoneText);
    if (offsetMinutes === undefined)
      throw createError(
        'has an ambiguous time zone; write Z or an offset such as +02:00'
      );
    return new Date(localTimeMs - offsetMinutes * MINUTE_MS);
  }
  if (!timeZone)
    throw createError(
      'has no time zone; pass --time-zone, such as UTC or Europe/Zagreb'
    );

  const [instant, repeatedInstant] = findInstantsInZone(localTimeMs, timeZone);
  if (!instant)
    throw createError(`does not exist in ${timeZone}: the clocks went forward`);
  if (repeatedInstant)
    throw createError(
      `is ambiguous in ${timeZone}: the clocks went back; add its UTC offset`
    );
  return instant;
}
