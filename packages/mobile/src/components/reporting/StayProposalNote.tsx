// Announces that a report will be followed by an offer to log a Schengen stay.

import { getBorderEvent, type ReportedCrossing } from '@wayover/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { translate } from '../../i18n';
import { Note } from '..';
import { usePreferences } from '../../hooks/usePreferences';

export function StayProposalNote(
  reportedCrossing: ReportedCrossing
): ReactNode {
  const { passportType } = usePreferences().preferences;
  const event = passportType === 'other' && getBorderEvent(reportedCrossing);
  if (!event) return null;
  return (
    <Note
      icon={CalendarClock}
      text={translate(`reporting.report.proposalNote.${event.type}`)}
      isCentered
    />
  );
}
