// Decides whether a Schengen reminder is due.

import type { CalendarDate } from '../../contracts/primitives';
import type { SchengenStatus } from './status';

/** Reminders are sent from the first hour until the end hour, in the user's zone. */
export const REMINDER_FIRST_HOUR = 9;
export const REMINDER_END_HOUR = 20;

export interface ReminderState {
  lastSentOn: CalendarDate | null;
  /** Reset when the balance recovers or the user enters again. */
  wasRemindedOutside: boolean;
}

export function evaluateReminder(
  { left, isInside }: SchengenStatus,
  leadDays: number,
  state: ReminderState,
  today: CalendarDate
): { isDue: boolean; nextState: ReminderState } {
  const isLow = left <= leadDays;
  // `lastSentOn` lies after `today` if the user has since travelled west.
  const wasSentToday = state.lastSentOn !== null && state.lastSentOn >= today;
  const isDue =
    isLow && !wasSentToday && (isInside || !state.wasRemindedOutside);

  return {
    isDue,
    nextState: {
      lastSentOn: isDue ? today : state.lastSentOn,
      wasRemindedOutside:
        isLow && !isInside && (isDue || state.wasRemindedOutside),
    },
  };
}
