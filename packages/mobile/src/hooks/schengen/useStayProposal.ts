// Offers to log a reported crossing as a Schengen entry or exit.

import { getBorderEvent, type ReportedCrossing } from '@wayover/shared';

import { usePreferences } from '../usePreferences';
import { useStackNavigation } from '../useStackNavigation';

/** The returned function does nothing if the crossing does not affect the count. */
export function useStayProposal(): (report: ReportedCrossing) => void {
  const navigation = useStackNavigation();
  const { preferences } = usePreferences();

  return report => {
    if (preferences.passportType !== 'other') return;
    const event = getBorderEvent(report);
    if (event) navigation.navigate('StayProposal', event);
  };
}
