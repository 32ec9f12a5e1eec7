import { Decimal } from '@fmd/core/decimal.js';
import { DAY, HOUR, toUtcDay } from '@fmd/core/time.js';
import { readStamp, stampText } from '../../importing/dates.js';
import { createLocalTime } from '../../importing/local-time.js';
import { isMissing, readNumber } from '../../importing/numbers.js';
import { isRagged } from '../../importing/table.js';
import { FIGURES, PRICES } from '../bars.js';

const MAY_BE_ZERO = ['rate', 'commodity', 'fixed_income'];
const isZero = (price) => price !== null && Number(price) === 0;

/** New shares for each old one, from `5`, `0.1` or `3:2`. Sites write 0 or 1 on other days. */
function readSplit(text, decimalMark) {
  if (isMissing(text)) return null;
  const [after, before = '1'] = text
    .split(/[:/]|-?for-?/)
    .map((part) => readNumber(part, decimalMark));
  const real = Number(after) > 0 && Number(before) > 0 && !new Decimal(after).equals(before);
  return real ? { sharesBefore: before, sharesAfter: after } : null;
}

/** Whether an instant is a full hour from 21:00 UTC, when FX, futures and Sydney open. */
export const isEveningOpening = (instant) => instant % DAY >= 21 * HOUR && instant % HOUR === 0;

/** Gives `readBar(row)`: `{ bar }`, for a daily one also `split` and `adjustedClose`, or `{ problem }`. */
export function createBarReader(survey, { venue, assetClass, tz, now }) {
  const { dateOrder, decimalMark, intraday, localTime, withSeconds, countsTicks } = survey;
  const zeroIsMissing = !MAY_BE_ZERO.includes(assetClass);
  const latest = intraday ? now : toUtcDay(now + DAY);
  const dayZone = tz ? localTime : createLocalTime(venue.timeZone);
  const opensEvenings = survey.opensOnSunday && !tz && !venue.at(0).certain;

  /** Charting sites time a daily bar at its session's opening, which may be the evening before. */
  function tradingDayOf(stamp) {
    if (!stamp.clock || stamp.offset === null) return stamp.day;
    const instant = localTime.instantOf(stamp);
    if (opensEvenings && isEveningOpening(instant)) return toUtcDay(instant + DAY);
    const { state, day } = venue.at(instant);
    if (!venue.neverCloses && state === 'open') return day;
    return stamp.offset === 0 ? dayZone.dayOf(instant) : stamp.day;
  }

  return function readBar(row) {
    if (isRagged(row)) return { problem: 'The cells do not match the header.' };
    const { values } = row;
    const stamp = readStamp(stampText(values, withSeconds), dateOrder);
    if (!stamp) return { problem: 'The date cannot be read.' };
    const time = intraday ? localTime.instantOf(stamp) : tradingDayOf(stamp);
    if (time === null) return { problem: 'The clocks skipped this time.' };
    if (time > latest) return { problem: 'The date is in the future.' };
    if (isMissing(values.close)) return { problem: 'There is no close.' };

    const bar = { time, open: null, high: null, low: null, close: null, volume: null };
    for (const field of FIGURES) {
      const text = countsTicks && field === 'volume' ? values.tickVolume : values[field];
      bar[field] = readNumber(text, decimalMark);
      if (bar[field] === null && !isMissing(text)) {
        return { problem: `The ${field} "${text.slice(0, 40)}" is not a number.` };
      }
    }
    if (bar.volume?.startsWith('-')) return { problem: 'The volume is negative.' };
    // Sites write 0 for a price that they lack, which would become the 52-week low.
    for (const field of PRICES) if (zeroIsMissing && isZero(bar[field])) bar[field] = null;
    if (bar.close === null) return { problem: 'The close is 0. For a rate, give --asset-class.' };
    if (intraday) return { bar };
    const adjustedClose = readNumber(values.adjustedClose, decimalMark);
    return { bar, adjustedClose, split: readSplit(values.split, decimalMark) };
  };
}
