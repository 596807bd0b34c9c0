// The direction and vehicle that Crossing Detail shows. They live in the route's
// params, so another screen can return to a particular series.

import { directionSchema, vehicleSchema, type Series } from '@wayover/shared';

import { usePreferences } from '../usePreferences';
import { useRouteParams } from '../useStackNavigation';

export function useDetailSeries(): Series {
  const { crossingId, direction, vehicle } = useRouteParams<'CrossingDetail'>();
  const { lastVehicle } = usePreferences().preferences;

  // A deep link can omit these params or hold any text in them.
  return {
    crossingId,
    direction: directionSchema.catch('BtoA').parse(direction),
    vehicle: vehicleSchema.catch(lastVehicle).parse(vehicle),
  };
}
