// node scripts/make-release-fixture.js
// Run once for each release. It keeps a small database with every kind of record in
// server/ops/testing/, which server/ops/releases.test.js then has all later releases open.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { MINUTE, toInstant } from '@fmd/core/time.js';
import { PDFDocument } from 'pdf-lib';
import { createScope } from '../bench/support/measure.js';
import { saveOrg } from '../server/accounts/orgs.js';
import { addSource } from '../server/news/sources.js';
import { backUp } from '../server/ops/backup.js';
import { fmd } from '../server/testing/cli.js';
import { temporaryFolder } from '../server/testing/files.js';
import { addInstruments, sendTicks } from '../server/testing/market.js';
import { PASSWORD, startServer } from '../server/testing/server.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
const scratch = temporaryFolder();
const scope = createScope();
const now = '2026-12-01T15:00:00Z';
const server = await startServer(scope, { now, durable: true });
const feed = await server.feed('desk');

async function succeed(answer) {
  const { status, body } = await answer;
  assert.ok(status < 300 && !body.rejected?.length, JSON.stringify(body));
  return body;
}
const ingest = (kind, body) => succeed(feed.post(`/ingest/${kind}`, body));

async function importFile(kind, name, content, ...flags) {
  const file = join(scratch, name);
  writeFileSync(file, content);
  const { code, stderr } = await fmd([
    'import',
    kind,
    file,
    ...flags,
    '--data',
    server.config.dataDir,
  ]);
  assert.equal(code, 0, stderr);
}

async function addCompany() {
  await ingest('companies', { companies: [{ id: 'alder', name: 'Alder Mills', cik: '9900001' }] });
  await addInstruments(server, { ric: 'AAA', companyId: 'alder' }, 'OLD', 'SPLIT');
  const filing = { accn: '0009900001-26-000001', form: '10-K', filed: '2026-02-10' };
  const fact = { start: '2025-01-01', end: '2025-12-31', val: 1100, fy: 2025, fp: 'FY', ...filing };
  const facts = { 'us-gaap': { Revenues: { units: { USD: [fact] } } } };
  const filer = { cik: 9900001, entityName: 'Alder Mills', name: 'Alder Mills' };
  await importFile('facts', 'facts.json', JSON.stringify({ ...filer, facts }));
  const recent = {
    accessionNumber: [filing.accn],
    form: ['10-K'],
    filingDate: [filing.filed],
    reportDate: [fact.end],
    primaryDocument: ['annual.htm'],
  };
  await importFile('filings', 'filings.json', JSON.stringify({ ...filer, filings: { recent } }));
  const tables = {
    holders: 'company,holderName,pctHeld,asOf\nalder,Ossory Trust,7.25,2026-09-30',
    deals: 'company,type,announced,status,valueUsd\nalder,debt,2026-05-04,Completed,5000000',
    events: 'company,type,start,title\nalder,agm,2027-01-12,Annual meeting',
  };
  for (const [kind, text] of Object.entries(tables)) await importFile(kind, `${kind}.csv`, text);
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const details = ['--company', 'alder', '--title', 'Outlook', '--broker', 'Linnet'];
  await importFile(
    'report',
    'report.pdf',
    await pdf.save(),
    ...details,
    '--published',
    '2026-11-02',
  );
}

async function addHistory() {
  const header = 'date,open,high,low,close,volume\n';
  await importFile('bars', 'days.csv', `${header}2026-11-23,90,92,89,91.50,1000`, '--ric', 'AAA');
  const minutes = ['15:00', '15:01'].map((time) => `2026-11-27T${time}:00Z,95,96,94,95.25,10`);
  await importFile('bars', 'minutes.csv', header + minutes.join('\n'), '--ric', 'AAA');
  await server.bus.settle();
  const split = {
    type: 'split',
    ric: 'SPLIT',
    sharesBefore: '1',
    sharesAfter: '4',
    day: '2026-12-01',
  };
  await importFile('bars', 'split.csv', `${header}2026-11-23,800,800,800,800,10`, '--ric', 'SPLIT');
  await ingest('actions', {
    actions: [split, { type: 'symbol_change', ric: 'OLD', newRic: 'NEW' }],
  });
}

async function addSubscriber() {
  await saveOrg(server.store, { id: 'bank', issuer: 'https://sso.example', clientId: 'fmd' });
  await server.signIn('delayed', { entitlements: [] });
  const user = await server.signIn('analyst');
  const items = ['NEW', 'AAA'].map((ric, position) => ({ ric, position }));
  const list = { version: 0, name: 'Banks', viewMode: 'detailed', items };
  await succeed(user.put('/watchlists/banks', list, { 'idempotency-key': 'first' }));
  await succeed(user.put('/watchlists/gone', { version: 0, name: 'Gone', items: [] }));
  await succeed(user.delete('/watchlists/gone?version=1'));
  await succeed(user.put('/settings/calendarTarget', { version: 0, value: 'office' }));
  await succeed(user.post('/devices', { platform: 'ios' }));
  const price = { kind: 'price', ric: 'AAA', condition: 'above', threshold: '101' };
  await succeed(user.put('/alerts/rules/rise', { version: 0, ...price, channels: ['push'] }));
  await succeed(user.put('/alerts/rules/oil', { version: 0, kind: 'news', keywords: ['oil'] }));
  await server.alerts.settle();
}

async function addActivity() {
  await server.clock.advance(1000);
  sendTicks(server, { ric: 'AAA', last: '100.10', previousClose: '100' });
  await server.clock.jumpTo(server.clock.now() + 16 * MINUTE);
  sendTicks(server, { ric: 'AAA', last: '102.50' });
  const story = {
    id: '1',
    headline: 'Alder Mills buys a sawmill',
    body: 'The price was not given.',
  };
  const origin = {
    source: 'Wire',
    sourceType: 'newswire',
    published: toInstant(server.clock.now()),
  };
  await ingest('news', { stories: [{ ...story, ...origin, rics: ['AAA'] }] });
  await server.alerts.settle();
}

await addCompany();
await addHistory();
await addSubscriber();
await addActivity();
const credentials = { userId: 'analyst', password: PASSWORD };
const { refreshToken } = await succeed(server.anonymous.post('/auth/token', credentials));
// Polled only when a test moves the clock, and then on loopback.
await addSource(server.store, {
  source: 'Press',
  sourceType: 'press',
  url: 'http://127.0.0.1:9/rss',
});
const madeAt = toInstant(server.clock.now());
await scope.close();

const copy = join(scratch, 'copy.sqlite');
await backUp(server.config.dataDir, copy);
const base = new URL(`../server/ops/testing/release-${version}`, import.meta.url).href;
writeFileSync(new URL(`${base}.sqlite.gz`), gzipSync(readFileSync(copy)));
const secrets = { madeAt, refreshToken, feedKey: feed.key };
writeFileSync(new URL(`${base}.json`), `${JSON.stringify(secrets, null, 2)}\n`);
