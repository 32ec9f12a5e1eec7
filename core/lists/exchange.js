import Papa from 'papaparse';
import { invalid } from '../errors.js';

const MAX_SIZE = 1_000_000;
const MAX_SYMBOLS = 1000;
const HEADER_ROWS = 20;
const SYMBOL_HEADING = /^((\w+[ _])?(symbol|ticker)s?|ric|code)$/i;
const OTHER_HEADING = /^((company|security) )?(name|description)$|^(price|last|quantity|isin)$/i;
const FILLER = /^(Total|`*)$/;
const SEPARATORS = [',', ';', '\t', '|'];
const FORMULA_GUARD = /^'(?=[=+\-@])/;

export function checkImportSize(size) {
  if (size > MAX_SIZE) throw invalid('That is too long. The limit is 1 MB.');
}

/** Where a row of headings has its symbols, or -1. */
function symbolHeadingOf(cells, isFirstRow) {
  const column = cells.findIndex((cell) => SYMBOL_HEADING.test(cell));
  // RIC and CODE are also tickers, which a plain list may hold.
  const mayBeTicker = /^(RIC|CODE)$/.test(cells[column]) && !(isFirstRow && column === 0);
  return mayBeTicker && !cells.some((cell) => OTHER_HEADING.test(cell)) ? -1 : column;
}

/** The cells under a Symbol heading, or null for text that is no table. */
function symbolColumn(text) {
  let isTable = false;
  for (const delimiter of SEPARATORS) {
    const options = { delimiter, skipEmptyLines: 'greedy', transform: (cell) => cell.trim() };
    const top = Papa.parse(text, { ...options, preview: HEADER_ROWS }).data;
    for (const [index, cells] of top.entries()) {
      const column = symbolHeadingOf(cells, index === 0);
      isTable ||= cells.length > 1 && cells.some((cell) => /^(name|company name)$/i.test(cell));
      if (column < 0) continue;
      const { data, errors } = Papa.parse(text, options);
      if (errors.some(({ code }) => code === 'MissingQuotes')) {
        throw invalid('A quotation mark in that table is never closed.');
      }
      return data.slice(index + 1).map((row) => row[column] ?? '');
    }
  }
  // Read as a plain list, the words of its names would match other companies' tickers.
  if (isTable) throw invalid('That table has no Symbol or Ticker column.');
  return null;
}

// A table's "BRK B" is BRK.B, and no cell may fall apart into words that are other tickers.
const toSymbol = (word) => word.replace(FORMULA_GUARD, '').replace(/[\s,;|"]+/g, '.');

/** The symbols of plain text, a table with a symbol column or a TradingView export, each once. */
export function readSymbols(text) {
  checkImportSize(text.length);
  if (text.includes('\0')) throw invalid('That is not UTF-8 text. Save it as CSV and try again.');
  const words =
    symbolColumn(text.replace(/\r\n?/g, '\n')) ??
    text.replace(/###[^,\r\n]*/g, '').split(/[\s,;|"]+/);
  const symbols = new Set(words.filter((word) => !FILLER.test(word)).map(toSymbol));
  if (!symbols.size) throw invalid('No symbols were found.');
  if (symbols.size > MAX_SYMBOLS) throw invalid(`Import up to ${MAX_SYMBOLS} symbols at a time.`);
  return [...symbols];
}

/** Sorts the server's matches into new instruments, those held or repeated, and unknown symbols. */
export function previewImport(matches, held, room) {
  const seen = new Set(held);
  const preview = { added: [], repeated: [], unmatched: [], overflow: [] };
  for (const { symbol, instrument } of matches) {
    if (!instrument) preview.unmatched.push(symbol);
    else if (seen.has(instrument.ric)) preview.repeated.push(symbol);
    else if (preview.added.length >= room) preview.overflow.push(symbol);
    else preview.added.push(instrument);
    seen.add(instrument?.ric);
  }
  return preview;
}

/** CSV in which no cell can run as a formula. */
export function toCsv(rics, instruments) {
  const data = rics.map((ric) => {
    const { name, assetClass, currency, exchange } = instruments[ric] ?? {};
    return [ric, name, assetClass, currency, exchange];
  });
  const fields = ['Symbol', 'Name', 'Asset class', 'Currency', 'Exchange'];
  // The mark makes spreadsheets read the names as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ });
}
