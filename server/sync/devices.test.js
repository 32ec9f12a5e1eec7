import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { memoryStorage } from '@fmd/core/sync/testing/storage.js';
import { ricsOf, toItems } from '@fmd/core/watchlists.js';
import { startServer } from '../testing/server.js';
import { callServer, openDevice } from './testing/device.js';

/** A phone that has seen the list Banks and gone offline, and a desk that stays online. */
async function twoDevices(t) {
  const server = await startServer(t);
  const user = await server.signIn();
  await user.put('/watchlists/banks', { name: 'Banks', items: toItems([...'ABCD']), version: 0 });
  const link = { up: true, replies: true };
  async function transport(request) {
    if (!link.up) throw new Error('Offline');
    const reply = await callServer(user, request);
    if (!link.replies) throw new Error('The reply was lost');
    return reply;
  }
  const phone = await openDevice(transport);
  const desk = await openDevice((request) => callServer(user, request));
  await Promise.all([phone.sync(), desk.sync()]);
  link.up = false;

  async function reconnect(device = phone) {
    await desk.sync();
    Object.assign(link, { up: true, replies: true });
    await device.sync();
    return (await user.get('/watchlists')).body.watchlists;
  }
  const open = (storage = phone.storage, options = {}) =>
    openDevice(transport, { storage, ...options });
  return { user, phone, desk, link, open, reconnect };
}

test('an offline removal and an edit from another device both hold (cases 23, 24)', async (t) => {
  const { phone, desk, reconnect } = await twoDevices(t);
  await phone.removeItem('banks', 'B');
  await phone.moveItem('banks', 'D', 0);
  assert.equal(phone.lists()[0].unsent, true);
  await desk.addItems('banks', ['E']);
  const [list] = await reconnect();
  assert.deepEqual(ricsOf(list), [...'DACE']);
  assert.deepEqual(phone.lists(), [list]);
  assert.deepEqual(phone.reports(), []);
});

test('an edit in flight when the app is killed is applied once (case 25)', async (t) => {
  const { phone, desk, link, open, reconnect } = await twoDevices(t);
  Object.assign(link, { up: true, replies: false });
  await phone.addItems('banks', ['E']);
  await phone.sync();
  await phone.close();
  await desk.sync();
  await desk.removeItem('banks', 'E');
  const restarted = await open();
  assert.deepEqual(ricsOf((await reconnect(restarted))[0]), [...'ABCD']);
  assert.equal(restarted.state().unsent, 0);
});

test('clashing edits lose to the server, and are reported until dismissed', async (t) => {
  const { phone, desk, open, reconnect } = await twoDevices(t);
  await phone.rename('banks', 'Mine');
  await phone.moveItem('banks', 'D', 0);
  await phone.addItems('banks', ['E']);
  await phone.remove('banks');
  await desk.rename('banks', 'Theirs');
  await desk.moveItem('banks', 'D', 1);
  const [list] = await reconnect();
  assert.deepEqual([list.name, ricsOf(list)], ['Theirs', [...'ADBCE']]);
  const restarted = await open();
  assert.deepEqual(restarted.reports(), [
    'Renaming “Banks” to “Mine” was not saved. It was changed on another device.',
    'Moving D in “Mine” was not saved. It was changed on another device.',
    'Deleting “Mine” was not saved. It was changed on another device.',
  ]);
  await restarted.dismiss(restarted.state().dropped[0].key);
  assert.equal((await open()).reports().length, 2);
});

test('a limit reached meanwhile refuses one edit and not those behind it', async (t) => {
  const { user, phone, reconnect } = await twoDevices(t);
  await phone.create('Late');
  await phone.rename('banks', 'Lenders');
  for (let n = 1; n < 50; n++)
    await user.put(`/watchlists/l${n}`, { name: 'L', items: [], version: 0 });
  assert.equal((await reconnect())[0].name, 'Lenders');
  assert.deepEqual(phone.reports(), [
    'Creating “Late” was not saved. You can have up to 50 watchlists.',
  ]);
  await assert.rejects(phone.create('More'), /up to 50 watchlists/);
});

test('a duplicate, and an edit that cannot be stored, are refused at once', async (t) => {
  const { phone, open } = await twoDevices(t);
  await assert.rejects(phone.addItems('banks', ['A']), { message: 'Already in this list.' });
  const full = await open({ ...phone.storage, write: () => Promise.reject(new Error('Full')) });
  await assert.rejects(full.rename('banks', 'New'), /Not saved/);
  assert.equal(full.lists()[0].name, 'Banks');
});

test('the queue survives a corrupt cache', async (t) => {
  const { phone, open, reconnect } = await twoDevices(t);
  await phone.rename('banks', 'Lenders');
  await phone.close();
  const { values } = phone.storage;
  for (const [key, text] of values) {
    if (key.includes('/records/')) values.set(key, text.slice(0, 20));
  }
  assert.equal((await reconnect(await open()))[0].name, 'Lenders');
});

test("two tabs keep each other's edits, and either sends them", async (t) => {
  const { phone, open, reconnect } = await twoDevices(t);
  const otherTab = await open();
  await phone.addItems('banks', ['E']);
  await otherTab.addItems('banks', ['F']);
  await phone.close();
  assert.deepEqual(ricsOf((await reconnect(otherTab))[0]), [...'ABCDEF']);
});

test('settings changed on two devices merge by key', async (t) => {
  const { user, phone, desk, reconnect } = await twoDevices(t);
  await phone.setSetting('theme', 'dark');
  await desk.setSetting('notifyPush', false);
  await reconnect();
  const { settings } = (await user.get('/settings')).body;
  const values = Object.fromEntries(settings.map(({ id, value }) => [id, value]));
  assert.deepEqual(values, { theme: 'dark', notifyPush: false });
});

test('no stored value is large at 50 lists of 200 (case 27)', async (t) => {
  const { user, phone, reconnect } = await twoDevices(t);
  const items = toItems(Array.from({ length: 200 }, (_, n) => `${n}`.padEnd(32, 'X')));
  for (let n = 1; n < 50; n++)
    await user.put(`/watchlists/l${n}`, { name: 'L', items, version: 0 });
  await reconnect();
  assert.equal(phone.lists().length, 50);
  for (const text of phone.storage.values.values()) assert.ok(text.length < 20_000);
});

test("the first release's device store still opens, and its edits are sent (case 26)", async (t) => {
  const { open, reconnect } = await twoDevices(t);
  const kept = JSON.parse(readFileSync(new URL('testing/device-1.0.json', import.meta.url)));
  const device = await open(memoryStorage(new Map(Object.entries(kept))));
  const summary = ([list]) => [list.name, ricsOf(list)];
  assert.deepEqual(summary(device.lists()), ['Lenders', [...'DABCE']]);
  assert.deepEqual(summary(await reconnect(device)), ['Lenders', [...'DABCE']]);
});
