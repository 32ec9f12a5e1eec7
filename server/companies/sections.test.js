import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COMPANIES } from '../demo/catalogue.js';
import { startCompanies } from '../demo/companies.js';
import { saveCompanies } from '../market/reference.js';
import { needsSamples, sample } from '../testing/files.js';
import { importFilings } from './importers/filings.js';
import { startWithCompany } from './testing/company.js';

const DEALS = 'company,type,announced,status,valueUsd';

test('holders show their newest stake, largest first', async (t) => {
  const { load, list, skips } = await startWithCompany(t);
  const text =
    'Register\n\nCompany;Holder;% held;As of\ntarn;Ossory;9,5;30.06.2025\ntarn;Ossory;4,25;30.09.2025\ntarn;Hollin;10,5;30.09.2025\ntarn;Greedy;101;30.09.2025\nnone;Lost;1;30.09.2025';
  await load('holders', text);
  assert.deepEqual(await load('holders', text), { read: 5, stored: 2, skipped: 2 });
  assert.deepEqual(
    (await list('holders')).map((each) => `${each.holderName} ${each.pctHeld}`),
    ['Hollin 10.5', 'Ossory 4.25'],
  );
  assert.match(skips[1], /line 8: There is no company none/);
});

test('a file with ambiguous dates stores nothing until a flag settles it', async (t) => {
  const { load, list } = await startWithCompany(t);
  const text = 'company,type,announced,valueUsd,status\ntarn,M&A,03/04/2025,1500000,Pending';
  await assert.rejects(load('deals', text), /--date/);
  assert.deepEqual(await list('deals'), []);
  await load('deals', text, { dateOrder: 'dmy' });
  const [{ type, announced, valueUsd }] = await list('deals');
  assert.deepEqual([type, announced, valueUsd], ['m_a', '2025-04-03', '1500000']);
});

test('an older register changes nothing, and a stake of 0 ends a holding', async (t) => {
  const { load, list } = await startWithCompany(t);
  const stakes = (...rows) => load('holders', ['company,holder,pctHeld,asOf', ...rows].join('\n'));
  await stakes('tarn,Ossory,4,2025-09-30', 'tarn,Hollin,10,2025-09-30');
  await stakes('tarn,OSSORY,9,2025-06-30', 'tarn,Hollin,0,2025-12-31');
  assert.deepEqual(
    (await list('holders')).map(({ pctHeld }) => pctHeld),
    ['4'],
  );
});

test('two deals of one type and day are both kept, however often they are imported', async (t) => {
  const { load, list } = await startWithCompany(t);
  const text = `${DEALS}\ntarn,debt,2025-04-03,Priced,500M\ntarn,debt,2025-04-03,Priced,750M`;
  await load('deals', text);
  await load('deals', text.replaceAll('Priced', 'Completed'));
  assert.deepEqual((await list('deals')).map((deal) => `${deal.valueUsd} ${deal.status}`).sort(), [
    '500000000 Completed',
    '750000000 Completed',
  ]);
});

test('a value that slipped over cells, or is not in dollars, is skipped and named', async (t) => {
  const { load, skips } = await startWithCompany(t);
  const rows = ['1,500,000', '€2M', 'EUR 2', 'C$2', 'Undisclosed', 'US$2'].map(
    (value) => `tarn,ipo,2025-04-03,Done,${value}`,
  );
  assert.deepEqual(await load('deals', [DEALS, ...rows].join('\n')), {
    read: 6,
    stored: 2,
    skipped: 4,
  });
  assert.match(skips.join(), /line 2: It has more cells.*line 3: The value must be in US dollars/);
  const scaled = 'company,type,announced,status,Value (USD m)\ntarn,ipo,2025-04-03,Done,15';
  await assert.rejects(load('deals', scaled), /whole US dollars/);
});

test('a time in a column of its own is read in the zone given', async (t) => {
  const { load, list } = await startWithCompany(t);
  const text = 'company,type,date,time,title\ntarn,earnings,2036-07-01,4:30 PM,Results';
  await load('events', text, { tz: 'America/New_York' });
  assert.equal((await list('events'))[0].start, '2036-07-01T20:30:00.000Z');
});

