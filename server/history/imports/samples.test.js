import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fmd } from '../../testing/cli.js';
import { needsSamples, sample } from '../../testing/files.js';
import { startServer } from '../../testing/server.js';

// File, rows, bars, first day and close, last day, close and volume, weekend bars, and bars whose
// high or low does not enclose the open and close.
const DAILY = `
ariva-wkn_519000-bmw.csv 5154 5154 2000-01-03 29.49 2020-01-16 71.17 1730300 0 7
investing-gold-futures.csv 4292 4292 2007-11-01 793.70 2024-09-03 2535.70 null 1 0
mt5-EURUSD_Daily.csv 219 219 2024-09-18 1.11218 2025-06-01 1.13550 6796 36 0
nasdaq-HistoricalData_AAPL.csv 2515 2515 2015-03-19 31.8738 2025-03-18 212.69 42432430 0 0
nasdaq-HistoricalData_GOOG.csv 2515 2515 2015-03-19 27.8995 2025-03-18 162.67 24616780 0 0
stooq-aapl_us_d.csv 10432 10432 1984-09-07 0.0992653 2026-02-03 269.48 64394655 0 0
yahoo-CL=F.csv 6244 5102 2000-08-23 32.049999 2020-12-24 48.230000 155943 25 7
yfinance-4063.T-split.csv 22 22 2023-03-15 20205 2023-04-14 4129 7459400 0 0`;

// Source, day, field and value. The splits of Apple and Alphabet are on record, and change nothing.
const DAYS = `
yahoo-CL=F.csv 2020-04-20 close -37.630001
yahoo-CL=F.csv 2020-04-20 low -40.320000
yahoo-CL=F.csv 2020-04-21 open -14.000000
yahoo-CL=F.csv 2020-04-21 close 10.010000
yahoo-CL=F.csv 2020-04-19 time 2020-04-19
nasdaq-HistoricalData_AAPL.csv 2020-08-28 close 124.8075
stooq-aapl_us_d.csv 2020-08-28 close 121.284
stooq-aapl_us_d.csv 2000-09-28 close 0.802312
stooq-aapl_us_d.csv 2000-09-29 close 0.386333
nasdaq-HistoricalData_GOOG.csv 2022-07-15 close 112.767
nasdaq-HistoricalData_GOOG.csv 2022-07-18 close 109.91
yfinance-4063.T-split.csv 2023-03-28 close 20710
yfinance-4063.T-split.csv 2023-03-29 close 4206`;
const SPLITS = [
  ['nasdaq-HistoricalData_AAPL.csv', '2020-08-31', '4'],
  ['stooq-aapl_us_d.csv', '2020-08-31', '4'],
  ['stooq-aapl_us_d.csv', '2000-06-21', '2'],
  ['nasdaq-HistoricalData_GOOG.csv', '2022-07-18', '20'],
];

async function setUp(t) {
  const server = await startServer(t, { durable: true, now: '2027-01-06T12:00:00Z' });
  const user = await server.signIn();
  return {
    server,
    async run(kind, file, ...flags) {
      const data = ['--json', '--data', server.config.dataDir];
      const { code, stdout, stderr } = await fmd(['import', kind, sample(file), ...flags, ...data]);
      assert.equal(code, 0, stderr);
      await server.bus.settle();
      return JSON.parse(stdout);
    },
    bars: async (ric, query = 'interval=1d') =>
      (await user.get(`/history?ric=${encodeURIComponent(ric)}&${query}`)).body.bars,
  };
}

const rowsOf = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.split(' '));
const ends = (bars) => [bars[0], bars.at(-1)].flatMap(({ time, close }) => [time, close]).join(' ');
const isWeekend = ({ time }) => new Date(time).getUTCDay() % 6 === 0;
const isInconsistent = ({ open, high, low, close }) =>
  high !== null && [open ?? close, close].some((price) => +price > +high || +price < +low);
const summary = (bars) =>
  `${bars.length} ${ends(bars)} ${bars.at(-1).volume} ${bars.filter(isWeekend).length} ${bars.filter(isInconsistent).length}`;

