import { compareDecimals, Decimal } from '../decimal.js';
import { MINUTE } from '../time.js';

export const COOLDOWN = 15 * MINUTE;

export const isCooling = (lastFiredAt, now) => lastFiredAt != null && now < lastFiredAt + COOLDOWN;

/** Equal is neither above nor below. */
export const isPastLevel = ({ condition, threshold }, price) =>
  compareDecimals(price, threshold) === (condition === 'above' ? 1 : -1);

/** The exact prices at which a move of `percent` is reached; null with no base to measure from. */
export function moveLevels(percent, previousClose) {
  if (previousClose == null || Number(previousClose) === 0) return null;
  const base = new Decimal(previousClose);
  const step = base.abs().times(percent).dividedBy(100);
  return { up: base.plus(step).toString(), down: base.minus(step).toString() };
}

export const reachesMove = (levels, direction, price) =>
  compareDecimals(price, levels[direction]) !== (direction === 'up' ? -1 : 1);

/** Whether a price rule's condition is true of a quote. */
export function holdsFor(rule, { last, previousClose }) {
  if (last == null) return false;
  if (rule.condition !== 'pct_move') return isPastLevel(rule, last);
  const levels = moveLevels(rule.threshold, previousClose);
  return Boolean(levels) && ['up', 'down'].some((way) => reachesMove(levels, way, last));
}
