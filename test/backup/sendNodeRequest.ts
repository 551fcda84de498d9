import {once} from 'node:events';
import {request, type IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';

/** A `fetch` on node:http, because jest-expo replaces the global one with a stub. */
export async function sendNodeRequest(
  url: string,
  {method, headers, body, signal}: RequestInit,
): Promise<Response> {
  const outgoing = request(url, {
    method,
    headers: headers as Record<string, string>,
    signal: signal ?? undefined,
  });
  const [incoming]: IncomingMessage[] = await once(
    outgoing.end(body),
    'response',
  );
  // From here on, a lost connection also rejects the read of the body.
  outgoing.on('error', () => {});
  const bytes = await buffer(incoming);
  return new Response(bytes.length > 0 ? bytes : null, {
    status: incoming.statusCode,
    headers: incoming.headers as Record<string, string>,
  });
}
