import { DAY, HOUR, MINUTE } from '@fmd/core/time.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// The most room that a pause between two points may take, so that closed hours take next to none.
const LONGEST_STEP = {
  intraday: { '1D': 30 * MINUTE, '1W': HOUR },
  daily: { '1D': DAY, '1W': DAY, '1M': DAY },
};
// Coarsest first. A short history falls through to a finer one.
const MARKS = {
  intraday: { '1D': ['HH:00', 'HH:mm'], '1W': ['EEE', 'HH:00'] },
  daily: { '1Y': ['MMM', 'd MMM'], '5Y': ['yyyy', 'MMM', 'd MMM'] },
};

// Down to an eighth of a 32nd.
const MOST_HALVINGS = 8;
// The price's tag may hide one value of a scale, and it takes two to read it.
const FEWEST_STEPS = 3;

export const formatTime = (time, pattern) => format(parseISO(time), pattern);

function marksFor(times, starts, patterns) {
  for (const [rank, pattern] of patterns.entries()) {
    const texts = times.map((time) => formatTime(time, pattern));
    // A session abroad may run across the device's midnight.
    const begins = (place) => (starts.size ? starts.has(place) : texts[place] !== texts[place - 1]);
    const places = [...texts.keys()].filter((place) => place > 0 && begins(place));
    const finest = rank === patterns.length - 1;
    if (places.length < 2 && !finest && !starts.size) continue;
    return [...(finest || starts.size ? [0] : []), ...places].map((place) => ({
      place,
      text: texts[place],
    }));
  }
}

/**
 * Lays points out by trading time: `shares` from 0 to 1, the `gaps` before which a line breaks, and
 * the `marks` that may label the axis. `sessionStarts` are the times at which the market reopened.
 */
export function timeAxis(times, { range, intraday, sessionStarts = [] }) {
  const kind = intraday ? 'intraday' : 'daily';
  const longest = LONGEST_STEP[kind][range] ?? Infinity;
  const instants = times.map((time) => Date.parse(time));
  const gaps = new Set(
    sessionStarts.map((time) => times.indexOf(time)).filter((place) => place > 0),
  );
  let total = 0;
  const passed = instants.map((instant, place) => {
    total += Math.min(
      instant - (instants[place - 1] ?? instant),
      gaps.has(place) ? longest / 2 : longest,
    );
    return total;
  });
  return {
    shares: passed.map((elapsed) => (total ? elapsed / total : 0.5)),
    gaps,
    marks: times.length ? marksFor(times, gaps, MARKS[kind][range] ?? ['d MMM']) : [],
  };
}

/** Every nth mark, so that they stand evenly, and none that would touch another or an edge. */
export function marksThatFit({ marks, shares }, width, room) {
  const placed = marks.map(({ place, text }) => ({ text, left: shares[place] * width - room / 2 }));
  const reach = placed.at(-1)?.left - placed[0]?.left || 1;
  const stride = Math.max(1, Math.ceil(((placed.length - 1) * room) / reach));
  const kept = [];
  for (const { text, left } of placed.filter((_, count) => count % stride === 0)) {
    const touches = () => left < kept.at(-1)?.left + room * 0.7;
    // A mark that the edge pushed inwards gives way, or its neighbour would leave a hole.
    if (kept.at(-1)?.left === 0 && touches()) kept.pop();
    if (!touches()) kept.push({ text, left: Math.max(0, left) });
  }
  return kept;
}

/** A round step that cuts `reach` into three to eight, and the places that write it. */
function stepFor(reach, fractional) {
  if (fractional && reach < 6) {
    const halvings = Math.min(MOST_HALVINGS, Math.floor(Math.log2(6 / reach)));
    return { step: 2 ** -halvings, places: halvings };
  }
  const power = Math.floor(Math.log10(reach / FEWEST_STEPS));
  const unit = [5, 2].find((size) => size * 10 ** power * FEWEST_STEPS < reach) ?? 1;
  const step = unit * 10 ** power;
  return { step, places: Math.min(18, Math.max(0, -Math.floor(Math.log10(step) + 1e-9))) };
}

/**
 * The span of the vertical axis, with air also around a flat line, and round `ticks` within it.
 * For a price quoted in 32nds, which is `fractional`, halves and quarters are round.
 */
export function valueAxis(values, { fractional } = {}) {
  const known = values.filter((value) => value != null).map(Number);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const air = (high - low) * 0.1 || Math.abs(high) * 0.01 || 1;
  const [min, max] = [low - air, high + air];
  const { step, places } = stepFor(max - min, fractional);
  const ticks = [];
  for (let count = Math.ceil(min / step); count * step < max && ticks.length < 8; count += 1) {
    ticks.push((count * step).toFixed(places));
  }
  return { min, max, ticks, places };
}

export const nearestPlace = (shares, share) =>
  shares.reduce(
    (best, own, place) => (Math.abs(own - share) < Math.abs(shares[best] - share) ? place : best),
    0,
  );
