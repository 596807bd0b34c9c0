// Reviews, their photos, and blocks of their authors.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { createReview } from '../services/reviews/createReview';
import { deleteOwnReview } from '../services/reviews/deleteReview';
import { readReviewPhoto } from '../services/reviews/photoAccess';
import { createReviewPageReader } from '../services/reviews/reviewPages';
import { serialiseReview } from '../services/reviews/serialiseReview';
import {
  blockAuthor,
  deleteBlock,
  listBlocks,
} from '../services/reviews/userBlocks';
import {
  createParallelUploadLimit,
  getUploadedFiles,
  parsePhotoUpload,
} from './support/photoUpload';
import { defineRoute, type Route } from './support/route';

// `private`, so that no shared cache serves a photo after its review is hidden.
const PHOTO_CACHE_CONTROL = 'private, max-age=86400';

export function createReviewRoutes(context: ServerContext): Route[] {
  const readReviewPage = createReviewPageReader(context);

  return [
    defineRoute(endpoints.listReviews, ({ params, query, principal }) =>
      readReviewPage({
        crossingId: params.id,
        viewerId: principal?.userId ?? null,
        ...query,
      })
    ),
    defineRoute(endpoints.getPhoto, async ({ params, query, response }) => {
      const bytes = await readReviewPhoto(context, {
        reviewId: params.id,
        photoId: params.photoId,
        ...query,
      });
      response
        .type('jpeg')
        .set('Cache-Control', PHOTO_CACHE_CONTROL)
        .end(bytes);
    }),
    defineRoute(
      endpoints.createReview,
      async ({ principal: { userId }, body, request, response }) => {
        const { review, isNew } = await createReview(context, userId, {
          ...body,
          photoFiles: getUploadedFiles(request),
        });
        if (!isNew) response.status(200);
        return { review: serialiseReview(context, review, userId) };
      },
      { middleware: [createParallelUploadLimit(), parsePhotoUpload] }
    ),
    defineRoute(endpoints.deleteReview, ({ principal, params }) =>
      deleteOwnReview(context, principal.userId, params.id)
    ),
    defineRoute(endpoints.blockAuthor, ({ principal, body }) =>
      blockAuthor(context, principal.userId, body.reviewId)
    ),
    defineRoute(endpoints.listBlocks, async ({ principal }) => ({
      blocks: await listBlocks(context, principal.userId),
    })),
    defineRoute(endpoints.deleteBlock, ({ principal, params }) =>
      deleteBlock(context, principal.userId, params.id)
    ),
  ];
}
