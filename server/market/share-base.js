// No tick says which shares it is in. Around a split, how far a price is from a trusted one decides.
import { afterSplit } from '@fmd/core/quotes/arithmetic.js';
import { PRICES, higher, lower } from './quote-state.js';

const UNMISTAKABLE = Math.log(1.45);

const jumpOf = (split) => Math.log(split.sharesAfter / split.sharesBefore);
const missOf = (price, anchor, split) => Math.abs(Math.log(price / anchor) / jumpOf(split) - 1);

export const isUnmistakable = (split) => Math.abs(jumpOf(split)) > UNMISTAKABLE;

/** Whether `anchor` is in the shares of `price`, where `other` is that price in other shares. */
export function isPlainlyLike(anchor, price, other) {
  const gap = (a, b) => Math.abs(Math.log(a / b));
  return gap(price, other) > UNMISTAKABLE && gap(anchor, price) < gap(anchor, other);
}

/** `price` in the new shares, where `anchor` is about the same price in the new shares. */
export const matchShares = (price, anchor, split) =>
  price != null && missOf(price, anchor, split) < 0.5 ? afterSplit(price, split) : price;

/** The same where the price may really have moved, so that only a plain case is restated. */
function guessShares(price, anchor, split) {
  const plain = isUnmistakable(split) && missOf(price, anchor, split) < 0.2;
  return plain ? afterSplit(price, split) : price;
}

function restate(state, toNewShares, anchor, split) {
  for (const field of PRICES) state[field] = toNewShares(state[field], anchor, split);
  if (state.close === null) return;
  const traded = [state.open, state.high, state.low, state.close];
  state.high = traded.reduce(higher);
  state.low = traded.reduce(lower);
}

/**
 * Allows for a split that was told after `state` had begun its day. `pricedOn` is the trading day of
 * the last price. Gives the function that puts other prices of that time into the new shares.
 */
export function applyLateSplit(state, split, pricedOn) {
  state.splitDay = split.day;
  if (pricedOn < split.day) {
    state.closeBefore = afterSplit(state.closeBefore, split);
    restate(state, matchShares, afterSplit(state.last, split), split);
  } else if (state.day === split.day && state.closeBefore !== null) {
    const { previousClose } = state;
    state.closeBefore = afterSplit(state.closeBefore, split);
    restate(state, guessShares, state.closeBefore, split);
    state.previousClose = matchShares(previousClose, state.closeBefore, split);
    return (price) => guessShares(price, state.closeBefore, split);
  } else if (state.day === split.day) {
    // Unless the previous close is plainly in older shares, only the next trade can tell.
    const { previousClose } = state;
    restate(state, guessShares, state.last, split);
    state.suspect = state.last !== null && state.previousClose === previousClose;
  }
  return (price) => price;
}

/** A file may allow for splits after its last day. The first tick, of `day`, shows whether it does. */
export function checkImported(state, tick, day, splits) {
  const since = splits.filter((split) => state.day < split.day && split.day <= day);
  const anchor = tick.last ?? tick.bid ?? tick.ask;
  if (isPlainlyLike(anchor, state.last, since.reduce(afterSplit, state.last))) {
    state.splitDay = since.at(-1).day;
  }
}

/** Gives `tick` as it may be taken on a split's day, when feeds often send the old close. */
export function onSplitDay(state, tick, split) {
  if (state.closeBefore !== null) {
    return { ...tick, previousClose: matchShares(tick.previousClose, state.closeBefore, split) };
  }
  if (tick.last && state.suspect) restate(state, guessShares, tick.last, split);
  const previousClose = guessShares(tick.previousClose, tick.last ?? state.last, split);
  return { ...tick, previousClose };
}
