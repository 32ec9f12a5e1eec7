import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { memoryStorage } from '@fmd/core/sync/testing/storage.js';
import { ricsOf, VIEW_MODES } from '@fmd/core/watchlists.js';
import { createRandom } from '../../demo/random.js';
import { addInstruments, sendTicks } from '../../testing/market.js';
import { startServer } from '../../testing/server.js';
import { callServer, KINDS, openDevice } from './device.js';
import { createLedger } from './ledger.js';

const STEPS = 90;
const never = () => new Promise(() => {});

const RULE = { kind: 'price', ric: 'SIM', condition: 'above', threshold: '105' };

function ruleEdit(app, pick) {
  const rule = pick(app.state().records.rules.filter(({ deletedAt }) => !deletedAt));
  if (!rule) return app.rules.create(RULE);
  return pick([
    () => app.rules.create(RULE),
    () => app.rules.update(rule.id, { enabled: !rule.enabled }),
    () => app.rules.update(rule.id, { threshold: pick(['104', '105', '106']) }),
    () => app.rules.remove(rule.id),
  ])();
}

/** Takes the price below every threshold and then above it. */
async function crossThresholds(server) {
  await server.alerts.settle();
  sendTicks(server, { ric: RULE.ric, last: '100' }, { ric: RULE.ric, last: '110' });
  await server.alerts.settle();
}

/** No time passes, so a rule may fire once however it is edited, and must if it ends switched on. */
async function checkFires({ store }, rules) {
  const fires = await store.db.selectFrom('fires').select('ruleId').execute();
  for (const { id, enabled, deletedAt } of rules) {
    const count = fires.filter(({ ruleId }) => ruleId === id).length;
    assert.ok(count <= 1, 'A rule fired twice');
    assert.ok(count === 1 || deletedAt || !enabled, 'A rule never fired');
  }
}

function userEdit(app, { pick, whole }, unique) {
  const list = pick(app.state().records.watchlists);
  if (!list) return app.create(unique());
  const { id } = list;
  if (list.deletedAt) return app.restore(id);
  const ric = pick(ricsOf(list));
  const add = () => app.addItems(id, [unique(), unique()], { index: whole(0, list.items.length) });
  const remove = () => (ric ? app.removeItem(id, ric) : add());
  return pick([
    add,
    add,
    remove,
    remove,
    () => (ric ? app.moveItem(id, ric, whole(0, list.items.length - 1)) : add()),
    () => app.rename(id, unique()),
    () => app.setView(id, pick(VIEW_MODES)),
    () => pick([app.remove, () => app.create(unique())])(id),
    () => ruleEdit(app, pick),
    () => ruleEdit(app, pick),
    () => app.setSetting('theme', pick(['light', 'dark', 'system'])),
  ])();
}

/**
 * Three devices edit through a network that loses, repeats, delays and reorders, then it heals.
 * `tamper(request, send)` lets a test break the protocol, to show that the checks notice.
 */
