// The one HTTP module. Calls are typed from the shared endpoint contracts and
// reject only with an `ApiError`.

import {
  endpoints,
  errorBodySchema,
  SECOND_MS,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@wayover/shared';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from '../../helpers/apiError';
import { logError } from '../../helpers/logError';
import { translate } from '../../i18n';
import type { AppClock } from '../clock';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type ApiInput<Name extends EndpointName> = EndpointInput<
  Endpoints[Name]
>;
export type ApiResponse<Name extends EndpointName> = EndpointResponse<
  Endpoints[Name]
>;

export interface CallOptions {
  /** Sends the body as multipart/form-data, with these files under each field name. */
  files?: Record<string, unknown[]>;
}

export interface ApiClient {
  call<Name extends EndpointName>(
    name: Name,
    input: ApiInput<Name>,
    options?: CallOptions
  ): Promise<ApiResponse<Name>>;
  /** Returns a client that sends `token` even after the session has changed. */
  withToken(token: string): ApiClient;
  /** Makes a server-relative path, such as a photo's, absolute. */
  resolveUrl(path: string): string;
}

interface ApiClientOptions {
  apiUrl: string;
  clock: AppClock;
  getToken(): string | null;
  onReachabilityChange(isReachable: boolean): void;
  /** `token` is the one that the refused request carried. */
  onErrorResponse(error: ApiError, token: string | null): void;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

function buildPath(
  template: string,
  params: Record<string, string> = {}
): string {
  return template.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name]))
  );
}

function buildFormData(
  body: object = {},
  files: Record<string, unknown[]>
): FormData {
  const formData = new FormData();
  for (const [field, value] of Object.entries(body)) {
    if (value != null) formData.append(field, String(value));
  }
  for (const [field, parts] of Object.entries(files)) {
    for (const part of parts) formData.append(field, part as Blob);
  }
  return formData;
}

function isCacheable(name: EndpointName): boolean {
  const { access, method }: Endpoint = endpoints[name];
  return access === 'public' && method === 'get' && name !== 'getHealth';
}

function createUnreachableError(): ApiError {
  return new ApiError({
    status: null,
    code: 'unreachable',
    message: translate('account.failures.unreachable'),
  });
}

/**
 * On iOS axios's `timeout` covers only idle time, so a timer aborts the call.
 * Upload progress restarts it, or photos would never pass a slow connection.
 */
async function sendWithTimeout(
  config: AxiosRequestConfig
): Promise<AxiosResponse | null> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  }

  try {
    return await axios.request({
      ...config,
      signal: controller.signal,
      validateStatus: null,
      onUploadProgress:
        config.data instanceof FormData ? restartTimer : undefined,
    });
  } catch (error) {
    if (axios.isAxiosError(error)) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** Returns null unless the body has the API's error shape. */
function parseErrorResponse({
  status,
  data,
  headers,
}: AxiosResponse): ApiError | null {
  const body = status >= 400 ? errorBodySchema.safeParse(data).data : null;
  if (!body) return null;
  return new ApiError(
    { ...body.error, status },
    Number(headers['retry-after'] ?? 0)
  );
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, clock, getToken, onReachabilityChange, onErrorResponse } =
    options;
  const resolveUrl = (path: string): string =>
    axios.getUri({ baseURL: apiUrl, url: path });

  const client: ApiClient = {
    resolveUrl,
    withToken: token => createApiClient({ ...options, getToken: () => token }),

    async call(name, input, { files } = {}) {
      const endpoint: Endpoint = endpoints[name];
      const { params, query, body } = input as RequestParts;
      const token = getToken();
      const recordServerTime = clock.startOffsetSample();

      const response = await sendWithTimeout({
        method: endpoint.method,
        url: resolveUrl(buildPath(endpoint.path, params)),
        params: query,
        data: files ? buildFormData(body, files) : body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });

      const serverTime = response?.headers['x-server-time'];
      if (serverTime) {
        const result = recordServerTime({
          serverTimeMs: Number(serverTime),
          isCacheable: isCacheable(name),
        });
        if (result === 'ambiguous')
          await client.call('getHealth', {}).catch(logError);
      }

      // A captive portal or a proxy can answer with any status, even 200. Only
      // the API sends the time header and the error shape.
      const isSuccess = response && serverTime && response.status < 300;
      const error = response && parseErrorResponse(response);
      onReachabilityChange(Boolean(isSuccess || error));
      if (isSuccess) return response.data;
      if (!error) throw createUnreachableError();
      onErrorResponse(error, token);
      throw error;
    },
  };
  return client;
}
