import { createHash } from 'node:crypto';
import { invalid, validate } from '@fmd/core/errors.js';
import { storySchema } from '@fmd/core/news.js';
import { readDay } from '../importing/dates.js';
import { toLine, toParagraphs } from './text.js';

const LAST_INSTANT = Date.UTC(9999, 0);
// The engine would also make a date of "Story 2024", and guess at "01/02/2024".
const DATE = /^\d{4}[-/]\d\d?[-/]\d|\d[ -][a-z]{3,9}\.?,?[ -]\d\d|[a-z]{3} \d\d?,? .*\d{4}/i;
const ZONE = /(?:z|gmt|utc?|[ecmp][sd]t|\d:\d\d(?:\.\d+)?\s*(?:gmt|utc)?[+-]\d\d:?\d\d)$/i;
const NAMED_ZONES = {
  ...{ BST: '+0100', CET: '+0100', CEST: '+0200', EET: '+0200', EEST: '+0300', MSK: '+0300' },
  ...{ IST: '+0530', HKT: '+0800', SGT: '+0800', JST: '+0900', KST: '+0900' },
  ...{ AEST: '+1000', AEDT: '+1100' },
};

export const hash = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url').slice(0, 22);

/** Feeds also write the day in their own language, as in `Seg, 24 Set 2018`. */
function withPlainDay(text) {
  const [, written, time] = /^([^:]+?)[\s,-]+(\d\d?:\d\d.*)$/.exec(text) ?? [];
  const day = readDay(written) ?? readDay(written?.replace(/^[\p{L}-]+\.?,? /u, ''));
  return day ? `${day} ${time}` : text;
}

/** ISO 8601, RFC 822 or a day in words. A time with no zone is UTC, never the server's own. */
export function readTime(value) {
  if (typeof value !== 'string' || value.length > 60) return null;
  return parseTime(value.trim()) ?? parseTime(withPlainDay(value.trim()));
}

function parseTime(value) {
  if (!DATE.test(value)) return null;
  const text = value
    .replace(/ \(.*\)$/, '')
    .replace(/(?<=:\d\d ?)[+-]\d\d$/, '$&:00')
    .replace(/[A-Z]+$/, (zone) => NAMED_ZONES[zone] ?? zone);
  const time = Date.parse(ZONE.test(text) ? text : text + (/\dT\d/.test(text) ? 'Z' : ' UTC'));
  return time > 0 && time < LAST_INSTANT ? time : null;
}

const readLink = (url) =>
  /^https?:\/\//i.test(url ?? '') && URL.canParse(url) ? new URL(url).href : null;

/** Checks a story from any source and reduces it to plain text, or throws a Refusal. */
export function readStory(input) {
  const story = validate(storySchema, input);
  const headline = toLine(toParagraphs(story.headline ?? ''));
  if (!headline && !story.withdrawn) throw invalid('A story needs a headline.');
  return {
    key: hash(story.source, story.id),
    source: story.source,
    sourceType: story.sourceType,
    market: toLine(story.market ?? '').toLowerCase() || null,
    premium: story.premium ?? null,
    withdrawn: story.withdrawn,
    headline,
    body: toParagraphs(story.body ?? '') || null,
    url: readLink(story.url),
    published: readTime(story.published),
    modified: readTime(story.modified),
    rics: (story.rics ?? []).map(toLine).filter(Boolean),
    topics: (story.topics ?? []).map(toLine).filter(Boolean),
  };
}
