import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { API_URL } from '../support/environment';

export const OUTAGE_KINDS = ['connection resets', '502 responses', 'timeouts'] as const;

type OutageKind = (typeof OUTAGE_KINDS)[number];

const BAD_GATEWAY_RESPONSE =
  'HTTP/1.1 502 Bad Gateway\r\nContent-Length: 0\r\nConnection: close\r\n\r\n';

/** Starts a TCP proxy to the API, so that a test can have an outage without affecting the others. */
export async function startApiProxy() {
  const { hostname, port } = new URL(API_URL);
  const sockets = new Set<Socket>();
  let outageKind: OutageKind | null = null;
  let failedConnectionCount = 0;

  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => socket.destroy()));
    if (outageKind === null) {
      pipeline(socket, connect(Number(port), hostname), socket, () => socket.destroy());
      return;
    }
    failedConnectionCount += 1;
    if (outageKind === 'connection resets') {
      socket.resetAndDestroy();
    } else if (outageKind === '502 responses') {
      socket.once('data', () => socket.end(BAD_GATEWAY_RESPONSE));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getFailedConnectionCount: () => failedConnectionCount,

    /** Closes the open connections, and fails new ones until `endOutage`. */
    startOutage(kind: OutageKind) {
      outageKind = kind;
      sockets.forEach((socket) => socket.destroy());
    },

    endOutage() {
      outageKind = null;
    },

    close() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}

export type ApiProxy = Awaited<ReturnType<typeof startApiProxy>>;
