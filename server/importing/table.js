import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable, pipeline } from 'node:stream';
import { invalid } from '@fmd/core/errors.js';
import { parse } from 'csv-parse';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 30;
const LONGEST_ROW = 65_536;
const LARGEST_ZIPPED = 64 * 2 ** 20;

/** A heading without case, accents, spaces or punctuation: `<Adj. Close>` is `adjclose`. */
export const headingKey = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

async function openBytes(file) {
  if (!/\.zip$/i.test(file)) return createReadStream(file);
  let entries = 0;
  const filter = ({ name, originalSize }) => {
    if (!/^(?!__MACOSX).*\.(csv|txt)$/i.test(name)) return false;
    if (originalSize > LARGEST_ZIPPED) throw invalid('The zipped table is over 64 MB. Unzip it.');
    return ++entries === 1;
  };
  const [bytes] = Object.values(unzipSync(await readFile(file), { filter }));
  if (entries !== 1) throw invalid('The zip must hold exactly one .csv or .txt file.');
  return Readable.from([Buffer.from(bytes)]);
}

/** Quotes never span lines here, so one stray quote costs one row and not the rest of the file. */
async function* readLines(file) {
  const lines = parse({
    bom: true,
    delimiter: '\u0001',
    quote: false,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    max_record_size: LONGEST_ROW,
  });
  pipeline(await openBytes(file), lines, () => {});
  let line = 0;
  try {
    for await (const [text] of lines) yield { line: ++line, text };
  } catch (error) {
    throw error.code === 'CSV_MAX_RECORD_SIZE' ? invalid('A row is longer than 64 KB.') : error;
  }
}

function splitCells(text, delimiter) {
  const cells = text.includes('"')
    ? Papa.parse(text, { delimiter, newline: '\n' }).data[0]
    : text.split(delimiter);
  return cells.map((cell) => cell.trim());
}

function findColumns(headings, columns) {
  const keys = headings.map(headingKey);
  return Object.entries(columns).flatMap(([field, names]) => {
    const name = names.map(headingKey).find((key) => keys.includes(key));
    return name ? [[field, keys.indexOf(name)]] : [];
  });
}

/**
 * Streams a table as people save it: any of four separators, titles above the header, empty rows.
 * `columns` maps each field to the headings that may name it, best first. The header is the first
 * row with all `required` fields; `headings` stands in for a file that has none.
 * Yields `{ line, values, cells, headings, separator }`; a field that the row lacks is undefined.
 */
export async function* readTable(file, { columns, required, headings: given, hint = '' }) {
  let header;
  const asHeader = (headings, separator) => {
    const places = findColumns(headings, columns);
    const whole = required.every((field) => places.some(([found]) => found === field));
    return whole && { headings, separator, places };
  };
  const widestFirst = (text) =>
    SEPARATORS.map((separator) => [splitCells(text, separator), separator]).sort(
      ([a], [b]) => b.length - a.length,
    );

  for await (const { line, text } of readLines(file)) {
    if (!header && line > HEADER_WITHIN) break;
    if (/^[\s,;|"]*$/.test(text)) continue;
    if (!header) {
      header = widestFirst(text)
        .map(([cells, separator]) =>
          given
            ? cells.length === given.length && asHeader(given, separator)
            : asHeader(cells, separator),
        )
        .find(Boolean);
      if (!header || !given) continue;
    }
    const cells = splitCells(text, header.separator);
    const values = {};
    for (const [field, place] of header.places) values[field] = cells[place];
    yield { line, values, cells, headings: header.headings, separator: header.separator };
  }
  if (!header) {
    throw invalid(
      `No header with ${required.join(' and ')} in the first ${HEADER_WITHIN} lines.${hint}`,
    );
  }
}

/** Whether a row's cells have slipped against the header, so that no column can be trusted. */
export function isRagged({ cells, headings }) {
  const named = headings.findLastIndex(Boolean) + 1;
  return cells.length < named || cells.findLastIndex(Boolean) >= named;
}
