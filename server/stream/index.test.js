import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE, HEARTBEAT_MS, MAX_WATCHED } from '@fmd/core/stream/wire.js';
import { MINUTE } from '@fmd/core/time.js';
import fc from 'fast-check';
import { changeUser } from '../accounts/users.js';
import { addInstruments, sendTicks } from '../testing/market.js';
import { startServer } from '../testing/server.js';
import { connectStream, openStream } from '../testing/stream.js';
import { SOCKETS_PER_USER } from './audience.js';
import { AUTH_WAIT_MS, MESSAGE_LIMIT } from './connection.js';

async function setUp(t) {
  const server = await startServer(t);
  await addInstruments(server, 'AAA', 'BBB');
  const session = await server.signIn();
  return { server, session, stream: await openStream(server, session) };
}
const at = (last) => (quote) => quote.last === last;

test('a watcher gets a snapshot, then only the latest value of what changed', async (t) => {
  const { server, session, stream } = await setUp(t);
  sendTicks(server, { ric: 'AAA', last: '10.5', previousClose: '10' });
  const snapshot = await stream.watch(['AAA', 'UNKNOWN']);
  assert.deepEqual(snapshot.map(at('10.5')), [true]);

  sendTicks(server, { ric: 'AAA', last: '10.6' }, { ric: 'BBB', last: '5' });
  sendTicks(server, { ric: 'AAA', last: '10.7' });
  const quote = await stream.quote('AAA', at('10.7'));
  assert.deepEqual([quote], (await session.get('/quotes?rics=AAA')).body.quotes);
  assert.equal(stream.messages.filter(Array.isArray).flat().length, 1);
});

test('a first price arrives whole, and a dropped symbol stops', async (t) => {
  const { server, stream } = await setUp(t);
  await stream.watch(['AAA', 'BBB']);
  await stream.watch(['BBB']);
  sendTicks(server, { ric: 'AAA', last: '1' }, { ric: 'BBB', last: '2' });
  assert.deepEqual(await stream.quote('BBB'), { ...server.market.live.quote('BBB') });
  assert.equal(stream.quotes.has('AAA'), false);
});

test('a client that joins between a tick and its frame ends on the right price', async (t) => {
  const { server, session, stream } = await setUp(t);
  const late = await openStream(server, session);
  await stream.watch(['AAA']);
  sendTicks(server, { ric: 'AAA', last: '10.1' });
  await stream.quote('AAA');
  sendTicks(server, { ric: 'AAA', last: '10.2' });
  await late.watch(['AAA']);
  assert.deepEqual(await late.quote('AAA', at('10.2')), await stream.quote('AAA', at('10.2')));
});

test('a renewed token keeps the stream, and an expired one closes it', async (t) => {
  const { server, session, stream } = await setUp(t);
  const unrenewed = await openStream(server, session);
  await stream.watch(['AAA']);
  await server.clock.jumpTo(server.clock.now() + 14 * MINUTE);
  await stream.auth(await (await server.signIn()).token());
  await server.clock.jumpTo(server.clock.now() + 2 * MINUTE);

  assert.equal(await unrenewed.closed, CLOSE.token);
  sendTicks(server, { ric: 'AAA', last: '3' });
  await stream.quote('AAA', at('3'));
});

test('a heartbeat gives the time, and a socket that never signs in is closed', async (t) => {
  const { server, stream } = await setUp(t);
  const silent = await connectStream(server);
  const start = server.clock.now();
  await server.clock.advance(AUTH_WAIT_MS);
  assert.equal(Date.parse((await stream.next('heartbeat')).serverTime), start + HEARTBEAT_MS);
  assert.equal(await silent.closed, CLOSE.token);
  assert.deepEqual(silent.messages, []);
});

test('signing out closes that session, and a suspension closes the rest', async (t) => {
  const { server, session, stream } = await setUp(t);
  const otherDevice = await openStream(server, await server.signIn());
  await session.post('/auth/sign-out', {});
  assert.equal(await stream.closed, CLOSE.token);
  await changeUser(server.store, 'analyst', { subscriptionStatus: 'suspended' });
  assert.equal(await otherDevice.closed, CLOSE.subscription);
});

