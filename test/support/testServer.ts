// Starts the real server in this process, with stand-ins and its own database.

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inject } from 'vitest';

import { createDevContext } from '../../dev/context';
import { createTemporaryDatabase } from '../../dev/database';
import { createDevRoutes } from '../../dev/routes';
import { jobs } from '../../packages/server/src/jobs';
import { startServer } from '../../packages/server/src/lifecycle';
import { createApiClient } from './apiClient';

export { createApiClient };

export function createTestDatabase() {
  return createTemporaryDatabase(inject('templateDatabaseUrl'));
}

/** Creates a test login. `login` takes `email`, `role` and `plan`. */
export async function signInTestUser(url: string, login = {}) {
  const { body } = await createApiClient(url)
    .post('/dev/logins')
    .send({ email: `${randomUUID()}@example.com`, ...login })
    .expect(200);
  return {
    token: body.token,
    user: body.user,
    api: createApiClient(url, body.token),
  };
}

/**
 * `now` holds the clock and `settings` overrides environment variables. Jobs
 * run when enqueued or through `runJob`, never on their schedule.
 */
export async function startTestServer({ now = null, settings = {} } = {}) {
  const database = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'wayover-photos-'));
  const context = createDevContext({
    DATABASE_URL: database.url,
    PORT: '0',
    PHOTO_DIRECTORY: photoDirectory,
    ...settings,
  });
  context.clock.holdAt(now);

  const server = await startServer(context, {
    extraRoutes: createDevRoutes(context),
    jobs: jobs.map(({ name, run }) => ({ name, run })),
  });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    context,
    db: context.db,
    clock: context.clock,
    guest: createApiClient(url),
    signIn: (login = {}) => signInTestUser(url, login),
    runJob: (name: string, payload = {}) =>
      jobs.find(job => job.name === name).run(server.jobContext, payload),
    async stop() {
      await server.stop();
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
