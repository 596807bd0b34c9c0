// Says why the waits on screen are not live, and when they were fetched.

import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Freshness } from '../../helpers/crossings/currentWait';
import { formatTimestamp } from '../../helpers/format';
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
  const { t } = useTranslation();
  if (freshness === 'fresh') return null;

  const message = asOf
    ? t(`crossings.freshness.${freshness}`, {
        time: formatTimestamp(asOf, now),
      })
    : t(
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
          ? { label: t('common.tryAgain'), onPress: refetch }
          : undefined
      }
    />
  );
}
