// Answers the app's axios requests from a table, without a network.

import axios, { AxiosError } from 'axios';

export const STUB_API_URL = 'https://api.test';

/**
 * `handlers` maps 'POST /v1/reports' to a function from the recorded request to
 * `{status, data, headers}`. Any other request fails with a network error.
 * Returns the list in which the handled requests are recorded.
 */
export function stubApi(handlers = {}) {
  const requests = [];
  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url.replace(STUB_API_URL, '')}`;
    if (!handlers[route])
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const request = {
      route,
      query: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
      signal: config.signal,
      onUploadProgress: config.onUploadProgress,
    };
    requests.push(request);
    return {
      status: 200,
      headers: { 'x-server-time': String(Date.now()) },
      ...(await handlers[route](request)),
    };
  };
  return requests;
}

export function buildErrorResponse(
  status: number,
  code: string,
  details?: object
) {
  return {
    status,
    data: { error: { code, message: `Refused: ${code}`, details } },
  };
}

export function buildSession(userId: string, profile = {}) {
  return {
    token: `token-${userId}`,
    user: {
      id: userId,
      email: `${userId}@example.com`,
      role: 'user',
      displayName: '',
      homeCurrency: 'EUR',
      passportType: 'other',
      reminderLeadDays: 7,
      timeZone: 'Europe/Belgrade',
      ...profile,
    },
  };
}
