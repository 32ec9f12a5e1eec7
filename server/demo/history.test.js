import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween } from '@fmd/core/time.js';
import { startServer } from '../testing/server.js';
import { INSTRUMENTS } from './catalogue.js';
import { startCompanies } from './companies.js';
import { startHistory } from './history.js';
import { startMarket } from './market.js';

const ONE_OF_EACH = new Map(INSTRUMENTS.map((one) => [`${one.assetClass} ${one.exchange}`, one]));

for (const [when, now] of [
  ['a weekday', '2027-03-10T15:07:30Z'],
  ['a Sunday', '2027-03-14T00:05:00Z'],
]) {
  test(`on ${when} the stand-in's five years meet its live prices`, async (t) => {
    const server = await startServer(t, { now });
    for (const start of [startMarket, startHistory]) await start(server, { still: true });
    const user = await server.signIn();

    for (const { ric, assetClass, volatility } of ONE_OF_EACH.values()) {
      const get = async (path) => (await user.get(`${path}=${encodeURIComponent(ric)}`)).body;
      const [quote] = (await get('/quotes?rics')).quotes;
      const { bars } = await get('/history?interval=1d&ric');
      assert.ok(daysBetween(bars[0].time, now) > 1820, ric);
      assert.equal(bars.at(-1).close, quote.last, ric);
      assert.ok(
        bars.slice(-2).some(({ close }) => close === quote.previousClose),
        ric,
      );
      const widest = assetClass === 'private_equity' ? 0.4 : 6 * volatility;
      const moves = bars
        .slice(1)
        .map(({ close }, place) => Math.abs(Math.log(close / bars[place].close)));
      assert.ok(Math.max(...moves) < widest, ric);

      const week = await get('/history?range=1W&ric');
      assert.equal(week.bars.at(-1).close, quote.last, ric);
      assert.equal(week.intraday, !quote.dated, ric);
    }
  });
}

test("the stand-in's companies have statements, a market value and a likely P/E", async (t) => {
  const server = await startServer(t);
  for (const start of [startMarket, startHistory, startCompanies])
    await start(server, { still: true });
  const user = await server.signIn();
  const { ric, companyId } = INSTRUMENTS.find(({ assetClass }) => assetClass === 'equity');
  const { priceEarnings } = (await user.get(`/history/stats?ric=${ric}`)).body;
  assert.ok(priceEarnings > 5 && priceEarnings < 50, priceEarnings);
  const { periods } = (await user.get(`/companies/${companyId}/financials?period=quarterly`)).body;
  assert.ok(periods.find(({ label }) => label.startsWith('Q4')).lines.revenue.derived);
});
