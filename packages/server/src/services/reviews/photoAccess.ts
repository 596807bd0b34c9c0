// Decides who can read a photo: anyone while its review is visible, holders of
// a signed URL while it is flagged, and nobody once it is hidden.

import { createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerContext } from '../../context';
import { findReview, type ReviewRow } from '../../db/reviews';
import { createNotFoundError } from '../support/requestError';
import type { PhotoSize } from './photoProcessing';
import { getPhotoKey } from './photoStorage';

interface PhotoRequest {
  reviewId: string;
  photoId: string;
  size: PhotoSize;
  signature?: string;
}

function signPhotoId({ settings }: ServerContext, photoId: string): Buffer {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(`photo:${photoId}`)
    .digest();
}

function hasValidSignature(
  context: ServerContext,
  { photoId, signature = '' }: PhotoRequest
): boolean {
  const expected = signPhotoId(context, photoId);
  const actual = Buffer.from(signature, 'base64url');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** The caller must have checked that the recipient may see `review`. */
export function buildPhotoUrls(
  context: ServerContext,
  review: ReviewRow,
  size: PhotoSize
): string[] {
  if (review.status === 'hidden') return [];
  return review.photoIds.map(photoId => {
    const url = `/v1/reviews/${review.id}/photos/${photoId}?size=${size}`;
    return review.status === 'flagged'
      ? `${url}&signature=${signPhotoId(context, photoId).toString('base64url')}`
      : url;
  });
}

export async function readReviewPhoto(
  context: ServerContext,
  request: PhotoRequest
): Promise<Buffer> {
  const { reviewId, photoId, size } = request;
  const review = await findReview(context.db, reviewId);
  if (!review?.photoIds.includes(photoId)) throw createNotFoundError();

  const isReadable =
    review.status === 'visible' ||
    (review.status === 'flagged' && hasValidSignature(context, request));
  if (!isReadable) throw createNotFoundError();

  const bytes = await context.photoStore.readPhoto(getPhotoKey(photoId, size));
  if (!bytes) throw createNotFoundError();
  return bytes;
}
