import { MINUTE } from '@fmd/core/time.js';
import { isValued } from '../market/quote-state.js';
import { mergeBars, newestFirst, selectBars } from './bars.js';
import { openShareBase } from './share-base.js';

const AS_STORED = { splits: [], daily: (bar) => bar, imported: (bar) => bar, traded: (bar) => bar };
const NO_DAY = '9999';

/**
 * One instrument's bars as one user may see them at this moment. `splits` says which are allowed
 * for: 'all', those 'recorded' as corporate actions, or 'none'.
 */
export async function openReader({ store, clock }, market, instrument, user, splits) {
  const { ric, exchange } = instrument;
  const { db } = store;
  const book = market.bookFor(user);
  const delayed = book !== market.live;
  const now = clock.now();
  const horizon = now - book.delay;
  const venue = market.calendars.venue(exchange);
  const dayOf = (instant) => venue.at(instant).day;
  // The closing trade is stamped with the very instant of the close.
  const inSession = (instant) => [instant, instant - 1].some((at) => venue.at(at).state === 'open');
  const today = dayOf(horizon);
  const quote = book.quote(ric);
  const tradedAt = quote?.last != null && !quote.dated ? Date.parse(quote.asOf) : null;
  const regularClose = book.entries.get(ric)?.state.close;
  const shareBase =
    splits === 'none'
      ? AS_STORED
      : await openShareBase(db, ric, venue, { today, marked: splits === 'all' });

  /** The first day whose stored bar may hold a price from inside the delay. */
  async function firstWithheldDay() {
    if (!delayed) return NO_DAY;
    const live = market.live.quote(ric);
    if (live?.dated) return Date.parse(live.asOf) > horizon ? live.asOf.slice(0, 10) : NO_DAY;
    const minutes = await market.minuteBars(ric, horizon - MINUTE, now, { delayed: false });
    const first = minutes.find(({ time }) => inSession(time));
    return first ? dayOf(first.time) : NO_DAY;
  }

  /** The day in progress comes from the user's own book, which is ahead of the store. */
  function barInProgress(withheld) {
    if (tradedAt === null) return null;
    const { open, high, low, last, volume } = quote;
    const time = dayOf(tradedAt);
    if (inSession(tradedAt)) return { time, open, high, low, close: last, volume };
    // After a trade outside regular hours the stored bar serves, unless it is withheld.
    const close = time === withheld ? regularClose : null;
    return close && { time, open, high, low, close, volume };
  }

  const withheld = await firstWithheldDay();
  const current = barInProgress(withheld);
  const storedDays = (from, to) =>
    selectBars(db, 'dailyBars', ric, from, to).where('time', '<', withheld);
  const importedUntil = (from, to) =>
    selectBars(db, 'importedBars', ric, from, delayed ? Math.min(to, horizon - MINUTE) : to);
  const newest = (query) => newestFirst(query).limit(1).executeTakeFirst();

  return {
    delayed,
    quote,
    today,
    dayOf,
    tradedAt,
    valued: isValued(instrument),
    neverCloses: venue.neverCloses,
    splits: shareBase.splits,
    dayInProgress: current && inSession(tradedAt) ? current.time : undefined,

    isFinished: (day) => day < today || (day === today && horizon > venue.closeOf(day)),

    async lastDay() {
      const stored = await newest(storedDays('0000', NO_DAY));
      return [stored?.time, current?.time].filter(Boolean).sort().at(-1) ?? null;
    },

    async lastInstant() {
      if (tradedAt !== null) return tradedAt;
      return (await newest(importedUntil(Number.MIN_SAFE_INTEGER, now)))?.time ?? horizon;
    },

    async closeBefore(day, earliest) {
      const bar = await newest(storedDays(earliest, day).where('time', '<', day));
      return bar ? shareBase.daily(bar).close : null;
    },

    async daily(from, to) {
      const bars = (await storedDays(from, to).execute()).map(shareBase.daily);
      if (!current || current.time < (bars.at(-1)?.time ?? from) || current.time > to) return bars;
      const stored = bars.at(-1)?.time === current.time ? bars.pop() : null;
      // A quote that has rolled into a later day is on that day's share base, as the stored bar is.
      const parts = [stored, current.time < today && stored ? null : current].filter(Boolean);
      return [...bars, { ...mergeBars(parts), volume: parts.at(-1).volume ?? parts[0].volume }];
    },

    /** The stored bar of a delayed quote's minute holds later prices until that minute ends. */
    withheldMinute() {
      if (!delayed || tradedAt === null) return null;
      const time = Math.floor(tradedAt / MINUTE) * MINUTE;
      if (time <= horizon - MINUTE) return null;
      return { time, open: null, high: null, low: null, close: quote.last, volume: null };
    },

    /** Times are in milliseconds. A feed's bar outranks an imported one of the same minute. */
    async intraday(from, to) {
      const imported = (await importedUntil(from, to).execute()).map(shareBase.imported);
      const traded = (await market.minuteBars(ric, from, to, { delayed })).map(shareBase.traded);
      const byTime = new Map([...imported, ...traded].map((bar) => [bar.time, bar]));
      return [...byTime.values()].sort((a, b) => a.time - b.time);
    },
  };
}
