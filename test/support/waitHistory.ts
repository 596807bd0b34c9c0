// Stores past waits through the operator's import.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wayover/shared';

import { importWaits } from '../../packages/server/src/services/waitImport/importWaits';
import { ROSZKE_INBOUND } from './waitInputs';

/** Each wait is `{joinedAt, minutes}`, and may override the series' fields. */
export function importHistory(context, waits, source = 'Archive') {
  const lines = waits.map(({ joinedAt, minutes, ...overrides }) => {
    const { crossingId, direction, vehicle } = {
      ...ROSZKE_INBOUND,
      ...overrides,
    };
    const observedAt = new Date(
      new Date(joinedAt).getTime() + minutes * MINUTE_MS
    );
    return [
      crossingId,
      direction,
      vehicle,
      observedAt.toISOString(),
      minutes,
    ].join();
  });
  const header = 'crossing,direction,vehicle,observedAt,minutes';
  return importWaits(context, [header, ...lines].join('\n'), { source });
}

/** Returns one wait per hour for `dayCount` days, the last one 3 h before `now`. */
export function buildHourlyWaits(now, dayCount, getMinutes, overrides = {}) {
  const startMs = new Date(now).getTime() - dayCount * DAY_MS - 2 * HOUR_MS;
  return Array.from({ length: dayCount * 24 }, (_, index) => {
    const joinedAt = new Date(startMs + index * HOUR_MS);
    return {
      joinedAt,
      minutes: getMinutes(joinedAt.getUTCHours()),
      ...overrides,
    };
  });
}
