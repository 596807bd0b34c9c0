// The proposal for a border event, and what confirming it does.

import {
  createEntryDraft,
  findOverlappingStay,
  proposeStayChange,
  type BorderEvent,
  type CalendarDate,
  type Stay,
  type StayDraft,
  type StayProposal,
} from '@wayover/shared';
import { useMemo, useState } from 'react';

import { useToast } from '../../components';
import { translate } from '../../i18n';
import { useCloseScreen } from '../useCloseScreen';
import { useStackNavigation } from '../useStackNavigation';
import { useStayActions } from './useStayActions';

interface ProposalActions {
  proposal: StayProposal;
  /** The stays on which `proposal` is based. */
  stays: Stay[];
  isSaving: boolean;
  confirmProposal(): void;
  /** Saves the result of `completeAsDayTrip`. */
  logDayTrip(dayTrip: StayDraft): void;
  /** Set if the entry can also be logged without moving the booked trip. */
  logSeparateEntry?: () => void;
}

export function useProposalActions(
  currentStays: Stay[],
  event: BorderEvent,
  today: CalendarDate
): ProposalActions {
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  // Keeps the screen unchanged while it closes over the saved stay.
  const [staysBeforeSave, setStaysBeforeSave] = useState<Stay[] | null>(null);
  const stays = staysBeforeSave ?? currentStays;
  const { saveStay } = useStayActions(stays);
  const proposal = useMemo(
    () => proposeStayChange(stays, event, today),
    [stays, event, today]
  );

  async function logStay(
    draft: StayDraft,
    replacedStays?: Stay[]
  ): Promise<void> {
    setStaysBeforeSave(stays);
    if (!(await saveStay(draft, replacedStays))) {
      setStaysBeforeSave(null);
      return;
    }
    closeScreen();
    showToast({ message: translate(`schengen.proposal.logged.${event.type}`) });
  }

  function confirmProposal(): void | Promise<void> {
    switch (proposal.type) {
      case 'alreadyLogged':
        return closeScreen();
      case 'open':
      case 'amendBooking':
        return logStay(proposal.draft);
      case 'close':
        return logStay(proposal.draft, proposal.absorbedTrips);
      case 'askEntry':
        return navigation.replace('StayEditor', {
          draft: proposal.draft,
          missingDate: 'entry',
        });
      case 'askExit':
        return navigation.replace('StayEditor', {
          draft: proposal.draft,
          missingDate: 'exit',
        });
      case 'askPreviousExit':
        return navigation.replace('StayEditor', {
          stayId: proposal.stay.id,
          missingDate: 'exit',
          nextEntry: event,
        });
    }
  }

  async function logDayTrip(dayTrip: StayDraft): Promise<void> {
    if (event.type === 'exit') return logStay(dayTrip);
    // The screen stays open, and then proposes the entry itself.
    if (await saveStay(dayTrip))
      showToast({ message: translate('schengen.editor.saved') });
  }

  const separateEntry = createEntryDraft(event);
  const canLogSeparately =
    event.type === 'entry' &&
    proposal.type === 'amendBooking' &&
    !findOverlappingStay(stays, separateEntry, today);

  return {
    proposal,
    stays,
    isSaving: staysBeforeSave !== null,
    confirmProposal,
    logDayTrip,
    logSeparateEntry: canLogSeparately
      ? () => logStay(separateEntry)
      : undefined,
  };
}
