// What a proposal does to the stays and the balance, or which date it lacks.

import type { CalendarDate, Stay, StayProposal } from '@wayover/shared';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { AppText, Banner } from '..';
import { describeProposal } from '../../helpers/schengen/proposalText';
import { StayEffectCard } from './StayEffectCard';

interface ProposalSummaryProps {
  proposal: StayProposal;
  stays: Stay[];
  /** Without all of the user's stays, no balance is shown. */
  hasAllStays: boolean;
  today: CalendarDate;
}

export function ProposalSummary({
  proposal,
  stays,
  hasAllStays,
  today,
}: ProposalSummaryProps): ReactElement {
  const { type } = proposal;
  const description = describeProposal(proposal, today);
  if (type === 'askEntry' || type === 'askExit' || type === 'askPreviousExit')
    return <Banner tone="accent" icon={Info} message={description} />;

  const { id, entryDate, exitDate, hasPermit } =
    type === 'alreadyLogged' ? proposal.stay : proposal.draft;
  const absorbedTrips = type === 'close' ? proposal.absorbedTrips : [];
  return (
    <>
      {hasAllStays && (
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
      )}
      <AppText>{description}</AppText>
    </>
  );
}
