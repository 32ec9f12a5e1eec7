import { distance } from 'fastest-levenshtein';

const MAX_WORDS = 8;
const MIN_TYPO_LENGTH = 4;
// A match on the symbol outranks one on the name, and a whole word outranks its beginning.
const SCORES = { symbol: [100, 8], first: [12, 5], name: [10, 3] };
const FIELDS = Object.keys(SCORES);

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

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

/** Sorted terms over one flat array of postings, so that a prefix is a single run of it. */
function buildPostings(records, describe) {
  const byTerm = new Map();
  records.forEach((record, id) => {
    const post = (term, field) => {
      if (!byTerm.has(term)) byTerm.set(term, []);
      byTerm.get(term).push(id * FIELDS.length + FIELDS.indexOf(field));
    };
    const { symbol = '', name } = describe(record);
    const parts = wordsOf(symbol);
    post(parts.join(''), 'symbol');
    if (parts.length > 1) parts.forEach((part, at) => post(part, at ? 'name' : 'first'));
    wordsOf(name).forEach((word, at) => post(word, at ? 'name' : 'first'));
  });
  const terms = [...byTerm.keys()].sort();
  const starts = new Uint32Array(terms.length + 1);
  terms.forEach((term, at) => (starts[at + 1] = starts[at] + byTerm.get(term).length));
  const postings = new Uint32Array(starts.at(-1));
  terms.forEach((term, at) => postings.set(byTerm.get(term), starts[at]));
  return { terms, starts, postings };
}

/** Gives `find(text, limit)` over records that `describe` turns into `{ symbol, name }`. */
export function createPrefixIndex(unsorted, describe) {
  // Among equal matches the shortest name comes first: "Apple Inc." before a fund that tracks it.
  const records = [...unsorted].sort((a, b) => a.name.length - b.name.length);
  const { terms, starts, postings } = buildPostings(records, describe);
  const points = FIELDS.map((field) => SCORES[field]);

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
    const credit = (at) => {
      const partial = terms[at] === word ? 0 : 1;
      for (let next = starts[at]; next < starts[at + 1]; next += 1) {
        const id = Math.floor(postings[next] / FIELDS.length);
        scores[id] = Math.max(scores[id], points[postings[next] % FIELDS.length][partial]);
      }
    };
    const first = firstFrom(word);
    for (let at = first; terms[at]?.startsWith(word); at += 1) credit(at);
    if (forgiving && word.length >= MIN_TYPO_LENGTH && !terms[first]?.startsWith(word)) {
      terms.forEach((term, at) => isOneTypoFrom(word, term) && credit(at));
    }
    return scores;
  }

  return function find(text, limit) {
    const words = wordsOf(text).slice(0, MAX_WORDS);
    if (words.length === 0) return [];
    const each = words.map((word) => scoreWord(word, true));
    const joined = words.length > 1 ? scoreWord(words.join(''), false) : null;

    const best = [];
    for (let id = 0; id < records.length; id += 1) {
      let score = each[0][id];
      for (let at = 1; score && at < each.length; at += 1)
        score = each[at][id] && score + each[at][id];
      if (joined) score = Math.max(score, joined[id] * MAX_WORDS);
      if (!score || score <= best[limit - 1]?.score) continue;
      best.splice(best.findLastIndex((kept) => kept.score >= score) + 1, 0, { id, score });
      if (best.length > limit) best.pop();
    }
    return best.map(({ id }) => records[id]);
  };
}
