// Words for a proposal: what confirming it does, and the label of its button.

import type { BorderEvent, CalendarDate, StayProposal } from '@wayover/shared';

import { translate } from '../../i18n';
import { formatStayDates, formatStayDay } from './stayText';

export function describeProposal(
  proposal: StayProposal,
  today: CalendarDate
): string {
  switch (proposal.type) {
    case 'open':
    case 'askExit':
    case 'askEntry':
      return translate(`schengen.proposal.${proposal.type}`);
    case 'alreadyLogged':
      return translate('schengen.proposal.alreadyLogged', {
        dates: formatStayDates(proposal.stay, today),
      });
    case 'askPreviousExit':
      return translate('schengen.proposal.askPreviousExit', {
        date: formatStayDay(proposal.stay.entryDate, today),
      });
    case 'close':
      return [
        translate('schengen.proposal.close', {
          dates: formatStayDates(proposal.draft, today),
        }),
        ...proposal.absorbedTrips.map(trip =>
          translate('schengen.proposal.absorb', {
            dates: formatStayDates(trip, today),
          })
        ),
      ].join(' ');
    case 'amendBooking': {
      const dates = formatStayDates(proposal.draft, today);
      const booked = formatStayDates(proposal.bookedTrip, today);
      return dates === booked
        ? translate('schengen.proposal.confirmBooking', { dates })
        : translate('schengen.proposal.amendBooking', { booked, dates });
    }
  }
}

export function getProposalActionLabel(
  proposal: StayProposal,
  event: BorderEvent
): string {
  switch (proposal.type) {
    case 'alreadyLogged':
      return translate('common.done');
    case 'askEntry':
      return translate('schengen.proposal.addEntry');
    case 'askExit':
    case 'askPreviousExit':
      return translate('schengen.proposal.addExit');
    default:
      return translate(`schengen.proposal.confirm.${event.type}`);
  }
}
