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

const ricsOf = ({ body }) => body.instruments.map(({ ric }) => ric);

async function setUp(t) {
  const server = await startServer(t);
  const [user, feed] = [await server.signIn(), await server.feed()];
  const instruments = [
    equity('ALDX', 'Ald Holdings'),
    equity('ALD', 'Brightwater Mining and Minerals'),
    equity('ORB.CO', 'Ørbæk Wind'),
    equity('ORBX', 'Orb Explorers'),
    equity('QT', 'Q&T Telecom'),
    equity('MPL', 'Maple Inc'),
    equity('MPB', 'Mapelbaum Brothers'),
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
    orb: 'ORB.CO',
    orbaek: 'ORB.CO',
    'q&t': 'QT',
    'maple ink': undefined,
    'mining orbx': undefined,
    societe: 'SGV.PA',
    eurusd: 'EUR/USD',
    'eur/usd': 'EUR/USD',
    'A&B.NS': 'A&B.NS',
    zebra: undefined,
  };
  for (const [q, ric] of Object.entries(expected)) assert.equal(await first(q), ric, q);
});

test('a typo is found even when it begins another name', async (t) => {
  const { search } = await setUp(t);
  assert.deepEqual(ricsOf(await search('mapel')), ['MPB', 'MPL']);
});

test('a symbol finds its company and its news, and a known word brings no near misses', async (t) => {
  const { feed, search } = await setUp(t);
  await feed.post('/ingest/companies', { companies: [{ id: 'tarn', name: 'Tarn Stores' }] });
  const instruments = [
    { ...equity('TSX1.L', 'TS Ordinary'), companyId: 'tarn' },
    equity('EARN', 'Ellis Credit'),
  ];
  await feed.post('/ingest/instruments', { instruments });
  const stories = [{ id: '1', source: 'Wire', headline: 'Sales climb', rics: ['TSX1.L'] }];
  await feed.post('/ingest/news', { stories });

  const { body } = await search('tsx1');
  assert.deepEqual([body.companies[0].name, body.news[0].headline], ['Tarn Stores', 'Sales climb']);
  const byName = await search('tarn');
  assert.deepEqual([ricsOf(byName), byName.body.companies[0].id], [[], 'tarn']);
  assert.equal((await search('tran stores')).body.companies[0].id, 'tarn');
});

test('added, renamed and re-coded instruments are found as they now are', async (t) => {
  const { feed, search } = await setUp(t);
  const rics = async (q) => ricsOf(await search(q));
  assert.deepEqual(await rics('quill'), []);
  const instruments = [equity('QLL', 'Quill Paper'), equity('MPL', 'Quill Syrups Inc')];
  await feed.post('/ingest/instruments', { instruments });
  assert.deepEqual([await rics('quill'), await rics('maple')], [['QLL', 'MPL'], []]);

  const actions = [{ type: 'symbol_change', ric: 'ALD', newRic: 'BWM' }];
  await feed.post('/ingest/actions', { actions });
  assert.deepEqual([await rics('brightwater'), await rics('ALD')], [['BWM'], ['ALDX']]);
});

test('searches made during a large change all see the whole of it', async (t) => {
  const { feed, first } = await setUp(t);
  await first('ald');
  const instruments = Array.from({ length: 2500 }, (_, n) => equity(`N${n}`, `Newcomer ${n}`));
  await feed.post('/ingest/instruments', { instruments });
  const found = await Promise.all(['newcomer 2499', 'n7', 'ald'].map(first));
  assert.deepEqual(found, ['N2499', 'N7', 'ALD']);
});

test('any typed text is a safe query', async (t) => {
  const { search } = await setUp(t);
  const property = fc.asyncProperty(
    fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
    async (q) => {
      assert.equal((await search(q)).status, 200);
    },
  );
  await fc.assert(property, {
    seed: 1,
    examples: [['"'], ['a* OR'], ['\0'], ["'; --"], ['NEAR(a b)'], ['x'.repeat(900)], ['']],
  });
});
