import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { addInstruments, sendTicks } from '../../testing/market.js';
import { startServer } from '../../testing/server.js';
import { readMeta, writeMeta } from './meta.js';

test('the suite runs on the engine that it was asked to', async (t) => {
  const { store } = await startServer(t);
  assert.equal(store.engine, process.env.FMD_TEST_POSTGRES ? 'postgres' : 'sqlite');
});

test('two servers that each read and then write lose no change', async (t) => {
  const first = await startServer(t, { durable: true });
  const second = await startServer(t, { dataDir: first.config.dataDir });
  const count = ({ store }) =>
    store.write(async (trx) => writeMeta(trx, 'count', ((await readMeta(trx, 'count')) ?? 0) + 1));
  await Promise.all(Array.from({ length: 40 }, (_, n) => count(n % 2 ? first : second)));
  assert.equal(await readMeta(first.store.db, 'count'), 40);
});

test('a NUL in a text fails no query', async (t) => {
  const { store } = await startServer(t);
  await store.write((trx) => writeMeta(trx, 'a\0b', 1));
  assert.equal(await readMeta(store.db, 'a\0b'), 1);
  assert.equal(await readMeta(store.db, 'ab'), undefined);
});

test('a database from a newer release is refused', async (t) => {
  const server = await startServer(t, { durable: true });
  await server.store.write((trx) =>
    trx.insertInto('migrations').values({ name: '999-later.js' }).execute(),
  );
  await assert.rejects(server.restart(), /newer release/);
});

test('a full disk gives a clear error, keeps prices flowing and leaves the database whole', async (t) => {
  const server = await startServer(t, { durable: true, sqlite: true, logLevel: 'silent' });
  const user = await server.signIn();
  await addInstruments(server, 'AAA');
  const pragma = async (text) => (await sql.raw(`pragma ${text}`).execute(server.store.db)).rows;
  const items = Array.from({ length: 200 }, (_, position) => ({
    ric: `SYMBOL${position}.N`,
    position,
  }));
  const save = (id) => user.put(`/watchlists/${id}`, { name: `List ${id}`, items, version: 0 });
  await pragma('max_page_count = 1');

  let saved = 0;
  let answer;
  while ((answer = await save(saved)).status === 200) saved += 1;
  assert.deepEqual([answer.status, answer.body.reason], [507, 'disk_full']);
  sendTicks(server, { ric: 'AAA', last: '10' });
  assert.equal((await user.get('/quotes?rics=AAA')).body.quotes[0].last, '10');

  await pragma('max_page_count = 1000000');
  assert.deepEqual(await pragma('integrity_check'), [{ integrity_check: 'ok' }]);
  assert.equal((await user.get('/watchlists')).body.watchlists.length, saved);
  assert.equal((await save(saved)).status, 200);
});
