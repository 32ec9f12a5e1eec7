import { placesOf } from '../decimal.js';
import { TOPIC_LABELS } from '../news.js';
import { formatPrice } from '../prices/format.js';

/** A level keeps every digit that its user typed. */
export const formatLevel = (level, instrument) =>
  formatPrice(level, {
    ...instrument,
    decimals: Math.max(instrument?.decimals ?? 0, placesOf(level)),
  });

/** A rule in a few words, such as "ALDB.N above 101.50". */
export function describeRule(rule, { instrument, listName = 'a watchlist', companyName } = {}) {
  if (rule.kind === 'news') {
    const parts = [
      rule.keywords.map((keyword) => `“${keyword}”`).join(' or '),
      rule.companyId && (companyName ?? 'one company'),
      rule.topics.map((topic) => TOPIC_LABELS[topic] ?? topic).join(' or '),
      rule.watchlistId && listName,
    ];
    return `News on ${parts.filter(Boolean).join(', ')}`;
  }
  if (rule.condition === 'pct_move') {
    return `${rule.ric ?? `Anything in ${listName}`} moves ${rule.threshold}%`;
  }
  return `${rule.ric} ${rule.condition} ${formatLevel(rule.threshold, instrument)}`;
}
