import english from 'dictionary-en';

const INFLECTION = /(?:s|es|d|ed|ing|r|er|ly)$/;

// A Hunspell list: a stem and its flags on each line, with names and acronyms in their own case.
const stems = new TextDecoder().decode(english.dic).match(/^[^/\n]+/gm);
const ordinary = new Set(stems.filter((stem) => stem === stem.toLowerCase()));
const names = new Set(
  stems.filter((stem) => !ordinary.has(stem)).map((stem) => stem.toLowerCase()),
);

function isOrdinary(word) {
  const stem = word.replace(INFLECTION, '');
  return [word, stem, `${stem}e`, word.replace(/s$/, '')].some((form) => ordinary.has(form));
}

/** What a lower-case word is in English: `ordinary`, a `name` of a person or place, or `coined`. */
export function kindOf(word) {
  if (isOrdinary(word)) return 'ordinary';
  return names.has(word) ? 'name' : 'coined';
}

export const isKnownName = (word) => names.has(word);
