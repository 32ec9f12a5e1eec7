import { invalid } from '@fmd/core/errors.js';
import { createConventions } from '../../importing/conventions.js';
import { readDay } from '../../importing/dates.js';
import { isMissing, readNumber } from '../../importing/numbers.js';
import { isRagged, readTable } from '../../importing/table.js';
import { saveInstruments } from '../../market/reference.js';
import { createBarWriter } from './writer.js';

const TENOR = /^(\d{1,2}(?:\.\d)?) ?(w|m|y)(?:k|eeks?|o|onths?|r|ears?)?$/i;
const UNITS = { W: 'Week', M: 'Month', Y: 'Year' };

/** The ECB's reference rates: a column for each currency, in units per euro. */
export const ECB_RATES = {
  expected: 'currency codes such as USD',
  accepts: (value) => Number(value) > 0,
  instrumentOf(heading) {
    const currency = heading.toUpperCase();
    if (!/^[A-Z]{3}$/.test(currency)) return null;
    const guessed = { name: `Euro / ${currency}`, assetClass: 'fx', currency, exchange: 'FX' };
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
  readTable(file, { columns: { date: ['date', 'datum', 'fecha', 'data'] }, required: ['date'] });

async function survey(file, source, options) {
  const conventions = createConventions();
  const quoted = new Set();
  let columns;
  for await (const row of readRows(file)) {
    columns ??= row.headings
      .map((heading, place) => ({ heading, place, instrument: source.instrumentOf(heading) }))
      .filter(({ instrument }) => instrument);
    if (isRagged(row)) continue;
    conventions.seeDate(row.values.date);
    for (const { place, instrument } of columns) {
      conventions.seeNumber(row.cells[place], row.separator);
      if (!isMissing(row.cells[place])) quoted.add(instrument);
    }
  }
  if (quoted.size === 0) throw invalid(`There are no figures under ${source.expected}.`);
  return { columns, instruments: [...quoted], ...conventions.settle(options) };
}

/** Imports a table with a row for each day and a column for each instrument. Counts figures. */
export async function importSeries(source, { store }, file, options, report) {
  const { columns, instruments, dateOrder, decimalMark } = await survey(file, source, options);
  const writer = createBarWriter(store, 'dailyBars', report);
  let skipped = 0;
  let saved = false;
  const skip = (line, reason) => {
    skipped += 1;
    report.skip(`line ${line}`, reason);
  };

  for await (const row of readRows(file)) {
    const time = readDay(row.values.date, dateOrder);
    if (!time || isRagged(row)) {
      skip(row.line, time ? 'The cells do not match the header.' : 'The date cannot be read.');
      continue;
    }
    for (const { heading, place, instrument } of columns) {
      if (isMissing(row.cells[place])) continue;
      const close = readNumber(row.cells[place], decimalMark);
      if (close === null || !source.accepts(close)) {
        skip(row.line, `${heading} is not a rate.`);
        continue;
      }
      if (!saved) await saveInstruments(store, instruments);
      saved = true;
      await writer.add({ ric: instrument.ric, time, close });
    }
  }
  if (!saved) throw invalid('No row could be read.');
  const stored = await writer.finish();
  return { read: stored + skipped, stored, skipped };
}
