// What a trader would notice first if the stand-in's records were unlike a market's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@fmd/core/time.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { startServer } from '../testing/server.js';
import { COMPANIES } from './catalogue.js';
import { startCompanies } from './companies.js';
import { startHistory } from './history.js';
import { startMarket } from './market.js';
import { startWatchlists } from './watchlists.js';

test('the stand-in looks like a market', async (t) => {
  const server = await startServer(t, { now: '2027-01-07T18:30:00Z' });
  const analyst = await server.signIn();
  const run = { users: { analyst: analyst.user }, firstRun: true, still: false };
  for (const start of [startMarket, startHistory, startCompanies, startWatchlists]) {
    await start(server, run);
  }
  const get = async (path) => (await analyst.get(path)).body;

  await t.test('every row of its starter lists has a price', async () => {
    const rics = new Set((await get('/watchlists')).watchlists.flatMap(ricsOf));
    const { quotes } = await get(`/quotes?rics=${[...rics].map(encodeURIComponent)}`);
    assert.ok(rics.size > 30);
    assert.deepEqual(new Set(quotes.filter(({ last }) => last).map(({ ric }) => ric)), rics);
  });

  await t.test(
    'its history skips holidays, so that the week after one has its minutes',
    async () => {
      const { bars } = await get('/history?ric=YARB.T&interval=1d&from=2026-12-30&to=2027-01-04');
      assert.deepEqual(
        bars.map(({ time }) => time),
        ['2026-12-30', '2027-01-04'],
      );
      assert.equal((await get('/history?ric=YARB.T&range=1W')).intraday, true);
    },
  );

  await t.test('no company reports or files at a weekend', async () => {
    for (const { id } of COMPANIES.slice(0, 3)) {
      const { events } = await get(`/companies/${id}/events`);
      const { filings } = await get(`/companies/${id}/filings`);
      const days = [...events.map(({ start }) => start), ...filings.map(({ filed }) => filed)];
      assert.ok(days.length > 10);
      assert.deepEqual(
        days.filter((day) => new Date(day).getUTCDay() % 6 === 0),
        [],
      );
    }
  });

  await t.test('delayed prices move in its first half minute', async () => {
    const basic = await server.signIn('basic', { entitlements: [] });
    const asOf = async () => (await basic.get('/quotes?rics=ALDB.N')).body.quotes[0].asOf;
    const first = await asOf();
    await server.clock.advance(30 * SECOND);
    assert.ok((await asOf()) > first);
  });
});
