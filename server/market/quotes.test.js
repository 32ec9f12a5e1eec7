import assert from 'node:assert/strict';
import test from 'node:test';
import { formatChange } from '@fmd/core/prices/format.js';
import { MINUTE, SECOND, toInstant } from '@fmd/core/time.js';
import { addInstruments, sendTicks } from '../testing/market.js';
import { startServer } from '../testing/server.js';
import { openDesk } from './testing/desk.js';

test('GBp is pence and never becomes pounds (case 1)', async (t) => {
  const server = await startServer(t);
  const instruments = [
    { ric: 'P.L', name: 'P', assetClass: 'equity', currency: 'GBp', exchange: 'XLON' },
    null,
    { ric: 'a b' },
  ];
  const { body } = await (await server.feed()).post('/ingest/instruments', { instruments });
  assert.deepEqual([body.accepted, body.rejected.map(({ index }) => index)], [1, [1, 2]]);
  const { currency, quoteUnit } = server.market.instruments.get('P.L');
  assert.deepEqual([currency, quoteUnit], ['GBX', 'pence']);
});

test('a hundredfold jump is held until it returns or is confirmed (case 2)', async (t) => {
  const { server, tick, live } = await openDesk(t);
  const heard = [];
  server.market.live.onPrice(({ last }) => heard.push(last));
  for (const last of ['480', '482', '4.85']) tick({ last });
  live({ last: '482', low: '480', suspect: true });
  tick({ last: '483' });
  live({ last: '483', suspect: false });
  tick({ last: '4.85', confirmed: true });
  assert.deepEqual(heard, ['480', '482', '483', '4.85']);
});

test("Friday's move stands through the weekend and a Monday holiday (case 5)", async (t) => {
  const { server, tickAt, live } = await openDesk(t, { exchange: 'XNYS' });
  await tickAt('2027-01-14T21:00:00Z', { last: '50' });
  await tickAt('2027-01-15T20:59:00Z', { last: '51' });
  for (const instant of ['2027-01-16T12:00:00Z', '2027-01-18T16:00:00Z', '2027-01-19T06:00:00Z']) {
    await server.clock.jumpTo(instant);
    live({ pctChange: '2.00', marketState: 'closed', stale: false, feedDown: false });
  }
  await tickAt('2027-01-19T15:00:00Z', { last: '51.51' });
  live({ pctChange: '1.00', marketState: 'open' });
});

test('a trade after hours moves last, but never becomes the close or enters the daily bar', async (t) => {
  const { server, tickAt, live } = await openDesk(t, { exchange: 'XNAS' });
  await tickAt('2027-01-06T20:00:00Z', { last: '50' });
  await tickAt('2027-01-06T22:00:00Z', { last: '55' });
  live({ last: '55', high: '50', marketState: 'post' });
  await tickAt('2027-01-07T12:00:00Z', { last: '56' });
  live({ previousClose: '50', open: null, marketState: 'pre' });
  await server.market.save();
  const bars = await server.store.db.selectFrom('dailyBars').select(['time', 'close']).execute();
  assert.deepEqual(bars, [{ time: '2027-01-06', close: '50' }]);
});

test("a fund keeps Friday's move on Monday, dated and not stale (case 6)", async (t) => {
  const { server, tickAt, live } = await openDesk(t, { exchange: 'XNYS', assetClass: 'fund' });
  await tickAt('2027-01-07T23:00:00Z', { last: '20.00' });
  await tickAt('2027-01-08T23:00:00Z', { last: '20.10' });
  await server.clock.jumpTo('2027-01-11T16:00:00Z');
  live({ pctChange: '0.50', dated: true, stale: false, asOf: '2027-01-08T23:00:00.000Z' });
});

