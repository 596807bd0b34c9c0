// The alerts and reminders that the server last sent to this user.

import { useLinkTo } from '@react-navigation/native';
import type { PushData } from '@wayover/shared';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Banner, SettingsRow, Skeleton } from '../../../components';
import { buildPushPath } from '../../../helpers/deepLinks';
import { formatTimestamp, joinDetails } from '../../../helpers/format';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useNow } from '../../../hooks/useNow';
import { translate } from '../../../i18n';

function getPushIcon(data: PushData): LucideIcon {
  if (data.kind !== 'wait-alert') return CalendarClock;
  return data.change === 'spike' ? TrendingUp : TrendingDown;
}

export function LatestAlerts(): ReactElement {
  const linkTo = useLinkTo();
  const now = useNow();
  const { data, error, isLoading, refetch } = useApiQuery('listPushes', {});

  if (isLoading) return <Skeleton height={60} radius="card" />;
  const errorBanner = error && (
    <Banner
      icon={CloudOff}
      message={translate('alerts.latest.failed')}
      action={{ label: translate('common.tryAgain'), onPress: refetch }}
    />
  );
  if (!data?.pushes.length)
    return (
      errorBanner ?? (
        <AppText variant="control" color="secondary">
          {translate('alerts.latest.empty')}
        </AppText>
      )
    );

  return (
    <View>
      {errorBanner}
      {data.pushes.map((push, index) => (
        <SettingsRow
          key={push.id}
          icon={getPushIcon(push.data)}
          title={push.title}
          subtitle={joinDetails(
            push.body,
            formatTimestamp(push.createdAt, now)
          )}
          hasDivider={index < data.pushes.length - 1}
          onPress={() => linkTo(buildPushPath(push.data))}
        />
      ))}
    </View>
  );
}
