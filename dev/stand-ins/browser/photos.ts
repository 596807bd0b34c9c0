// A PhotoLibrary over the browser's file chooser. Photos are resized on a canvas
// and kept in localStorage as data URLs.

import { idGenerator } from '../../../packages/mobile/src/device/ids';
import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY_PERCENT,
  type PhotoLibrary,
} from '../../../packages/mobile/src/ports/photos';
import { createNamespace } from './storage';

const KEY_PREFIX = 'photo:';
const photoNamespace = createNamespace(KEY_PREFIX);

function chooseImageFiles(allowMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowMultiple;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function resizeToJpegDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const longerEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / longerEdge);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY_PERCENT / 100);
}

function storePhoto(dataUrl: string): string {
  const fileName = `${idGenerator.createUuid()}.jpg`;
  localStorage.setItem(KEY_PREFIX + fileName, dataUrl);
  return fileName;
}

function getPhotoUri(fileName: string): string {
  return localStorage.getItem(KEY_PREFIX + fileName) ?? '';
}

export const browserPhotos: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const files = (await chooseImageFiles(maxCount > 1)).slice(0, maxCount);
    if (files.length === 0) return { status: 'cancelled' };
    try {
      const dataUrls = await Promise.all(files.map(resizeToJpegDataUrl));
      return { status: 'picked', fileNames: dataUrls.map(storePhoto) };
    } catch {
      return { status: 'failed' };
    }
  },
  getPhotoUri,
  async getUploadPart(fileName) {
    // A reload aborts `fetch`, and the queue would record that as an unreadable file.
    const binary = atob(getPhotoUri(fileName).split(',')[1]!);
    const bytes = Uint8Array.from(binary, character => character.charCodeAt(0));
    return new File([bytes], fileName, { type: 'image/jpeg' });
  },
  hasPhoto: async fileName => getPhotoUri(fileName) !== '',
  listPhotos: async () => [...(await photoNamespace.getAllKeys())],
  deletePhoto: photoNamespace.removeItem,
};
