// A client for the /dev routes, shared by the stand-ins and the preview's panel.

import axios, { type AxiosInstance } from 'axios';

const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 10_000;

export function createDevApi(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: `${apiUrl}/dev`,
    timeout: REQUEST_TIMEOUT_MS,
  });
}

/**
 * Passes each response of `path` to `onResponse` until `signal` aborts. Resolves
 * after the first attempt. A failed request is retried at the next interval.
 */
export async function pollDevRoute<Body>(
  devApi: AxiosInstance,
  path: string,
  onResponse: (body: Body) => void,
  signal?: AbortSignal
): Promise<void> {
  const response = await devApi.get<Body>(path, { signal }).catch(() => null);
  if (signal?.aborted) return;
  if (response) onResponse(response.data);
  setTimeout(
    () => pollDevRoute(devApi, path, onResponse, signal),
    POLL_INTERVAL_MS
  );
}
