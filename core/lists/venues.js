import { usTicker } from '../instruments.js';

// `US` is a US listing whose venue is not known.
const US = ['XNYS', 'XNAS', 'XASE', 'ARCX', 'BATS', 'IEXG', 'XCBO', 'US'];

/** TradingView's exchange prefixes: the venues that each means, and its symbols' usual endings. */
const PREFIXES = new Map(
  Object.entries({
    // A US ticker is the same security on every US exchange.
    NYSE: { venues: US, endings: ['.N'] },
    NASDAQ: { venues: US, endings: ['.O', '.OQ'] },
    AMEX: { venues: US, endings: ['.A', '.P'] },
    CBOE: { venues: US, endings: ['.Z'] },
    BATS: { venues: US, endings: ['.Z'] },
    OTC: { venues: ['OTCM', 'US'], endings: ['.PK'] },
    LSE: { venues: ['XLON'], endings: ['.L'] },
    XETR: { venues: ['XETR'], endings: ['.DE'] },
    FWB: { venues: ['XFRA'], endings: ['.F'] },
    EURONEXT: { venues: ['XPAR', 'XAMS', 'XBRU', 'XLIS'], endings: ['.PA', '.AS', '.BR', '.LS'] },
    SIX: { venues: ['XSWX'], endings: ['.S', '.SW'] },
    MIL: { venues: ['XMIL'], endings: ['.MI'] },
    TSX: { venues: ['XTSE'], endings: ['.TO'] },
    TSE: { venues: ['XTKS', 'XJPX'], endings: ['.T'] },
    HKEX: { venues: ['XHKG'], endings: ['.HK'] },
    ASX: { venues: ['XASX'], endings: ['.AX'] },
    NSE: { venues: ['XNSE'], endings: ['.NS'] },
    HOSE: { venues: ['XSTC'], endings: ['.HM'] },
  }),
);

// A pair has no home exchange, so its prefix names a broker: OANDA:EURUSD, BINANCE:BTCUSD.
const isPair = ({ ric, assetClass }) =>
  assetClass === 'fx' || (assetClass === 'crypto' && ric.includes('/'));

/**
 * The instrument that a symbol from another product means, or null. `lookUp` finds one by its
 * spelling. The same ticker on another exchange is another company, so a prefix must agree.
 */
export function findListing(symbol, lookUp) {
  const colon = symbol.indexOf(':');
  const whole = lookUp(symbol);
  if (whole || colon < 0) return whole ?? lookUp(usTicker(symbol)) ?? null;

  const [prefix, bare] = [symbol.slice(0, colon).toUpperCase(), symbol.slice(colon + 1)];
  const known = PREFIXES.get(prefix);
  const { venues, endings } = known ?? { venues: [prefix], endings: [] };
  const fits = (instrument) =>
    instrument && (venues.includes(instrument.exchange) || (!known && isPair(instrument)));
  const spellings = [bare, usTicker(bare), ...endings.map((ending) => bare + ending)];
  const found = new Set(spellings.map((spelling) => lookUp(spelling)).filter(fits));
  return found.size === 1 ? [...found][0] : null;
}
