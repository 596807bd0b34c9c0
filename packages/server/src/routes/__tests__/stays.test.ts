import { randomUUID } from 'node:crypto';

import { addCalendarDays, MAX_STAYS_PER_USER } from '@wayover/shared';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { insertCommuterStays } from '../../../../../dev/sample-data/stays';
import { startTestServer } from '../../../../../test/support/testServer';
import { RETAINED_CHANGE_COUNT } from '../../db/stays';

const MARCH_STAY = { entryDate: '2027-03-01', exitDate: '2027-03-10' };
const DAY_TRIP = { entryDate: '2027-04-15', exitDate: '2027-04-15' };

let server;
let api;
let user;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-04-15T10:00:00Z' });
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ api, user } = await server.signIn());
});

const putStay = (body, id = randomUUID()) =>
  api.put(`/v1/stays/${id}`).send(body);
const createStay = async body => (await putStay(body).expect(200)).body.stay;
const getList = async () => (await api.get('/v1/stays').expect(200)).body;
const getChanges = async since =>
  (await api.get('/v1/stays/changes').query({ since }).expect(200)).body;
const listStays = async () => (await getList()).stays;

describe('saving a stay', () => {
  it('needs only its dates', async () => {
    await createStay(MARCH_STAY);
    await createStay({ entryDate: '2027-04-01' });
    expect(await listStays()).toMatchObject([
      { entryDate: '2027-04-01', exitDate: null },
      { ...MARCH_STAY, source: 'manual', note: '', hasPermit: false },
    ]);
  });

  it('overwrites the stay when no base version is given', async () => {
    const stay = await createStay(MARCH_STAY);
    await putStay({ ...stay, exitDate: '2027-03-12' }, stay.id).expect(200);
    expect(await listStays()).toMatchObject([{ exitDate: '2027-03-12' }]);
  });

  it('refuses an overlap and names the other stay', async () => {
    const stay = await createStay(MARCH_STAY);
    const { body } = await putStay({
      entryDate: '2027-03-05',
      exitDate: '2027-03-12',
    }).expect(422);
    expect(body.error).toMatchObject({
      message: 'This overlaps your stay of 1 – 10 Mar.',
      details: { stay },
    });
    expect(await listStays()).toEqual([stay]);
  });

  it('accepts an entry on the day of the last exit', async () => {
    await createStay(MARCH_STAY);
    await createStay({ entryDate: '2027-03-10', exitDate: '2027-03-15' });
    expect(await listStays()).toHaveLength(2);
  });

  it('accepts a booked trip while a stay is open', async () => {
    await createStay({ entryDate: '2027-04-01' });
    await createStay({ entryDate: '2027-06-01', exitDate: '2027-06-10' });
    expect(await listStays()).toHaveLength(2);
  });

  it('refuses a second open stay', async () => {
    await createStay({ entryDate: '2027-04-01' });
    const { body } = await putStay({ entryDate: '2027-04-10' }).expect(422);
    expect(body.error.message).toContain('1 Apr – today');
  });

  it('merges a second day trip into the first, also when sent twice', async () => {
    const firstTrip = await createStay({ ...DAY_TRIP, note: 'Work' });
    const { id } = await createStay({ entryDate: DAY_TRIP.entryDate });
    await putStay({ ...DAY_TRIP, note: 'Dinner' }, id).expect(200);
    await putStay({ ...DAY_TRIP, note: 'Dinner' }, id).expect(200);
    expect(await listStays()).toMatchObject([
      { id: firstTrip.id, note: 'Work\nDinner' },
    ]);
  });

  it.each([
    ['entryDate', { entryDate: undefined }],
    ['entryDate', { entryDate: '2027-02-30' }],
    ['entryDate', { entryDate: '2027-03-01T00:00:00Z' }],
    ['exitDate', { exitDate: '2027-02-28' }],
    ['note', { note: 'x'.repeat(501) }],
    ['note', { note: '\0' }],
    ['exitCrossingId', { exitCrossingId: 'xx-yy-unknown' }],
  ])('refuses an invalid %s (case %#)', async (field, fields) => {
    const { body } = await putStay({ ...MARCH_STAY, ...fields }).expect(422);
    expect(body.error.fields).toHaveProperty(field);
  });

  it('refuses a stay past the limit per user', async () => {
    await insertCommuterStays(
      server.db,
      user.id,
      MAX_STAYS_PER_USER,
      '2027-01-01'
    );
    const { body } = await putStay(MARCH_STAY).expect(422);
    expect(body.error.code).toBe('too_many_stays');
  });

  it('stores one of twenty parallel overlapping stays', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        putStay({
          entryDate: addCalendarDays('2027-03-01', index),
          exitDate: index % 4 === 0 ? null : '2027-03-25',
        })
      )
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(19).fill(422),
    ]);
    expect(await listStays()).toHaveLength(1);
  });
});

