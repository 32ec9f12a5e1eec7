import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { startCompanies } from '../demo/companies.js';
import { COMPANIES } from '../demo/catalogue.js';
import { saveCompanies } from '../market/reference.js';
import { needsSamples, sample, temporaryFolder } from '../testing/files.js';
import { startMailServer } from '../testing/mail.js';
import { startServer } from '../testing/server.js';
import { importFilings } from './importers/filings.js';
import { importReport } from './importers/report.js';
import { importSection } from './importers/tables.js';

const EVENTS = `company,type,start,end,title
tarn,earnings,2090-02-01T16:30-05:00,,Results
tarn,AGM,2090-03-05,,Annual meeting
tarn,earnings,2090-05-01 16:30,,No zone
tarn,earnings,2001-02-01,,Long past`;

async function setUp(t, options) {
  const server = await startServer(t, options);
  await saveCompanies(server.store, [{ id: 'tarn', name: 'Tarn Stores' }]);
  const user = await server.signIn();
  const skips = [];
  const report = { skip: (place, reason) => skips.push(`${place}: ${reason}`) };
  const path = join(temporaryFolder(), 'input');
  const file = (content) => {
    writeFileSync(path, content);
    return path;
  };
  const load = (section, text, flags = {}) =>
    importSection(server, section, file(text), flags, report);
  const list = async (section, id = 'tarn') =>
    (await user.get(`/companies/${id}/${section}`)).body[section];
  return { server, user, skips, report, file, load, list };
}

test('holders show their newest stake, largest first', async (t) => {
  const { load, list, skips } = await setUp(t);
  const text =
    'Register\n\nCompany;Holder;% held;As of\ntarn;Ossory;9,5;30.06.2025\ntarn;Ossory;4,25;30.09.2025\ntarn;Hollin;10,5;30.09.2025\ntarn;Greedy;101;30.09.2025\nnone;Lost;1;30.09.2025';
  await load('holders', text);
  assert.deepEqual(await load('holders', text), { read: 5, stored: 3, skipped: 2 });
  assert.deepEqual(
    (await list('holders')).map((each) => `${each.holderName} ${each.pctHeld}`),
    ['Hollin 10.5', 'Ossory 4.25'],
  );
  assert.match(skips[1], /line 8: There is no company none/);
});

test('a file with ambiguous dates stores nothing until a flag settles it', async (t) => {
  const { load, list } = await setUp(t);
  const text = 'company,type,announced,valueUsd,status\ntarn,M&A,03/04/2025,1500000,Pending';
  await assert.rejects(load('deals', text), /--date/);
  assert.deepEqual(await list('deals'), []);
  await load('deals', text, { dateOrder: 'dmy' });
  const [{ type, announced, valueUsd }] = await list('deals');
  assert.deepEqual([type, announced, valueUsd], ['m_a', '2025-04-03', '1500000']);
});

test('malformed rows are skipped or refused, never a crash', async (t) => {
  const { load } = await setUp(t);
  const cell = fc.oneof(fc.string(), fc.constantFrom('agm', 'ipo', '2090-01-31', '1.5', '-1'));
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
        ({ read, stored }) => assert.ok(stored <= read),
        (error) => assert.equal(error.name, 'Refusal'),
      ),
  );
  await fc.assert(property, { seed: 8, numRuns: 60 });
});

test('SEC filings are listed newest first, once', needsSamples, async (t) => {
  const { server, report, list } = await setUp(t);
  const file = sample('sec-submissions/CIK0000320193.json');
  await importFilings(server, file, report);
  const filings = await list('filings', (await importFilings(server, file, report)).companyId);
  assert.deepEqual([filings.length, filings[0].filed], [1005, '2026-02-26']);
  assert.equal(filings.find(({ form }) => form === '10-K').reportDate, '2025-09-27');
});

test('an all-day event keeps its day, and a timed one its instant (cases 19, 20)', async (t) => {
  const { load, list, user, skips } = await setUp(t);
  await load('events', EVENTS);
  assert.match(skips[0], /needs a zone/);
  const events = await list('events');
  const [timed, allDay] = await Promise.all(
    events.map(({ id }) => user.get(`/calendar/events/${id}`)),
  );
  assert.equal(events.length, 2);
  assert.match(timed.body, /DTSTART:20900201T213000Z\r\nDTEND:20900201T223000Z/);
  assert.match(allDay.body, /DTSTART;VALUE=DATE:20900305\r\nDTEND;VALUE=DATE:20900306/);
});

test('adding twice to the office calendar mails the same event', async (t) => {
  const smtp = await startMailServer(t);
  const { load, list, user, server } = await setUp(t, {
    smtpUrl: smtp.url,
    mailFrom: 'Data <data@example.com>',
  });
  await load('events', EVENTS);
  const [{ id: eventId }] = await list('events');
  for (let time = 0; time < 2; time += 1) {
    const { body } = await user.post('/calendar/events', { eventId });
    await server.mail.flush();
    const invitation = (await smtp.next()).attachments[0].content.toString();
    assert.equal(body.calendarEventId, `${eventId}@financial-market-data`);
    assert.ok(invitation.includes(`UID:${body.calendarEventId}`));
    assert.match(invitation, /METHOD:REQUEST/);
  }
});

test('a report opens only with research, by a link that expires (case 40)', async (t) => {
  const { server, user, file, list } = await setUp(t);
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const details = { company: 'tarn', title: 'Outlook', broker: 'Linnet', published: '2025-04-03' };
  await assert.rejects(importReport(server, file('<html>'), details), /not a PDF/);
  await importReport(server, file(await pdf.save()), details);
  const [{ url, pages }] = await list('reports');
  assert.equal(pages, 1);

  const basic = await server.signIn('basic', { entitlements: [] });
  const [locked] = (await basic.get('/companies/tarn/reports')).body.reports;
  assert.deepEqual([locked.locked, locked.url], [true, null]);
  assert.equal((await basic.get(url)).body.reason, 'feature');
  const reader = await server.signIn('reader', { entitlements: ['research'] });
  assert.equal((await reader.get(`${url}/share`)).status, 403);

  const [page, ticket] = (await user.get(url)).body.viewUrl.split('#');
  assert.match((await server.anonymous.get(page)).body, /viewer\.js/);
  const download = (text) => server.anonymous.get(`/report-viewer/pdf?ticket=${text}`);
  assert.match((await download(ticket)).body, /^%PDF/);
  assert.equal((await download(`${ticket}x`)).status, 401);
  await server.clock.advance(6 * MINUTE);
  assert.equal((await download(ticket)).status, 401);
});

test('a company of the stand-in has every section', async (t) => {
  const { server, user, list } = await setUp(t);
  const [{ id }] = COMPANIES;
  await saveCompanies(server.store, [COMPANIES[0]]);
  startCompanies(server);
  const { periods } = (await user.get(`/companies/${id}/financials?period=quarterly`)).body;
  assert.ok(periods.length >= 16 && periods.every(({ lines }) => lines.revenue.value > 0));
  for (const section of ['holders', 'deals', 'reports', 'filings', 'events']) {
    assert.ok((await list(section, id)).length, section);
  }
});
