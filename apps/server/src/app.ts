import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { createHttpServer } from './httpServer';
import { createLog, type Log } from './log';
import { WEB_APP_DIR } from './paths';
import { serveApi } from './routes/api';
import { sendProblem, sendUnavailable } from './routes/problems';
import { addSecurityHeaders } from './routes/securityHeaders';
import { serveWebApp } from './routes/webApp';
import { createServices } from './services';
import type { Settings } from './settings';
import { ProviderError } from './upstream';

/** No route takes a body. */
const BODY_LIMIT_BYTES = 1024;

/** The whole server, not yet listening. */
export function buildApp(
  settings: Settings,
  { log = createLog(settings), webAppDir = WEB_APP_DIR }: { log?: Log; webAppDir?: string } = {},
): FastifyInstance {
  const services = createServices(settings, log);
  const { REDIS_URL, METRICS_TOKEN, TRUST_PROXY } = settings;

  // Fastify's own logger stays off, since its messages quote addresses.
  const app = Fastify({
    serverFactory: (route) => createHttpServer(services.replies, route),
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) => void sendProblem(reply, 400, 'The address is malformed.'),
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    if (error instanceof ProviderError) return sendUnavailable(reply, error);
    const { statusCode = 500 } = error;
    if (statusCode < 500) return sendProblem(reply, statusCode, 'This server does not take such a request.');
    log.error({ err: error, route: request.routeOptions.url }, 'A request failed.');
    return sendProblem(reply, 500, 'Something went wrong in the server.');
  });
  if (REDIS_URL && !settings.sample) app.addHook('onReady', () => services.shared.connect(REDIS_URL));
  app.addHook('onClose', () => services.shared.close());

  addSecurityHeaders(app);
  void app.register(async (routes) => {
    if (METRICS_TOKEN) (await import('./routes/metrics')).serveMetrics(routes, services, METRICS_TOKEN);
    serveApi(routes, services);
    serveWebApp(routes, webAppDir);
  });
  return app;
}
