// Turns a reported crossing into a proposed change to the user's stays.

import type { CalendarDate, Direction } from '../../contracts/primitives';
import type { Stay } from '../../contracts/stays';
import { addCalendarDays, getDateInZone } from '../calendarDate';
import { getRouteCountries } from '../crossings/directions';
import { isSchengenCountry } from './membership';
import {
  compareStays,
  DEFAULT_STAY_FIELDS,
  findOverlappingStay,
  hasBookedEntry,
  hasBookedExit,
  type StayDraft,
} from './stayList';

/** A crossing at most this many days outside a booked trip belongs to it. */
const BOOKING_TOLERANCE_DAYS = 7;
const ANDORRA = 'AD';

export interface BorderEvent {
  type: 'entry' | 'exit';
  date: CalendarDate;
  crossingId: string;
  /** Officers seldom record an exit to Andorra. */
  isSeldomRecorded: boolean;
}

export interface ReportedCrossing {
  crossing: {
    id: string;
    countryA: string;
    countryB: string;
    /** The zone of side A, which is the Schengen side of an external crossing. */
    timeZone: string;
  };
  direction: Direction;
  crossedAt: Date | number | string;
}

export type StayProposal =
  /** The date already counts through `stay`. */
  | { type: 'alreadyLogged'; stay: Stay }
  | { type: 'open'; draft: StayDraft }
  /** `absorbedTrips` are booked trips that the open stay ran into. */
  | { type: 'close'; draft: StayDraft; absorbedTrips: Stay[] }
  | { type: 'amendBooking'; draft: StayDraft; bookedTrip: Stay }
  /** `stay` needs its exit before the entry can be logged. */
  | { type: 'askPreviousExit'; stay: Stay }
  /** Later stays exist, so `draft` cannot remain open. */
  | { type: 'askExit'; draft: StayDraft }
  | { type: 'askEntry'; draft: Omit<StayDraft, 'entryDate'> };

/** Returns null unless exactly one side is in Schengen on the date of the crossing. */
export function getBorderEvent({
  crossing,
  direction,
  crossedAt,
}: ReportedCrossing): BorderEvent | null {
  const { id, countryA, countryB, timeZone } = crossing;
  const date = getDateInZone(crossedAt, timeZone);
  if (isSchengenCountry(countryA, date) === isSchengenCountry(countryB, date))
    return null;

  const { destination } = getRouteCountries(crossing, direction);
  return {
    type: isSchengenCountry(destination, date) ? 'entry' : 'exit',
    date,
    crossingId: id,
    isSeldomRecorded: countryA === ANDORRA || countryB === ANDORRA,
  };
}

export function proposeStayChange(
  stays: readonly Stay[],
  event: BorderEvent,
  today: CalendarDate
): StayProposal {
  const latestFirst = [...stays].sort(compareStays);
  return event.type === 'entry'
    ? proposeEntry(latestFirst, event, today)
    : proposeExit(latestFirst, event);
}

export function createEntryDraft({ date, crossingId }: BorderEvent): StayDraft {
  return {
    ...DEFAULT_STAY_FIELDS,
    entryDate: date,
    entryCrossingId: crossingId,
    source: 'report',
  };
}

/** Returns the stay that lacks a date as a day trip, or null if no date is missing. */
export function completeAsDayTrip(proposal: StayProposal): StayDraft | null {
  if (proposal.type === 'askPreviousExit' && proposal.stay.exitDate === null)
    return { ...proposal.stay, exitDate: proposal.stay.entryDate };
  if (proposal.type === 'askEntry' && proposal.draft.exitDate !== null)
    return { ...proposal.draft, entryDate: proposal.draft.exitDate };
  return null;
}

function proposeEntry(
  latestFirst: readonly Stay[],
  event: BorderEvent,
  today: CalendarDate
): StayProposal {
  const { date, crossingId } = event;
  const coveringStay = latestFirst.find(
    stay =>
      stay.entryDate <= date &&
      (!stay.exitDate || (stay.exitDate > date && !hasBookedEntry(stay)))
  );
  if (coveringStay) {
    const isExitMissing =
      coveringStay.entryDate < date &&
      (!coveringStay.exitDate || hasBookedExit(coveringStay));
    return {
      type: isExitMissing ? 'askPreviousExit' : 'alreadyLogged',
      stay: coveringStay,
    };
  }

  const latestBookedEntry = addCalendarDays(date, BOOKING_TOLERANCE_DAYS);
  const bookedTrip = latestFirst
    .filter(stay => stay.exitDate !== null && stay.exitDate >= date)
    .filter(stay => hasBookedEntry(stay) && stay.entryDate <= latestBookedEntry)
    .at(-1);
  if (bookedTrip) {
    const draft = {
      ...bookedTrip,
      entryDate: date,
      entryCrossingId: crossingId,
      confirmedThrough: date,
    };
    if (!findOverlappingStay(latestFirst, draft, today))
      return { type: 'amendBooking', draft, bookedTrip };
  }

  const draft = createEntryDraft(event);
  const laterStay = findOverlappingStay(latestFirst, draft, today);
  return { type: laterStay ? 'askExit' : 'open', draft };
}

function proposeExit(
  latestFirst: readonly Stay[],
  { date, crossingId }: BorderEvent
): StayProposal {
  const exitFields = { exitDate: date, exitCrossingId: crossingId };
  const startedStays = latestFirst.filter(stay => stay.entryDate <= date);

  const openStay = startedStays.find(stay => !stay.exitDate);
  if (openStay) {
    return {
      type: 'close',
      draft: { ...openStay, ...exitFields, confirmedThrough: date },
      absorbedTrips: startedStays.filter(
        stay => stay.entryDate > openStay.entryDate && stay.entryDate < date
      ),
    };
  }

  const [lastStay] = startedStays;
  if (lastStay?.exitDate) {
    const earliestBookedExit = addCalendarDays(date, -BOOKING_TOLERANCE_DAYS);
    const isSameTrip =
      !hasBookedEntry(lastStay) || lastStay.exitDate >= earliestBookedExit;
    if (hasBookedExit(lastStay) && isSameTrip) {
      const draft = { ...lastStay, ...exitFields, confirmedThrough: date };
      return { type: 'amendBooking', draft, bookedTrip: lastStay };
    }
    if (lastStay.exitDate >= date)
      return { type: 'alreadyLogged', stay: lastStay };
  }

  return {
    type: 'askEntry',
    draft: { ...DEFAULT_STAY_FIELDS, ...exitFields, source: 'report' },
  };
}
