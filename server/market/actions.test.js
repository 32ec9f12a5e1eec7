import assert from 'node:assert/strict';
import test from 'node:test';
import { addInstruments } from '../testing/market.js';
import { openDesk } from './testing/desk.js';

const SPLIT = { type: 'split', ric: 'A', sharesBefore: '1', sharesAfter: '4', day: '2027-01-07' };
for (const [when, told, tradeFirst] of [
  ['the evening before', '2027-01-06T23:00:00Z'],
  ['that morning', '2027-01-07T13:00:00Z'],
  ['after its first trade', '2027-01-07T14:45:00Z', true],
]) {
  test(`a split told ${when} is no crash, and is applied once (case 10)`, async (t) => {
    const { server, tick, tickAt, live, delayed } = await openDesk(t, { exchange: 'XNYS' });
    await tickAt('2027-01-06T20:00:00Z', { last: '800' });
    await server.clock.jumpTo(told);
    if (tradeFirst) tick({ last: '201' });
    assert.equal((await server.market.ingestActions([SPLIT, SPLIT])).accepted, 2);
    await tickAt('2027-01-07T15:00:00Z', { last: '202' });
    live({ previousClose: '200', pctChange: '1.00' });
    await server.clock.jumpTo('2027-01-07T15:15:00Z');
    delayed({ previousClose: '200', pctChange: '1.00' });
  });
}

test('delayed prices that were waiting when a split was told never mix share bases', async (t) => {
  const { server, tickAt, delayed } = await openDesk(t, { exchange: 'XNYS' }, { durable: true });
  await tickAt('2027-01-06T20:00:00Z', { last: '800' });
  await tickAt('2027-01-07T14:31:00Z', { last: '804' });
  await tickAt('2027-01-07T14:32:00Z', { last: '202' });
  await server.market.ingestActions([SPLIT]);
  await server.restart();
  const heard = [];
  server.market.delayed.onPrice((price) =>
    heard.push([price.tickLow, price.tickHigh, price.previousClose]),
  );
  await server.clock.jumpTo('2027-01-07T14:48:00Z');
  assert.deepEqual(heard, [
    ['201', '201', '200'],
    ['202', '202', '200'],
  ]);
  delayed({ last: '202', low: '201', high: '202', pctChange: '1.00' });
});

test('a split is announced weeks ahead, corrected, and takes effect as its day begins', async (t) => {
  const { server, tickAt, live } = await openDesk(t, { exchange: 'XNYS' }, { durable: true });
  const split = { ...SPLIT, day: '2027-02-09' };
  const postponed = { ...SPLIT, day: '2027-02-08' };
  const cancelled = { type: 'split_cancelled', ric: 'A', day: postponed.day };
  const actions = [postponed, cancelled, { ...split, sharesAfter: '3' }, split];
  assert.equal((await server.market.ingestActions(actions)).accepted, 4);
  await server.restart();
  const followed = [];
  server.market.onAction((_trx, _announce, action) => followed.push(action));
  await tickAt('2027-02-08T20:00:00Z', { last: '800' });
  await server.clock.jumpTo('2027-02-09T08:58:00Z');
  assert.deepEqual(followed, []);
  await server.clock.jumpTo('2027-02-09T08:59:30Z');
  assert.deepEqual(followed, [split]);
  await tickAt('2027-02-09T15:00:00Z', { last: '202', previousClose: '800' });
  live({ previousClose: '200', pctChange: '1.00' });
  const late = await server.market.ingestActions([{ ...cancelled, day: split.day }]);
  assert.match(late.rejected[0].reason, /taken effect/);
});

for (const [shares, last, previousClose] of [
  ['old', '800', '800'],
  ['new', '201', '200'],
]) {
  test(`with no day before, prices in ${shares} shares wait for a trade to tell`, async (t) => {
    const { server, tick, live } = await openDesk(t);
    tick({ last, previousClose });
    await server.market.ingestActions([{ ...SPLIT, day: '2027-01-06' }]);
    live({ suspect: true });
    tick({ last: '202' });
    live({ suspect: false, high: '202', pctChange: '1.00' });
  });
}

test('a reverse split told a day late frees the price that it made suspect', async (t) => {
  const { server, tick, tickAt, live } = await openDesk(t);
  tick({ last: '0.50' });
  await tickAt('2027-01-08T15:00:00Z', { last: '51' });
  await server.market.ingestActions([{ ...SPLIT, sharesBefore: '100', sharesAfter: '1' }]);
  tick({ last: '51' });
  live({ suspect: false, pctChange: '2.00' });
});

test('a split of years ago leaves the quote alone', async (t) => {
  const { server, tick, live } = await openDesk(t);
  tick({ last: '202', previousClose: '200' });
  await server.market.ingestActions([{ ...SPLIT, day: '2020-08-31' }]);
  live({ last: '202', previousClose: '200', suspect: false });
});

test("a sparkline across a split is in today's shares", async (t) => {
  const { server, tickAt } = await openDesk(t);
  await server.market.ingestActions([SPLIT]);
  await tickAt('2027-01-06T22:00:00Z', { last: '800' });
  await tickAt('2027-01-07T02:00:00Z', { last: '202' });
  assert.deepEqual(await server.market.sparklines(['A'], server.market.live), {
    A: ['200', '202'],
  });
});

test('quotes, bars and waiting delayed prices follow a new symbol (case 15)', async (t) => {
  const { server, tick, shows } = await openDesk(t);
  tick({ last: '10' });
  await server.market.ingestActions([{ type: 'symbol_change', ric: 'A', newRic: 'NEW' }]);
  await server.clock.jumpTo('2027-01-06T15:15:00Z');
  for (const book of ['live', 'delayed']) shows(book, 'NEW')({ ric: 'NEW', last: '10' });
  assert.equal(server.market.live.quote('A'), null);
  assert.equal((await server.market.minuteBars('NEW', 0, server.clock.now())).length, 1);
});

test('waiting delayed prices follow two changes and a reused symbol over a restart', async (t) => {
  const { server, tick, shows } = await openDesk(t, {}, { durable: true });
  const change = (ric, newRic) => ({ type: 'symbol_change', ric, newRic });
  tick({ last: '10' });
  await server.market.ingestActions([change('A', 'B'), change('B', 'C')]);
  await addInstruments(server, 'A');
  tick({ last: '77' });
  await server.restart();
  await server.clock.jumpTo('2027-01-06T15:15:00Z');
  shows('delayed', 'C')({ last: '10' });
  shows('delayed', 'A')({ last: '77' });
});

test('with no calendar, a quote is in the new shares as soon as its chart and alerts are', async (t) => {
  const { server, tick, tickAt, live, delayed } = await openDesk(t, { exchange: 'XPAR' });
  tick({ last: '800' });
  await server.market.ingestActions([SPLIT]);
  await server.clock.jumpTo('2027-01-06T23:59:30Z');
  live({ last: '800' });
  await server.clock.jumpTo('2027-01-07T05:00:00Z');
  for (const shows of [live, delayed]) shows({ last: '200', previousClose: '200' });
  await tickAt('2027-01-07T08:00:00Z', { last: '202' });
  live({ previousClose: '200', pctChange: '1.00' });
});
