import { putRecords, recordId } from '../records.js';
import { companyOfCik, isDay, readSecFile } from './company.js';

const USED = ['form', 'filingDate', 'reportDate', 'primaryDocument', 'primaryDocDescription'];

const textOrNull = (value) =>
  (typeof value === 'string' &&
    value
      .replace(/\p{Cc}+/gu, ' ')
      .trim()
      .slice(0, 200)) ||
  null;

/** Reads SEC submissions JSON. Its acceptance times claim UTC and often are not, so days are kept. */
export async function importFilings({ store }, file, report) {
  const document = await readSecFile(file);
  const columns = document.filings?.recent;
  if (!Array.isArray(columns?.accessionNumber)) {
    throw new Error('It has no "filings.recent". Use an SEC submissions file.');
  }
  const read = columns.accessionNumber.length;
  // The columns are parallel arrays, so a short one would shift its values onto other filings.
  const uneven = USED.find((name) => Array.isArray(columns[name]) && columns[name].length !== read);
  if (uneven) throw new Error(`Its "${uneven}" list is not as long as "accessionNumber".`);

  const filings = columns.accessionNumber.flatMap((_, index) => {
    const cell = (name) => textOrNull(Array.isArray(columns[name]) && columns[name][index]);
    if (!cell('accessionNumber') || !cell('form') || !isDay(cell('filingDate'))) {
      report.skip(
        `filing ${index + 1}`,
        'It lacks an accession number, a form or a YYYY-MM-DD filing date.',
      );
      return [];
    }
    return {
      accessionNumber: cell('accessionNumber'),
      form: cell('form'),
      filed: cell('filingDate'),
      reportDate: isDay(cell('reportDate')) ? cell('reportDate') : null,
      document: cell('primaryDocument'),
      description: cell('primaryDocDescription'),
    };
  });
  if (read > 0 && filings.length === 0) throw new Error('No filing could be read.');
  const companyId = await companyOfCik(store, document.cik, document.name);
  const records = filings.map((filing) => ({
    id: recordId(companyId, filing.accessionNumber),
    companyId,
    ...filing,
  }));
  const stored = await store.write((trx) => putRecords(trx, 'filings', records));
  return { read, stored, skipped: read - filings.length, companyId };
}
