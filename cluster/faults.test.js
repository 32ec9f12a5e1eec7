// Two `fmd serve` processes on one PostgreSQL and one NATS, under load. The steps build on each other.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addFeedKey } from '../server/accounts/feed-keys.js';
import { addUser } from '../server/accounts/users.js';
import { openStore } from '../server/platform/database/store.js';
import { createLog } from '../server/platform/log.js';
import { startMailServer } from '../server/testing/mail.js';
import { PASSWORD } from '../server/testing/server.js';
import { connectTo } from '../server/testing/stream.js';
import { BUSY, createEditor, createFeed, startWatcher } from './load.js';
import { caller, eventually, startPair } from './pair.js';
import { startNats, startPostgres } from './services.js';

const USERS = ['ann', 'bob', 'cho'];
const WATCHERS_EACH = 8;
// One for each fault. It ticks only then, so no later tick can hide the loss of its price.
const QUIET = Array.from({ length: 7 }, (_, n) => `QUIET${n}`);
// These pass their alert level during the fault, and come straight back.
const SPIKED = Array.from({ length: 7 }, (_, n) => `SPIKED${n}`);
const RICS = [...BUSY, ...QUIET, ...SPIKED];

async function addAccounts(databaseUrl) {
  const store = await openStore({ databaseUrl, log: createLog('error') });
  for (const userId of USERS) {
    const fields = {
      password: PASSWORD,
      email: `${userId}@example.com`,
      entitlements: ['realtime'],
    };
    await addUser(store, { userId, ...fields });
  }
  const key = await addFeedKey(store, 'feed', Date.now());
  await store.close();
  return key;
}

