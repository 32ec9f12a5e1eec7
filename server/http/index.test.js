import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { startServer } from '../testing/server.js';
import { openStream } from '../testing/stream.js';
import { handshake } from './testing/handshake.js';

const JSON_TYPE = { 'content-type': 'application/json' };

test('answers carry a content security policy, and user data is never cached', async (t) => {
  const server = await startServer(t);
  const { headers } = await (await server.signIn()).get('/me');
  assert.match(headers['content-security-policy'], /script-src 'self'/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['referrer-policy'], 'no-referrer');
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

test('a body past its limit is refused', async (t) => {
  const server = await startServer(t);
  const feed = await server.feed();
  const padded = (megabytes) => ({ ticks: [], userId: 'x'.repeat(megabytes * 2 ** 20) });
  const { status, body } = await server.anonymous.post('/auth/discover', padded(1));
  assert.deepEqual([status, body.reason], [413, 'too_large']);
  assert.equal((await feed.post('/ingest/ticks', padded(7))).status, 200);
  assert.equal((await feed.post('/ingest/ticks', padded(8))).status, 413);
});

test('a malformed request gets a reason and a message that helps', async (t) => {
  const server = await startServer(t);
  const user = await server.signIn();
  const reasonOf = ({ status, body }) => `${status} ${body.reason}`;
  assert.equal(reasonOf(await user.get('/news/%E0%A4%A')), '400 invalid');
  assert.equal(reasonOf(await user.get(`/news/${'x'.repeat(2000)}`)), '414 too_large');
  assert.equal(reasonOf(await user.put('/watchlists/a', '{"name', JSON_TYPE)), '400 invalid');
  assert.equal(reasonOf(await user.put('/watchlists/a', '', JSON_TYPE)), '400 invalid');
  assert.equal(reasonOf(await user.get('/stream')), '426 websocket_only');
  assert.match((await user.get('/history?ric=A&range=2D')).body.message, /: 1D, 1W/);
  assert.equal((await handshake(`${await server.listen()}/nothing`)).status, 404);
});

test('a DELETE may name the JSON type though it has no body', async (t) => {
  const user = await (await startServer(t)).signIn();
  await user.put('/watchlists/banks', { name: 'Banks', items: [], version: 0 });
  assert.equal((await user.delete('/watchlists/banks?version=1', '', JSON_TYPE)).status, 204);
});

test('a client that offers HTTP/2, as Java does, is answered over HTTP/1.1', async (t) => {
  const server = await startServer(t);
  const { key } = await server.feed();
  const offer = { connection: 'Upgrade', upgrade: 'h2c' };
  const headers = { ...JSON_TYPE, ...offer, authorization: `Bearer ${key}` };
  const sent = request(`${await server.listen()}/ingest/ticks`, { method: 'POST', headers });
  const [response] = await once(sent.end('{"ticks":[]}'), 'response');
  assert.deepEqual(await json(response), { accepted: 0, rejected: [] });
});

test('a handshake sent behind an unanswered request ends only that connection', async (t) => {
  const server = await startServer(t);
  const { port } = new URL(await server.listen());
  const upgrade = 'Connection: Upgrade\r\nUpgrade: websocket\r\n';
  const socket = connect(port, '127.0.0.1');
  socket.write(
    'GET /ready HTTP/1.1\r\nHost: a\r\n\r\n' + `GET /stream HTTP/1.1\r\nHost: a\r\n${upgrade}\r\n`,
  );
  await text(socket);
  assert.equal((await server.anonymous.get('/health')).status, 200);
});

test('a stopping server finishes the edit in hand and tells its sockets', async (t) => {
  const server = await startServer(t, { durable: true });
  const user = await server.signIn();
  const stream = await openStream(server, user);
  const url = `http://127.0.0.1:${server.app.server.address().port}/watchlists/banks`;
  const headers = { ...JSON_TYPE, authorization: `Bearer ${await user.token()}` };
  const sent = request(url, { method: 'PUT', headers });
  sent.write('{"name":"Banks",');
  await once(server.app.server, 'request');

  const stopping = server.stop();
  assert.equal(await stream.closed, 1001);
  const [response] = await once(sent.end('"items":[],"version":0}'), 'response');
  assert.deepEqual([response.resume().statusCode, response.headers.connection], [200, 'close']);
  await stopping;
  await server.start();
  assert.equal((await user.get('/watchlists')).body.watchlists[0].name, 'Banks');
});
