// Syncs stays: fetches the changes since the cached list, and sends queued ones.

import type { Stay, StayList } from '@wayover/shared';

import { ApiError } from '../helpers/apiError';
import {
  mergeStayChanges,
  type StayMutation,
} from '../helpers/schengen/stayMutations';
import type { CachedResponse } from './cache/apiCache';
import type { ApiClient } from './http/apiClient';
import { openQueueStorage } from './queue/queueStorage';
import type { QueueKind } from './queue/types';
import type { StoreRegistry } from './storage/persistentStores';

export async function fetchStayList(
  api: ApiClient,
  cached?: CachedResponse<'listStays'>
): Promise<{ body: StayList }> {
  const body = cached
    ? await updateStayList(api, cached.body)
    : await api.call('listStays', {});
  return { body };
}

async function updateStayList(
  api: ApiClient,
  list: StayList
): Promise<StayList> {
  const { isFullList, stays, deletedIds, cursor } = await api.call(
    'listStayChanges',
    {
      query: { since: list.cursor },
    }
  );
  if (isFullList) return { stays, cursor };
  return { stays: mergeStayChanges(list.stays, stays, deletedIds), cursor };
}

export function discardRefusedMutations(
  stores: StoreRegistry,
  stayId: string
): Promise<void> {
  return openQueueStorage(stores).update(items => {
    const keptItems = items.filter(
      ({ kind, status, payload }) =>
        kind !== stayQueueKind.name ||
        status !== 'refused' ||
        (payload as StayMutation).stay.id !== stayId
    );
    return keptItems.length < items.length ? keptItems : items;
  });
}

/** Resolves with the stored stay, or with null after a deletion. */
async function sendMutation(
  api: ApiClient,
  mutation: StayMutation
): Promise<Stay | null> {
  const { id, ...fields } = mutation.stay;
  const params = { id };
  if (mutation.type === 'delete') {
    const query = { baseVersion: fields.version };
    await api.call('deleteStay', { params, query });
    return null;
  }
  const body = { ...fields, baseVersion: mutation.baseVersion };
  return (await api.call('saveStay', { params, body })).stay;
}

export const stayQueueKind: QueueKind<StayMutation, Stay | null> = {
  name: 'stay',

  async send(mutation, { api, cache }) {
    try {
      return await sendMutation(api, mutation);
    } catch (error) {
      // A refusal means that the cached list is out of date.
      if (error instanceof ApiError && !error.isTransient)
        cache.invalidate('listStays');
      throw error;
    }
  },

  async onSent(storedStay, { stay }, { cache, stores }) {
    // The ids also differ when the server merged two day trips.
    const deletedIds = storedStay?.id === stay.id ? [] : [stay.id];
    const savedStays = storedStay ? [storedStay] : [];
    await cache.setResponse('listStays', {}, cached => ({
      cursor: cached?.cursor ?? 0,
      stays: mergeStayChanges(cached?.stays ?? [], savedStays, deletedIds),
    }));
    await discardRefusedMutations(stores, stay.id);
  },
};
