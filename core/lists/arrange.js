import { compareDecimals } from '../decimal.js';
import { signOf } from '../prices/format.js';
import { quoteState } from '../prices/state.js';

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const SORTS = {
  manual: { label: 'My order' },
  symbol: { label: 'Symbol', read: ({ ric }) => ric.toUpperCase(), compare: compareText },
  pctChange: {
    label: '% change',
    largestFirst: true,
    read: ({ quote }) => quote?.pctChange,
    compare: compareDecimals,
  },
  last: {
    label: 'Last price',
    largestFirst: true,
    read: ({ quote }) => quote?.last,
    compare: compareDecimals,
  },
  assetClass: {
    label: 'Asset class',
    read: ({ instrument }) => instrument?.assetClass,
    compare: compareText,
  },
};

export const MANUAL_ORDER = { sort: 'manual', descending: false, assetClass: null };

/** The symbols to show, from rows of {ric, quote, instrument}. Rows with no figure go last. */
export function arrange(rows, { sort, descending, assetClass }) {
  const shown = rows.filter((row) => !assetClass || row.instrument?.assetClass === assetClass);
  const { read, compare } = SORTS[sort];
  if (read) {
    shown.sort((a, b) => {
      const [left, right] = [read(a), read(b)];
      if (left == null || right == null) return Number(left == null) - Number(right == null);
      return descending ? compare(right, left) : compare(left, right);
    });
  }
  return shown.map((row) => row.ric);
}

/** Choosing the present sort again turns it round. */
export function chooseSort(order, sort) {
  const descending = sort === order.sort ? !order.descending : Boolean(SORTS[sort].largestFirst);
  return { ...order, sort, descending };
}

/** Counts held quotes. One in doubt shows no colour, and counts neither way. */
export function countMovers(held) {
  const signs = held.map((one) => (quoteState(one).doubtful ? 0 : signOf(one.quote.change)));
  return {
    risers: signs.filter((sign) => sign > 0).length,
    fallers: signs.filter((sign) => sign < 0).length,
  };
}

/** How many places the row at `index` steps aside while another is dragged `from` → `to`. */
export function stepAside(index, from, to) {
  'worklet';
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

/** Where a removed symbol goes back: after the nearest row above it that is still in the list. */
export function placeToRestore(ric, before, now) {
  const above = before.slice(0, before.indexOf(ric)).reverse();
  return now.indexOf(above.find((other) => now.includes(other))) + 1;
}

/** `now` with the symbols removed since `before` put back, so that undos can come in any order. */
export function withRemoved(now, before) {
  const all = [...now];
  for (const ric of before) {
    if (!all.includes(ric)) all.splice(placeToRestore(ric, before, all), 0, ric);
  }
  return all;
}