async function runSeed({ server, user }, seed, tamper) {
  const random = createRandom(`sync ${seed}`);
  const chance = (share) => random.next() < share;
  const ledger = createLedger();
  let serial = 0;
  let faulty = true;
  const unique = () => `s${seed}n${String(serial++).padStart(4, '0')}`;
  // Messages under way. Any may be next, and one that is passed over is thereby delayed.
  const wire = [];

  async function serve(request, client) {
    const reply = await tamper(request, (sent) => callServer(client, sent));
    if (request.key) ledger.accepted(request);
    return reply;
  }

  const transport = (request) =>
    new Promise((resolve, reject) => {
      const lose = () => reject(new Error('No answer'));
      const client = faulty && chance(0.03) ? server.client('lapsed-token') : user;
      async function arrive() {
        const answer = await serve(request, client).then(
          (body) => () => resolve(body),
          (error) => () => reject(error),
        );
        wire.push({ arrive: answer, lose });
      }
      wire.push({ arrive, lose });
      if (faulty && chance(0.1))
        wire.push({ arrive: () => serve(request, client).catch(() => {}) });
    });

  async function boot(device) {
    device.life?.end();
    let writesLeft = Infinity;
    const life = {
      end: () => (writesLeft = 0),
      endAfter: (n) => (writesLeft = Math.min(n, writesLeft)),
    };
    const mortal =
      (change) =>
      (...args) =>
        writesLeft-- > 0 ? change(...args) : never();
    const { disk } = device;
    const storage = {
      ...disk,
      remove: mortal(disk.remove),
      write: mortal((key, text) => {
        if (key.includes('/edits/')) ledger.stored(JSON.parse(text).value);
        return disk.write(key, text);
      }),
    };
    device.life = { ...life, over: () => writesLeft <= 0 };
    device.app = await openDevice(transport, { storage, newId: unique, now: () => serial });
    device.app.sync();
  }

  async function carryOne() {
    const [message] = wire.splice(random.whole(0, wire.length - 1), 1);
    if (faulty && chance(0.12)) message.lose?.();
    else await message.arrive();
  }

  const devices = [0, 1, 2].map(() => ({ disk: memoryStorage() }));
  const unsubscribe = server.bus.subscribe('stream.user', ({ message }) => {
    if (message.type !== 'record') return;
    ledger.committed(message);
    for (const device of devices) {
      wire.push({ arrive: () => void device.app.receive(message.kind, message.record) });
    }
  });

  try {
    for (const device of devices) await boot(device);
    for (let step = 0; step < STEPS; step++) {
      const device = random.pick(devices);
      const roll = random.next();
      if (device.life.over()) await boot(device);
      else if (roll < 0.22) userEdit(device.app, random, unique).catch(() => {});
      else if (roll < 0.26) device.life.endAfter(random.whole(0, 3));
      else if (roll < 0.28) for (const message of wire.splice(0)) message.lose?.();
      else if (roll < 0.3) await crossThresholds(server);
      else if (roll < 0.35 || wire.length === 0) device.app.sync();
      else for (let n = 0; n < 2 && wire.length > 0; n++) await carryOne();
      await settle();
    }

    faulty = false;
    const drain = async () => {
      for (await settle(); wire.length > 0; await settle()) await carryOne();
    };
    for (const device of devices) await boot(device);
    await drain();
    await crossThresholds(server);
    for (const { app } of devices) app.sync();
    await drain();

    const { records } = (await user.get('/sync')).body;
    const byId = (held) => Object.fromEntries(held.map((record) => [record.id, record]));
    for (const { app } of devices) {
      assert.equal(app.state().unsent, 0, 'An edit was never sent');
      for (const { name } of KINDS) {
        assert.deepEqual(byId(app.state().records[name]), byId(records[name]), 'Devices differ');
      }
    }
    await checkFires(server, records.rules);
    const counts = ledger.check();
    for (const { id, version, deletedAt } of records.rules) {
      if (!deletedAt) await user.delete(`/alerts/rules/${id}?version=${version}`);
    }
    await server.alerts.settle();
    return counts;
  } finally {
    unsubscribe();
  }
}

/** Runs `seeds` seeds from `first` against the real server, and counts the edits' outcomes. */
export async function simulate(t, { first = 0, seeds, tamper = (request, send) => send(request) }) {
  const server = await startServer(t, { rateLimit: Number.MAX_SAFE_INTEGER });
  const user = await server.signIn();
  await addInstruments(server, RULE.ric);
  const totals = { applied: 0, dropped: 0, needless: 0 };
  for (let seed = first; seed < first + seeds; seed++) {
    const counts = await runSeed({ server, user }, seed, tamper).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
    for (const outcome of Object.keys(totals)) totals[outcome] += counts[outcome];
    await server.store.write(async (trx) => {
      for (const table of ['records', 'receipts', 'fires']) await trx.deleteFrom(table).execute();
    });
  }
  return totals;
}
