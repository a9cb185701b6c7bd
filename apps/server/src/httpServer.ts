import { createServer, type RequestListener, type Server } from 'node:http';
import type { ReplyCache } from './cache';
import { sendReady } from './routes/sendReady';

/** Longer than the 60 s for which load balancers keep an idle connection. */
const KEEP_ALIVE_MS = 72_000;
const REQUEST_MS = 15_000;

/** Answers a cached address before any routing or parsing, and passes the rest on. */
export function createHttpServer(replies: ReplyCache, route: RequestListener): Server {
  const options = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS, headersTimeout: REQUEST_MS };
  const server = createServer(options, (request, response) => {
    // While closing, the router tells each client to leave.
    const ready = request.method === 'GET' && server.listening && replies.freshAt(request.url ?? '');
    if (ready) sendReady(request, response, ready);
    else route(request, response);
  });
  return server;
}
