import { tzOffset } from '@date-fns/tz';
import { invalid } from '@fmd/core/errors.js';
import { DAY, MINUTE, toUtcDay } from '@fmd/core/time.js';

/** Turns a file's stamps into instants, in file order, and instants into the days of a time zone. */
export function createLocalTime(zone, { newestFirst = false } = {}) {
  const offsetAt = (instant) => tzOffset(zone, new Date(instant)) * MINUTE;
  if (Number.isNaN(offsetAt(0))) {
    throw invalid(`${zone} is not a time zone. Use a name such as America/New_York or UTC.`);
  }
  const repeated = new Set();
  let around = {};

  return {
    dayOf: (instant) => toUtcDay(instant + offsetAt(instant)),

    /** Null for a time that the clocks skipped. A time that they repeat is taken in its turn. */
    instantOf({ day, clock, offset }) {
      if (around.day !== day) {
        const midnight = Date.parse(day);
        const [before, after] = [offsetAt(midnight - DAY), offsetAt(midnight + 2 * DAY)];
        around = { day, midnight, before, after };
      }
      const wall = around.midnight + clock;
      if (offset !== null) return wall - offset;
      if (around.before === around.after) return wall - around.before;
      const [early, late] = [wall - around.before, wall - around.after].filter(
        (instant) => instant + offsetAt(instant) === wall,
      );
      if (late === undefined) return early ?? null;
      const second = repeated.has(wall);
      repeated.add(wall);
      return second === newestFirst ? early : late;
    },
  };
}
