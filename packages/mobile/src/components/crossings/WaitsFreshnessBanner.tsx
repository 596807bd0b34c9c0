// Says why the waits on screen are not live, and when they were fetched.

import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import type { Freshness } from '../../helpers/crossings/currentWait';
import { formatTimestamp } from '../../helpers/format';
import { translate } from '../../i18n';
import { Banner } from '../Banner';

interface WaitsFreshnessBannerProps {
  freshness: Freshness;
  asOf: Date | null;
  now: Date;
  refetch: () => void;
}

export function WaitsFreshnessBanner({
  freshness,
  asOf,
  now,
  refetch,
}: WaitsFreshnessBannerProps): ReactElement | null {
  if (freshness === 'fresh') return null;

  const message = asOf
    ? translate(`crossings.freshness.${freshness}`, {
        time: formatTimestamp(asOf, now),
      })
    : translate(
        freshness === 'offline'
          ? 'crossings.freshness.offlineWithoutData'
          : 'crossings.freshness.failedWithoutData'
      );
  return (
    <Banner
      icon={freshness === 'updating' ? Clock : CloudOff}
      message={message}
      action={
        freshness === 'failed'
          ? { label: translate('common.tryAgain'), onPress: refetch }
          : undefined
      }
    />
  );
}
