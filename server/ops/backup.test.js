import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@fmd/core/time.js';
import { startAlertDesk } from '../testing/alerts.js';
import { fmd } from '../testing/cli.js';
import { temporaryFolder } from '../testing/files.js';
import { startServer } from '../testing/server.js';
import { backUp, restore } from './backup.js';

test('a backup of a running server restores its users and their sessions', async (t) => {
  const server = await startServer(t, { durable: true, sqlite: true });
  const session = await server.signIn();
  const file = join(temporaryFolder(), 'backup.sqlite');
  const dataDir = join(temporaryFolder(), 'restored');

  assert.equal((await fmd(['backup', file, '--data', server.config.dataDir])).stderr, '');
  assert.equal(statSync(file).mode & 0o077, 0);
  assert.equal((await fmd(['restore', file, '--data', dataDir])).stderr, '');

  const restored = await startServer(t, { dataDir });
  assert.deepEqual((await restored.client(await session.token()).get('/me')).body, session.user);
});

test('a backup taken amid edits holds every edit acknowledged before it', async (t) => {
  const server = await startServer(t, { durable: true, sqlite: true });
  const session = await server.signIn();
  const file = join(temporaryFolder(), 'backup.sqlite');
  const dataDir = temporaryFolder();
  let version = 0;
  async function edit() {
    const list = { name: `Edit ${version + 1}`, items: [], version };
    ({ version } = (await session.put('/watchlists/banks', list)).body);
  }
  await edit();
  let backup;
  fmd(['backup', file, '--data', server.config.dataDir]).then((ended) => (backup = ended));
  while (!backup) await Promise.all([edit(), sleep(2)]);
  assert.equal(backup.stderr, '');
  await restore(file, dataDir);

  const restored = await startServer(t, { dataDir });
  const [list] = (await restored.client(session.token).get('/watchlists')).body.watchlists;
  assert.equal(list.name, `Edit ${list.version}`);
  assert.ok(list.version >= 1 && list.version <= version);
});

test('nothing is overwritten, and a damaged backup is refused', async (t) => {
  const { dataDir } = (await startServer(t, { durable: true, sqlite: true })).config;
  const file = join(temporaryFolder(), 'backup.sqlite');
  const empty = temporaryFolder();
  await backUp(dataDir, file);

  await assert.rejects(restore(file, dataDir), /holds a database already/);
  await assert.rejects(backUp(empty, `${file}.2`), /There is no database/);
  truncateSync(file, 8192);
  await assert.rejects(restore(file, empty), /is damaged/);
  writeFileSync(file, 'notes');
  await assert.rejects(restore(file, empty), /not an fmd database/);
  await assert.rejects(backUp(dataDir, file), /exists already/);
  assert.equal(readFileSync(file, 'utf8'), 'notes');
  assert.deepEqual(readdirSync(empty), []);
});

test("a device's version from after the backup overwrites no edit made since the restore", async (t) => {
  const server = await startServer(t, { durable: true, sqlite: true });
  const session = await server.signIn();
  const file = join(temporaryFolder(), 'backup.sqlite');
  const dataDir = temporaryFolder();
  const rename = (client, name, { version }) =>
    client.put('/watchlists/banks', { name, items: [], version });
  const { body: backedUp } = await rename(session, 'Banks', { version: 0 });
  await backUp(server.config.dataDir, file);
  const { body: onPhone } = await rename(session, 'Lost with the disk', backedUp);
  await restore(file, dataDir, server.clock.now() + MINUTE);

  const restored = await startServer(t, { dataDir, now: server.clock.now() + 2 * MINUTE });
  const client = restored.client(await session.token());
  assert.deepEqual((await client.get('/watchlists')).body.watchlists, [backedUp]);
  const { body: onDesk } = await rename(client, 'From the desk', backedUp);
  const { status, body } = await rename(client, 'From the phone', onPhone);
  assert.deepEqual([status, body.current], [409, onDesk]);
  assert.equal((await rename(client, 'Again', onDesk)).body.version, onDesk.version + 1);
});

/** A server that has lost its disk, and what `lose(desk)` gave its client after the backup. */
async function restoreAfter(t, lose) {
  const desk = await startAlertDesk(t, { durable: true, sqlite: true });
  const file = join(temporaryFolder(), 'backup.sqlite');
  const dataDir = temporaryFolder();
  await desk.user.post('/devices', { platform: 'ios' });
  await desk.publish('Oil is backed up');
  await backUp(desk.server.config.dataDir, file);
  const held = await lose(desk);
  const now = desk.server.clock.now() + MINUTE;
  await restore(file, dataDir, now);
  const server = await startServer(t, { dataDir, now });
  return { server, client: server.client(await desk.user.token()), held };
}

test('a news cursor from after the backup skips no story stored since the restore', async (t) => {
  const { server, client, held } = await restoreAfter(t, async ({ publish, user }) => {
    await publish('Lost with the disk');
    return (await user.get('/news')).body.cursor;
  });
  const story = (headline) => ({ id: headline, source: 'Wire', headline });
  await server.news.ingest(['Oil climbs', 'Gold falls'].map(story));
  const { stories } = (await client.get(`/news?since=${held}`)).body;
  assert.deepEqual(
    stories.map(({ headline }) => headline),
    ['Gold falls', 'Oil climbs'],
  );
  assert.equal((await client.get('/search?q=oil')).body.news.length, 2);
  assert.equal((await client.post('/alerts/preview', { keywords: ['oil'] })).body.matched, 2);
});

test('confirming or reading a fire that a restore lost hides no later one', async (t) => {
  const { client, held } = await restoreAfter(t, async ({ user, fires }) => {
    await user.post('/alerts/test');
    return (await fires())[0].seq;
  });
  await client.post('/alerts/test');
  await client.post('/devices/current/delivered', { seq: held, shown: true });
  await client.post('/alerts/fires/read', { from: 0, to: held });
  assert.equal((await client.get('/devices/current/fires')).body.fires.length, 1);
});
