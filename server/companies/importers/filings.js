import { putRecords, recordId } from '../records.js';
import { companyOfCik, isDay, readSecFile } from './company.js';

const textOrNull = (value) => (typeof value === 'string' && value) || null;

/** Reads SEC submissions JSON. Its acceptance times claim UTC and often are not, so days are kept. */
export async function importFilings({ store }, file, report) {
  const document = await readSecFile(file);
  const columns = document.filings?.recent;
  if (!Array.isArray(columns?.accessionNumber)) {
    throw new Error('It has no "filings.recent". Use an SEC submissions file.');
  }
  const filings = columns.accessionNumber.flatMap((accessionNumber, index) => {
    const cell = (name) => textOrNull(columns[name]?.[index]);
    if (!textOrNull(accessionNumber) || !cell('form') || !isDay(cell('filingDate'))) {
      report.skip(`filing ${index + 1}`, 'It lacks an accession number, a form or a filing date.');
      return [];
    }
    return {
      accessionNumber,
      form: cell('form'),
      filed: cell('filingDate'),
      reportDate: isDay(cell('reportDate')) ? cell('reportDate') : null,
      document: cell('primaryDocument'),
      description: cell('primaryDocDescription'),
    };
  });
  const companyId = await companyOfCik(store, document.cik, document.name);
  const records = filings.map((filing) => ({
    id: recordId(companyId, filing.accessionNumber),
    companyId,
    ...filing,
  }));
  const stored = await store.write((trx) => putRecords(trx, 'filings', records));
  const read = columns.accessionNumber.length;
  return { read, stored, skipped: read - filings.length, companyId };
}
