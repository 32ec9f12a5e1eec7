import { Decimal, compareDecimals } from '@fmd/core/decimal.js';
import { MINUTE } from '@fmd/core/time.js';
import { higher, lower } from './quote-state.js';

/** A tick's volume is the day's total, so a minute's is the growth of that total. */
function toMinuteBar({ time, open, high, low, close, volumeBefore, volumeAfter }) {
  const known = volumeAfter !== null && compareDecimals(volumeAfter, volumeBefore) >= 0;
  const volume = known ? new Decimal(volumeAfter).minus(volumeBefore).toFixed() : null;
  return { time, open, high, low, close, volume };
}

function beginMinute({ bar, state }, time, price) {
  // On joining in mid-day, the total so far is not this minute's.
  const newDay = bar && bar.day !== state.day;
  const total = newDay ? '0' : (bar?.volumeAfter ?? state.volume);
  const range = { open: price, high: price, low: price, close: price };
  return { time, day: state.day, ...range, volumeBefore: total, volumeAfter: null, seq: 0 };
}

/**
 * Builds minute and daily bars from the live book's prices, and holds them until they are saved.
 * A bar's `seq` says when it last changed, and is 0 once it is no longer held.
 */
export function createBars() {
  const minutesOf = new Map();
  const days = new Map();

  function recordMinute(entry, price, seq) {
    const { asOf, volume } = entry.state;
    const time = Math.floor(asOf / MINUTE) * MINUTE;
    if (entry.bar?.time !== time) entry.bar = beginMinute(entry, time, price);
    const { bar } = entry;
    if (bar.seq === 0) minutesOf.set(entry, [...(minutesOf.get(entry) ?? []), bar]);
    bar.seq = seq;
    bar.high = higher(bar.high, price);
    bar.low = lower(bar.low, price);
    bar.close = price;
    bar.volumeBefore ??= volume;
    bar.volumeAfter = volume;
  }

  /** `endsAt` is when the session that is trading ends. */
  function recordDay(entry, endsAt, seq) {
    const { day, open, high, low, close, volume } = entry.state;
    if (entry.dayBar?.time !== day || entry.dayBar.seq === 0) {
      entry.dayBar = { time: day, open, high, low, close, volume, endsAt, seq };
      days.set(entry.dayBar, entry);
    }
    const bar = entry.dayBar;
    bar.open = open;
    bar.high = high;
    bar.low = low;
    bar.close = close;
    bar.volume = volume;
    bar.endsAt = endsAt;
    bar.seq = seq;
  }

  return {
    recordMinute,
    recordDay,
    heldMinutes: (entry) => minutesOf.get(entry)?.map(toMinuteBar) ?? [],

    minuteRows: () =>
      [...minutesOf].flatMap(([{ ric }, bars]) =>
        bars.map((bar) => ({ ric, ...toMinuteBar(bar) })),
      ),

    /** The daily bars whose session had ended by `endedBy`. */
    dayRows(endedBy = Infinity) {
      const rows = [];
      days.forEach(({ ric }, { time, open, high, low, close, volume, endsAt }) => {
        if (endsAt <= endedBy) rows.push({ ric, time, open, high, low, close, volume });
      });
      return rows;
    },

    /** These two let go of the bars that have not changed since `seq`. */
    dropMinutes(seq) {
      for (const [entry, bars] of minutesOf) {
        for (const bar of bars) if (bar.seq < seq) bar.seq = 0;
        const kept = bars.filter((bar) => bar.seq > 0);
        if (kept.length > 0) minutesOf.set(entry, kept);
        else minutesOf.delete(entry);
      }
    },

    dropDays(seq, endedBy = Infinity) {
      for (const bar of days.keys()) {
        if (bar.seq >= seq || bar.endsAt > endedBy) continue;
        bar.seq = 0;
        days.delete(bar);
      }
    },
  };
}
