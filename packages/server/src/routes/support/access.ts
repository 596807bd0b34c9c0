// Enforces an endpoint's access rule and stores the caller in `response.locals`.

import type { AccessRule, Endpoint } from '@wayover/shared';
import type { RequestHandler } from 'express';

import type { Authenticator } from '../../services/auth/authenticator';
import type { Principal } from '../../services/auth/principal';
import {
  createPlanRequiredError,
  createSignInRequiredError,
  RequestError,
} from '../../services/support/requestError';
import { translate } from '../../services/support/translate';

function assertAccess(access: AccessRule, principal: Principal | null): void {
  if (access === 'user' && !principal) throw createSignInRequiredError();
  if (access === 'premium' && !principal?.hasActivePlan)
    throw createPlanRequiredError();
  if (access === 'moderator' && !principal?.isModerator) {
    throw new RequestError(
      403,
      'moderator_required',
      translate('errors.moderatorRequired')
    );
  }
}

export function createAccessCheck(
  authenticate: Authenticator,
  { access, method }: Endpoint
): RequestHandler {
  const allowCached = method === 'get' && access !== 'moderator';

  return async (request, response, next) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    const principal = token ? await authenticate(token, { allowCached }) : null;
    assertAccess(access, principal);
    response.locals.principal = principal;
    next();
  };
}
