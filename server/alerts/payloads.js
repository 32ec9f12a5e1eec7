import { describeRule } from '@fmd/core/alerts/wording.js';
import { formatPercent, formatPrice } from '@fmd/core/prices/format.js';
import { pctChange } from '@fmd/core/quotes/arithmetic.js';

export const DIGEST_LINES = 10;

export function pricePayload(rule, { value, direction }, price, { instrument, delayed }) {
  const { ric } = price;
  const percent = formatPercent(pctChange(value, price.previousClose));
  const title = direction ? `${ric} ${percent} on the day` : describeRule(rule, { instrument });
  const body = `${instrument?.name ?? ric} at ${formatPrice(value, instrument)}`;
  return { title, body: delayed ? `${body} (delayed)` : body, ric };
}

export const storyPayload = (story) => ({
  title: story.headline,
  body: story.source,
  storyId: story.id,
});

/** One payload for all that a rule gathered. It opens the first of them. */
export function digestPayload({ rule, listName }, { count, items }) {
  if (count === 1) return items[0];
  const lines = items.map((item) => item.title);
  if (count > lines.length) lines.push(`and ${count - lines.length} more`);
  const title = rule.kind === 'news' ? `${count} stories` : `${count} moves in ${listName}`;
  return { ...items[0], title, body: lines.join('\n') };
}
