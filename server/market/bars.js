import { Decimal, compareDecimals } from '@fmd/core/decimal.js';
import { MINUTE } from '@fmd/core/time.js';
import { higher, lower } from './quote-state.js';

/** A tick's volume is the day's total, so a minute's is the growth of that total. */
function minuteRow({ volumeBefore, volumeAfter, ...bar }, ric) {
  const known = volumeAfter !== null && compareDecimals(volumeAfter, volumeBefore) >= 0;
  const volume = known ? new Decimal(volumeAfter).minus(volumeBefore).toFixed() : null;
  return { ...bar, ric, volume };
}

/** Builds minute and daily bars from the live book's prices, and holds them until they are saved. */
export function createBars() {
  const minutes = new Map();
  const days = new Map();

  return {
    record(entry, volumeBefore, regular) {
      const { asOf, day, last, open, high, low, close, volume } = entry.state;
      const time = asOf - (asOf % MINUTE);
      if (entry.bar?.time !== time) {
        // On joining in mid-day, the total so far is not this minute's.
        const before = volumeBefore ?? (entry.bar ? '0' : (volume ?? '0'));
        entry.bar = {
          time,
          open: last,
          high: last,
          low: last,
          close: last,
          volumeBefore: before,
          volumeAfter: null,
        };
      }
      const { bar } = entry;
      bar.high = higher(bar.high, last);
      bar.low = lower(bar.low, last);
      bar.close = last;
      bar.volumeAfter = volume;
      minutes.set(bar, entry);
      if (!regular) return;
      if (!days.has(day)) days.set(day, new Map());
      days.get(day).set(entry, { time: day, open, high, low, close, volume });
    },

    /** Takes the unsaved bars as rows. */
    drain() {
      const minuteBars = [...minutes].map(([bar, { ric }]) => minuteRow(bar, ric));
      const dailyBars = [...days.values()].flatMap((bars) =>
        [...bars].map(([{ ric }, bar]) => ({ ...bar, ric })),
      );
      minutes.clear();
      days.clear();
      return { minuteBars, dailyBars };
    },
  };
}
