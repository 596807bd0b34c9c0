import { expect, onTestFinished, test, vi } from 'vitest';

import { createDevContext } from '../../../../../dev/context';
import { createTestDatabase } from '../../../../../test/support/testServer';
import { startServer } from '../../lifecycle';
import { getCatalogue } from '../../services/crossings/catalogue';

test('jobs share one catalogue cache', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const context = createDevContext({ DATABASE_URL: database.url, PORT: '0' });
  const subscribe = vi.spyOn(context.changes, 'subscribe');
  const run = vi.fn(getCatalogue);
  const server = await startServer(context, {
    jobs: ['first', 'second'].map(name => ({ name, run, runAtStartup: true })),
  });
  onTestFinished(server.stop);

  await expect.poll(() => run).toHaveResolvedTimes(2);
  expect(
    subscribe.mock.calls.filter(([topic]) => topic === 'crossings')
  ).toHaveLength(1);
});
