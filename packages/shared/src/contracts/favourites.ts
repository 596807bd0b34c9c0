// Contracts for a user's favourite crossings and their alert settings.

import { z } from 'zod';

import { waits } from '../messages/en/waits';
import { defineEndpoint } from './endpoint';
import { crossingIdSchema, directionSchema, vehicleSchema } from './primitives';

export const MAX_ALERT_THRESHOLD_MIN = 1440;

const alertSettingsSchema = z.object({
  alertsOn: z.boolean(),
  alertThresholdMin: z
    .int(waits.invalidThreshold)
    .min(0, waits.invalidThreshold)
    .max(MAX_ALERT_THRESHOLD_MIN, waits.invalidThreshold),
  /** Null means either direction. */
  alertDirection: directionSchema.nullable(),
  alertVehicle: vehicleSchema,
});

const favouriteParamsSchema = z.object({ crossingId: crossingIdSchema });

const favouriteSchema = favouriteParamsSchema.extend(alertSettingsSchema.shape);

export type AlertSettings = z.infer<typeof alertSettingsSchema>;
export type Favourite = z.infer<typeof favouriteSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  alertsOn: false,
  alertThresholdMin: 30,
  alertDirection: null,
  alertVehicle: 'car',
};

export const favouriteEndpoints = {
  listFavourites: defineEndpoint({
    method: 'get',
    path: '/v1/favourites',
    summary: "List the user's favourites, oldest first.",
    access: 'user',
    response: z.object({ favourites: z.array(favouriteSchema) }),
  }),
  saveFavourite: defineEndpoint({
    method: 'put',
    path: '/v1/favourites/:crossingId',
    summary:
      'Add a favourite or change its alert. An omitted field keeps its value. Turning an alert on without a plan gets 403.',
    access: 'user',
    params: favouriteParamsSchema,
    body: alertSettingsSchema.partial(),
    response: z.object({ favourite: favouriteSchema }),
  }),
  deleteFavourite: defineEndpoint({
    method: 'delete',
    path: '/v1/favourites/:crossingId',
    summary: 'Remove a favourite and its alert. Idempotent.',
    access: 'user',
    params: favouriteParamsSchema,
    status: 204,
  }),
};
