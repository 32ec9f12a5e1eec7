import { invalid } from '@fmd/core/errors.js';
import Papa from 'papaparse';
import { readLines } from './lines.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 100;
const EMPTY_ROW = /^[\s,;|"]*$/;
// What makes `Prev.Close` no close, and `Volume (000s)` no volume.
const QUALIFIER = /\b(prev|prior|adj)|^[([].*(000|\b(k|mn?|bn|thousands|millions)\b)/i;

/** A heading without case, accents, spaces or punctuation: `<Adj. Close>` is `adjclose`. */
export const headingKey = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9\uFFFD]/g, '');

/** Without what surrounds the name in `Close (USD)`, `4. close` and `AAPL.Close`. */
const bareKey = (text) =>
  headingKey(
    text.replace(/\(.*\)|\[.*\]|^\d\. |^\S+\.(?=\w{3})/g, (part) =>
      QUALIFIER.test(part) ? part : '',
    ),
  );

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

/** Gives `[field, place, rivals]`. Rivals are the later columns that bear the same name. */
function findColumns(headings, columns) {
  const spellings = [headings.map(headingKey), headings.map(bareKey)];
  const placesOf = (name, keys) => keys.flatMap((key, place) => (spells(key, name) ? place : []));
  return Object.entries(columns).flatMap(([field, names]) => {
    const [place, ...rivals] =
      names
        .map(headingKey)
        .flatMap((name) => spellings.map((keys) => placesOf(name, keys)))
        .find((found) => found.length > 0) ?? [];
    return place === undefined ? [] : [[field, place, rivals]];
  });
}

/**
 * The layout that a line shows, if it is the header or, with `given` headings, the first row.
 * Otherwise it has only the required fields that are `missing`.
 */
function findLayout(text, { columns, required, headings: given }) {
  let fewest = required;
  const splits = SEPARATORS.map((separator) => ({ separator, cells: splitCells(text, separator) }));
  for (const { separator, cells } of splits.sort((a, b) => b.cells.length - a.cells.length)) {
    if (given && (cells.length < given.length || !cells.some((cell) => /^\W?\d/.test(cell)))) {
      continue;
    }
    const unnamed = cells.slice(given?.length).map((cell) => cell && '-');
    const headings = given ? [...given, ...unnamed] : cells;
    const places = findColumns(headings, columns);
    const own = required.map((field) => places.find(([found]) => found === field)?.[1]);
    // One column cannot be two required fields.
    const missing = required.filter((_, at) => own[at] === undefined || own.indexOf(own[at]) < at);
    if (missing.length === 0) return { headings, separator, places, text };
    if (missing.length < fewest.length) fewest = missing;
  }
  return { missing: fewest };
}

function refuseHeader({ required, headings: given, hint = '' }, nearest) {
  if (!nearest) throw invalid('The file is empty.');
  const { line, text, missing } = nearest;
  const shown = `"${text.slice(0, 80).replace(/\p{Cc}/gu, ' ')}"`;
  const wanted = new Intl.ListFormat('en-GB').format(required);
  if (given) throw invalid(`No row fits the columns named, which must include ${wanted}.${hint}`);
  const seen =
    missing.length < required.length
      ? `Line ${line}, ${shown}, lacks ${missing.join(', ')}.`
      : `The file begins ${shown}.`;
  throw invalid(`No header with ${wanted} in the first ${HEADER_WITHIN} lines. ${seen}${hint}`);
}

/** As `readTable`, but yields arrays of rows, for files where the cost of each row counts. */
export async function* readTableInBatches(file, table) {
  let layout;
  let nearest;
  let line = 0;

  for await (const lines of readLines(file)) {
    const rows = [];
    for (const text of lines) {
      line += 1;
      if (EMPTY_ROW.test(text)) continue;
      if (!layout && line <= HEADER_WITHIN) {
        const found = findLayout(text, table);
        if (!found.missing) layout = found;
        else if (!nearest || found.missing.length < nearest.missing.length) {
          nearest = { line, text, ...found };
        }
      }
      // Files that were joined end to end repeat their header.
      if (!layout || (!table.headings && text === layout.text)) continue;
      const { headings, separator, places } = layout;
      const cells = splitCells(text, separator);
      const values = {};
      for (const [field, place] of places) values[field] = cells[place];
      rows.push({ line, text, values, cells, headings, places, separator });
    }
    if (!layout && line >= HEADER_WITHIN) break;
    yield rows;
  }
  if (!layout) refuseHeader(table, nearest);
}

/**
 * Streams a table as people save it: any of four separators, titles above the header, empty rows.
 * `columns` maps each field to the headings that may name it, best first. The header is the first
 * row with all `required` fields; `headings` names the leading columns in its place.
 * Yields `{ line, text, values, cells, headings, places, separator }`; a lacking field is undefined.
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

/** Refuses a row of text whose cells are not the ones that its author wrote. */
export function checkCells({ text, cells, headings, separator }) {
  if (cells.slice(headings.length).some(Boolean)) {
    throw invalid('It has more cells than the header. Quote a cell that holds the separator.');
  }
  if (
    Papa.parse(text, { delimiter: separator }).errors.some(({ code }) => code === 'MissingQuotes')
  ) {
    throw invalid('A quote is not closed. A cell cannot hold a line break.');
  }
}

/** Refuses a file whose text would be stored with U+FFFD in place of its accented letters. */
export function checkLetters({ line, values }) {
  const spoiled = Object.values(values).find((value) => value?.includes('\uFFFD'));
  if (spoiled)
    throw invalid(`"${spoiled}" on line ${line} is not UTF-8. Save the file as CSV UTF-8.`);
}
