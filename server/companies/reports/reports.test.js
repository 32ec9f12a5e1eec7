import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import fc from 'fast-check';
import { PDFDocument, PDFString } from 'pdf-lib';
import { changeUser } from '../../accounts/users.js';
import { fmd } from '../../testing/cli.js';
import { importReport } from '../importers/report.js';
import { startWithCompany } from '../testing/company.js';

const DETAILS = { company: 'tarn', title: 'Outlook', broker: 'Linnet', published: '2025-04-03' };

async function makePdf(change) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < 3; page += 1) pdf.addPage();
  change?.(pdf.context);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

async function setUp(t, options) {
  const company = await startWithCompany(t, options);
  const { server, file, list } = company;
  const add = (content, details) => importReport(server, file(content), { ...DETAILS, ...details });
  await add(await makePdf());
  const [report] = await list('reports');
  const download = (ticket) => server.anonymous.get(`/report-viewer/pdf?ticket=${ticket}`);
  return { ...company, add, report, download };
}

test('a report opens in our own page, by a link that expires (case 40)', async (t) => {
  const { server, user, report, download } = await setUp(t);
  assert.equal(report.pages, 3);
  const [page, ticket] = (await user.get(report.url)).body.viewUrl.split('#');
  assert.match((await server.anonymous.get(page)).body, /viewer\.js/);
  assert.match((await download(ticket)).body, /^%PDF/);
  assert.equal((await download(`${ticket}x`)).status, 401);
  assert.equal((await download(await user.token())).status, 401);
  await server.clock.jumpTo(server.clock.now() + 5 * MINUTE);
  assert.equal((await download(ticket)).status, 401);
});

test('a withdrawn report leaves the list, and its links stop working', async (t) => {
  const { server, user, list, report, download } = await setUp(t, { durable: true });
  const run = (...args) => fmd(['report', ...args, '--data', server.config.dataDir]);
  const ticket = (await user.get(report.url)).body.viewUrl.split('#')[1];
  assert.equal((await run('list', 'tarn')).stdout, `${report.id}\t2025-04-03\tLinnet\tOutlook\n`);
  assert.equal((await run('remove', report.id)).stdout, 'Removed Outlook.\n');
  assert.deepEqual(await list('reports'), []);
  assert.equal((await download(ticket)).status, 404);
  assert.match((await run('remove', report.id)).stderr, /There is no report/);
});

test('check 11: without research, the server gives neither the file nor its address', async (t) => {
  const { server, report } = await setUp(t);
  const basic = await server.signIn('basic', { entitlements: ['research_share'] });
  const [locked] = (await basic.get('/companies/tarn/reports')).body.reports;
  assert.deepEqual([locked.title, locked.locked, locked.url], ['Outlook', true, null]);
  for (const path of [report.url, `${report.url}/share`]) {
    assert.equal((await basic.get(path)).body.reason, 'feature');
  }
});

test('sharing needs its own entitlement, and gives the PDF', async (t) => {
  const { server, user, report } = await setUp(t);
  const reader = await server.signIn('reader', { entitlements: ['research'] });
  assert.equal((await reader.get(`${report.url}/share`)).body.reason, 'feature');
  const { url } = (await user.get(`${report.url}/share`)).body;
  assert.equal((await server.anonymous.get(url)).headers['content-type'], 'application/pdf');
});

test('a link stops with the entitlement or the subscription', async (t) => {
  const { server, user, report, download } = await setUp(t);
  const [, ticket] = (await user.get(report.url)).body.viewUrl.split('#');
  await changeUser(server.store, 'analyst', { entitlements: [] });
  assert.equal((await download(ticket)).body.reason, 'feature');
  await changeUser(server.store, 'analyst', { subscriptionStatus: 'suspended' });
  assert.equal((await download(ticket)).body.reason, 'entitlement');
});

test('a link outlasts a restart, and stops when its session ends', async (t) => {
  const { server, user, report, download } = await setUp(t, { durable: true });
  const [, ticket] = (await user.get(report.url)).body.viewUrl.split('#');
  await server.restart();
  assert.equal((await download(ticket)).status, 200);
  await user.post('/auth/sign-out', {});
  assert.equal((await download(ticket)).body.reason, 'ticket');
});

test('a file that cannot be read is named, and leaves the stored report alone', async (t) => {
  const { add, list, report } = await setUp(t);
  const withPassword = await makePdf((context) => {
    const key = PDFString.of('x'.repeat(32));
    const lock = { Filter: 'Standard', V: 1, R: 2, P: -4, O: key, U: key };
    context.trailerInfo.Encrypt = context.register(context.obj(lock));
  });
  await assert.rejects(add('<html>'), /not a PDF/);
  await assert.rejects(add(''), /not a PDF/);
  await assert.rejects(add(withPassword), /needs a password/);
  await assert.rejects(add(await makePdf(), { title: ' ' }), /--title/);
  await assert.rejects(add(await makePdf(), { company: 'none' }), /no company none/);
  assert.deepEqual(await list('reports'), [report]);
});

test('a damaged PDF is stored with its pages or refused, never a crash', async (t) => {
  const { add } = await setUp(t);
  const whole = await makePdf();
  const place = fc.nat(whole.length);
  const property = fc.asyncProperty(place, place, fc.uint8Array(), (from, to, noise) =>
    add(Buffer.concat([whole.subarray(0, from), noise, whole.subarray(to)])).then(
      ({ stored }) => assert.equal(stored, 1),
      ({ message }) => assert.match(message, /not a PDF/),
    ),
  );
  await fc.assert(property, { seed: 8, numRuns: 40 });
});

test('the viewer serves what pdf.js fetches on demand, and nothing else', async (t) => {
  const { server } = await startWithCompany(t);
  const status = async (path) => (await server.anonymous.get(`/report-viewer/${path}`)).status;
  for (const path of [
    'cmaps/UniJIS-UCS2-H.bcmap',
    'standard_fonts/FoxitSymbol.pfb',
    'wasm/openjpeg.wasm',
  ]) {
    assert.equal(await status(`pdfjs/${path}`), 200, path);
  }
  for (const path of [
    'pdfjs/package.json',
    'pdfjs/cmaps/..%2Fpackage.json',
    '..%2Fstore.js',
    'pdfjs/cmaps/none',
  ]) {
    assert.equal(await status(path), 404, path);
  }
});
