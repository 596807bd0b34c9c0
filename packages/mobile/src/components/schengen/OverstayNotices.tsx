// Banners for a recent overstay, a booked one, and a stay that endangers a booking.

import {
  addCalendarDays,
  findFirstOverstayDate,
  SCHENGEN_WINDOW_DAYS,
  type CalendarDate,
  type Overstay,
  type Stay,
} from '@wayover/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { translate } from '../../i18n';
import { Banner } from '..';
import {
  formatStayDates,
  formatStayDay,
} from '../../helpers/schengen/stayText';

interface OverstayNoticesProps {
  /** Latest first. */
  stays: Stay[];
  overstays: Overstay[];
  lastSafeDay: CalendarDate | null;
  today: CalendarDate;
  isPlannerLocked: boolean;
  onMoveTrip: (trip: Stay) => void;
}

export function OverstayNotices({
  stays,
  overstays,
  lastSafeDay,
  today,
  isPlannerLocked,
  onMoveTrip,
}: OverstayNoticesProps): ReactElement {
  const windowStart = addCalendarDays(today, 1 - SCHENGEN_WINDOW_DAYS);
  const pastOverstay = overstays.find(
    ({ firstDate, lastDate }) => lastDate >= windowStart && firstDate <= today
  );
  const bookedOverstay = overstays.find(({ firstDate }) => firstDate > today);

  function renderOverstay(
    kind: 'past' | 'booked',
    overstay: Overstay
  ): ReactElement {
    const firstStay = stays
      .filter(stay => findFirstOverstayDate([overstay], stay, today))
      .at(-1)!;
    const canShorten =
      kind === 'booked' && overstay.firstDate > firstStay.entryDate;
    const moveAction = {
      label: translate('schengen.overstay.move'),
      isLocked: isPlannerLocked,
      onPress: () => onMoveTrip(firstStay),
    };
    return (
      <Banner
        tone="error"
        icon={TriangleAlert}
        title={translate(`schengen.overstay.${kind}Title`, {
          date: formatStayDay(overstay.firstDate, today),
        })}
        message={translate(
          `schengen.overstay.${canShorten ? 'shorten' : kind}`,
          {
            dates: formatStayDates(firstStay, today),
            date: formatStayDay(addCalendarDays(overstay.firstDate, -1), today),
          }
        )}
        action={firstStay.entryDate > today ? moveAction : undefined}
        isActionBelow
      />
    );
  }

  return (
    <>
      {pastOverstay && renderOverstay('past', pastOverstay)}
      {bookedOverstay && renderOverstay('booked', bookedOverstay)}
      {lastSafeDay !== null && !bookedOverstay && (
        <Banner
          tone="accent"
          icon={CalendarClock}
          title={translate('schengen.overstay.safeExitTitle', {
            date: formatStayDay(lastSafeDay, today),
          })}
          message={translate('schengen.overstay.safeExit')}
        />
      )}
    </>
  );
}
