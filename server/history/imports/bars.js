import { invalid, validate } from '@fmd/core/errors.js';
import { instrumentSchema } from '@fmd/core/instruments.js';
import { toUtcDay } from '@fmd/core/time.js';
import { loadCalendars } from '../../market/calendars.js';
import { saveInstruments } from '../../market/reference.js';
import { saveSpan } from '../spans.js';
import { stepsBySplit } from '../splits.js';
import { createBarReader } from './bar-file.js';
import { readBarRows } from './columns.js';
import { sumDays } from './sum-days.js';
import { areWeekly, surveyBars } from './survey.js';
import { BATCH, createBarWriter } from './writer.js';

const PROGRESS_EVERY = 100_000;
const NO_BARS = 'No row could be read as a bar.';

/** No file names its instrument. XXX and XXXX are ISO's codes for no currency and no market. */
function describe({ ric, name, assetClass, currency, exchange }) {
  const guessed = { name: ric, assetClass: 'equity', currency: 'XXX', exchange: 'XXXX' };
  const given = Object.entries({ name, assetClass, currency, exchange }).filter(([, text]) => text);
  const valid = validate(instrumentSchema, { ric, ...guessed, ...Object.fromEntries(given) });
  const fields = Object.fromEntries(given.map(([field]) => [field, valid[field]]));
  return { ric: valid.ric, ...fields, guessed };
}

/** Yields batches of `{ line, bar, … }`, counting every row and reporting those that hold no bar. */
async function* readBars({ file, options, readBar, counts, report, ric }) {
  for await (const rows of readBarRows(file, options)) {
    const readable = [];
    for (const row of rows) {
      const entry = readBar(row);
      if (++counts.read % PROGRESS_EVERY === 0) report.progress(`${counts.read} rows read`);
      if (entry.problem) {
        report.skip(`line ${row.line}`, entry.problem);
        continue;
      }
      entry.bar.ric = ric;
      entry.line = row.line;
      readable.push(entry);
    }
    yield readable;
  }
}

/** Of two rows for one time the later stands, as sites append the unfinished bar afresh. */
function keepLatest(byTime, entries, report) {
  for (const entry of entries) {
    const earlier = byTime.get(entry.bar.time);
    if (earlier) report.skip(`line ${earlier.line}`, `Line ${entry.line} has the same date.`);
    byTime.set(entry.bar.time, entry);
  }
}

/** Where a file gives both closes, the plain one steps against the adjusted one if it is as traded. */
function markedSplits(days) {
  const factor = (day) => day?.bar.close / day?.adjustedClose;
  return days.flatMap(({ bar, split }, place) => {
    if (!split) return [];
    const step = factor(days[place]) / factor(days[place - 1]);
    const inPrices = Number.isFinite(step) ? !stepsBySplit(step, split) : null;
    return [{ day: bar.time, ...split, inPrices }];
  });
}

/**
 * Two sources may adjust one instrument differently, but then their closes keep a steady ratio.
 * Closes that are far apart and also move apart are of another instrument.
 */
async function checkAgainstStored(db, ric, days) {
  const rows = await db
    .selectFrom('dailyBars')
    .select(['time', 'close'])
    .where('ric', '=', ric)
    .execute();
  const stored = new Map(rows.map(({ time, close }) => [time, close]));
  const shared = days.map(({ bar }) => bar).filter(({ time }) => stored.has(time));
  const ratios = shared.map(({ time, close }) => close / stored.get(time));
  const differing = shared.filter(
    (_, at) =>
      Math.abs(ratios[at] - 1) > 0.02 && Math.abs(ratios[at] / (ratios[at - 1] ?? 1) - 1) > 0.001,
  );
  if (differing.length > 1 && differing.length > shared.length / 2) {
    const { time, close } = differing.at(-1);
    throw invalid(
      `${ric} has other prices for these days: ${stored.get(time)}, not ${close}, on ${time}. ` +
        'Check --ric, or give --overwrite.',
    );
  }
}

