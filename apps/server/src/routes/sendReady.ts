import type { IncomingMessage, ServerResponse } from 'node:http';
import { gunzipSync } from 'node:zlib';
import type { ReadyReply } from '../cache';

/** A date must match exactly: a later one may be another replica's, for another body. */
function isUnchanged({ headers }: IncomingMessage, reply: ReadyReply): boolean {
  const tags = headers['if-none-match'];
  return tags ? tags.includes(reply.etag.slice(2)) : headers['if-modified-since'] === reply.lastModified;
}

/** The request's Cache-Control is for the phone's own HTTP cache, so it does not stop a 304. */
export function sendReady(request: IncomingMessage, response: ServerResponse, reply: ReadyReply): void {
  const headers = {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': '*',
    vary: 'accept-encoding',
    etag: reply.etag,
    expires: reply.expires,
    'last-modified': reply.lastModified,
  };
  if (!reply.gzip) return void response.writeHead(204, headers).end();
  if (isUnchanged(request, reply)) return void response.writeHead(304, headers).end();
  const takesGzip = request.headers['accept-encoding']?.includes('gzip');
  const body = takesGzip ? reply.gzip : gunzipSync(reply.gzip);
  response
    .writeHead(200, {
      ...headers,
      'content-type': 'application/json; charset=utf-8',
      'content-length': body.length,
      ...(takesGzip && { 'content-encoding': 'gzip' }),
    })
    .end(body);
}
