import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import pino from 'pino';
import { PASSWORD, startServer } from '../testing/server.js';

async function statuses(count, call) {
  const seen = [];
  for (let index = 0; index < count; index += 1) seen.push((await call(index)).status);
  return seen;
}
const from = (address) => ({ 'x-forwarded-for': address });

test('colleagues on one address each have their own allowance', async (t) => {
  const server = await startServer(t, { rateLimit: 3 });
  const [busy, colleague] = [await server.signIn('busy'), await server.signIn('colleague')];
  assert.deepEqual(await statuses(3, () => busy.get('/me')), [200, 200, 429]);
  assert.ok((await busy.get('/me')).headers['retry-after'] > 0);
  assert.deepEqual(await statuses(2, () => server.anonymous.get('/me')), [401, 429]);
  assert.equal((await colleague.get('/me')).status, 200);
});

test('a forwarded address counts only when a trusted proxy gives it', async (t) => {
  const direct = await startServer(t, { rateLimit: 1 });
  const proxied = await startServer(t, { rateLimit: 1, trustedProxies: ['127.0.0.1'] });
  const health = (server, address) => server.anonymous.get('/health', undefined, from(address));

  assert.deepEqual(await statuses(2, (n) => health(direct, `192.0.2.${n}`)), [200, 429]);
  assert.deepEqual(await statuses(2, (n) => health(proxied, `192.0.2.${n}`)), [200, 200]);
  assert.equal((await health(proxied, '192.0.2.9, 192.0.2.1')).status, 429);
});

test('answers carry a content security policy, and user data is never cached', async (t) => {
  const server = await startServer(t);
  const { headers } = await (await server.signIn()).get('/me');
  assert.match(headers['content-security-policy'], /script-src 'self'/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['cross-origin-opener-policy'], undefined);
  assert.equal(headers['cache-control'], 'no-store');
});

test('only a listed origin may call from another site', async (t) => {
  const server = await startServer(t, { allowedOrigins: ['http://localhost:8081'] });
  async function allowed(origin) {
    const headers = { origin, 'access-control-request-method': 'GET' };
    const response = await server.app.inject({ method: 'OPTIONS', url: '/me', headers });
    return response.headers['access-control-allow-origin'];
  }
  assert.equal(await allowed('http://localhost:8081'), 'http://localhost:8081');
  assert.equal(await allowed('http://other.example'), undefined);
});

test('an oversized body is refused', async (t) => {
  const server = await startServer(t);
  const { status, body } = await server.anonymous.post('/auth/discover', {
    userId: 'x'.repeat(1024 * 1024),
  });
  assert.deepEqual([status, body.reason], [413, 'too_large']);
});

test('a full disk gives a clear error and leaves the database whole', async (t) => {
  const server = await startServer(t, { durable: true, sqlite: true, logLevel: 'silent' });
  await server.signIn();
  const signIn = () =>
    server.anonymous.post('/auth/token', { userId: 'analyst', password: PASSWORD });
  const pragma = async (text) => (await sql.raw(`pragma ${text}`).execute(server.store.db)).rows;
  await pragma('max_page_count = 1');

  let answer;
  for (let tries = 0; tries < 200 && answer?.status !== 507; tries += 1) answer = await signIn();
  assert.equal(answer.body.reason, 'disk_full');
  await pragma('max_page_count = 1000000');
  assert.deepEqual(await pragma('integrity_check'), [{ integrity_check: 'ok' }]);
  assert.equal((await signIn()).status, 200);
});

test('no token or password reaches the log', async (t) => {
  let written = '';
  const log = pino({ level: 'trace' }, { write: (line) => (written += line) });
  const server = await startServer(t, { log });
  const session = await server.signIn();
  await sql`alter table users rename to gone`.execute(server.store.db);
  const headers = { authorization: `Bearer ${await session.token()}` };
  await server.anonymous.post('/auth/token', { userId: 'analyst', password: PASSWORD }, headers);

  assert.match(written, /A request failed/);
  assert.ok(!written.includes(PASSWORD) && !written.includes(await session.token()));
});
