import { sql } from 'kysely';
import { searchWords } from './text.js';

const INDEXED_WORDS = 2000;
const QUERY_WORDS = 8;
const SHORTEST_PREFIX = 3;
// Marks the words of a premium body. Typed text cannot hold it, as it is no letter or digit.
const PREMIUM = '_';
// Both engines give matches from the highest key down, so archive stories take keys below zero.
const ARCHIVE_OFFSET = 2 ** 40;

export const recencyOf = ({ seq, archive }) => (archive ? seq - ARCHIVE_OFFSET : seq);

/** A stored story's entry in `storyWords`. */
export function wordsOf(row) {
  const body = searchWords(row.body ?? '').slice(0, INDEXED_WORDS);
  const marked = row.premium ? body.map((word) => PREMIUM + word) : body;
  const words = [...new Set([...searchWords(row.headline), ...marked])].join(' ');
  return { recency: recencyOf(row), words };
}

const ENGINES = {
  sqlite: {
    term: (word, isPrefix) => `"${word}"${isPrefix ? '*' : ''}`,
    or: ' OR ',
    and: ' AND ',
    select: (query, limit) => sql`
      select rowid as recency from storySearch where storySearch match ${query}
      order by rowid desc limit ${limit}`,
  },
  postgres: {
    term: (word, isPrefix) => `'${word}'${isPrefix ? ':*' : ''}`,
    or: ' | ',
    and: ' & ',
    select: (query, limit) => sql`
      select recency from "storyWords"
      where array_to_tsvector(string_to_array(words, ' ')) @@ ${query}::tsquery
      order by recency desc limit ${limit}`,
  },
};

/**
 * The `seq` of the latest stories that hold every word of `text`. The last word also counts as a
 * prefix, which costs more, unless it fills the page as a whole word.
 */
export async function findStories({ db, engine }, text, { withPremium, limit }) {
  const words = searchWords(text).slice(0, QUERY_WORDS);
  if (words.length === 0) return [];
  const { term, or, and, select } = ENGINES[engine];
  const marks = withPremium ? ['', PREMIUM] : [''];

  async function find(prefix) {
    const either = (word) => marks.map((mark) => term(mark + word, word === prefix)).join(or);
    const query = words.map((word) => `(${either(word)})`).join(and);
    const { rows } = await select(query, limit).execute(db);
    return rows.map(({ recency }) => (recency < 0 ? recency + ARCHIVE_OFFSET : recency));
  }

  const whole = await find();
  const last = words.at(-1);
  return whole.length === limit || last.length < SHORTEST_PREFIX ? whole : find(last);
}
