import { describe, expect, it } from 'vitest';

import { completeAsDayTrip, getBorderEvent, proposeStayChange } from '..';
import { createStay } from './support';

const TODAY = '2027-07-16';

function getEvent(countryA, countryB, direction, overrides = {}) {
  const { timeZone = 'Europe/Budapest', crossedAt = `${TODAY}T10:00:00Z` } =
    overrides;
  const crossing = { id: 'crossing', countryA, countryB, timeZone };
  return getBorderEvent({ crossing, direction, crossedAt });
}

function getProposal(type, stays, date = TODAY) {
  const event = { type, date, crossingId: 'hu-rs-roszke' };
  return proposeStayChange(stays, event, TODAY);
}

function createBookedTrip(entry, exit, confirmedThrough = '2027-01-01') {
  return createStay(entry, exit, { confirmedThrough });
}

describe('a reported crossing', () => {
  it.each(['HR', 'RO', 'BG'])('from Serbia into %s is an entry', country => {
    expect(getEvent(country, 'RS', 'BtoA').type).toBe('entry');
  });

  it('from Bulgaria into Türkiye is an exit', () => {
    expect(getEvent('BG', 'TR', 'AtoB').type).toBe('exit');
  });

  it.each([
    ['HU', 'RO'],
    ['AL', 'XK'],
  ])('between %s and %s is neither', (countryA, countryB) => {
    expect(getEvent(countryA, countryB, 'AtoB')).toBeNull();
  });

  it('follows membership on its date', () => {
    const getGibraltarEvent = crossedAt =>
      getEvent('ES', 'GI', 'AtoB', { crossedAt });
    expect(getGibraltarEvent('2026-07-14T10:00:00Z').type).toBe('exit');
    expect(getGibraltarEvent('2026-07-15T10:00:00Z')).toBeNull();
  });

  it('takes its date in the zone of the Schengen side', () => {
    const event = getEvent('GR', 'MK', 'BtoA', {
      timeZone: 'Europe/Athens',
      crossedAt: '2027-07-16T21:30:00Z',
    });
    expect(event.date).toBe('2027-07-17');
  });

  it('into Andorra is marked as seldom recorded', () => {
    expect(getEvent('ES', 'AD', 'AtoB').isSeldomRecorded).toBe(true);
  });
});

describe('an entry', () => {
  it('opens a stay', () => {
    expect(getProposal('entry', [])).toMatchObject({
      type: 'open',
      draft: {
        entryDate: TODAY,
        exitDate: null,
        entryCrossingId: 'hu-rs-roszke',
        source: 'report',
      },
    });
  });

  it('opens a stay after a day trip on the same date', () => {
    expect(getProposal('entry', [createStay(TODAY, TODAY)]).type).toBe('open');
  });

  it('asks for the exit of a stay that is still open', () => {
    const stay = createStay('2027-07-01');
    expect(getProposal('entry', [stay])).toEqual({
      type: 'askPreviousExit',
      stay,
    });
  });

  it('changes nothing when a stay opened on the same date', () => {
    expect(getProposal('entry', [createStay(TODAY)]).type).toBe(
      'alreadyLogged'
    );
  });

  it('asks for its exit when later stays exist', () => {
    const stays = [createStay('2027-07-10', '2027-07-12')];
    expect(getProposal('entry', stays, '2027-07-01').type).toBe('askExit');
  });

  it.each(['2027-07-14', TODAY, '2027-07-19'])(
    'amends a trip booked from %s',
    bookedEntry => {
      const trip = createBookedTrip(bookedEntry, '2027-07-30');
      expect(getProposal('entry', [trip])).toMatchObject({
        type: 'amendBooking',
        draft: { id: trip.id, entryDate: TODAY, exitDate: '2027-07-30' },
      });
    }
  );

  it('leaves a trip booked for next month alone', () => {
    const trip = createBookedTrip('2027-08-16', '2027-08-30');
    expect(getProposal('entry', [trip]).type).toBe('open');
  });
});

describe('an exit', () => {
  it('closes the open stay', () => {
    const stay = createStay('2027-07-01');
    expect(getProposal('exit', [stay])).toMatchObject({
      type: 'close',
      draft: { id: stay.id, exitDate: TODAY, exitCrossingId: 'hu-rs-roszke' },
      absorbedTrips: [],
    });
  });

  it('absorbs a booked trip that the open stay ran into', () => {
    const trip = createBookedTrip('2027-07-12', '2027-07-20');
    const proposal = getProposal('exit', [createStay('2027-07-01'), trip]);
    expect(proposal.absorbedTrips).toEqual([trip]);
  });

  it.each(['2027-07-05', '2027-07-25'])(
    'amends a trip booked until %s',
    bookedExit => {
      const trip = createBookedTrip('2027-07-01', bookedExit, '2027-07-01');
      expect(getProposal('exit', [trip])).toMatchObject({
        type: 'amendBooking',
        draft: { id: trip.id, entryDate: '2027-07-01', exitDate: TODAY },
      });
    }
  );

  it('changes nothing after an exit on the same date', () => {
    const stays = [createStay('2027-07-01', TODAY)];
    expect(getProposal('exit', stays).type).toBe('alreadyLogged');
  });

  it('asks for the entry when no stay is open', () => {
    const stays = [createStay('2027-07-01', '2027-07-15')];
    expect(getProposal('exit', stays)).toMatchObject({
      type: 'askEntry',
      draft: { exitDate: TODAY },
    });
  });
});

describe('completing a stay as a day trip', () => {
  it('puts a missed exit on the entry date', () => {
    const proposal = getProposal('entry', [createStay('2027-07-14')]);
    expect(completeAsDayTrip(proposal)).toMatchObject({
      entryDate: '2027-07-14',
      exitDate: '2027-07-14',
    });
  });

  it('puts a missed entry on the exit date', () => {
    expect(completeAsDayTrip(getProposal('exit', []))).toMatchObject({
      entryDate: TODAY,
      exitDate: TODAY,
    });
  });

  it('is not offered for a trip with a booked exit', () => {
    const trip = createBookedTrip('2027-07-01', '2027-07-30', '2027-07-01');
    expect(completeAsDayTrip(getProposal('entry', [trip]))).toBeNull();
  });
});
