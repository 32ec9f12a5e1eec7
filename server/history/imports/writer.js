import { setTimeout as pause } from 'node:timers/promises';
import { inChunks, upsert } from '../../market/batch.js';

const BATCH = 2000;
const PROGRESS_EVERY = 100_000;
const REST_MS = 5;

/** Stores bars in short transactions, resting between them so that a running server can write. */
export function createBarWriter(store, table, report) {
  const pending = new Map();
  const rics = new Set();
  let added = 0;

  async function flush() {
    const rows = [...pending.values()];
    pending.clear();
    await store.write((trx) => upsert(trx, table, ['ric', 'time'], rows));
    await pause(REST_MS);
  }

  return {
    async add({ ric, time, open = null, high = null, low = null, close, volume = null }) {
      pending.set(`${ric} ${time}`, { ric, time, open, high, low, close, volume });
      rics.add(ric);
      if (++added % PROGRESS_EVERY === 0) report.progress(`${added} bars`);
      if (pending.size >= BATCH) await flush();
    },

    /** Gives the number of bars added. */
    async finish() {
      await flush();
      for (const chunk of inChunks([...rics])) {
        await store.write((trx, announce) => announce('bars.imported', { rics: chunk }));
      }
      return added;
    },
  };
}
