import { addDays, HOUR, toInstant } from '@fmd/core/time.js';
import { thinBars } from './bars.js';

const MOST_BARS = 300;
const LONGEST_CLOSURE_DAYS = 5;
const DAYS_BACK = { '1D': 0, '1W': 6, '1M': 31, '1Y': 365, '5Y': 1826 };
export const RANGES = Object.keys(DAYS_BACK);

/** The intraday bars of the trading days `from` to `to`, wherever on earth those days begin. */
export async function intradayOfDays(reader, from, to) {
  const bars = await reader.intraday(Date.parse(from) - 14 * HOUR, Date.parse(to) + 36 * HOUR);
  const first = bars.findIndex(({ time }) => reader.dayOf(time) >= from);
  const last = bars.findLastIndex(({ time }) => reader.dayOf(time) <= to);
  return first < 0 ? [] : bars.slice(first, last + 1);
}

export const withInstants = (bars) =>
  bars.map(({ time, open, high, low, close, volume }) => ({
    time: toInstant(time),
    open,
    high,
    low,
    close,
    volume,
  }));

/** The places of the bars that open a trading day, the first bar aside. */
const sessionStarts = (reader, bars) =>
  [...bars.keys()].filter(
    (place) => place > 0 && reader.dayOf(bars[place].time) !== reader.dayOf(bars[place - 1].time),
  );

/** The quote's own, until it rolls into a day on which nothing has traded yet. */
async function previousClose(reader, day) {
  const { quote, today } = reader;
  const quoted = quote && !quote.dated && day >= today ? quote.previousClose : null;
  // A close from an old file is not the close before a day that a feed has priced.
  const earliest = quote?.dated ? '0000' : addDays(day, -LONGEST_CLOSURE_DAYS);
  return quoted ?? reader.closeBefore(day, earliest);
}

/** Null where intraday bars do not reach across the range, so that daily ones must. */
async function intradayChart(reader, range, days) {
  const to = reader.dayOf(await reader.lastInstant());
  if (to < days.at(-1)?.time) return null;
  const from = addDays(to, -DAYS_BACK[range]);
  const all = await intradayOfDays(reader, from, to);
  const latest = reader.withheldMinute();
  if (latest) all.push(latest);
  // In the pre-market `days` end a day earlier, and so begin before the range does.
  const firstDay = days.find(({ time }) => time >= from)?.time;
  if (all.length === 0 || firstDay < reader.dayOf(all[0].time)) return null;
  const bars = thinBars(all, MOST_BARS, sessionStarts(reader, all));
  return {
    intraday: true,
    bars: withInstants(bars),
    breaks: reader.neverCloses ? [] : sessionStarts(reader, bars),
    baseline: range === '1D' ? await previousClose(reader, to) : bars[0].close,
    asOf: toInstant(reader.tradedAt),
  };
}

/**
 * A chart's bars, and the `baseline` that its change is measured from. A range ends at the latest
 * bar rather than today, so that a weekend or an old file still draws. `asOf` is the time of the
 * quote that the last bar follows, if it follows one.
 */
export async function readRange(reader, range) {
  const lastDay = await reader.lastDay();
  const days = lastDay ? await reader.daily(addDays(lastDay, -DAYS_BACK[range]), lastDay) : [];
  const intraday =
    ['1D', '1W'].includes(range) && !reader.valued && (await intradayChart(reader, range, days));
  if (intraday) return intraday;
  const baseline =
    range === '1D' && lastDay ? await previousClose(reader, lastDay) : days[0]?.close;
  return {
    intraday: false,
    bars: thinBars(days, MOST_BARS),
    breaks: [],
    baseline: baseline ?? null,
    asOf: reader.dayInProgress === lastDay ? toInstant(reader.tradedAt) : null,
  };
}
