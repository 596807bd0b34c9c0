// Comments and photos, blocking, and Moderation.

import { REVIEW_PAGE_SIZE } from '@wayover/shared';

import {
  chooseOption,
  choosePhotos,
  getButton,
  openAccountRow,
  openCrossing,
  openRoszke,
  openTab,
  pressButton,
  pressDialogButton,
  waitForText,
} from '../support/appSteps';
import {
  createTestReading,
  createTestReport,
  createTestReview,
  flagAsNewUsers,
} from '../support/communityFixtures';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';

const { journey, captureFlow } = setUpScreenshots();

const MODERATOR = {
  email: 'moderator@example.com',
  role: 'moderator',
} as const;
const LONG_NAME = 'Bartholomew Featherstonehaugh';

async function openComments(page) {
  await openRoszke(page);
  await pressButton(page, 'All comments');
}

captureFlow('comments and photos', { login: MODERATOR }, async app => {
  const { page, capture } = app;
  await openComments(page);
  await capture('reviews');
  await pressButton(page, 'Open photo 2 of 3');
  await capture('photo-viewer');
  await page.mouse.dblclick(195, 420, { delay: 30 });
  await capture('photo-viewer-zoomed', ['light']);
  await pressButton(page, 'Close');

  await pressButton(page, 'Options for the post by Milica');
  await capture('review-actions');
  await pressButton(page, /^Flag this post/);
  await capture('review-flag-reasons', STATE_VARIANTS);
  await pressDialogButton(page, 'Close');

  await app.setOffline(true);
  await capture('reviews-offline', STATE_VARIANTS);
  await pressButton(page.getByRole('article').first(), 'Open photo 1 of 1');
  await capture('photo-viewer-offline', STATE_VARIANTS);
});

captureFlow('writing a comment', { login: {} }, async app => {
  const { page, capture } = app;
  await openComments(page);
  await pressButton(page, 'Add a comment');
  await capture('review-form');

  const commentField = page.getByRole('textbox', { name: 'Comment' });
  await chooseOption(page, '4 stars');
  await choosePhotos(page, 2);
  await commentField.fill('The left lane moves fastest. '.repeat(18));
  await pressButton(page, 'Post');
  await capture('review-form-too-long', STATE_VARIANTS);
  await commentField.fill('The left lane moves fastest.');
  await capture('review-form-filled');

  await app.failRoute('POST /v1/reviews', {
    status: 429,
    code: 'too_many_reviews',
    message: 'That is a lot of posts. Try again in 5 min.',
  });
  await pressButton(page, 'Post');
  await capture('review-rules');
  await pressButton(page, 'Agree and send');
  await capture('review-form-refused', STATE_VARIANTS);

  const restoreRoute = await app.dropRequests('POST /v1/reviews');
  await pressButton(page, 'Post');
  await capture('reviews-unsent');
  restoreRoute();
  await app.setOffline(true);
  await app.setOffline(false);
  await waitForText(page, 'Not sent');
  await capture('reviews-refused', STATE_VARIANTS);
  await pressButton(page, 'Delete post');
  await capture('review-delete', STATE_VARIANTS);
});

captureFlow('an unreadable photo', { login: {} }, async ({ page, capture }) => {
  await openComments(page);
  await pressButton(page, 'Add a comment');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photos');
  await (
    await fileChooser
  ).setFiles({
    name: 'queue.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await page.getByRole('alert').waitFor();
  await capture('review-form-photo-failing', STATE_VARIANTS);
});

captureFlow('a failing second page', {}, async app => {
  const { page } = app;
  for (let index = 0; index <= REVIEW_PAGE_SIZE; index++) {
    const { api } = await journey.server.signIn();
    await createTestReview(api, { crossingId: 'hu-rs-tompa' });
  }
  await openCrossing(page, 'Tompa');
  await pressButton(page, 'All comments');
  await page.getByRole('article').first().waitFor();
  await app.dropRequests('/v1/crossings/*/reviews');
  const moreButton = getButton(page, 'Show older comments');
  await moreButton.click();
  await page.getByRole('alert').last().waitFor();
  await moreButton.scrollIntoViewIfNeeded();
  await app.capture('reviews-second-page-failing', ['light', 'dark']);
});

captureFlow('an own comment that is held', { login: {} }, async app => {
  const crossingId = 'hr-rs-erdut';
  const { id } = await createTestReview(app.api, { crossingId });
  await flagAsNewUsers(journey.server, `/v1/reviews/${id}`);
  await openCrossing(app.page, 'Erdut');
  await pressButton(app.page, 'All comments');
  await app.capture('reviews-held', STATE_VARIANTS);
  await pressButton(app.page, 'Delete post');
  await pressDialogButton(app.page, 'Delete');
  await waitForText(app.page, 'No comments yet');
  await app.capture('reviews-empty', STATE_VARIANTS);
});

captureFlow('blocking', { login: {} }, async ({ page, capture }) => {
  const author = await journey.server.signIn();
  await author.api
    .patch('/v1/account')
    .send({ displayName: LONG_NAME })
    .expect(200);
  await createTestReview(author.api, { crossingId: 'hu-rs-roszke', rating: 3 });
  await openComments(page);
  await capture('reviews-longest-name');
  await pressButton(page, `Options for the post by ${LONG_NAME}`);
  await pressButton(page, /^Block this driver/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openAccountRow(page, 'Blocked drivers');
  await capture('blocked');
  await pressButton(page, `Unblock ${LONG_NAME}`);
  await waitForText(page, 'You have blocked nobody');
  await capture('blocked-empty', STATE_VARIANTS);
});

captureFlow('moderation', { login: MODERATOR }, async ({ page, capture }) => {
  const { server } = journey;
  const { api } = await server.signIn();
  const fields = {
    crossingId: 'bg-tr-kapitan-andreevo',
    now: server.clock.now(),
  };
  const report = await createTestReport(api, { ...fields, minutes: 745 });
  const reading = await createTestReading(api, fields);
  await flagAsNewUsers(server, `/v1/reports/${report.id}`);
  await flagAsNewUsers(server, `/v1/readings/${reading.id}`);

  await openAccountRow(page, 'Moderation');
  await capture('moderation');
  await capture('moderation-tall', TALL_VARIANTS);
  await openTab(page, 'Decided');
  await capture('moderation-empty', STATE_VARIANTS);
  await openTab(page, 'Still public');
  await capture('moderation-public', STATE_VARIANTS);
  await pressButton(page, 'Hide');
  await waitForText(page, 'No open flags');
  await openTab(page, 'Decided');
  await capture('moderation-decided', STATE_VARIANTS);
});

for (const [state, fault] of [
  ['loading', 'holdRoute'],
  ['failing', 'dropRequests'],
]) {
  captureFlow(`${state} lists`, { login: MODERATOR }, async app => {
    const { page, capture } = app;
    await app[fault]('/v1/{crossings/*/reviews,blocks,moderation/queue}');
    await openRoszke(page);
    await capture(`reviews-${state}-tall`, TALL_VARIANTS);
    await pressButton(page, 'Back');
    await openAccountRow(page, 'Blocked drivers');
    await capture(`blocked-${state}`, STATE_VARIANTS);
    await pressButton(page, 'Back');
    await openAccountRow(page, 'Moderation');
    await capture(`moderation-${state}`, STATE_VARIANTS);
  });
}
