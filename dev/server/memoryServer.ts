import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {WebSocketServer} from 'ws';

import {createCodeInbox} from '../smtp/codeInbox';
import {Accounts} from './accounts';
import {serveEventSocket} from './events';
import {createFaultResponse, type Fault, Faults} from './faults';
import type {ApiResponse} from './http';
import {Images} from './images';
import {createRouter} from './router';

const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
  'Access-Control-Allow-Headers':
    'Authorization, Content-Type, If-Match, If-None-Match, Range',
  'Access-Control-Expose-Headers': 'Content-Range, ETag, Retry-After',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

export interface MemoryServerOptions {
  /** Defaults to any free port. */
  port?: number;
  /** Without a catalog, image search responds 503. */
  catalogDirectory?: string;
  /** Returns epoch milliseconds. Defaults to the system clock. */
  getTime?: () => number;
  onCode?: (email: string, code: string) => void;
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

/** Starts a loopback server with the routes of server/openapi.json and no persistence. */
export async function startMemoryServer({
  port = 0,
  catalogDirectory,
  getTime = Date.now,
  onCode,
}: MemoryServerOptions = {}) {
  const inbox = createCodeInbox();
  const accounts = new Accounts(getTime, (email, code) => {
    inbox.addCode(email, code);
    onCode?.(email, code);
  });
  const routeRequest = createRouter(accounts, new Images(catalogDirectory));
  const faults = new Faults();
  const requests: {method: string; path: string}[] = [];

  async function serveRequest(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
  ) {
    const {method = 'GET', headers} = incoming;
    if (method === 'OPTIONS') {
      sendResponse(outgoing, {status: 204}, {});
      return;
    }
    const url = new URL(incoming.url ?? '/', 'http://localhost');
    requests.push({method, path: url.pathname});
    const fault = faults.matchRequest(method, url.pathname);
    const body = await buffer(incoming);
    await fault.holdUntil;
    if (fault.delayMs) {
      await sleep(fault.delayMs);
    }

    if (fault.disconnect === 'beforeHandling') {
      outgoing.destroy();
    } else if (fault.status) {
      sendResponse(
        outgoing,
        createFaultResponse(fault.status, fault.retryAfterSeconds),
        fault,
      );
    } else {
      sendResponse(outgoing, routeRequest({method, url, headers, body}), fault);
    }
  }

  const httpServer = createServer((incoming, outgoing) => {
    // Reading the body fails when the client disconnects.
    serveRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/backup/events',
  });
  socketServer.on('connection', socket => serveEventSocket(socket, accounts));

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    faults,
    /** Every request so far, in order of arrival. */
    requests,
    waitForCode: inbox.waitForCode,
    /** Signs in without a code. */
    createSession: (email: string) => accounts.createSession(email),
    endAllSessions: () => accounts.endAllSessions(),
    resetRateLimits: async () => accounts.resetRateLimits(),
    /** Simulates the loss of the media directory. */
    removeMediaFiles: async () => accounts.removeMediaFiles(),
    async close() {
      socketServer.clients.forEach(socket => socket.terminate());
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

function sendResponse(
  outgoing: ServerResponse,
  {status, headers, body}: ApiResponse,
  {disconnect}: Fault,
) {
  outgoing.writeHead(status, {
    ...COMMON_HEADERS,
    ...headers,
    ...(body && {'Content-Length': body.length}),
  });
  if (disconnect === undefined) {
    outgoing.end(body);
  } else if (disconnect === 'duringResponse' && body) {
    outgoing.write(body.subarray(0, body.length >> 1), () =>
      outgoing.destroy(),
    );
  } else {
    outgoing.destroy();
  }
}
