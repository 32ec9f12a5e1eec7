import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fmd } from '../../testing/cli.js';
import { needsSamples, sample } from '../../testing/files.js';
import { startServer } from '../../testing/server.js';

// File, rows, bars, first day and close, last day, close and volume.
const DAILY = `
ariva-wkn_519000-bmw.csv 5154 5154 2000-01-03 29.49 2020-01-16 71.17 1730300
investing-gold-futures.csv 4292 4292 2007-11-01 793.70 2024-09-03 2535.70 null
mt5-EURUSD_Daily.csv 219 219 2024-09-18 1.11218 2025-06-01 1.13550 6796
nasdaq-HistoricalData_AAPL.csv 2515 2515 2015-03-19 31.8738 2025-03-18 212.69 42432430
nasdaq-HistoricalData_GOOG.csv 2515 2515 2015-03-19 27.8995 2025-03-18 162.67 24616780
stooq-aapl_us_d.csv 10432 10432 1984-09-07 0.0992653 2026-02-03 269.48 64394655
yahoo-CL=F.csv 6244 5102 2000-08-23 32.049999 2020-12-24 48.230000 155943
yfinance-4063.T-split.csv 22 22 2023-03-15 20205 2023-04-14 4129 7459400`;

async function setUp(t) {
  const server = await startServer(t, { durable: true, now: '2027-01-06T12:00:00Z' });
  const user = await server.signIn();
  return {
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

const ends = (bars) => [bars[0], bars.at(-1)].flatMap(({ time, close }) => [time, close]).join(' ');

test('daily files from six sites and a terminal read back exactly', needsSamples, async (t) => {
  const { run, bars } = await setUp(t);
  for (const line of DAILY.trim().split('\n')) {
    const [file] = line.split(' ');
    const { read } = await run('bars', `bars/${file}`, '--ric', file);
    const stored = await bars(file);
    assert.equal(`${file} ${read} ${stored.length} ${ends(stored)} ${stored.at(-1).volume}`, line);
  }
  const [negative] = await bars('yahoo-CL=F.csv', 'interval=1d&from=2020-04-20&to=2020-04-20');
  assert.deepEqual([negative.close, negative.low], ['-37.630001', '-40.320000']);
});

test('a month of minute bars reads back, and draws every range', needsSamples, async (t) => {
  const { run, bars } = await setUp(t);
  await run('bars', 'bars/fxcm-usdjpy-m1-bid-2013.csv', '--ric', 'USD/JPY', '--exchange', 'FX');
  const minutes = await bars('USD/JPY', 'interval=1m&from=2013-02-01&to=2013-03-01');
  assert.equal(minutes.length, 28761);
  assert.equal(ends(minutes), '2013-02-01T00:00:00.000Z 91.653 2013-03-01T00:00:00.000Z 92.539');
  for (const range of ['1D', '1W', '1M', '5Y']) {
    const chart = await bars('USD/JPY', `range=${range}`);
    assert.ok(chart.length > 10, range);
    assert.equal(chart.at(-1).close, '92.539');
  }
});

test('ECB rates and Treasury yields read back exactly', needsSamples, async (t) => {
  const { run, bars } = await setUp(t);
  assert.equal((await run('fx', 'fx/eurofxref.csv')).stored, 29);
  assert.equal(ends(await bars('EUR/GBP')), '2026-04-13 0.87058 2026-04-13 0.87058');
  assert.equal((await run('fx', 'fx/eurofxref-hist.zip')).stored, 217555);
  assert.equal(ends(await bars('EUR/USD')), '1999-01-04 1.1789 2026-04-13 1.1684');
  assert.equal((await bars('EUR/JPY')).length, 6983);
  assert.equal((await run('rates', 'rates/daily-treasury-rates-2023.csv')).stored, 194 * 13);
  assert.equal(ends(await bars('US10Y')), '2023-01-03 3.79 2023-10-10 4.66');
  assert.equal(ends(await bars('US3M')), '2023-01-03 4.53 2023-10-10 5.61');
});
