import { randomUUID } from 'node:crypto';

import { REVIEW_PAGE_SIZE } from '@wayover/shared';
import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  createTestReview,
  getReviewPage,
  postDecision,
  postReview,
  takeCrossingId,
} from '../../../../../test/support/communityFixtures';
import { startTestServer } from '../../../../../test/support/testServer';
import { MAX_REVIEWS_PER_HOUR } from '../../services/reviews/createReview';

const NOW = '2027-08-06T22:30:00.000Z';

// A pool of 1 turns a query that bypasses its transaction into a timeout.
const server = await startTestServer({
  now: NOW,
  settings: { DATABASE_POOL_SIZE: '1' },
});
afterAll(server.stop);
afterEach(() => server.clock.holdAt(NOW));

function insertComments(userId, crossingId, rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: randomUUID(),
    crossing_id: crossingId,
    user_id: userId,
    comment: `Comment ${index}`,
    photo_ids: [],
    status: 'visible',
    content_hash: '',
    created_at: NOW,
  }));
  return server.db('reviews').insert(rows);
}

describe('posting', () => {
  test.each([
    '<script>alert("x")</script> <b>bold</b> &amp; {{name}} $t(errors.internal)',
    `It's "slow"; '); DROP TABLE reviews; -- \\ ? %s`,
    '🚗🇷🇸 👨‍👩‍👧',
    'Хоргош, Kapıkule, Κήποι, معبر, 国境',
    '  First line\nsecond line  ',
    '🚗'.repeat(500),
  ])('comment %# is returned as typed', async comment => {
    const { api } = await server.signIn();
    const { crossingId } = await createTestReview(api, { comment });
    const { reviews } = await getReviewPage(server.guest, crossingId);
    expect(reviews[0].comment).toBe(comment);
  });

  test('a line break that multipart encoding sends as CRLF counts as one LF', async () => {
    const { api } = await server.signIn();
    const review = await createTestReview(api, {
      comment: 'a\r\n'.repeat(250),
    });
    expect(review.comment).toBe('a\n'.repeat(250));
  });

  test.each([
    ['comment', { comment: 'a'.repeat(501) }],
    ['comment', { comment: 'a\0b' }],
    ['comment', { comment: '   ', rating: '' }],
    ['rating', { rating: 0 }],
    ['rating', { rating: 6 }],
    ['rating', { rating: 3.5 }],
    ['crossingId', { rating: 3, crossingId: 'xx-unknown' }],
    ['id', { rating: 3, id: 'not-a-uuid' }],
  ])('an invalid %s gets 422 (%#)', async (field, fields) => {
    const { api } = await server.signIn();
    const { body } = await postReview(api, {
      crossingId: takeCrossingId(),
      ...fields,
    }).expect(422);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('a truncated multipart body gets 422', async () => {
    const { api } = await server.signIn();
    await api
      .post('/v1/reviews')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n12')
      .expect(422);
  });

  test('the same id with other content gets 409', async () => {
    const { api } = await server.signIn();
    const { id, crossingId } = await createTestReview(api);
    await postReview(api, { id, crossingId, comment: 'Changed' }).expect(409);
  });

  test('the same id from another user gets 409', async () => {
    const [author, other] = [await server.signIn(), await server.signIn()];
    const { id, crossingId, comment } = await createTestReview(author.api);
    await postReview(other.api, { id, crossingId, comment }).expect(409);
  });

  test('past the hourly limit a new review gets 429 and a resend gets 200', async () => {
    const { api, user } = await server.signIn();
    const { id, crossingId, comment } = await createTestReview(api);
    await insertComments(user.id, crossingId, MAX_REVIEWS_PER_HOUR - 1);
    await postReview(api, { crossingId, comment })
      .expect(429)
      .expect('Retry-After', '3600');
    await postReview(api, { id, crossingId, comment }).expect(200);
  });
});

describe('listing', () => {
  test('a review names its author only by display name', async () => {
    const { api, user } = await server.signIn({ email: 'milica@example.com' });
    const { crossingId } = await createTestReview(api);
    const page = await getReviewPage(server.guest, crossingId);
    expect(page.reviews[0].displayName).toBe('');
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`${user.id}|milica`));
  });

  test('a changed display name shows at once', async () => {
    const { api } = await server.signIn();
    const { crossingId } = await createTestReview(api);
    await getReviewPage(server.guest, crossingId);
    await api.patch('/v1/account').send({ displayName: 'Milica' });
    const { reviews } = await getReviewPage(server.guest, crossingId);
    expect(reviews[0].displayName).toBe('Milica');
  });

  test('a display name that matches the word filter is not shown', async () => {
    const { api } = await server.signIn();
    await api.patch('/v1/account').send({ displayName: 'fuck this' });
    expect(await createTestReview(api)).toMatchObject({ displayName: '' });
  });

  test("after 24 h a review has only its date in the crossing's zone", async () => {
    const { api } = await server.signIn();
    const crossingId = 'hu-rs-roszke';
    await createTestReview(api, { crossingId });
    const getCreatedAt = async now => {
      server.clock.holdAt(now);
      return (await getReviewPage(server.guest, crossingId)).reviews[0]
        .createdAt;
    };
    expect(await getCreatedAt('2027-08-07T22:29:59Z')).toBe(NOW);
    expect(await getCreatedAt('2027-08-07T22:30:00Z')).toBe('2027-08-07');
  });

  test('a review posted between two pages causes no repeat or gap', async () => {
    const { api, user } = await server.signIn();
    const crossingId = takeCrossingId();
    await insertComments(user.id, crossingId, REVIEW_PAGE_SIZE + 2);
    const { nextCursor } = await getReviewPage(server.guest, crossingId);
    await createTestReview(api, { crossingId });
    expect(
      await getReviewPage(server.guest, crossingId, { cursor: nextCursor })
    ).toMatchObject({
      reviews: [{ comment: 'Comment 1' }, { comment: 'Comment 0' }],
      nextCursor: null,
    });
  });

  test('only=comments shows a bare rating to its author alone', async () => {
    const { api } = await server.signIn();
    const { crossingId } = await createTestReview(api, {
      rating: 5,
      comment: '',
    });
    const query = { only: 'comments' };
    expect(
      (await getReviewPage(server.guest, crossingId, query)).reviews
    ).toEqual([]);
    expect((await getReviewPage(api, crossingId, query)).reviews).toHaveLength(
      1
    );
  });

  test('an unknown crossing gets 404', async () => {
    await server.guest.get('/v1/crossings/xx-unknown/reviews').expect(404);
  });
});

