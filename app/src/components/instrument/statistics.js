import { formatCompact, formatPrice, groupDigits } from '@fmd/core/prices/format.js';
import { spreadInPips } from '@fmd/core/quotes/arithmetic.js';
import { format, isValid, parseISO } from 'date-fns';

const BY_CLASS = {
  equity: ['Open', 'Previous close', 'Bid', 'Ask', 'Volume', 'Market value', 'P/E'],
  fixed_income: ['Yield', 'Coupon', 'Maturity', 'Bid', 'Ask', 'Previous close'],
  fund: ['NAV', 'NAV date', 'Previous NAV'],
  private_equity: ['Last valuation', 'Valuation date'],
  commodity: ['Contract month', 'Open', 'Previous close', 'Bid', 'Ask', 'Volume'],
  fx: ['Bid', 'Ask', 'Spread', 'Open', 'Previous close'],
  crypto: ['Open', 'Previous close', 'Bid', 'Ask', 'Volume'],
  rate: ['Open', 'Previous close'],
  index: ['Open', 'Previous close'],
};

const suffixed = (value, suffix) => (value == null ? null : `${value}${suffix}`);

/** A contract month may be free text, which is shown as it came. */
function written(text, pattern) {
  if (!text) return null;
  const date = parseISO(text);
  return /^\d{4}-\d\d/.test(text) && isValid(date) ? format(date, pattern) : text;
}

/** The `[label, text]` rows that suit the instrument's asset class. A missing figure is null. */
export function statisticRows(instrument, quote, statistics) {
  const price = (field) => formatPrice(quote?.[field], instrument);
  const valuedOn = written(quote?.asOf?.slice(0, 10), 'd MMM yyyy');
  const { marketValue, valueCurrency, priceEarnings } = statistics ?? {};
  const figures = {
    Open: price('open'),
    'Previous close': price('previousClose'),
    Bid: price('bid'),
    Ask: price('ask'),
    Spread: suffixed(spreadInPips(quote?.bid, quote?.ask, instrument), ' pips'),
    Volume: formatCompact(quote?.volume),
    'Market value': marketValue ? `${formatCompact(marketValue)} ${valueCurrency}` : null,
    'P/E': groupDigits(priceEarnings),
    Yield: suffixed(quote?.yield, '%'),
    Coupon: suffixed(instrument.coupon, '%'),
    Maturity: written(instrument.maturity, 'd MMM yyyy'),
    NAV: price('last'),
    'NAV date': valuedOn,
    'Previous NAV': price('previousClose'),
    'Last valuation': price('last'),
    'Valuation date': valuedOn,
    'Contract month': written(instrument.contractMonth, 'MMM yyyy'),
  };
  return BY_CLASS[instrument.assetClass].map((label) => [label, figures[label]]);
}
