import { fold } from '../text.js';

const anyOf = (words) => new RegExp(`^(?:${words.trim().split(/\s+/).join('|')})$`);

export const LEGAL_FORM = anyOf(`inc incorporated corp corporation co company cos companies ltd
  limited plc llc lp sa ag nv se ab asa spa oyj kgaa`);
const NAME_END = anyOf('inc corp corporation plc');
const PARENT = anyOf('and com groups? holdings? hldgs');
const TRADE = anyOf(`technolog(?:y|ies) communications? platforms systems motors? pharmaceuticals?
  therapeutics biosciences sciences industries international global worldwide enterprises brands
  networks software wholesale financial services entertainment interactive automotive markets
  energy resources mining airlines athletica video manufacturing electronics labs laboratories`);
// What exchange lists add to a name: "/DE/", "- Class A", "Common Stock".
const LISTING_NOTE =
  /\s?[/\\].*|\s-\s.*|\s\(.*|\s(?:class [a-z]\b|common (?:stock|shares)|ordinary shares|(?:american )?deposit[ao]ry|ad[rs]\b).*/i;
const WORD = /[\p{sc=Latin}\p{N}]+(?:[&'’][\p{sc=Latin}]+)*/gu;

/** What the press calls well-known companies, where a dictionary or a legal name would mislead. */
const HOUSEHOLD_NAMES = new Map(
  Object.entries({
    alphabet: ['alphabet', 'google'],
    amazon: ['amazon'],
    apple: ['apple'],
    'advanced micro devices': ['amd'],
    'berkshire hathaway': ['berkshire'],
    bp: ['bp'],
    chevron: ['chevron'],
    'cisco systems': ['cisco'],
    citigroup: ['citi'],
    'costco wholesale': ['costco'],
    ebay: ['ebay'],
    'exxon mobil': ['exxon', 'exxonmobil'],
    'ford motor': ['ford'],
    'general motors': ['gm'],
    'goldman sachs': ['goldman'],
    'honda motor': ['honda'],
    hsbc: ['hsbc'],
    'international business machines': ['ibm'],
    'jpmorgan chase': ['jpmorgan', 'jp morgan'],
    'meta platforms': ['meta', 'facebook'],
    oracle: ['oracle'],
    'taiwan semiconductor manufacturing': ['tsmc'],
    'toyota motor': ['toyota'],
    ubs: ['ubs'],
    'verizon communications': ['verizon'],
    'walt disney': ['disney'],
  }),
);

/** Words as written, with "S.A." as one and "&" spelt out. */
export const tokensOf = (text) =>
  text
    .replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1')
    .replaceAll(' & ', ' and ')
    .match(WORD) ?? [];

export const plain = (token) => fold(token).replace(/['’]/g, '');

function withoutTrailing(words, pattern) {
  const last = words.findLastIndex((word) => !pattern.test(word));
  return words.slice(0, Math.max(last, 0) + 1);
}

/**
 * The ways in which text may name a company, surest first, as `[name, form]`. The form is
 * `household`, `full` ("palantir technologies"), `short` (without its trade) or `first` (a word).
 */
export function namesOf(legalName) {
  const words = tokensOf(legalName.replace(LISTING_NOTE, '')).map(plain);
  if (words[0] === 'the') words.shift();
  const end = words.findIndex((word) => NAME_END.test(word));
  const legal = withoutTrailing(end > 0 ? words.slice(0, end) : words, LEGAL_FORM);
  const full = withoutTrailing(legal, PARENT);
  if (full.length === 0) return [];
  return [
    ...(HOUSEHOLD_NAMES.get(full.join(' ')) ?? []).map((name) => [name, 'household']),
    [full.join(' '), 'full'],
    [withoutTrailing(full, TRADE).join(' '), 'short'],
    [full[0], 'first'],
  ].filter(([name], index, all) => all.findIndex(([other]) => other === name) === index);
}