test('a bad, old or future tick leaves the price and its time alone (case 7)', async (t) => {
  const { server, tick, live } = await openDesk(t);
  tick({ last: '30.00', previousClose: '0' });
  const first = server.clock.now();
  await server.clock.advance(5 * SECOND);
  const asOf = toInstant(server.clock.now());
  const bad = [
    { last: null },
    { last: '0' },
    { last: 25 },
    { last: '0x10' },
    { last: '25', asOf: toInstant(first + 2 * MINUTE) },
    { last: '25', asOf: '2026-02-30T10:00:00Z' },
    { last: '25', asOf: null },
  ];
  const answer = server.market.ingestTicks(
    'test',
    bad.map((fields) => ({ ric: 'A', asOf, ...fields })),
  );
  assert.equal(answer.rejected.length, bad.length);
  tick({ last: '25', asOf: toInstant(first - 1) });
  tick({ bid: '29.99', ask: '30.01' });
  live({ last: '30.00', asOf: toInstant(first), pctChange: null, bid: '29.99' });
  tick({ last: '31', asOf: toInstant(first + 50 * SECOND) });
  live({ last: '31', asOf });
});

test('a negative yield is accepted and moves in basis points (case 9)', async (t) => {
  const { server, tickAt } = await openDesk(t, { assetClass: 'rate' });
  await tickAt('2027-01-06T16:00:00Z', { yield: '-0.24' });
  await tickAt('2027-01-07T16:00:00Z', { yield: '-0.26' });
  assert.equal(formatChange(server.market.live.quote('A'), { quoteUnit: 'yield' }), '−2.0 bp');
});

test('FX shows the mid, and rolls at 17:00 in New York', async (t) => {
  const { tickAt, live } = await openDesk(t, { assetClass: 'fx', exchange: 'FX' });
  await tickAt('2027-01-06T21:59:00Z', { bid: '86.836', ask: '86.854' });
  live({ last: '86.845', previousClose: null });
  await tickAt('2027-01-06T22:00:00Z', { bid: '86.840', ask: '86.860' });
  live({ last: '86.850', previousClose: '86.845' });
});

test('odd symbols survive a query, and an unknown one is its own error (cases 13, 14)', async (t) => {
  const server = await startServer(t);
  const rics = ['A&B.NS', 'EUR=', '^IDX', 'X/Y', '.IDX', '0#CH+', 'ABCb.N'];
  await addInstruments(server, rics);
  sendTicks(
    server,
    rics.map((ric) => ({ ric, last: '0.00000072' })),
  );
  const query = [...rics, 'GONE'].map(encodeURIComponent).join(',');
  const { body } = await (await server.signIn()).get(`/quotes?rics=${query}`);
  assert.deepEqual(
    body.quotes.map(({ ric, last }) => [ric, last]),
    rics.map((ric) => [ric, '0.00000072']),
  );
  assert.deepEqual(body.errors, [{ ric: 'GONE', reason: 'unknown' }]);
});

test('a silent feed shows after 30 s and an old price after 15 minutes, with no tick', async (t) => {
  const { server, tick, live } = await openDesk(t);
  tick({ last: '10' });
  live({ feedDown: false, stale: false });
  let changes = 0;
  server.market.live.onChange(() => (changes += 1));
  await server.clock.advance(30 * SECOND);
  assert.equal(changes, 1);
  live({ feedDown: true, stale: false });
  await server.clock.jumpTo('2027-01-06T15:15:01Z');
  sendTicks(server);
  live({ feedDown: false, stale: true });
});

test("a source's declared delay does not count towards stale", async (t) => {
  const { tick, live } = await openDesk(t, { delayMinutes: 20 });
  tick({ last: '10', asOf: '2027-01-06T14:39:00Z' });
  live({ delayed: true, stale: false });
});

test('without realtime, prices and sparklines are 15 minutes old, after a restart too', async (t) => {
  const { server, tick, tickAt, live, delayed } = await openDesk(t, {}, { durable: true });
  const basic = await server.signIn('basic', { entitlements: [] });
  for (const last of ['10', '12', '9', '11']) tick({ last });
  await tickAt('2027-01-06T15:10:00Z', { last: '20' });
  const { seq } = server.market.live.quote('A');
  await server.clock.advance(SECOND);
  await server.restart();
  live({ last: '20', high: '20', low: '9' });
  assert.ok(server.market.live.quote('A').seq > seq);
  await server.clock.jumpTo('2027-01-06T15:14:59Z');
  assert.deepEqual((await basic.get('/quotes?rics=A')).body.errors, [
    { ric: 'A', reason: 'no_price' },
  ]);

  const heard = [];
  server.market.delayed.onPrice(({ tickLow, tickHigh }) => heard.push([tickLow, tickHigh]));
  await server.clock.jumpTo('2027-01-06T15:17:00Z');
  assert.deepEqual(heard, [['9', '12']]);
  await server.restart();
  delayed({ last: '11', high: '12', delayed: true, stale: false });
  assert.deepEqual((await basic.get('/sparklines?rics=A')).body.sparklines, { A: ['11'] });
});

