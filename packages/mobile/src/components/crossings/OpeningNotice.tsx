// What the catalogue lists about a crossing's closure, hours and vehicles. It
// informs only: a driver can report regardless.

import { getOpeningState, type Crossing, type Vehicle } from '@wayover/shared';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { getCountryName } from '../../helpers/format';
import { translate } from '../../i18n';
import { Banner } from '../Banner';

interface OpeningNoticeProps {
  crossing: Crossing;
  vehicle: Vehicle;
  now: Date;
}

export function OpeningNotice({
  crossing,
  vehicle,
  now,
}: OpeningNoticeProps): ReactElement {
  const state = getOpeningState(crossing, now);

  if (state === 'closed') {
    return (
      <Banner
        icon={Ban}
        title={translate('crossings.opening.closed')}
        message={translate('crossings.opening.closedHint')}
      />
    );
  }
  return (
    <>
      {crossing.status === 'unknown' && (
        <Banner icon={Info} message={translate('crossings.opening.unknown')} />
      )}
      {crossing.hours && (
        <Banner
          icon={Clock}
          title={
            state === 'outsideHours'
              ? translate('crossings.opening.outsideHours')
              : undefined
          }
          message={translate('crossings.opening.hours', {
            ...crossing.hours,
            country: getCountryName(crossing.countryA),
          })}
        />
      )}
      {!crossing.vehicleTypes.includes(vehicle) && (
        <Banner
          icon={Ban}
          title={translate(`crossings.opening.vehicleNotListed.${vehicle}`)}
          message={translate('crossings.opening.closedHint')}
        />
      )}
    </>
  );
}
