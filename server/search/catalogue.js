import { setImmediate } from 'node:timers/promises';
import { buildPrefixIndex, byRank } from './prefix-index.js';

// With more changes than this, the whole index is built again.
const MAX_CHANGES = 2000;

async function inSteps(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    await setImmediate();
  }
}

/**
 * Searchable records that keep changing: a large index, and a small one of the records changed
 * since it was built. Both are built in steps, so that the server keeps answering.
 * `load(keys)` gives the records that have those keys, or with no keys all of them.
 */
export function createCatalogue({ load, keyOf, describe }) {
  const build = async (keys) => inSteps(buildPrefixIndex(await load(keys), describe));
  const waiting = new Set();
  let parts = null;
  let updating = Promise.resolve();

  async function update() {
    if (parts && waiting.size === 0) return;
    const changed = new Set([...(parts?.changed ?? []), ...waiting]);
    waiting.clear();
    const main = changed.size <= MAX_CHANGES && parts?.main;
    // If loading fails, the next search starts afresh.
    parts = null;
    parts = main
      ? { main, changed, recent: await build([...changed]) }
      : { main: await build(), changed: new Set(), recent: null };
  }

  function searchIn({ main, changed, recent }) {
    return {
      knows: (word) => main.knows(word) || Boolean(recent?.knows(word)),
      find(words, limit, mayBeTypo = () => false) {
        const isCurrent = (record) => !changed.has(keyOf(record));
        const found = [
          ...main.find(words, { limit, mayBeTypo, isCurrent }),
          ...(recent?.find(words, { limit, mayBeTypo, isCurrent: () => true }) ?? []),
        ];
        return found
          .sort(byRank)
          .slice(0, limit)
          .map(({ record }) => record);
      },
    };
  }

  return {
    noteChanges: (keys) => keys.forEach((key) => waiting.add(key)),

    /** `{ knows(word), find(words, limit, mayBeTypo) }`, with every change noted so far. */
    current() {
      updating = updating.then(update, update).then(() => searchIn(parts));
      return updating;
    },
  };
}

/** Strict matches, then those with a typo in a word that none of the `indexes` knows. */
export function findForgiving(index, words, limit, indexes = [index]) {
  if (words.length === 0) return [];
  const strict = index.find(words, limit);
  const mayBeTypo = (word) => !indexes.some(({ knows }) => knows(word));
  if (strict.length === limit || (strict.length > 0 && !words.some(mayBeTypo))) return strict;
  // "form motor" is spelt with known words, and is still a typo when nothing else matches.
  const isPhrase = strict.length === 0 && words.length > 1;
  return index.find(words, limit, isPhrase ? () => true : mayBeTypo);
}
