import { Decimal, placesOf } from '@fmd/core/decimal.js';
import { PRICES, selectBars } from './bars.js';

const NEARBY_BARS = 2;
const UNMISTAKABLE = Math.log(1.45);

/**
 * The first day whose stored prices are on the new share base, or null if the earlier ones were
 * adjusted before they came. No file says which it is, so the closes around the split decide.
 */
async function findBreak(db, { ric, day, sharesBefore, sharesAfter }) {
  const near = (from, to) => selectBars(db, 'dailyBars', ric, from, to).limit(NEARBY_BARS + 1);
  const after = await near(day, '9999').execute();
  const before = await near('0000', day)
    .where('time', '<', day)
    .clearOrderBy()
    .orderBy('time', 'desc')
    .execute();
  const bars = [...before.reverse(), ...after];
  const expected = Math.log(sharesBefore / sharesAfter);
  const missAt = (place) =>
    Math.abs(Math.log(bars[place]?.close / bars[place - 1]?.close) / expected - 1);

  if (missAt(before.length) < 0.5) return day;
  // Some vendors put the break a day or two from the split's own date.
  const shifted = bars.find((_, place) => Math.abs(expected) > UNMISTAKABLE && missAt(place) < 0.2);
  if (shifted) return shifted.time;
  return before.length === 0 || after.length === 0 ? day : null;
}

/** The splits up to `today` that the stored bars do not yet allow for. */
export async function unappliedSplits(db, ric, today) {
  const splits = await db
    .selectFrom('splits')
    .selectAll()
    .where('ric', '=', ric)
    .where('day', '<=', today)
    .execute();
  const found = await Promise.all(
    splits.map(async (split) => ({ ...split, day: await findBreak(db, split) })),
  );
  return found.filter(({ day }) => day);
}

function scale(value, times, over) {
  if (value == null) return null;
  const places = Math.min(placesOf(value) + 6, 18);
  return new Decimal(value).times(times).div(over).toDecimalPlaces(places).toFixed();
}

/** Bars on today's share base. `dayOf(time)` gives a bar's trading day. */
export function adjustBars(bars, splits, dayOf) {
  if (splits.length === 0) return bars;
  return bars.map((bar) => {
    const barDay = dayOf(bar.time);
    const later = splits.filter(({ day }) => barDay < day);
    if (later.length === 0) return bar;
    const product = (field) => later.reduce((all, one) => all.times(one[field]), new Decimal(1));
    const [before, after] = [product('sharesBefore'), product('sharesAfter')];
    const adjusted = { time: bar.time, volume: scale(bar.volume, after, before) };
    for (const field of PRICES) adjusted[field] = scale(bar[field], before, after);
    return adjusted;
  });
}
