import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { refuse } from '../refusal';
import type { Vault } from '../vault';

/** This process's figures in Prometheus's format, for whoever holds the operator's token. */
export function serveMetrics(server: FastifyInstance, vault: Vault, token: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'How long requests took, by route and status',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
    registers: [registry],
  });

  server.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // A route's pattern, never its address, which would make a series for each record.
    const route = routeOptions.url ?? 'none';
    requests.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });

  const expected = vault.digest('metrics', `Bearer ${token}`);
  server.get('/metrics', async (request, reply) => {
    if (!vault.matches(expected, 'metrics', request.headers.authorization ?? '')) refuse('not_found');
    return reply
      .type(registry.contentType)
      .header('cache-control', 'no-store')
      .send(await registry.metrics());
  });
}
