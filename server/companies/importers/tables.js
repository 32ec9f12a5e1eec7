import { DEAL_TYPES, EVENT_TYPES } from '@fmd/core/companies.js';
import { invalid, Refusal } from '@fmd/core/errors.js';
import { toInstant } from '@fmd/core/time.js';
import { createConventions } from '../../importing/conventions.js';
import { readDay, readStamp } from '../../importing/dates.js';
import { isMissing, readNumber } from '../../importing/numbers.js';
import { headingKey, readTable } from '../../importing/table.js';
import { putRecords, recordId } from '../records.js';
import { findCompanyId } from './company.js';

const MOST_ROWS = 50_000;
const COMPANY = ['companyId', 'company', 'ric', 'cik'];

function need(value, reason) {
  if (value == null || value === '') throw invalid(reason);
  return value;
}

const needDay = (text, { dateOrder }) => need(readDay(text, dateOrder), 'The date cannot be read.');

function needType(text = '', types) {
  const names = Object.keys(types);
  const type = names.find((name) => [name, types[name]].map(headingKey).includes(headingKey(text)));
  return need(type, `The type must be one of ${names.join(', ')}.`);
}

function needAmount(text, { decimalMark }, most = Infinity) {
  const amount = need(readNumber(text, decimalMark), 'The figure is not a number.');
  if (amount < 0 || amount > most) throw invalid('The figure is out of range.');
  return amount;
}

/** A day alone stays a day, for an all-day event. A time must say its zone. */
function needMoment(text, { dateOrder }) {
  const { day, clock, offset } = need(readStamp(text, dateOrder), 'The date cannot be read.');
  if (clock === null) return day;
  need(offset, 'The time needs a zone, such as Z or -05:00.');
  return toInstant(Date.parse(day) + clock - offset);
}

/** `read` gives a row's record and the `key` that tells it from the company's others. */
const TABLES = {
  holders: {
    columns: {
      holderName: ['holderName', 'holder', 'name'],
      pctHeld: ['pctHeld', '% held', 'percent'],
      asOf: ['asOf', 'date'],
    },
    required: ['holderName', 'pctHeld', 'asOf'],
    dates: ['asOf'],
    figures: ['pctHeld'],
    read(row, style) {
      const holderName = need(row.holderName, 'The holder has no name.');
      const asOf = needDay(row.asOf, style);
      return {
        key: [holderName, asOf],
        holderName,
        pctHeld: needAmount(row.pctHeld, style, 100),
        asOf,
      };
    },
  },
  deals: {
    columns: {
      id: ['id'],
      type: ['type'],
      announced: ['announced', 'date'],
      valueUsd: ['valueUsd', 'value'],
      status: ['status'],
      title: ['title'],
    },
    required: ['type', 'announced', 'status'],
    dates: ['announced'],
    figures: ['valueUsd'],
    read(row, style) {
      const type = needType(row.type, DEAL_TYPES);
      const announced = needDay(row.announced, style);
      const title = row.title || null;
      const valueUsd = isMissing(row.valueUsd) ? null : needAmount(row.valueUsd, style);
      const status = need(row.status, 'The deal has no status.');
      return { key: row.id || [type, announced, title], type, announced, valueUsd, status, title };
    },
  },
  events: {
    columns: {
      id: ['id'],
      type: ['type'],
      start: ['start', 'date'],
      end: ['end'],
      title: ['title'],
    },
    required: ['type', 'start', 'title'],
    dates: ['start', 'end'],
    figures: [],
    read(row, style) {
      const type = needType(row.type, EVENT_TYPES);
      const title = need(row.title, 'The event has no title.');
      const start = needMoment(row.start, style);
      const end = isMissing(row.end) ? null : needMoment(row.end, style);
      if (end && (end.length !== start.length || end < start)) {
        throw invalid('The end must follow the start, and both be days or both be times.');
      }
      const allDay = !start.includes('T');
      return { key: row.id || [type, title, start.slice(0, 10)], type, start, end, allDay, title };
    },
  },
};

/** Imports holders, deals or events from CSV: all readable rows, in one transaction. */
export async function importSection({ store }, section, file, options, report) {
  const { columns, required, dates, figures, read } = TABLES[section];
  const rows = [];
  const layout = { columns: { company: COMPANY, ...columns }, required: ['company', ...required] };
  for await (const row of readTable(file, layout)) {
    if (rows.push(row) > MOST_ROWS) throw invalid('It has more than 50,000 rows. Split it.');
  }
  const cellsOf = (fields) => rows.flatMap(({ values }) => fields.map((field) => values[field]));
  const conventions = createConventions();
  for (const cell of cellsOf(dates)) conventions.seeDate(cell ?? '');
  for (const cell of cellsOf(figures)) conventions.seeNumber(cell);
  const style = conventions.settle(options);

  const companyIds = new Map();
  const records = [];
  for (const { line, values } of rows) {
    try {
      const name = need(values.company?.replaceAll('\0', ''), 'It names no company.');
      if (!companyIds.has(name)) companyIds.set(name, await findCompanyId(store.db, name));
      const companyId = need(companyIds.get(name), `There is no company ${name}.`);
      const { key, ...fields } = read(values, style);
      records.push({ id: recordId(companyId, key), companyId, ...fields });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      report.skip(`line ${line}`, error.message);
    }
  }
  if (!records.length) throw invalid('No row could be read.');
  const stored = await store.write((trx) => putRecords(trx, section, records));
  return { read: rows.length, stored, skipped: rows.length - records.length };
}
