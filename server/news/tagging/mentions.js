import { LEGAL_FORM, plain, tokensOf } from './company-names.js';
import { isKnownName, kindOf } from './vocabulary.js';

const MAX_NAME_WORDS = 6;
const SHORTEST_COINED_NAME = 4;
const CLAUSE_END = /\n|[;:!?|“”"()]|(?:,|(?<!\b(?:[A-Z]|Bros|St))\.)\s(?!Inc|Ltd)|\s[-–—]\s/;
const POSSESSIVE = /['’]s$/;
// Said of a company, and seldom of a person, place or thing that has the same name.
const COMPANY_NOUN =
  /^(com|shares|stock|shareholders|ceo|cfo|earnings|profits?|revenue|q[1-4]|holdings|group)$/;
const COMPANY_VERB =
  /^(says|reports|posts|announces|agrees|acquires|buys|sells|unveils|launches|beats|misses|raises|lifts|cuts|names|hires|sues|recalls|warns|expects|forecasts|tops|wins|faces)$/;
const PLAIN_VERB = /^(to|is|will|has|may|plans|rises|falls|jumps|slides|gains|drops|soars|sinks)$/;
// Companies that bear the name of a date, an index or a region.
const OTHER_MEANING =
  /^((mon|tues|wednes|thurs|fri|satur|sun)day|march|april|may|june|august|nasdaq|dow|nikkei|america|asia|europe|africa|china|india|japan|korea|taiwan|texas|london)$/;

const isCapital = (token = '') => /\p{Lu}|^\d/u.test(token);
// "McCormick" and "AT&T" are spelt as no word is.
const isBrandSpelling = (token) => /^\p{Lu}.*(?:\p{Ll}|&)\p{Lu}/u.test(token);
const isTitleCase = (token) => /^\p{Lu}.*\p{Ll}/u.test(token);

/** Whether the one word at `at`, which is some company's name in `form`, means that company. */
function meansCompany({ tokens, words, inSentenceCase }, at, name, form) {
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const [previous, next] = [words[at - 1] ?? '', words[at + 1] ?? ''];
  const kind = kindOf(name);
  if (LEGAL_FORM.test(next) && (isCapital(after) || next === 'plc')) return form !== 'first';
  if (OTHER_MEANING.test(name)) return false;
  // As in "Bob Woodward writes", but not in "Will Boeing Recover".
  const endsLongerName =
    isCapital(before) &&
    isKnownName(previous) &&
    (kindOf(previous) !== 'ordinary' || !isCapital(after ?? token));

  if (form === 'household') {
    if (kind !== 'ordinary') return !endsLongerName || kind === 'coined';
    if (/^(the|an?|big)$/.test(previous)) return false;
    const cued = [COMPANY_NOUN, COMPANY_VERB, PLAIN_VERB].some((cue) => cue.test(next));
    const beforeName = isCapital(next === 'and' ? tokens[at + 2] : after);
    return at > 0 || cued || beforeName || POSSESSIVE.test(token);
  }
  if (isBrandSpelling(token) && (form !== 'first' || kind === 'coined')) return true;
  if (kind === 'coined' && COMPANY_NOUN.test(next)) return true;
  if (form === 'first' || !isTitleCase(token)) return false;
  if (kind === 'coined') return name.length >= SHORTEST_COINED_NAME;

  const standsAlone = at === 0 || (inSentenceCase && !isCapital(before));
  if (standsAlone && COMPANY_NOUN.test(next)) return kind === 'name' || form === 'full';
  if (form === 'short') return false;
  if (kind === 'name') return !endsLongerName && !/^(in|near|mr|mrs|ms)$/.test(previous);
  if (at === 0) return COMPANY_VERB.test(next) || POSSESSIVE.test(token);
  return standsAlone && !isCapital(after) && !/^(the|an?)$/.test(previous);
}

function companyAt(clause, start, end, findCompany) {
  const words = clause.words.slice(start, end);
  const spellings = [words.join(' ')];
  if (POSSESSIVE.test(clause.tokens[end - 1])) spellings.push(spellings[0].slice(0, -1));
  for (const name of spellings) {
    const company = findCompany(name);
    if (!company) continue;
    // "North American" is left when a trade is cut from a name, and names no company.
    const isMeant =
      words.length > 1
        ? company.form !== 'short' || name.split(' ').some((word) => kindOf(word) === 'coined')
        : meansCompany(clause, start, name, company.form);
    if (isMeant) return company;
  }
  return null;
}

/** The companies that `text` names. `findCompany(name)` gives `{ form, rics }` or nothing. */
export function* companiesIn(text, findCompany) {
  for (const line of text.split(CLAUSE_END)) {
    const tokens = tokensOf(line);
    const inSentenceCase = tokens.filter(isCapital).length < tokens.length / 2;
    const clause = { tokens, words: tokens.map(plain), inSentenceCase };
    for (let start = 0; start < tokens.length; start += 1) {
      if (!isCapital(tokens[start])) continue;
      for (let end = Math.min(start + MAX_NAME_WORDS, tokens.length); end > start; end -= 1) {
        const company = isCapital(tokens[end - 1]) && companyAt(clause, start, end, findCompany);
        if (!company) continue;
        yield company;
        start = end - 1;
        break;
      }
    }
  }
}
