import { Decimal, toPlaces } from '@fmd/core/decimal.js';
import { addDays, daysBetween } from '@fmd/core/time.js';
import { mergeBars } from './bars.js';
import { sharesAfter } from './splits.js';

const UNKNOWN = { marketValue: null, valueCurrency: null, priceEarnings: null };
const AVERAGED_DAYS = 30;
// An annual filer's newest figures may be a year and a half old. Older ones are another company's.
const OLDEST_FIGURES_DAYS = 550;

function averageVolume(bars) {
  const volumes = bars.map(({ volume }) => volume).filter((volume) => volume != null);
  return volumes.length ? toPlaces(Decimal.sum(...volumes).div(volumes.length), 0) : null;
}

/** Market value and P/E, or nulls wherever shares, price and earnings are not on one footing. */
function valuation(instrument, facts, { price, day, splits }) {
  const pence = instrument.currency === 'GBX';
  const valueCurrency = pence ? 'GBP' : instrument.currency;
  if (!facts?.commonShares.includes(instrument.ric) || facts.currency !== valueCurrency) {
    return UNKNOWN;
  }
  if (Math.abs(daysBetween(facts.asOf, day)) > OLDEST_FIGURES_DAYS) return UNKNOWN;

  const since = splits.filter((split) => split.day > facts.shareBaseDay);
  const value = new Decimal(sharesAfter(facts.reportedShares, since))
    .times(price)
    .div(pence ? 100 : 1);
  const earns = Number(facts.trailingNetIncome) > 0;
  return {
    marketValue: value.toFixed(0),
    valueCurrency,
    priceEarnings: earns ? value.div(facts.trailingNetIncome).toFixed(2) : null,
  };
}

export async function readStatistics(reader, instrument, companies) {
  const { quote, splits, today } = reader;
  const lastDay = await reader.lastDay();
  const year = lastDay ? await reader.daily(addDays(lastDay, -364), lastDay) : [];
  const { low = null, high = null } = year.length ? mergeBars(year) : {};
  // An imported close may be from before a split. Its bar has been brought to today's share base.
  const [price, day] = quote?.dated ? [year.at(-1)?.close, lastDay] : [quote?.last, today];
  const valued = instrument.assetClass === 'equity' && instrument.companyId && price != null;
  const facts = valued ? await companies.fundamentals(instrument.companyId) : null;
  const finished = year.filter(({ time }) => reader.isFinished(time));
  return {
    yearLow: low,
    yearHigh: high,
    averageVolume: averageVolume(finished.slice(-AVERAGED_DAYS)),
    ...valuation(instrument, facts, { price, day, splits }),
  };
}
