import { readFile, stat } from 'node:fs/promises';
import { toInstant } from '@fmd/core/time.js';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readDay } from '../../importing/dates.js';
import { recordId } from '../records.js';
import { saveReport } from '../reports/store.js';
import { findCompanyId } from './company.js';

const LARGEST_PDF = 25 * 2 ** 20;

/** Opens the file with the viewer's own engine, so that what is stored can be read. */
async function countPages(bytes) {
  const opening = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  try {
    const pdf = await opening.promise;
    await Promise.all([pdf.getPage(1), pdf.getPage(pdf.numPages)]);
    return pdf.numPages;
  } catch (cause) {
    const locked = cause.name === 'PasswordException';
    throw new Error(
      locked ? 'It needs a password to open.' : 'It is not a PDF, or it is damaged.',
      { cause },
    );
  } finally {
    await opening.destroy();
  }
}

function needName(text, flag) {
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (!name || name.length > 200) throw new Error(`Give ${flag} in 1 to 200 characters.`);
  return name;
}

export async function importReport({ store }, file, { company, title, broker, published }) {
  if ((await stat(file)).size > LARGEST_PDF) throw new Error('It is larger than 25 MB.');
  const companyId = await findCompanyId(store.db, company);
  if (!companyId) throw new Error(`There is no company ${company}.`);
  const day = readDay(published);
  if (!day) throw new Error('Give --published as YYYY-MM-DD.');
  const names = { title: needName(title, '--title'), broker: needName(broker, '--broker') };
  const bytes = await readFile(file);
  const pages = await countPages(bytes);
  const id = recordId(companyId, names.broker, names.title, day);
  const details = { id, companyId, ...names, published: toInstant(Date.parse(day)), pages };
  await store.write((trx) => saveReport(trx, details, bytes));
  return { read: 1, stored: 1, skipped: 0 };
}
