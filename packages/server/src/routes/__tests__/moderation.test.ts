import { Command } from 'commander';
import { afterAll, describe, expect, test, vi } from 'vitest';

import {
  createTestReading,
  createTestReport,
  createTestReview,
  getReviewPage,
  postDecision,
  postReview,
  takeCrossingId,
} from '../../../../../test/support/communityFixtures';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  fetchBreakdown,
  ROSZKE_INBOUND,
} from '../../../../../test/support/waitInputs';
import { registerModerationCommands } from '../../commands/moderation';

const now = new Date('2027-07-16T12:00:00Z');

const server = await startTestServer({ now: now.toISOString() });
afterAll(server.stop);

const author = await server.signIn();
const moderator = await server.signIn({ role: 'moderator' });
const flaggers = await Promise.all(
  Array.from({ length: 6 }, () => server.signIn())
);
const firstFlaggers = flaggers.slice(0, 3);
const laterFlaggers = flaggers.slice(3);

function flagInParallel(users, kind, id) {
  return Promise.all(
    users.map(({ api }) => api.post(`/v1/${kind}s/${id}/flags`).expect(204))
  );
}

async function findQueueItem(id, list = 'held') {
  const { body } = await moderator.api
    .get('/v1/moderation/queue')
    .query({ list })
    .expect(200);
  return body.items.find(item => item.id === id);
}

async function isPublic({ id, crossingId }) {
  const { reviews } = await getReviewPage(server.guest, crossingId);
  return reviews.some(review => review.id === id);
}

async function createHeldReview(api = author.api) {
  const review = await createTestReview(api);
  await flagInParallel(firstFlaggers, 'review', review.id);
  return review;
}

async function getEstimateMinutes(crossingId) {
  const { estimate } = await fetchBreakdown(server.guest, {
    ...ROSZKE_INBOUND,
    crossingId,
  });
  return estimate?.minutes ?? null;
}

const decideItem = (kind, id, decision) =>
  postDecision(moderator.api, kind, id, decision).expect(204);

describe('flags on a review', () => {
  test('two flags leave it public, in the open list', async () => {
    const review = await createTestReview(author.api);
    await flagInParallel(flaggers.slice(0, 2), 'review', review.id);
    expect(await isPublic(review)).toBe(true);
    expect(await findQueueItem(review.id)).toBeUndefined();
    expect(await findQueueItem(review.id, 'open')).toMatchObject({
      flagCount: 2,
    });
  });

  test('three parallel flags always hide it and add it to the queue', async () => {
    for (let round = 0; round < 8; round += 1) {
      const review = await createHeldReview();
      expect(await isPublic(review)).toBe(false);
      expect(await findQueueItem(review.id)).toMatchObject({
        flagCount: 3,
        review: { comment: review.comment },
      });
    }
  });

  test("one user's parallel flags count once", async () => {
    const { id } = await createTestReview(author.api);
    await flagInParallel(Array(5).fill(flaggers[0]), 'review', id);
    expect(await findQueueItem(id, 'open')).toMatchObject({ flagCount: 1 });
  });

  test('the queue gives the reasons', async () => {
    const { id } = await createTestReview(author.api);
    await flaggers[0].api
      .post(`/v1/reviews/${id}/flags`)
      .send({ reason: 'spam' });
    expect((await findQueueItem(id, 'open')).flagReasons).toEqual(['spam']);
  });

  test("the author's own flag gets 422", async () => {
    const { id } = await createTestReview(author.api);
    await author.api.post(`/v1/reviews/${id}/flags`).expect(422);
  });

  test('the author still sees a flagged review, marked', async () => {
    const { crossingId } = await createHeldReview();
    const { reviews } = await getReviewPage(author.api, crossingId);
    expect(reviews).toMatchObject([{ status: 'flagged', isOwn: true }]);
  });

  test('the word filter holds a comment instead of refusing it', async () => {
    const review = await createTestReview(author.api, {
      comment: 'What a sh1t queue',
    });
    expect(await isPublic(review)).toBe(false);
    expect(await findQueueItem(review.id)).toMatchObject({
      isWordFilterMatch: true,
    });
  });
});

describe('decisions', () => {
  test('Keep publishes the review and records the moderator', async () => {
    const review = await createHeldReview();
    await decideItem('review', review.id, 'keep');
    expect(await isPublic(review)).toBe(true);
    expect(await findQueueItem(review.id)).toBeUndefined();
    expect((await findQueueItem(review.id, 'decided')).lastDecision).toEqual({
      decision: 'keep',
      moderatorEmail: moderator.user.email,
      decidedAt: now.toISOString(),
    });
  });

  test('repeated flags and two new ones do not undo Keep', async () => {
    const review = await createHeldReview();
    await decideItem('review', review.id, 'keep');
    await flagInParallel(flaggers.slice(0, 5), 'review', review.id);
    expect(await isPublic(review)).toBe(true);
  });

  test("three new users' flags return a kept review to the queue", async () => {
    const { id } = await createHeldReview();
    await decideItem('review', id, 'keep');
    await flagInParallel(laterFlaggers, 'review', id);
    expect(await findQueueItem(id)).toMatchObject({ flagCount: 3 });
  });

  test('Hide needs no flag, and late flags do not undo it', async () => {
    const { id, crossingId } = await createTestReview(author.api);
    await decideItem('review', id, 'hide');
    await flagInParallel(firstFlaggers, 'review', id);
    const { reviews } = await getReviewPage(author.api, crossingId);
    expect(reviews[0].status).toBe('hidden');
  });

  test.each([
    ['hide', false],
    ['keep', true],
  ])(
    'flags in parallel with "%s" do not undo it',
    async (decision, expected) => {
      const review = await createHeldReview();
      await Promise.all([
        decideItem('review', review.id, decision),
        flagInParallel(laterFlaggers.slice(0, 2), 'review', review.id),
      ]);
      expect(await isPublic(review)).toBe(expected);
      expect(await findQueueItem(review.id)).toBeUndefined();
    }
  );
});