test('two servers under load', async (t) => {
  const running = [];
  t.after(async () => {
    for (const program of running.reverse()) await program.stop('SIGKILL');
  });
  const own = (program) => running.push(program) && program;
  const smtp = await startMailServer(t);
  const postgres = await startPostgres();
  t.after(() => postgres.stop());
  const nats = own(await startNats());
  const key = await addAccounts(postgres.url);
  const env = { DATABASE_URL: postgres.url, NATS_URL: nats.url, FMD_SMTP_URL: smtp.url };
  const pair = await startPair(own, env);
  const feed = createFeed(pair, key);

  const fields = { name: 'Holdings', assetClass: 'equity', currency: 'USD', exchange: 'CRYPTO' };
  const instruments = RICS.map((ric) => ({ ric, ...fields }));
  await feed.call(pair.any(), 'POST', '/ingest/instruments', { instruments });
  await feed.send(null, Object.fromEntries(RICS.map((ric) => [ric, '100'])));

  const tokens = [];
  for (const userId of USERS) {
    const credentials = { userId, password: PASSWORD };
    const signIn = () => caller('')(pair.any(), 'POST', '/auth/token', credentials);
    tokens.push((await eventually(signIn)).accessToken);
  }
  const editors = tokens.map((token) => createEditor(pair, token));
  const watchers = tokens.flatMap((token) =>
    Array.from({ length: WATCHERS_EACH }, () => own(startWatcher(pair, token, RICS))),
  );
  const alerted = [];

  async function addRule(ric) {
    const rule = { kind: 'price', ric, condition: 'above', threshold: '101', channels: ['email'] };
    for (const { call } of editors) {
      await call(pair.any(), 'PUT', `/alerts/rules/${ric}`, { version: 0, ...rule });
    }
    alerted.push(ric);
  }

  async function checkOutcome() {
    await pair.byDuty();
    await eventually(() => {
      for (const { stream } of watchers) {
        assert.equal(stream.ws.readyState, stream.ws.OPEN);
        assert.deepEqual(
          new Map(RICS.map((ric) => [ric, stream.quotes.get(ric)?.last])),
          feed.prices,
        );
      }
    });
    for (const server of pair.servers) {
      await eventually(async () => {
        const { quotes } = await editors[0].call(server, 'GET', `/quotes?rics=${RICS}`);
        assert.deepEqual(new Map(quotes.map(({ ric, last }) => [ric, last])), feed.prices);
      });
      for (const { call, version } of editors) {
        await eventually(async () => {
          const [list] = (await call(server, 'GET', '/watchlists')).watchlists.filter(
            ({ id }) => id === 'banks',
          );
          assert.deepEqual([list.name, list.version], [`Edit ${version}`, version]);
          const { fires } = await call(server, 'GET', '/alerts/fires');
          assert.deepEqual(fires.map(({ ruleId }) => ruleId).sort(), alerted.toSorted());
        });
      }
    }
    // A mail whose sender died before noting it is sent again, under the same id.
    await eventually(() => {
      const mails = new Set(smtp.received.map(({ messageId }) => messageId));
      assert.equal(mails.size, alerted.length * USERS.length);
    });
  }

  function moreEdits() {
    const wanted = editors.map(({ version }) => version + 5);
    return eventually(() => assert.ok(editors.every(({ version }, n) => version >= wanted[n])));
  }

  /** Runs `fault` amid the load. Its `cross(server)` sends two symbols past their alert level. */
  let step = 0;
  let passed = 0;
  const survives = (name, fault) =>
    t.test(name, { skip: passed < step && 'an earlier step failed' }, async () => {
      const [busy, quiet, spiked] = [BUSY[step], QUIET[step], SPIKED[step++]];
      const [owner, other] = await pair.byDuty();
      await addRule(quiet);
      await addRule(spiked);
      async function cross(server) {
        await feed.send(server, { [spiked]: '103' });
        await feed.send(server, { [spiked]: '100.5', [quiet]: '103' });
      }
      const stops = [feed, ...editors].map((part) => part.start());
      try {
        // The journal, which a new owner replays, tells a rule's save from a price by the second.
        await Promise.all([moreEdits(), sleep(2000)]);
        await addRule(busy);
        await fault({ owner, other, cross });
        await moreEdits();
      } finally {
        await Promise.all(stops.map((stop) => stop()));
      }
      await checkOutcome();
      passed += 1;
    });

  await survives(
    'a tick, story or edit that enters one reaches the clients of the other',
    async ({ owner, other, cross }) => {
      const stream = await connectTo(owner.url);
      await stream.auth(tokens[0]);
      await cross(other);
      const story = { id: '1', headline: 'Rates held', source: 'Wire', sourceType: 'newswire' };
      const stories = [{ ...story, published: new Date().toISOString() }];
      await feed.call(other, 'POST', '/ingest/news', { stories });
      await stream.next('news');
      assert.equal(
        (await editors[0].call(owner, 'GET', '/news')).stories[0].headline,
        'Rates held',
      );
      await editors[0].call(other, 'PUT', '/watchlists/other', {
        name: 'Other',
        items: [],
        version: 0,
      });
      await eventually(() => assert.match(JSON.stringify(stream.messages), /"Other"/));
      stream.ws.terminate();
    },
  );

  await survives('the owner of the alerts is killed', async ({ owner, other, cross }) => {
    await owner.stop('SIGKILL');
    await cross(other);
    pair.remove(owner);
    await pair.byDuty();
    await pair.add();
  });

  await survives('the other is killed just after it took a tick', async ({ other, cross }) => {
    await cross(other);
    await other.stop('SIGKILL');
    pair.remove(other);
    await pair.add();
  });

  await survives('NATS restarts', async ({ owner, other, cross }) => {
    await nats.stop('SIGKILL');
    await cross(other);
    await eventually(async () => assert.equal((await fetch(`${owner.url}/ready`)).status, 503));
    await moreEdits();
    await nats.start();
  });

  await survives('PostgreSQL crashes, and prices flow meanwhile', async ({ other, cross }) => {
    await eventually(() => assert.ok(watchers.every(({ stream }) => stream.quotes.size > 0)));
    await postgres.stop('SIGQUIT');
    await cross(other);
    const quiet = QUIET[step - 1];
    await eventually(() => {
      for (const { stream } of watchers) assert.equal(stream.quotes.get(quiet)?.last, '103');
    });
    assert.equal((await fetch(`${other.url}/ready`)).status, 503);
    await postgres.start();
  });

  await survives(
    'the owner freezes, and wakes after the takeover',
    async ({ owner, other, cross }) => {
      process.kill(owner.pid, 'SIGSTOP');
      pair.remove(owner);
      await cross(other);
      await pair.byDuty();
      await moreEdits();
      process.kill(owner.pid, 'SIGCONT');
      pair.servers.push(owner);
    },
  );

  await survives('the owner drains on SIGTERM', async ({ owner, cross }) => {
    const stream = await connectTo(owner.url);
    await cross(owner);
    assert.deepEqual(await owner.stop(), [0, null]);
    assert.equal(await stream.closed, 1001);
    pair.remove(owner);
  });
});
