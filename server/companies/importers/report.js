import { readFile, stat } from 'node:fs/promises';
import { toInstant } from '@fmd/core/time.js';
import { PDFDocument } from 'pdf-lib';
import { readDay } from '../../importing/dates.js';
import { saveReport } from '../reports/store.js';
import { findCompanyId } from './company.js';

const LARGEST_PDF = 25 * 2 ** 20;

async function countPages(bytes) {
  try {
    return (await PDFDocument.load(bytes, { ignoreEncryption: true })).getPageCount();
  } catch (error) {
    throw new Error('It is not a PDF, or it is damaged.', { cause: error });
  }
}

export async function importReport({ store }, file, { company, title, broker, published }) {
  if ((await stat(file)).size > LARGEST_PDF) throw new Error('It is larger than 25 MB.');
  const companyId = await findCompanyId(store.db, company);
  if (!companyId) throw new Error(`There is no company ${company}.`);
  const day = readDay(published);
  if (!day) throw new Error('Give --published as YYYY-MM-DD.');
  const bytes = await readFile(file);
  const pages = await countPages(bytes);
  const details = { companyId, title, broker, published: toInstant(Date.parse(day)), pages };
  await store.write((trx) => saveReport(trx, details, bytes));
  return { read: 1, stored: 1, skipped: 0 };
}
