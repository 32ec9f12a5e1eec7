import { distance } from 'fastest-levenshtein';
import { fold } from '../news/text.js';

const MAX_WORDS = 8;
const MIN_TYPO_LENGTH = 4;
const RECORDS_PER_STEP = 2000;
// Points for a whole word, its beginning and a typo, by where the word stands. `ticker` is the
// symbol before its suffix, and `first` is the name's first word.
const POINTS = { symbol: [120, 9, 2], ticker: [100, 8, 2], first: [14, 7, 3], other: [12, 4, 1] };
const FIELDS = Object.keys(POINTS);
const [WHOLE, BEGINNING, TYPO] = [0, 1, 2];

export const wordsOf = (text) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function swapsNeighbours(a, b) {
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  return a.slice(0, at) + a[at + 1] + a[at] + a.slice(at + 2) === b;
}

function isOneTypoFrom(word, term) {
  if (Math.abs(word.length - term.length) > 1) return false;
  if (word[0] !== term[0] && word.at(-1) !== term.at(-1)) return false;
  const edits = distance(word, term);
  return edits === 1 || (edits === 2 && swapsNeighbours(word, term));
}

function* termsOf({ symbol = '', name }) {
  const parts = wordsOf(symbol);
  if (parts.length > 0) yield [parts.join(''), 'symbol'];
  if (parts.length > 1) yield* parts.map((part, at) => [part, at ? 'other' : 'ticker']);
  yield* wordsOf(name).map((word, at) => [word, at ? 'other' : 'first']);
  // "AT&T" and "Coca-Cola" are also typed as one word.
  const opening = wordsOf(name.split(' ', 1)[0]);
  if (opening.length > 1) yield [opening.join(''), 'first'];
}

/** Sorted terms over one flat array of postings, so that a prefix is a single run of it. */
function* buildPostings(records, describe) {
  // By first letter, so that no one sort is long.
  const shelves = new Map();
  for (const [id, record] of records.entries()) {
    for (const [term, field] of termsOf(describe(record))) {
      if (!shelves.has(term[0])) shelves.set(term[0], new Map());
      const shelf = shelves.get(term[0]);
      if (!shelf.has(term)) shelf.set(term, []);
      shelf.get(term).push(id * FIELDS.length + FIELDS.indexOf(field));
    }
    if (id % RECORDS_PER_STEP === 0) yield;
  }
  const [terms, starts, postings] = [[], [0], []];
  for (const letter of [...shelves.keys()].sort()) {
    const shelf = shelves.get(letter);
    for (const term of [...shelf.keys()].sort()) {
      terms.push(term);
      for (const posting of shelf.get(term)) postings.push(posting);
      starts.push(postings.length);
    }
    yield;
  }
  return { terms, starts: Uint32Array.from(starts), postings: Uint32Array.from(postings) };
}

/** The better match first; among equals the shorter name: "Apple Inc." before a fund on it. */
export const byRank = (a, b) => b.score - a.score || a.record.name.length - b.record.name.length;

function keepBest(best, match, limit) {
  best.splice(best.findLastIndex((kept) => byRank(kept, match) <= 0) + 1, 0, match);
  if (best.length > limit) best.pop();
}

/**
 * Indexes records that `describe` turns into `{ symbol, name }`. A generator, which yields between
 * short steps and returns the index.
 */
export function* buildPrefixIndex(records, describe) {
  const { terms, starts, postings } = yield* buildPostings(records, describe);
  const points = Object.values(POINTS);
  const nameLengths = Uint16Array.from(records, ({ name }) => name.length);

  function firstFrom(word) {
    let [low, high] = [0, terms.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (terms[middle] < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function scoreWord(word, forgiving) {
    const scores = new Uint8Array(records.length);
    const credit = (at, kind) => {
      for (let next = starts[at]; next < starts[at + 1]; next += 1) {
        const id = Math.floor(postings[next] / FIELDS.length);
        scores[id] = Math.max(scores[id], points[postings[next] % FIELDS.length][kind]);
      }
    };
    for (let at = firstFrom(word); terms[at]?.startsWith(word); at += 1) {
      credit(at, terms[at] === word ? WHOLE : BEGINNING);
    }
    if (forgiving && word.length >= MIN_TYPO_LENGTH) {
      terms.forEach((term, at) => isOneTypoFrom(word, term) && credit(at, TYPO));
    }
    return scores;
  }

  return {
    knows: (word) => terms[firstFrom(word)] === word,

    /** The best `{ record, score }` that match every word and pass `isCurrent(record)`. */
    find(allWords, { limit, mayBeTypo, isCurrent }) {
      const words = allWords.slice(0, MAX_WORDS);
      const each = words.map((word) => scoreWord(word, mayBeTypo(word)));
      // "EUR/USD" and "jp morgan" may be one word in the index.
      const joined = words.length > 1 ? scoreWord(words.join(''), false) : null;
      const best = [];
      for (let id = 0; id < records.length; id += 1) {
        let score = each[0][id];
        for (let at = 1; score && at < each.length; at += 1) {
          score = each[at][id] && score + each[at][id];
        }
        if (joined) score = Math.max(score, joined[id] * words.length);
        const last = best[limit - 1];
        if (!score || score < last?.score) continue;
        if (score === last?.score && nameLengths[id] >= last.record.name.length) continue;
        if (isCurrent(records[id])) keepBest(best, { record: records[id], score }, limit);
      }
      return best;
    },
  };
}