test("a minute's bar has its range and its share of the day's volume", async (t) => {
  const { server, tick, tickAt } = await openDesk(t);
  tick({ last: '10', volume: '1000' });
  await tickAt('2027-01-06T15:01:00Z', { last: '11', volume: '1200' });
  tick({ last: '9', volume: '1500' });
  const [, bar] = await server.market.minuteBars('A', 0, server.clock.now());
  assert.deepEqual(bar, {
    time: server.clock.now(),
    open: '11',
    high: '11',
    low: '9',
    close: '9',
    volume: '500',
  });
});

test('imported closes give a dated quote until a feed prices the instrument', async (t) => {
  const { server, tick, live } = await openDesk(t);
  await server.store.write(async (trx, announce) => {
    const bars = [
      ['2027-01-04', '10'],
      ['2027-01-05', '11'],
    ].map(([time, close]) => ({ ric: 'A', time, close }));
    await trx.insertInto('dailyBars').values(bars).execute();
    await announce('bars.imported', { rics: ['A'] });
  });
  await server.bus.settle();
  live({ last: '11', pctChange: '10.00', dated: true, stale: false });
  tick({ last: '12' });
  live({ previousClose: '11', dated: false });
});

test("a day's last tick that arrives after the roll still sets the close and its bar", async (t) => {
  const { server, tick, tickAt, live } = await openDesk(t, { assetClass: 'fx', exchange: 'FX' });
  await tickAt('2027-01-06T21:59:00Z', { last: '1.10' });
  await server.clock.jumpTo('2027-01-06T22:00:02Z');
  live({ previousClose: '1.10', high: null });
  tick({ last: '1.12', asOf: '2027-01-06T21:59:59Z' });
  live({ previousClose: '1.12', pctChange: '0.00' });
  await server.market.save();
  const bars = await server.store.db.selectFrom('dailyBars').select(['time', 'close']).execute();
  assert.deepEqual(bars, [{ time: '2027-01-06', close: '1.12' }]);
});

test('a fund is not flat while its next valuation is awaited', async (t) => {
  const { tickAt, live } = await openDesk(t, { assetClass: 'fund' });
  await tickAt('2027-01-07T23:00:00Z', { last: '20.00' });
  await tickAt('2027-01-08T23:00:00Z', { last: '20.10' });
  await tickAt('2027-01-11T09:00:00Z', { volume: 5 });
  live({ pctChange: '0.50' });
});

test('a feed that rests after the close is not down for a delayed user', async (t) => {
  const { server, tickAt, delayed } = await openDesk(t, { exchange: 'XNYS' });
  await tickAt('2027-01-06T20:50:00Z', { last: '10' });
  await server.clock.jumpTo('2027-01-06T21:10:00Z');
  delayed({ marketState: 'open', feedDown: false });
});

test("past its calendar's end, only a tick rolls a venue's close", async (t) => {
  const options = { now: '2029-01-12T15:00:00Z' };
  const { server, tick, tickAt, live } = await openDesk(t, { exchange: 'XNYS' }, options);
  tick({ last: '51', previousClose: '50' });
  await server.clock.jumpTo('2029-01-15T16:00:00Z');
  live({ pctChange: '2.00', stale: true });
  await tickAt('2029-01-16T16:00:00Z', { last: '51.51' });
  live({ pctChange: '1.00' });
});

for (const [assetClass, previousClose, change] of [
  ['equity', null, null],
  ['rate', '0.00', '0.25'],
]) {
  test(`a previous close of 0 gives a change of ${change} for the class ${assetClass}`, async (t) => {
    const { tick, live } = await openDesk(t, { assetClass });
    tick({ last: '0.25', previousClose: '0.00' });
    live({ previousClose, change, pctChange: null });
  });
}
