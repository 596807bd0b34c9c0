// Forwards the page's API requests to the server, through the simulated
// connection. The /dev routes bypass the simulation.

import type { Connect, Plugin } from 'vite';

import {
  formatConnectionCookie,
  type ConnectionMode,
} from '../stand-ins/browser/connection';

const SLOW_CONNECTION_DELAY_MS = 3000;
const DROP_PROBABILITY = 0.5;

const simulateConnection: Connect.NextHandleFunction = (
  request,
  response,
  next
) => {
  const { host, cookie = '' } = request.headers;
  const { port } = new URL(`http://${host}`);
  const hasMode = (mode: ConnectionMode): boolean =>
    cookie.includes(formatConnectionCookie(port, mode));

  const dropRequest = (): void => {
    // Browsers silently retry a request whose socket closes before any response.
    response.writeHead(200, {
      'Content-Length': 1,
      'Cache-Control': 'no-store',
    });
    response.flushHeaders();
    request.socket.end();
  };

  if (hasMode('offline')) {
    dropRequest();
  } else if (hasMode('dropping') && Math.random() < DROP_PROBABILITY) {
    setTimeout(dropRequest, SLOW_CONNECTION_DELAY_MS);
  } else if (hasMode('dropping') || hasMode('slow')) {
    setTimeout(next, SLOW_CONNECTION_DELAY_MS);
  } else {
    next();
  }
};

export function createApiProxyPlugin(apiUrl: string): Plugin {
  const addMiddleware = (server: { middlewares: Connect.Server }): void => {
    server.middlewares.use('/v1', simulateConnection);
  };
  return {
    name: 'api-proxy',
    config: () => ({
      server: { proxy: { '^/(v1/|dev/|legal/|health$)': apiUrl } },
    }),
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