/** The calendar bounds the size of a daily file, so it is stored whole or not at all. */
async function importDaily({ store }, job) {
  const { ric, counts, report } = job;
  const byDay = new Map();
  for await (const entries of readBars(job)) keepLatest(byDay, entries, report);
  const times = [...byDay.keys()].sort();
  const days = times.map((time) => byDay.get(time));
  if (days.length === 0) throw invalid(NO_BARS);
  if (!job.options.interval && days[0].bar.high !== null && areWeekly(times)) {
    throw invalid('These are weekly or monthly bars. Export daily ones, or give --interval daily.');
  }

  if (!job.options.overwrite) await checkAgainstStored(store.db, ric, days);

  const span = { bars: 'dailyBars', firstDay: times[0], lastDay: times.at(-1) };
  await saveInstruments(store, [job.instrument]);
  await store.write(async (trx, announce) => {
    await createBarWriter('dailyBars')(
      trx,
      days.map(({ bar }) => bar),
    );
    await saveSpan(trx, { ...job.source, ...span, splits: markedSplits(days) });
    await trx
      .deleteFrom('summedDays')
      .where('ric', '=', ric)
      .where('time', '>=', span.firstDay)
      .where('time', '<=', span.lastDay)
      .execute();
    await announce('bars.imported', { rics: [ric] });
  });
  counts.stored = days.length;
}

async function importIntraday(platform, job) {
  const { store } = platform;
  const { ric, venue, counts, report } = job;
  const write = createBarWriter('importedBars');
  const pending = new Map();
  const reach = { first: Infinity, last: -Infinity };

  async function flush() {
    const bars = [...pending.values()].map(({ bar }) => bar);
    pending.clear();
    if (counts.stored === 0) await saveInstruments(store, [job.instrument]);
    await store.write((trx) => write(trx, bars));
    counts.stored += bars.length;
    for (const { time } of bars) {
      reach.first = Math.min(reach.first, time);
      reach.last = Math.max(reach.last, time);
    }
  }

  for await (const entries of readBars(job)) {
    keepLatest(pending, entries, report);
    if (pending.size >= BATCH) await flush();
  }
  if (pending.size > 0) await flush();
  if (counts.stored === 0) throw invalid(NO_BARS);

  await sumDays(platform, ric, venue, reach);
  const span = { firstDay: venue.at(reach.first).day, lastDay: venue.at(reach.last).day };
  await store.write(async (trx, announce) => {
    await saveSpan(trx, { ...job.source, ...span, bars: 'importedBars', splits: [] });
    await announce('bars.imported', { rics: [ric] });
  });
}

export async function importBars(platform, file, options, report) {
  const { store, clock, config } = platform;
  const instrument = describe(options);
  const { ric } = instrument;
  const stored = await store.db
    .selectFrom('instruments')
    .select(['name', 'assetClass', 'currency', 'exchange', 'companyId'])
    .where('ric', '=', ric)
    .executeTakeFirst();
  const { assetClass, currency, exchange } = { ...instrument.guessed, ...stored, ...instrument };
  // CL is crude oil to a futures trader, and Colgate-Palmolive in the SEC's list.
  if (stored?.companyId && assetClass !== stored.assetClass && !options.overwrite) {
    throw invalid(
      `${ric} is ${stored.name} (${stored.assetClass}). Choose another --ric, or give --overwrite.`,
    );
  }
  const venue = loadCalendars(config.dataDir).venue(exchange);
  const now = clock.now();

  const survey = await surveyBars(file, options, report);
  const readBar = createBarReader(survey, { venue, assetClass, tz: options.tz, now });
  const source = { ric, importedOn: toUtcDay(now), adjusted: options.adjusted ?? null };
  const counts = { read: 0, stored: 0 };
  const job = { file, options, report, ric, instrument, venue, source, readBar, counts };
  await (survey.intraday ? importIntraday : importDaily)(platform, job);
  if (!stored)
    report.progress(`added the instrument ${ric}: ${assetClass}, ${currency}, ${exchange}`);
  if (options.exchange && !venue.at(0).certain) {
    report.progress(`${exchange} has no calendar, so it counts as always open. Is it a MIC?`);
  }
  return { ...counts, skipped: counts.read - counts.stored };
}
