// Hooks that read and write the /dev routes for the panel.

import type { AxiosRequestConfig } from 'axios';
import { useEffect, useState } from 'react';

import { createDevApi, pollDevRoute } from '../../stand-ins/app/devApi';

const devApi = createDevApi(location.origin);

/** The latest response of `path`, or null before the first one. */
export function usePolledDevRoute<Body>(path: string): Body | null {
  const [body, setBody] = useState<Body | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    pollDevRoute<Body>(devApi, path, setBody, controller.signal);
    return () => controller.abort();
  }, [path]);
  return body;
}

interface DevRequest<Body> {
  /** Resolves with null and sets `error` when the request fails. */
  sendRequest(config: AxiosRequestConfig): Promise<Body | null>;
  error: string | null;
}

export function useDevRequest<Body>(): DevRequest<Body> {
  const [error, setError] = useState<string | null>(null);
  return {
    error,
    async sendRequest(config) {
      setError(null);
      try {
        return (await devApi.request<Body>(config)).data;
      } catch (cause) {
        setError(`${(cause as Error).message}. See the output of npm run dev.`);
        return null;
      }
    },
  };
}
