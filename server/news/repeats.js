import { DAY, HOUR } from '@fmd/core/time.js';
import { hash } from './story.js';
import { fold, searchWords } from './text.js';

const SUBSTANTIAL_BODY = 200;
const DISTINCTIVE_HEADLINE_WORDS = 6;
const BOILERPLATE_HEADLINES = 3;
const NOTICE =
  /subscribers? only|(?:sign|log) in to|subscribe (?:now|to)|cookies|javascript|rights reserved|forward-looking statements|investment advice/i;
const FILLER = new Set(
  `the and for with from that this are was has have its but not will after over into new more you
   your our all says said news update`.split(/\s+/),
);

/** What equal stories have in common. Signs and digits count, and quotation marks do not. */
export const fingerprints = ({ headline, body }) => ({
  headlineHash: hash(fold(headline).replace(/["'‘’“”]|\.$/g, '')),
  bodyHash: body?.length >= SUBSTANTIAL_BODY ? hash(body.replace(/\s+/g, ' ')) : null,
});

/** The bodies that one batch carries under several headlines, such as a paywall notice. */
export function boilerplateOf(stories) {
  const headlines = new Map();
  for (const { body, headline } of stories) {
    headlines.set(body, (headlines.get(body) ?? new Set()).add(headline));
  }
  return new Set([...headlines.keys()].filter((body) => isSeveral(headlines.get(body))));
}

const isSeveral = (headlines) => headlines.size >= BOILERPLATE_HEADLINES;

const keyWords = (text) =>
  searchWords(text).filter((word) => !FILLER.has(word) && !/^[a-z\d]{1,2}$/.test(word));

const differ = (a, b) => Boolean(a && b) && a !== b;
const sharedWords = (before, after) => before.filter((word) => after.includes(word));

function shareNoInstrument(stored, story) {
  const [before, after] = [stored, story].map(({ rics }) => JSON.parse(rics));
  return before.length > 0 && after.length > 0 && sharedWords(before, after).length === 0;
}

/** Whether two headlines over one body tell one story, or the body is only a standing text. */
function tellsSameStory(stored, story) {
  const { headline, body, url } = story;
  if (stored.headline === headline || (url && stored.url === url)) return true;
  const headlines = [keyWords(stored.headline), keyWords(headline)];
  const shared = sharedWords(...headlines);
  const inBody = new Set(keyWords(body));
  const describeBody = (words) =>
    words.filter((word) => inBody.has(word)).length * 3 >= Math.max(1, words.length);
  if (NOTICE.test(body)) return headlines.every(describeBody);
  // A company's standing paragraph has its name, so only the words that differ say anything.
  const own = headlines.map((words) => words.filter((word) => !shared.includes(word)));
  if (shareNoInstrument(stored, story)) return own.every(describeBody);
  if (own.some(describeBody)) return true;
  const shorter = Math.min(...headlines.map((words) => words.length));
  return shared.length > (differ(stored.url, url) ? shorter / 2 : 0);
}

/**
 * Whether a source has used an id again for another story. A correction may change the link, the
 * date or every word of the headline, but hardly two of them.
 */
export function isAnotherStory(stored, story) {
  if (stored.withdrawn || story.withdrawn || stored.headline === story.headline) return false;
  const signs = [
    differ(stored.url, story.url),
    differ(stored.published, story.published) &&
      Math.abs(stored.published - story.published) > DAY / 2,
    sharedWords(keyWords(stored.headline), keyWords(story.headline)).length === 0,
  ];
  return signs.filter(Boolean).length >= 2;
}

const findNear = (trx, column, { published, ...story }, span) =>
  trx
    .selectFrom('stories')
    .selectAll()
    .where(column, '=', story[column])
    .where('published', '>=', published - span)
    .where('published', '<=', published + span)
    .where('withdrawn', '=', 0)
    .orderBy('published', 'desc')
    .limit(50)
    .execute();

async function withSameBody(trx, story) {
  const rows = await findNear(trx, 'bodyHash', story, DAY / 2);
  // Two stories that already stand apart under one body show that it is boilerplate.
  if (rows.some(({ groupId }) => groupId !== rows[0].groupId)) return [];
  return rows.some((row) => tellsSameStory(row, story)) ? rows : [];
}

async function withSameHeadline(trx, story) {
  const rows = await findNear(trx, 'headlineHash', story, DAY / 2);
  const linked = rows.filter(({ url }) => url && url === story.url);
  if (linked.length > 0 || story.headline.split(' ').length < DISTINCTIVE_HEADLINE_WORDS) {
    return linked;
  }
  const close = rows.filter(({ published }) => Math.abs(published - story.published) <= 2 * HOUR);
  const own = close.filter(({ source }) => source === story.source);
  if (own.length === 0) return close;
  // A source may use one headline for two stories, so only an exact repeat counts.
  return own.filter((row) => ['body', 'url', 'rics'].every((name) => row[name] === story[name]));
}

/** The stored story that a new id repeats (`same`), or that another source ran first (`twin`). */
export async function findRelatives(trx, story, boilerplate) {
  const byBody = story.bodyHash && !boilerplate.has(story.body);
  let rows = byBody ? await withSameBody(trx, story) : [];
  if (rows.length === 0) rows = await withSameHeadline(trx, story);
  return { same: rows.find(({ source }) => source === story.source), twin: rows[0] };
}
