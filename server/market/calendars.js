import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TZDate } from '@date-fns/tz';
import { validate } from '@fmd/core/errors.js';
import { dayField } from '@fmd/core/instruments.js';
import { DAY, toUtcDay } from '@fmd/core/time.js';
import { array, number, object, string, tuple } from 'yup';
import { isValued } from './quote-state.js';

const LONGEST_CLOSURE_DAYS = 60;
const WARNING_DAYS = 60;
const UNKNOWN_VENUE = { timeZone: 'UTC', hours: [['00:00', '24:00']], weekend: [] };

const time = string().matches(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, '${path} must be HH:MM.');
const calendarsSchema = array(
  object({
    exchanges: array(string().uppercase().required()).min(1).required(),
    timeZone: string().test(
      'zone',
      '${path} must be a zone such as Europe/Paris.',
      (zone) => !zone || !Number.isNaN(new TZDate(0, zone).getHours()),
    ),
    hours: array(tuple([time.required(), time.required()])).min(1),
    pre: time,
    post: time,
    halfDayClose: time,
    halfDayPost: time,
    weekend: array(number().integer().min(0).max(6)).max(6),
    holidays: array(dayField),
    halfDays: array(dayField),
  }),
).required();

function readCalendars(file) {
  try {
    return validate(calendarsSchema, JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    throw new Error(`${file}: ${error.message}`, { cause: error });
  }
}

function createVenue(rules) {
  const { timeZone, hours, weekend = [0, 6], holidays = [], halfDays = [] } = rules;
  const phasesByDay = new Map();
  const lastYear = holidays.toSorted().at(-1)?.slice(0, 4);
  const endsOn = lastYear ? `${lastYear}-12-31` : '9999';
  let recent = [];

  function instant(midnight, clockTime) {
    const [year, month, date] = toUtcDay(midnight).split('-').map(Number);
    const [hour, minute] = clockTime.split(':').map(Number);
    return new TZDate(year, month - 1, date, hour, minute, timeZone).getTime();
  }

  /** The `[start, state]` changes of one trading day, in order; none on a day off. */
  function listPhases(midnight) {
    const day = toUtcDay(midnight);
    if (weekend.includes(new Date(midnight).getUTCDay()) || holidays.includes(day)) return [];
    const early = halfDays.includes(day) && rules.halfDayClose;
    const post = early ? rules.halfDayPost : rules.post;
    const phases = rules.pre ? [[instant(midnight, rules.pre), 'pre']] : [];
    for (const [open, close] of hours) {
      if (early && open >= early) break;
      // Hours that close at or before their opening time began the evening before.
      phases.push([instant(open >= close ? midnight - DAY : midnight, open), 'open']);
      phases.push([instant(midnight, early && early < close ? early : close), 'closed']);
    }
    if (post) phases.push([phases.pop()[0], 'post'], [instant(midnight, post), 'closed']);
    return phases;
  }

  function phasesOf(midnight) {
    if (!phasesByDay.has(midnight)) phasesByDay.set(midnight, listPhases(midnight));
    return phasesByDay.get(midnight);
  }

  function findSpan(ms) {
    const latest = (Math.floor(ms / DAY) + 1) * DAY;
    let until = latest;
    for (let back = 0; back < LONGEST_CLOSURE_DAYS; back += 1) {
      const midnight = latest - back * DAY;
      const phases = phasesOf(midnight);
      for (const [from, state] of phases.toReversed()) {
        if (from <= ms)
          return { day: toUtcDay(midnight), dayStart: phases[0][0], state, from, until };
        until = Math.min(until, from);
      }
    }
    return { day: toUtcDay(ms), dayStart: ms, state: 'closed', from: ms, until };
  }

  return {
    timeZone,
    endsOn,
    neverCloses: weekend.length === 0,

    /** When a trading day's last regular session ends. */
    closeOf(day) {
      const phases = phasesOf(Date.parse(day));
      return phases[phases.findLastIndex(([, state]) => state === 'open') + 1]?.[0];
    },

    /**
     * `{ day, dayStart, state, from, until, certain }`. A trading day lasts until the next one
     * begins. It is not `certain` to be one where no calendar lists that year's holidays.
     */
    at(ms) {
      for (const span of recent) if (span.from <= ms && ms < span.until) return span;
      const span = findSpan(ms);
      span.certain = rules !== UNKNOWN_VENUE && span.day <= endsOn;
      recent = [span, ...recent.slice(0, 3)];
      return span;
    },
  };
}

/** The shipped calendars, extended by `calendars.json` in the data folder. */
export function loadCalendars(dataDir) {
  const own = dataDir && join(dataDir, 'calendars.json');
  const files = [
    new URL('calendars.json', import.meta.url),
    ...(own && existsSync(own) ? [own] : []),
  ];
  const rulesOf = new Map();
  for (const rules of files.flatMap(readCalendars)) {
    for (const exchange of rules.exchanges) {
      const before = rulesOf.get(exchange);
      if (!before && !(rules.timeZone && rules.hours)) {
        throw new Error(`${own}: ${exchange} needs a timeZone and hours.`);
      }
      const both = (field) => [...(before?.[field] ?? []), ...(rules[field] ?? [])];
      rulesOf.set(exchange, {
        ...before,
        ...rules,
        holidays: both('holidays'),
        halfDays: both('halfDays'),
      });
    }
  }
  const venues = new Map([...rulesOf].map(([exchange, rules]) => [exchange, createVenue(rules)]));
  const unknown = createVenue(UNKNOWN_VENUE);
  const venue = (exchange) => venues.get(exchange) ?? unknown;

  return {
    venue,
    timeZone: (exchange) => venue(exchange).timeZone,
    tradingDay: (exchange, ms) => venue(exchange).at(ms).day,
    session: (exchange, ms) => venue(exchange).at(ms).state,
    /** The day that a price belongs to. A valuation's is its UTC day, whatever the venue. */
    dayOf: (instrument, ms) =>
      isValued(instrument) ? toUtcDay(ms) : venue(instrument.exchange).at(ms).day,
  };
}

export function warnOfEndingCalendars({ clock, log, instruments, calendars }) {
  const soon = toUtcDay(clock.now() + WARNING_DAYS * DAY);
  const inUse = new Set(instruments.all().map(({ exchange }) => exchange));
  const exchanges = [...inUse].filter((exchange) => calendars.venue(exchange).endsOn < soon);
  if (exchanges.length === 0) return;
  log.warn({ exchanges }, "Add next year's holidays to calendars.json in the data folder");
}
