import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '@fmd/core/errors.js';
import fc from 'fast-check';
import { saveCompanies } from '../../market/reference.js';
import { startServer } from '../../testing/server.js';
import { fact, loadDocument, loadFacts, readerOf } from './testing/facts.js';

const [Y2025, Y2026] = ['2025-01-01/2025-12-31', '2026-01-01/2026-12-31'];
const quarterly = (filed, fields) => ({ form: '10-Q', filed, ...fields });

async function setUp(t, concepts) {
  const server = await startServer(t);
  await saveCompanies(server.store, [{ id: 'tarn', cik: '42', name: 'Tarn Stores' }]);
  await loadFacts(server, concepts);
  const { table, user } = await readerOf(server);
  const periods = async (period) => (await table('tarn', period)).periods;
  const column = async (period, key, field = 'value') =>
    (await periods(period)).map(({ label, lines }) => `${label} ${lines[key]?.[field]}`);
  return { server, user, table, periods, column };
}

test("a comparative in this year's filing stays last year's figure (case 37)", async (t) => {
  const { column } = await setUp(t, {
    Revenues: [fact(Y2025, 90, { fy: 2026 }), fact(Y2026, 110, { fy: 2026 })],
  });
  assert.deepEqual(await column('annual', 'revenue'), ['FY2026 110', 'FY2025 90']);
});

test('quarters come from year-to-date figures, but balances and EPS never do (case 38)', async (t) => {
  const toDate = (...values) =>
    ['06-30', '09-30', '12-31'].map((end, place) => fact(`2026-01-01/2026-${end}`, values[place]));
  const { column } = await setUp(t, {
    NetCashProvidedByUsedInOperatingActivities: toDate(50, 80, 120),
    PaymentsToAcquirePropertyPlantAndEquipment: toDate(5, 9, 10),
    EarningsPerShareDiluted: toDate(1, 2, 3),
    Assets: [fact('2026-09-30', 700), fact('2026-12-31', 750)],
  });
  assert.deepEqual(await column('quarterly', 'operatingCashFlow'), [
    'Q4 FY2026 40',
    'Q3 FY2026 30',
  ]);
  assert.deepEqual(await column('quarterly', 'operatingCashFlow', 'derived'), [
    'Q4 FY2026 true',
    'Q3 FY2026 true',
  ]);
  assert.deepEqual(await column('quarterly', 'freeCashFlow'), ['Q4 FY2026 39', 'Q3 FY2026 26']);
  assert.deepEqual(await column('quarterly', 'totalAssets'), ['Q4 FY2026 750', 'Q3 FY2026 700']);
  assert.equal((await column('quarterly', 'dilutedEps'))[0], 'Q4 FY2026 undefined');
});

test('a fourth quarter is the year less three quarters where no nine months are filed', async (t) => {
  const quarters = ['01-01/2026-03-31', '04-01/2026-06-30', '07-01/2026-09-30'];
  const { column } = await setUp(t, {
    Revenues: [fact(Y2026, 100), ...quarters.map((days) => fact(`2026-${days}`, 20))],
  });
  assert.equal((await column('quarterly', 'revenue'))[0], 'Q4 FY2026 40');
});

test('a quarter is derived from figures that were restated together, or not at all', async (t) => {
  const nineMonths = (val, filed) => fact('2025-01-01/2025-09-30', val, quarterly(filed));
  const { server, column } = await setUp(t, {
    Revenues: [
      nineMonths(75, '2025-11-01'),
      fact(Y2025, 100, { filed: '2026-02-20' }),
      nineMonths(45, '2026-11-01'),
    ],
  });
  assert.deepEqual(await column('quarterly', 'revenue'), ['Q4 FY2025 25']);
  await loadFacts(server, { Revenues: [fact(Y2025, 60)] });
  assert.deepEqual(await column('quarterly', 'revenue'), ['Q4 FY2025 15']);
  assert.deepEqual(await column('quarterly', 'revenue', 'restated'), ['Q4 FY2025 true']);
});

for (const [naming, fy] of [
  ['its end', 2027],
  ['its start', 2026],
]) {
  test(`a company that names its year by ${naming} keeps that name (case 39)`, async (t) => {
    const { column } = await setUp(t, {
      Revenues: [
        fact('2026-02-01/2027-01-31', 110, { fy, filed: '2027-03-20' }),
        fact('2026-02-01/2026-04-30', 20, quarterly('2026-06-01')),
        fact('2027-02-01/2027-04-30', 30, quarterly('2027-06-01')),
        fact('2026-05-01/2027-04-30', 120, quarterly('2027-06-01')),
      ],
    });
    assert.deepEqual(await column('annual', 'revenue'), [`FY${fy} 110`]);
    assert.deepEqual(await column('quarterly', 'revenue'), [`Q1 FY${fy + 1} 30`, `Q1 FY${fy} 20`]);
  });
}

