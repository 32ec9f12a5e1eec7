import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@fmd/core/time.js';
import { fact, loadFacts } from '../companies/financials/testing/facts.js';
import { fmd } from '../testing/cli.js';
import { needsSamples, sample } from '../testing/files.js';
import { addInstruments } from '../testing/market.js';
import { startServer } from '../testing/server.js';
import { startWithInstrument } from './testing/instrument.js';

const companyId = '0000000042';
const COVER = 'dei:EntityCommonStockSharesOutstanding';
const UNKNOWN = [null, null];

async function setUp(t, { income = 50, shares = COVER, filing, others = [], ...instrument } = {}) {
  const world = await startWithInstrument(t, { companyId, ...instrument });
  await addInstruments(
    world.server,
    others.map((ric) => ({ ric, companyId })),
  );
  await loadFacts(world.server, {
    NetIncomeLoss: [fact('2026-01-01/2026-12-31', income, filing)],
    [shares]: [fact('2027-02-10', 100)],
  });
  async function valuation() {
    const { marketValue, priceEarnings } = await world.statistics();
    return [marketValue, priceEarnings];
  }
  return { ...world, valuation };
}

for (const [kind, options, expected] of [
  ['one class of shares', {}, ['1000', '20.00']],
  ['a loss', { income: -5 }, ['1000', null]],
  ['a price in pence', { currency: 'GBX', filing: { unit: 'GBP' } }, ['10', '0.20']],
  ['preferred shares and notes beside it', { others: ['ACME.PA', 'ZNOT'] }, ['1000', '20.00']],
  ['a preferred share', { ric: 'ACME.PA', others: ['ACME'] }, UNKNOWN],
  ['a warrant', { ric: 'ACMEW', others: ['ACME'] }, UNKNOWN],
  ['two classes', { shares: 'CommonStockSharesOutstanding', others: ['ACMEB'] }, UNKNOWN],
  ['a depositary receipt', { filing: { form: '20-F' } }, UNKNOWN],
  ['accounts in another currency', { filing: { unit: 'EUR' } }, UNKNOWN],
  ['accounts that are years old', { now: '2030-03-10T12:00:00Z' }, UNKNOWN],
]) {
  test(`market value and P/E with ${kind}`, async (t) => {
    const { tick, valuation } = await setUp(t, options);
    tick('10');
    assert.deepEqual(await valuation(), expected);
  });
}

test('a split since the last share count leaves market value unchanged', async (t) => {
  const { loadCloses, storeSplit, tick, valuation } = await setUp(t);
  await loadCloses({ '2027-03-01': '10' });
  await storeSplit('2027-03-05', '4');
  assert.deepEqual(await valuation(), ['1000', '20.00']);
  tick('2.5');
  assert.deepEqual(await valuation(), ['1000', '20.00']);
});

test("a delayed user's market value comes from the delayed price", async (t) => {
  const { server, skip, tick, statistics } = await setUp(t);
  const delayed = await server.signIn('delayed', { entitlements: [] });
  tick('10');
  assert.equal((await statistics(delayed)).marketValue, null);
  await skip(DAY / 24);
  tick('12');
  assert.deepEqual(
    [(await statistics(delayed)).marketValue, (await statistics()).marketValue],
    ['1000', '1200'],
  );
});

test('the 52-week range and average volume leave out what is older or unfinished', async (t) => {
  const { load, tick, statistics } = await startWithInstrument(t);
  await load(
    'Date,High,Close,Volume\n2026-03-10,99,90,900\n2026-03-11,12,8,100\n2027-03-09,11,10,201',
  );
  tick('7', { volume: '5' });
  const { yearLow, yearHigh, averageVolume } = await statistics();
  assert.deepEqual([yearLow, yearHigh, averageVolume], ['7', '12', '151']);
});

test('average volume counts a day from its close, and not from its lunch break', async (t) => {
  const options = { exchange: 'XTKS', now: '2027-03-12T01:00:00Z' };
  const { load, tick, skip, statistics } = await startWithInstrument(t, options);
  await load('Date,Close,Volume\n2027-03-11,10,100');
  tick('10', { volume: '300' });
  const averages = [];
  for (const wait of [2 * HOUR, 4 * HOUR, DAY]) {
    await skip(wait);
    averages.push((await statistics()).averageVolume);
  }
  assert.deepEqual(averages, ['100', '200', '200']);
});

test('facts imported before their instrument are tied to it by CIK', needsSamples, async (t) => {
  const server = await startServer(t, { durable: true, now: '2026-02-04T12:00:00Z' });
  for (const [kind, file, ...flags] of [
    ['facts', 'sec-facts/CIK0000320193.json'],
    ['bars', 'bars/stooq-aapl_us_d.csv', '--ric', 'AAPL'],
    ['instruments', 'instruments/company_tickers_exchange.json'],
  ]) {
    await fmd(['import', kind, sample(file), ...flags, '--data', server.config.dataDir]);
  }
  await server.bus.settle();
  const { body } = await (await server.signIn()).get('/history/stats?ric=AAPL');
  // 14,681,140,000 shares at 269.48, over 117,777 million of trailing net income.
  assert.deepEqual([body.marketValue, body.priceEarnings], ['3956273607200', '33.59']);
});