describe('two phones', () => {
  const editStay = (stay, fields) =>
    putStay(
      { ...stay, version: randomUUID(), baseVersion: stay.version, ...fields },
      stay.id
    );

  it('cannot overwrite an edit that they have not seen', async () => {
    const stay = await createStay(MARCH_STAY);
    await editStay(stay, { exitDate: '2027-03-11' }).expect(200);
    const { body } = await editStay(stay, { note: 'Late' }).expect(409);
    expect(body.error).toMatchObject({
      code: 'stay_changed',
      details: { stay: { exitDate: '2027-03-11' } },
    });
  });

  it('do not conflict when they make the same edit', async () => {
    const stay = await createStay(MARCH_STAY);
    await editStay(stay, { note: 'Same' }).expect(200);
    await editStay(stay, { note: 'Same' }).expect(200);
    expect(await listStays()).toMatchObject([{ note: 'Same' }]);
  });

  it('cannot delete an edit that they have not seen', async () => {
    const stay = await createStay(MARCH_STAY);
    await editStay(stay, { exitDate: '2027-03-11' }).expect(200);
    await api
      .delete(`/v1/stays/${stay.id}?baseVersion=${stay.version}`)
      .expect(409);
    expect(await listStays()).toHaveLength(1);
  });

  it('cannot restore a deleted stay', async () => {
    const stay = await createStay(MARCH_STAY);
    await api.delete(`/v1/stays/${stay.id}`).expect(204);
    const { body } = await putStay(MARCH_STAY, stay.id).expect(409);
    expect(body.error.code).toBe('stay_deleted');
    expect(await listStays()).toEqual([]);
  });

  it('can both delete the same stay', async () => {
    const { id, version } = await createStay(MARCH_STAY);
    await api.delete(`/v1/stays/${id}?baseVersion=${version}`).expect(204);
    await api.delete(`/v1/stays/${id}?baseVersion=${version}`).expect(204);
    expect(await listStays()).toEqual([]);
  });
});

describe('listing with a cursor', () => {
  it('returns only later changes and deletions', async () => {
    await createStay(MARCH_STAY);
    const deletedStay = await createStay(DAY_TRIP);
    const { cursor } = await getList();
    await api.delete(`/v1/stays/${deletedStay.id}`).expect(204);
    const newStay = await createStay({ entryDate: '2027-04-01' });

    expect(await getChanges(cursor)).toEqual({
      stays: [newStay],
      deletedIds: [deletedStay.id],
      isFullList: false,
      cursor: cursor + 2,
    });
  });

  it('returns the full list for a cursor that lies ahead', async () => {
    const stay = await createStay(MARCH_STAY);
    expect(await getChanges(2 ** 40)).toMatchObject({
      isFullList: true,
      stays: [stay],
      cursor: 1,
    });
  });
});

describe('tombstones', () => {
  let keptStay;
  let deletedIds;

  // Changes 1 to 3 are deletions. The last deletion is change RETAINED_CHANGE_COUNT + 2.
  beforeEach(async () => {
    deletedIds = Array.from({ length: 4 }, () => randomUUID());
    for (const id of deletedIds.slice(0, 3))
      await api.delete(`/v1/stays/${id}`).expect(204);
    keptStay = await createStay(MARCH_STAY);
    await server
      .db('stays')
      .where({ id: keptStay.id })
      .update({ change_number: RETAINED_CHANGE_COUNT + 1 });
    await api.delete(`/v1/stays/${deletedIds[3]}`).expect(204);
  });

  it('are deleted after RETAINED_CHANGE_COUNT further changes', async () => {
    expect(
      await server
        .db('stay_tombstones')
        .where({ user_id: user.id })
        .orderBy('change_number')
        .pluck('id')
    ).toEqual(deletedIds.slice(1));
  });

  it('are all listed for the oldest cursor that gets changes', async () => {
    const changes = await getChanges(2);
    expect(changes.isFullList).toBe(false);
    expect(changes.deletedIds.sort()).toEqual(deletedIds.slice(2).sort());
  });

  it('are replaced by the full list for an older cursor', async () => {
    expect(await getChanges(1)).toMatchObject({
      isFullList: true,
      stays: [keptStay],
    });
  });
});

describe('access', () => {
  it('is refused to a guest', async () => {
    const { status } = await server.guest.get('/v1/stays');
    expect(status).toBe(401);
  });

  it("does not list another user's stay", async () => {
    await createStay(MARCH_STAY);
    const otherUser = await server.signIn();
    expect((await otherUser.api.get('/v1/stays')).body.stays).toEqual([]);
  });

  it("does not change or delete another user's stay", async () => {
    const stay = await createStay(MARCH_STAY);
    const otherUser = await server.signIn();
    const { body } = await otherUser.api
      .put(`/v1/stays/${stay.id}`)
      .send({ ...DAY_TRIP, baseVersion: null })
      .expect(409);
    await otherUser.api.delete(`/v1/stays/${stay.id}`).expect(404);
    expect(body.error.details).toBeUndefined();
    expect(await listStays()).toEqual([stay]);
  });
});
