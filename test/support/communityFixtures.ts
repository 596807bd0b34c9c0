// Creates reviews, waits and other user data through the API.

import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { FLAG_THRESHOLD } from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';
import sharp from 'sharp';
import { expect } from 'vitest';

import { buildReading, buildReport } from './waitInputs';

// Test files share this module, and each starts from the whole catalogue.
const unusedIdsByTestPath = new Map();

/** Each call returns another crossing, so that tests can share a database. */
export function takeCrossingId() {
  const { testPath } = expect.getState();
  if (!unusedIdsByTestPath.has(testPath))
    unusedIdsByTestPath.set(
      testPath,
      catalogue.crossings.map(crossing => crossing.id)
    );
  return unusedIdsByTestPath.get(testPath).pop();
}

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({
    create: { width, height, channels: 3, background: 'steelblue' },
  });
}

export function postReview(api, { photos = [], ...fields }) {
  const request = api
    .post('/v1/reviews')
    .field({ id: randomUUID(), ...fields });
  for (const bytes of photos) request.attach('photos', bytes, 'photo.jpg');
  return request;
}

export async function createTestReview(api, fields = {}) {
  const { body } = await postReview(api, {
    crossingId: fields.crossingId ?? takeCrossingId(),
    comment: 'Two lanes open.',
    ...fields,
  }).expect(201);
  return body.review;
}

export async function getReviewPage(api, crossingId, query = {}) {
  const { body } = await api
    .get(`/v1/crossings/${crossingId}/reviews`)
    .query(query)
    .expect(200);
  return body;
}

export async function createTestReport(api, { crossingId, minutes, now }) {
  const { body } = await api
    .post('/v1/reports')
    .send(buildReport(now, { crossingId, minutes }))
    .expect(201);
  return body.report;
}

export async function createTestReading(api, { crossingId, now }) {
  const { body } = await api
    .post('/v1/readings')
    .send(buildReading(now, { crossingId }))
    .expect(201);
  return body.reading;
}

/** Flags the item at `itemPath` as `userCount` new users, and returns them. */
export async function flagAsNewUsers(
  server,
  itemPath,
  userCount = FLAG_THRESHOLD
) {
  const users = [];
  while (users.length < userCount) {
    const user = await server.signIn();
    await user.api.post(`${itemPath}/flags`).expect(204);
    users.push(user);
  }
  return users;
}

export function postDecision(api, kind, id, decision) {
  return api.post('/v1/moderation/decisions').send({ kind, id, decision });
}

export function listStoredPhotoFiles(server) {
  return readdir(server.context.settings.PHOTO_DIRECTORY);
}
