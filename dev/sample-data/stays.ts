// Invented Schengen stays: a holidaymaker's few, and a commuter's thousands.

import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  DEFAULT_STAY_FIELDS,
  getDateInZone,
  type CalendarDate,
} from '@wayover/shared';

import type { Database } from '../../packages/server/src/db/connection';
import { getLastChangeNumber } from '../../packages/server/src/db/stays';
import { findOrCreateUser } from '../../packages/server/src/db/users';
import { saveStay } from '../../packages/server/src/services/schengen/stays';
import type { DevContext } from '../context';

const TRAVELLER_EMAIL = 'subscriber@example.com';
const SAMPLE_TRIPS = [
  { entryOffset: -145, exitOffset: -136, crossingId: 'hu-rs-roszke' },
  { entryOffset: -91, exitOffset: -64, crossingId: 'hu-rs-tompa' },
  { entryOffset: -49, exitOffset: -39, crossingId: 'hr-rs-bajakovo' },
  { entryOffset: -8, exitOffset: null, crossingId: 'hu-rs-roszke' },
];

/** Does nothing if the preview's subscriber has ever had a stay. */
export async function loadSampleStays(context: DevContext): Promise<void> {
  const now = context.clock.now();
  const user = await findOrCreateUser(context.db, TRAVELLER_EMAIL, now);
  if ((await getLastChangeNumber(context.db, user.id)) > 0) return;

  const today = getDateInZone(now, user.timeZone);
  for (const { entryOffset, exitOffset, crossingId } of SAMPLE_TRIPS) {
    await saveStay(context, user.id, randomUUID(), {
      ...DEFAULT_STAY_FIELDS,
      source: 'report',
      entryDate: addCalendarDays(today, entryOffset),
      entryCrossingId: crossingId,
      ...(exitOffset !== null && {
        exitDate: addCalendarDays(today, exitOffset),
        exitCrossingId: crossingId,
      }),
    });
  }
}

/** Gives a user without stays a day trip on every third day before `endDate`. */
export async function insertCommuterStays(
  db: Database,
  userId: string,
  stayCount: number,
  endDate: CalendarDate
): Promise<void> {
  await db.raw(
    `INSERT INTO stays (id, version, user_id, change_number,
                        entry_date, exit_date, confirmed_through,
                        entry_crossing_id, exit_crossing_id, note, has_permit, source)
     SELECT gen_random_uuid(), gen_random_uuid(), :userId, number, day, day, day,
            'hu-rs-roszke', 'hu-rs-roszke', '', false, 'report'
     FROM generate_series(1, :stayCount) number,
          LATERAL (SELECT :endDate::date - 3 * number AS day) days`,
    { userId, stayCount, endDate }
  );
}
