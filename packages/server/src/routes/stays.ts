// The signed-in user's Schengen stays.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import {
  deleteStay,
  getStayList,
  getStayListDelta,
  saveStay,
} from '../services/schengen/stays';
import { defineRoute, type Route } from './support/route';

export function createStayRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(endpoints.listStays, ({ principal }) =>
      getStayList(context, principal.userId)
    ),
    defineRoute(endpoints.listStayChanges, ({ principal, query }) =>
      getStayListDelta(context, principal.userId, query.since)
    ),
    defineRoute(endpoints.saveStay, async ({ principal, params, body }) => ({
      stay: await saveStay(context, principal.userId, params.id, body),
    })),
    defineRoute(endpoints.deleteStay, ({ principal, params, query }) =>
      deleteStay(context, principal.userId, params.id, query.baseVersion)
    ),
  ];
}
