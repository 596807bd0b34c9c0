import { json } from 'node:stream/consumers';

import { MINUTE_MS, REVIEW_PAGE_SIZE } from '@wayover/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  choosePhotos,
  getButton,
  getVisibleText,
  openAccountRow,
  openCrossing,
  pressButton,
  startReporting,
} from '../support/appSteps';
import {
  createImage,
  createTestReport,
  createTestReview,
  flagAsNewUsers,
  getReviewPage,
} from '../support/communityFixtures';
import { setUpJourney } from '../support/journey';

const TOMPA = { crossingId: 'hu-rs-tompa', name: 'Tompa' };
const BAJAKOVO = { crossingId: 'hr-rs-bajakovo', name: 'Bajakovo' };
const ERDUT = { crossingId: 'hr-rs-erdut', name: 'Erdut' };
const TOVARNIK = { crossingId: 'hr-rs-tovarnik', name: 'Tovarnik' };
const BATINA = { crossingId: 'hr-rs-batina', name: 'Batina' };

const journey = setUpJourney({ now: '2027-07-16T12:20:00Z' });

const getReview = (page, hasText) =>
  page.getByRole('article').filter({ hasText });
const readDeviceStorage = page =>
  page.evaluate(() => JSON.stringify(localStorage));

test('a third flag hides a review until a moderator keeps it, and Hide removes it', async () => {
  const { server } = journey;
  const author = await server.signIn();
  const { id, comment } = await createTestReview(author.api, {
    crossingId: TOMPA.crossingId,
  });
  await flagAsNewUsers(server, `/v1/reviews/${id}`, 2);

  const { page } = await journey.openApp({ login: {} });
  await openCrossing(page, TOMPA.name);
  await pressButton(page, /^Options for/);
  await pressButton(page, /^Flag this post/);
  await pressButton(page, 'Advert or spam');
  await getVisibleText(page, 'No comments yet').waitFor();

  const moderator = await journey.openApp({ login: { role: 'moderator' } });
  await openAccountRow(moderator.page, 'Moderation');
  await getReview(moderator.page, comment).waitFor();
  await getVisibleText(moderator.page, '3 flags').waitFor();
  expect(await moderator.findAccessibilityViolations()).toEqual([]);
  await pressButton(moderator.page, 'Keep');
  await getVisibleText(moderator.page, 'Nothing to decide').waitFor();
  // A clock change makes every open app refetch.
  await journey.advanceClock(MINUTE_MS);
  await getReview(page, comment).waitFor();

  await flagAsNewUsers(server, `/v1/reviews/${id}`);
  await journey.advanceClock(MINUTE_MS);
  await pressButton(moderator.page, 'Hide');
  await getVisibleText(moderator.page, 'Nothing to decide').waitFor();
  await moderator.page.getByRole('tab', { name: 'Decided' }).click();
  await getVisibleText(
    moderator.page,
    `Hidden by ${moderator.user.email}`
  ).waitFor();
  const { reviews } = await getReviewPage(author.api, TOMPA.crossingId);
  expect(reviews).toMatchObject([{ status: 'hidden' }]);
});

test('a third flag in Breakdown takes a report out of the estimate', async () => {
  const { server } = journey;
  const { id } = await createTestReport((await server.signIn()).api, {
    crossingId: BATINA.crossingId,
    minutes: 55,
    now: server.clock.now(),
  });
  await flagAsNewUsers(server, `/v1/reports/${id}`, 2);

  const { page } = await journey.openApp({ login: {} });
  await openCrossing(page, BATINA.name);
  await pressButton(page, /See how this is worked out/);
  await pressButton(page, /100% of the estimate/);
  await pressButton(page, 'Flag as wrong');
  await expect
    .poll(() =>
      page.getByRole('heading', { name: 'Behind the estimate' }).count()
    )
    .toBe(1);
});

test('a report with three photos made offline survives a restart and is sent', async () => {
  const comment = '<b>Slow</b> "lane" 🚗\nБатровци';
  const { page, api, setOffline } = await journey.openApp({ login: {} });
  await openCrossing(page, BAJAKOVO.name);
  await setOffline(true);
  await startReporting(page, 'Report wait');
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill(comment);
  await choosePhotos(page, 3);
  await pressButton(page, 'Send report');
  await pressButton(page, 'Agree and send');
  await getVisibleText(page, 'Log as Schengen entry?').waitFor();

  await page.reload();
  await openCrossing(page, BAJAKOVO.name);
  await getReview(page, 'Waiting to send').waitFor();
  await setOffline(false);
  await getReview(page, 'Waiting to send').waitFor({ state: 'detached' });
  await getButton(page, 'Delete post').waitFor();

  const { body } = await api.get('/v1/account/export');
  expect(body).toMatchObject({
    reports: [{ minutes: 45 }],
    reviews: [{ rating: 4, comment }],
    ruleAcceptances: [{}],
  });
  expect(body.photoIds).toHaveLength(3);
  await expect.poll(() => readDeviceStorage(page)).not.toContain('data:image');

  await pressButton(page, 'Open photo 2 of 3');
  await pressButton(page, 'Next photo');
  await page.getByRole('heading', { name: 'Photo 3 of 3' }).waitFor();
});

