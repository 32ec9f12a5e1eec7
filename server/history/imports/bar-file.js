import { invalid } from '@fmd/core/errors.js';
import { createConventions } from '../../importing/conventions.js';
import { readStamp } from '../../importing/dates.js';
import { createLocalTime } from '../../importing/local-time.js';
import { isMissing, readNumber } from '../../importing/numbers.js';
import { isRagged, readTable } from '../../importing/table.js';
import { PRICES } from '../bars.js';

// Best first. yfinance heads its date column "Price", and German "Volumen" is often turnover.
const HEADINGS = {
  date: 'date datetime timestamp tradedate datum fecha data day opentime gmttime localtime time price',
  time: 'time uhrzeit zeit heure hora ora tijd',
  open: 'open openprice erster eroffnung eroeffnung eroffnungskurs ouverture ouv apertura abertura opening otwarcie',
  high: 'high highprice hoch hochst tageshoch plushaut haut maximo maxima massimo hoog hoogste najwyzszy max',
  low: 'low lowprice tief tiefst tagestief plusbas bas minimo minima laag laagste najnizszy min',
  close:
    'close closelast closeprice closingprice last lastprice pxlast schlusskurs schluss zuletzt letzter cloture dernier cierre ultimo chiusura fechamento slot slotkoers laatste zamkniecie price kurs nav adjclose value',
  volume: 'stuecke stucke volume tickvol vol volumen volumi wolumen',
  symbol: 'ticker symbol ric',
  split: 'stocksplits',
};
const COLUMNS = Object.fromEntries(
  Object.entries(HEADINGS).map(([field, names]) => [field, names.split(' ')]),
);
const FIGURES = [...PRICES, 'volume'];

function readRows(file, { columns }) {
  const named = columns?.split(',').map((name) => name.trim());
  return readTable(file, {
    columns: COLUMNS,
    required: ['date', 'close'],
    headings: named,
    hint: ' Name every column in order, such as --columns date,open,high,low,close,volume.',
  });
}

const stampText = ({ date, time }) => (time && time !== date ? `${date} ${time}` : date);

/** Reads the whole file once, so that a refusal comes before anything is stored. */
export async function surveyBars(file, options) {
  const conventions = createConventions();
  const symbols = new Set();
  const found = { intraday: false, zoneless: false, dated: 0 };
  let [previous, rises] = [null, 0];

  for await (const row of readRows(file, options)) {
    if (isRagged(row)) continue;
    const { values, separator } = row;
    const text = stampText(values);
    const stamp = readStamp(text, 'dmy') ?? readStamp(text, 'mdy');
    if (!stamp) continue;
    conventions.seeDate(text);
    for (const field of FIGURES) conventions.seeNumber(values[field], separator);
    if (values.symbol && symbols.add(values.symbol).size > 1) {
      throw invalid(`The file mixes ${[...symbols].join(' and ')}. Import one instrument a file.`);
    }
    if (previous?.day === stamp.day && previous.clock !== stamp.clock) {
      found.intraday = true;
      rises += Math.sign(stamp.clock - previous.clock);
    }
    found.zoneless ||= stamp.offset === null;
    found.dated += 1;
    previous = stamp;
  }

  if (found.dated === 0) throw invalid('No row has a readable date and one cell for each column.');
  if (found.intraday && found.zoneless && !options.tz) {
    throw invalid('The times have no zone. Name it, such as --tz America/New_York or --tz UTC.');
  }
  return {
    ...conventions.settle(options),
    intraday: found.intraday,
    localTime: createLocalTime(options.tz ?? 'UTC', { newestFirst: rises < 0 }),
  };
}

function readBar(row, { dateOrder, decimalMark, intraday, localTime }) {
  if (isRagged(row)) return { problem: 'The cells do not match the header.' };
  const { values } = row;
  const stamp = readStamp(stampText(values), dateOrder);
  if (!stamp) return { problem: 'The date cannot be read.' };
  if (isMissing(values.close)) return { problem: 'There is no close.' };

  const bar = { time: stamp.day };
  if (intraday) bar.time = localTime.instantOf(stamp);
  else if (stamp.offset === 0 && stamp.clock)
    bar.time = localTime.dayOf(localTime.instantOf(stamp));
  if (bar.time === null) return { problem: 'The clocks skipped this time.' };

  for (const field of FIGURES) {
    if (isMissing(values[field])) continue;
    bar[field] = readNumber(values[field], decimalMark);
    if (bar[field] === null) return { problem: `The ${field} is not a number.` };
  }
  return { bar, marksSplit: /[1-9]/.test(values.split ?? '') };
}

/** Yields `{ line, bar, marksSplit }` or `{ line, problem }` for each row. */
export async function* readBars(file, options, survey) {
  for await (const row of readRows(file, options))
    yield { line: row.line, ...readBar(row, survey) };
}
