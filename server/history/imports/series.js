import { invalid } from '@fmd/core/errors.js';
import { DAY, toUtcDay } from '@fmd/core/time.js';
import { createConventions } from '../../importing/conventions.js';
import { readDay } from '../../importing/dates.js';
import { isMissing, readNumber } from '../../importing/numbers.js';
import { isRagged, readTable } from '../../importing/table.js';
import { saveInstruments } from '../../market/reference.js';
import { BATCH, createBarWriter } from './writer.js';

const TENOR = /^(\d{1,2}(?:\.\d)?)[-_ ]?(w|m|y)(?:k|eeks?|o|onths?|r|ears?)?$/i;
const DATE_HEADINGS = ['date', 'datum', 'fecha', 'data'];
const CURRENCIES = new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' });
const PROGRESS_EVERY = 2000;
const COMPARED_ROWS = 50;
const UNITS = { W: 'Week', M: 'Month', Y: 'Year' };

/** Rates per dollar have the same headings, and would be stored as rates per euro. */
function checkEuroBase({ leading, decimalMark }) {
  for (const { headings, cells, line } of leading) {
    const euro = readNumber(cells[headings.findIndex((text) => /^EUR$/i.test(text))], decimalMark);
    if (euro !== null && Number(euro) !== 1) {
      throw invalid(`These are not rates per euro: EUR is ${euro} on line ${line}.`);
    }
  }
}

/** The ECB's reference rates: a column for each currency, in units per euro. */
export const ECB_RATES = {
  expected: 'currency codes such as USD',
  accepts: (value) => Number(value) > 0,
  check: checkEuroBase,
  instrumentOf(heading) {
    const currency = heading.toUpperCase();
    if (!/^(?!EUR)[A-Z]{3}$/.test(currency) || !CURRENCIES.of(currency)) return null;
    const guessed = {
      name: `Euro / ${CURRENCIES.of(currency)}`,
      assetClass: 'fx',
      currency,
      exchange: 'FX',
    };
    return { ric: `EUR/${currency}`, guessed };
  },
};

/** The US Treasury's par yield curve: a column for each tenor, in percent. */
export const TREASURY_RATES = {
  expected: 'tenors such as "10 Yr"',
  accepts: () => true,
  instrumentOf(heading) {
    const [, count, unit] = TENOR.exec(heading.toUpperCase()) ?? [];
    if (!unit) return null;
    const name = `US Treasury ${count}-${UNITS[unit]} Yield`;
    const terms = { assetClass: 'rate', quoteUnit: 'yield', currency: 'USD', exchange: 'XXXX' };
    return { ric: `US${count}${unit}`, guessed: { name, ...terms } };
  },
};

const readRows = (file) =>
  readTable(file, { columns: { date: DATE_HEADINGS }, required: ['date'] });

async function survey(file, source, options) {
  const conventions = createConventions();
  const quoted = new Set();
  const leading = [];
  let columns;
  for await (const row of readRows(file)) {
    columns ??= row.headings
      .map((heading, place) => ({ heading, place, instrument: source.instrumentOf(heading) }))
      .filter(({ instrument }) => instrument);
    if (isRagged(row)) continue;
    if (leading.length < COMPARED_ROWS) leading.push(row);
    conventions.seeDate(row.values.date, row.line);
    for (const { place, instrument } of columns) {
      conventions.seeNumber(row.cells[place], row.separator, row.line);
      if (!isMissing(row.cells[place])) quoted.add(instrument);
    }
  }
  if (quoted.size === 0) throw invalid(`There are no figures under ${source.expected}.`);
  return { columns, leading, instruments: [...quoted], ...conventions.settle(options) };
}

/** The Treasury's real yields come with the same file name and headings as its par yields. */
async function checkAgainstStored(db, { columns, leading, dateOrder, decimalMark }) {
  const rows = new Map(leading.map((row) => [readDay(row.values.date, dateOrder), row]));
  const places = new Map(columns.map(({ instrument, place }) => [instrument.ric, place]));
  const stored = await db
    .selectFrom('dailyBars')
    .select(['ric', 'time', 'close'])
    .where('ric', 'in', [...places.keys()])
    .where('time', 'in', [...rows.keys()])
    .where('open', 'is', null)
    .execute();
  const givenFor = ({ ric, time }) =>
    readNumber(rows.get(time).cells[places.get(ric)], decimalMark);
  const shared = stored.filter(givenFor);
  const differing = shared.filter((bar) => Math.abs(givenFor(bar) / bar.close - 1) > 0.02);
  if (differing.length > 1 && differing.length > shared.length / 2) {
    const [bar] = differing;
    throw invalid(
      `Most figures differ from the stored ones: ${bar.ric} has ${bar.close}, not ${givenFor(bar)}, ` +
        `on ${bar.time}. Check the file, or give --overwrite.`,
    );
  }
}

function problemWith(row, time, latest) {
  if (isRagged(row)) return 'The cells do not match the header.';
  if (!time) return 'The date cannot be read.';
  return time > latest ? 'The date is in the future.' : null;
}

/** Imports a table with a row for each day and a column for each instrument. Counts figures. */
export async function importSeries(source, { store, clock }, file, options, report) {
  const found = await survey(file, source, options);
  source.check?.(found);
  if (!options.overwrite) await checkAgainstStored(store.db, found);
  const { columns, instruments, dateOrder, decimalMark } = found;
  // A reference rate must not replace a day's traded open, high, low and close.
  const write = createBarWriter('dailyBars', { keepTraded: true });
  const latest = toUtcDay(clock.now() + DAY);
  const pending = new Map();
  let [stored, skipped] = [0, 0];

  function skip(line, reason) {
    skipped += 1;
    report.skip(`line ${line}`, reason);
  }

  async function flush() {
    if (stored === 0) await saveInstruments(store, instruments);
    await store.write((trx) => write(trx, [...pending.values()]));
    stored += pending.size;
    pending.clear();
  }

  for await (const row of readRows(file)) {
    const time = readDay(row.values.date, dateOrder);
    const problem = problemWith(row, time, latest);
    if (problem) {
      skip(row.line, problem);
      continue;
    }
    for (const { heading, place, instrument } of columns) {
      if (isMissing(row.cells[place])) continue;
      const close = readNumber(row.cells[place], decimalMark);
      if (close === null || !source.accepts(close)) skip(row.line, `${heading} is not a rate.`);
      else pending.set(`${instrument.ric} ${time}`, { ric: instrument.ric, time, close });
    }
    if (pending.size >= BATCH) await flush();
    if (row.line % PROGRESS_EVERY === 0) report.progress(`${row.line} rows read`);
  }
  if (pending.size > 0) await flush();
  if (stored === 0) throw invalid('No row could be read.');
  const rics = instruments.map(({ ric }) => ric);
  await store.write((trx, announce) => announce('bars.imported', { rics }));
  return { read: stored + skipped, stored, skipped };
}
