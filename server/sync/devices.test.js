import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ricsOf } from '@fmd/core/watchlists.js';
import { addInstruments } from '../testing/market.js';
import { callServer, openDevice } from './testing/device.js';
import { twoDevices } from './testing/two-devices.js';

test('a row removed while an older fetch is in flight stays gone (case 23)', async (t) => {
  const { user, phone } = await twoDevices(t);
  const shown = [];
  const onChange = ({ records }) => shown.push(ricsOf(records.watchlists[0]).join(''));
  let duringFetch = async () => {
    duringFetch = null;
    await device.removeItem('banks', 'B');
  };
  async function transport(request) {
    const reply = await callServer(user, request);
    await duringFetch?.();
    return reply;
  }
  const device = await openDevice(transport, { storage: phone.storage, onChange });
  await device.sync();
  assert.deepEqual(new Set(shown.slice(shown.indexOf('ACD'))), new Set(['ACD']));
  assert.equal(device.state().unsent, 0);
});

test('an offline removal and an edit from another device both hold (case 24)', async (t) => {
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

test("a level set offline never joins another device's % move", async (t) => {
  const { server, user, phone, desk, link, reconnect } = await twoDevices(t);
  await addInstruments(server, ['A']);
  const id = await desk.rules.create({
    kind: 'price',
    ric: 'A',
    condition: 'above',
    threshold: '2',
  });
  await reconnect();
  link.up = false;
  await phone.rules.update(id, { threshold: '3' });
  await desk.rules.update(id, { condition: 'pct_move' });
  await reconnect();
  const [{ condition, threshold }] = (await user.get('/alerts/rules')).body.rules;
  assert.deepEqual([condition, threshold], ['pct_move', '2']);
  assert.match(phone.reports().join(), /was not saved/);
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

test('settings changed on two devices merge by key', async (t) => {
  const { user, phone, desk, reconnect } = await twoDevices(t);
  await phone.setSetting('theme', 'dark');
  await desk.setSetting('notifyPush', false);
  await reconnect();
  const { settings } = (await user.get('/settings')).body;
  const values = Object.fromEntries(settings.map(({ id, value }) => [id, value]));
  assert.deepEqual(values, { theme: 'dark', notifyPush: false });
});

test('an edit killed before it reached the server is sent, with no conflict (case 25)', async (t) => {
  const { phone, open, reconnect } = await twoDevices(t);
  await phone.rename('banks', 'Lenders');
  await phone.sync();
  await phone.close();
  const onConflict = t.mock.fn();
  const [{ name, version }] = await reconnect(await open(phone.storage, { onConflict }));
  assert.deepEqual([name, version, onConflict.mock.callCount()], ['Lenders', 2, 0]);
});

test('a list deleted on one device is restored from another, with its rows', async (t) => {
  const { phone, desk, reconnect } = await twoDevices(t);
  await desk.remove('banks');
  assert.deepEqual(await reconnect(), []);
  await phone.restore('banks');
  await phone.sync();
  await desk.sync();
  assert.deepEqual(ricsOf(desk.lists()[0]), [...'ABCD']);
});

test('the same setting changed on two devices keeps the first, and says so', async (t) => {
  const { phone, desk, reconnect } = await twoDevices(t);
  await phone.setSetting('theme', 'dark');
  await desk.setSetting('theme', 'light');
  await reconnect();
  assert.equal(phone.state().records.settings[0].value, 'light');
  assert.deepEqual(phone.reports(), [
    'Changing the theme was not saved. It was changed on another device.',
  ]);
});

test('rows removed and moved offline follow a change of symbol made meanwhile', async (t) => {
  const { server, phone, desk, reconnect } = await twoDevices(t);
  await phone.removeItem('banks', 'B');
  await phone.moveItem('banks', 'D', 0);
  await addInstruments(server, 'B', 'D');
  const change = (ric, newRic) => ({ type: 'symbol_change', ric, newRic });
  const actions = [change('B', 'B2'), change('D', 'D2'), change('B2', 'B3')];
  await (await server.feed()).post('/ingest/actions', { actions });
  await desk.rename('banks', 'Lenders');
  assert.deepEqual(ricsOf((await reconnect())[0]), ['D2', 'A', 'C']);
  assert.deepEqual(phone.reports(), []);
});

test("a proxy's error or a hotel's sign-in page costs no edit", async (t) => {
  const { phone, open, reconnect } = await twoDevices(t);
  await phone.rename('banks', 'Lenders');
  await phone.close();
  const refuse = (status) => () => Promise.reject(Object.assign(new Error(), { status }));
  for (const transport of [refuse(404), refuse(409), async () => '<html>']) {
    const device = await openDevice(transport, { storage: phone.storage });
    await device.sync();
    assert.equal(device.state().unsent, 1);
  }
  assert.equal((await reconnect(await open()))[0].name, 'Lenders');
});
