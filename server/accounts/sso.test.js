import assert from 'node:assert/strict';
import test from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import { startSignOn } from '../demo/sign-on.js';
import { startServer } from '../testing/server.js';
import { getOrg, saveOrg } from './orgs.js';
import { digest } from './secrets.js';
import { addUser } from './users.js';

const ORIGIN = 'http://localhost';
const APP = { redirect_uri: 'fmd://sso', state: 'app', code_challenge: digest('verifier') };

/** Fills in the provider's page as a browser would, and gives the path that it returns to. */
async function fillIn(page, form) {
  const cookies = new Map();
  let url = new URL(page);
  while (url.origin !== ORIGIN) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies].map((pair) => pair.join('=')).join('; ') },
      ...(url.pathname.startsWith('/interaction/') && {
        method: 'POST',
        body: new URLSearchParams(form),
      }),
    });
    for (const line of response.headers.getSetCookie()) cookies.set(...line.split(/[=;]/, 2));
    url = new URL(response.headers.get('location'), url);
  }
  return url.pathname + url.search;
}

async function setUp(t, userId = 'jo') {
  const server = await startServer(t);
  const stopProvider = await startSignOn(server, { url: ORIGIN });
  t.after(stopProvider);
  await addUser(server.store, { userId, signInMethod: 'sso', orgId: 'demo' });
  const { get, post } = server.anonymous;
  const { ssoUrl } = (await post('/auth/discover', { userId })).body;
  const start = (query, headers) =>
    get(`${new URL(ssoUrl).pathname}?${new URLSearchParams({ ...APP, ...query })}`, null, headers);
  const target = async (reply) => new URL((await reply).headers.location);
  const resultOf = async (reply) => Object.fromEntries((await target(reply)).searchParams);
  const signOn = async (form) => resultOf(get(await fillIn(await target(start()), form)));
  const redeem = async (code, codeVerifier = 'verifier') =>
    (await post('/auth/token', { userId, code, codeVerifier })).status;
  return { server, stopProvider, get, start, target, resultOf, signOn, redeem };
}

test("the organisation's page gives a code that works once, for the app that began", async (t) => {
  const { server, signOn, redeem } = await setUp(t);
  const { code, state } = await signOn({ account: 'JO' });
  assert.deepEqual([state, await redeem(code), await redeem(code)], ['app', 200, 401]);

  assert.equal(await redeem((await signOn({ account: 'jo' })).code, 'another app'), 401);
  const late = await signOn({ account: 'jo' });
  await server.clock.jumpTo(server.clock.now() + MINUTE);
  assert.equal(await redeem(late.code), 401);
});

test('another identity, or a cancelled page, returns a reason and no code', async (t) => {
  const { signOn } = await setUp(t);
  const [other, cancelled] = [await signOn({ account: 'al' }), await signOn({ cancel: '' })];
  assert.match(other.error_description, /someone other/);
  assert.match(cancelled.error_description, /did not confirm/);
  assert.deepEqual([other.code, cancelled.code], [undefined, undefined]);
});

test('a claim that the ID token leaves out is read from the provider', async (t) => {
  const { server, signOn, redeem } = await setUp(t, 'jo@example.com');
  await saveOrg(server.store, { ...(await getOrg(server.store.db, 'demo')), claim: 'email' });
  assert.equal(await redeem((await signOn({ account: 'jo' })).code), 200);
});

test('a forged or repeated return is refused in words', async (t) => {
  const { get, start, target, redeem } = await setUp(t);
  const returned = await fillIn(await target(start()), { account: 'jo' });
  assert.equal((await get(returned)).status, 302);
  for (const path of [returned, '/auth/sso/callback?state=forged&code=x']) {
    const { status, body } = await get(path);
    assert.equal(status, 400);
    assert.match(body, /<p.*This sign-in has expired/);
  }
  assert.match((await start({ redirect_uri: 'other://sso' })).body, /return address/);
  assert.equal(await redeem('forged'), 401);
});

test('a sign-on begun under another host name gives that host no code', async (t) => {
  const { get, start, target, resultOf } = await setUp(t);
  const page = await target(
    start({ redirect_uri: 'http://other.test/app/sso' }, { host: 'other.test' }),
  );
  page.searchParams.set('redirect_uri', `${ORIGIN}/auth/sso/callback`);
  const { code, error } = await resultOf(get(await fillIn(page, { account: 'jo' })));
  assert.deepEqual([code, error], [undefined, 'access_denied']);
});

test('a second try makes the provider ask who is signing in', async (t) => {
  const { start, resultOf } = await setUp(t);
  assert.equal((await resultOf(start())).prompt, undefined);
  assert.equal((await resultOf(start({ prompt: 'login' }))).prompt, 'login');
});

test('a provider that is down sends the user back to the app with a reason', async (t) => {
  const { stopProvider, start, resultOf } = await setUp(t);
  stopProvider();
  assert.match((await resultOf(start())).error_description, /not answering/);
});
