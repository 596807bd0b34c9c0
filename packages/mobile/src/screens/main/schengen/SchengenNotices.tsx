// What needs the user's attention on Schengen Home: conflicts between devices,
// booked trips whose dates have passed, and reminders that cannot be shown.

import {
  addCalendarDays,
  findOverlappingStay,
  needsConfirmation,
  type CalendarDate,
  type Crossing,
  type Stay,
} from '@wayover/shared';
import type { ReactElement } from 'react';

import { BookingCheckCard } from '../../../components/schengen/BookingCheckCard';
import { ConflictCard } from '../../../components/schengen/ConflictCard';
import { useStayActions } from '../../../hooks/schengen/useStayActions';
import { useStayConflicts } from '../../../hooks/schengen/useStayConflicts';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

interface SchengenNoticesProps {
  stays: Stay[];
  crossingsById: ReadonlyMap<string, Crossing>;
  today: CalendarDate;
}

export function SchengenNotices({
  stays,
  crossingsById,
  today,
}: SchengenNoticesProps): ReactElement {
  const navigation = useStackNavigation();
  const { conflicts, keepLocal, keepRemote } = useStayConflicts(stays);
  const { saveStay, deleteStay } = useStayActions(stays);
  const bookedTrip = stays.find(stay => needsConfirmation(stay, today));

  function editTrip(trip: Stay): void {
    navigation.navigate('StayEditor', { stayId: trip.id });
  }

  function confirmTrip(trip: Stay): void {
    // An open stay may have run into the trip since it was booked.
    if (findOverlappingStay(stays, trip, today)) editTrip(trip);
    else saveStay({ ...trip, confirmedThrough: addCalendarDays(today, -1) });
  }

  return (
    <>
      {conflicts.map(conflict => (
        <ConflictCard
          key={conflict.mutation.stay.id}
          conflict={conflict}
          crossingsById={crossingsById}
          today={today}
          onKeepLocal={() => keepLocal(conflict)}
          onKeepRemote={() => keepRemote(conflict)}
        />
      ))}
      {bookedTrip && (
        <BookingCheckCard
          stay={bookedTrip}
          today={today}
          onConfirm={() => confirmTrip(bookedTrip)}
          onEdit={() => editTrip(bookedTrip)}
          onDelete={() => deleteStay(bookedTrip)}
        />
      )}
      {stays.length > 0 && <ReminderPermissionBanner />}
    </>
  );
}
