import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toUtcDay } from '@fmd/core/time.js';
import { upsert } from '../market/batch.js';
import { addInstruments, sendTicks } from '../testing/market.js';
import { startServer } from '../testing/server.js';

async function setUp(t, { now = '2027-03-10T12:00:00Z', ric = 'ACME', ...fields } = {}) {
  const server = await startServer(t, { now });
  await addInstruments(server, { ric, ...fields });
  const user = await server.signIn();
  const get = (query, as = user, path = '/history') =>
    as.get(`${path}?ric=${encodeURIComponent(ric)}&${query}`);
  const store = (table, keys, rows) =>
    server.store.write((trx) =>
      upsert(
        trx,
        table,
        keys,
        rows.map((row) => ({ ric, ...row })),
      ),
    );
  return {
    server,
    get,
    tick: (last) => sendTicks(server, { ric, last }),
    closes: async (query, as) => (await get(query, as)).body.bars.map(({ close }) => close),
    storeCloses: (closes) =>
      store(
        'dailyBars',
        ['ric', 'time'],
        Object.entries(closes).map(([time, close]) => ({ time, close })),
      ),
    storeSplit: (day, sharesAfter) =>
      store('splits', ['ric', 'day'], [{ day, sharesBefore: '1', sharesAfter }]),
  };
}

test('negative yields are charted, under a symbol with an ampersand (cases 9 and 13)', async (t) => {
  const { server, tick, closes } = await setUp(t, { ric: 'M&M=RR', assetClass: 'rate' });
  tick('-0.24');
  await server.clock.advance(MINUTE);
  tick('-0.26');
  assert.deepEqual(await closes('range=1D'), ['-0.24', '-0.26']);
});

test('a split leaves the chart continuous (case 10)', async (t) => {
  const { storeCloses, storeSplit, closes } = await setUp(t);
  await storeCloses({ '2027-03-08': '800', '2027-03-09': '202' });
  await storeSplit('2027-03-09', '4');
  assert.deepEqual(await closes('range=1M'), ['200', '202']);
  assert.deepEqual(await closes('interval=1d&adjusted=false'), ['800', '202']);
});

test('bars that came adjusted are not adjusted again', async (t) => {
  const { storeCloses, storeSplit, closes } = await setUp(t);
  await storeCloses({ '2027-03-08': '200', '2027-03-09': '202' });
  await storeSplit('2027-03-09', '4');
  assert.deepEqual(await closes('range=1M'), ['200', '202']);
});

test('a file that breaks a day before its split is adjusted from the break', async (t) => {
  const { storeCloses, storeSplit, closes } = await setUp(t);
  await storeCloses({ '2023-03-28': '20710', '2023-03-29': '4206', '2023-03-30': '4161' });
  await storeSplit('2023-03-30', '5');
  assert.deepEqual(await closes('range=1M'), ['4142', '4206', '4161']);
});

test('the hour that the clocks repeat gives two points, in order (case 18)', async (t) => {
  const { server, tick, get } = await setUp(t, { now: '2027-10-31T00:30:00Z' });
  tick('10');
  await server.clock.advance(HOUR);
  tick('11');
  assert.deepEqual(
    (await get('range=1D')).body.bars.map(({ time }) => time),
    ['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'],
  );
});

test('five years fit a phone and keep their high, low and last close', async (t) => {
  const { storeCloses, get } = await setUp(t);
  const price = (back) => ({ 0: '101', 333: '999', 777: '1' })[back] ?? '100';
  const day = (back) => toUtcDay(Date.parse('2027-03-09') - back * DAY);
  await storeCloses(
    Object.fromEntries(Array.from({ length: 3000 }, (_, back) => [day(back), price(back)])),
  );
  const { bars } = (await get('range=5Y')).body;
  assert.ok(bars.length > 200 && bars.length <= 300);
  assert.equal(Math.max(...bars.map(({ high, close }) => high ?? close)), 999);
  assert.equal(Math.min(...bars.map(({ low, close }) => low ?? close)), 1);
  assert.deepEqual([bars[0].time, bars.at(-1).close], ['2022-03-09', '101']);
});

test('without realtime, no chart or statistic holds a price of the last 15 minutes', async (t) => {
  const { server, tick, get, closes } = await setUp(t);
  const delayed = await server.signIn('delayed', { entitlements: [] });
  tick('100');
  await server.clock.advance(20 * MINUTE);
  tick('177');
  await server.clock.advance(2 * MINUTE);
  for (const query of [
    ...['1D', '1W', '1M', '1Y', '5Y'].map((range) => `range=${range}`),
    'interval=1d',
    'interval=1m&from=2027-03-10&to=2027-03-10',
  ]) {
    assert.deepEqual(await closes(query, delayed), ['100'], query);
    assert.doesNotMatch(JSON.stringify((await get(query, delayed)).body), /177/, query);
    assert.equal((await closes(query)).at(-1), '177', query);
  }
  assert.equal((await get('', delayed, '/history/stats')).body.yearHigh, '100');
  assert.equal((await get('', undefined, '/history/stats')).body.yearHigh, '177');

  await server.restart();
  assert.doesNotMatch(JSON.stringify((await get('range=1M', delayed)).body), /177/);
});

test('an instrument with no bars has an empty chart, and a bad query is refused', async (t) => {
  const { get, closes } = await setUp(t);
  for (const range of ['1D', '1W', '5Y']) assert.deepEqual(await closes(`range=${range}`), []);
  for (const query of ['', 'range=2D', 'interval=1d&from=2027-02-30', 'interval=1m']) {
    assert.equal((await get(query)).status, 400, query);
  }
});

test('history follows a change of symbol', async (t) => {
  const { server, storeCloses } = await setUp(t);
  await storeCloses({ '2027-03-08': '800' });
  const actions = [{ type: 'symbol_change', ric: 'ACME', newRic: 'APEX' }];
  await (await server.feed()).post('/ingest/actions', { actions });
  const { body } = await (await server.signIn()).get('/history?ric=APEX&range=1Y');
  assert.equal(body.bars[0].close, '800');
});
