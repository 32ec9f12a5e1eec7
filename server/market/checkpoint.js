import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { MINUTE } from '@fmd/core/time.js';
import { readMeta, writeMeta } from '../platform/database/meta.js';
import { inChunks, upsert } from './batch.js';
import { seqAt } from './sequence.js';

const MARK = 'marketCheckpoint';
const ROWS_A_WRITE = 500;
const KEYS = { minuteBars: ['ric', 'time'], dailyBars: ['ric', 'time'], quotes: ['book', 'ric'] };

/** Both books and the bars in the database, with a mark of how far into the journal they reach. */
export function createCheckpoint(parts) {
  const { store, clock, sequence, splits, symbolChanges, journal, catchUp, bars } = parts;
  const books = { live: parts.live, delayed: parts.delayed };

  /** Writes rows that were taken at `seq`, a few at a time, so that prices keep flowing. */
  async function writeRows(table, rows, seq) {
    for (const chunk of inChunks(rows, ROWS_A_WRITE)) {
      await store.write((trx) => {
        const current = chunk.map((row) => ({ ...row, ric: symbolChanges.follow(row.ric, seq) }));
        return upsert(trx, table, KEYS[table], current);
      });
      await yieldToLoop();
    }
  }

  return {
    async write() {
      const mark = { id: catchUp.position(), at: clock.now() };
      await parts.delayLine.release();
      const seq = sequence.next();
      const changed = Object.entries(books).flatMap(([book, { takeUnsaved }]) =>
        takeUnsaved().map((entry) => ({ book, entry })),
      );
      const quotes = changed.map(({ book, entry: { ric, state, bar } }) => ({
        book,
        ric,
        state: JSON.stringify({ state, bar }),
      }));
      // In this order a crash at any point is safe: a replay rebuilds the bars of an older quote.
      const tables = { minuteBars: bars.minuteRows(), dailyBars: bars.dayRows(), quotes };
      try {
        for (const [table, rows] of Object.entries(tables)) await writeRows(table, rows, seq);
        await store.write(async (trx) => {
          await writeMeta(trx, MARK, mark);
          await journal.prune(trx, mark);
        });
      } catch (error) {
        for (const { entry } of changed) entry.unsaved = true;
        throw error;
      }
      bars.dropMinutes(seq);
      bars.dropDays(seq);
    },

    /** History reads a day's bar from the database as soon as its session is over. */
    async writeEndedDays() {
      const [now, seq] = [clock.now(), sequence.next()];
      const rows = bars.dayRows(now);
      if (rows.length === 0) return;
      await writeRows('dailyBars', rows, seq);
      bars.dropDays(seq, now);
    },

    /** A server that writes none holds its bars, ready to take over, until they are clearly saved. */
    async follow() {
      const { at = 0 } = (await readMeta(store.db, MARK)) ?? {};
      bars.dropMinutes(seqAt(at - MINUTE));
      bars.dropDays(seqAt(at - MINUTE));
    },

    async restore() {
      // Read first: a checkpoint that lands meanwhile then only makes the replay longer.
      const mark = await readMeta(store.db, MARK);
      for (const row of await store.db.selectFrom('quotes').selectAll().execute()) {
        const { state, bar } = JSON.parse(row.state);
        const entry = books[row.book].open(row.ric);
        Object.assign(entry, { state, bar: bar && { ...bar, seq: 0 } });
        sequence.pass(state.entered);
        splits.settle(entry);
      }
      await catchUp.resume(mark?.id ?? 0);
    },
  };
}
