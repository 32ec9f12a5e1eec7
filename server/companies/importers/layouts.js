import { DEAL_TYPES, EVENT_TYPES } from '@fmd/core/companies.js';
import { invalid } from '@fmd/core/errors.js';
import { toInstant } from '@fmd/core/time.js';
import { readDay, readStamp } from '../../importing/dates.js';
import { isMissing, readNumber } from '../../importing/numbers.js';
import { headingKey } from '../../importing/table.js';

const LONGEST_TEXT = 300;

export function need(value, reason) {
  if (value == null || value === '') throw invalid(reason);
  return value;
}

function readText(text = '') {
  if (text.length > LONGEST_TEXT) throw invalid(`A cell is over ${LONGEST_TEXT} characters.`);
  return (
    text
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .normalize('NFC') || null
  );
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

function readDollars(text, style) {
  if (isMissing(text) || /^undisclosed$/i.test(text)) return null;
  const amount = needAmount(text, style);
  const otherCurrency = /\p{Sc}|[A-Z]{3}/u.test(text.replace(/^(US)?\$|(?<![A-Z])\$$|USD/g, ''));
  if (otherCurrency) throw invalid('The value must be in US dollars.');
  return amount;
}

/** `Value (USD m)` or `Value (EUR)` would be stored as that many dollars, or not at all. */
function checkValueHeading(headings) {
  const values = headings.filter((heading) => /value/i.test(heading));
  const isDollars = (heading) =>
    /^(deal)?value(in)?(usd?)?$/.test(headingKey(heading)) && !/(?!\$)\p{Sc}/u.test(heading);
  if (values.length > 0 && !values.some(isDollars)) {
    throw invalid(`The column "${values[0]}" must be in whole US dollars, and be named valueUsd.`);
  }
}

/** A day alone stays a day, for an all-day event. A time must say its zone, or `--tz` must. */
function needMoment(text, { dateOrder, instantOf }) {
  const stamp = need(readStamp(text, dateOrder), 'The date cannot be read.');
  if (stamp.clock === null) return stamp.day;
  return toInstant(need(instantOf(stamp), 'The clocks skipped that time.'));
}

/**
 * Each section's columns. `read` gives a row's fields and the `key` that tells it from the company's
 * other records. Where `twins` are allowed, two rows with no `id` may share a key.
 */
export const LAYOUTS = {
  holders: {
    columns: {
      holderName: ['holderName', 'holder', 'shareholder', 'investor', 'name'],
      pctHeld: ['pctHeld', '% held', 'percent held', 'percent', '% out'],
      asOf: ['asOf', 'as of date', 'date reported', 'date'],
    },
    required: ['holderName', 'pctHeld', 'asOf'],
    dates: ['asOf'],
    figures: ['pctHeld'],
    read(row, style) {
      const holderName = need(readText(row.holderName), 'The holder has no name.');
      const [pctHeld, asOf] = [needAmount(row.pctHeld, style, 100), needDay(row.asOf, style)];
      return { key: holderName.toLowerCase(), holderName, pctHeld, asOf };
    },
  },
  deals: {
    columns: {
      id: ['id', 'deal id'],
      type: ['type', 'deal type'],
      announced: ['announced', 'date announced', 'date'],
      valueUsd: ['valueUsd', 'value in usd', 'deal value usd', 'deal value', 'value'],
      status: ['status'],
      title: ['title', 'description'],
    },
    required: ['type', 'announced', 'status'],
    dates: ['announced'],
    figures: ['valueUsd'],
    checkHeadings: checkValueHeading,
    twins: true,
    read(row, style) {
      const type = needType(row.type, DEAL_TYPES);
      const announced = needDay(row.announced, style);
      const title = readText(row.title);
      const valueUsd = readDollars(row.valueUsd, style);
      const status = need(readText(row.status), 'The deal has no status.');
      return { key: row.id || [type, announced, title], type, announced, valueUsd, status, title };
    },
  },
  events: {
    columns: {
      id: ['id', 'event id'],
      type: ['type', 'event type'],
      start: ['start', 'start date', 'date'],
      time: ['start time', 'time'],
      end: ['end', 'end date'],
      title: ['title', 'event'],
    },
    required: ['type', 'start', 'title'],
    dates: ['start', 'end'],
    figures: [],
    twins: true,
    read(row, style) {
      const type = needType(row.type, EVENT_TYPES);
      const title = need(readText(row.title), 'The event has no title.');
      const start = needMoment(isMissing(row.time) ? row.start : `${row.start} ${row.time}`, style);
      const end = isMissing(row.end) ? null : needMoment(row.end, style);
      if (end && (end.length !== start.length || end < start)) {
        throw invalid('The end must follow the start, and both be days or both be times.');
      }
      const allDay = !start.includes('T');
      return { key: row.id || [type, title, start.slice(0, 10)], type, start, end, allDay, title };
    },
  },
};
