// A TCP proxy in front of PostgreSQL that can drop all traffic without closing a socket.

import { once } from 'node:events';
import { connect, createServer } from 'node:net';

export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = [];
  let isDropping = false;

  function forwardTraffic(source, destination) {
    sockets.push(source);
    source.on('data', data => isDropping || destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer(client => {
    const upstream = connect(Number(port || 5432), hostname);
    forwardTraffic(client, upstream);
    forwardTraffic(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    setDropping: (value: boolean) => (isDropping = value),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
