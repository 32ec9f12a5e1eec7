import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toUtcDay } from '@fmd/core/time.js';
import { startWithInstrument as setUp } from './testing/instrument.js';

test('negative yields are charted, under a symbol with an ampersand (cases 9 and 13)', async (t) => {
  const { server, tick, closes } = await setUp(t, { ric: 'M&M=RR', assetClass: 'rate' });
  tick('-0.24');
  await server.clock.advance(MINUTE);
  tick('-0.26');
  assert.deepEqual(await closes('range=1D'), ['-0.24', '-0.26']);
});

test('the hour that the clocks repeat gives two points, in order (case 18)', async (t) => {
  const { skip, tick, get } = await setUp(t, { now: '2027-10-31T00:30:00Z' });
  tick('10');
  await skip(HOUR);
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
  assert.equal(bars.find(({ close }) => close === '999').time, day(333));
  assert.equal(bars.find(({ close }) => close === '1').time, day(777));
  assert.deepEqual([bars[0].time, bars.at(-1).close], ['2022-03-09', '101']);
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

const NEW_YORK = { exchange: 'XNYS', now: '2027-03-04T15:00:00Z' };

test('a week has no points across nights or the weekend, and says where they fall', async (t) => {
  const { server, skip, tick, get } = await setUp(t, NEW_YORK);
  for (const wait of [DAY, 3 * DAY, 0]) {
    tick('10');
    await server.clock.advance(MINUTE);
    tick('11');
    await skip(wait);
  }
  const { bars, breaks } = (await get('range=1W')).body;
  assert.deepEqual(
    bars.map(({ time }) => time.slice(8, 10)),
    ['04', '04', '05', '05', '08', '08'],
  );
  assert.deepEqual(breaks, [2, 4]);
});

test("before the first trade of a day, 1D still measures yesterday's move", async (t) => {
  const { skip, tick, get, storeCloses } = await setUp(t, NEW_YORK);
  await storeCloses({ '2027-03-03': '50' });
  tick('51');
  await skip(DAY - HOUR);
  const { bars, baseline } = (await get('range=1D')).body;
  assert.deepEqual([bars.at(-1).close, baseline], ['51', '50']);
});

test('a trade after hours is on the 1D chart, and never in a daily bar', async (t) => {
  const { skip, tick, closes } = await setUp(t, NEW_YORK);
  tick('50');
  await skip(7 * HOUR);
  tick('55');
  assert.deepEqual(await closes('range=1D'), ['50', '55']);
  assert.deepEqual(await closes('range=1M'), ['50']);
});

test('an instrument with only imported history has a dated quote', async (t) => {
  const { loadCloses, user } = await setUp(t);
  await loadCloses({ '2025-03-17': '214.00', '2025-03-18': '212.69' });
  const [quote] = (await user.get('/quotes?rics=ACME')).body.quotes;
  assert.deepEqual(
    [quote.last, quote.change, quote.dated, quote.asOf.slice(0, 10)],
    ['212.69', '-1.31', true, '2025-03-18'],
  );
});

test("a close from years ago is not today's previous close", async (t) => {
  const { loadCloses, tick, get } = await setUp(t);
  await loadCloses({ '2013-03-01': '92.539' });
  tick('86.8');
  assert.equal((await get('range=1D')).body.baseline, null);
});

test("another instrument's file replaces no prices, but another source's does", async (t) => {
  const { loadCloses, closes } = await setUp(t);
  const other = { '2025-03-17': '166', '2025-03-18': '162' };
  await loadCloses({ '2025-03-17': '214', '2025-03-18': '212' });
  await assert.rejects(loadCloses(other), /212, not 162, on 2025-03-18.*--overwrite/);
  assert.deepEqual(await closes(), ['214', '212']);
  await loadCloses({ '2025-03-17': '107', '2025-03-18': '106' });
  await loadCloses(other, { overwrite: true });
  assert.deepEqual(await closes(), ['166', '162']);
});

test('a quote from a file drops float noise, and keeps real digits', async (t) => {
  const { loadCloses, closes, user } = await setUp(t);
  const quote = async () => (await user.get('/quotes?rics=ACME')).body.quotes[0];
  await loadCloses({ '2025-03-17': '48.119999', '2025-03-18': '48.230000' });
  const { last, previousClose, change } = await quote();
  assert.deepEqual([last, previousClose, change], ['48.23', '48.12', '0.11']);
  assert.deepEqual(await closes(), ['48.119999', '48.230000']);
  for (const [written, shown] of [
    ['172.6199951171875', '172.62'],
    ['123.456787', '123.456787'],
    ['0.00001234', '0.00001234'],
    ['1.08410', '1.08410'],
  ]) {
    await loadCloses({ '2025-03-19': written });
    assert.equal((await quote()).last, shown);
  }
});

test('a week stays intraday in the pre-market, before the day has a daily bar', async (t) => {
  const { skip, tick, get } = await setUp(t, { exchange: 'XNYS', now: '2027-03-02T15:00:00Z' });
  for (const wait of [DAY, 5 * DAY, DAY - 3 * HOUR]) {
    tick('10');
    await skip(wait);
  }
  tick('11');
  const { bars } = (await get('range=1W')).body;
  assert.deepEqual(
    bars.map(({ time }) => time.slice(5, 13)),
    ['03-03T15', '03-08T15', '03-09T12'],
  );
});
