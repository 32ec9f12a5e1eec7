import { toPrice } from './book.js';
import { isAhead } from './quote-state.js';
import { seqAt, timeOfSeq } from './sequence.js';

/** By when a book that runs `delay` behind had taken a batch. */
const takenBy = ({ newest, seq }, delay) => Math.max(timeOfSeq(seq), newest + delay);

/** The live book took each tick as it entered, which after a stall is long before its batch ended. */
function timesOf(batch, state, delay) {
  if (delay === 0) return { from: batch.openedAt, at: timeOfSeq(state.entered) };
  const at = takenBy(batch, delay);
  return { from: at, at };
}

/**
 * Gives `replayPrices(book, since, onPrice)`, which tells `onPrice` again, second by second, of the
 * prices that `book` took from the time `since` on, as far back as the journal goes. Each price also
 * has `from` and `at`, the server's times of its second's first and last tick.
 */
export function createPriceReplay({ clock, journal, sampler }) {
  return async ({ delay }, since, onPrice) => {
    sampler.seal();
    const shown = clock.now() - delay;
    const unsaved = journal.unsaved();
    const saved = await journal
      .select()
      .where((eb) => eb('seq', '>=', seqAt(since)).or('newest', '>=', since - delay))
      .execute();
    const batches = [...saved, ...unsaved]
      .filter((batch) => batch.newest <= shown && takenBy(batch, delay) >= since)
      .sort((a, b) => a.newest - b.newest || a.seq - b.seq);

    // Each server journals the same ticks, and none may be told twice or out of order.
    const told = new Map();
    await journal.read(batches, (batch, samples) => {
      for (const sample of samples) {
        const { ric, state, first, low, high } = sample;
        if (first === null || (told.has(ric) && !isAhead(state, told.get(ric)))) continue;
        told.set(ric, state);
        onPrice(Object.assign(toPrice(sample, low, high), timesOf(batch, state, delay)));
      }
    });
  };
}
