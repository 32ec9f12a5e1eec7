import { array, boolean, mixed, object, string } from 'yup';

export const TOPIC_LABELS = {
  earnings: 'Earnings',
  deals: 'Deals',
  economy: 'Economy',
  central_banks: 'Central banks',
  equities: 'Equities',
  bonds: 'Bonds',
  fx: 'FX',
  commodities: 'Commodities',
  crypto: 'Crypto',
  technology: 'Technology',
  regulation: 'Regulation',
};
export const MARKET_LABELS = {
  americas: 'Americas',
  europe: 'Europe',
  asia: 'Asia-Pacific',
  mea: 'Middle East & Africa',
  global: 'Global',
};
export const SOURCE_TYPE_LABELS = { newswire: 'Newswire', press: 'Press', web: 'Web' };

export const TOPICS = Object.keys(TOPIC_LABELS);
export const MARKETS = Object.keys(MARKET_LABELS);
export const SOURCE_TYPES = Object.keys(SOURCE_TYPE_LABELS);

// yup's own trim() throws on a value that is not text.
const text = (name, max) =>
  string()
    .transform((value) => (typeof value === 'string' ? value.trim() : value))
    .typeError(`${name} must be text.`)
    .max(max, `${name} has at most ${max} characters.`);
const codes = (name) =>
  array(text(name, 200).required(`${name} cannot hold an empty value.`))
    .typeError(`${name} must be a list.`)
    .max(200, `${name} has at most 200 values.`)
    .nullable();

export const sourceSchema = object({
  source: text('source', 80)
    .required('A source name is needed.')
    .matches(/^\P{Cc}*$/u, 'A source name cannot hold control characters.'),
  sourceType: text('sourceType', 20)
    .oneOf(SOURCE_TYPES, `sourceType is one of ${SOURCE_TYPES.join(', ')}.`)
    .default('newswire'),
  market: text('market', 40).nullable(),
  premium: boolean().typeError('premium is true or false.').nullable(),
});

/** A story as its source sends it. `id` is the source's own. */
export const storySchema = sourceSchema
  .shape({
    id: text('id', 2000).required('A story needs an id.'),
    headline: text('headline', 1000).nullable(),
    body: text('body', 200_000).nullable(),
    url: text('url', 2000).nullable(),
    published: mixed().nullable(),
    modified: mixed().nullable(),
    rics: codes('rics'),
    topics: codes('topics'),
    withdrawn: boolean().typeError('withdrawn is true or false.').default(false),
  })
  .typeError('A story must be an object.')
  .nonNullable('A story must be an object.');

/** Feed order, for `sort`. */
export const newestFirst = (a, b) => b.position - a.position || b.seq - a.seq;

/**
 * Folds changed stories into a list: the later revision wins, withdrawn stories and the `removed`
 * ids leave, copies of one story make one row, and the newest comes first.
 */
export function mergeStories(stories, changes, removed = []) {
  const byId = new Map();
  for (const story of [...stories, ...changes]) {
    if (!(byId.get(story.id)?.revision > story.revision)) byId.set(story.id, story);
  }
  for (const id of removed) byId.delete(id);
  const rows = new Map();
  for (const story of byId.values()) {
    if (story.withdrawn || rows.get(story.groupId)?.seq < story.seq) continue;
    rows.set(story.groupId, story);
  }
  return [...rows.values()].sort(newestFirst);
}
