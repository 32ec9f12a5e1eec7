import { format } from 'date-fns';
import { Decimal, toPlaces } from '../decimal.js';
import { COOLDOWN, holdsFor, isCooling } from './conditions.js';

/** How far a quote is from a rule's level, in words; null when that cannot be said. */
export function describeDistance(rule, quote) {
  if (quote?.last == null || rule.condition === 'pct_move' || holdsFor(rule, quote)) return null;
  const last = new Decimal(quote.last);
  if (last.isZero()) return null;
  return `${toPlaces(last.minus(rule.threshold).dividedBy(last).abs().times(100), 2)}% away`;
}

/** Why a rule will or will not fire now. `state` is its entry in `GET /alerts/status`. */
export function describeStanding(rule, { state, quote, now, listMissing }) {
  if (rule.unsent) return 'Pending: not sent yet';
  if (!rule.enabled) return 'Off';
  if (listMissing) return 'Paused: its watchlist was deleted';
  const lastFiredAt = state?.lastFiredAt ? Date.parse(state.lastFiredAt) : null;
  if (isCooling(lastFiredAt, now)) {
    const gathered = state.gathered ? ` · ${state.gathered} more to follow` : '';
    return `Cooling until ${format(lastFiredAt + COOLDOWN, 'HH:mm')}${gathered}`;
  }
  if (state?.crossed) return 'Waiting to cross back';
  if (lastFiredAt && rule.condition === 'pct_move') return 'Armed · once a day each way';
  const distance = describeDistance(rule, quote);
  return distance ? `Armed · ${distance}` : 'Armed';
}