test('losing realtime stops live prices on an open socket', async (t) => {
  const { server, stream } = await setUp(t);
  const live = await openStream(server, await server.signIn('live'));
  await Promise.all([stream.watch(['AAA']), live.watch(['AAA'])]);
  await changeUser(server.store, 'analyst', { entitlements: [] });
  assert.deepEqual((await stream.next('user')).user.entitlements, []);
  await stream.next('quotes');

  sendTicks(server, { ric: 'AAA', last: '77.77' });
  await live.quote('AAA', at('77.77'));
  await stream.watch(['AAA']);
  assert.doesNotMatch(JSON.stringify(stream.messages), /77\.77/);
});

test('a message for one user reaches nobody else', async (t) => {
  const { server, session, stream } = await setUp(t);
  const other = await openStream(server, await server.signIn('other'));
  const message = { type: 'private', text: '日本 €'.repeat(10_000) };
  server.bus.publish('stream.user', { owner: session.user.id, message });
  server.bus.publish('stream.all', { message: { type: 'public' } });
  assert.deepEqual(await stream.next('private'), message);
  await other.next('public');
  assert.ok(!other.messages.some(({ type }) => type === 'private'));
});

test('only an active subscriber gets in, and a socket keeps its user', async (t) => {
  const { server, stream } = await setUp(t);
  const lapsed = await server.signIn('lapsed', { subscriptionStatus: 'none' });
  for (const [message, code] of [
    [{ type: 'watch', rics: ['AAA'] }, CLOSE.token],
    [{ type: 'auth' }, CLOSE.token],
    [{ type: 'auth', token: (await server.feed()).key }, CLOSE.token],
    [{ type: 'auth', token: await lapsed.token() }, CLOSE.subscription],
  ]) {
    const stranger = await connectStream(server);
    stranger.send(message);
    assert.deepEqual([await stranger.closed, stranger.messages], [code, []]);
  }
  stream.send({ type: 'auth', token: await (await server.signIn('other')).token() });
  assert.equal(await stream.closed, CLOSE.token);
});

test('symbols, messages and sockets are limited', async (t) => {
  const { server, session, stream } = await setUp(t);
  const [greedy, chatty, large] = await Promise.all(
    [1, 2, 3].map(() => openStream(server, session)),
  );
  greedy.send({ type: 'watch', rics: Array.from({ length: MAX_WATCHED + 1 }, (_, n) => `S${n}`) });
  for (let n = 0; n < MESSAGE_LIMIT.count; n += 1) chatty.send({ type: 'watch', rics: [] });
  large.send('x'.repeat(40_000));
  const codes = await Promise.all([greedy.closed, chatty.closed, large.closed]);
  assert.deepEqual(codes, [CLOSE.limit, CLOSE.limit, 1009]);

  for (let n = 0; n < SOCKETS_PER_USER; n += 1) await openStream(server, session);
  assert.equal(await stream.closed, CLOSE.limit);
});

test('a malformed message closes only its own socket', async (t) => {
  const { server, session, stream } = await setUp(t);
  const badRics = fc.jsonValue().map((value) => ({ type: 'watch', rics: [[value]] }));
  const malformed = fc.oneof(fc.string(), fc.uint8Array(), fc.json(), badRics.map(JSON.stringify));
  const refused = async (data) => {
    const sender = await openStream(server, session);
    sender.ws.send(data);
    assert.equal(await sender.closed, CLOSE.malformed);
  };
  await fc.assert(fc.asyncProperty(malformed, refused), { seed: 1, numRuns: 60 });
  assert.deepEqual(await stream.watch([]), []);
});

test('a stopping server tells its clients to come back', async (t) => {
  const { server, stream } = await setUp(t);
  await server.stop();
  assert.equal(await stream.closed, CLOSE.goingAway);
});
