// Two `fmd serve` processes on one PostgreSQL and one NATS. The steps build on each other.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addFeedKey } from '../server/accounts/feed-keys.js';
import { addUser } from '../server/accounts/users.js';
import { openStore } from '../server/platform/database/store.js';
import { createLog } from '../server/platform/log.js';
import { launch } from '../server/testing/cli.js';
import { temporaryFolder } from '../server/testing/files.js';
import { PASSWORD } from '../server/testing/server.js';
import { connectTo } from '../server/testing/stream.js';
import { startNats, startPostgres } from './services.js';

const RICS = ['AAA', 'BBB', 'CCC', 'DDD', 'EEE'];

async function eventually(check) {
  for (let tries = 300; ; tries -= 1) {
    try {
      return await check();
    } catch (error) {
      if (tries === 0) throw error;
      await sleep(100);
    }
  }
}

const caller = (token) => async (server, method, path, body) => {
  const response = await fetch(server.url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  assert.equal(response.status, 200, `${method} ${path}`);
  return response.json();
};

test('two servers', async (t) => {
  const running = [];
  t.after(async () => {
    for (const program of running.reverse()) await program.stop('SIGKILL');
  });
  const own = (program) => running.push(program) && program;
  const postgres = own(await startPostgres());
  const nats = own(await startNats());
  const env = { DATABASE_URL: postgres.url, NATS_URL: nats.url };
  const serve = async () => own(await launch(['serve', '--data', temporaryFolder()], { env }));

  const store = await openStore({ databaseUrl: postgres.url, log: createLog('error') });
  const credentials = { userId: 'analyst', password: PASSWORD };
  await addUser(store, { ...credentials, entitlements: ['realtime'] });
  const feed = caller(await addFeedKey(store, 'feed', Date.now()));
  await store.close();

  let first = await serve();
  const second = await serve();
  const { accessToken } = await caller('')(first, 'POST', '/auth/token', credentials);
  const user = caller(accessToken);

  async function tick(server, ric, last, times = 1) {
    const ticks = Array(times).fill({ ric, last, asOf: new Date().toISOString() });
    assert.deepEqual((await feed(server, 'POST', '/ingest/ticks', { ticks })).rejected, []);
  }
  const shows = (server, ric, last) =>
    eventually(async () => {
      assert.equal((await user(server, 'GET', `/quotes?rics=${ric}`)).quotes[0].last, last);
    });
  // A new holder of the duties judges a rule at its next tick, which `keepTicking` sends.
  const fired = (server, rics, keepTicking) =>
    eventually(async () => {
      await keepTicking?.();
      const { fires } = await user(server, 'GET', '/alerts/fires');
      assert.deepEqual(fires.map((fire) => fire.ruleId).sort(), rics);
    });
  let version = 0;
  async function rename(writer, reader) {
    const list = { name: `Banks ${version}`, items: [], version };
    ({ version } = await user(writer, 'PUT', '/watchlists/banks', list));
    assert.equal((await user(reader, 'GET', '/watchlists')).watchlists[0].name, list.name);
  }

  const fields = { name: 'Holdings', assetClass: 'equity', currency: 'USD', exchange: 'CRYPTO' };
  const instruments = RICS.map((ric) => ({ ric, ...fields }));
  await feed(second, 'POST', '/ingest/instruments', { instruments });
  await eventually(() => tick(first, 'AAA', '100'));
  for (const ric of RICS) {
    await tick(first, ric, '100');
    const rule = { version: 0, kind: 'price', ric, condition: 'above', threshold: '101' };
    await user(second, 'PUT', `/alerts/rules/${ric}`, rule);
  }

  await t.test('a tick or an edit that enters one reaches the clients of the other', async () => {
    const stream = await connectTo(first.url);
    await stream.auth(accessToken);
    await stream.watch(['AAA']);
    await tick(second, 'AAA', '102', 5000);
    await stream.quote('AAA', ({ last }) => last === '102');
    await rename(first, second);
    await fired(second, ['AAA']);
  });

  await t.test('ticks sent while NATS is down arrive once it is back', async () => {
    await nats.stop();
    await tick(second, 'BBB', '103');
    await eventually(async () => assert.equal((await fetch(`${first.url}/ready`)).status, 503));
    await rename(second, first);
    await nats.start();
    await shows(first, 'BBB', '103');
    await fired(first, ['AAA', 'BBB']);
  });

  await t.test('the other takes over from a killed server, which then catches up', async () => {
    await first.stop('SIGKILL');
    await tick(second, 'CCC', '104');
    await rename(second, second);
    await fired(second, ['AAA', 'BBB', 'CCC'], () => tick(second, 'CCC', '104'));
    await tick(second, 'CCC', '104.5');
    first = await serve();
    await shows(first, 'CCC', '104.5');
  });

  await t.test('prices flow while PostgreSQL is down, and alerts resume', async () => {
    const stream = await connectTo(first.url);
    await stream.auth(accessToken);
    await stream.watch(['DDD']);
    await tick(second, 'DDD', '100');
    await postgres.stop();
    await tick(second, 'DDD', '105');
    await stream.quote('DDD', ({ last }) => last === '105');
    await postgres.start();
    await eventually(() => rename(first, second));
    await fired(first, ['AAA', 'BBB', 'CCC', 'DDD'], () => tick(second, 'DDD', '105'));
  });

  await t.test('a server drains on SIGTERM, and no alert has fired twice', async () => {
    assert.deepEqual(await second.stop(), [0, null]);
    for (const last of ['100', '106']) for (const ric of RICS) await tick(first, ric, last);
    await fired(first, RICS, () => tick(first, 'EEE', '106'));
    await rename(first, first);
  });
});
