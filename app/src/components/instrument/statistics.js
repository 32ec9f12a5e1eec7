import { formatCompact, formatPrice, groupDigits } from '@fmd/core/prices/format.js';
import { spreadInPips } from '@fmd/core/quotes/arithmetic.js';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const BOOK = ['Bid', 'Ask'];
const DAY = ['Open', 'Previous close'];

// For each asset class: the figures that stand side by side, then the ruled rows.
const BY_CLASS = {
  equity: [
    [...BOOK, 'Volume'],
    [...DAY, 'Average volume', 'Market value', 'P/E'],
  ],
  fixed_income: [
    [...BOOK, 'Yield'],
    ['Coupon', 'Maturity', ...DAY],
  ],
  fund: [[], ['NAV', 'NAV date', 'Previous NAV']],
  private_equity: [[], ['Last valuation', 'Valuation date', 'Previous valuation']],
  commodity: [
    [...BOOK, 'Volume'],
    ['Contract month', ...DAY, 'Average volume'],
  ],
  fx: [[...BOOK, 'Spread'], DAY],
  crypto: [
    [...BOOK, 'Volume'],
    [...DAY, 'Average volume'],
  ],
  rate: [[], DAY],
  index: [[], DAY],
};

/** Whether the price is a periodic valuation, which has no day's range. */
export const isValued = ({ assetClass }) =>
  assetClass === 'fund' || assetClass === 'private_equity';

const suffixed = (value, suffix) => (value == null ? null : `${value}${suffix}`);

/** A contract month may be free text, which is shown as it came. */
function written(text, pattern) {
  if (!text) return null;
  const date = parseISO(text);
  return /^\d{4}-\d\d/.test(text) && isValid(date) ? format(date, pattern) : text;
}

/** `{ columns, rows }` of `[label, text]` that suit the asset class. A missing figure is a dash or null. */
export function statisticsOf(instrument, quote, statistics) {
  const price = (field) => formatPrice(quote?.[field], instrument);
  const valuedOn = written(quote?.asOf?.slice(0, 10), 'd MMM yyyy');
  const { averageVolume, marketValue, valueCurrency, priceEarnings } = statistics ?? {};
  const figures = {
    Open: price('open'),
    'Previous close': price('previousClose'),
    Bid: price('bid'),
    Ask: price('ask'),
    Spread: suffixed(spreadInPips(quote?.bid, quote?.ask, instrument), ' pips'),
    Volume: formatCompact(quote?.volume),
    'Average volume': formatCompact(averageVolume),
    'Market value': marketValue ? `${formatCompact(marketValue, 2)} ${valueCurrency}` : null,
    'P/E': groupDigits(priceEarnings),
    Yield: instrument.quoteUnit === 'yield' ? price('last') : suffixed(quote?.yield, '%'),
    Coupon: suffixed(instrument.coupon, '%'),
    Maturity: written(instrument.maturity, 'd MMM yyyy'),
    NAV: price('last'),
    'NAV date': valuedOn,
    'Previous NAV': price('previousClose'),
    'Last valuation': price('last'),
    'Previous valuation': price('previousClose'),
    'Valuation date': valuedOn,
    'Contract month': written(instrument.contractMonth, 'MMM yyyy'),
  };
  const [columns, rows] = BY_CLASS[instrument.assetClass].map((labels) =>
    labels.map((label) => [label, figures[label]]),
  );
  return { columns, rows };
}
