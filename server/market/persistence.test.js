import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, MINUTE, SECOND } from '@fmd/core/time.js';
import { startServer } from '../testing/server.js';
import { openDesk } from './testing/desk.js';

const rowsOf = (server, table) => server.store.db.selectFrom(table).selectAll().execute();

test('a start after a crash rebuilds quotes, bars and delayed prices from the journal', async (t) => {
  const { server, tick } = await openDesk(t, {}, { durable: true, sqlite: true });
  const start = server.clock.now();
  tick({ last: '10', volume: '100' });
  await server.clock.advance(MINUTE);
  for (const last of ['11', '14', '9', '12']) tick({ last, volume: '300' });
  await server.clock.advance(2 * SECOND);

  // The first server never stops, so it has no chance to write a checkpoint.
  const { dataDir } = server.config;
  const next = await startServer(t, { dataDir, sqlite: true, now: server.clock.now() });
  const { last, high, low } = next.market.live.quote('A');
  assert.deepEqual([last, high, low], ['12', '14', '9']);
  assert.deepEqual((await next.market.minuteBars('A', start, start + MINUTE))[1], {
    time: start + MINUTE,
    open: '11',
    high: '14',
    low: '9',
    close: '12',
    volume: '200',
  });
  await next.clock.jumpTo(start + 16 * MINUTE);
  assert.equal(next.market.delayed.quote('A').last, '12');
});

test('a server that missed ticks ends with the right price', async (t) => {
  const { server, tick } = await openDesk(t, {}, { durable: true, sqlite: true });
  const cutOff = await startServer(t, { dataDir: server.config.dataDir, sqlite: true });
  for (const last of ['12', '10']) tick({ last });
  await server.market.save();
  await cutOff.clock.advance(5 * SECOND);
  await cutOff.market.catchUp();
  const { last, high } = cutOff.market.live.quote('A');
  assert.deepEqual([last, high], ['10', '12']);
  assert.equal(cutOff.market.delayed.quote('A'), null);
  await cutOff.clock.jumpTo('2027-01-06T15:15:00Z');
  assert.equal(cutOff.market.delayed.quote('A').last, '10');
});

test("a day's bar is stored as soon as its session ends", async (t) => {
  const { server, tick } = await openDesk(t, { exchange: 'XNYS' }, { now: '2027-01-06T20:59:58Z' });
  tick({ last: '10' });
  await server.clock.advance(3 * SECOND);
  const [{ time, close }] = await rowsOf(server, 'dailyBars');
  assert.deepEqual([time, close], ['2027-01-06', '10']);
});

test('minute bars go after ten days, the journal after its use, and daily bars stay', async (t) => {
  const { server, tick, tickAt } = await openDesk(t);
  const start = server.clock.now();
  tick({ last: '10' });
  await tickAt(start + 2 * DAY, { last: '11' });
  await server.clock.jumpTo(start + 3 * DAY);
  await server.clock.jumpTo(start + 11 * DAY);
  const closesOf = async (table) => (await rowsOf(server, table)).map(({ close }) => close).sort();
  assert.deepEqual(await closesOf('minuteBars'), ['11']);
  assert.deepEqual(await closesOf('dailyBars'), ['10', '11']);
  assert.deepEqual(await rowsOf(server, 'quoteJournal'), []);
  assert.equal(server.market.delayed.quote('A').last, '11');
});

test('prices can be told again, and a delayed one no sooner than it is due', async (t) => {
  const { server, tick, tickAt } = await openDesk(t);
  const { market, clock } = server;
  const start = clock.now();
  async function replayed(book, since) {
    const heard = [];
    await market.replayPrices(book, since, (price) => heard.push([price.tickLow, price.tickHigh]));
    return heard;
  }
  for (const last of ['10', '12', '11']) tick({ last });
  await tickAt(start + 15 * MINUTE, { last: '13' });
  assert.deepEqual(await replayed(market.live, start + MINUTE + 15 * MINUTE), []);
  assert.deepEqual((await replayed(market.live, clock.now())).at(-1), ['13', '13']);
  assert.deepEqual(await replayed(market.delayed, start), [['10', '12']]);
});

test('delayed prices that the database holds up say so, and catch up when it is back', async (t) => {
  const { server, tick, tickAt, live, delayed } = await openDesk(t);
  const { store, clock, market } = server;
  const rename = (from, to) =>
    store.write((trx) => trx.schema.alterTable(from).renameTo(to).execute());
  const start = clock.now();
  tick({ last: '10' });
  await tickAt(start + MINUTE, { last: '11' });
  await tickAt(start + 15 * MINUTE, { last: '12' });
  delayed({ last: '10', feedDown: false });

  await rename('quoteJournal', 'away');
  // Each timer that needs the journal fails once.
  const failing = () => clock.jumpTo(start + 17 * MINUTE).then(() => false, Boolean);
  while (await failing());
  tick({ last: '13' });
  live({ last: '13', feedDown: false });
  const held = market.delayed.quote('A');
  await rename('away', 'quoteJournal');
  assert.deepEqual([held.last, held.feedDown], ['10', true]);

  await clock.advance(SECOND);
  delayed({ last: '11', feedDown: false });
  await clock.jumpTo(start + 32 * MINUTE);
  delayed({ last: '13' });
});

test('closes imported during a long stop are not undone by the journal of before it', async (t) => {
  const { server, tick, live, delayed } = await openDesk(t, {}, { durable: true });
  tick({ last: '10' });
  const bar = { ric: 'A', time: '2027-01-08', close: '12' };
  await server.store.write((trx) => trx.insertInto('dailyBars').values(bar).execute());
  await server.stop();
  await server.clock.jumpTo('2027-01-09T15:00:00Z');
  await server.start();
  for (const shows of [live, delayed]) shows({ last: '12', dated: true });
});
