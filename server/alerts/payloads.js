import { describeRule, formatLevel } from '@fmd/core/alerts/wording.js';
import { formatPercent } from '@fmd/core/prices/format.js';
import { pctChange } from '@fmd/core/quotes/arithmetic.js';
import { toInstant } from '@fmd/core/time.js';

function describeItem(rule, item, instruments) {
  if (item.storyId) return { title: item.headline, body: item.source, storyId: item.storyId };
  const { ric, value, direction, previousClose, delayed } = item;
  const instrument = instruments.get(ric);
  const title = direction
    ? `${ric} ${formatPercent(pctChange(value, previousClose))} on the day`
    : describeRule(rule, { instrument });
  const body = `${instrument?.name ?? ric} at ${formatLevel(value, instrument)}`;
  return { title, body: delayed ? `${body} (delayed)` : body, ric };
}

/**
 * Words a fire of `count` prices or stories. A digest opens its first, lists up to ten as `items`,
 * and counts the rest in `more`. `because` names the rule, where the title does not.
 */
export function toPayload({ rule, listName }, { count, items }, instruments) {
  const described = items.map((item) => describeItem(rule, item, instruments));
  const [{ companyName }] = items;
  const named = rule.kind === 'news' || rule.condition === 'pct_move';
  const because = named ? describeRule(rule, { listName, companyName }) : undefined;
  const first = { ...described[0], because };
  if (count === 1) return first;
  const more = count - items.length;
  const lines = [...described.map(({ title }) => title), ...(more ? [`and ${more} more`] : [])];
  const title = first.storyId ? `${count} stories` : `${count} moves in ${listName}`;
  return { ...first, title, body: lines.join('\n'), items: described, more };
}

function linkTo({ ric, storyId }, publicUrl) {
  if (!publicUrl || !(storyId ?? ric)) return null;
  const path = `/app/${storyId ? 'story' : 'instrument'}/${encodeURIComponent(storyId ?? ric)}`;
  return new URL(path, publicUrl).href;
}

/** Plain text, with a link to each instrument or story where the server knows its own address. */
export function toMail({ firedAt, payload }, publicUrl) {
  const paragraphs = (payload.items ?? [payload]).map((item) =>
    [item.title, item.body, linkTo(item, publicUrl)].filter(Boolean).join('\n'),
  );
  if (payload.more) paragraphs.push(`And ${payload.more} more.`);
  if (payload.because) paragraphs.push(`Your alert: ${payload.because}`);
  paragraphs.push(`Fired ${toInstant(firedAt).slice(0, 19).replace('T', ' at ')} UTC.`);
  return { subject: `Alert: ${payload.title}`, text: paragraphs.join('\n\n') };
}
