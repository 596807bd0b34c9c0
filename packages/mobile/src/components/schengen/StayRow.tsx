// One stay in the list: its dates, state, crossing and length.

import {
  countStayDays,
  isCurrentStay,
  type CalendarDate,
  type Crossing,
  type Stay,
} from '@wayover/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';

import { translate } from '../../i18n';
import { AppText, Figure, Flag, ListRow, Note } from '..';
import { formatDate, joinDetails, preventWrapping } from '../../helpers/format';
import { formatStayDates } from '../../helpers/schengen/stayText';

interface StayRowProps {
  stay: Stay;
  crossing: Crossing | undefined;
  firstOverstayDate: CalendarDate | null;
  isUnsent: boolean;
  today: CalendarDate;
  onPress: (stay: Stay) => void;
}

export const StayRow = memo(function StayRow({
  stay,
  crossing,
  firstOverstayDate,
  isUnsent,
  today,
  onPress,
}: StayRowProps): ReactElement {
  const dates = formatStayDates(stay, today);
  const dayCount = countStayDays(stay, today);
  const isCurrent = isCurrentStay(stay, today);
  const details = joinDetails(
    isCurrent && translate('schengen.stay.inside'),
    stay.entryDate > today && translate('schengen.stay.booked'),
    stay.hasPermit && translate('schengen.stay.permit'),
    isUnsent && translate('schengen.stay.unsent'),
    isCurrent && stay.source === 'report'
      ? translate('schengen.stay.fromReport')
      : crossing?.name,
    stay.note
  );
  const warning =
    firstOverstayDate !== null &&
    translate('schengen.stay.overstay', {
      date: preventWrapping(formatDate(firstOverstayDate)),
    });

  return (
    <ListRow
      title={dates}
      onPress={() => onPress(stay)}
      leading={<Flag iso2={crossing?.countryA ?? 'EU'} />}
      subtitle={
        <>
          {details !== '' && (
            <AppText variant="meta" color="secondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
          {warning && <Note text={warning} icon={CircleAlert} color="error" />}
        </>
      }
      trailing={
        <Figure
          value={dayCount}
          unit={translate('schengen.dayUnit', { count: dayCount })}
          variant="heading"
          color={stay.hasPermit ? 'secondary' : 'text'}
        />
      }
    />
  );
});
