// The React Query cache of API responses, keyed by endpoint name and input.

import { endpoints, SECOND_MS } from '@wayover/shared';
import {
  focusManager,
  QueryClient,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';

import { ApiError } from '../../helpers/apiError';
import type { AppClock } from '../clock';
import { fetchEstimateList } from '../estimates';
import type {
  ApiClient,
  ApiInput,
  ApiResponse,
  EndpointName,
} from '../http/apiClient';
import { fetchStayList } from '../stays';

const DEFAULT_STALE_TIME_MS = 20 * SECOND_MS;

export interface CachedResponse<Name extends EndpointName> {
  body: ApiResponse<Name>;
  /** By the app's clock. Null for a body that only `setResponse` has written. */
  fetchedAtMs: number | null;
  /** The server's version of exactly this `body`, so `setResponse` drops it. */
  version?: string;
}

export interface ApiCache {
  queryClient: QueryClient;
  /** For `useQuery`, `useQueries` and `fetchQuery`. */
  getQueryOptions<Name extends EndpointName>(
    name: Name,
    input: ApiInput<Name>
  ): { queryKey: unknown[]; queryFn(): Promise<CachedResponse<Name>> };
  /** Applies a confirmed write to a cached response. `undefined` leaves it as is. */
  setResponse<Name extends EndpointName>(
    name: Name,
    input: ApiInput<Name>,
    getNextBody: (
      body: ApiResponse<Name> | undefined
    ) => ApiResponse<Name> | undefined
  ): Promise<void>;
  /** Marks these endpoints' responses stale and refetches those in use. */
  invalidate(...names: EndpointName[]): void;
  /** Drops every response that depends on who is signed in. */
  clearUserResponses(): void;
}

/** True when a query's data was stored, or reset by the action `setState`. */
export function isDataChange(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    ['success', 'setState'].includes(event.action.type)
  );
}

function isUserQuery({ queryKey }: Query): boolean {
  return endpoints[queryKey[0] as EndpointName]?.access !== 'public';
}

/** In the background a retry would wait for focus, and block every later fetch. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    focusManager.isFocused() &&
    failureCount < 1 &&
    error instanceof ApiError &&
    (error.status ?? 0) >= 500
  );
}

export function createApiCache(api: ApiClient, clock: AppClock): ApiCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        // cachePersistence.ts evicts by size instead.
        gcTime: Infinity,
        // The system's connectivity flag is only a hint, so it pauses nothing.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  /** The two long lists are fetched as changes to the cached ones. */
  async function fetchBody<Name extends EndpointName>(
    name: Name,
    input: ApiInput<Name>
  ): Promise<{ body: unknown }> {
    const queryKey = [name, input];
    if (name === 'listEstimates')
      return fetchEstimateList(api, queryClient.getQueryData(queryKey));
    if (name === 'listStays')
      return fetchStayList(api, queryClient.getQueryData(queryKey));
    return { body: await api.call(name, input) };
  }

  async function fetchResponse<Name extends EndpointName>(
    name: Name,
    input: ApiInput<Name>
  ): Promise<CachedResponse<Name>> {
    const response = await fetchBody(name, input);
    const fetchedAtMs = clock.now().getTime();
    return { ...response, fetchedAtMs } as CachedResponse<Name>;
  }

  return {
    queryClient,

    getQueryOptions: (name, input) => ({
      queryKey: [name, input],
      queryFn: () => fetchResponse(name, input),
    }),

    async setResponse(name, input, getNextBody) {
      const filters = { queryKey: [name, input], exact: true };
      // A fetch that started before the write would overwrite it with old data.
      const wasFetching = queryClient.isFetching(filters) > 0;
      await queryClient.cancelQueries(filters);

      const updated = queryClient.setQueryData<CachedResponse<typeof name>>(
        filters.queryKey,
        cached => {
          const body = getNextBody(cached?.body);
          if (body === undefined) return undefined;
          return { body, fetchedAtMs: cached?.fetchedAtMs ?? null };
        }
      );
      if (wasFetching || updated?.fetchedAtMs === null)
        queryClient.invalidateQueries(filters);
    },

    invalidate(...names) {
      for (const name of names)
        queryClient.invalidateQueries({ queryKey: [name] });
    },

    clearUserResponses() {
      for (const query of queryClient
        .getQueryCache()
        .findAll({ predicate: isUserQuery }))
        query.reset();
    },
  };
}
