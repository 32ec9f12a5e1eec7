import { invalid } from '@fmd/core/errors.js';
import Papa from 'papaparse';
import { readLines } from './lines.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 30;
const EMPTY_ROW = /^[\s,;|"]*$/;

/** A heading without case, accents, spaces or punctuation: `<Adj. Close>` is `adjclose`. */
export const headingKey = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9\uFFFD]/g, '');

/** Without what surrounds the name in `Close (USD)`, `4. close` and `AAPL.Close`. */
const bareKey = (text) => headingKey(text.replace(/\(.*\)|\[.*\]|^\d\. |^\S+\.(?=\w{3})/g, ''));

/** U+FFFD stands for an accented letter that was saved in a legacy code page. */
const spells = (key, name) =>
  key.length === name.length &&
  [...key].every((letter, place) => letter === name[place] || letter === '\uFFFD');

/** Quotes never span lines here, so one stray quote costs one row and not the rest of the file. */
function splitCells(text, delimiter) {
  if (!text.includes('"')) return text.split(delimiter).map((cell) => cell.trim());
  // Papa sees a quote only at the very start of a cell.
  const tight = text.replaceAll(`${delimiter} "`, `${delimiter}"`).replace(/^ +/, '');
  return Papa.parse(tight, { delimiter, newline: '\n' }).data[0].map((cell) => cell.trim());
}

function findColumns(headings, columns) {
  const spellings = [headings.map(headingKey), headings.map(bareKey)];
  return Object.entries(columns).flatMap(([field, names]) => {
    const place = names
      .map(headingKey)
      .flatMap((name) => spellings.map((keys) => keys.findIndex((key) => spells(key, name))))
      .find((found) => found >= 0);
    return place === undefined ? [] : [[field, place]];
  });
}

/** The layout that a line shows, if it is the header or, with `given` headings, the first row. */
function findLayout(text, { columns, required, headings: given }) {
  const splits = SEPARATORS.map((separator) => ({ separator, cells: splitCells(text, separator) }));
  for (const { separator, cells } of splits.sort((a, b) => b.cells.length - a.cells.length)) {
    if (given && (cells.length < given.length || !cells.some((cell) => /^\W?\d/.test(cell)))) {
      continue;
    }
    const unnamed = cells.slice(given?.length).map((cell) => cell && '-');
    const headings = given ? [...given, ...unnamed] : cells;
    const places = findColumns(headings, columns);
    if (required.every((field) => places.some(([found]) => found === field))) {
      return { headings, separator, places, text };
    }
  }
  return null;
}

/** As `readTable`, but yields arrays of rows, for files where the cost of each row counts. */
export async function* readTableInBatches(file, table) {
  const { required, headings: given, hint = '' } = table;
  let layout;
  let line = 0;

  for await (const lines of readLines(file)) {
    const rows = [];
    for (const text of lines) {
      line += 1;
      if (EMPTY_ROW.test(text)) continue;
      if (!layout && line <= HEADER_WITHIN) layout = findLayout(text, table);
      // Files that were joined end to end repeat their header.
      if (!layout || (!given && text === layout.text)) continue;
      const { headings, separator, places } = layout;
      const cells = splitCells(text, separator);
      const values = {};
      for (const [field, place] of places) values[field] = cells[place];
      rows.push({ line, values, cells, headings, separator });
    }
    if (!layout && line >= HEADER_WITHIN) break;
    yield rows;
  }
  if (layout) return;
  const wanted = given
    ? `row that fits the columns named, which must include ${required.join(' and ')},`
    : `header with ${required.join(' and ')}`;
  throw invalid(`No ${wanted} in the first ${HEADER_WITHIN} lines.${hint}`);
}

/**
 * Streams a table as people save it: any of four separators, titles above the header, empty rows.
 * `columns` maps each field to the headings that may name it, best first. The header is the first
 * row with all `required` fields; `headings` names the leading columns in its place.
 * Yields `{ line, values, cells, headings, separator }`; a field that the row lacks is undefined.
 */
export async function* readTable(file, table) {
  for await (const rows of readTableInBatches(file, table)) yield* rows;
}

/** Whether a row's cells have slipped against the header, so that no column can be trusted. */
export function isRagged({ cells, headings, separator }) {
  const named = headings.findLastIndex(Boolean) + 1;
  const spare = cells.findLastIndex(Boolean) + 1 - named;
  // An unquoted number can hold a comma. Elsewhere a spare cell is a column without a heading.
  return cells.length < named || spare > (separator === ',' ? 0 : 1);
}
