// Deletes stored photos that neither a queued review nor a stored draft refers to.

import type { AppServices } from './appServices';
import { draftRoutesStore } from './formDrafts';
import { reviewQueueKind, type QueuedReview } from './reviews';

export async function deleteAbandonedPhotos({
  ports: { photos },
  queue,
  stores,
}: AppServices): Promise<void> {
  const storedFileNames = await photos.listPhotos();
  const queuedReviews = queue.items
    .getValue()
    .filter(item => item.kind === reviewQueueKind.name)
    .map(item => item.payload as QueuedReview);
  const draftReviews = stores
    .getStore(draftRoutesStore)
    .getValue()
    .map(route => route.params.draft.review);
  const usedFileNames = [...queuedReviews, ...draftReviews].flatMap(
    review => review.photoFileNames
  );

  for (const fileName of storedFileNames) {
    if (!usedFileNames.includes(fileName)) await photos.deletePhoto(fileName);
  }
}