test('a change of year end shows its transition period, with no growth into it', async (t) => {
  const transition = { form: '10-KT', filed: '2026-02-20', fy: 2025 };
  const { column } = await setUp(t, {
    Revenues: [
      fact('2024-07-01/2025-06-30', 100, { fy: 2025, filed: '2025-08-20' }),
      fact('2025-07-01/2025-09-30', 25, quarterly('2025-11-01')),
      fact('2025-07-01/2025-12-31', 55, transition),
      fact('2026-01-01/2026-03-31', 31, quarterly('2026-05-01', { fy: 2026, fp: 'Q1' })),
    ],
  });
  assert.deepEqual(await column('annual', 'revenue'), ['TP2025 55', 'FY2025 100']);
  assert.deepEqual(await column('annual', 'revenue', 'growth'), ['TP2025 null', 'FY2025 null']);
  assert.deepEqual(await column('quarterly', 'revenue'), [
    'Q1 FY2026 31',
    'Q2 TP2025 30',
    'Q1 TP2025 25',
  ]);
});

test("a bank's revenue is more than its fees, and other companies have no bank lines", async (t) => {
  const { server, column } = await setUp(t, {
    RevenueFromContractWithCustomerExcludingAssessedTax: [fact(Y2026, 8)],
    InterestIncomeExpenseNet: [fact(Y2026, 70)],
  });
  assert.deepEqual(await column('annual', 'netInterestIncome'), ['FY2026 undefined']);
  await loadFacts(server, {
    NoninterestIncome: [fact(Y2026, 30)],
    NetIncomeLoss: [fact(Y2026, 25)],
  });
  assert.deepEqual(await column('annual', 'revenue'), ['FY2026 100']);
  assert.deepEqual(await column('annual', 'netIncome', 'margin'), ['FY2026 25.00']);
});

test("a total's concept on a mere part gives way to the whole", async (t) => {
  const maker = await setUp(t, {
    Revenues: [fact(Y2025, 60), fact(Y2026, 4)],
    SalesRevenueNet: [fact(Y2025, 90, { filed: '2026-02-20' }), fact(Y2026, 100)],
  });
  assert.deepEqual(await maker.column('annual', 'revenue'), ['FY2026 100', 'FY2025 60']);
  const bank = await setUp(t, {
    Revenues: [fact(Y2026, 15)],
    InterestIncomeExpenseNet: [fact(Y2026, 80)],
    NoninterestIncome: [fact(Y2026, 20)],
  });
  assert.deepEqual(await bank.column('annual', 'revenue'), ['FY2026 100']);
});

test('with no total, revenue is goods and services, and never half of them', async (t) => {
  const { column } = await setUp(t, {
    NetIncomeLoss: [fact(Y2025, 5), fact(Y2026, 6)],
    SalesRevenueGoodsNet: [fact(Y2025, 60), fact(Y2026, 70)],
    SalesRevenueServicesNet: [fact(Y2026, 30)],
  });
  assert.deepEqual(await column('annual', 'revenue'), ['FY2026 100', 'FY2025 undefined']);
});

test('after a business is sold in the fourth quarter, its revenue waits for recast nine months', async (t) => {
  const nineMonths = '2026-01-01/2026-09-30';
  const { server, column } = await setUp(t, {
    Revenues: [
      fact(Y2025, 100, { filed: '2026-02-20' }),
      fact(nineMonths, 78, quarterly('2026-11-01')),
      fact(Y2025, 80),
      fact(Y2026, 84),
    ],
    NetIncomeLoss: [fact(nineMonths, 7, quarterly('2026-11-01')), fact(Y2026, 10)],
  });
  assert.deepEqual(await column('quarterly', 'revenue'), ['Q4 FY2026 undefined']);
  assert.deepEqual(await column('quarterly', 'netIncome'), ['Q4 FY2026 3']);
  await loadFacts(server, {
    Revenues: [fact(Y2026, 84), fact(nineMonths, 62, quarterly('2027-11-01'))],
  });
  assert.deepEqual(await column('quarterly', 'revenue'), ['Q4 FY2026 22']);
});

