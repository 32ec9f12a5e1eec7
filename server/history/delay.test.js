import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND, toInstant } from '@fmd/core/time.js';
import { startWithInstrument } from './testing/instrument.js';

const QUERIES = [
  ...['1D', '1W', '1M', '1Y', '5Y'].map((range) => `range=${range}`),
  'interval=1d',
  'interval=1d&adjusted=false',
  'interval=1m&from=2027-03-09&to=2027-03-11',
];

async function setUp(t, options) {
  const world = await startWithInstrument(t, options);
  const delayed = await world.server.signIn('delayed', { entitlements: [] });
  async function everythingSeen() {
    await world.server.market.save();
    const replies = await Promise.all(QUERIES.map((query) => world.get(query, delayed)));
    return JSON.stringify([replies.map(({ body }) => body), await world.statistics(delayed)]);
  }
  return { ...world, delayed, everythingSeen };
}

test('without realtime, no chart or statistic holds a price of the last 15 minutes', async (t) => {
  const { server, tick, closes, statistics, delayed, everythingSeen } = await setUp(t);
  tick('100');
  await server.clock.advance(20 * MINUTE);
  tick('177');
  await server.clock.advance(2 * MINUTE);
  for (const query of QUERIES) {
    assert.deepEqual(await closes(query, delayed), ['100'], query);
    assert.equal((await closes(query)).at(-1), '177', query);
  }
  assert.equal((await statistics(delayed)).yearHigh, '100');
  assert.equal((await statistics()).yearHigh, '177');
  assert.doesNotMatch(await everythingSeen(), /177/);
  await server.restart();
  assert.doesNotMatch(await everythingSeen(), /177/);
});

for (const [moment, exchange, now] of [
  ['the opening', 'XNYS', '2027-03-10T14:31:00Z'],
  ['the close', 'XNYS', '2027-03-10T20:59:00Z'],
  ['a lunch break', 'XTKS', '2027-03-10T02:29:00Z'],
  ['midnight', 'CRYPTO', '2027-03-10T23:58:00Z'],
]) {
  test(`a price from ${moment} reaches a delayed chart after 15 minutes`, async (t) => {
    const { server, tick, storeCloses, everythingSeen } = await setUp(t, { exchange, now });
    await storeCloses({ '2027-03-09': '100' });
    tick('177');
    for (let minute = 0; minute < 15; minute += 1) {
      assert.doesNotMatch(await everythingSeen(), /177/, `minute ${minute}`);
      await server.clock.advance(MINUTE);
    }
    await server.clock.advance(2 * MINUTE);
    assert.match(await everythingSeen(), /177/);
  });
}

test("a delayed chart keeps yesterday's bar while today's first prices wait", async (t) => {
  const { server, tick, closes, storeCloses, delayed } = await setUp(t, {
    now: '2027-03-10T00:01:00Z',
  });
  await storeCloses({ '2027-03-09': '100' });
  tick('177');
  await server.market.save();
  assert.deepEqual(await closes('range=1M', delayed), ['100']);
});

test('imported bars of the last 15 minutes are withheld too', async (t) => {
  const { server, load, everythingSeen } = await setUp(t);
  const ago = (time, close) => `${toInstant(server.clock.now() - time)},${close}`;
  await load(['Time,Close', ago(DAY, 99), ago(30 * MINUTE, 100), ago(MINUTE, 177)].join('\n'));
  assert.match(await everythingSeen(), /"100"/);
  assert.doesNotMatch(await everythingSeen(), /177/);
});

test('a lone closing trade stays out of a delayed daily bar for 15 minutes', async (t) => {
  const options = { exchange: 'XNYS', now: '2027-03-10T20:00:00Z' };
  const { tick, skip, closes, delayed, everythingSeen } = await setUp(t, options);
  tick('100');
  await skip(HOUR);
  tick('177');
  assert.doesNotMatch(await everythingSeen(), /177/);
  await skip(15 * MINUTE);
  assert.deepEqual(await closes('range=1M', delayed), ['177']);
});

for (const [when, late, close] of [
  ['at', 0, '120'],
  ['just after', SECOND, '100'],
]) {
  test(`a delayed chart keeps the morning that last traded ${when} the lunch bell`, async (t) => {
    const options = { exchange: 'XTKS', now: '2027-03-10T01:30:00Z' };
    const { tick, skip, closes, delayed, everythingSeen } = await setUp(t, options);
    tick('100');
    await skip(HOUR + late);
    tick('120');
    await skip(HOUR);
    tick('177');
    assert.doesNotMatch(await everythingSeen(), /177/);
    assert.deepEqual(await closes('range=1M', delayed), [close]);
  });
}

test("a fund's new valuation hides no earlier one from a delayed chart", async (t) => {
  const options = { assetClass: 'fund', exchange: 'XNYS', now: '2027-03-10T01:00:00Z' };
  const { server, tick, skip, closes, delayed } = await setUp(t, options);
  tick('20');
  await skip(DAY);
  tick('21');
  await server.market.save();
  assert.deepEqual(await closes('range=1M', delayed), ['20']);
});

test("a delayed 1D chart is intraday from the moment that the day's first trade arrives", async (t) => {
  const options = { exchange: 'XNYS', now: '2027-03-10T14:30:05Z' };
  const { server, tick, skip, get, storeCloses, delayed } = await setUp(t, options);
  await storeCloses({ '2027-03-09': '100' });
  tick('101');
  await server.clock.advance(30 * SECOND);
  tick('177');
  await skip(15 * MINUTE - 20 * SECOND);
  const { intraday, bars } = (await get('range=1D', delayed)).body;
  assert.equal(intraday, true);
  assert.deepEqual(
    bars.map(({ time, close }) => [time, close]),
    [['2027-03-10T14:30:00.000Z', '101']],
  );
  assert.doesNotMatch(JSON.stringify(bars), /177/);
});
