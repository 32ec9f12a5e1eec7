import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { fmd, launch } from '../server/testing/cli.js';
import { temporaryFolder } from '../server/testing/files.js';
import { startServer } from '../server/testing/server.js';
import { startPostgres } from './services.js';

const PATHS = [
  '/watchlists',
  '/alerts/rules',
  '/instruments?rics=ALDB.N,EUR/USD',
  '/history?ric=ALDB.N&range=1Y',
  '/news',
  '/search?q=bank',
];

async function readAll(server) {
  const credentials = { userId: 'analyst', password: DEMO_PASSWORD };
  const { accessToken } = (await server.anonymous.post('/auth/token', credentials)).body;
  const answers = {};
  for (const path of PATHS) {
    const { status, body } = await server.client(accessToken).get(path);
    assert.equal(status, 200, path);
    answers[path] = body;
  }
  await server.stop();
  return answers;
}

test('a store moved to PostgreSQL gives the same answers, and is not moved twice', async (t) => {
  const postgres = await startPostgres();
  t.after(() => postgres.stop());
  const dataDir = temporaryFolder();
  await (await launch(['demo', '--still', '--data', dataDir])).stop();
  const now = Date.now();
  const before = await readAll(await startServer(t, { now, dataDir }));

  const move = () =>
    fmd(['move-to-postgres', '--data', dataDir], { env: { DATABASE_URL: postgres.url } });
  assert.equal((await move()).stderr, '');
  assert.match((await move()).stderr, /holds data already/);
  assert.deepEqual(await readAll(await startServer(t, { now, databaseUrl: postgres.url })), before);
});
