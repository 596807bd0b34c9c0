// The writes behind flagging, moderating, blocking and deleting. Each shows its
// outcome in a toast, refreshes the affected lists, and never rejects.

import type {
  FlagReason,
  ItemReference,
  ModerationDecision,
} from '@wayover/shared';

import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { translate } from '../../i18n';
import type { EndpointName } from '../../services/http/apiClient';
import { reviewQueueKind } from '../../services/reviews';
import { useErrorToast } from '../useErrorToast';
import { useQueueItems } from '../useQueueItems';

const FLAG_ENDPOINTS = {
  review: 'flagReview',
  report: 'flagReport',
  reading: 'flagReading',
} as const;
const BLOCK_QUERIES: EndpointName[] = ['listReviews', 'listBlocks'];

interface CommunityActions {
  flagItem(item: ItemReference, reason: FlagReason): Promise<void>;
  decideItem(item: ItemReference, decision: ModerationDecision): Promise<void>;
  blockAuthor(reviewId: string): Promise<void>;
  deleteBlock(blockId: string): Promise<void>;
  deleteReview(reviewId: string): Promise<void>;
}

function listAffectedQueries({ kind }: ItemReference): EndpointName[] {
  return kind === 'review'
    ? ['getModerationQueue', 'listReviews']
    : ['getModerationQueue', 'getBreakdown', 'listEstimates', 'getTrend'];
}

export function useCommunityActions(): CommunityActions {
  const { api, cache, queue } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const queuedReviews = useQueueItems(reviewQueueKind);

  async function reportOutcome(
    request: Promise<unknown>,
    successMessage: string,
    affectedQueries: EndpointName[]
  ): Promise<void> {
    await request.then(() => showToast({ message: successMessage }), showError);
    // Also after a failure, which often means that the item is already gone.
    cache.invalidate(...affectedQueries);
  }

  async function deleteReviewEverywhere(id: string): Promise<void> {
    await api.call('deleteReview', { params: { id } });
    // After a lost response the review is still queued, and would be posted again.
    const queuedCopy = queuedReviews.find(item => item.payload.id === id);
    if (queuedCopy) await queue.discard(queuedCopy.id);
  }

  return {
    flagItem: (item, reason) =>
      reportOutcome(
        api.call(FLAG_ENDPOINTS[item.kind], {
          params: { id: item.id },
          body: { reason },
        }),
        translate('community.actions.flagged'),
        listAffectedQueries(item)
      ),
    decideItem: (item, decision) =>
      reportOutcome(
        api.call('decideItem', {
          body: { kind: item.kind, id: item.id, decision },
        }),
        translate(`community.moderation.toasts.${decision}`),
        listAffectedQueries(item)
      ),
    blockAuthor: reviewId =>
      reportOutcome(
        api.call('blockAuthor', { body: { reviewId } }),
        translate('community.actions.blocked'),
        BLOCK_QUERIES
      ),
    deleteBlock: id =>
      reportOutcome(
        api.call('deleteBlock', { params: { id } }),
        translate('community.blocks.unblocked'),
        BLOCK_QUERIES
      ),
    deleteReview: id =>
      reportOutcome(
        deleteReviewEverywhere(id),
        translate('community.actions.deleted'),
        ['listReviews']
      ),
  };
}
