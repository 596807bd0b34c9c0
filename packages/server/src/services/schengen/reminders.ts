// Enqueues the Schengen reminders that are due. A user's state and push commit
// together under the user's lock, so no process or restart repeats a reminder.

import { TZDate } from '@date-fns/tz';
import {
  addCalendarDays,
  evaluateReminder,
  findEarliestEntry,
  formatStayDay,
  getDateInZone,
  getSchengenStatus,
  isStayExtended,
  REMINDER_END_HOUR,
  REMINDER_FIRST_HOUR,
  type CalendarDate,
  type SchengenStatus,
  type StayDates,
} from '@wayover/shared';
import { set } from 'date-fns/set';

import type { ServiceContext } from '../../context';
import type { NewPush } from '../../db/pushes';
import {
  listReminderCandidateIds,
  listUserTimeZones,
  lockReminderCandidates,
  upsertReminderStates,
  type UserReminderState,
} from '../../db/reminders';
import { enqueuePushes } from '../push/outbox';
import { translate } from '../support/translate';

const BATCH_SIZE = 200;

export async function enqueueDueReminders(
  context: ServiceContext
): Promise<void> {
  const now = context.clock.now();
  for (const timeZone of await listUserTimeZones(context.db)) {
    const localNow = new TZDate(now, timeZone);
    const hour = localNow.getHours();
    if (hour < REMINDER_FIRST_HOUR || hour >= REMINDER_END_HOUR) continue;

    const today = getDateInZone(now, timeZone);
    const endOfDaytime = set(localNow, {
      hours: REMINDER_END_HOUR,
      minutes: 0,
    });
    const expiresAt = new Date(endOfDaytime.getTime());
    const userIds = await listReminderCandidateIds(context.db, timeZone, today);
    for (let offset = 0; offset < userIds.length; offset += BATCH_SIZE) {
      const batch = userIds.slice(offset, offset + BATCH_SIZE);
      await remindUsers(context, batch, today, expiresAt);
    }
  }
}

function remindUsers(
  context: ServiceContext,
  userIds: string[],
  today: CalendarDate,
  expiresAt: Date
): Promise<void> {
  return context.db.transaction(async trx => {
    const pushes: NewPush[] = [];
    const changedStates: UserReminderState[] = [];

    for (const candidate of await lockReminderCandidates(trx, userIds)) {
      const { userId, leadDays, stays, ...state } = candidate;
      const status = getSchengenStatus(stays, today);
      const { isDue, nextState } = evaluateReminder(
        status,
        leadDays,
        state,
        today
      );

      if (isDue || nextState.wasRemindedOutside !== state.wasRemindedOutside)
        changedStates.push({ userId, ...nextState });
      if (isDue)
        pushes.push({
          userIds: [userId],
          title: composeTitle(status),
          body: composeBody(status, stays, today),
          data: { kind: 'schengen-reminder' },
          expiresAt,
        });
    }

    await upsertReminderStates(trx, changedStates);
    await enqueuePushes(context, trx, pushes);
  });
}

function composeTitle({ left, daysOverLimit }: SchengenStatus): string {
  return daysOverLimit > 0
    ? translate('schengen.reminder.overstayTitle', { count: daysOverLimit })
    : translate('schengen.reminder.title', { count: left });
}

function composeBody(
  status: SchengenStatus,
  stays: StayDates[],
  today: CalendarDate
): string {
  const { left, lastLegalDay, nextFreeDay } = status;
  if (lastLegalDay) {
    const date = formatStayDay(translate, lastLegalDay, today);
    if (lastLegalDay < today)
      return translate('schengen.reminder.overstay', { date });
    return isStayExtended(status, today)
      ? translate('schengen.reminder.insideExtended', { date })
      : translate('schengen.reminder.inside', { date });
  }
  if (left > 0 && nextFreeDay) {
    const date = formatStayDay(translate, nextFreeDay, today);
    return translate('schengen.reminder.outside', { date });
  }
  const tomorrow = addCalendarDays(today, 1);
  const entryDate = findEarliestEntry(stays, 1, tomorrow, today);
  return translate('schengen.reminder.outsideWithNoDays', {
    date: formatStayDay(translate, entryDate, today),
  });
}
