import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAlertDesk } from '../testing/alerts.js';
import { addInstruments, sendTicks } from '../testing/market.js';
import { startServer } from '../testing/server.js';
import { openStream } from '../testing/stream.js';

test('metrics are off until a token is set, and readiness is public', async (t) => {
  const server = await startServer(t);
  assert.equal((await server.anonymous.get('/metrics')).status, 404);
  assert.deepEqual((await server.anonymous.get('/ready')).body, { status: 'ready' });
});

test('the holder of the metrics token sees clients and the age of the last price', async (t) => {
  const server = await startServer(t, { metricsToken: 'scraper' });
  const session = await server.signIn();
  await openStream(server, session);
  await addInstruments(server, 'AAA');
  await server.clock.advance(1000);
  sendTicks(server, { ric: 'AAA', last: '10' });
  await server.clock.advance(3000);

  assert.equal((await server.anonymous.get('/metrics')).status, 401);
  assert.equal((await session.get('/metrics')).status, 401);
  const { body } = await server.client('scraper').get('/metrics');
  assert.match(body, /^fmd_stream_clients 1$/m);
  assert.match(body, /^fmd_price_age_seconds 3$/m);
  assert.match(body, /^fmd_request_seconds_count{method="GET",route="\/me",status="200"} 1$/m);
});

test('metrics show the age of each feed, the health of each source and the duties', async (t) => {
  const server = await startServer(t, { metricsToken: 'scraper' });
  const feed = await server.feed('desk');
  await feed.post('/ingest/ticks', { ticks: [] });
  await server.clock.advance(2000);
  // No event announces these rows, so nothing polls them.
  const source = { url: 'http://127.0.0.1:9/', sourceType: 'web', premium: 0, everySeconds: 60 };
  const rows = [
    { ...source, source: 'Flaky', failures: 3, succeededAt: server.clock.now() - 90_000 },
    { ...source, source: 'New', failures: 0, succeededAt: null },
  ];
  await server.store.write((trx) => trx.insertInto('newsSources').values(rows).execute());

  const lines = (await server.client('scraper').get('/metrics')).body.split('\n');
  for (const line of [
    'fmd_feed_age_seconds{feed="desk"} 2',
    'fmd_source_failures{source="Flaky"} 3',
    'fmd_source_age_seconds{source="Flaky"} 90',
    'fmd_source_age_seconds{source="New"} +Inf',
    'fmd_duty_held{duty="alerts"} 1',
    'fmd_database_up 1',
  ]) {
    assert.ok(lines.includes(line), line);
  }
});

test('metrics count each alert with its lag', async (t) => {
  const { server, save, tick, fires } = await startAlertDesk(t, { metricsToken: 'scraper' });
  await save({});
  await fires();
  tick('106');
  assert.equal((await fires()).length, 1);
  const { body } = await server.client('scraper').get('/metrics');
  assert.match(body, /^fmd_alert_lag_seconds_bucket{le="0.01"} 1$/m);
  assert.match(body, /^fmd_alert_backlog 0$/m);
});
