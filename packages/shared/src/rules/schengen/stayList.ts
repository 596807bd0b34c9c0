// Rules between the stays of one list: overlaps, repeated day trips, booked dates.

import type { CalendarDate } from '../../contracts/primitives';
import {
  MAX_STAY_NOTE_LENGTH,
  type Stay,
  type StayFields,
} from '../../contracts/stays';
import { addCalendarDays, countDaysBetween } from '../calendarDate';
import type { StayDates } from './dayLedger';

/** `id` is absent until the stay is saved. */
type CandidateStay = StayDates & { id?: string };

/** An unsaved stay, or an unsaved edit of the stay with `id` and `version`. */
export type StayDraft = StayFields &
  Partial<Pick<Stay, 'id' | 'version' | 'confirmedThrough'>>;

export const DEFAULT_STAY_FIELDS: Omit<StayFields, 'entryDate'> = {
  exitDate: null,
  entryCrossingId: null,
  exitCrossingId: null,
  note: '',
  hasPermit: false,
  source: 'manual',
};

/** Counts the entry and exit days too. An open stay runs through `today`. */
export function countStayDays(stay: StayDates, today: CalendarDate): number {
  const dayCount = countDaysBetween(stay.entryDate, stay.exitDate ?? today) + 1;
  return Math.max(0, dayCount);
}

/** Allows one day past `today`, since the border's zone may be ahead of the caller's. */
export function canHaveStarted(stay: StayDates, today: CalendarDate): boolean {
  return stay.entryDate <= addCalendarDays(today, 1);
}

/** Sorts latest first. An open stay precedes a day trip with the same entry. */
export function compareStays(first: StayDates, second: StayDates): number {
  if (first.entryDate !== second.entryDate)
    return first.entryDate > second.entryDate ? -1 : 1;
  if (first.exitDate === second.exitDate) return 0;
  if (!first.exitDate) return -1;
  return second.exitDate && first.exitDate > second.exitDate ? -1 : 1;
}

/** One stay may start on the day that another ends; any other shared day overlaps. */
export function findOverlappingStay<T extends CandidateStay>(
  stays: readonly T[],
  candidate: CandidateStay,
  today: CalendarDate
): T | undefined {
  return stays.find(
    stay =>
      stay.id !== candidate.id &&
      !endsBefore(stay, candidate, today) &&
      !endsBefore(candidate, stay, today)
  );
}

function endsBefore(
  earlier: StayDates,
  later: StayDates,
  today: CalendarDate
): boolean {
  if (earlier.exitDate) return earlier.exitDate <= later.entryDate;
  // Only a booked trip may follow an open stay.
  return (
    later.exitDate !== null &&
    later.entryDate > today &&
    later.entryDate > earlier.entryDate &&
    canHaveStarted(earlier, today)
  );
}

/** If `candidate` is a day trip, finds another day trip on its date. */
export function findSameDayTrip<T extends CandidateStay>(
  stays: readonly T[],
  { id, entryDate, exitDate }: CandidateStay
): T | undefined {
  if (entryDate !== exitDate) return undefined;
  return stays.find(
    stay =>
      stay.id !== id &&
      stay.entryDate === entryDate &&
      stay.exitDate === entryDate
  );
}

/** Keeps the first entry, the last exit and both notes. It is idempotent. */
export function mergeDayTrips<T extends StayFields>(
  first: T,
  second: StayFields
): T {
  const note = first.note.includes(second.note)
    ? first.note
    : `${first.note}\n${second.note}`.trim();
  return {
    ...first,
    entryCrossingId: first.entryCrossingId ?? second.entryCrossingId,
    exitCrossingId: second.exitCrossingId ?? first.exitCrossingId,
    hasPermit: first.hasPermit && second.hasPermit,
    note: Array.from(note).slice(0, MAX_STAY_NOTE_LENGTH).join(''),
  };
}

/** Compares what the user entered. */
export function haveSameStayFields(
  first: StayFields,
  second: StayFields
): boolean {
  return (
    first.entryDate === second.entryDate &&
    first.exitDate === second.exitDate &&
    first.entryCrossingId === second.entryCrossingId &&
    first.exitCrossingId === second.exitCrossingId &&
    first.note === second.note &&
    first.hasPermit === second.hasPermit
  );
}

export function hasBookedEntry(stay: Stay): boolean {
  return stay.entryDate > stay.confirmedThrough;
}

export function hasBookedExit(stay: Stay): boolean {
  return stay.exitDate !== null && stay.exitDate > stay.confirmedThrough;
}

/** Whether a booked entry or exit lies before `today` and is still unconfirmed. */
export function needsConfirmation(stay: Stay, today: CalendarDate): boolean {
  return [stay.entryDate, stay.exitDate].some(
    date => date !== null && date > stay.confirmedThrough && date < today
  );
}
