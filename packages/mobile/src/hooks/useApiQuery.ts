// Reads a GET endpoint through the persisted cache.

import { endpoints } from '@wayover/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ApiError } from '../helpers/apiError';
import type { CachedResponse } from '../services/cache/apiCache';
import type {
  ApiInput,
  ApiResponse,
  EndpointName,
} from '../services/http/apiClient';
import { useIsOnline } from './useIsOnline';
import { useObservable } from './useObservable';

export interface ApiQueryOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Polls while the app is in the foreground. */
  refetchInterval?: number | false;
  /** Keeps the previous input's data while the new input loads. */
  keepPrevious?: boolean;
}

export interface ApiQuery<Data> {
  /** Stays set when a refetch fails. */
  data: Data | undefined;
  /** When `data` was fetched, by the app's clock. */
  asOf: Date | null;
  /** The first fetch is in flight and nothing is cached. */
  isLoading: boolean;
  /** `data` is set, but the device is offline or the last refetch failed. */
  isStale: boolean;
  /** `data` belongs to the previous input. */
  isPrevious: boolean;
  error: ApiError | null;
  refetch(): Promise<unknown>;
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: ApiInput<Name>,
  { enabled = true, keepPrevious, ...overrides }: ApiQueryOptions = {}
): ApiQuery<ApiResponse<Name>> {
  const { cache, session } = useServices();
  const isOnline = useIsOnline();
  const { token } = useObservable(session);
  const needsToken = !['public', 'optional'].includes(endpoints[name].access);
  // Read again at fetch time: a refetch can start before sign-out has rendered.
  const canFetch = (): boolean =>
    !needsToken || Boolean(token && session.getValue().token);

  const { data, error, isLoading, isPlaceholderData, refetch } = useQuery<
    CachedResponse<Name>,
    ApiError
  >({
    ...cache.getQueryOptions(name, input),
    ...overrides,
    enabled: enabled && canFetch,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const fetchedAtMs = data?.fetchedAtMs;
  const asOf = useMemo(
    () => (fetchedAtMs ? new Date(fetchedAtMs) : null),
    [fetchedAtMs]
  );

  return {
    data: data?.body,
    asOf,
    isLoading,
    isStale: data !== undefined && (!isOnline || error !== null),
    isPrevious: isPlaceholderData,
    error,
    refetch,
  };
}
