// Resolves the route's crossing, which a deep link may name wrongly.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader } from '../../../components';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { CrossingDetail } from './CrossingDetail';

export function CrossingDetailScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { crossingId } = useRouteParams<'CrossingDetail'>();
  const crossing = useCrossing(crossingId);

  if (crossing) return <CrossingDetail key={crossing.id} crossing={crossing} />;
  return (
    <Screen
      header={
        <ScreenHeader title={translate('crossings.detail.notFoundTitle')} />
      }
    >
      <EmptyState
        icon={MapPinOff}
        title={translate('crossings.detail.notFound')}
        action={{
          label: translate('crossings.detail.notFoundAction'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Crossings' }),
        }}
      />
    </Screen>
  );
}
