import { invalid, Refusal } from '@fmd/core/errors.js';
import { createConventions } from '../../importing/conventions.js';
import { createLocalTime } from '../../importing/local-time.js';
import { checkCells, checkLetters, readTable } from '../../importing/table.js';
import { clearSection, listRecords, putRecords, recordId } from '../records.js';
import { findCompanyId } from './company.js';
import { LAYOUTS, need } from './layouts.js';

const MOST_ROWS = 50_000;
const COMPANY = ['companyId', 'ric', 'cik', 'ticker', 'symbol', 'company'];

async function readRows(file, { columns, required }) {
  const rows = [];
  const layout = { columns: { company: COMPANY, ...columns }, required: ['company', ...required] };
  for await (const row of readTable(file, layout)) {
    checkLetters(row);
    if (rows.push(row) > MOST_ROWS) throw invalid('It has more than 50,000 rows. Split it.');
  }
  return rows;
}

/** How this file spells its dates, figures and times. */
function settleStyle(rows, { dates, figures }, options) {
  const conventions = createConventions();
  for (const { line, values, separator } of rows) {
    for (const field of dates) conventions.seeDate(values[field] ?? '', line);
    for (const field of figures) conventions.seeNumber(values[field], separator, line);
  }
  const local = createLocalTime(options.tz ?? 'UTC');
  function instantOf(stamp) {
    if (!options.tz) need(stamp.offset, 'The time needs a zone, such as Z or -05:00, or use --tz.');
    return local.instantOf(stamp);
  }
  return { ...conventions.settle(options), instantOf };
}

/** Numbers the different rows that share an id, such as two bonds announced on one day. */
function createTwinIds() {
  const seen = new Map();
  return (first, fields) => {
    if (!seen.has(first)) seen.set(first, new Map());
    const twins = seen.get(first);
    const content = JSON.stringify(fields);
    if (!twins.has(content)) twins.set(content, twins.size ? recordId(first, twins.size) : first);
    return twins.get(content);
  };
}

async function readRecords(db, rows, layout, style, report) {
  const companyIds = new Map();
  const tellApart = createTwinIds();
  const records = [];
  for (const row of rows) {
    const { line, values } = row;
    try {
      checkCells(row);
      const name = need(values.company?.replaceAll('\0', ''), 'It names no company.');
      if (!companyIds.has(name)) companyIds.set(name, await findCompanyId(db, name));
      const companyId = need(companyIds.get(name), `There is no company ${name}.`);
      const { key, ...fields } = layout.read(values, style);
      const id = recordId(companyId, key);
      const mayRepeat = layout.twins && !values.id;
      records.push({ id: mayRepeat ? tellApart(id, fields) : id, companyId, ...fields });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      report.skip(`line ${line}`, error.message);
    }
  }
  return records;
}

/** A holder has one stake, the newest, whichever order the rows and files come in. */
async function newestStakes(trx, stakes, companyIds) {
  const days = new Map();
  for (const companyId of companyIds) {
    const held = await listRecords(trx, 'holders', companyId, { limit: 1e9 });
    for (const { id, asOf } of held) days.set(id, asOf);
  }
  return stakes.filter(({ id, asOf }) => asOf >= (days.get(id) ?? '') && days.set(id, asOf));
}

/** Imports holders, deals or events from CSV: all readable rows, in one transaction. */
export async function importSection({ store }, section, file, options, report) {
  const layout = LAYOUTS[section];
  const rows = await readRows(file, layout);
  if (rows.length) layout.checkHeadings?.(rows[0].headings);
  const style = settleStyle(rows, layout, options);
  const records = await readRecords(store.db, rows, layout, style, report);
  const skipped = rows.length - records.length;
  if (!records.length) throw invalid('No row could be read.');
  if (skipped && options.replace) {
    throw invalid('Nothing was replaced, as the skipped rows would be lost. Mend them first.');
  }

  const companyIds = new Set(records.map(({ companyId }) => companyId));
  const stored = await store.write(async (trx) => {
    if (options.replace) for (const id of companyIds) await clearSection(trx, section, id);
    const current = section === 'holders' ? await newestStakes(trx, records, companyIds) : records;
    return putRecords(trx, section, current);
  });
  return { read: rows.length, stored, skipped };
}
