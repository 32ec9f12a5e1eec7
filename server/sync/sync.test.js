import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@fmd/core/time.js';
import { ricsOf, toItems } from '@fmd/core/watchlists.js';
import { addInstruments } from '../testing/market.js';
import { startServer } from '../testing/server.js';
import { openStream } from '../testing/stream.js';

const list = (fields) => ({ name: 'Banks', items: [], viewMode: 'compact', version: 0, ...fields });

async function signedIn(t, options) {
  const server = await startServer(t, options);
  return { server, user: await server.signIn() };
}

test('the manual order of a list is kept (case 22)', async (t) => {
  const { user } = await signedIn(t);
  await user.put('/watchlists/a', list({ items: toItems(['Z', 'A', 'M']).reverse() }));
  const [stored] = (await user.get('/watchlists')).body.watchlists;
  assert.deepEqual(ricsOf(stored), ['Z', 'A', 'M']);
});

test('a list takes no symbol that cannot be quoted, and one that holds it can be edited', async (t) => {
  const { server, user } = await signedIn(t);
  for (const ric of ['A,B', 'A B']) {
    const { status, body } = await user.put('/watchlists/a', list({ items: toItems([ric]) }));
    assert.deepEqual([status, body.message], [400, `“${ric}” is not a symbol.`]);
  }
  await user.put('/watchlists/a', list({ items: toItems(['A']) }));
  const held = list({ items: toItems(['A,B']) });
  await server.store.write((trx, announce) =>
    server.sync.rewrite(trx, announce, { name: 'watchlists', ric: 'A' }, () => held),
  );
  const renamed = await user.put('/watchlists/a', { ...held, name: 'New', version: 2 });
  assert.equal(renamed.body.name, 'New');
});

test('a stale write or delete gets the server copy and changes nothing', async (t) => {
  const { user } = await signedIn(t);
  await user.put('/watchlists/a', list());
  const { body: current } = await user.put('/watchlists/a', list({ name: 'New', version: 1 }));
  const expected = { reason: 'conflict', message: 'Updated from another device', current };
  assert.deepEqual((await user.put('/watchlists/a', list({ version: 1 }))).body, expected);
  assert.deepEqual((await user.delete('/watchlists/a?version=1')).body, expected);
});

test('a retry gets the first reply, also after a restart', async (t) => {
  const { server, user } = await signedIn(t, { durable: true });
  const key = { 'idempotency-key': 'one' };
  const first = await user.put('/watchlists/a', list(), key);
  await server.restart();
  assert.deepEqual((await user.put('/watchlists/a', list(), key)).body, first.body);
  assert.equal((await user.put('/watchlists/a', list({ name: 'Other' }), key)).status, 422);
});

test('a key that met a conflict can carry the edit again, and then only once', async (t) => {
  const { user } = await signedIn(t);
  const key = { 'idempotency-key': 'one' };
  await user.put('/watchlists/a', list());
  assert.equal((await user.put('/watchlists/a', list(), key)).status, 409);
  assert.equal((await user.put('/watchlists/a', list({ version: 1 }), key)).status, 200);
  const { status, body } = await user.put('/watchlists/a', list({ version: 2 }), key);
  assert.deepEqual([status, body.applied], [422, true]);
});

test('blank names, duplicates and lists past the limits are refused', async (t) => {
  const { user } = await signedIn(t);
  const refusal = async (fields) => (await user.put('/watchlists/x', list(fields))).body.message;
  assert.equal(await refusal({ name: '  ' }), 'Enter a name for the list.');
  assert.equal(await refusal({ name: 'x'.repeat(41) }), 'Use up to 40 characters.');
  assert.equal(await refusal({ items: toItems(['A', 'A']) }), 'Already in this list.');
  const items = toItems(Array.from({ length: 201 }, (_, n) => `R${n}`));
  assert.equal(await refusal({ items }), 'A watchlist holds up to 200 instruments.');
  for (let n = 0; n < 50; n++) await user.put(`/watchlists/l${n}`, list());
  assert.equal(await refusal(), 'You can have up to 50 watchlists.');
});

test('a deleted list stays deleted, and can be restored for 30 days', async (t) => {
  const { server, user } = await signedIn(t);
  for (const id of ['a', 'b']) {
    await user.put(`/watchlists/${id}`, list());
    assert.equal((await user.delete(`/watchlists/${id}?version=1`)).status, 204);
  }
  for (const version of [0, 1, 2]) {
    assert.equal((await user.put('/watchlists/a', list({ version }))).status, 409);
  }
  assert.equal((await user.post('/watchlists/a/restore', { version: 2 })).body.name, 'Banks');
  const later = server.clock.now() + 30 * DAY;
  t.mock.method(server.clock, 'now', () => later);
  assert.equal((await user.post('/watchlists/b/restore', { version: 2 })).status, 410);
});

test("one user cannot see or change another's list", async (t) => {
  const { server, user } = await signedIn(t);
  const other = await server.signIn('other');
  await user.put('/watchlists/a', list());
  assert.deepEqual((await other.get('/sync')).body.records.watchlists, []);
  assert.equal((await other.delete('/watchlists/a?version=1')).status, 404);
});

test('settings are saved by key, and only known ones', async (t) => {
  const { server, user } = await signedIn(t);
  await user.put('/settings/theme', { value: 'dark', version: 0 });
  assert.equal((await server.sync.settings(user.user.id)).theme, 'dark');
  assert.equal((await user.put('/settings/theme', { value: 'pink', version: 1 })).status, 400);
  assert.equal((await user.put('/settings/font', { value: 'big', version: 0 })).status, 404);
});

test('rows follow a change of symbol, and other devices hear of it', async (t) => {
  const { server, user } = await signedIn(t);
  await addInstruments(server, 'OLD.N');
  await user.put('/watchlists/a', list({ items: toItems(['A', 'OLD.N', 'Z']) }));
  const stream = await openStream(server, user);
  const feed = await server.feed();
  const actions = [{ type: 'symbol_change', ric: 'OLD.N', newRic: 'NEW.N' }];
  await feed.post('/ingest/actions', { actions });
  const { record } = await stream.next('record');
  assert.deepEqual([record.version, ricsOf(record)], [2, ['A', 'NEW.N', 'Z']]);
});

test('a change of symbol finds its rows whatever the punctuation, and no look-alike', async (t) => {
  const { server, user } = await signedIn(t);
  const changing = ['A%B', 'A\\B', 'A"B', 'C_D', 'Eb'];
  const staying = ['AXB', 'CXD', 'EB'];
  await addInstruments(server, changing);
  for (const [place, ric] of [...changing, ...staying].entries()) {
    await user.put(`/watchlists/${place}`, list({ items: toItems([ric]) }));
  }
  const actions = changing.map((ric) => ({ type: 'symbol_change', ric, newRic: `${ric}2` }));
  await (await server.feed()).post('/ingest/actions', { actions });
  const { watchlists } = (await user.get('/watchlists')).body;
  assert.deepEqual(watchlists.flatMap(ricsOf), [...changing.map((ric) => `${ric}2`), ...staying]);
});
