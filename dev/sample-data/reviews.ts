// Invented drivers and reviews, with a few flags so that Moderation has items.

import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type FlagReason,
  type Rating,
} from '@wayover/shared';

import { findOrCreateUser, findUser } from '../../packages/server/src/db/users';
import { flagItem } from '../../packages/server/src/services/moderation/flags';
import { createReview } from '../../packages/server/src/services/reviews/createReview';
import type { DevContext } from '../context';
import { AdjustableClock } from '../stand-ins/server/clock';
import { renderQueuePicture, type QueueScene } from './reviewPictures';

interface SampleReview {
  author: string;
  ageMs: number;
  rating?: Rating;
  comment?: string;
  scenes?: QueueScene[];
  flagReasons?: FlagReason[];
}

const FLAGGER_NAMES = ['Milica', 'Bence', 'Emre'];

/** Each crossing's reviews are oldest first, the order in which they are posted. */
const REVIEWS_BY_CROSSING: Record<string, SampleReview[]> = {
  'hu-rs-roszke': [
    {
      author: 'Katrin',
      ageMs: 12 * DAY_MS,
      rating: 2,
      comment:
        'Saturday at noon in the holidays was a mistake. Next time we take Tompa.',
    },
    { author: 'Ioana', ageMs: 9 * DAY_MS, rating: 4 },
    {
      author: 'Никола',
      ageMs: 4 * DAY_MS,
      rating: 5,
      comment: 'У три ујутру скоро празно, прошли смо за десет минута.',
      scenes: [{ light: 'night', carCounts: [0, 2, 1] }],
    },
    {
      author: 'Vignette deals',
      ageMs: 2 * DAY_MS,
      comment:
        'Cheapest vignettes and exchange rates, message me for the link.',
      flagReasons: ['spam', 'spam', 'wrong'],
    },
    {
      author: 'Emre',
      ageMs: 19 * HOUR_MS,
      rating: 3,
      comment:
        'Every boot was opened on the Hungarian side. Toilets are just before the Serbian booths.',
      scenes: [
        { light: 'dusk', carCounts: [5, 4, 5] },
        { light: 'dusk', carCounts: [3, 2, 0] },
        { light: 'night', carCounts: [1, 1, 0] },
      ],
    },
    {
      author: 'Bence',
      ageMs: 2 * HOUR_MS,
      rating: 4,
      comment:
        'Buy the Hungarian vignette online while you wait. The kiosk has its own queue.',
    },
    {
      author: 'Milica',
      ageMs: 21 * MINUTE_MS,
      rating: 4,
      comment:
        'Three lanes open and the left one moves fastest. Bring water, there is no shade.',
      scenes: [{ light: 'day', carCounts: [3, 5, 4] }],
    },
  ],
  'hu-rs-tompa': [
    {
      author: 'Katrin',
      ageMs: 5 * DAY_MS,
      rating: 5,
      comment: 'Worth the detour from the motorway.',
    },
    {
      author: 'Ioana',
      ageMs: 3 * HOUR_MS,
      rating: 4,
      comment: 'Two lanes, moving steadily.',
      scenes: [{ light: 'day', carCounts: [2, 3, 0] }],
    },
  ],
  'hr-rs-bajakovo': [
    {
      author: 'Bence',
      ageMs: 3 * DAY_MS,
      rating: 3,
      comment:
        'Trucks queue on the right for kilometres. Cars can keep left and pass them.',
    },
    {
      author: 'Luka',
      ageMs: 5 * HOUR_MS,
      rating: 1,
      comment: 'Two hours in this shit queue and half the booths are shut.',
    },
    {
      author: 'Milica',
      ageMs: 50 * MINUTE_MS,
      rating: 2,
      comment: 'Slow since the shift change.',
      scenes: [{ light: 'day', carCounts: [5, 5, 0] }],
    },
  ],
  'bg-tr-kapitan-andreevo': [
    {
      author: 'Luka',
      ageMs: 7 * HOUR_MS,
      comment: 'Someone told me it closes tonight.',
      flagReasons: ['wrong'],
    },
    {
      author: 'Emre',
      ageMs: HOUR_MS,
      rating: 2,
      comment: 'Kuyruk uzun ama ilerliyor. Yanınıza su alın.',
      scenes: [{ light: 'dusk', carCounts: [5, 5, 5] }],
    },
  ],
};

function getSampleEmail(displayName: string): string {
  return `${Buffer.from(displayName).toString('hex')}@sample.example`;
}

async function findOrCreateDriver(
  { db, clock }: DevContext,
  displayName: string
): Promise<string> {
  const user = await findOrCreateUser(
    db,
    getSampleEmail(displayName),
    clock.now(),
    { displayName }
  );
  return user.id;
}

async function postSampleReview(
  context: DevContext,
  crossingId: string,
  { author, rating, comment, scenes = [], flagReasons = [] }: SampleReview
): Promise<void> {
  const id = randomUUID();
  await createReview(context, await findOrCreateDriver(context, author), {
    id,
    crossingId,
    rating,
    comment,
    acceptsRules: true,
    photoFiles: await Promise.all(scenes.map(renderQueuePicture)),
  });
  for (const [index, reason] of flagReasons.entries()) {
    const flaggerId = await findOrCreateDriver(context, FLAGGER_NAMES[index]!);
    await flagItem(context, flaggerId, { kind: 'review', id }, reason);
  }
}

/** Does nothing if the database already has the sample drivers. */
export async function loadSampleReviews(context: DevContext): Promise<void> {
  if (await findUser(context.db, { email: getSampleEmail('Katrin') })) return;

  const nowMs = context.clock.now().getTime();
  const backdatedContext = { ...context, clock: new AdjustableClock() };
  for (const [crossingId, reviews] of Object.entries(REVIEWS_BY_CROSSING)) {
    for (const review of reviews) {
      backdatedContext.clock.holdAt(
        new Date(nowMs - review.ageMs).toISOString()
      );
      await postSampleReview(backdatedContext, crossingId, review);
    }
  }
}
