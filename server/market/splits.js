import { higher, lower } from './quote-state.js';
import { applyLateSplit } from './share-base.js';

const NO_SPLITS = [];

/** The splits that have taken effect, in memory by ric and oldest first, and those still ahead. */
export async function loadSplits({ store, instruments, calendars }) {
  const byRic = new Map();
  const of = (ric) => byRic.get(ric) ?? NO_SPLITS;
  const read = (table) => store.db.selectFrom(table).selectAll().orderBy('day').execute();

  const splits = {
    of,
    announced: [],

    async reload() {
      splits.announced = await read('announcedSplits');
      const rows = await read('splits');
      byRic.clear();
      for (const row of rows) byRic.set(row.ric, [...of(row.ric), row]);
    },

    /** Brings a state, or a sample's state and prices, into the shares of its own day. */
    settle(sample) {
      const { ric, state } = sample;
      for (const split of of(ric)) {
        if (split.day <= state.splitDay || split.day > state.day) continue;
        const pricedOn = calendars.dayOf(instruments.get(ric), state.asOf);
        const toNewShares = applyLateSplit(state, split, pricedOn);
        if (!sample.first) continue;
        const prices = [sample.first, sample.low, sample.high].map(toNewShares);
        sample.first = state.suspect ? null : prices[0];
        sample.low = [...prices, state.last].reduce(lower);
        sample.high = [...prices, state.last].reduce(higher);
      }
    },
  };
  await splits.reload();
  return splits;
}
