import type { FastifyInstance } from 'fastify';
import { createHash, timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import type { Services } from '../services';
import { WINDOWS } from '../upstream';
import { sendProblem } from './problems';

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

function watchState(registry: Registry, { providers, replies, store, shared }: Services): void {
  const gauge = (
    name: string,
    help: string,
    label: string,
    read: () => [string, number | boolean][],
  ): Gauge =>
    new Gauge({
      name,
      help,
      labelNames: [label],
      registers: [registry],
      collect() {
        for (const [key, value] of read()) this.set({ [label]: key }, Number(value));
      },
    });
  gauge('weather_budget_left', "Weighted calls left of Open-Meteo's budget.", 'window', () =>
    providers.budget.limits
      ? WINDOWS.map((window) => [window, providers.budget.left(window, Date.now())])
      : [],
  );
  gauge('weather_breaker_open', '1 while a failing product is left alone.', 'product', () =>
    Object.entries(providers.breakers).map(([product, breaker]) => [product, breaker.isOpen]),
  );
  gauge('weather_provider_paused', '1 after a 429 or 403, until calls resume.', 'provider', () =>
    Object.entries(providers.gates).map(([provider, { pause }]) => [provider, pause.isOn]),
  );
  gauge('weather_cache_bytes', 'Memory that each cache holds.', 'cache', () => [
    ['replies', replies.bytes],
    ['data', store.bytes],
  ]);
  gauge('weather_shared', 'Whether Redis answers, and the replicas last seen there.', 'figure', () => [
    ['up', shared.isUp],
    ['replicas', shared.replicas],
  ]);
}

/** Prometheus metrics for the bearer of the token. Every label comes from a fixed list, never from a request. */
export function serveMetrics(app: FastifyInstance, services: Services, token: string): void {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  watchState(registry, services);

  new Counter({
    name: 'weather_cache_hits_total',
    help: 'Requests answered with a cached reply.',
    registers,
    collect() {
      this.reset();
      this.inc(services.replies.hits);
    },
  });
  const routed = new Counter({
    name: 'weather_routed_requests_total',
    help: 'Requests that the cache did not answer at once.',
    labelNames: ['route', 'status'],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    routed.inc({ route: request.routeOptions.url ?? 'none', status: reply.statusCode });
    done();
  });
  const calls = new Counter({
    name: 'weather_provider_calls_total',
    help: 'Attempts to call a provider, by how they ended.',
    labelNames: ['product', 'outcome'],
    registers,
  });
  services.providers.onOutcome = (product, outcome) => calls.inc({ product, outcome });

  app.get('/metrics', async (request, reply) => {
    if (!timingSafeEqual(digest(request.headers.authorization ?? ''), digest(`Bearer ${token}`))) {
      return sendProblem(
        reply.header('www-authenticate', 'Bearer'),
        401,
        'Send METRICS_TOKEN as a bearer token.',
      );
    }
    return reply
      .header('cache-control', 'no-store')
      .type(registry.contentType)
      .send(await registry.metrics());
  });
}
