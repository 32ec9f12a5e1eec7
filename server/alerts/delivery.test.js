import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import { startAlertDesk } from '../testing/alerts.js';
import { startMailServer } from '../testing/mail.js';

test('mail refused twice across a restart gives one entry, one mail and a status (case 33)', async (t) => {
  const smtp = await startMailServer(t);
  const desk = await startAlertDesk(t, { smtpUrl: smtp.url, durable: true });
  const emails = async () => (await desk.fires()).map((fire) => fire.delivery.email);
  smtp.refuse(451, 451);
  await desk.save({ channels: ['email'] });
  desk.tick('106');
  await desk.server.alerts.settle();
  await desk.server.mail.flush();
  assert.deepEqual(await emails(), ['retrying']);
  await desk.server.restart();
  await desk.server.clock.advance(MINUTE);
  assert.deepEqual(await emails(), ['sent']);
  assert.equal(smtp.received.length, 1);
  assert.match(smtp.received[0].subject, /AAA above 105/);
});

test('each device collects a fire once, and read marks are shared but private', async (t) => {
  const { server, user, save, tick, fires } = await startAlertDesk(t);
  const [second, stranger] = [await server.signIn('analyst'), await server.signIn('other')];
  const waiting = async (device) => (await device.get('/devices/current/fires')).body.fires.length;
  for (const device of [user, second, stranger]) await device.post('/devices', { platform: 'web' });
  await save({});
  tick('106');
  const [{ seq }] = await fires();
  await user.post('/devices/current/delivered', { seq, shown: true });
  assert.deepEqual(await Promise.all([user, second, stranger].map(waiting)), [0, 1, 0]);
  assert.equal((await fires())[0].delivery.push, 'shown');

  await stranger.post('/alerts/fires/read', { from: 0, to: seq });
  assert.equal((await second.get('/alerts/status')).body.unread, 1);
  await user.post('/alerts/fires/read', { from: seq, to: seq });
  assert.equal((await second.get('/alerts/status')).body.unread, 0);

  await second.post('/auth/sign-out', {});
  assert.equal((await server.store.db.selectFrom('devices').selectAll().execute()).length, 2);
});

test("a user's devices are listed by name until they sign out", async (t) => {
  const { server, user } = await startAlertDesk(t);
  const [phone, stranger] = [await server.signIn('analyst'), await server.signIn('other')];
  const names = async () => (await user.get('/devices')).body.devices.map(({ name }) => name);
  await phone.post('/devices', { platform: 'ios', name: 'iPhone 15' });
  await stranger.post('/devices', { platform: 'android', name: 'Pixel 8' });
  assert.deepEqual(await names(), ['iPhone 15']);
  await phone.post('/auth/sign-out', {});
  assert.deepEqual(await names(), []);
});

test('a mail says what fired and when, and links to it', async (t) => {
  const smtp = await startMailServer(t);
  const options = { smtpUrl: smtp.url, publicUrl: 'https://desk.example.com' };
  const { save, tick } = await startAlertDesk(t, options);
  await save({ channels: ['email'] });
  tick('106');
  const { to, text } = await smtp.next();
  assert.equal(to.text, 'analyst@example.com');
  assert.deepEqual(text.trim().split(/\n+/), [
    'AAA above 105.00',
    'AAA Holdings at 106.00',
    'https://desk.example.com/app/instrument/AAA',
    'Fired 2027-01-06 at 15:00:00 UTC.',
  ]);
});

test('channels switched off in settings send nothing, and history says so', async (t) => {
  const smtp = await startMailServer(t);
  const { user, save, tick, fires } = await startAlertDesk(t, { smtpUrl: smtp.url });
  await user.post('/devices', { platform: 'ios' });
  for (const key of ['notifyPush', 'notifyEmail']) {
    await user.put(`/settings/${key}`, { version: 0, value: false });
  }
  await save({ channels: ['push', 'email'] });
  tick('106');
  assert.deepEqual((await fires())[0].delivery, { push: 'muted', email: 'muted' });
  assert.deepEqual((await user.get('/devices/current/fires')).body.fires, []);
});

test('a test alert says that email is unavailable, and cannot be repeated at once', async (t) => {
  const { user, fires } = await startAlertDesk(t);
  assert.equal((await user.post('/alerts/test', {})).status, 204);
  assert.equal((await user.post('/alerts/test', {})).body.reason, 'too_soon');
  assert.deepEqual((await fires())[0].delivery, { push: 'waiting', email: 'unavailable' });
});
