// Picks photos and keeps them on the device until they are uploaded. A photo is
// identified by a relative file name, because iOS moves the app's container.

/** The longer edge of a stored photo, in pixels. */
export const MAX_PHOTO_EDGE_PX = 1280;
export const PHOTO_JPEG_QUALITY_PERCENT = 70;

export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  | { status: 'picked'; fileNames: string[] }
  | { status: 'cancelled' | 'denied' | 'failed' };

/** A value for `FormData.append`. */
export type PhotoUploadPart =
  { uri: string; name: string; type: string } | Blob;

export interface PhotoLibrary {
  /** Stores up to `maxCount` photos as resized JPEG files. Never rejects. */
  pickPhotos(maxCount: number, source?: PhotoSource): Promise<PhotoPickResult>;
  /** The URI for an `Image`. */
  getPhotoUri(fileName: string): string;
  /** Call `hasPhoto` first: a missing file fails like a network error. */
  getUploadPart(fileName: string): Promise<PhotoUploadPart>;
  hasPhoto(fileName: string): Promise<boolean>;
  /** The file names of all stored photos. */
  listPhotos(): Promise<string[]>;
  /** Does nothing if the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
}
