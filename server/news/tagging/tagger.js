import { setImmediate } from 'node:timers/promises';
import { isRic, usTicker } from '@fmd/core/instruments.js';
import { inChunks } from '../../market/batch.js';
import { createListings } from './listings.js';
import { companiesIn } from './mentions.js';
import { kindOf } from './vocabulary.js';

const MAX_TAGS = 20;
const READ_CHARACTERS = 2000;
const SHORTEST_BARE_TICKER = 4;

const CASHTAG = /(?<![\w$])\$([A-Z]{1,6}(?:[.-][A-Z])?)\b/g;
const WITH_VENUE = /\b([A-Z][A-Za-z]{1,7}(?: American| Arca)?): ?([A-Z\d]{1,6}(?:[.-][A-Z])?)\b/g;
const SYMBOL = /(?<![\w./$])(?:[A-Z\d]{1,8}[a-z]?[./][A-Z]{1,3}|[A-Z]{2,6}=X?)(?![\w/])/g;
const BARE_TICKER = /(?<![\w./$-]|: ?)([A-Z]{2,5})(?![\w/-]|\.\w)( shares| stock)?/g;

// One ticker names different companies in different countries: BA is Boeing, and BAE in London.
const COUNTRIES = new Map(
  Object.entries({
    US: 'US NYSE NASDAQ AMEX OTC OTCQX OTCQB CBOE XNYS XNAS XASE ARCX BATS IEXG OTCM',
    CA: 'TSX TSXV CSE XTSE XTSX',
    GB: 'LSE LON AIM XLON',
    DE: 'XETRA ETR FRA XETR XFRA',
    FR: 'EPA XPAR',
    CH: 'SIX XSWX',
    AU: 'ASX XASX',
    HK: 'HKEX SEHK XHKG',
    IN: 'NSE BSE XNSE XBOM',
    JP: 'TYO XTKS XJPX',
  }).flatMap(([country, venues]) => venues.split(' ').map((venue) => [venue, country])),
);
const countryOf = (venue = '') => COUNTRIES.get(venue.split(' ')[0].toUpperCase());

/**
 * Finds the instruments that a story is about, by look-ups whose cost does not depend on how many
 * there are. Gives `tag(story)`, and `set(ric, instrument)` to follow a change.
 */
export function createTagger(instruments = []) {
  const listings = createListings();
  for (const instrument of instruments) listings.set(instrument.ric, instrument);

  function resolve(code, venue) {
    const country = countryOf(venue);
    const found = listings
      .withCode(listings.get(code) ? code : usTicker(code))
      .filter(({ exchange }) => !country || (countryOf(exchange) ?? country) === country);
    const isOneCompany = found.every(({ name }) => name === found[0].name);
    return isOneCompany ? found.map(({ ric }) => ric) : [];
  }

  /** A source's code, `AWG` or `XTSE:AWG`, is kept even if no instrument has it yet. */
  function fromSource(code) {
    if (listings.get(code)) return [code];
    const [, venue, symbol] = /^(?:([^:]+): ?)?(.*)$/.exec(code);
    const found = resolve(symbol, venue);
    if (found.length > 0) return found;
    return [listings.get(symbol) ? `${venue}:${symbol}` : symbol].filter(isRic);
  }

  function* fromText(text) {
    for (const [, ticker] of text.matchAll(CASHTAG)) yield* resolve(ticker);
    for (const [, venue, ticker] of text.matchAll(WITH_VENUE)) {
      if (countryOf(venue) && venue !== 'US') yield* resolve(ticker, venue);
    }
    for (const [symbol] of text.matchAll(SYMBOL)) if (listings.get(symbol)) yield symbol;
    for (const [, ticker, cue] of text.matchAll(BARE_TICKER)) {
      const isLikely = cue || ticker.length >= SHORTEST_BARE_TICKER;
      if (!isLikely || kindOf(ticker.toLowerCase()) !== 'coined') continue;
      yield* resolve(ticker).filter((ric) => listings.get(ric).assetClass === 'equity');
    }
    for (const { rics } of companiesIn(text, listings.findCompany)) yield* rics;
  }

  function tag({ headline, body, rics }) {
    const given = rics.flatMap(fromSource);
    const text = [headline, body?.slice(0, READ_CHARACTERS) ?? ''];
    const found = new Set([...given, ...text.flatMap((part) => [...fromText(part)])]);
    return [...found].slice(0, Math.max(MAX_TAGS, given.length));
  }

  return { tag, set: listings.set };
}

/** A tagger of the stored instruments, built in slices so that the server keeps answering. */
export async function loadTagger(db) {
  const tagger = createTagger();
  const columns = ['ric', 'name', 'assetClass', 'currency', 'exchange', 'companyId'];
  for (const chunk of inChunks(await db.selectFrom('instruments').select(columns).execute())) {
    for (const instrument of chunk) tagger.set(instrument.ric, instrument);
    await setImmediate();
  }
  return tagger;
}
