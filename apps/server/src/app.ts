import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { NAME, VERSION } from './about';
import { DataCache, ReplyCache } from './cache';
import { WEB_APP_DIR } from './paths';
import { forecastRoute } from './routes/forecast';
import { PLACE_ROUTES } from './routes/placeRoutes';
import { describeIssues, sendProblem, sendUnavailable } from './routes/problems';
import { sendReady } from './routes/sendReady';
import { serveWebApp } from './routes/webApp';
import type { Settings } from './settings';
import { PRODUCTS, ProviderError, send, type Upstream } from './upstream';

/** The whole server, not yet listening. */
export function buildApp(settings: Settings): FastifyInstance {
  const app = Fastify({ logger: { level: 'warn' } });
  const cache = new DataCache();
  const replies = new ReplyCache();
  const userAgent = [`${NAME}/${VERSION}`, settings.CONTACT].join(' ').trim();
  const upstream: Upstream = { ask: (call) => send(call, userAgent, PRODUCTS[call.product].timeoutMs) };

  void app.register(cors, { exposedHeaders: '*' });
  app.get('/healthz', () => ({ status: 'ok' }));
  for (const route of [forecastRoute, ...PLACE_ROUTES]) {
    app.get(route.path, async (request, reply) => {
      const query = v.safeParse(route.query, request.query, { abortPipeEarly: true });
      if (!query.success) return sendProblem(reply, 400, describeIssues(query.issues));
      const key = `${route.path} ${route.key(query.output)}`;
      try {
        const ready =
          replies.fresh(key) ??
          replies.store(
            key,
            await route.answer(query.output, { settings, now: Date.now(), cache, upstream }),
          );
        reply.hijack();
        sendReady(request.raw, reply.raw, ready);
      } catch (error) {
        if (error instanceof ProviderError) return sendUnavailable(reply, error);
        throw error;
      }
    });
  }
  serveWebApp(app, WEB_APP_DIR);
  return app;
}
