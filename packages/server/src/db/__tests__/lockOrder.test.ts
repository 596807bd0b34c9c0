// Each test holds, in `writer`, the locks of a report or import in progress.

import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';
import {
  buildReading,
  buildReport,
} from '../../../../../test/support/waitInputs';
import { prepareDatabase } from '../../services/databaseSetup';
import {
  reinstateUser,
  suspendUser,
} from '../../services/moderation/suspension';

const now = new Date('2027-04-01T10:00:00Z');
const server = await startTestServer({ now });
afterAll(server.stop);

let author;
let writer;

beforeEach(async () => {
  author = await server.signIn();
  await author.api.post('/v1/reports').send(buildReport(now)).expect(201);
  await author.api.post('/v1/readings').send(buildReading(now)).expect(201);
  writer = await server.db.transaction();
});
afterEach(() => writer.rollback());

const listBlockedQueries = () =>
  server
    .db('pg_stat_activity')
    .whereRaw('datname = current_database()')
    .where({ wait_event_type: 'Lock' });

test.each(['report', 'reading'])(
  'a reinstatement that waits for a new %s holds no estimate lock',
  async kind => {
    await suspendUser(server.context, author.user.id);
    await writer('wait_days').where({ kind }).forNoKeyUpdate();
    const reinstatement = reinstateUser(server.context, author.user.id);
    await expect.poll(listBlockedQueries).toHaveLength(1);

    await writer('estimates').forNoKeyUpdate().noWait();
    await writer.commit();
    expect(await reinstatement).toBe(2);
  }
);

test('seeding the catalogue does not wait for a foreign key check', async () => {
  await writer('crossings').forKeyShare();
  await expect(prepareDatabase(server.context)).resolves.toBeUndefined();
});

test('deleting an account takes no estimate lock', async () => {
  await writer('estimates').forNoKeyUpdate();
  await author.api.delete('/v1/account').expect(204);
});
