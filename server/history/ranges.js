import { DAY, HOUR, toInstant, toUtcDay } from '@fmd/core/time.js';
import { thinBars } from './bars.js';

const MOST_BARS = 300;
const DAYS_BACK = { '1D': 0, '1W': 6, '1M': 31, '1Y': 365, '5Y': 1826 };
export const RANGES = Object.keys(DAYS_BACK);

export const daysBefore = (day, count) => toUtcDay(Date.parse(day) - count * DAY);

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

/**
 * A chart's bars, and the `baseline` that its change is measured from. A range ends at the latest
 * bar rather than today, so that a weekend or an old file still draws. `asOf` is the time of the
 * quote that the last bar follows, if it follows one.
 */
export async function readRange(reader, range) {
  const lastDay = await reader.lastDay();
  const back = DAYS_BACK[range];
  const days = lastDay ? await reader.daily(daysBefore(lastDay, back), lastDay) : [];

  if (range === '1D' || range === '1W') {
    const to = reader.dayOf(await reader.lastInstant());
    const bars = to < lastDay ? [] : await intradayOfDays(reader, daysBefore(to, back), to);
    const firstDay = bars.length > 0 && reader.dayOf(bars[0].time);
    const whole = firstDay && (range === '1D' || !(days[0]?.time < firstDay));
    if (whole) {
      const baseline = range === '1D' ? reader.quote?.previousClose : bars[0].close;
      const thinned = withInstants(thinBars(bars, MOST_BARS));
      return { intraday: true, bars: thinned, baseline, asOf: toInstant(reader.tradedAt) };
    }
  }
  const baseline = range === '1D' ? reader.quote?.previousClose : days[0]?.close;
  const asOf = reader.dayInProgress === lastDay ? toInstant(reader.tradedAt) : null;
  return { intraday: false, bars: thinBars(days, MOST_BARS), baseline, asOf };
}
