import { namesOf } from './company-names.js';

const FORMS = ['household', 'full', 'short', 'first'];
const OVER_THE_COUNTER = 'OTCM';
// Preferred shares, warrants, units and rights, in the spelling of `usTicker`.
const DERIVED_SECURITY = /\.(P[A-Z]?|W|U|R)$/;
const SHARE_CLASS = /^\.?[ABCKL]$/;

const tickerOf = (ric) => ric.replace(/\.[A-Z]+$/, '');

function abbreviates(ticker, name) {
  let from = 0;
  return [...ticker.slice(0, 4)].every((letter) => (from = name.indexOf(letter, from) + 1) > 0);
}

/** Lowest for a company's ordinary shares. Lists do not say which ticker that is. */
const remoteness = ({ ric, name, exchange }) =>
  1000 * (exchange === OVER_THE_COUNTER) +
  100 * DERIVED_SECURITY.test(ric) +
  50 * !abbreviates(tickerOf(ric), name.toUpperCase()) +
  tickerOf(ric).length;

/** The main listing in each currency, with its other share classes: GOOG and GOOGL. */
function ordinaryShares(listings) {
  const sorted = listings.toSorted((a, b) => remoteness(a) - remoteness(b));
  return sorted
    .filter(({ ric, currency }) => {
      const main = sorted.find((listing) => listing.currency === currency).ric;
      const stem = tickerOf(main);
      return ric === main || (ric.startsWith(stem) && SHARE_CLASS.test(ric.slice(stem.length)));
    })
    .map(({ ric }) => ric);
}

/** The one company that these entries stand for, if they agree. */
function soleCompany(entries) {
  const form = FORMS.find((surest) => entries.some((entry) => entry.form === surest));
  const surest = entries.filter((entry) => entry.form === form);
  const listed = surest.filter(({ instrument }) => instrument.exchange !== OVER_THE_COUNTER);
  const rivals = listed.length > 0 ? listed : surest;
  if (rivals.some(({ fullName }) => fullName !== rivals[0].fullName)) return null;
  // "Graham Corp" and "Graham Holdings" have one full name, and are two companies.
  const issuers = new Set(rivals.map(({ instrument }) => instrument.companyId).filter(Boolean));
  if (issuers.size > 1) return null;
  return { form, rics: ordinaryShares(rivals.map(({ instrument }) => instrument)) };
}

/** Instruments by symbol, by ticker and by company name, changed one instrument at a time. */
export function createListings() {
  const byRic = new Map();
  const byTicker = new Map();
  const byName = new Map();
  const companies = new Map();

  function* placesOf(instrument) {
    if (instrument?.assetClass !== 'equity') return;
    yield [byTicker, tickerOf(instrument.ric), { instrument }];
    const names = namesOf(instrument.name);
    const [fullName] = names.find(([, form]) => form === 'full') ?? names[0] ?? [];
    for (const [name, form] of names) yield [byName, name, { instrument, form, fullName }];
  }

  return {
    /** Without an `instrument`, the symbol is removed. */
    set(ric, instrument) {
      for (const [index, key] of placesOf(byRic.get(ric))) index.get(key).delete(ric);
      for (const [index, key, entry] of placesOf(instrument)) {
        index.set(key, (index.get(key) ?? new Map()).set(ric, entry));
      }
      if (instrument) byRic.set(ric, instrument);
      else byRic.delete(ric);
      if (companies.size > 0) companies.clear();
    },

    get: (ric) => byRic.get(ric),

    /** The instruments that `code` may mean: `ALL` is `ALL` itself, or `ALL.N` and `ALL.L`. */
    withCode: (code) =>
      byRic.has(code)
        ? [byRic.get(code)]
        : [...(byTicker.get(code)?.values() ?? [])].map(({ instrument }) => instrument),

    findCompany(name) {
      if (!byName.get(name)?.size) return null;
      if (!companies.has(name)) companies.set(name, soleCompany([...byName.get(name).values()]));
      return companies.get(name);
    },
  };
}
