// Device registration and the user's latest pushes.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { registerDevice } from '../services/push/devices';
import { listRecentPushes } from '../services/push/outbox';
import { defineRoute, type Route } from './support/route';

export function createPushRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(endpoints.registerDevice, ({ principal, body }) =>
      registerDevice(context, principal, body.token)
    ),
    defineRoute(endpoints.listPushes, async ({ principal }) => ({
      pushes: await listRecentPushes(context, principal.userId),
      isDeliveryAvailable: context.pushDelivery !== undefined,
    })),
  ];
}
