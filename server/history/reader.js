import { MINUTE } from '@fmd/core/time.js';
import { DELAY } from '../market/index.js';
import { mergeBars, selectBars } from './bars.js';
import { adjustBars, unappliedSplits } from './splits.js';

/** One instrument's bars as one user may see them at this moment. */
export async function openReader({ store, clock }, market, instrument, user, { adjusted = true }) {
  const { ric, exchange } = instrument;
  const { db } = store;
  const book = market.bookFor(user);
  const delayed = book !== market.live;
  const now = clock.now();
  const horizon = delayed ? now - DELAY : now;
  const dayOf = (instant) => market.calendars.tradingDay(exchange, instant);
  const sessionAt = (instant) => market.calendars.session(exchange, instant);
  const quote = book.quote(ric);
  const tradedAt = quote?.last != null && !quote.dated ? Date.parse(quote.asOf) : null;
  const splits = adjusted ? await unappliedSplits(db, ric, dayOf(now)) : [];

  /** The first day whose stored bar may hold prices from inside the delay. */
  async function firstWithheldDay() {
    if (!delayed) return '9999';
    const live = market.live.quote(ric);
    const trading =
      (live && !live.dated && Date.parse(live.asOf) > horizon) ||
      (await market.minuteBars(ric, horizon - MINUTE, now, { delayed: false })).length > 0;
    if (!trading) return '9999';
    return sessionAt(horizon) === 'post' && sessionAt(now) === 'post' ? '9999' : dayOf(horizon);
  }

  /** The day in progress comes from the user's own book, which is ahead of the store. */
  function barInProgress() {
    if (tradedAt === null || sessionAt(tradedAt) !== 'open') return null;
    const { open, high, low, last, volume } = quote;
    return { time: dayOf(tradedAt), open, high, low, close: last, volume };
  }

  const withheld = await firstWithheldDay();
  const current = barInProgress();
  const storedDays = (from, to) =>
    selectBars(db, 'dailyBars', ric, from, to).where('time', '<', withheld);

  return {
    delayed,
    quote,
    dayOf,
    tradedAt,
    dayInProgress: current?.time,

    async lastDay() {
      const newestFirst = storedDays('0000', '9999').clearOrderBy().orderBy('time', 'desc');
      const stored = await newestFirst.limit(1).executeTakeFirst();
      return [stored?.time, current?.time].filter(Boolean).sort().at(-1) ?? null;
    },

    async lastInstant() {
      if (tradedAt !== null) return tradedAt;
      const imported = await selectBars(db, 'importedBars', ric, Number.MIN_SAFE_INTEGER, horizon)
        .clearOrderBy()
        .orderBy('time', 'desc')
        .limit(1)
        .executeTakeFirst();
      return imported?.time ?? horizon;
    },

    async daily(from, to) {
      const bars = await storedDays(from, to).execute();
      if (current && current.time >= (bars.at(-1)?.time ?? from) && current.time <= to) {
        const stored = bars.at(-1)?.time === current.time && bars.pop();
        const volume = current.volume ?? stored.volume ?? null;
        bars.push({ ...mergeBars(stored ? [stored, current] : [current]), volume });
      }
      return adjustBars(bars, splits, (day) => day);
    },

    /** Times are in milliseconds. A feed's bar outranks an imported one of the same minute. */
    async intraday(from, to) {
      const lastImported = Math.min(to, delayed ? horizon - MINUTE : to);
      const imported = await selectBars(db, 'importedBars', ric, from, lastImported).execute();
      const traded = await market.minuteBars(ric, from, to, { delayed });
      const byTime = new Map([...imported, ...traded].map((bar) => [bar.time, bar]));
      const bars = [...byTime.values()].sort((a, b) => a.time - b.time);
      return adjustBars(bars, splits, dayOf);
    },
  };
}