test("the average is of each user's latest visible rating after any sequence of changes", async () => {
  const moderator = await server.signIn({ role: 'moderator' });
  const authors = [await server.signIn(), await server.signIn()];
  const stepArbitrary = fc.record({
    action: fc.constantFrom('post', 'post', 'hide', 'keep', 'delete'),
    index: fc.nat(),
    rating: fc.constantFrom('', 1, 2, 3, 4, 5),
  });

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 8 }),
    async steps => {
      const crossingId = takeCrossingId();
      let reviews = [];
      for (const { action, index, rating } of steps) {
        const target = reviews[index % reviews.length];
        if (action === 'post' || !target) {
          const author = authors[index % authors.length];
          const { id } = await createTestReview(author.api, {
            crossingId,
            rating,
          });
          reviews.push({ id, author, rating, isVisible: true });
        } else if (action === 'delete') {
          await target.author.api
            .delete(`/v1/reviews/${target.id}`)
            .expect(204);
          reviews = reviews.filter(review => review !== target);
        } else {
          await postDecision(moderator.api, 'review', target.id, action).expect(
            204
          );
          target.isVisible = action === 'keep';
        }

        const ratings = authors.flatMap(
          author =>
            reviews.findLast(
              review =>
                review.author === author && review.isVisible && review.rating
            )?.rating ?? []
        );
        const ratingSum = ratings.reduce((sum, value) => sum + value, 0);
        expect(await getReviewPage(server.guest, crossingId)).toMatchObject({
          ratingCount: ratings.length,
          averageRating: ratings.length > 0 ? ratingSum / ratings.length : null,
        });
      }
    }
  );
  await fc.assert(property, { seed: 6, numRuns: 5 });
});

describe('blocking', () => {
  async function createBlockedAuthor() {
    const [author, viewer] = [await server.signIn(), await server.signIn()];
    const review = await createTestReview(author.api);
    await getReviewPage(viewer.api, review.crossingId);
    await viewer.api
      .post('/v1/blocks')
      .send({ reviewId: review.id })
      .expect(204);
    return { author, viewer, crossingId: review.crossingId };
  }

  test("a block hides all of the author's reviews from the blocker alone", async () => {
    const { author, viewer, crossingId } = await createBlockedAuthor();
    const laterReview = await createTestReview(author.api);
    for (const id of [crossingId, laterReview.crossingId]) {
      expect((await getReviewPage(viewer.api, id)).reviews).toEqual([]);
      expect((await getReviewPage(server.guest, id)).reviews).toHaveLength(1);
    }
  });

  test("the list of blocks does not contain the author's id", async () => {
    const { author, viewer } = await createBlockedAuthor();
    const { body, text } = await viewer.api.get('/v1/blocks').expect(200);
    expect(body.blocks).toHaveLength(1);
    expect(text).not.toContain(author.user.id);
  });

  test('unblocking shows the reviews again', async () => {
    const { viewer, crossingId } = await createBlockedAuthor();
    await getReviewPage(viewer.api, crossingId);
    const { body } = await viewer.api.get('/v1/blocks');
    await viewer.api.delete(`/v1/blocks/${body.blocks[0].id}`).expect(204);
    expect((await getReviewPage(viewer.api, crossingId)).reviews).toHaveLength(
      1
    );
  });

  test('blocking oneself gets 422', async () => {
    const { api } = await server.signIn();
    const { id } = await createTestReview(api);
    await api.post('/v1/blocks').send({ reviewId: id }).expect(422);
  });
});
