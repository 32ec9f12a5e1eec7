import assert from 'node:assert/strict';
import test from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import { fmd } from '../testing/cli.js';
import { PASSWORD, startServer } from '../testing/server.js';
import { changeUser } from './users.js';

async function setUp(t, options) {
  const server = await startServer(t, options);
  const user = await server.signIn('analyst');
  const { post } = server.anonymous;
  const signIn = (password = PASSWORD) => post('/auth/token', { userId: 'analyst', password });
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
  const me = async ({ accessToken }) => (await server.client(accessToken).get('/me')).status;
  return { server, user, post, signIn, refresh, me };
}

test('a User ID is found whatever its case and spaces, and an unknown one is named', async (t) => {
  const { post } = await setUp(t);
  assert.deepEqual((await post('/auth/discover', { userId: ' ANALYST ' })).body, {
    method: 'password',
  });
  const { status, body } = await post('/auth/discover', { userId: 'nobody' });
  assert.deepEqual([status, body.message], [404, "We couldn't find that User ID."]);
});

test('ten wrong passwords stop sign-in for 15 minutes', async (t) => {
  const { server, signIn } = await setUp(t);
  for (let tries = 0; tries < 10; tries += 1) assert.equal((await signIn('wrong')).status, 401);
  assert.equal((await signIn()).status, 429);
  await server.clock.jumpTo(server.clock.now() + 16 * MINUTE);
  assert.equal((await signIn()).status, 200);
});

test('tokens outlive a restart, expire, and rotate past a lost reply', async (t) => {
  const { server, signIn, refresh, me } = await setUp(t, { durable: true });
  const first = (await signIn()).body;
  await server.restart();
  assert.equal(await me(first), 200);
  await server.clock.jumpTo(first.expiresAt);
  assert.equal(await me(first), 401);

  await refresh(first);
  const second = (await refresh(first)).body;
  assert.equal(await me(second), 200);
  assert.equal((await refresh(second)).status, 200);
  assert.equal((await refresh(first)).status, 401);
});

test('signing out ends both tokens at once', async (t) => {
  const { post, signIn, refresh, me } = await setUp(t);
  const tokens = (await signIn()).body;
  assert.equal(await me(tokens), 200);
  await post('/auth/sign-out', { refreshToken: tokens.refreshToken });
  assert.deepEqual([await me(tokens), (await refresh(tokens)).status], [401, 401]);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async (t) => {
  const { post } = await setUp(t);
  const { body, headers } = await post('/auth/token', {
    userId: 'analyst',
    password: PASSWORD,
    cookie: true,
  });
  assert.equal(body.refreshToken, undefined);
  assert.match(headers['set-cookie'], /HttpOnly/);
  const [cookie] = headers['set-cookie'].split(';');
  assert.equal((await post('/auth/refresh', { cookie: true }, { cookie })).status, 200);
});

test('a suspension made beside the running server locks data within 2 s', async (t) => {
  const { server, user } = await setUp(t, { durable: true });
  await fmd(['user', 'set', 'analyst', '--status', 'suspended', '--data', server.config.dataDir]);
  await server.clock.advance(2000);
  const { status, body } = await user.get('/watchlists');
  assert.deepEqual([status, body.reason], [403, 'entitlement']);
  assert.equal((await user.get('/me')).body.subscriptionStatus, 'suspended');
});

test('a feed key cannot read user data, and a user cannot ingest', async (t) => {
  const { server, user } = await setUp(t);
  assert.equal((await (await server.feed()).get('/watchlists')).status, 401);
  assert.equal((await user.post('/ingest/ticks', { ticks: [] })).status, 401);
});

test('the cookie is Secure when the public address is https', async (t) => {
  const { post } = await setUp(t, { publicUrl: 'https://markets.example.com' });
  const credentials = { userId: 'analyst', password: PASSWORD, cookie: true };
  assert.match((await post('/auth/token', credentials)).headers['set-cookie'], /; Secure/);
});

test('a new password signs out everywhere and lifts a stop on sign-in', async (t) => {
  const { server, signIn, refresh, me } = await setUp(t);
  const tokens = (await signIn()).body;
  for (let tries = 0; tries < 10; tries += 1) await signIn('wrong');
  await changeUser(server.store, 'analyst', { password: 'a new password' });
  await server.bus.settle();
  assert.deepEqual([await me(tokens), (await refresh(tokens)).status], [401, 401]);
  assert.equal((await signIn('a new password')).status, 200);
});
