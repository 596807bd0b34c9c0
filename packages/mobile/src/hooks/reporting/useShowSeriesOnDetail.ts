// Switches the Crossing Detail under a form to the direction and vehicle that
// were sent, so that the driver returns to the estimate they have just changed.

import { CommonActions } from '@react-navigation/native';
import type { Series } from '@wayover/shared';

import type { StackParams } from '../../navigation/types';
import { useStackNavigation } from '../useStackNavigation';

export function useShowSeriesOnDetail(): (series: Series) => void {
  const navigation = useStackNavigation();

  return ({ crossingId, direction, vehicle }) => {
    const detailRoute = navigation
      .getState()
      .routes.filter(
        ({ name, params }) =>
          name === 'CrossingDetail' &&
          (params as StackParams['CrossingDetail']).crossingId === crossingId
      )
      .at(-1);
    if (!detailRoute) return;
    navigation.dispatch({
      ...CommonActions.setParams({ direction, vehicle }),
      source: detailRoute.key,
    });
  };
}
