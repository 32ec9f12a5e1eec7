import { Refusal } from '@fmd/core/errors.js';
import { SECOND } from '@fmd/core/time.js';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { sameSecret } from '../accounts/secrets.js';
import { bearerToken } from '../http/access.js';
import { listSources } from '../news/sources.js';
import { endsWithin } from '../platform/patience.js';

/** Prometheus metrics at /metrics, for the holder of the metrics token. */
export function serveMetrics(
  app,
  { config, clock, store, bus, duties },
  { stream, market, alerts },
) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const registers = [registry];
  const secondsSince = (instant) => (clock.now() - instant) / SECOND;

  /** With a `label`, `read` gives pairs of its value and the figure. */
  const gauge = (name, help, read, label) =>
    new Gauge({
      name,
      help,
      registers,
      labelNames: label ? [label] : [],
      collect() {
        if (!label) return this.set(Number(read()));
        this.reset();
        for (const [key, value] of read()) this.set({ [label]: key }, Number(value));
      },
    });

  gauge('fmd_stream_clients', 'Signed-in stream clients', stream.clientCount);
  gauge('fmd_bus_linked', 'Whether NATS, if set, is connected', bus.isLinked);
  gauge(
    'fmd_duty_held',
    'Whether this server owns the duty',
    () => Object.entries(duties.held()),
    'duty',
  );

  let pricedAt = clock.now();
  market.live.onPrice(() => (pricedAt = clock.now()));
  gauge('fmd_price_age_seconds', 'Time since the last accepted price', () =>
    secondsSince(pricedAt),
  );

  const heardAt = new Map();
  bus.subscribe('market.ticks', ({ feed, at }) => void heardAt.set(feed, at));
  bus.subscribe('feed.revoked', ({ name }) => void heardAt.delete(name));
  const feedAges = () => [...heardAt].map(([feed, instant]) => [feed, secondsSince(instant)]);
  gauge('fmd_feed_age_seconds', "Time since the feed's last batch or heartbeat", feedAges, 'feed');

  // Null while the database does not answer, which is when the other figures are needed most.
  let sources = null;
  async function readSources() {
    let rows = null;
    const reading = listSources(store.db).then((found) => (rows = found));
    await endsWithin(2 * SECOND, reading).catch(() => {});
    sources = rows;
  }
  const bySource = (name, help, figure) =>
    gauge(name, help, () => (sources ?? []).map((row) => [row.source, figure(row)]), 'source');
  gauge('fmd_database_up', 'Whether the database answers', () => sources !== null);
  bySource('fmd_source_failures', 'Failed polls in a row', ({ failures }) => failures);
  bySource('fmd_source_age_seconds', 'Time since the last good poll', ({ succeededAt }) =>
    succeededAt === null ? Infinity : secondsSince(succeededAt),
  );

  gauge('fmd_alert_backlog', 'Rules with a change that is not committed yet', alerts.backlog);
  const alertLag = new Histogram({
    name: 'fmd_alert_lag_seconds',
    help: 'Time from a price or story to the commit of its alert',
    buckets: [0.01, 0.05, 0.25, 1, 5, 30, 300],
    registers,
  });
  alerts.onFired((lagMs) => alertLag.observe(lagMs / SECOND));

  const requests = new Histogram({
    name: 'fmd_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / SECOND);
  });

  app.get(
    '/metrics',
    { config: { access: 'open' }, schema: { hide: true } },
    async (request, reply) => {
      if (!sameSecret(bearerToken(request) ?? '', config.metricsToken)) {
        throw new Refusal(401, 'unauthenticated', 'The metrics token is needed.');
      }
      await readSources();
      reply.type(registry.contentType).header('cache-control', 'no-store');
      return registry.metrics();
    },
  );
}
