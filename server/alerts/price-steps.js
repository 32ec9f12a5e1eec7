import { isCooling, isPastLevel, moveLevels, reachesMove } from '@fmd/core/alerts/conditions.js';

/*
 * What one price does to one rule. A step changes `state`, and gives `{ changed, hits, low, high }`:
 * the rule need not be stepped again while prices stay strictly between `low` and `high`.
 */

const UNAFFECTED = { changed: false, hits: [], low: -Infinity, high: Infinity };

/** `state.crossed`: waiting to cross back. `state.fresh`: saved since it last fired. */
function stepLevel(rule, state, price, cooling) {
  if (price.tradingDay < state.splitDay) return UNAFFECTED;
  const rising = rule.condition === 'above';
  const extreme = rising ? price.tickHigh : price.tickLow;
  const before = Boolean(state.crossed);
  const hits = [];
  if (!before && isPastLevel(rule, extreme) && !(cooling && state.fresh)) {
    if (!cooling) hits.push({ value: extreme });
    state.crossed = true;
  }
  if (!isPastLevel(rule, price.last)) state.crossed = false;

  const level = Number(rule.threshold);
  const wakesAbove = rising !== Boolean(state.crossed);
  return {
    changed: Boolean(state.crossed) !== before,
    hits,
    low: wakesAbove ? -Infinity : level,
    high: wakesAbove ? level : Infinity,
  };
}

/** `state.moves[ric]` is `{ day, up, down }`: the directions already reported on that day. */
function stepMove(rule, state, price, cooling) {
  const levels = moveLevels(rule.threshold, price.previousClose);
  if (!levels) return UNAFFECTED;

  const kept = state.moves?.[price.ric];
  const done = kept?.day === price.tradingDay ? kept : { day: price.tradingDay };
  const hits = [];
  for (const [direction, value] of [
    ['up', price.tickHigh],
    ['down', price.tickLow],
  ]) {
    // One instrument waits out the cooldown; a watchlist gathers its moves for a digest.
    const waits = !rule.watchlistId && (cooling || hits.length > 0);
    if (done[direction] || waits || !reachesMove(levels, direction, value)) continue;
    done[direction] = true;
    state.moves = { ...state.moves, [price.ric]: done };
    hits.push({ value, direction });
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
  return step(rule, state, price, isCooling(state.lastFiredAt, now));
}
