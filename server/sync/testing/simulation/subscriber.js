import assert from 'node:assert/strict';
import { ENTITLEMENTS } from '@fmd/core/accounts.js';
import { memoryStorage } from '@fmd/core/sync/testing/storage.js';
import { addUser } from '../../../accounts/users.js';
import { createRandom } from '../../../demo/random.js';
import { addInstruments } from '../../../testing/market.js';
import { KINDS } from '../device.js';
import { editAtRandom } from './edits.js';
import { createFeed } from './feed.js';
import { createLedger } from './ledger.js';
import { createNetwork } from './network.js';
import { createTab } from './tab.js';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** One seed: a user with three devices. In every fourth, one device has two tabs and no lock. */
export async function createSubscriber(host, seed, { tamper, counts }) {
  const random = createRandom(`sync ${seed}`);
  let serial = 0;
  const unique = () => `n${String(serial++).padStart(4, '0')}`;
  const ruleRic = `SIM${seed}`;
  const { id: owner } = await addUser(host.store, {
    userId: `seed${seed}`,
    email: `seed${seed}@example.com`,
    signInMethod: 'otp',
    entitlements: ENTITLEMENTS,
  });
  await addInstruments(host.server, ruleRic);

  const ledger = createLedger();
  const network = createNetwork(random);
  const feed = createFeed(host, owner, ruleRic);
  const disks = [memoryStorage(), memoryStorage(), memoryStorage()];
  const tabs = [...disks, ...(seed % 4 === 0 ? [disks[0]] : [])].map((disk) =>
    createTab(disk, { host, network, ledger, owner, unique, tamper, counts }),
  );
  for (const tab of tabs) await tab.boot();
  const rise = () => feed.rise(ledger.latest('rules'));
  let risen = false;

  return {
    seed,
    owner,

    onPush({ type, kind, record }) {
      if (type !== 'record') return;
      ledger.committed(kind, record);
      for (const tab of tabs) network.push(() => void tab.app.receive(kind, record));
    },

    async step() {
      const tab = random.pick(tabs);
      const roll = random.next();
      if (tab.isDead()) await tab.boot();
      else if (roll < 0.22) editAtRandom(tab.app, random, { unique, ruleRic }).catch(() => {});
      else if (roll < 0.25) tab.killAfter(random.whole(0, 3));
      else if (roll < 0.28) await rise().then(feed.fall);
      else if (roll < 0.33 || network.isQuiet()) tab.app.sync();
      else for (let n = 0; n < 4; n++) await network.carry();
    },

    /** What is under way as the server dies. Any part of it may be committed. */
    async beforeKill() {
      await network.flood();
      risen = random.next() < 0.5;
      if (risen) await rise();
    },

    async afterRestart() {
      network.cut();
      if (risen) await rise().then(feed.fall);
    },

    /** The network heals, the devices catch up, and every claim is checked. */
    async finish() {
      await network.drain();
      await rise().then(feed.fall);
      do {
        for (const tab of tabs) await (tab.isDead() ? tab.boot() : void tab.app.sync());
        await network.drain();
      } while (tabs.some((tab) => tab.isDead()));
      for (const { app } of tabs) app.sync();
      await network.drain();

      for (const state of tabs.map(({ app }) => app.state())) {
        assert.equal(state.unsent, 0, 'An edit was never sent');
        for (const { name } of KINDS) {
          const versionOnly = (records) => byId(records.map(({ lastFiredAt, ...rest }) => rest));
          const [held, stored] = [state.records[name], ledger.latest(name)].map(versionOnly);
          assert.deepEqual(held, stored, 'Devices differ');
        }
      }
      counts.fires += await feed.check();
      ledger.check(counts);
    },
  };
}
