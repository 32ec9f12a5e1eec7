// The databases in testing/ were written by past releases: see scripts/make-release-fixture.js.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { getOrg } from '../accounts/orgs.js';
import { listSources } from '../news/sources.js';
import { sqliteFile } from '../platform/database/store.js';
import { temporaryFolder } from '../testing/files.js';
import { PASSWORD, startServer } from '../testing/server.js';

const FOLDER = new URL('testing/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER));
const releases = readdirSync(FOLDER).flatMap(
  (name) => /^(release-.+)\.json$/.exec(name)?.[1] ?? [],
);

/** What each path must still show, as `[path, pick, expected]`. */
const RECORDS = [
  ['/me', ({ userId, email }) => [userId, email], ['analyst', 'analyst@example.com']],
  [
    '/watchlists',
    ({ watchlists }) =>
      watchlists.map(
        ({ name, viewMode, items }) => `${name} ${viewMode} ${items.map(({ ric }) => ric)}`,
      ),
    ['Banks detailed NEW,AAA'],
  ],
  ['/settings', ({ settings }) => settings[0].value, 'office'],
  [
    '/alerts/rules',
    ({ rules }) => rules.map((rule) => rule.threshold ?? rule.keywords[0]).sort(),
    ['101', 'oil'],
  ],
  ['/alerts/fires', ({ fires }) => fires.map(({ ruleId }) => ruleId), ['rise']],
  ['/instruments?rics=AAA', ({ instruments }) => instruments[0].companyId, 'alder'],
  ['/quotes?rics=AAA', ({ quotes: [quote] }) => [quote.last, quote.pctChange], ['102.50', '2.50']],
  [
    '/history?ric=AAA&interval=1d&from=2026-11-01&to=2026-12-01',
    ({ bars }) => bars.map(({ close }) => close),
    ['91.50', '95.25', '102.50'],
  ],
  [
    '/history?ric=AAA&range=1W',
    ({ bars }) => [bars[0].close, bars.at(-1).close],
    ['95.25', '102.50'],
  ],
  ['/history?ric=SPLIT&range=1M', ({ bars }) => Number(bars[0].close), 200],
  ['/companies/alder', ({ name }) => name, 'Alder Mills'],
  [
    '/companies/alder/financials?period=annual',
    ({ periods }) => periods[0].lines.revenue.value,
    '1100',
  ],
  ['/companies/alder/filings', ({ filings }) => filings[0].form, '10-K'],
  ['/companies/alder/holders', ({ holders }) => holders[0].pctHeld, '7.25'],
  ['/companies/alder/deals', ({ deals }) => deals[0].valueUsd, '5000000'],
  ['/companies/alder/events', ({ events }) => events[0].title, 'Annual meeting'],
  ['/companies/alder/reports', ({ reports }) => reports[0].title, 'Outlook'],
  ['/news?ric=AAA', ({ stories }) => stories[0].headline, 'Alder Mills buys a sawmill'],
  ['/search?q=sawmill', ({ news }) => news.length, 1],
];

test('a database of every release so far is kept', () => {
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  assert.ok(releases.includes(`release-${version}`), 'Run scripts/make-release-fixture.js.');
});

for (const release of releases) {
  test(`the database of ${release} opens with every kind of record`, async (t) => {
    const { madeAt, refreshToken, feedKey } = JSON.parse(read(`${release}.json`));
    const dataDir = temporaryFolder();
    writeFileSync(sqliteFile(dataDir), gunzipSync(read(`${release}.sqlite.gz`)));
    const server = await startServer(t, { dataDir, now: madeAt });
    const { body: session } = await server.anonymous.post('/auth/refresh', { refreshToken });
    const user = server.client(session.accessToken);
    for (const [path, pick, expected] of RECORDS) {
      assert.deepEqual(pick((await user.get(path)).body), expected, path);
    }

    const [report] = (await user.get('/companies/alder/reports')).body.reports;
    const { url } = (await user.get(`/reports/${report.id}/share`)).body;
    assert.match((await server.anonymous.get(url)).body, /^%PDF/);
    const revived = await user.put('/watchlists/gone', { version: 0, name: 'Gone', items: [] });
    assert.equal(revived.status, 409);

    const credentials = { userId: 'delayed', password: PASSWORD };
    const { accessToken } = (await server.anonymous.post('/auth/token', credentials)).body;
    const { quotes } = (await server.client(accessToken).get('/quotes?rics=AAA')).body;
    assert.equal(quotes[0].last, '100.10');
    assert.equal((await server.client(feedKey).post('/ingest/ticks', { ticks: [] })).status, 200);
    assert.equal((await getOrg(server.store.db, 'bank')).clientId, 'fmd');
    assert.equal((await listSources(server.store.db))[0].source, 'Press');
  });
}
