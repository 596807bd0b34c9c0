// Decides which incoming rates or fuel prices replace the stored ones. Seeding,
// feeds and operator imports all write through here.

import {
  countDaysBetween,
  getDateInZone,
  type CalendarDate,
  type Rate,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { listRates, type FigureOrigin, type Stored } from '../../db/guide';
import type { Figure, FigureTable } from './figureTables';
import { runGuideTransaction } from './guideTransaction';

// The allowed change grows with the stored figure's age, so that a real change
// is not rejected forever.
const CHANGE_FACTOR_GROWTH_PER_DAY = 0.1 / 30;
const CHANGE_FACTOR_CEILING = 3;

export interface StoreOptions {
  origin: FigureOrigin;
  /** Skips the comparison with the stored value. */
  allowJump?: boolean;
}

export interface StoreResult {
  savedCount: number;
  /** One message per rejected figure. */
  rejections: string[];
}

interface ValidationInput<T extends Figure> extends StoreOptions {
  table: FigureTable<T>;
  rates: Rate[];
  today: CalendarDate;
}

/** True when `stored` takes precedence, or `figure` adds nothing to it. */
function shouldSkipFigure<T extends Figure>(
  figure: T,
  stored: Stored<T>,
  origin: FigureOrigin
): boolean {
  if (origin === 'operator') return false;
  if (stored.origin === 'operator')
    return origin === 'release' || figure.date <= stored.date;

  const fields = Object.keys(figure) as (keyof T)[];
  if (fields.every(field => figure[field] === stored[field])) return true;
  if (origin === 'feed') return false;
  // A release may amend its own figure of the same date, but not a feed's.
  return stored.origin === 'feed'
    ? figure.date <= stored.date
    : figure.date < stored.date;
}

function findRejectionReason<T extends Figure>(
  figure: T,
  stored: T | undefined,
  { table, rates, today, origin, allowJump }: ValidationInput<T>
): string | null {
  if (origin === 'release') return null;
  // `today` is the UTC date, and a publisher's zone can be a day ahead of it.
  if (countDaysBetween(today, figure.date) > 1)
    return `the date ${figure.date} is in the future`;

  const valueText = table.formatValue(figure);
  const value = table.getComparableValue(figure, rates);
  if (value === null) return `no rate is stored to convert ${valueText}`;
  const [minValue, maxValue] = table.valueRange;
  if (value < minValue || value > maxValue)
    return `${valueText} is outside the plausible range`;

  if (!stored) return null;
  const elapsedDays = countDaysBetween(stored.date, figure.date);
  if (elapsedDays < 0)
    return `the date ${figure.date} is older than the stored ${stored.date}`;

  const storedValue = table.getComparableValue(stored, rates) ?? value;
  const changeFactor = Math.max(value / storedValue, storedValue / value);
  const maxChangeFactor = Math.min(
    table.maxChangeFactor + elapsedDays * CHANGE_FACTOR_GROWTH_PER_DAY,
    CHANGE_FACTOR_CEILING
  );
  return changeFactor > maxChangeFactor && !allowJump
    ? `the jump from ${table.formatValue(stored)} to ${valueText} is implausible`
    : null;
}

/** An operator's batch is atomic: one rejection saves none of its figures. */
export function storeFigures<T extends Figure>(
  context: ServiceContext,
  table: FigureTable<T>,
  figures: T[],
  options: StoreOptions
): Promise<StoreResult> {
  const { origin } = options;
  const today = getDateInZone(context.clock.now(), 'UTC');

  return runGuideTransaction(context, async trx => {
    const validation = {
      ...options,
      table,
      today,
      rates: await listRates(trx),
    };
    const storedFigures = await table.listFigures(trx);
    const storedByKey = new Map(
      storedFigures.map(stored => [table.getKey(stored), stored])
    );
    const seenKeys = new Set<string>();
    const accepted: Stored<T>[] = [];
    const rejections: string[] = [];

    for (const figure of figures) {
      const key = table.getKey(figure);
      const stored = storedByKey.get(key);
      if (stored && shouldSkipFigure(figure, stored, origin)) continue;

      const reason = seenKeys.has(key)
        ? 'it is listed more than once'
        : findRejectionReason(figure, stored, validation);
      seenKeys.add(key);
      if (reason) rejections.push(`${key}: ${reason}`);
      else accepted.push({ ...figure, origin });
    }

    const isAborted = origin === 'operator' && rejections.length > 0;
    if (isAborted || accepted.length === 0)
      return { savedCount: 0, rejections };
    await table.upsertFigures(trx, accepted);
    return { savedCount: accepted.length, rejections };
  });
}
