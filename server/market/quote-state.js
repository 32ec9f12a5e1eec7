import { compareDecimals } from '@fmd/core/decimal.js';
import { afterSplit, mid } from '@fmd/core/quotes/arithmetic.js';
import { DAY } from '@fmd/core/time.js';

const SUSPECT_JUMP = 50;

/** An imported close from longer ago is no previous close, and no measure of a jump. */
export const CLOSE_LASTS = 7 * DAY;

export const PRICES = ['last', 'bid', 'ask', 'open', 'high', 'low', 'close', 'previousClose'];

/**
 * All that a book knows of one instrument. `asOf` is the time of `last`, `tickAt` that of the newest
 * tick of any kind, and `entered` the sequence number of the latest to arrive. `close` is the day's
 * latest regular-hours price, `closeBefore` that of the day before, where its shares are certain.
 * `previousClose` may instead be the feed's own or a file's. `splitDay` is the day of the latest
 * split that the prices allow for.
 */
export const blankState = () => ({
  day: '',
  asOf: 0,
  tickAt: 0,
  entered: 0,
  last: null,
  bid: null,
  ask: null,
  yield: null,
  open: null,
  high: null,
  low: null,
  close: null,
  closeBefore: null,
  previousClose: null,
  volume: null,
  suspect: false,
  imported: false,
  feed: null,
  splitDay: '',
});

export const isValued = ({ assetClass }) =>
  assetClass === 'fund' || assetClass === 'private_equity';
export const higher = (a, b) => (a === null || compareDecimals(b, a) > 0 ? b : a);
export const lower = (a, b) => (a === null || compareDecimals(b, a) < 0 ? b : a);

/** Whether state `a` has taken a later tick than state `b`. */
export const isAhead = (a, b) =>
  a.tickAt > b.tickAt || (a.tickAt === b.tickAt && a.entered > b.entered);

/** Begins the trading day `day`, in the shares of that day. */
export function rollTo(state, day, splits) {
  for (const split of splits) {
    if (split.day <= state.day || split.day <= state.splitDay || split.day > day) continue;
    for (const field of PRICES) state[field] = afterSplit(state[field], split);
    state.splitDay = split.day;
  }
  state.previousClose = state.close ?? state.previousClose;
  // A file may already allow for a split that has not been told yet.
  state.closeBefore = state.imported && state.splitDay < day ? null : state.previousClose;
  state.open = state.high = state.low = state.close = state.volume = null;
  state.day = day;
}

/** Whether an equity or fund has jumped as only a wrong unit or a missed split would make it. */
export function isSuspect(state, tick, { assetClass }) {
  if (tick.confirmed || (assetClass !== 'equity' && assetClass !== 'fund')) return false;
  const known = state.last ?? state.previousClose;
  const offered = tick.last ?? tick.bid ?? tick.ask;
  if (known === null || offered === undefined) return false;
  // With as many whole digits as each other, two prices are under ten-fold apart.
  const point = known.indexOf('.');
  if (point > 0 && offered[point] === '.' && known[0] > '0' && offered[0] > '0') return false;
  const ratio = offered / known;
  return Number.isFinite(ratio) && (ratio >= SUSPECT_JUMP || ratio <= 1 / SUSPECT_JUMP);
}

/** Takes a tick that is in order and not suspect. Gives its price, or null if it has none. */
export function takeTick(state, tick, instrument, regular) {
  // A trade may arrive behind a later bid, ask or volume, which it must not undo.
  const newest = tick.asOf >= state.tickAt;
  if (newest) {
    state.tickAt = tick.asOf;
    state.bid = tick.bid ?? state.bid;
    state.ask = tick.ask ?? state.ask;
  }
  if (tick.volume) state.volume = newest ? tick.volume : higher(state.volume, tick.volume);
  if (newest || tick.last) {
    state.yield = tick.yield ?? state.yield;
    if (tick.previousClose !== undefined) state.previousClose = tick.previousClose;
  }

  const quoted = newest && instrument.assetClass === 'fx' && (tick.bid ?? tick.ask);
  const price = tick.last ?? (quoted ? mid(state.bid, state.ask) : null);
  if (price !== null || state.last === null) state.asOf = tick.asOf;
  if (price === null) return null;
  state.last = price;
  state.suspect = state.imported = false;
  if (regular) {
    state.open ??= price;
    state.high = higher(state.high, price);
    state.low = lower(state.low, price);
    state.close = price;
  }
  return price;
}
