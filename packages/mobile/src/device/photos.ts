// Picks photos with the system's picker, resizes them to JPEG and moves them out
// of the temporary directories that the system may empty.

import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY_PERCENT,
  type PhotoLibrary,
  type PhotoPickResult,
  type PhotoSource,
} from '../ports/photos';
import { idGenerator } from './ids';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const ROTATION_DEGREES = 0;
/** EXIF metadata includes the GPS position. */
const KEEP_METADATA = false;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getPhotoUri(fileName: string): string {
  return `file://${getPhotoPath(fileName)}`;
}

function hasPhoto(fileName: string): Promise<boolean> {
  return exists(getPhotoPath(fileName));
}

async function storeResizedPhoto(sourceUri: string): Promise<string> {
  const resized = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_PHOTO_EDGE_PX,
    MAX_PHOTO_EDGE_PX,
    'JPEG',
    PHOTO_JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    null,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true }
  );
  const fileName = `${idGenerator.createUuid()}.jpg`;
  await moveFile(resized.path, getPhotoPath(fileName));
  return fileName;
}

async function deletePhoto(fileName: string): Promise<void> {
  if (await hasPhoto(fileName)) await unlink(getPhotoPath(fileName));
}

/** Stores every photo or none. */
async function storePhotos(sourceUris: string[]): Promise<string[]> {
  await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  const fileNames: string[] = [];
  try {
    // One at a time: each resize decodes a full-size bitmap.
    for (const uri of sourceUris) fileNames.push(await storeResizedPhoto(uri));
    return fileNames;
  } catch (error) {
    await Promise.all(fileNames.map(deletePhoto));
    throw error;
  }
}

async function pickAndStorePhotos(
  maxCount: number,
  source: PhotoSource
): Promise<PhotoPickResult> {
  const {
    didCancel,
    errorCode,
    assets = [],
  } = source === 'camera'
    ? await launchCamera({ mediaType: 'photo' })
    : await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
      });
  if (didCancel) return { status: 'cancelled' };
  if (errorCode)
    return { status: errorCode === 'permission' ? 'denied' : 'failed' };

  // Older Android versions ignore `selectionLimit`.
  const sourceUris = assets
    .flatMap(asset => asset.uri ?? [])
    .slice(0, maxCount);
  if (sourceUris.length === 0) return { status: 'failed' };
  return { status: 'picked', fileNames: await storePhotos(sourceUris) };
}

export const photoLibrary: PhotoLibrary = {
  pickPhotos: (maxCount, source = 'library') =>
    pickAndStorePhotos(maxCount, source).catch(() => ({ status: 'failed' })),
  getPhotoUri,
  getUploadPart: async fileName => ({
    uri: getPhotoUri(fileName),
    name: fileName,
    type: 'image/jpeg',
  }),
  hasPhoto,
  listPhotos: async () =>
    (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [],
  deletePhoto,
};
