import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fmd } from '../../testing/cli.js';
import { needsSamples, sample } from '../../testing/files.js';
import { startServer } from '../../testing/server.js';
import { readerOf } from './testing/facts.js';

const [APPLE, JPMORGAN, ALPHABET, LOGISTIC] = [
  '0000320193',
  '0000019617',
  '0001652044',
  '0001997711',
];

// Company, start, end, revenue, net income, diluted EPS, total assets, operating cash flow.
const YEARS = [
  `${JPMORGAN} 2024-01-01 2024-12-31 177556000000 58471000000 19.75 4002814000000 -42012000000`,
  `${JPMORGAN} 2025-01-01 2025-12-31 182447000000 57048000000 20.02 4424900000000 -147782000000`,
  `${APPLE} 2023-10-01 2024-09-28 391035000000 93736000000 6.08 364980000000 118254000000`,
  `${APPLE} 2024-09-29 2025-09-27 416161000000 112010000000 7.46 359241000000 111482000000`,
  `${ALPHABET} 2024-01-01 2024-12-31 350018000000 100118000000 8.04 450256000000 125299000000`,
  `${ALPHABET} 2025-01-01 2025-12-31 402836000000 132170000000 10.81 595281000000 164713000000`,
  `${LOGISTIC} 2023-01-01 2023-12-31 39436343 3139333 0.11 590825310 17199470`,
  `${LOGISTIC} 2024-01-01 2024-12-31 43862372 -29285428 -0.94 607019578 19391563`,
];
// Company, start, end, nine months' revenue, then the quarter's revenue, net income and cash flow.
const FOURTH_QUARTERS = [
  `${JPMORGAN} 2025-10-01 2025-12-31 136649000000 45798000000 13025000000 119724000000`,
  `${APPLE} 2025-06-29 2025-09-27 313695000000 102466000000 27466000000 29728000000`,
  `${ALPHABET} 2025-10-01 2025-12-31 289007000000 113829000000 34455000000 52402000000`,
];

test('real company facts read back as they were filed', needsSamples, async (t) => {
  const server = await startServer(t, { durable: true });
  const run = await fmd([
    'import',
    'facts',
    sample('sec-facts'),
    '--json',
    '--data',
    server.config.dataDir,
  ]);
  assert.equal(JSON.parse(run.stdout).read, 3780 + 24579 + 20324 + 768);
  const { table, at, user } = await readerOf(server);

  await t.test(
    'a year is its dates, not the tag of the filing that repeats it (case 37)',
    async () => {
      for (const [id, start, end, ...expected] of YEARS.map((row) => row.split(' '))) {
        const year = await at(id, 'annual', end);
        const keys = ['revenue', 'netIncome', 'dilutedEps', 'totalAssets', 'operatingCashFlow'];
        assert.deepEqual(
          [year.start, ...keys.map((key) => year.lines[key].value)],
          [start, ...expected],
        );
      }
    },
  );

  await t.test('fourth quarters are derived and marked, but never their EPS', async () => {
    for (const [id, start, end, nineMonths, ...expected] of FOURTH_QUARTERS.map((row) =>
      row.split(' '),
    )) {
      const { lines, ...quarter } = await at(id, 'quarterly', end);
      const figures = [lines.revenue, lines.netIncome, lines.operatingCashFlow];
      assert.deepEqual([quarter.start, quarter.label], [start, 'Q4 FY2025']);
      assert.deepEqual(
        figures.map(({ value }) => value),
        expected,
      );
      assert.ok(figures.every(({ derived }) => derived));
      assert.equal(lines.revenue.terms[1].value, `-${nineMonths}`);
      assert.equal(lines.dilutedEps, undefined);
    }
    assert.deepEqual((await table(LOGISTIC, 'quarterly')).periods, []);
  });

  await t.test('a quarter never shows a year-to-date figure (case 38)', async () => {
    const { lines } = await at(APPLE, 'quarterly', '2025-06-28');
    assert.equal(lines.netIncome.value, '23434000000');
    const year = (await table(APPLE, 'quarterly')).periods.slice(1, 5).reverse();
    const toDate = (key, quarters) =>
      year.slice(0, quarters).reduce((sum, { lines }) => sum + lines[key].value / 1e6, 0);
    assert.deepEqual(
      [1, 2, 3, 4].map((count) => toDate('operatingCashFlow', count)),
      [29935, 53887, 81754, 111482],
    );
    assert.equal(toDate('netIncome', 3), 84544);
  });

  await t.test("labels follow the company's fiscal year (case 39)", async () => {
    assert.equal((await at(APPLE, 'quarterly', '2025-12-27')).label, 'Q1 FY2026');
    assert.equal((await at(APPLE, 'quarterly', '2022-12-31')).label, 'Q1 FY2023');
    for (const id of [APPLE, ALPHABET, JPMORGAN]) {
      const { periods } = await table(id, 'quarterly');
      assert.equal(new Set(periods.map(({ label }) => label)).size, periods.length);
    }
  });

  await t.test(
    'a 53-week year keeps its days, and no change of concept loses a period',
    async () => {
      assert.equal((await at(APPLE, 'annual', '2023-09-30')).start, '2022-09-25');
      assert.equal((await at(APPLE, 'quarterly', '2022-12-31')).start, '2022-09-25');
      for (const id of [APPLE, ALPHABET, JPMORGAN]) {
        for (const period of ['annual', 'quarterly']) {
          const { currency, periods } = await table(id, period);
          assert.ok(currency === 'USD' && periods.every(({ lines }) => lines.revenue), id);
        }
      }
    },
  );

  await t.test('a restatement wins and is marked', async () => {
    for (const [id, end, key, original, value] of [
      [APPLE, '2009-09-26', 'revenue', '36537000000', '42905000000'],
      [APPLE, '2009-09-26', 'netIncome', '5704000000', '8235000000'],
      [APPLE, '2018-09-29', 'dilutedEps', '11.91', '2.98'],
      [ALPHABET, '2021-12-31', 'dilutedEps', '112.2', '5.61'],
      [LOGISTIC, '2023-12-31', 'dilutedEps', '0.019', '0.11'],
    ]) {
      const figure = (await at(id, 'annual', end)).lines[key];
      assert.deepEqual([figure.original, figure.value, figure.restated], [original, value, true]);
    }
  });

  await t.test('a restated year is not set against nine months that never were', async () => {
    assert.equal((await at(APPLE, 'quarterly', '2008-09-27')).lines.revenue.value, '7895000000');
  });

  await t.test('EPS has no growth across a split', async () => {
    const eps = async (period, end) => (await at(APPLE, period, end)).lines.dilutedEps;
    const { value, shareBase } = await eps('annual', '2017-09-30');
    assert.deepEqual([value, shareBase], ['9.21', 1]);
    assert.equal((await eps('annual', '2018-09-29')).growth, null);
    assert.equal((await eps('quarterly', '2019-06-29')).growth, null);
    assert.equal((await eps('quarterly', '2020-06-27')).growth, '18.18');
    assert.equal((await eps('annual', '2025-09-27')).growth, '22.70');
  });

  await t.test(
    'the share count is the latest on a cover page, else in a balance sheet',
    async () => {
      for (const [id, ...expected] of [
        [APPLE, '14681140000', '2026-01-16'],
        [ALPHABET, '12116000000', '2026-03-31'],
        [LOGISTIC, '31668601', '2025-04-02'],
      ]) {
        const { fundamentals } = (await user.get(`/companies/${id}`)).body;
        assert.deepEqual([fundamentals.reportedShares, fundamentals.sharesAsOf], expected);
      }
    },
  );
});
