// The /dev routes: test logins, the clock, and what the stand-ins were handed.

import { defineEndpoint, instantSchema } from '@wayover/shared';
import { z } from 'zod';

import {
  defineRoute,
  type Route,
} from '../packages/server/src/routes/support/route';
import type { DevContext } from './context';
import { setDevClock } from './heldClock';
import { createTestLogin, testLoginSchema } from './logins';

const common = { access: 'public', response: z.unknown() } as const;

const devEndpoints = {
  createLogin: defineEndpoint({
    ...common,
    method: 'post',
    path: '/dev/logins',
    summary: 'Create a test login.',
    body: testLoginSchema,
  }),
  setClock: defineEndpoint({
    ...common,
    method: 'put',
    path: '/dev/clock',
    summary: 'Hold the clock at `now`, or release it with null.',
    body: z.object({ now: instantSchema.nullable() }),
  }),
  getClock: defineEndpoint({
    ...common,
    method: 'get',
    path: '/dev/clock',
    summary: 'Read the clock.',
  }),
  listMail: defineEndpoint({
    ...common,
    method: 'get',
    path: '/dev/mail',
    summary: 'List sent emails.',
  }),
  listPushes: defineEndpoint({
    ...common,
    method: 'get',
    path: '/dev/pushes',
    summary: 'List sent pushes.',
  }),
};

export function createDevRoutes(context: DevContext): Route[] {
  const { clock, mail, pushDelivery } = context;
  const describeClock = (): object => ({
    now: clock.now(),
    isHeld: clock.heldAt !== null,
  });

  return [
    defineRoute(devEndpoints.createLogin, ({ body }) =>
      createTestLogin(context, body)
    ),
    defineRoute(devEndpoints.setClock, async ({ body }) => {
      await setDevClock(context, body.now);
      return describeClock();
    }),
    defineRoute(devEndpoints.getClock, describeClock),
    defineRoute(devEndpoints.listMail, () => ({ messages: mail.messages })),
    defineRoute(devEndpoints.listPushes, () => ({
      pushes: pushDelivery.pushes,
    })),
  ].map(route => ({ ...route, skipRateLimit: true }));
}
