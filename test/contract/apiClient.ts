import {createHash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {WebSocket} from 'ws';

import type {Schemas} from '../../dev/server/http';

/** What the contract needs from either implementation. */
export interface ContractServer {
  url: string;
  waitForCode(email: string): Promise<string>;
  resetRateLimits(): Promise<void>;
  removeMediaFiles(): Promise<void>;
  close(): Promise<void>;
}

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

export function computeRemoteKey(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function createManifest(
  fields: Partial<Schemas['Manifest']> = {},
): Schemas['Manifest'] {
  return {
    revision: randomUUID(),
    ancestors: [],
    schemaVersion: 1,
    mediaKeys: [],
    records: {},
    ...fields,
  };
}

export function postJson(server: ContractServer, path: string, body: object) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
}

export async function requestCode(
  server: ContractServer,
  email: string,
): Promise<string> {
  await server.resetRateLimits();
  await postJson(server, '/auth/code', {email});
  return server.waitForCode(email);
}

/** Returns the status and the error code, for comparison in one assertion. */
export async function readError(
  response: Response | Promise<Response>,
): Promise<[number, string]> {
  const received = await response;
  const {code}: Schemas['ErrorBody'] = await received.json();
  return [received.status, code];
}

export type SignedInClient = Awaited<ReturnType<typeof signIn>>;

export async function signIn(server: ContractServer, email = createEmail()) {
  const code = await requestCode(server, email);
  const response = await postJson(server, '/auth/verify', {email, code});
  const session: Schemas['SignInResponse'] = await response.json();

  const sendRequest = (
    method: string,
    path: string,
    headers: Record<string, string> = {},
    body?: BodyInit,
  ) =>
    fetch(server.url + path, {
      method,
      headers: {Authorization: `Bearer ${session.token}`, ...headers},
      body,
    });

  return {
    ...session,
    sendRequest,
    putMedia: (content: string, remoteKey = computeRemoteKey(content)) =>
      sendRequest('PUT', `/backup/media/${remoteKey}`, {}, content),
    getMedia: (content: string, headers?: Record<string, string>) =>
      sendRequest('GET', `/backup/media/${computeRemoteKey(content)}`, headers),
    /** Without `replacedManifest`, the request expects the account to have no backup. */
    putManifest: (manifest: object, replacedManifest?: {revision: string}) =>
      sendRequest(
        'PUT',
        '/backup/manifest',
        replacedManifest
          ? {'If-Match': `"${replacedManifest.revision}"`}
          : {'If-None-Match': '*'},
        JSON.stringify(manifest),
      ),
  };
}

/** The server pings the socket once it has accepted the token. */
export async function openEventSocket(
  server: ContractServer,
  token: string,
): Promise<WebSocket> {
  const socket = new WebSocket(`${server.url}/backup/events`);
  await once(socket, 'open');
  socket.send(token);
  return socket;
}
