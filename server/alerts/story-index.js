import { wordsOf } from '@fmd/core/alerts/stories.js';

const longestWord = (keyword) => wordsOf(keyword).sort((a, b) => b.length - a.length)[0];

/** One filled field is enough to file a rule under, since all of them must match. */
function keysOf({ rule, rics }) {
  if (rule.companyId) return [`company ${rule.companyId}`];
  if (rule.keywords.length > 0) return rule.keywords.map(longestWord);
  if (rule.watchlistId) return rics.map((ric) => `ric ${ric}`);
  return rule.topics.map((topic) => `topic ${topic}`);
}

/** Finds the news rules that a story could match, at a cost set by the story's length. */
export function createStoryIndex() {
  const filed = new Map();
  return {
    add(entry) {
      for (const key of keysOf(entry)) filed.set(key, (filed.get(key) ?? new Set()).add(entry));
    },
    remove(entry) {
      for (const key of keysOf(entry)) {
        if (filed.get(key)?.delete(entry) && filed.get(key).size === 0) filed.delete(key);
      }
    },
    candidates({ phrases, companyIds, rics, topics }) {
      const keys = new Set([
        ...phrases.join('').split(' '),
        ...companyIds.map((id) => `company ${id}`),
        ...rics.map((ric) => `ric ${ric}`),
        ...topics.map((topic) => `topic ${topic}`),
      ]);
      return new Set([...keys].flatMap((key) => [...(filed.get(key) ?? [])]));
    },
  };
}
