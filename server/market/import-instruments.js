import { parseTypedDecimal } from '@fmd/core/decimal.js';
import { Refusal, invalid, validate } from '@fmd/core/errors.js';
import { instrumentSchema, usTicker } from '@fmd/core/instruments.js';
import { createConventions } from '../importing/conventions.js';
import { readDay } from '../importing/dates.js';
import { readJson } from '../importing/json.js';
import { isMissing } from '../importing/numbers.js';
import { checkCells, checkLetters, readTable } from '../importing/table.js';
import { loadCalendars } from './calendars.js';
import { saveCompanies, saveInstruments } from './reference.js';

const SEC_VENUES = new Map(
  Object.entries({ Nasdaq: 'XNAS', NYSE: 'XNYS', OTC: 'OTCM', CBOE: 'BATS' }),
);
const NASDAQ_VENUES = new Map(
  Object.entries({ N: 'XNYS', A: 'XASE', P: 'ARCX', Z: 'BATS', V: 'IEXG' }),
);
const US_EQUITY = { assetClass: 'equity', currency: 'USD', exchange: 'US' };
const CODES_AND_NAMES = ['ric', 'name', 'companyId'];

const COLUMNS = {
  ...Object.fromEntries(Object.keys(instrumentSchema.fields).map((field) => [field, [field]])),
  ric: ['ric', 'symbol', 'act symbol', 'ticker'],
  name: ['name', 'security name'],
  exchange: ['exchange', 'mic'],
  testIssue: ['test issue'],
  etf: ['etf'],
};

/** The US lists are sure only of `known`. The rest fills gaps, so it never erases better fields. */
function usListing(ticker, name, known, likely) {
  if (typeof ticker !== 'string') throw invalid('The ticker is missing.');
  const guessed = validate(instrumentSchema, {
    ric: usTicker(ticker),
    name,
    ...US_EQUITY,
    ...likely,
  });
  return { ric: guessed.ric, ...known, guessed };
}

function fromSec({ cik, name, ticker, exchange }) {
  if (typeof cik === 'object' || !/^\d{1,10}$/.test(cik))
    throw invalid('cik must be up to ten digits.');
  const instrument = usListing(ticker, name, {}, { exchange: SEC_VENUES.get(exchange) ?? 'US' });
  return { instrument, company: { cik: String(cik), guessed: { name: instrument.guessed.name } } };
}

function fromNasdaq({ ric, name, exchange, testIssue, etf }) {
  if (testIssue === 'Y') throw invalid('It is a test issue.');
  const venue = exchange === undefined ? 'XNAS' : NASDAQ_VENUES.get(exchange);
  // An ETF trades all day like a share; the class `fund` is for what is valued once a day.
  return { instrument: usListing(ric, name, { exchange: venue, etf: etf === 'Y' }) };
}

// NA and NAN are real symbols.
const isGiven = ([field, text]) => (CODES_AND_NAMES.includes(field) ? text : !isMissing(text));

function fromOwnTable(row, dateOrder) {
  checkCells(row);
  const fields = Object.fromEntries(Object.entries(row.values).filter(isGiven));
  fields.name &&= fields.name.replace(/\s+/g, ' ');
  fields.assetClass &&= fields.assetClass.replace(/[ -]/, '_');
  fields.maturity &&= readDay(fields.maturity, dateOrder) ?? fields.maturity;
  for (const field of ['pipSize', 'coupon']) {
    fields[field] &&= parseTypedDecimal(fields[field].replace('%', '')) ?? fields[field];
  }
  return { instrument: validate(instrumentSchema, fields) };
}

/** Both readers yield `[place, read]`, where `read()` gives `{ instrument, company }` or refuses. */
async function* secRows(file) {
  const list = await readJson(file);
  const rows =
    Array.isArray(list?.fields) && Array.isArray(list.data)
      ? list.data.map((row) =>
          Object.fromEntries(list.fields.map((field, at) => [field, row?.[at]])),
        )
      : Object.values(list ?? {}).map((row) => ({
          cik: row?.cik_str,
          name: row?.title,
          ticker: row?.ticker,
        }));
  if (!rows.some(({ ticker }) => ticker)) throw invalid('It is not an SEC ticker list.');
  for (const [index, row] of rows.entries()) yield [`row ${index + 1}`, () => fromSec(row)];
}

async function* tableRows(file, options) {
  const conventions = createConventions();
  const rows = [];
  for await (const row of readTable(file, { columns: COLUMNS, required: ['ric', 'name'] })) {
    if (row.values.ric?.startsWith('File Creation Time')) continue;
    checkLetters(row);
    if (row.values.maturity) conventions.seeDate(row.values.maturity, row.line);
    rows.push(row);
  }
  const { dateOrder } = conventions.settle(options);
  for (const row of rows) {
    const { line, values } = row;
    const read = () => ('testIssue' in values ? fromNasdaq(values) : fromOwnTable(row, dateOrder));
    yield [`line ${line}`, read];
  }
}

/** `NYSE` in place of `XNYS` would show a closed market as open, and roll its close at midnight. */
function noteUnknownVenues(listings, dataDir, report) {
  const { venue } = loadCalendars(dataDir);
  const named = new Set(listings.map(({ instrument }) => instrument.exchange));
  const unknown = [...named].filter((exchange) => exchange && !venue(exchange).at(0).certain);
  if (unknown.length === 0) return;
  report.progress(
    `no calendar for ${unknown.join(', ')}. Such a venue counts as always open. ` +
      'Give a MIC such as XNYS, or add it to calendars.json in the data folder.',
  );
}

export async function importInstruments({ store, config }, file, report, options = {}) {
  const listings = [];
  let read = 0;
  const rows = /\.json$/i.test(file) ? secRows(file) : tableRows(file, options);
  for await (const [place, readRow] of rows) {
    read += 1;
    try {
      listings.push(readRow());
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      report.skip(place, error.message);
    }
  }
  if (read > 0 && listings.length === 0) throw invalid('No row could be read.');

  const issued = listings.filter(({ company }) => company);
  const ids = await saveCompanies(
    store,
    issued.map(({ company }) => company),
  );
  issued.forEach(({ instrument }, index) => (instrument.companyId = ids[index]));
  await saveInstruments(
    store,
    listings.map(({ instrument }) => instrument),
  );
  noteUnknownVenues(listings, config.dataDir, report);
  return { read, stored: listings.length, skipped: read - listings.length };
}
