// Converts an uploaded file to an upright JPEG and a thumbnail, without metadata.

import sharp from 'sharp';

import { createFieldError, RequestError } from '../support/requestError';
import { translate } from '../support/translate';

export const MAX_PHOTO_MEGABYTES = 10;
const MAX_PHOTO_MEGAPIXELS = 52;
const MAX_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_SIZE_PX = 1600;
const THUMBNAIL_SIZE_PX = 320;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type ProcessedPhoto = Record<PhotoSize, Buffer>;

export function createPhotoSizeError(message: string): RequestError {
  return new RequestError(413, 'too_large', message, {
    fields: { photos: message },
  });
}

function throwUndecodableError(): never {
  throw createFieldError('photos', translate('community.errors.notAPhoto'));
}

export async function processPhoto(bytes: Buffer): Promise<ProcessedPhoto> {
  if (bytes.length === 0) throwUndecodableError();

  // Reads only the header, so that an oversized image is never decoded.
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUndecodableError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUndecodableError();
  if (width * height > MAX_PIXEL_COUNT) {
    throw createPhotoSizeError(
      translate('community.errors.photoTooManyPixels', {
        megapixels: MAX_PHOTO_MEGAPIXELS,
      })
    );
  }

  // sharp writes no metadata unless asked to. `failOn: 'error'` accepts the
  // decoder warnings that some phones' cameras cause, and refuses truncation.
  const full = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(FULL_SIZE_PX, FULL_SIZE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwUndecodableError);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
    .jpeg({ quality: 70 })
    .toBuffer();
  return { full, thumbnail };
}
