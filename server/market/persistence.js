import { DAY } from '@fmd/core/time.js';
import { inChunks, upsert } from './batch.js';

const MINUTE_BARS_KEPT = 10 * DAY;

const KEYS = {
  quotes: ['book', 'ric'],
  quoteSamples: ['due', 'seq'],
  minuteBars: ['ric', 'time'],
  dailyBars: ['ric', 'time'],
};

/** Saves and restores both books, the samples between them, and the bars. */
export function createPersistence({ store, clock, live, delayed, delayLine, bars }) {
  const books = { live, delayed };
  // Rows stay here, by table and key, until a write of them has committed.
  const pending = Object.fromEntries(Object.keys(KEYS).map((table) => [table, new Map()]));
  let saving = Promise.resolve();

  function collect() {
    delayLine.seal();
    const quotes = Object.entries(books).flatMap(([book, { unsaved }]) => {
      const entries = [...unsaved];
      unsaved.clear();
      return entries.map(({ ric, state, bar }) => ({
        book,
        ric,
        state: JSON.stringify({ state, bar }),
        savedAt: clock.now(),
      }));
    });
    const tables = { quotes, quoteSamples: delayLine.unsaved.splice(0), ...bars.drain() };
    for (const [table, [first, second]] of Object.entries(KEYS)) {
      for (const row of tables[table]) pending[table].set(`${row[first]} ${row[second]}`, row);
    }
  }

  async function write() {
    delayLine.release();
    const released = clock.now();
    collect();
    if (Object.values(pending).every((rows) => rows.size === 0)) return;
    await store.write(async (trx) => {
      for (const [table, keys] of Object.entries(KEYS)) {
        await upsert(trx, table, keys, [...pending[table].values()]);
      }
      await trx.deleteFrom('quoteSamples').where('due', '<', released).execute();
    });
    for (const rows of Object.values(pending)) rows.clear();
  }

  return {
    /** Resolves once everything ingested so far is in the database. */
    save() {
      saving = saving.then(write, write);
      return saving;
    },

    async restore() {
      for (const { book, ric, state } of await store.db
        .selectFrom('quotes')
        .selectAll()
        .execute()) {
        Object.assign(books[book].open(ric), JSON.parse(state));
      }
      const samples = store.db.selectFrom('quoteSamples').selectAll().orderBy('due').orderBy('seq');
      for (const batch of await samples.execute()) delayLine.enqueue(batch);
    },

    async prune() {
      const oldest = clock.now() - MINUTE_BARS_KEPT;
      const rics = [...live.entries.keys()];
      for (const chunk of inChunks(rics, 200)) {
        await store.write((trx) =>
          trx
            .deleteFrom('minuteBars')
            .where('ric', 'in', chunk)
            .where('time', '<', oldest)
            .execute(),
        );
      }
    },
  };
}
