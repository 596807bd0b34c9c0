// Deletes stored photos that no queued review refers to, such as those of a
// draft that was open when the app was killed. No draft may be open meanwhile.

import type { PhotoLibrary } from '../ports/photos';
import type { OfflineQueue } from './queue/offlineQueue';
import { reviewQueueKind, type QueuedReview } from './reviews';

export async function deleteAbandonedPhotos(
  photos: PhotoLibrary,
  queue: OfflineQueue
): Promise<void> {
  const storedFileNames = await photos.listPhotos();
  const queuedFileNames = queue.items
    .getValue()
    .filter(item => item.kind === reviewQueueKind.name)
    .flatMap(item => (item.payload as QueuedReview).photoFileNames);

  for (const fileName of storedFileNames) {
    if (!queuedFileNames.includes(fileName)) await photos.deletePhoto(fileName);
  }
}
