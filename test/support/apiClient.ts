// The HTTP client of tests.

import supertest from 'supertest';

/** Returns a supertest agent that sends `token`, if given, as the bearer. */
export function createApiClient(url: string, token?: string) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}
