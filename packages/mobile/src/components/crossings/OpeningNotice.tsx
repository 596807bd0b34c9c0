// What the catalogue lists about a crossing's closure, hours and vehicles. It
// informs only: a driver can report regardless.

import { getOpeningState, type Crossing, type Vehicle } from '@wayover/shared';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountryName } from '../../helpers/format';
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
  const { t } = useTranslation();
  const state = getOpeningState(crossing, now);

  if (state === 'closed') {
    return (
      <Banner
        icon={Ban}
        title={t('crossings.opening.closed')}
        message={t('crossings.opening.closedHint')}
      />
    );
  }
  return (
    <>
      {crossing.status === 'unknown' && (
        <Banner icon={Info} message={t('crossings.opening.unknown')} />
      )}
      {crossing.hours && (
        <Banner
          icon={Clock}
          title={
            state === 'outsideHours'
              ? t('crossings.opening.outsideHours')
              : undefined
          }
          message={t('crossings.opening.hours', {
            ...crossing.hours,
            country: getCountryName(crossing.countryA),
          })}
        />
      )}
      {!crossing.vehicleTypes.includes(vehicle) && (
        <Banner
          icon={Ban}
          title={t(`crossings.opening.vehicleNotListed.${vehicle}`)}
          message={t('crossings.opening.closedHint')}
        />
      )}
    </>
  );
}
