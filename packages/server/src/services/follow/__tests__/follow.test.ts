import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  endpoints,
  getDateInZone,
  HOUR_MS,
  MAX_FOLLOW_DURATION_MS,
  MINUTE_MS,
} from '@wayover/shared';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { PushRelay } from '../../../../../../dev/stand-ins/server/pushRelay';
import { startTestServer } from '../../../../../../test/support/testServer';
import {
  buildReport,
  ROSZKE_INBOUND,
} from '../../../../../../test/support/waitInputs';
import { openDatabase } from '../../../db/connection';
import { sendFollowUpdates } from '../sendFollowUpdates';
import { SEND_FOLLOW_UPDATES_JOB, watchFollowedEstimates } from '../triggers';

const ACTIVITY_TOKEN = 'a1b2c3';

// With one connection, `runJob` never overlaps a job that the worker runs.
const server = await startTestServer({
  now: '2027-07-01T10:00:00Z',
  settings: { DATABASE_POOL_SIZE: '1' },
});
const { pushDelivery } = server.context;

afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());
beforeEach(async () => {
  await server.db('follows').delete();
  const tomorrow = addCalendarDays(getDateInZone(server.clock.now(), 'UTC'), 1);
  server.clock.holdAt(`${tomorrow}T10:00:00Z`);
  pushDelivery.pushes.length = 0;
});

const sendUpdates = () => server.runJob(SEND_FOLLOW_UPDATES_JOB);
const listFollowIds = () => server.db('follows').pluck('id');
const listPushedMinutes = () =>
  pushDelivery.pushes.map(push => push.data.estimate?.minutes ?? null);

function buildFollow(fields) {
  return {
    id: randomUUID(),
    ...ROSZKE_INBOUND,
    startedAt: server.clock.now().toISOString(),
    timeZone: 'Europe/Belgrade',
    activityToken: null,
    ...fields,
  };
}

/** Starts a follow and discards its first push. */
async function createFollower(fields = {}, login = null) {
  const { api } = login ?? (await server.signIn({ plan: 'weekend' }));
  const follow = buildFollow(fields);
  await api.put('/v1/follow').send(follow).expect(204);
  await sendUpdates();
  pushDelivery.pushes.length = 0;
  return { api, follow };
}

async function postReport(fields) {
  const { api } = await server.signIn();
  await api
    .post('/v1/reports')
    .send(buildReport(server.clock.now(), fields))
    .expect(201);
}

async function advanceClock(durationMs) {
  server.clock.advanceBy(durationMs);
  await sendUpdates();
}

function stubDeliveryResult(result) {
  return vi
    .spyOn(pushDelivery, 'sendPushes')
    .mockImplementation(async pushes => pushes.map(() => result));
}

test('a report reaches the follower without a sweep', async () => {
  const { follow } = await createFollower();
  await postReport({ minutes: 40 });
  await expect
    .poll(() => pushDelivery.pushes, { timeout: 15_000 })
    .toMatchObject([
      {
        data: {
          kind: 'follow-update',
          followId: follow.id,
          estimate: { minutes: 40 },
        },
      },
    ]);
});

test('a burst of changes enqueues one job', () => {
  const changes = { subscribe: vi.fn() };
  const db = { raw: vi.fn() };
  vi.spyOn(performance, 'now').mockReturnValue(1000);
  watchFollowedEstimates({ changes, db });

  const [, notifyChange] = changes.subscribe.mock.lastCall;
  for (let index = 0; index < 100; index++) notifyChange();
  expect(db.raw).toHaveBeenCalledOnce();
});

test('following needs a plan', async () => {
  const { api } = await server.signIn();
  const { body } = await api.put('/v1/follow').send(buildFollow()).expect(403);
  expect(body.error.code).toBe('plan_required');
});

test('an unknown crossing gets 404', async () => {
  const { api } = await server.signIn({ plan: 'weekend' });
  await api
    .put('/v1/follow')
    .send(buildFollow({ crossingId: 'nowhere' }))
    .expect(404);
});

test('a second follow replaces the first', async () => {
  const login = await createFollower();
  const { follow } = await createFollower({ direction: 'AtoB' }, login);
  expect(await listFollowIds()).toEqual([follow.id]);
});

test('a report in the other direction pushes nothing', async () => {
  await createFollower();
  await postReport({ direction: 'AtoB' });
  await sendUpdates();
  expect(pushDelivery.pushes).toEqual([]);
});

