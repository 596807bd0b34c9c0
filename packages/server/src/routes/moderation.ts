// Users' flags, and the moderators' lists and decisions.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { decideItem } from '../services/moderation/decisions';
import { flagItem } from '../services/moderation/flags';
import { listModerationItems } from '../services/moderation/queue';
import { defineRoute, type Route } from './support/route';

const FLAG_ENDPOINTS = [
  { kind: 'review', endpoint: endpoints.flagReview },
  { kind: 'report', endpoint: endpoints.flagReport },
  { kind: 'reading', endpoint: endpoints.flagReading },
] as const;

export function createModerationRoutes(context: ServerContext): Route[] {
  return [
    ...FLAG_ENDPOINTS.map(({ kind, endpoint }) =>
      defineRoute(endpoint, ({ principal, params: { id }, body }) =>
        flagItem(context, principal.userId, { kind, id }, body.reason)
      )
    ),
    defineRoute(endpoints.getModerationQueue, async ({ query }) => ({
      items: await listModerationItems(context, query.list),
    })),
    defineRoute(endpoints.decideItem, ({ principal, body }) =>
      decideItem(context, principal.userId, body, body.decision)
    ),
  ];
}
