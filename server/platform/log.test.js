import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { PASSWORD, startServer } from '../testing/server.js';
import { connectStream } from '../testing/stream.js';
import { createLog } from './log.js';

function keptLog() {
  const lines = [];
  return { lines, log: createLog('trace', { write: (line) => lines.push(line) }) };
}

test('no token, password, key or signed link reaches the log', async (t) => {
  const { lines, log } = keptLog();
  const server = await startServer(t, { log });
  await server.signIn();
  const { key } = await server.feed();
  const credentials = { userId: 'analyst', password: PASSWORD };
  const { accessToken, refreshToken } = (await server.anonymous.post('/auth/token', credentials))
    .body;
  const ticket = server.accounts.signer.sign('report', { owner: 'a', expires: 2 ** 50 });
  const stream = await connectStream(server);

  // Failures are what a log describes most fully.
  for (const table of ['users', 'feedKeys']) {
    await sql`alter table ${sql.id(table)} rename to ${sql.id(`no${table}`)}`.execute(
      server.store.db,
    );
  }
  await server.anonymous.post('/auth/token', credentials);
  await server.anonymous.post('/auth/token', `{"password":"${PASSWORD}`, {
    'content-type': 'application/json',
  });
  await server.anonymous.post('/auth/refresh', { refreshToken });
  await server.client(accessToken).get('/me');
  await server.client(key).post('/ingest/ticks', { ticks: [] });
  for (const path of ['/report-viewer/pdf', '/auth/sso/callback', '/nothing', '/news/%E0']) {
    await server.anonymous.get(`${path}?ticket=${ticket}&state=${ticket}`);
  }
  stream.send({ type: 'auth', token: accessToken });
  await stream.closed;

  const failure = lines
    .map((line) => JSON.parse(line))
    .find(({ route }) => route === '/auth/token');
  assert.match(failure.time, /^\d{4}-.*Z$/);
  assert.match(lines.join(), /"level":"error".*A request failed/);
  for (const secret of [PASSWORD, accessToken, refreshToken, key, ticket]) {
    assert.deepEqual(
      lines.filter((line) => line.includes(secret)),
      [],
    );
  }
});

test('an error is logged without the row, settings or query that it carries', () => {
  const { lines, log } = keptLog();
  const extras = { code: '23502', detail: 'Failing row (SECRET)', input: 'smtp://a:SECRET@' };
  const error = Object.assign(new Error('GET https://wire.example/rss?key=SECRET failed'), extras);
  log.error({ err: error }, 'Reply was already sent in "/pdf?ticket=SECRET" (GET)');
  assert.doesNotMatch(lines[0], /SECRET/);
  const { err, msg } = JSON.parse(lines[0]);
  assert.deepEqual([err.code, err.message], ['23502', 'GET https://wire.example/rss failed']);
  assert.equal(msg, 'Reply was already sent in "/pdf" (GET)');
});
