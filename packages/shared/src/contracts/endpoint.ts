// The shape of an API contract. The server validates requests against it, the
// app infers its call types from it, and docs/api.md is generated from it.

import type { z } from 'zod';

/**
 * - `public`: the token is ignored.
 * - `optional`: guests pass; a token, if sent, must be valid.
 * - `user`: 401 without a valid token.
 * - `premium`: 403 without an active plan, for guests too.
 * - `moderator`: 403 without the role, for guests too.
 */
export type AccessRule =
  'public' | 'optional' | 'user' | 'premium' | 'moderator';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/v1/stays/:id`. */
  path: string;
  summary: string;
  access: AccessRule;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Omitted where the response has no JSON body. */
  response?: z.ZodType;
  /** The success status. Defaults to 200. */
  status?: number;
}

export type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointInput<T extends Endpoint> = {
  [Part in RequestPart & keyof T]: z.input<T[Part]>;
};

/** What a route handler receives after validation. */
export type ParsedEndpointInput<T extends Endpoint> = {
  [Part in RequestPart & keyof T]: z.output<T[Part]>;
};

export type EndpointResponse<T extends Endpoint> = T extends {
  response: z.ZodType;
}
  ? z.output<T['response']>
  : void;

export function defineEndpoint<const T extends Endpoint>(endpoint: T): T {
  return endpoint;
}
