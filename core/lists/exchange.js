import Papa from 'papaparse';
import { invalid } from '../errors.js';

const MAX_SIZE = 1_000_000;
const MAX_SYMBOLS = 1000;
const HEADER_ROWS = 10;
const SYMBOL_HEADER = /^(symbol|ticker|ticker symbol|ric|code)$/i;
const SEPARATORS = [',', ';', '\t', '|'];
const FORMULA_GUARD = /^'(?=[=+\-@])/;

export function checkImportSize(size) {
  if (size > MAX_SIZE) throw invalid('That is too long. The limit is 1 MB.');
}

/** The cells under a Symbol heading, or null for text that is no such table. */
function symbolColumn(text) {
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse(text, { delimiter, skipEmptyLines: 'greedy' });
    for (const [index, cells] of data.slice(0, HEADER_ROWS).entries()) {
      const column = cells.findIndex((cell) => SYMBOL_HEADER.test(cell.trim()));
      if (column >= 0) return data.slice(index + 1).map((row) => row[column] ?? '');
    }
  }
  return null;
}

/** The symbols of plain text, a table with a symbol column or a TradingView export, each once. */
export function readSymbols(text) {
  checkImportSize(text.length);
  if (text.includes('\0')) throw invalid('That is not UTF-8 text. Save it as CSV and try again.');
  const words = symbolColumn(text) ?? text.replace(/###[^,\r\n]*/g, '').split(/[\s,;"]+/);
  const symbols = new Set(words.map((word) => word.trim().replace(FORMULA_GUARD, '')));
  symbols.delete('');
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
