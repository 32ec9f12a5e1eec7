import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { memoryStorage } from '@fmd/core/sync/testing/storage.js';
import { ricsOf, toItems } from '@fmd/core/watchlists.js';
import { twoDevices } from './testing/two-devices.js';

const editKeys = ({ values }) => [...values.keys()].filter((key) => key.includes('/edits/'));

test('a duplicate, and an edit that cannot be stored, are refused at once', async (t) => {
  const { phone, open } = await twoDevices(t);
  await assert.rejects(phone.addItems('banks', ['A']), { message: 'Already in this list.' });
  const full = await open({ ...phone.storage, write: () => Promise.reject(new Error('Full')) });
  await assert.rejects(full.rename('banks', 'New'), /Not saved/);
  assert.equal(full.lists()[0].name, 'Banks');
});

test('the queue survives a corrupt cache (case 27)', async (t) => {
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
  // Edits from the same millisecond in two tabs have no order.
  const otherTab = await open(phone.storage, { now: () => Date.now() + 1000 });
  await phone.addItems('banks', ['E']);
  await otherTab.addItems('banks', ['F']);
  await phone.close();
  assert.deepEqual(ricsOf((await reconnect(otherTab))[0]), [...'ABCDEF']);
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

test('an edit damaged on the device is reported, and those behind it are sent', async (t) => {
  const { phone, open, reconnect } = await twoDevices(t);
  await phone.addItems('banks', ['E']);
  await phone.addItems('banks', ['F']);
  await phone.close();
  phone.storage.values.set(editKeys(phone.storage)[0], '{"format":1,"val');
  const restarted = await open();
  assert.deepEqual(ricsOf((await reconnect(restarted))[0]), [...'ABCDF']);
  assert.match(restarted.reports()[0], /could not be read back/);
  await restarted.dismiss(restarted.state().dropped[0].key);
  assert.deepEqual(editKeys(phone.storage), []);
});

test("a later release's edit is left for that release", async (t) => {
  const { phone, reconnect } = await twoDevices(t);
  phone.storage.values.set('fmd/user/edits/later', '{"format":2}');
  await reconnect();
  assert.deepEqual([editKeys(phone.storage), phone.reports()], [['fmd/user/edits/later'], []]);
});

test('a store that fails for a while keeps the queue, and catches up afterwards', async (t) => {
  const { phone, desk, open, reconnect } = await twoDevices(t);
  await phone.addItems('banks', ['E']);
  await phone.close();
  let failing = true;
  const write = (...args) =>
    failing ? Promise.reject(new Error('Full')) : phone.storage.write(...args);
  const device = await open({ ...phone.storage, write });
  await desk.rename('banks', 'Lenders');
  await desk.create('Oil');
  await desk.sync();
  for (const list of desk.lists()) await device.receive('watchlists', list);
  await reconnect(device);
  assert.equal(device.state().unsent, 1);

  failing = false;
  await device.sync();
  const held = (await open()).lists().map((list) => `${list.name} ${ricsOf(list).join('')}`);
  assert.deepEqual(held.sort(), ['Lenders ABCDE', 'Oil ']);
});

test('an edit wiped by a sign-out in another tab is not written back', async (t) => {
  const { phone, desk, open, reconnect } = await twoDevices(t);
  await phone.rename('banks', 'Mine');
  await phone.close();
  await desk.rename('banks', 'Theirs');
  const tab = await open(phone.storage, { onConflict: () => phone.storage.values.clear() });
  await reconnect(tab);
  assert.deepEqual(editKeys(phone.storage), []);
});
