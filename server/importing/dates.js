import { DAY, toInstant } from '@fmd/core/time.js';

const MONTHS = [
  'jan ene gen',
  'feb fev',
  'mar mrz maart mrt',
  'apr avr abr',
  'may mai mag mei',
  'jun juin giu',
  'jul juil lug',
  'aug aou ago',
  'sep set',
  'oct okt ott out',
  'nov',
  'dec dez dic',
].map((names) => names.split(' '));

const CLOCK =
  /(?:T|,?\s+|^)(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)?\s?([ap]\.?m\.?)? ?(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;
const COMPACT_CLOCK = /^((?:19|20)\d{6})[ T]?(\d\d)(\d\d)(\d\d)?(Z?)$/;
const FULL_STAMP = /^\d{9}|\d[-./]\d.*:/;
const WEEKDAY = /^(?:mo|tu|we|th|fr|sa|su)[a-z]*\.?,? /i;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const YEAR_LAST = /^(\d\d?)([-./])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;
const two = (number) => String(number).padStart(2, '0');

function toDay(yearText, month, day) {
  const short = Number(yearText);
  const year = yearText.length === 2 ? short + (short < 50 ? 2000 : 1900) : short;
  const date = new Date(Date.UTC(year, month - 1, day));
  const real = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return real && year >= 1700 ? `${year}-${two(month)}-${two(day)}` : null;
}

function monthNamed(word) {
  const bare = word.normalize('NFD').toLowerCase().replace(/\W/g, '');
  return MONTHS.findIndex((names) => names.some((name) => bare.startsWith(name))) + 1;
}

function readDayInWords(text) {
  const words = text.replace(/(?<=\d)(st|nd|rd|th|er)\b| de\b/gi, '');
  let parts = /^(\d\d?)[-./ ]*(\p{L}+)[-./, ]*(\d{4}|\d\d)$/u.exec(words);
  if (parts) return toDay(parts[3], monthNamed(parts[2]), +parts[1]);
  parts = /^(\p{L}+)[-./ ]+(\d\d?)[-/, ]+(\d{4}|\d\d)$/u.exec(words);
  if (parts) return toDay(parts[3], monthNamed(parts[1]), +parts[2]);
  parts = /^(\d{4})[-./ ](\p{L}+)[-./ ](\d\d?)$/u.exec(words);
  return parts && toDay(parts[1], monthNamed(parts[2]), +parts[3]);
}

function parseCalendarDay(written, order) {
  const text = written.replace(WEEKDAY, '');
  let parts = /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (parts) return toDay(parts[1], +parts[2], +parts[3]);
  if ((parts = YEAR_LAST.exec(text))?.[0] !== text) return readDayInWords(text);
  const [, first, , second, year] = parts;
  const settled = order ?? dateOrderOf(text);
  if (settled === 'either') return null;
  return settled === 'mdy' ? toDay(year, +first, +second) : toDay(year, +second, +first);
}

// An intraday file names the same day a thousand times running.
let recent = {};
function readCalendarDay(text, order) {
  if (recent.text !== text || recent.order !== order) {
    recent = { text, order, day: parseCalendarDay(text.normalize('NFKC'), order) };
  }
  return recent.day;
}

/** Rewrites the dates that are written as bare numbers, and leaves any other text as it is. */
function spellOut(text) {
  const compact = COMPACT_CLOCK.exec(text);
  if (compact) {
    const [, day, hours, minutes, seconds = '00', utc] = compact;
    return `${day} ${hours}:${minutes}:${seconds}${utc}`;
  }
  // A spreadsheet counts days. These are the years 1954 to 2064.
  if (/^[2-5]\d{4}(\.\d+)?$/.test(text)) {
    const written = toInstant(SPREADSHEET_EPOCH + Math.round((text * DAY) / 1000) * 1000);
    return written.slice(0, text.includes('.') ? 19 : 10);
  }
  // Unix time, from seconds to nanoseconds.
  const [, seconds, finer] = /^(\d{9,10}?)((?:\d{3}){0,3})(?:\.0+)?$/.exec(text) ?? [];
  return seconds ? toInstant(seconds * 1000 + Number(finer.slice(0, 3))) : text;
}

/** The order that a date proves: 'dmy', 'mdy', 'either' (as `03/04/2025`), or null if it needs none. */
export function dateOrderOf(text) {
  const [, first, mark, second] = YEAR_LAST.exec(text?.replace(WEEKDAY, '')) ?? [];
  if (!mark || +first === +second) return null;
  if (second > 12) return first > 12 ? null : 'mdy';
  return first > 12 || mark === '.' ? 'dmy' : 'either';
}

/**
 * A date with or without a time: `{ day, clock, offset }`, or null. `day` is as written, `clock` is
 * milliseconds into it and `offset` milliseconds east of UTC; each is null if the text has none.
 */
export function readStamp(cell, order) {
  if (!cell || cell.length > 60) return null;
  const text = cell.includes(':') ? cell : spellOut(cell);
  const time = text.includes(':') ? CLOCK.exec(text) : null;
  const day = readCalendarDay(time ? text.slice(0, time.index) : text, order);
  if (!day || !time) return day && { day, clock: null, offset: null };
  const [, hours, minutes, seconds = 0, fraction = '', half, utc, sign, east, eastMinutes] = time;
  if (hours > (half ? 12 : 23) || minutes > 59 || seconds > 59) return null;
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : +hours;
  const clock =
    ((hour * 60 + +minutes) * 60 + +seconds) * 1000 + +fraction.padEnd(3, '0').slice(0, 3);
  const shift = (east * 60 + +(eastMinutes ?? 0)) * 60_000;
  return { day, clock, offset: sign ? (sign === '-' ? -shift : shift) : utc ? 0 : null };
}

/** The `YYYY-MM-DD` of a date as written; null if unreadable, or ambiguous with no `order`. */
export const readDay = (text, order) => readStamp(text, order)?.day ?? null;

/** A row's date and time as one text. A bare `930` is 09:30, or 00:09:30 `withSeconds`. */
export function stampText({ date, time }, withSeconds) {
  if (!time || time === date || date?.includes(':')) return date;
  if (FULL_STAMP.test(time)) return time;
  if (!/^\d{1,6}$/.test(time)) return `${date} ${time}`;
  const digits = time.padStart(withSeconds || time.length > 4 ? 6 : 4, '0');
  return `${date} ${digits.match(/../g).join(':')}`;
}
