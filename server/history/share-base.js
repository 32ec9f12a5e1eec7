import { TZDate } from '@date-fns/tz';
import { addDays, daysBetween } from '@fmd/core/time.js';
import { newestFirst, selectBars } from './bars.js';
import { readSpans } from './spans.js';
import { adjustBar, isSameSplit, logStep, readSplits, stepsBySplit } from './splits.js';

const NEARBY_BARS = 3;
// No ordinary day's move is taken for a split of 6-for-5, nor one nearby for a split of 3-for-2.
const CLEAR = Math.log(1.19);
const UNMISTAKABLE = Math.log(1.45);
const LONGEST_SEAM_DAYS = 14;

const isClear = (split) => Math.abs(logStep(split)) > CLEAR;

/** Reads a file's own bars by day, whichever table they are in. */
function barsOfSpan(db, venue, { ric, bars: table, firstDay, lastDay }) {
  const daily = table === 'dailyBars';
  function startOf(day) {
    const [year, month, date] = day.split('-').map(Number);
    return daily ? day : new TZDate(year, month - 1, date, venue.timeZone).getTime();
  }
  const between = (from, until) =>
    selectBars(db, table, ric, startOf(from), startOf(until))
      .where('time', '<', startOf(until))
      .limit(NEARBY_BARS);
  return {
    dayOf: ({ time }) => (daily ? time : venue.at(time).day),
    before: async (day) => (await newestFirst(between(firstDay, day)).execute()).reverse(),
    from: (day) => between(day, addDays(lastDay, 1)).execute(),
  };
}

/** The day on which a file's prices step by the split, or null if they never do. */
async function findStep(file, split) {
  const before = await file.before(split.day);
  const bars = [...before, ...(await file.from(split.day))];
  const moveTo = (place, field) =>
    (bars[place]?.[field] ?? bars[place]?.close) / bars[place - 1]?.close;
  if (!isClear(split)) {
    // Most files are adjusted, and the overnight gap is less noisy than the whole day's move.
    return stepsBySplit(moveTo(before.length, 'open'), split, 0.35) ? split.day : null;
  }
  if (stepsBySplit(moveTo(before.length, 'close'), split)) return split.day;
  if (Math.abs(logStep(split)) < UNMISTAKABLE) return null;
  // Some vendors put the step a day or two from the split's own date.
  const shifted = bars.find((_, place) => stepsBySplit(moveTo(place, 'close'), split, 0.2));
  return shifted ? file.dayOf(shifted) : null;
}

/** Of the splits inside a file, those that its prices lack. A small one follows the clear ones. */
async function lackedWithin(file, span, splits) {
  const steps = await Promise.all(splits.map((split) => findStep(file, split)));
  const clear = steps.filter((_, place) => isClear(splits[place]));
  return splits.flatMap((split, place) => {
    const marked = span.splits.find((mark) => isSameSplit(mark, split))?.inPrices;
    const inPrices = marked ?? (clear.length > 0 ? clear.every((day) => !day) : null);
    const day = isClear(split) || inPrices === null ? steps[place] : !inPrices && split.day;
    return day ? [{ ...split, day }] : [];
  });
}

/** A file exported after its last bar may allow for later splits: those that make it join up. */
function lackedAfter(splits, importedOn, lastClose, nextClose) {
  const seam = (lacked) =>
    Math.abs(lacked.reduce((sum, split) => sum + logStep(split), Math.log(lastClose / nextClose)));
  let best = splits;
  for (const [place, split] of splits.entries()) {
    const lacked = splits.slice(place + 1);
    if (split.day <= importedOn && seam(lacked) < seam(best)) best = lacked;
  }
  return best;
}

/**
 * Puts one instrument's bars on today's share base. A feed's bars are as traded. A file's may have
 * been adjusted already, so each file is judged on its own. `marked` admits the files' own splits.
 */
export async function openShareBase(db, ric, venue, { today, marked }) {
  const spans = await readSpans(db, ric);
  const marks = marked ? spans.flatMap((span) => span.splits) : [];
  const splits = await readSplits(db, ric, marks, today);
  const judged = { dailyBars: [], importedBars: [] };

  function adjust(bar, day, tables) {
    if (splits.length === 0) return bar;
    const covers = ({ firstDay, lastDay }) => firstDay <= day && day <= lastDay;
    const span = tables.map((table) => judged[table].find(covers)).find(Boolean);
    return adjustBar(
      bar,
      (span?.lacked ?? splits).filter((split) => day < split.day),
    );
  }
  const daily = (bar) => adjust(bar, bar.time, ['dailyBars', 'importedBars']);

  async function lackedBy(span) {
    const { firstDay, lastDay, importedOn, adjusted } = span;
    const later = splits.filter(({ day }) => day > firstDay);
    if (adjusted === 'no' || !later.some(({ day }) => day <= importedOn)) return later;
    if (adjusted === 'yes') return later.filter(({ day }) => day > importedOn);

    const file = barsOfSpan(db, venue, span);
    const within = await lackedWithin(
      file,
      span,
      later.filter(({ day }) => day <= lastDay),
    );
    const after = later.filter(({ day }) => day > lastDay);
    if (after.length === 0) return within;
    const last = (await file.before(addDays(lastDay, 1))).at(-1);
    const next = await selectBars(db, 'dailyBars', ric, addDays(lastDay, 1), '9999')
      .limit(1)
      .executeTakeFirst();
    const joins = last && next && daysBetween(lastDay, next.time) <= LONGEST_SEAM_DAYS;
    const rest = joins ? lackedAfter(after, importedOn, last.close, daily(next).close) : after;
    return [...within, ...rest];
  }

  // Newest first, as a file is joined to the bars that follow it.
  for (const span of spans) judged[span.bars].push({ ...span, lacked: await lackedBy(span) });

  return {
    splits,
    daily,
    imported: (bar) => adjust(bar, venue.at(bar.time).day, ['importedBars']),
    traded: (bar) => adjust(bar, venue.at(bar.time).day, []),
  };
}
