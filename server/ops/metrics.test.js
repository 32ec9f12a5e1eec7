import assert from 'node:assert/strict';
import { test } from 'node:test';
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
