// Binds a shared contract to its handler.

import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from '@wayover/shared';
import type { Request, RequestHandler, Response } from 'express';

import type { Principal } from '../../services/auth/principal';
import type { PreparedJson } from '../../services/support/preparedJson';

export type RouteInput<T extends Endpoint> = ParsedEndpointInput<T> & {
  principal: T['access'] extends 'public' | 'optional'
    ? Principal | null
    : Principal;
  request: Request;
  response: Response;
};

type RouteResult<T extends Endpoint> =
  EndpointResponse<T> | PreparedJson<EndpointResponse<T>>;

interface RouteOptions {
  /** Runs after the access check and before validation. */
  middleware?: RequestHandler[];
  /** For a response held in memory, which costs less than the limiter. */
  skipRateLimit?: boolean;
  /**
   * Lets repeats of a URL bypass Express and all middleware. Only for a public
   * GET whose handler uses neither `request` nor `response`.
   */
  useRouteCache?: boolean;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  handle(input: object): unknown;
}

/**
 * The value that `handle` returns is sent as JSON. It may instead end
 * `response` itself, and may override the status with `response.status()`.
 */
export function defineRoute<T extends Endpoint>(
  endpoint: T,
  handle: (input: RouteInput<T>) => RouteResult<T> | Promise<RouteResult<T>>,
  options: RouteOptions = {}
): Route {
  return { endpoint, handle, ...options };
}
