import { Decimal, placesOf, toPlaces } from '@fmd/core/decimal.js';
import { openShareBase } from '../history/share-base.js';
import { inChunks } from './batch.js';
import { CLOSE_LASTS, blankState } from './quote-state.js';
import { isPlainlyLike } from './share-base.js';

const EVER = '9999';
const NOISE_FROM = 6;

/**
 * Some sites print a 32-bit float: 48.119999 for 48.12, and 48.230000. Gives the shortest price
 * that prints just so, which leaves a price that really has that many digits as it is.
 */
function withoutFloatNoise(price) {
  const written = price ? placesOf(price) : 0;
  for (let places = 2; written >= NOISE_FROM && places < written; places += 1) {
    const meant = toPlaces(price, places);
    // A single spare digit would match by chance.
    const noisy = written - places > 1 && toPlaces(Math.fround(meant), written) === price;
    if (noisy || new Decimal(meant).equals(price)) return meant;
  }
  return price;
}

/** Those of `rics` (by default, all) that have daily bars, as `{ ric, lastDay }`. */
async function lastDaysOf(db, rics) {
  const lastDay = (eb) =>
    eb
      .selectFrom('dailyBars')
      .select((bars) => bars.fn.max('time').as('time'))
      .whereRef('ric', '=', 'instruments.ric')
      .as('lastDay');
  const all = db.selectFrom('instruments').select((eb) => ['ric', lastDay(eb)]);
  const queries = rics ? [...inChunks(rics)].map((some) => all.where('ric', 'in', some)) : [all];
  const rows = await Promise.all(queries.map((query) => query.execute()));
  return rows.flat().filter((row) => row.lastDay !== null);
}

/** The last two, newest first. */
async function barsBefore(db, ric, day) {
  const bars = await db
    .selectFrom('dailyBars')
    .selectAll()
    .where('ric', '=', ric)
    .where('time', '<', day)
    .orderBy('time', 'desc')
    .limit(2)
    .execute();
  for (const bar of bars) {
    for (const field of ['open', 'high', 'low', 'close'])
      bar[field] = withoutFloatNoise(bar[field]);
  }
  return bars;
}

/** A bar's close in the shares of `day`, as a chart has it: a file may be adjusted already. */
async function closeOn({ store, instruments, calendars, splits }, day, bar) {
  const { ric, time, close } = bar;
  if (!splits.of(ric).some((split) => time < split.day && split.day <= day)) return close;
  const venue = calendars.venue(instruments.get(ric)?.exchange);
  return (await openShareBase(store.db, ric, venue, { today: day })).daily(bar).close;
}

/** Whether no feed has priced an instrument, or files have a whole day that its feed missed. */
function filesLead({ clock, instruments, calendars, live }, ric, lastDay) {
  const state = live.entries.get(ric)?.state;
  if (!state || state.imported) return true;
  return (
    state.day < lastDay &&
    lastDay < calendars.tradingDay(instruments.get(ric)?.exchange, clock.now())
  );
}

async function quoteFromBars(parts, ric) {
  const { store, splits, live, delayed } = parts;
  const [latest, before] = await barsBefore(store.db, ric, EVER);
  if (!latest) return;
  const { time: day, open, high, low, close, volume } = latest;
  const previousClose = before ? await closeOn(parts, day, before) : null;
  const allowsForAll = Number(await closeOn(parts, EVER, latest)) === Number(close);
  if (!filesLead(parts, ric, day)) return;
  const splitDay = splits.of(ric).findLast((split) => allowsForAll || split.day <= day)?.day ?? '';
  const figures = { last: close, open, high, low, close, volume, previousClose, splitDay };
  for (const book of [live, delayed]) {
    const entry = book.open(ric);
    entry.state = { ...blankState(), ...figures, day, asOf: Date.parse(day), imported: true };
    book.commit(entry);
  }
  live.open(ric).fileClose = { day: null, close, replaces: [] };
}

/** Gives `state` the previous close of the files, unless it has the feed's. Says whether it did. */
export function takeFileClose(state, fileClose) {
  if (fileClose?.day !== state.day || state.closeBefore !== null) return false;
  if (!fileClose.replaces.includes(state.previousClose)) return false;
  state.previousClose = fileClose.close;
  return true;
}

async function fillPreviousClose(parts, entry) {
  const { store, live, delayed } = parts;
  const { day } = entry.state;
  const [bar] = await barsBefore(store.db, entry.ric, day);
  if (!bar || Date.parse(day) - Date.parse(bar.time) > CLOSE_LASTS) return;
  const adjusted = await closeOn(parts, day, bar);
  const close = isPlainlyLike(entry.state.last, bar.close, adjusted) ? bar.close : adjusted;
  const earlier = entry.fileClose ? [entry.fileClose.close, ...entry.fileClose.replaces] : [];
  entry.fileClose = { day, close, replaces: [...new Set([null, bar.close, ...earlier])] };
  for (const book of [live, delayed]) {
    const held = book.entries.get(entry.ric);
    if (held && takeFileClose(held.state, entry.fileClose)) book.commit(held);
  }
}

/**
 * Gives each of `rics` (by default, all with daily bars) what no feed has: a quote from its last two
 * daily bars or, on a feed's first day, a previous close.
 */
export async function quoteFromCloses(parts, rics) {
  for (const { ric, lastDay } of await lastDaysOf(parts.store.db, rics)) {
    if (filesLead(parts, ric, lastDay)) await quoteFromBars(parts, ric);
    const entry = parts.live.entries.get(ric);
    if (entry?.state.imported === false && entry.state.closeBefore === null)
      await fillPreviousClose(parts, entry);
  }
}