test('EPS is read whether its unit is dollars or dollars a share', async (t) => {
  const { column } = await setUp(t, {
    NetIncomeLoss: [fact(Y2025, 50), fact(Y2026, 60)],
    EarningsPerShareDiluted: [fact(Y2025, 0.5, { unit: 'USD' }), fact(Y2026, 0.6)],
  });
  assert.deepEqual(await column('annual', 'dilutedEps'), ['FY2026 0.6', 'FY2025 0.5']);
});

test("a filer's slip in a date or a fiscal tag adds no period and renames none", async (t) => {
  const { column } = await setUp(t, {
    Revenues: [
      fact(Y2026, 100),
      fact('2027-01-01/2027-12-31', 3),
      fact('2027-01-01/2027-03-31', 30, quarterly('2027-05-01', { fy: 2026, fp: 'Q3' })),
    ],
    NetIncomeLoss: [fact(Y2026, 10), fact('2026-01-01/2026-12-23', 10)],
  });
  assert.deepEqual(await column('annual', 'revenue'), ['FY2026 100']);
  assert.deepEqual(await column('quarterly', 'revenue'), ['Q1 FY2027 30']);
});

test('a translation into dollars never enters the statements', async (t) => {
  const filing = (unit) => ({ form: '20-F', unit });
  const { table, column } = await setUp(t, {
    'ifrs-full:Revenue': [
      fact(Y2026, 999, filing('USD')),
      fact(Y2025, 90, filing('EUR')),
      fact(Y2026, 110, filing('EUR')),
    ],
    'ifrs-full:Assets': [fact('2026-12-31', 999, filing('USD'))],
  });
  assert.equal((await table('tarn', 'annual')).currency, 'EUR');
  assert.deepEqual(await column('annual', 'revenue'), ['FY2026 110', 'FY2025 90']);
  assert.equal((await column('annual', 'totalAssets'))[0], 'FY2026 undefined');
});

test('EPS has no growth across a 10% stock dividend, but has across a share issue', async (t) => {
  const first = { filed: '2026-02-20' };
  const Y2024 = '2024-01-01/2024-12-31';
  const { column } = await setUp(t, {
    NetIncomeLoss: [
      fact(Y2024, 100, first),
      fact(Y2025, 110, first),
      fact(Y2025, 110),
      fact(Y2026, 143),
    ],
    EarningsPerShareDiluted: [
      fact(Y2024, 1, first),
      fact(Y2025, 1.1, first),
      fact(Y2025, 1),
      fact(Y2026, 1.04),
    ],
  });
  assert.deepEqual(await column('annual', 'dilutedEps', 'growth'), [
    'FY2026 4.00',
    'FY2025 null',
    'FY2024 null',
  ]);
});

test('an older or broken file leaves newer figures, and the name, whole', async (t) => {
  const { server, user, column } = await setUp(t, {
    Revenues: [fact(Y2026, 90, { filed: '2027-08-01' })],
  });
  await loadFacts(server, { Revenues: [fact(Y2026, 100)] });
  await assert.rejects(loadFacts(server, { Revenues: [fact(Y2026, 'many')] }), /no fiscal year/);
  assert.deepEqual(await column('annual', 'revenue'), ['FY2026 90']);
  assert.equal((await user.get('/companies/tarn')).body.name, 'Tarn Stores');
});

test('damaged facts are read or refused, and never crash the importer', async (t) => {
  const { server, user } = await setUp(t, { Revenues: [fact(Y2026, 90)] });
  const or = (...values) =>
    fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...values) }, fc.jsonValue({ maxDepth: 1 }));
  const day = or(
    '2025-12-31',
    '2026-01-01',
    '2026-09-30',
    '2026-12-31',
    '2026-02-30',
    '9999-12-31',
  );
  const entry = fc.record({
    start: day,
    end: day,
    filed: day,
    val: or(0, -5, 1.5, 1e300),
    form: or('10-K', '10-KT', '10-Q'),
    fy: or(2026),
    fp: or('Q1'),
    accn: or('a', 'b'),
  });
  const concept = fc.oneof(
    fc.record({
      units: fc.dictionary(fc.constantFrom('USD', 'USD/shares', '__proto__'), fc.array(entry)),
    }),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const concepts = fc.record({
    Revenues: concept,
    NetIncomeLoss: concept,
    EarningsPerShareDiluted: concept,
  });
  const survives = fc.asyncProperty(concepts, async (gaap) => {
    await loadDocument(server, { cik: 42, facts: { 'us-gaap': gaap } }).catch((error) =>
      assert.ok(error instanceof Refusal, error),
    );
    assert.equal((await user.get('/companies/tarn')).status, 200);
  });
  await fc.assert(survives, { seed: 5, numRuns: 100 });
});
