import { SECOND } from '@fmd/core/time.js';
import { higher, lower } from './quote-state.js';

// A tick this young may still be on the bus, and must reach the alerts as a tick.
const IN_FLIGHT = 2 * SECOND;
const OVERLAP = 15 * SECOND;

/** Takes from `saved` the part of the day's range that `state` lacks. Says whether there was any. */
function widenRange(state, saved) {
  const sameShares = saved.day === state.day && saved.previousClose === state.previousClose;
  if (!sameShares || saved.high === null || state.high === null) return false;
  const { high, low } = state;
  state.high = higher(high, saved.high);
  state.low = lower(low, saved.low);
  return state.high !== high || state.low !== low;
}

/** Gives `catchUp()`, which repairs the books from what other servers saved, after missed ticks. */
export function createCatchUp({ store, clock, live, delayed }) {
  const books = { live, delayed };
  let checkedAt = clock.now();

  return async () => {
    const started = clock.now();
    const rows = await store.db
      .selectFrom('quotes')
      .selectAll()
      .where('savedAt', '>=', checkedAt - OVERLAP)
      .execute();
    checkedAt = started;
    for (const row of rows) {
      const book = books[row.book];
      const saved = JSON.parse(row.state);
      const held = book.entries.get(row.ric);
      if (!held || saved.state.tickAt > held.state.tickAt) {
        if (saved.state.tickAt > started - book.delay - IN_FLIGHT) continue;
        book.commit(Object.assign(book.open(row.ric), saved));
      } else if (widenRange(held.state, saved.state)) {
        book.commit(held);
      }
    }
  };
}
