import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/server.js';
import { handshake } from './testing/handshake.js';

async function statuses(count, call) {
  const seen = [];
  for (let index = 0; index < count; index += 1) seen.push((await call(index)).status);
  return seen;
}
const from = (address) => ({ 'x-forwarded-for': address });
const health = (server, address) => server.anonymous.get('/health', undefined, from(address));

test('colleagues on one address each have their own allowance', async (t) => {
  const server = await startServer(t, { rateLimit: 3 });
  const [busy, colleague] = [await server.signIn('busy'), await server.signIn('colleague')];
  assert.deepEqual(await statuses(3, () => busy.get('/me')), [200, 200, 429]);
  assert.ok((await busy.get('/me')).headers['retry-after'] > 0);
  assert.deepEqual(await statuses(4, () => server.anonymous.get('/me')), [401, 401, 401, 429]);
  assert.equal((await colleague.get('/me')).status, 200);
});

test('a flood from an address leaves it sign-in, the health check and its feed', async (t) => {
  const server = await startServer(t, { rateLimit: 2 });
  const feed = await server.feed();
  const unknown = (index) => server.anonymous.get(`/nothing-${index}`);
  const forged = () => server.client('fmd_forged').post('/ingest/ticks', { ticks: [] });
  assert.deepEqual(await statuses(3, unknown), [404, 404, 429]);
  assert.deepEqual(await statuses(3, forged), [401, 401, 429]);

  assert.equal((await server.anonymous.get('/ready')).status, 200);
  assert.equal((await server.signIn()).user.userId, 'analyst');
  const heartbeat = () => feed.post('/ingest/ticks', { ticks: [] });
  assert.deepEqual(await statuses(3, heartbeat), [200, 200, 200]);
});

test('a forwarded address counts only when a trusted proxy gives it', async (t) => {
  const direct = await startServer(t, { rateLimit: 1 });
  const proxied = await startServer(t, { rateLimit: 1, trustedProxies: ['127.0.0.1'] });

  assert.deepEqual(await statuses(2, (n) => health(direct, `192.0.2.${n}`)), [200, 429]);
  assert.deepEqual(await statuses(2, (n) => health(proxied, `192.0.2.${n}`)), [200, 200]);
  assert.equal((await health(proxied, '192.0.2.9, 192.0.2.1')).status, 429);
  assert.deepEqual(await statuses(2, (n) => health(proxied, `2001:db8::${n}`)), [200, 429]);
});

test('WebSocket handshakes are limited for each address, behind a proxy too', async (t) => {
  const server = await startServer(t, { rateLimit: 2, trustedProxies: ['127.0.0.1'] });
  const url = await server.listen();
  const open = (path, address) => () => handshake(url + path, from(address));

  assert.deepEqual(await statuses(3, open('/stream', '192.0.2.1')), [101, 101, 429]);
  assert.ok((await open('/stream', '192.0.2.1')()).headers['retry-after'] > 0);
  assert.deepEqual(await statuses(1, open('/stream', '192.0.2.2')), [101]);
  assert.deepEqual(await statuses(3, open('/ingest/stream', '192.0.2.2')), [401, 401, 429]);
});
