import assert from 'node:assert/strict';
import test from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import { startMailServer } from '../testing/mail.js';
import { startServer } from '../testing/server.js';
import { addUser } from './users.js';

test('a mailed code works once, for ten minutes and five tries', async (t) => {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url });
  await addUser(server.store, { userId: 'otp', signInMethod: 'otp', email: 'otp@example.com' });
  const { post } = server.anonymous;
  const enter = async (code) => (await post('/auth/token', { userId: 'otp', code })).status;
  async function ask() {
    await post('/auth/discover', { userId: 'otp' });
    await server.mail.flush();
    return /\d{6}/.exec((await smtp.next()).text)[0];
  }

  const used = await ask();
  assert.deepEqual([await enter(used), await enter(used)], [200, 401]);

  const guessed = await ask();
  for (let tries = 0; tries < 5; tries += 1) await enter('wrong');
  assert.equal(await enter(guessed), 401);

  const late = await ask();
  await server.clock.jumpTo(server.clock.now() + 10 * MINUTE);
  assert.equal(await enter(late), 401);
});

test('a forged single sign-on return or code is refused', async (t) => {
  const server = await startServer(t);
  const { id } = await addUser(server.store, { userId: 'sso', signInMethod: 'sso', orgId: 'o' });
  const { get, post } = server.anonymous;
  assert.equal((await get('/auth/sso/callback?state=forged&code=x')).status, 400);
  assert.equal(
    (await post('/auth/token', { userId: 'sso', code: 'x', codeVerifier: 'y' })).status,
    401,
  );
  const start = await get(`/auth/sso/start/${id}?redirect_uri=other://x&state=s&code_challenge=c`);
  assert.match(start.body.message, /return address/);
});
