import { isCooling, isPastLevel, moveLevels, reachesMove } from '@fmd/core/alerts/conditions.js';
import { DAY, toUtcDay } from '@fmd/core/time.js';

/*
 * What one price does to one rule. A step changes `state`, and gives `{ changed, hits, low, high }`:
 * the rule need not be stepped again while prices stay strictly between `low` and `high`.
 */

const DIRECTIONS = ['up', 'down'];
const UNAFFECTED = { changed: false, hits: [], low: -Infinity, high: Infinity };

/** `state.crossed`: waiting to cross back. `state.fresh`: saved since it last fired. */
function stepLevel(rule, state, price, cooling) {
  if (price.tradingDay < state.splitDay) return UNAFFECTED;
  const rising = rule.condition === 'above';
  const extreme = rising ? price.tickHigh : price.tickLow;
  const before = Boolean(state.crossed);
  const holds = isPastLevel(rule, price.last);
  // A whole second's prices may have crossed back and ended past the level again.
  const armed = !before || (holds && !isPastLevel(rule, rising ? price.tickLow : price.tickHigh));
  const hits = [];
  if (armed && isPastLevel(rule, extreme) && !(cooling && state.fresh)) {
    if (!cooling) hits.push({ value: extreme });
    state.crossed = true;
  }
  if (!holds) state.crossed = false;

  const level = Number(rule.threshold);
  const wakesAbove = rising !== Boolean(state.crossed);
  return {
    changed: Boolean(state.crossed) !== before,
    hits,
    low: wakesAbove ? -Infinity : level,
    high: wakesAbove ? level : Infinity,
  };
}

const known = { previousClose: null, levels: new Map() };

/** One tick may step thousands of rules that share a few moves, whose levels are worked out once. */
function levelsOf(threshold, previousClose) {
  if (previousClose !== known.previousClose) {
    known.previousClose = previousClose;
    known.levels.clear();
  }
  if (!known.levels.has(threshold)) {
    known.levels.set(threshold, moveLevels(threshold, previousClose));
  }
  return known.levels.get(threshold);
}

/** A rule on one instrument files its moves under no symbol, as the symbol may change. */
export const moveKey = (rule, ric) => (rule.watchlistId ? ric : '');

/** Keeps a watchlist rule's state bounded. A week outlasts any venue's trading day. */
function forgetOldMoves(moves = {}, now) {
  const oldest = toUtcDay(now - 7 * DAY);
  return Object.fromEntries(Object.entries(moves).filter(([, { day }]) => day >= oldest));
}

/** Each of `state.moves` is `{ day, up, down }`: the directions already reported on that day. */
function stepMove(rule, state, price, cooling, now) {
  const levels = levelsOf(rule.threshold, price.previousClose);
  const key = moveKey(rule, price.ric);
  const kept = state.moves?.[key];
  if (!levels || kept?.day > price.tradingDay) return UNAFFECTED;

  const done =
    kept?.day === price.tradingDay ? kept : { day: price.tradingDay, up: false, down: false };
  const hits = [];
  for (const direction of DIRECTIONS) {
    const value = direction === 'up' ? price.tickHigh : price.tickLow;
    // One instrument waits out the cooldown; a watchlist gathers its moves for a digest.
    const waits = !rule.watchlistId && (cooling || hits.length > 0);
    if (done[direction] || waits || !reachesMove(levels, direction, value)) continue;
    done[direction] = true;
    hits.push({ value, direction });
  }
  if (hits.length > 0 && done !== kept) {
    state.moves = rule.watchlistId ? forgetOldMoves(state.moves, now) : {};
    state.moves[key] = done;
  }
  return {
    changed: hits.length > 0,
    hits,
    low: done.down ? -Infinity : Number(levels.down),
    high: done.up ? Infinity : Number(levels.up),
  };
}

export function stepPrice(rule, state, price, now) {
  const step = rule.condition === 'pct_move' ? stepMove : stepLevel;
  return step(rule, state, price, isCooling(state.lastFiredAt, now), now);
}
