import { format } from 'date-fns';
import { Decimal, toPlaces } from '../decimal.js';
import { formatPercent, formatPrice } from '../prices/format.js';
import { COOLDOWN, holdsFor, isCooling } from './conditions.js';

const MOVED = {
  up: ['Fired up today', 'armed for a fall'],
  down: ['Fired down today', 'armed for a rise'],
};

/** How far a quote is from a level, such as "1.20% away"; null when that cannot be said. */
export function describeDistance(rule, quote) {
  if (quote?.last == null || rule.condition === 'pct_move' || holdsFor(rule, quote)) return null;
  const last = new Decimal(quote.last);
  if (last.isZero()) return null;
  const percent = toPlaces(last.minus(rule.threshold).dividedBy(last).abs().times(100), 2);
  return percent === '0.00' ? 'at its level' : `${percent}% away`;
}

function armedDetail(rule, { quote, instrument, list }) {
  if (rule.watchlistId) {
    const count = list.items.length;
    return count === 0 ? 'its watchlist is empty' : `following ${count} in the list`;
  }
  if (rule.kind === 'news' || quote?.last == null) return null;
  if (holdsFor(rule, quote)) return 'the next price fires it';
  if (rule.condition === 'pct_move') {
    return quote.pctChange == null
      ? 'no previous close'
      : `${formatPercent(quote.pctChange)} today`;
  }
  const last = `last ${formatPrice(quote.last, instrument)}`;
  return [describeDistance(rule, quote), last].filter(Boolean).join(', ');
}

/**
 * Why a rule will or will not fire now, as `{ phase, label, detail }`. `state` is its entry in
 * `GET /alerts/status`, and `list` its watchlist.
 */
export function describeStanding(rule, context) {
  const { state, quote, instrument, list, now } = context;
  const standing = (phase, label, detail = null) => ({ phase, label, detail });
  if (rule.unsent) return standing('waiting', 'Pending', 'not sent yet');
  if (!rule.enabled) return standing('off', 'Off');
  if (rule.watchlistId && !list) return standing('waiting', 'Paused', 'its watchlist was deleted');

  const lastFiredAt = state?.lastFiredAt ? Date.parse(state.lastFiredAt) : null;
  if (isCooling(lastFiredAt, now)) {
    const until = `Cooling until ${format(lastFiredAt + COOLDOWN, 'HH:mm')}`;
    return standing('waiting', until, state.gathered ? `${state.gathered} more to follow` : null);
  }
  // The state is polled, so an edit or a price may have overtaken it.
  const { crossed, movesToday = [] } = state?.version === rule.version ? state : {};
  if (crossed && (quote?.last == null || holdsFor(rule, quote))) {
    const last = quote?.last == null ? null : `last ${formatPrice(quote.last, instrument)}`;
    return standing('waiting', 'Waiting to cross back', last);
  }
  if (movesToday.length === 2) return standing('waiting', 'Fired both ways', 'armed next session');
  if (movesToday.length === 1) return standing('waiting', ...MOVED[movesToday[0]]);
  return standing('armed', 'Armed', armedDetail(rule, context));
}
