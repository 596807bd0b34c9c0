// Parses a multipart body into `request.body` and in-memory `request.files`.

import { finished } from 'node:stream';

import { MAX_REVIEW_PHOTOS } from '@wayover/shared';
import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import {
  createPhotoSizeError,
  MAX_PHOTO_MEGABYTES,
} from '../../services/reviews/photoProcessing';
import {
  createFieldError,
  RequestError,
} from '../../services/support/requestError';
import { translate } from '../../services/support/translate';
import { createTooManyRequestsError } from './rateLimit';

const MAX_PARALLEL_UPLOADS_PER_USER = 25;

const parseMultipart = multer({
  limits: {
    files: MAX_REVIEW_PHOTOS,
    fileSize: MAX_PHOTO_MEGABYTES * 1_000_000,
    fields: 10,
    fieldSize: 64 * 1024,
    fieldNestingDepth: 0,
    parts: 20,
  },
}).array('photos');

function convertUploadError(error: unknown): RequestError {
  switch (error instanceof MulterError && error.code) {
    case 'LIMIT_FILE_SIZE':
      return createPhotoSizeError(
        translate('community.errors.photoTooLarge', {
          megabytes: MAX_PHOTO_MEGABYTES,
        })
      );
    case 'LIMIT_FIELD_VALUE':
      return new RequestError(413, 'too_large', translate('errors.tooLarge'));
    case 'LIMIT_FILE_COUNT':
      return createFieldError(
        'photos',
        translate('community.errors.tooManyPhotos', {
          count: MAX_REVIEW_PHOTOS,
        })
      );
    default:
      return createFieldError('body', translate('errors.unreadableRequest'));
  }
}

/** Bounds the memory that one account's unfinished uploads can hold. */
export function createParallelUploadLimit(): RequestHandler {
  const userIdsByOpenRequest = new Map<Request, string>();

  return (request, response, next) => {
    const { userId } = response.locals.principal;
    const openCount = [...userIdsByOpenRequest.values()].filter(
      id => id === userId
    ).length;
    if (openCount >= MAX_PARALLEL_UPLOADS_PER_USER)
      throw createTooManyRequestsError();

    userIdsByOpenRequest.set(request, userId);
    finished(response, () => userIdsByOpenRequest.delete(request));
    next();
  };
}

export const parsePhotoUpload: RequestHandler = (request, response, next) =>
  parseMultipart(request, response, error =>
    next(error && convertUploadError(error))
  );

export function getUploadedFiles(request: Request): Buffer[] {
  return Array.isArray(request.files)
    ? request.files.map(file => file.buffer)
    : [];
}
