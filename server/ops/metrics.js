import { Refusal } from '@fmd/core/errors.js';
import { SECOND } from '@fmd/core/time.js';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { sameSecret } from '../accounts/secrets.js';
import { bearerToken } from '../http/access.js';

/** Prometheus metrics at /metrics, for the holder of the metrics token. */
export function serveMetrics(app, { config, clock }, { stream, market }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const metric = (Kind, name, help, rest) =>
    new Kind({ name, help, registers: [registry], ...rest });

  const clients = metric(Gauge, 'fmd_stream_clients', 'Signed-in stream clients');
  const priceAge = metric(Gauge, 'fmd_price_age_seconds', 'Time since the last accepted price');
  const requests = metric(Histogram, 'fmd_request_seconds', 'Time taken to answer a request', {
    labelNames: ['method', 'route', 'status'],
  });

  let pricedAt = clock.now();
  market.live.onPrice(() => (pricedAt = clock.now()));
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / SECOND);
  });

  app.get('/metrics', { config: { access: 'open' }, schema: { hide: true } }, (request, reply) => {
    if (!sameSecret(bearerToken(request) ?? '', config.metricsToken)) {
      throw new Refusal(401, 'unauthenticated', 'The metrics token is needed.');
    }
    clients.set(stream.clientCount());
    priceAge.set((clock.now() - pricedAt) / SECOND);
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
