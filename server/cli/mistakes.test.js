import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fmd, launch } from '../testing/cli.js';
import { temporaryFolder } from '../testing/files.js';

// With a setting of its own, a command keeps to SQLite whatever the suite runs on.
const sqlite = (dataDir) => ({ env: { FMD_DATA: dataDir } });

test('a second server is kept off a data folder until the first has gone', async (t) => {
  const options = sqlite(temporaryFolder());
  const first = await launch(['serve'], options);
  t.after(() => first.stop());
  const second = launch(['serve'], options).then((server) => server.stop());
  await assert.rejects(second, /ended before it was ready/);
  await first.stop('SIGKILL');
  await (await launch(['serve'], options)).stop();
});

test('a mistaken path is named', async () => {
  const folder = temporaryFolder();
  const options = sqlite(join(folder, 'dta'));
  const said = async (...args) => (await fmd(args, options)).stderr;
  const rates = join(folder, 'my rates.csv');
  writeFileSync(rates, 'Date,USD\n2026-04-13,1.1684');
  assert.match(await said('user', 'list'), /Created a new database in .*dta/);
  assert.match(await said('import', 'fx', rates, folder), /a folder.*before it were imported/);
  assert.match(await said('key', 'add', 'feed', '--data', ''), /Name a folder/);
  assert.match(await said('backup', join(folder, 'none', 'a.sqlite')), /no folder .*none/);
});

test('a file in a legacy code page is refused, and not stored with spoiled letters', async () => {
  const folder = temporaryFolder();
  const files = {
    holders: ['company,holder,pctHeld,asOf\nA,Société,1,2026-09-30'],
    facts: ['{"cik":1,"entityName":"Société","facts":{}}'],
    news: ['<rss><channel><item><title>Société</title></item></channel></rss>', '--source', 'A'],
  };
  for (const [kind, [text, ...flags]] of Object.entries(files)) {
    writeFileSync(join(folder, kind), text, 'latin1');
    const { stderr } = await fmd(['import', kind, join(folder, kind), ...flags], sqlite(folder));
    assert.match(stderr, /UTF-8/, kind);
  }
});

test('a single sign-on user of an unknown organisation gets a warning', async () => {
  const args = ['user', 'add', 'jdoe', '--method', 'sso', '--org', 'acme'];
  assert.match((await fmd(args, sqlite(temporaryFolder()))).stderr, /fmd org set acme/);
});
