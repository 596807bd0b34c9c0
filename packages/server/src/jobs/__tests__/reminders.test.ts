import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { saveStays } from '../../../../../test/support/stays';
import { startTestServer } from '../../../../../test/support/testServer';
import { openDatabase } from '../../db/connection';
import { enqueueDueReminders } from '../../services/schengen/reminders';

// Day 83 of this stay is 24 March, and day 90 is 31 March.
const OPEN_STAY = { entryDate: '2027-01-01' };

let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T10:00:00Z' });
});
afterAll(() => server.stop());

async function createTraveller(stays, profile = {}) {
  const { api, user } = await server.signIn();
  await api.patch('/v1/account').send(profile).expect(200);
  await saveStays(api, stays);
  return user.id;
}

async function runRemindersAt(...instants) {
  for (const instant of instants) {
    server.clock.holdAt(instant);
    await server.runJob('enqueueDueReminders');
  }
}

function listPushes(userId) {
  return server
    .db('pushes')
    .where({ user_id: userId })
    .orderBy('created_at')
    .select('title', 'body');
}

describe('a traveller inside', () => {
  it('is first reminded with 7 days left, of the last legal day', async () => {
    const userId = await createTraveller([OPEN_STAY]);
    await runRemindersAt('2027-03-23T10:00:00Z', '2027-03-24T10:00:00Z');
    const { pushes } = server.context.pushDelivery;
    await expect
      .poll(() => pushes.filter(push => push.userId === userId))
      .toMatchObject([
        {
          title: '7 Schengen days left',
          body: 'Your last legal day is Wed 31 Mar.',
        },
      ]);
  });

  it('is reminded by their own lead time', async () => {
    const userId = await createTraveller([OPEN_STAY], { reminderLeadDays: 14 });
    await runRemindersAt('2027-03-16T10:00:00Z', '2027-03-17T10:00:00Z');
    expect(await listPushes(userId)).toMatchObject([
      { title: '14 Schengen days left' },
    ]);
  });

  it('is reminded once each day', async () => {
    const userId = await createTraveller([OPEN_STAY]);
    await runRemindersAt(
      '2027-03-30T09:00:00Z',
      '2027-03-30T15:00:00Z',
      '2027-03-31T09:00:00Z'
    );
    expect(await listPushes(userId)).toMatchObject([
      { title: '1 Schengen day left' },
      { title: 'No Schengen days left' },
    ]);
  });

  it('is reminded once when several servers run the job together', async () => {
    const userId = await createTraveller([OPEN_STAY]);
    server.clock.holdAt('2027-03-25T10:00:00Z');
    const pools = Array.from({ length: 4 }, () =>
      openDatabase(server.context.settings.DATABASE_URL, 1)
    );
    await Promise.all(
      pools.map(db =>
        enqueueDueReminders({ ...server.context, db }).finally(() =>
          db.destroy()
        )
      )
    );
    expect(await listPushes(userId)).toHaveLength(1);
  });

  it('is reminded only in the daytime of their zone', async () => {
    const userId = await createTraveller([OPEN_STAY], {
      timeZone: 'Pacific/Auckland',
    });
    await runRemindersAt('2027-03-25T07:00:00Z', '2027-03-25T19:59:00Z');
    expect(await listPushes(userId)).toEqual([]);
    await runRemindersAt('2027-03-25T20:00:00Z');
    expect(await listPushes(userId)).toMatchObject([
      { title: '5 Schengen days left' },
    ]);
  });

  it('is told why the last legal day lies beyond the days left', async () => {
    const userId = await createTraveller([
      { entryDate: '2026-07-15', exitDate: '2026-08-31' },
      { entryDate: '2026-12-01' },
    ]);
    await runRemindersAt('2027-01-07T10:00:00Z');
    expect(await listPushes(userId)).toEqual([
      {
        title: '4 Schengen days left',
        body: 'Old days free up while you stay, so your last legal day is Sun 28 Feb.',
      },
    ]);
  });

  it('is told the last legal day during an overstay', async () => {
    const userId = await createTraveller([OPEN_STAY]);
    await runRemindersAt('2027-04-02T10:00:00Z');
    expect(await listPushes(userId)).toEqual([
      {
        title: '2 days over the Schengen limit',
        body: expect.stringContaining('was Wed 31 Mar'),
      },
    ]);
  });

  it.each([
    ['a Schengen passport', OPEN_STAY, { passportType: 'schengen' }],
    ['a permit', { ...OPEN_STAY, hasPermit: true }, {}],
  ])('is not reminded with %s', async (_name, stay, profile) => {
    const userId = await createTraveller([stay], profile);
    await runRemindersAt('2027-03-30T10:00:00Z');
    expect(await listPushes(userId)).toEqual([]);
  });
});

describe('a traveller outside', () => {
  const winterStay = { entryDate: '2027-01-01', exitDate: '2027-03-26' };

  it('is reminded once', async () => {
    const userId = await createTraveller([winterStay]);
    await runRemindersAt('2027-03-27T10:00:00Z', '2027-03-28T10:00:00Z');
    expect(await listPushes(userId)).toEqual([
      {
        title: '5 Schengen days left',
        body: 'Your next day frees up on Wed 30 Jun.',
      },
    ]);
  });

  it('is reminded again when the balance recovers and then runs low', async () => {
    const autumnStay = { entryDate: '2027-10-01', exitDate: '2027-12-24' };
    const userId = await createTraveller([winterStay, autumnStay]);
    await runRemindersAt(
      '2027-03-27T10:00:00Z',
      '2027-09-01T10:00:00Z',
      '2027-12-26T10:00:00Z'
    );
    expect(await listPushes(userId)).toHaveLength(2);
  });

  it('is told when entry is possible again after an overstay', async () => {
    const stay = { entryDate: '2027-01-01', exitDate: '2027-04-05' };
    const userId = await createTraveller([stay]);
    await runRemindersAt('2027-04-06T10:00:00Z');
    expect(await listPushes(userId)).toMatchObject([
      { body: 'You can enter again from Mon 5 Jul.' },
    ]);
  });
});
