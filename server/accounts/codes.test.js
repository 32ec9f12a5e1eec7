import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, MINUTE, SECOND } from '@fmd/core/time.js';
import { startMailServer } from '../testing/mail.js';
import { startServer } from '../testing/server.js';
import { addUser, changeUser } from './users.js';

const USER = { userId: 'otp', signInMethod: 'otp', email: 'otp@example.com' };

async function setUp(t) {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url });
  await addUser(server.store, USER);
  const { post } = server.anonymous;
  const wait = (time) => server.clock.jumpTo(server.clock.now() + time);
  const discover = async () => (await post('/auth/discover', { userId: 'otp' })).body;
  const enter = (code) => post('/auth/token', { userId: 'otp', code });
  async function ask() {
    await discover();
    await server.mail.flush();
    return /code is (\w{4})\./.exec((await smtp.next()).text)[1];
  }
  return { server, smtp, wait, discover, enter, ask };
}

test('a mailed code works once, in either case', async (t) => {
  const { ask, enter } = await setUp(t);
  const code = await ask();
  assert.equal((await enter(` ${code.toLowerCase()} `)).status, 200);
  assert.equal((await enter(code)).status, 401);
});

test('a code ends after five wrong tries or ten minutes', async (t) => {
  const { ask, enter, wait } = await setUp(t);
  const guessed = await ask();
  for (let tries = 0; tries < 4; tries += 1) {
    assert.equal((await enter('0000')).body.message, 'That code is not right.');
  }
  assert.match((await enter('0000')).body.message, /last try/);
  assert.equal((await enter(guessed)).status, 401);

  const late = await ask();
  await wait(10 * MINUTE);
  assert.match((await enter(late)).body.message, /expired/);
});

test('asking again at once keeps the code that is on its way', async (t) => {
  const { server, smtp, ask, discover, enter, wait } = await setUp(t);
  const code = await ask();
  await wait(10 * SECOND);
  assert.deepEqual(await discover(), { method: 'otp', resendIn: 20 });
  await server.mail.flush();
  assert.equal(smtp.received.length, 1);
  assert.equal((await enter(code)).status, 200);
});

test('a resend replaces the code, and past five the last one still works', async (t) => {
  const { ask, discover, enter, wait } = await setUp(t);
  const codes = [];
  while (codes.length < 5) {
    codes.push(await ask());
    await wait(30 * SECOND);
  }
  assert.match((await discover()).notSent, /No new code was sent/);
  assert.equal((await enter(codes.find((code) => code !== codes.at(-1)))).status, 401);
  assert.equal((await enter(codes.at(-1))).status, 200);
});

test('new codes bring no more than 30 guesses a day, until the operator lifts the stop', async (t) => {
  const { server, ask, enter, wait } = await setUp(t);
  const began = server.clock.now();
  for (let round = 0; round < 6; round += 1) {
    await ask();
    for (let tries = 0; tries < 5; tries += 1) assert.equal((await enter('0000')).status, 401);
    await wait(16 * MINUTE);
  }
  assert.ok(server.clock.now() - began < DAY);
  assert.equal((await enter(await ask())).body.message, 'Too many attempts. Try again in 23 h.');
  await changeUser(server.store, 'otp', {});
  assert.equal((await enter(await ask())).status, 200);
});

test('a server with no mail names the method and says why no code comes', async (t) => {
  const server = await startServer(t);
  await addUser(server.store, USER);
  const { body } = await server.anonymous.post('/auth/discover', { userId: 'otp' });
  assert.equal(body.method, 'otp');
  assert.match(body.notSent, /cannot send codes/);
});

test("a stranger's guesses do not stop sign-in from an address that the user has used", async (t) => {
  const { server, ask, enter, wait } = await setUp(t);
  const enterFrom = async (remoteAddress, code) => {
    const request = { method: 'POST', url: '/auth/token', payload: { userId: 'otp', code } };
    return (await server.app.inject({ ...request, remoteAddress })).statusCode;
  };
  assert.equal((await enter(await ask())).status, 200);
  for (let tries = 0; tries < 30; tries += 1) await enterFrom(`127.0.1.${tries}`, '0000');
  const code = await ask();
  assert.equal(await enterFrom('127.0.2.1', code), 429);
  assert.equal((await enter(code)).status, 200);

  for (let tries = 0; tries < 30; tries += 1) {
    if (tries % 10 === 0) await wait(16 * MINUTE);
    assert.equal((await enter('0000')).status, 401);
  }
  await wait(16 * MINUTE);
  assert.equal((await enter(await ask())).status, 429);
});
