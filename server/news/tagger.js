import { fold } from './text.js';

const MAX_TAGS = 20;
const READ_CHARACTERS = 2000;
const MAX_NAME_WORDS = 6;
const WORD = /[\p{L}\p{N}&]+/gu;
const LEGAL_FORM =
  /^(com|inc|incorporated|corp|corporation|co|company|ltd|limited|plc|llc|lp|sa|ag|nv|se|group|holdings?|&)$/;
const CODE =
  /\$([A-Z][A-Z.-]{0,6}\b)|\((?:NYSE|NASDAQ|Nasdaq|AMEX|LSE|TSX|X[A-Z]{3}): ?([A-Z][A-Z.-]{0,6})\)|(?<![\w./])([A-Z\d]{1,8}[./][A-Z]{1,3})(?![\w/])/g;
// What a headline says of a company, and seldom of the ordinary word that is also its name.
const COMPANY_CUE =
  /^(shares|stock|ceo|cfo|earnings|profit|revenue|says|reports|posts|announces|agrees|acquires|buys)$/;
const CALENDAR_WORD = /^((mon|tues|wednes|thurs|fri|satur|sun)day|march|april|may|june|august)$/;

function nameWords(name) {
  const words = fold(name.replace(/\s[/\\].*$/, '')).match(WORD) ?? [];
  if (words[0] === 'the') words.shift();
  while (words.length > 1 && LEGAL_FORM.test(words.at(-1))) words.pop();
  return words;
}

/**
 * Finds the instruments that a story is about, by look-ups whose cost does not depend on how many
 * there are. It favours precision: a bare ticker tags nothing, and a name of one word needs a cue.
 */
export function createTagger(instruments) {
  const rics = new Set();
  const byTicker = new Map();
  const byName = new Map();
  const claim = (index, key, instrument) => {
    const holder = index.get(key);
    // A company's first listing stands for it; a key that two companies share tags neither.
    if (holder === undefined) index.set(key, instrument);
    else if (!holder?.companyId || holder.companyId !== instrument.companyId) index.set(key, null);
  };
  for (const instrument of instruments) {
    rics.add(instrument.ric);
    if (instrument.assetClass !== 'equity') continue;
    claim(byTicker, instrument.ric.replace(/\.[A-Z]+$/, ''), instrument);
    const name = nameWords(instrument.name).join(' ');
    if (!CALENDAR_WORD.test(name)) claim(byName, name, instrument);
  }

  const resolve = (code) => (rics.has(code) ? code : byTicker.get(code)?.ric);

  function* named(line) {
    const tokens = line.match(WORD) ?? [];
    const words = tokens.map(fold);
    const capital = (index) => /^[\p{Lu}\d]/u.test(tokens[index] ?? '');
    const inSentenceCase = tokens.filter((_, index) => capital(index)).length < tokens.length / 2;
    // "McCormick", or a lone capital within a sentence, which no ordinary word has.
    const isProperNoun = (index) =>
      /\p{Ll}\p{Lu}/u.test(tokens[index]) ||
      (inSentenceCase &&
        index > 0 &&
        /\p{Ll}/u.test(tokens[index]) &&
        !/\p{Lu}/u.test(tokens[index - 1]) &&
        !capital(index + 1));
    for (let start = 0; start < words.length; start += 1) {
      if (!capital(start)) continue;
      for (let end = Math.min(start + MAX_NAME_WORDS, words.length); end > start; end -= 1) {
        const found = capital(end - 1) && byName.get(words.slice(start, end).join(' '));
        if (!found) continue;
        const next = words[end] ?? '';
        const cued = (LEGAL_FORM.test(next) && capital(end)) || COMPANY_CUE.test(next);
        if (end - start === 1 && !cued && !isProperNoun(start)) continue;
        yield found.ric;
        start = end - 1;
        break;
      }
    }
  }

  return ({ headline, body, rics: given }) => {
    const text = `${headline}\n${body?.slice(0, READ_CHARACTERS) ?? ''}`;
    const written = [...text.matchAll(CODE)].map(([, cashtag, listed, ric]) =>
      ric ? rics.has(ric) && ric : resolve(cashtag ?? listed),
    );
    const found = [
      ...given.map((code) => resolve(code) ?? code),
      ...written,
      ...text.split(/\n|[,;:!?]|\.\s/).flatMap((line) => [...named(line)]),
    ];
    return [...new Set(found.filter(Boolean))].slice(0, Math.max(MAX_TAGS, given.length));
  };
}

export const loadTagger = async (db) =>
  createTagger(
    await db
      .selectFrom('instruments')
      .select(['ric', 'name', 'assetClass', 'companyId'])
      .orderBy('ric')
      .execute(),
  );
