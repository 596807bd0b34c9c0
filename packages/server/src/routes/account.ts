// Sign-in, sign-out and the user's own profile.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import {
  endSession,
  getSession,
  startSession,
} from '../services/auth/sessions';
import { redeemSignInCode, sendSignInCode } from '../services/auth/signInCodes';
import { getEntitlement } from '../services/plans/entitlements';
import { updateProfile } from '../services/profile';
import { createIpRateLimit } from './support/rateLimit';
import { defineRoute, type Route } from './support/route';

export function createAccountRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(
      endpoints.requestSignInCode,
      ({ body }) => sendSignInCode(context, body.email),
      {
        middleware: [
          createIpRateLimit(context.settings.CODES_PER_IP_PER_MINUTE),
        ],
      }
    ),
    defineRoute(endpoints.signIn, async ({ body }) => {
      await redeemSignInCode(context, body.email, body.code);
      const session = await startSession(context, body.email, body.profile);
      const entitlement = await getEntitlement(context, session.user.id);
      return { ...session, entitlement };
    }),
    defineRoute(endpoints.signOut, ({ principal }) =>
      endSession(context, principal)
    ),
    defineRoute(endpoints.getAccount, ({ principal }) =>
      getSession(context, principal)
    ),
    defineRoute(endpoints.updateProfile, async ({ principal, body }) => ({
      user: await updateProfile(context, principal.userId, body),
    })),
  ];
}