describe('flags on a wait', () => {
  async function createHeldReport() {
    const crossingId = takeCrossingId();
    await createTestReport(moderator.api, { crossingId, minutes: 20, now });
    const { id } = await createTestReport(author.api, {
      crossingId,
      minutes: 300,
      now,
    });
    await flagInParallel(firstFlaggers, 'report', id);
    return { id, crossingId };
  }

  test('a held report leaves the estimate and returns if kept', async () => {
    const { id, crossingId } = await createHeldReport();
    expect(await getEstimateMinutes(crossingId)).toBe(20);
    await decideItem('report', id, 'keep');
    expect(await getEstimateMinutes(crossingId)).toBe(160);
  });

  test('a held report leaves the trends and returns if kept', async () => {
    const subscriber = await server.signIn({ plan: 'trip' });
    const { id, crossingId } = await createHeldReport();
    const countTrendInputs = async () => {
      const { body } = await subscriber.api
        .get(`/v1/crossings/${crossingId}/trends`)
        .query({ ...ROSZKE_INBOUND, range: 7, groupBy: 'weekday' })
        .expect(200);
      return body.buckets.reduce((sum, bucket) => sum + bucket.count, 0);
    };
    expect(await countTrendInputs()).toBe(1);
    await decideItem('report', id, 'keep');
    expect(await countTrendInputs()).toBe(2);
  });

  test('the queue shows a held report beside the nearby waits', async () => {
    const { id } = await createHeldReport();
    expect((await findQueueItem(id)).wait).toMatchObject({
      minutes: 300,
      nearbyMedianMinutes: 20,
      nearbyCount: 1,
    });
  });

  test('a held reading leaves the estimate', async () => {
    const crossingId = takeCrossingId();
    const { id } = await createTestReading(author.api, { crossingId, now });
    await flagInParallel(firstFlaggers, 'reading', id);
    expect(await getEstimateMinutes(crossingId)).toBeNull();
  });

  test('a withdrawn report leaves the queue and cannot be kept', async () => {
    const { id } = await createHeldReport();
    await author.api.delete(`/v1/reports/${id}`).expect(204);
    expect(await findQueueItem(id)).toBeUndefined();
    await postDecision(moderator.api, 'report', id, 'keep').expect(404);
  });
});

describe('operator commands', () => {
  vi.spyOn(console, 'log').mockImplementation(() => {});

  function runCommand(...args) {
    const program = new Command();
    registerModerationCommands(program, async () => server.context);
    return program.parseAsync(args, { from: 'user' });
  }

  async function createSuspendedAuthor() {
    const { api, user } = await server.signIn();
    const review = await createTestReview(api, { rating: 1 });
    const { crossingId } = review;
    await createTestReport(api, { crossingId, minutes: 40, now });
    await runCommand('suspend-user', user.email);
    return { api, user, review, crossingId };
  }

  test('suspend-user hides reviews, ratings and waits', async () => {
    const { crossingId } = await createSuspendedAuthor();
    expect(await getReviewPage(server.guest, crossingId)).toMatchObject({
      reviews: [],
      ratingCount: 0,
    });
    expect(await getEstimateMinutes(crossingId)).toBeNull();
  });

  test('a suspended user can neither post nor flag', async () => {
    const { api, crossingId } = await createSuspendedAuthor();
    const { id } = await createTestReview(author.api);
    await postReview(api, { crossingId, rating: 1 }).expect(403);
    await api.post(`/v1/reviews/${id}/flags`).expect(403);
  });

  test("a suspended user's review cannot be kept", async () => {
    const { review } = await createSuspendedAuthor();
    await postDecision(moderator.api, 'review', review.id, 'keep').expect(409);
  });

  test("flags leave a suspended user's review hidden", async () => {
    const { api, review, crossingId } = await createSuspendedAuthor();
    await flagInParallel(firstFlaggers, 'review', review.id);
    const { reviews } = await getReviewPage(api, crossingId);
    expect(reviews).toMatchObject([{ status: 'hidden' }]);
  });

  test('reinstate-user restores what the suspension hid', async () => {
    const { user, review, crossingId } = await createSuspendedAuthor();
    await runCommand('reinstate-user', user.email);
    expect(await isPublic(review)).toBe(true);
    expect(await getEstimateMinutes(crossingId)).toBe(40);
  });

  test('reinstate-user publishes no held or hidden review', async () => {
    const { api, user } = await server.signIn();
    const heldReview = await createHeldReview(api);
    const hiddenReview = await createTestReview(api);
    await decideItem('review', hiddenReview.id, 'hide');
    await runCommand('suspend-user', user.email);
    await runCommand('reinstate-user', user.email);
    expect(await findQueueItem(heldReview.id)).toMatchObject({
      review: { status: 'flagged' },
    });
    expect(await isPublic(hiddenReview)).toBe(false);
  });

  test('delete-user deletes a suspended account', async () => {
    const { api, user } = await createSuspendedAuthor();
    await runCommand('delete-user', user.email, '--confirm');
    await api.get('/v1/account').expect(401);
  });
});