test('daily files from six sites and a terminal read back exactly', needsSamples, async (t) => {
  const { server, run, bars } = await setUp(t);
  for (const [file, ...expected] of rowsOf(DAILY)) {
    const { read } = await run('bars', `bars/${file}`, '--ric', file);
    assert.equal(`${read} ${summary(await bars(file))}`, expected.join(' '), file);
  }

  const actions = SPLITS.map(([ric, day, sharesAfter]) => ({
    type: 'split',
    ric,
    day,
    sharesBefore: '1',
    sharesAfter,
  }));
  assert.deepEqual(
    (await (await server.feed()).post('/ingest/actions', { actions })).body.rejected,
    [],
  );
  for (const [file, day, field, value] of rowsOf(DAYS)) {
    const [bar] = await bars(file, `interval=1d&from=${day}&to=${day}`);
    assert.equal(bar[field], value, `${file} ${day}`);
  }

  const count = async (file, holds) => (await bars(file)).filter(holds).length;
  assert.equal(await count('ariva-wkn_519000-bmw.csv', ({ high }) => high === null), 521);
  assert.equal(await count('investing-gold-futures.csv', ({ volume }) => volume === null), 6);
  assert.ok(await count('investing-gold-futures.csv', ({ volume }) => volume === '113670'));
  assert.ok(
    await count('yahoo-CL=F.csv', (bar) => bar.time === '2001-04-10' && +bar.open < +bar.low),
  );
  const chart = await bars('yfinance-4063.T-split.csv', 'range=1Y');
  assert.equal(ends(chart), '2023-03-15 4041 2023-04-14 4129');
  assert.ok(chart.every(({ close }) => close > 3900 && close < 4300));
});

test('a month of minute bars reads back, and draws every range', needsSamples, async (t) => {
  const { run, bars } = await setUp(t);
  const flags = ['--ric', 'USD/JPY', '--exchange', 'FX'];
  assert.equal((await run('bars', 'bars/fxcm-usdjpy-m1-bid-2013.csv', ...flags)).read, 28761);
  assert.equal(
    summary(await bars('USD/JPY', 'interval=1m&from=2013-02-01&to=2013-03-01')),
    '28761 2013-02-01T00:00:00.000Z 91.653 2013-03-01T00:00:00.000Z 92.539 null 479 0',
  );
  for (const range of ['1D', '1W', '1M', '5Y']) {
    const chart = await bars('USD/JPY', `range=${range}`);
    assert.ok(chart.length > 10 && chart.length <= 300, range);
    assert.equal(chart.at(-1).close, '92.539');
  }
});

test('ECB rates read back exactly', needsSamples, async (t) => {
  const { server, run, bars } = await setUp(t);
  const pairs = () => server.market.instruments.all().map(({ ric }) => ric);
  const rates = {
    USD: ['1.1789', '1.1684'],
    JPY: ['133.73', '186.75'],
    GBP: ['0.7111', '0.87058'],
  };

  assert.equal((await run('fx', 'fx/eurofxref.csv')).stored, 29);
  assert.equal(pairs().length, 29);
  for (const [currency, [, newest]] of Object.entries(rates)) {
    assert.equal(ends(await bars(`EUR/${currency}`)), `2026-04-13 ${newest} 2026-04-13 ${newest}`);
  }

  assert.deepEqual(await run('fx', 'fx/eurofxref-hist.zip'), {
    read: 217555,
    stored: 217555,
    skipped: 0,
  });
  for (const [currency, [oldest, newest]] of Object.entries(rates)) {
    assert.equal(ends(await bars(`EUR/${currency}`)), `1999-01-04 ${oldest} 2026-04-13 ${newest}`);
  }
  const lengths = [];
  for (const ric of pairs()) lengths.push((await bars(ric)).length);
  const total = lengths.reduce((sum, length) => sum + length);
  assert.deepEqual(
    [lengths.length, Math.max(...lengths), total, 41 * 6983 - total],
    [41, 6983, 217555, 68748],
  );
});

test('Treasury yields read back exactly', needsSamples, async (t) => {
  const { run, bars } = await setUp(t);
  await run('rates', 'rates/daily-treasury-rates-2023.csv');
  for (const tenor of '1M 2M 3M 4M 6M 1Y 2Y 3Y 5Y 7Y 10Y 20Y 30Y'.split(' ')) {
    assert.equal((await bars(`US${tenor}`)).length, 194, tenor);
  }
  for (const [ric, oldest, newest] of rowsOf(
    'US3M 4.53 5.61\nUS2Y 4.40 4.96\nUS10Y 3.79 4.66\nUS30Y 3.88 4.85',
  )) {
    assert.equal(ends(await bars(ric)), `2023-01-03 ${oldest} 2023-10-10 ${newest}`);
  }
});
