// How the offline queue sends reviews.

import type { Rating, Review } from '@wayover/shared';

import type { PhotoUploadPart } from '../ports/photos';
import type { QueueKind } from './queue/types';

export interface ReviewContent {
  rating: Rating | null;
  comment: string;
  photoFileNames: string[];
}

export interface QueuedReview extends ReviewContent {
  id: string;
  crossingId: string;
  acceptsRules: boolean;
}

export const reviewQueueKind: QueueKind<QueuedReview, { review: Review }> = {
  name: 'review',

  async send({ photoFileNames, acceptsRules, ...fields }, { api, ports }) {
    // A missing file fails like a network error, which would be retried forever.
    const photos: PhotoUploadPart[] = [];
    for (const fileName of photoFileNames) {
      if (await ports.photos.hasPhoto(fileName))
        photos.push(await ports.photos.getUploadPart(fileName));
    }
    const body = { ...fields, acceptsRules: String(acceptsRules) };
    return api.call('createReview', { body }, { files: { photos } });
  },

  onSent: (_result, _payload, { cache }) => cache.invalidate('listReviews'),

  async releaseResources({ photoFileNames }, { ports }) {
    for (const fileName of photoFileNames)
      await ports.photos.deletePhoto(fileName);
  },
};
