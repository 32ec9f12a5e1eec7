import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { startServer } from '../testing/server.js';

const equity = (ric, name) => ({
  ric,
  name,
  assetClass: 'equity',
  currency: 'USD',
  exchange: 'XNYS',
});

async function setUp(t) {
  const server = await startServer(t);
  const [user, feed] = [await server.signIn(), await server.feed()];
  const instruments = [
    equity('ALDX', 'Ald Holdings'),
    equity('ALD', 'Brightwater Mining and Minerals'),
    equity('SGV.PA', 'Société Garonne'),
    equity('A&B.NS', 'Anand and Bose'),
    { ric: 'EUR/USD', name: 'Euro / US Dollar', assetClass: 'fx', currency: 'USD', exchange: 'FX' },
  ];
  await feed.post('/ingest/instruments', { instruments });
  const search = (q) => user.get(`/search?${new URLSearchParams({ q })}`);
  const first = async (q) => (await search(q)).body.instruments[0]?.ric;
  return { feed, search, first };
}

test('symbols, prefixes, one typo, accents and pair spellings all find the instrument', async (t) => {
  const { first } = await setUp(t);
  const expected = {
    ald: 'ALD',
    'ald hold': 'ALDX',
    bright: 'ALD',
    brightwatr: 'ALD',
    birghtwater: 'ALD',
    societe: 'SGV.PA',
    eurusd: 'EUR/USD',
    'eur/usd': 'EUR/USD',
    'A&B.NS': 'A&B.NS',
    zebra: undefined,
  };
  for (const [q, ric] of Object.entries(expected)) assert.equal(await first(q), ric, q);
});

test('an instrument added later is found', async (t) => {
  const { feed, first } = await setUp(t);
  assert.equal(await first('quill'), undefined);
  await feed.post('/ingest/instruments', { instruments: [equity('QLL', 'Quill Paper')] });
  assert.equal(await first('quill'), 'QLL');
});

test('any typed text is a safe query', async (t) => {
  const { search } = await setUp(t);
  const property = fc.asyncProperty(fc.string({ maxLength: 40 }), async (q) => {
    assert.equal((await search(q)).status, 200);
  });
  await fc.assert(property, { seed: 1, examples: [['"'], ['a* OR'], ['\0'], ["'; --"]] });
});
