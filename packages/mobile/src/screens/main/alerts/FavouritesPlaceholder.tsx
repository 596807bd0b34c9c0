// What Alerts shows with no favourite to list: loading, a failed load, or empty.

import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Skeleton } from '../../../components';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

export function FavouritesPlaceholder(): ReactElement {
  const navigation = useStackNavigation();
  const { data, error, isLoading, refetch } = useApiQuery('listFavourites', {});

  if (isLoading) return <Skeleton height={128} radius="card" />;
  if (!data && error)
    return <ErrorState message={error.message} onRetry={refetch} />;
  return (
    <EmptyState
      icon={Star}
      title={translate('alerts.waits.emptyTitle')}
      message={translate('alerts.waits.emptyMessage')}
      action={{
        label: translate('alerts.waits.findCrossing'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Crossings' }),
      }}
    />
  );
}
