import { Decimal } from '@fmd/core/decimal.js';
import { mergeBars } from './bars.js';
import { daysBefore } from './ranges.js';

const UNKNOWN = { marketValue: null, valueCurrency: null, priceEarnings: null };

export async function yearRange(reader) {
  const lastDay = await reader.lastDay();
  if (!lastDay) return { yearLow: null, yearHigh: null };
  const { low, high } = mergeBars(await reader.daily(daysBefore(lastDay, 364), lastDay));
  return { yearLow: low, yearHigh: high };
}

/** Market value and P/E, or nulls wherever shares, price and earnings are not on one footing. */
export async function valuation(companies, instrument, last) {
  const { assetClass, companyId, currency } = instrument;
  if (assetClass !== 'equity' || !companyId || last == null) return UNKNOWN;
  const facts = await companies.fundamentals(companyId);
  const pence = currency === 'GBX';
  const valueCurrency = pence ? 'GBP' : currency;
  if (!facts?.sharesOutstanding || facts.currency !== valueCurrency) {
    return UNKNOWN;
  }

  const value = new Decimal(facts.sharesOutstanding).times(last).div(pence ? 100 : 1);
  const earns = Number(facts.trailingNetIncome) > 0;
  return {
    marketValue: value.toFixed(0),
    valueCurrency,
    priceEarnings: earns ? value.div(facts.trailingNetIncome).toFixed(2) : null,
  };
}