test('a newer report with equal minutes is pushed, so that the card stays live', async () => {
  await postReport({ minutes: 40 });
  await createFollower();
  server.clock.advanceBy(HOUR_MS);
  await postReport({ minutes: 40 });
  await sendUpdates();
  expect(listPushedMinutes()).toEqual([40]);
});

test('an expired estimate is pushed as no data', async () => {
  await postReport({ minutes: 40 });
  await createFollower();
  await advanceClock(181 * MINUTE_MS);
  expect(listPushedMinutes()).toEqual([null]);
});

test('after a delivery failure only the latest wait is pushed', async () => {
  await createFollower();
  const failingDelivery = stubDeliveryResult('retry');
  for (const minutes of [20, 80]) {
    await postReport({ minutes });
    await sendUpdates();
  }
  failingDelivery.mockRestore();
  await sendUpdates();
  expect(listPushedMinutes()).toEqual([50]);
});

test('a Live Activity gets its finished card at its own token', async () => {
  await createFollower({ activityToken: ACTIVITY_TOKEN });
  await postReport({ minutes: 85 });
  await sendUpdates();
  expect(pushDelivery.pushes).toMatchObject([
    {
      deviceToken: ACTIVITY_TOKEN,
      liveActivity: {
        event: 'update',
        staleAt: new Date(server.clock.now().getTime() + 3 * HOUR_MS + 1),
        contentState: {
          currentCard: {
            waitText: '1 h 25',
            tone: 'long',
            directionText: 'Serbia → Hungary',
            timeText: 'Last report 12:00',
          },
          staleCard: { waitText: 'No recent data', tone: 'none' },
        },
      },
    },
  ]);
});

test('updates are not listed among the latest alerts', async () => {
  const { api } = await createFollower();
  await postReport();
  await sendUpdates();
  expect((await api.get('/v1/pushes')).body.pushes).toEqual([]);
});

test('a follow ends at the time limit', async () => {
  await createFollower({ activityToken: ACTIVITY_TOKEN });
  await advanceClock(MAX_FOLLOW_DURATION_MS);
  expect(pushDelivery.pushes).toMatchObject([
    { data: { kind: 'follow-end' }, liveActivity: { event: 'end' } },
  ]);
  expect(await listFollowIds()).toEqual([]);
});

test('a future startedAt does not extend the time limit', async () => {
  await createFollower({ startedAt: '2030-01-01T00:00:00Z' });
  await advanceClock(MAX_FOLLOW_DURATION_MS);
  expect(await listFollowIds()).toEqual([]);
});

test('a follow ends when the plan lapses', async () => {
  const login = await server.signIn({ plan: 'weekend' });
  server.clock.advanceBy(71 * HOUR_MS);
  await createFollower({}, login);
  await advanceClock(HOUR_MS);
  expect(pushDelivery.pushes).toMatchObject([{ data: { kind: 'follow-end' } }]);
});

test.each([
  ['on request', '/v1/follow'],
  ['at sign-out', endpoints.signOut.path],
  ['with the account', '/v1/account'],
])('a follow is deleted %s', async (_cause, path) => {
  const { api } = await createFollower();
  await api.delete(path).expect(204);
  expect(await listFollowIds()).toEqual([]);
});

test('a dead activity token deletes the follow', async () => {
  await createFollower({ activityToken: ACTIVITY_TOKEN });
  stubDeliveryResult('invalid-token');
  await postReport();
  await sendUpdates();
  expect(await listFollowIds()).toEqual([]);
});

test('a device that replaces its dead token gets the current wait', async () => {
  const { api } = await createFollower();
  const failingDelivery = stubDeliveryResult('invalid-token');
  await postReport();
  await sendUpdates();
  await api.put('/v1/devices/current').send({ token: 'new-token' }).expect(204);

  failingDelivery.mockRestore();
  await sendUpdates();
  expect(pushDelivery.pushes).toMatchObject([{ deviceToken: 'new-token' }]);
});

test('a second server pushes nothing while the first is sending', async () => {
  await createFollower();
  const otherDb = openDatabase(server.context.settings.DATABASE_URL, 1);
  const otherDelivery = new PushRelay();
  const sendPushes = vi
    .spyOn(pushDelivery, 'sendPushes')
    .mockImplementation(async () => {
      await sendFollowUpdates({
        ...server.context,
        db: otherDb,
        pushDelivery: otherDelivery,
      });
      return ['sent'];
    });

  await postReport();
  await sendUpdates();
  await otherDb.destroy();
  expect(sendPushes).toHaveBeenCalledOnce();
  expect(otherDelivery.pushes).toEqual([]);
});
