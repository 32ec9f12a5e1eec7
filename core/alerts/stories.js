// Scripts written without spaces count each character as a word.
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/g;

/** Words in lower case and without accents. */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(UNSPACED, ' $& ')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Padded with spaces, so that one phrase includes another only on word boundaries. */
export const toPhrase = (text) => ` ${wordsOf(text).join(' ')} `;

/**
 * Every filled field must match, and any one value within a field. `story` is
 * `{ phrases, rics, companyIds, topics }`, and `members` are the rics of the rule's watchlist.
 */
export function matchesStory({ keywords, companyId, topics, watchlistId }, story, members) {
  const mentioned = (keyword) => story.phrases.some((text) => text.includes(toPhrase(keyword)));
  return (
    (!companyId || story.companyIds.includes(companyId)) &&
    (!watchlistId || story.rics.some((ric) => members.includes(ric))) &&
    (topics.length === 0 || topics.some((topic) => story.topics.includes(topic))) &&
    (keywords.length === 0 || keywords.some(mentioned))
  );
}