test('--replace drops what the file no longer has, unless a row is unreadable', async (t) => {
  const { load, list } = await startWithCompany(t);
  const events = (days, flags) =>
    load(
      'events',
      ['company,type,title,start', ...days.map((day) => `tarn,agm,AGM,${day}`)].join('\n'),
      flags,
    );
  const listed = async () => (await list('events')).map(({ start }) => start);
  await events(['2090-03-05']);
  await assert.rejects(events(['2090-03-12', 'soon'], { replace: true }), /Nothing was replaced/);
  assert.deepEqual(await listed(), ['2090-03-05']);
  await events(['2090-03-12'], { replace: true });
  assert.deepEqual(await listed(), ['2090-03-12']);
});

test('malformed rows are skipped or refused, never a crash', async (t) => {
  const { load, list } = await startWithCompany(t);
  const cell = fc.oneof(
    fc.string(),
    fc.constantFrom(
      'agm',
      'ipo',
      '2090-01-31',
      '2090-02-30',
      '2090-01-31T23:00+99',
      '1.5',
      '-1',
      '1e99',
      '"',
      '\0',
    ),
  );
  const headers = {
    holders: 'holder,pctHeld,asOf',
    deals: 'type,announced,status,value',
    events: 'type,start,title,end',
  };
  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(headers)),
    fc.array(fc.array(cell, { maxLength: 5 })),
    (section, rows) =>
      load(
        section,
        [`company,${headers[section]}`, ...rows.map((row) => `tarn,${row}`)].join('\n'),
      ).then(
        async () => assert.ok(Array.isArray(await list(section))),
        (error) => assert.equal(error.name, 'Refusal'),
      ),
  );
  await fc.assert(property, { seed: 8, numRuns: 150 });
});

test('SEC filings are listed newest first, once', needsSamples, async (t) => {
  const { server, report, list } = await startWithCompany(t);
  const file = sample('sec-submissions/CIK0000320193.json');
  await importFilings(server, file, report);
  const filings = await list('filings', (await importFilings(server, file, report)).companyId);
  assert.deepEqual([filings.length, filings[0].filed], [1005, '2026-02-26']);
  assert.equal(filings.find(({ form }) => form === '10-K').reportDate, '2025-09-27');
});

const submissions = (recent) => JSON.stringify({ cik: '7', name: 'Tarn', filings: { recent } });

test('filings filter by kind, and one with no real date is skipped', async (t) => {
  const { server, user, file, report } = await startWithCompany(t);
  const recent = {
    accessionNumber: ['a', 'b', 'c'],
    form: ['10-K/A', '4', '10-Q'],
    filingDate: ['2025-01-31', '2025-02-03', '2025-02-30'],
  };
  const { companyId, skipped } = await importFilings(server, file(submissions(recent)), report);
  const { filings } = (await user.get(`/companies/${companyId}/filings?kind=periodic`)).body;
  assert.deepEqual([skipped, filings.map(({ form }) => form)], [1, ['10-K/A']]);
  const shifted = submissions({ ...recent, form: ['4', '10-Q'] });
  await assert.rejects(importFilings(server, file(shifted), report), /"form" list is not as long/);
});

test('malformed submissions are skipped or refused in words, never a crash', async (t) => {
  const { server, file, report, list } = await startWithCompany(t);
  const cell = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom('2025-01-31', '10-K', '\0'));
  const column = fc.oneof(
    { arbitrary: fc.tuple(cell, cell, cell), weight: 9 },
    { arbitrary: cell, weight: 1 },
  );
  const recent = fc.record({
    accessionNumber: column,
    form: column,
    filingDate: column,
    reportDate: column,
  });
  const property = fc.asyncProperty(
    fc.oneof(recent.map(submissions), fc.json(), fc.string()),
    (text) =>
      importFilings(server, file(text), report).then(
        async ({ companyId }) => assert.ok(Array.isArray(await list('filings', companyId))),
        ({ message }) => assert.match(message, /^(Its?|No filing) /),
      ),
  );
  await fc.assert(property, { seed: 8, numRuns: 300 });
});

test('a company of the stand-in has every section', async (t) => {
  const { server, user, list } = await startWithCompany(t);
  const [{ id }] = COMPANIES;
  await saveCompanies(server.store, [COMPANIES[0]]);
  startCompanies(server);
  const { periods } = (await user.get(`/companies/${id}/financials?period=quarterly`)).body;
  assert.ok(periods.length >= 16 && periods.every(({ lines }) => lines.revenue.value > 0));
  for (const section of ['holders', 'deals', 'reports', 'filings', 'events']) {
    assert.ok((await list(section, id)).length, section);
  }
});
