import { compareDecimals } from '@fmd/core/decimal.js';
import { afterSplit, mid } from '@fmd/core/quotes/arithmetic.js';

const SUSPECT_JUMP = 50;
const PRICES = ['last', 'bid', 'ask', 'open', 'high', 'low', 'close', 'previousClose'];

/**
 * All that a book knows of one instrument. `asOf` is the time of `last`, and `tickAt` of the newest
 * tick of any kind. `close` is the day's latest regular-hours price, `closeBefore` that of the day
 * before; `previousClose` differs from it when the feed sends its own.
 */
export const blankState = () => ({
  day: '',
  asOf: 0,
  tickAt: 0,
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
});

export const isValued = ({ assetClass }) =>
  assetClass === 'fund' || assetClass === 'private_equity';
export const higher = (a, b) => (a === null || compareDecimals(b, a) > 0 ? b : a);
export const lower = (a, b) => (a === null || compareDecimals(b, a) < 0 ? b : a);

function restate(state, split) {
  for (const field of PRICES) state[field] = afterSplit(state[field], split);
}

/** Begins the trading day `day`, in the shares of that day. */
export function rollTo(state, day, splits) {
  for (const split of splits) if (state.day < split.day && split.day <= day) restate(state, split);
  state.previousClose = state.closeBefore = state.close ?? state.previousClose;
  state.open = state.high = state.low = state.close = state.volume = null;
  state.day = day;
}

/** For a split told on its own day, when the feed may or may not have moved to the new shares. */
export function applyLateSplit(state, split) {
  const before = state.closeBefore ?? state.previousClose ?? state.last;
  const after = afterSplit(before, split);
  const distance = (price, from) => Math.abs(Math.log(price / from));
  for (const field of PRICES) {
    const price = state[field];
    if (price !== null && distance(price, before) < distance(price, after)) {
      state[field] = afterSplit(price, split);
    }
  }
  state.closeBefore = after;
}

/** Whether an equity or fund has jumped as only a wrong unit or a missed split would make it. */
export function isSuspect(state, tick, { assetClass }) {
  if (tick.confirmed || (assetClass !== 'equity' && assetClass !== 'fund')) return false;
  const known = state.last ?? state.previousClose;
  const offered = tick.last ?? tick.bid ?? tick.ask;
  if (known === null || offered === null) return false;
  // With as many whole digits as each other, two prices are under ten-fold apart.
  const point = known.indexOf('.');
  if (point > 0 && point === offered.indexOf('.') && known[0] > '0' && offered[0] > '0')
    return false;
  const ratio = offered / known;
  return Number.isFinite(ratio) && (ratio >= SUSPECT_JUMP || ratio <= 1 / SUSPECT_JUMP);
}

/** Takes a tick that is in order and not suspect. Gives its price, or null if it has none. */
export function takeTick(state, tick, instrument, regular) {
  // A trade may arrive behind a later bid or ask, which it must not undo.
  if (tick.asOf >= state.tickAt) {
    state.tickAt = tick.asOf;
    state.bid = tick.bid ?? state.bid;
    state.ask = tick.ask ?? state.ask;
  }
  state.yield = tick.yield ?? state.yield;
  state.volume = tick.volume ?? state.volume;
  state.previousClose = tick.previousClose ?? state.previousClose;

  const quoted = instrument.assetClass === 'fx' && (tick.bid ?? tick.ask) !== null;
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
