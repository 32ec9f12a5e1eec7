import { DAY, MINUTE, SECOND } from '@fmd/core/time.js';
import { readMeta, writeMeta } from '../platform/database/meta.js';
import { inChunks, upsert } from './batch.js';
import { seqAt } from './sequence.js';

const CHECKPOINT = 'marketCheckpoint';
const MINUTE_BARS_KEPT = 10 * DAY;
const BAR_KEY = ['ric', 'time'];

/**
 * Every server journals each second's samples. One, the keeper, also writes a checkpoint of both
 * books and the bars, from which a start replays the journal. Each call waits for the one before.
 */
export function createPersistence(parts) {
  const { store, clock, sequence, splits, journal, sampler, delayLine, catchUp, bars } = parts;
  const books = { live: parts.live, delayed: parts.delayed };
  let keeper = false;
  let turn = Promise.resolve();
  const inTurn = (work) => () => (turn = turn.then(work, work));

  /** Other servers and history read a day's bar from the database as soon as its session is over. */
  async function saveEndedDays() {
    const [now, seq] = [clock.now(), sequence.next()];
    const rows = bars.dayRows(now);
    if (rows.length === 0) return;
    await store.write((trx) => upsert(trx, 'dailyBars', BAR_KEY, rows));
    bars.dropDays(seq, now);
  }

  async function writeCheckpoint() {
    const at = clock.now();
    await delayLine.release();
    const seq = sequence.next();
    const id = catchUp.position();
    const changed = Object.entries(books).flatMap(([book, { takeUnsaved }]) =>
      takeUnsaved().map((entry) => ({ book, entry })),
    );
    const quotes = changed.map(({ book, entry: { ric, state, bar } }) => ({
      book,
      ric,
      state: JSON.stringify({ state, bar }),
    }));
    const [minuteBars, dailyBars] = [bars.minuteRows(), bars.dayRows()];
    try {
      await store.write(async (trx) => {
        await upsert(trx, 'quotes', ['book', 'ric'], quotes);
        await upsert(trx, 'minuteBars', BAR_KEY, minuteBars);
        await upsert(trx, 'dailyBars', BAR_KEY, dailyBars);
        await writeMeta(trx, CHECKPOINT, { id, at });
        await journal.prune(trx, id, at);
      });
    } catch (error) {
      for (const { entry } of changed) entry.unsaved = true;
      throw error;
    }
    bars.dropMinutes(seq);
    bars.dropDays(seq);
  }

  /** The others hold their bars, ready to take over, until the keeper has clearly saved them. */
  async function dropSavedBars() {
    const { at = 0 } = (await readMeta(store.db, CHECKPOINT)) ?? {};
    bars.dropMinutes(seqAt(at - MINUTE));
    bars.dropDays(seqAt(at - MINUTE));
  }

  function saveSeconds(latest) {
    sampler.seal(latest);
    return journal.save();
  }

  const save = inTurn(async () => {
    await saveSeconds(Infinity);
    await catchUp.run();
    await (keeper ? writeCheckpoint() : dropSavedBars());
  });

  return {
    /** Resolves once everything ingested so far is in the database. */
    save,
    catchUp: inTurn(catchUp.run),
    saveAllSeconds: inTurn(() => saveSeconds(Infinity)),

    saveEndedSeconds: inTurn(async () => {
      await saveSeconds(clock.now() - SECOND);
      if (keeper) await saveEndedDays();
    }),

    /** Makes this server the keeper, and gives the function that ends that. */
    keep() {
      keeper = true;
      return () => save().finally(() => (keeper = false));
    },

    async restore() {
      // Read first: a checkpoint that lands meanwhile then only makes the replay longer.
      const checkpoint = await readMeta(store.db, CHECKPOINT);
      for (const row of await store.db.selectFrom('quotes').selectAll().execute()) {
        const { state, bar } = JSON.parse(row.state);
        const entry = books[row.book].open(row.ric);
        Object.assign(entry, { state, bar: bar && { ...bar, seq: 0 } });
        sequence.pass(state.entered);
        splits.settle(entry);
      }
      await catchUp.resume(checkpoint?.id ?? 0);
    },

    async pruneMinuteBars() {
      const oldest = clock.now() - MINUTE_BARS_KEPT;
      for (const rics of inChunks([...books.live.entries.keys()], 200)) {
        await store.write((trx) =>
          trx
            .deleteFrom('minuteBars')
            .where('ric', 'in', rics)
            .where('time', '<', oldest)
            .execute(),
        );
      }
    },
  };
}
