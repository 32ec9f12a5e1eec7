import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { saveCompanies } from '../market/reference.js';
import { fmd } from '../testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../testing/files.js';
import { startServer } from '../testing/server.js';
import { importFacts } from './importers/facts.js';

const [APPLE, JPMORGAN, ALPHABET, LOGISTIC] = [
  '0000320193',
  '0000019617',
  '0001652044',
  '0001997711',
];
const quiet = { skip() {}, progress() {} };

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
const FOURTH_QUARTERS = [
  `${JPMORGAN} 2025-10-01 2025-12-31 45798000000 13025000000 119724000000`,
  `${APPLE} 2025-06-29 2025-09-27 102466000000 27466000000 29728000000`,
  `${ALPHABET} 2025-10-01 2025-12-31 113829000000 34455000000 52402000000`,
];

async function reader(server) {
  const user = await server.signIn();
  const table = async (id, period) =>
    (await user.get(`/companies/${id}/financials?period=${period}`)).body;
  const at = async (id, period, end) =>
    (await table(id, period)).periods.find((each) => each.end === end);
  return { user, table, at };
}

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
  const { table, at } = await reader(server);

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
    for (const [id, start, end, ...expected] of FOURTH_QUARTERS.map((row) => row.split(' '))) {
      const { lines, ...quarter } = await at(id, 'quarterly', end);
      const figures = [lines.revenue, lines.netIncome, lines.operatingCashFlow];
      assert.deepEqual([quarter.start, quarter.label], [start, 'Q4 FY2025']);
      assert.deepEqual(
        figures.map(({ value }) => value),
        expected,
      );
      assert.ok(figures.every(({ derived }) => derived));
      assert.equal(lines.dilutedEps, undefined);
    }
    assert.deepEqual((await table(LOGISTIC, 'quarterly')).periods, []);
  });

  await t.test('a quarter never shows a year-to-date figure (case 38)', async () => {
    const { lines } = await at(APPLE, 'quarterly', '2025-06-28');
    assert.equal(lines.netIncome.value, '23434000000');
    assert.equal(lines.operatingCashFlow.value, '27867000000');
  });

  await t.test("labels follow the company's fiscal year (case 39)", async () => {
    assert.equal((await at(APPLE, 'quarterly', '2025-12-27')).label, 'Q1 FY2026');
    assert.equal((await at(APPLE, 'quarterly', '2022-12-31')).label, 'Q1 FY2023');
    for (const id of [APPLE, ALPHABET, JPMORGAN]) {
      const { periods } = await table(id, 'quarterly');
      assert.equal(new Set(periods.map(({ label }) => label)).size, periods.length);
    }
  });

  await t.test('a restatement wins and is marked', async () => {
    const { value, restated, original } = (await at(APPLE, 'annual', '2009-09-26')).lines.revenue;
    assert.deepEqual([value, restated, original], ['42905000000', true, '36537000000']);
  });

  await t.test('EPS has no growth across a split', async () => {
    const { value, growth } = (await at(APPLE, 'annual', '2018-09-29')).lines.dilutedEps;
    assert.deepEqual([value, growth], ['2.98', null]);
    assert.equal((await at(APPLE, 'annual', '2025-09-27')).lines.dilutedEps.growth, '22.70');
  });

  await t.test("a foreign filer's share count gives no market value", async () => {
    const apple = await server.companies.fundamentals(APPLE);
    assert.deepEqual(
      [apple.sharesOutstanding, apple.trailingNetIncome],
      ['14681140000', '117777000000'],
    );
    assert.equal((await server.companies.fundamentals(ALPHABET)).reportedShares, '12116000000');
    const logistic = await server.companies.fundamentals(LOGISTIC);
    assert.deepEqual([logistic.reportedShares, logistic.sharesOutstanding], ['31668601', null]);
  });
});

function factsFile(units) {
  const file = join(temporaryFolder(), 'facts.json');
  const facts = { 'us-gaap': { Revenues: { units } } };
  writeFileSync(file, JSON.stringify({ cik: 42, entityName: 'TARN STORES', facts }));
  return file;
}

const fact = (start, end, val, fields) => ({
  start,
  end,
  val,
  form: '10-K',
  fy: 2024,
  filed: '2025-03-20',
  ...fields,
});

test('a retailer that names its year by the start keeps that name (case 39)', async (t) => {
  const server = await startServer(t);
  await saveCompanies(server.store, [{ id: 'tarn', cik: '42', name: 'Tarn Stores' }]);
  const file = factsFile({
    EUR: [
      fact('2024-02-04', '2025-02-01', 110),
      fact('2023-01-29', '2024-02-03', 100),
      fact('2024-05-05', '2025-05-03', 115, { form: '10-Q', filed: '2025-06-01' }),
      fact('2025-02-02', '2025-05-03', 30, { form: '10-Q', filed: '2025-06-01' }),
    ],
    USD: [fact('2024-02-04', '2025-02-01', 999)],
  });
  assert.equal((await importFacts(server, file, quiet)).companyId, 'tarn');
  const { table, user } = await reader(server);
  const { currency, periods } = await table('tarn', 'annual');
  assert.equal(currency, 'EUR');
  assert.deepEqual(
    periods.map(({ label, lines }) => `${label} ${lines.revenue.value}`),
    ['FY2024 110', 'FY2023 100'],
  );
  assert.equal((await table('tarn', 'quarterly')).periods[0].label, 'Q1 FY2025');
  assert.equal((await user.get('/companies/tarn')).body.name, 'Tarn Stores');
});

test('an older or broken file leaves newer figures whole', async (t) => {
  const server = await startServer(t);
  const year = (val, fields) => factsFile({ USD: [fact('2024-01-01', '2024-12-31', val, fields)] });
  const { companyId } = await importFacts(server, year(90, { filed: '2025-08-01' }), quiet);
  await importFacts(server, year(100), quiet);
  await assert.rejects(importFacts(server, year('many'), quiet), /no fiscal year/);
  const { at } = await reader(server);
  assert.equal((await at(companyId, 'annual', '2024-12-31')).lines.revenue.value, '90');
});
