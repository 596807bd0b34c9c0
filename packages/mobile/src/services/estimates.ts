// Fetches the list of estimates as the changes since the cached one.

import { applyEstimateChanges } from '@wayover/shared';

import type { CachedResponse } from './cache/apiCache';
import type { ApiClient } from './http/apiClient';

type VersionedList = Pick<CachedResponse<'listEstimates'>, 'body' | 'version'>;

export async function fetchEstimateList(
  api: ApiClient,
  cached?: VersionedList
): Promise<VersionedList> {
  const changes = await api.call('listEstimateChanges', {
    query: { since: cached?.version },
  });
  const estimates = applyEstimateChanges(cached?.body.estimates ?? [], changes);
  return { body: { estimates }, version: changes.version };
}
