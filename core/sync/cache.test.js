import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openCache } from './cache.js';
import { openShelf } from './shelf.js';
import { memoryStorage } from './testing/storage.js';

function open(storage = memoryStorage()) {
  let now = 0;
  return { ...openCache(openShelf(storage, 'user', 'queries'), () => ++now), storage };
}

test('a saved reply replaces the one before it', async () => {
  const cache = open();
  await cache.put('quotes/A', 1);
  await cache.put('quotes/A', 2);
  assert.equal(await open(cache.storage).get('quotes/A'), 2);
  assert.equal(cache.storage.values.size, 1);
});

test('the cache stays within its bounds by giving up the oldest (case 27)', async () => {
  const cache = open();
  for (let n = 0; n < 50; n++) await cache.put(`list ${n}`, 'x'.repeat(100_000));
  await cache.put('too large', 'x'.repeat(300_000));
  const names = await cache.names();
  assert.deepEqual([names.length, names[0], names.at(-1)], [29, 'list 49', 'list 21']);

  for (let n = 0; n < 300; n++) await cache.put(`small ${n}`, n);
  assert.equal(cache.storage.values.size, 200);
});

test('a damaged value reads as missing, and a stray key is swept away', async () => {
  const cache = open();
  await cache.put('quotes/A', 1);
  const { values } = cache.storage;
  values.set([...values.keys()][0], '{"form').set('fmd/user/queries/stray', '1');
  assert.equal(await cache.get('quotes/A'), undefined);
  await cache.put('quotes/A', 2);
  assert.equal(values.size, 1);
});
