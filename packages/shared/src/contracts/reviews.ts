// Contracts for ratings, comments and photos, and for blocking their authors.

import { z } from 'zod';

import { community } from '../messages/en/community';
import { defineEndpoint } from './endpoint';
import {
  calendarDateSchema,
  createTextSchema,
  crossingIdSchema,
  instantSchema,
  uuidSchema,
} from './primitives';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_REVIEW_PHOTOS = 3;
export const REVIEW_PAGE_SIZE = 20;

/** Multipart encoders send each line break as CRLF; this restores the typed LF. */
export const commentSchema = z
  .string()
  .overwrite(comment => comment.replaceAll('\r\n', '\n'))
  .pipe(createTextSchema(MAX_COMMENT_LENGTH, community.errors.commentTooLong));

const reviewStatusSchema = z.enum(['visible', 'flagged', 'hidden']);

const reviewFieldsSchema = z.object({
  id: uuidSchema,
  crossingId: crossingIdSchema,
  rating: z
    .union([z.literal(''), z.coerce.number().pipe(z.literal(RATINGS))], {
      error: community.errors.invalidRating,
    })
    .optional(),
  comment: commentSchema.optional(),
  /** True when the author has accepted the community rules in the app. */
  acceptsRules: z.stringbool().optional(),
});

export const reviewSchema = z.object({
  id: uuidSchema,
  crossingId: crossingIdSchema,
  /** Empty when the author has none. */
  displayName: z.string(),
  rating: z.literal(RATINGS).nullable(),
  comment: z.string(),
  /** Paths on this server. */
  photoUrls: z.array(z.string()),
  thumbnailUrls: z.array(z.string()),
  /** Only the author and moderators receive a review that is not `visible`. */
  status: reviewStatusSchema,
  /** An instant for 24 h, then only the date in the crossing's time zone. */
  createdAt: z.union([instantSchema, calendarDateSchema]),
  isOwn: z.boolean(),
});

const reviewPageSchema = z.object({
  reviews: z.array(reviewSchema),
  nextCursor: z.string().nullable(),
  /** The mean of each user's latest visible rating. */
  averageRating: z.number().nullable(),
  ratingCount: z.int(),
});

const blockSchema = z.object({
  /** Identifies the block, not the blocked user. */
  id: uuidSchema,
  displayName: z.string(),
  createdAt: instantSchema,
});

const idParamsSchema = z.object({ id: uuidSchema });

export type Rating = (typeof RATINGS)[number];
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;
export type ReviewInput = z.infer<typeof reviewFieldsSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type ReviewPage = z.infer<typeof reviewPageSchema>;
export type UserBlock = z.infer<typeof blockSchema>;

export const reviewEndpoints = {
  listReviews: defineEndpoint({
    method: 'get',
    path: '/v1/crossings/:id/reviews',
    summary:
      "A page of reviews, newest first. `only=comments` omits others' reviews that have only a rating.",
    access: 'optional',
    params: z.object({ id: crossingIdSchema }),
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,18}$/)
        .optional(),
      only: z.literal('comments').optional(),
    }),
    response: reviewPageSchema,
  }),
  createReview: defineEndpoint({
    method: 'post',
    path: '/v1/reviews',
    summary:
      'Post a review as multipart form data, with up to 3 files in `photos`. 200 when sent again.',
    access: 'user',
    body: reviewFieldsSchema,
    response: z.object({ review: reviewSchema }),
    status: 201,
  }),
  deleteReview: defineEndpoint({
    method: 'delete',
    path: '/v1/reviews/:id',
    summary: "Delete the caller's own review and its photos.",
    access: 'user',
    params: idParamsSchema,
    status: 204,
  }),
  getPhoto: defineEndpoint({
    method: 'get',
    path: '/v1/reviews/:id/photos/:photoId',
    summary:
      'A JPEG. That of a flagged review needs the `signature` that its author and moderators receive.',
    access: 'public',
    params: idParamsSchema.extend({ photoId: uuidSchema }),
    query: z.object({
      size: z.enum(['full', 'thumbnail']).default('full'),
      signature: z.string().optional(),
    }),
  }),
  blockAuthor: defineEndpoint({
    method: 'post',
    path: '/v1/blocks',
    summary: "Hide from the caller every review by this review's author.",
    access: 'user',
    body: z.object({ reviewId: uuidSchema }),
    status: 204,
  }),
  listBlocks: defineEndpoint({
    method: 'get',
    path: '/v1/blocks',
    summary: 'The users whom the caller has blocked.',
    access: 'user',
    response: z.object({ blocks: z.array(blockSchema) }),
  }),
  deleteBlock: defineEndpoint({
    method: 'delete',
    path: '/v1/blocks/:id',
    summary: 'Unblock a user.',
    access: 'user',
    params: idParamsSchema,
    status: 204,
  }),
};