test('a refused comment stays in the form, then is posted and deleted', async () => {
  const { page, api, failRoute } = await journey.openApp({ login: {} });
  await openCrossing(page, ERDUT.name);
  await pressButton(page, 'Add a comment');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Bridge is clear');
  await choosePhotos(page, 1);
  const restoreRoute = await failRoute('POST /v1/reviews', {
    status: 429,
    code: 'too_many_reviews',
    message: 'Try again in 5 min.',
  });
  await pressButton(page, 'Post');
  await pressButton(page, 'Agree and send');
  await getVisibleText(page, 'Try again in 5 min.').waitFor();

  await restoreRoute();
  await pressButton(page, 'Post');
  await getButton(
    getReview(page, 'Bridge is clear'),
    'Open photo 1 of 1'
  ).waitFor();
  await pressButton(page, 'Delete post');
  await pressButton(page, 'Delete');
  await getVisibleText(page, 'No comments yet').waitFor();
  expect((await getReviewPage(api, ERDUT.crossingId)).reviews).toEqual([]);
});

test('the full list loads older pages, and a block empties it until undone', async () => {
  const author = await journey.server.signIn();
  await author.api.patch('/v1/account').send({ displayName: 'Luka' });
  for (let index = 0; index <= REVIEW_PAGE_SIZE; index += 1)
    await createTestReview(author.api, {
      crossingId: TOVARNIK.crossingId,
      comment: `Comment ${index}.`,
    });

  const { page, api, findAccessibilityViolations } = await journey.openApp({
    login: {},
  });
  await openCrossing(page, TOVARNIK.name);
  await pressButton(page, 'All comments');
  const oldestReview = getReview(page, 'Comment 0.');
  await expect
    .poll(async () => {
      await page.getByRole('article').last().scrollIntoViewIfNeeded();
      return oldestReview.count();
    })
    .toBe(1);
  expect(await findAccessibilityViolations()).toEqual([]);

  await pressButton(oldestReview, /^Options for/);
  await pressButton(page, /^Block this driver/);
  await expect.poll(() => page.getByRole('article').count()).toBe(0);

  await page.reload();
  await openAccountRow(page, 'Blocked drivers');
  await pressButton(page, 'Unblock Luka');
  await getVisibleText(page, 'You have blocked nobody').waitFor();
  expect((await api.get('/v1/blocks')).body.blocks).toEqual([]);
});

test('export downloads one JSON file with the photos in it', async () => {
  const { page, api, user } = await journey.openApp({ login: {} });
  const { comment } = await createTestReview(api, {
    photos: [await createImage({ width: 80 }).jpeg().toBuffer()],
  });

  const downloadEvent = page.waitForEvent('download');
  await openAccountRow(page, 'Export my data');
  const download = await downloadEvent;
  const exported = await json(await download.createReadStream());

  expect(download.suggestedFilename()).toBe('wayover-data-2027-07-16.json');
  expect(exported).toMatchObject({
    user: { email: user.email },
    reviews: [{ comment }],
  });
  const photo = sharp(Buffer.from(exported.photos[0].jpegBase64, 'base64'));
  expect((await photo.metadata()).width).toBe(80);
});

test('deletion asks once, then clears the server and the phone', async () => {
  const { page, api, user, token, dropRequests } = await journey.openApp({
    login: {},
  });
  await dropRequests('POST /v1/reviews');
  await openCrossing(page, ERDUT.name);
  await pressButton(page, 'Add a comment');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Never sent');
  await choosePhotos(page, 1);
  await pressButton(page, 'Post');
  await pressButton(page, 'Agree and send');
  await getReview(page, 'Waiting to send').waitFor();
  const findTraces = async () => {
    const storage = await readDeviceStorage(page);
    return [user.id, user.email, token, 'Never sent', 'data:image'].filter(
      trace => storage.includes(trace)
    );
  };
  expect(await findTraces()).toHaveLength(5);

  await pressButton(page, 'Back');
  await openAccountRow(page, 'Delete account');
  await getVisibleText(
    page,
    'Your wait reports and queue counts stay'
  ).waitFor();
  await pressButton(page, 'Delete my account');
  await getVisibleText(page, 'Your account has been deleted.').waitFor();

  await api.get('/v1/account').expect(401);
  await expect.poll(findTraces).toEqual([]);
});

test('a deletion whose response is lost still clears the phone', async () => {
  const { page, user, dropResponses } = await journey.openApp({ login: {} });
  await dropResponses('DELETE /v1/account');
  await openAccountRow(page, 'Delete account');

  await pressButton(page, 'Delete my account');

  await getVisibleText(page, 'Your account has been deleted.').waitFor();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(user.email);
});
