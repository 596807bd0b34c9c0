// Creates a user with a row in every table that holds personal data. The
// privacy tests fail until a new table gets its row here.

import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@wayover/shared';

import { enqueuePushes } from '../../packages/server/src/services/push/outbox';
import {
  createImage,
  createTestReading,
  createTestReport,
  createTestReview,
  flagAsNewUsers,
  postDecision,
  takeCrossingId,
} from './communityFixtures';

export const PRIVATE_STAY_NOTE = 'Visiting Ana in Szeged';

async function addCommunityRows(server, { api }, crossingId) {
  const review = await createTestReview(api, {
    crossingId,
    rating: 4,
    comment: `Comment ${randomUUID()}`,
    acceptsRules: true,
    photos: [await createImage().jpeg().toBuffer()],
  });
  const other = await server.signIn();
  const otherReview = await createTestReview(other.api, {
    crossingId,
    rating: 2,
  });
  await api.post(`/v1/reviews/${otherReview.id}/flags`).expect(204);
  await postDecision(api, 'review', otherReview.id, 'keep').expect(204);
  await api.post('/v1/blocks').send({ reviewId: otherReview.id }).expect(204);
  await other.api.post('/v1/blocks').send({ reviewId: review.id }).expect(204);
  await other.api.post(`/v1/reviews/${review.id}/flags`).expect(204);
  return { review, other };
}

async function addAccountRows(server, { api, user }, crossingId) {
  const now = server.clock.now();
  await api.post('/v1/auth/codes').send({ email: user.email }).expect(202);
  await api.put(`/v1/favourites/${crossingId}`).send({}).expect(200);
  await server
    .db('alert_states')
    .insert({ user_id: user.id, crossing_id: crossingId, above_directions: [] })
    .onConflict()
    .ignore();
  await api
    .put('/v1/follow')
    .send({
      id: randomUUID(),
      crossingId,
      direction: 'BtoA',
      vehicle: 'car',
      startedAt: now.toISOString(),
      timeZone: 'Europe/Belgrade',
      activityToken: null,
    })
    .expect(204);
  const deletedStayPath = `/v1/stays/${randomUUID()}`;
  await api.put(deletedStayPath).send({ entryDate: '2027-01-10' }).expect(200);
  await api.delete(deletedStayPath).expect(204);
  await server
    .db('reminder_states')
    .insert({ user_id: user.id, was_reminded_outside: false });
  await api
    .put(`/v1/stays/${randomUUID()}`)
    .send({ entryDate: '2027-03-01', note: PRIVATE_STAY_NOTE })
    .expect(200);
  await server.db.transaction(trx =>
    enqueuePushes(server.context, trx, [
      {
        userIds: [user.id],
        title: 'Schengen reminder',
        body: '7 days left',
        data: { kind: 'schengen-reminder' },
        expiresAt: new Date(now.getTime() + DAY_MS),
      },
    ])
  );
}

export async function createPopulatedUser(server) {
  const crossingId = takeCrossingId();
  const now = server.clock.now();
  const displayName = `Driver ${crossingId}`.slice(0, 40);
  const login = await server.signIn({ role: 'moderator', plan: 'trip' });
  const { api } = login;
  await api.patch('/v1/account').send({ displayName }).expect(200);

  const report = await createTestReport(api, { crossingId, minutes: 40, now });
  const reading = await createTestReading(api, { crossingId, now });
  await flagAsNewUsers(server, `/v1/reports/${report.id}`, 1);
  await addAccountRows(server, login, crossingId);
  const { review, other } = await addCommunityRows(server, login, crossingId);

  return { ...login, displayName, crossingId, report, reading, review, other };
}
