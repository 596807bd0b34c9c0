// The series that a sign-in follows on its lock screen.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { endFollow, saveFollow } from '../services/follow/follows';
import { defineRoute, type Route } from './support/route';

export function createFollowRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(endpoints.saveFollow, ({ principal, body }) =>
      saveFollow(context, principal, body)
    ),
    defineRoute(endpoints.deleteFollow, ({ principal }) =>
      endFollow(context, principal)
    ),
  ];
}
