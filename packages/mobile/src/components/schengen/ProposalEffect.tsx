// The effect of a proposal on the balance. Renders nothing while a date is missing.

import type { CalendarDate, Stay, StayProposal } from '@wayover/shared';
import type { ReactElement } from 'react';

import { StayEffectCard } from './StayEffectCard';

interface ProposalEffectProps {
  proposal: StayProposal;
  stays: Stay[];
  today: CalendarDate;
}

export function ProposalEffect({
  proposal,
  stays,
  today,
}: ProposalEffectProps): ReactElement | null {
  const { type } = proposal;
  if (type === 'askEntry' || type === 'askExit' || type === 'askPreviousExit')
    return null;

  const { id, entryDate, exitDate, hasPermit } =
    type === 'alreadyLogged' ? proposal.stay : proposal.draft;
  const absorbedTrips = type === 'close' ? proposal.absorbedTrips : [];
  return (
    <StayEffectCard
      otherStays={stays.filter(
        stay => stay.id !== id && !absorbedTrips.includes(stay)
      )}
      originalStay={stays.find(stay => stay.id === id)}
      entryDate={entryDate}
      exitDate={exitDate}
      hasPermit={hasPermit}
      today={today}
    />
  );
}
