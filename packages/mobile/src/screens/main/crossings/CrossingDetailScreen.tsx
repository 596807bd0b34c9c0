// Resolves the route's crossing, which a deep link may name wrongly.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../../components';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { CrossingDetail } from './CrossingDetail';

export function CrossingDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { crossingId } = useRouteParams<'CrossingDetail'>();
  const crossing = useCrossing(crossingId);

  if (crossing) return <CrossingDetail key={crossing.id} crossing={crossing} />;
  return (
    <Screen
      header={<ScreenHeader title={t('crossings.detail.notFoundTitle')} />}
    >
      <EmptyState
        icon={MapPinOff}
        title={t('crossings.detail.notFound')}
        action={{
          label: t('crossings.detail.notFoundAction'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Crossings' }),
        }}
      />
    </Screen>
  );
}
