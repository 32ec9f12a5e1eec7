import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Decimal } from '@fmd/core/decimal.js';
import { invalid } from '@fmd/core/errors.js';
import { LINES } from '@fmd/core/financials.js';
import { isDay } from '@fmd/core/instruments.js';
import { conceptsOf, KNOWN_CONCEPTS } from '../financials/concepts.js';
import { buildStatements } from '../financials/statements.js';
import { saveFacts } from '../financials/store.js';
import { companyOfCik, readSecFile } from './company.js';

// Proxy statements and 8-Ks repeat figures, sometimes rounded or on another basis.
const REPORT_FORM = /^(10-[KQ]T?|[24]0-F)(\/A)?$/;
const PER_SHARE = new Set(
  LINES.filter(({ kind }) => kind === 'perShare').flatMap(({ key }) => conceptsOf(key)),
);

/** Older SEC files give earnings per share in `USD`, beside others in `USD/shares`. */
const unitOf = (concept, unit) =>
  PER_SHARE.has(concept) && /^[A-Z]{3}$/.test(unit) ? `${unit}/shares` : unit;

function* entriesOf(taxonomies) {
  for (const [taxonomy, concepts] of Object.entries(taxonomies)) {
    for (const [name, concept] of Object.entries(concepts ?? {})) {
      for (const [unit, entries] of Object.entries(concept?.units ?? {})) {
        if (!Array.isArray(entries)) continue;
        for (const entry of entries) yield [`${taxonomy}:${name}`, unit, entry ?? {}];
      }
    }
  }
}

function problemWith({ start, end, val, form, filed }) {
  if (typeof val !== 'number' || Math.abs(val) >= 1e18) return 'Its value is not a number.';
  const isDate = (day) => typeof day === 'string' && day > '1900' && day < '2200' && isDay(day);
  if (![start ?? end, end, filed].every(isDate)) return 'A date is not YYYY-MM-DD.';
  if (start > end) return 'It ends before it starts.';
  if (end > filed) return 'It ends after it was filed.';
  return typeof form === 'string' ? null : 'It names no form.';
}

function toFact(concept, unit, { start = null, end, val, form, filed, accn, fy, fp }) {
  const value = new Decimal(val).toFixed();
  const filing = typeof accn === 'string' ? accn : filed;
  const tags = { fy: Number.isInteger(fy) ? fy : null, fp: typeof fp === 'string' ? fp : null };
  return { concept, unit, start, end, value, form, filed, filing, ...tags };
}

async function importFile({ store }, file, report) {
  const document = await readSecFile(file);
  if (!document.facts) throw invalid('It has no "facts". Use an SEC company facts file.');
  const facts = [];
  let read = 0;
  let skipped = 0;
  let firstProblem;
  for (const [concept, unit, entry] of entriesOf(document.facts)) {
    read += 1;
    if (!KNOWN_CONCEPTS.has(concept)) continue;
    const problem = problemWith(entry);
    if (problem) {
      skipped += 1;
      firstProblem ??= problem;
      report.skip(`a fact of ${concept}`, problem);
    } else if (REPORT_FORM.test(entry.form)) {
      facts.push(toFact(concept, unitOf(concept, unit), entry));
    }
  }
  if (!buildStatements(facts)) {
    const cause = skipped
      ? ` ${skipped} facts were skipped, the first because: ${firstProblem}`
      : '';
    throw invalid(`It reports no fiscal year or quarter in US GAAP or IFRS.${cause}`);
  }
  const companyId = await companyOfCik(store, document.cik, document.entityName);
  await store.write((trx) => saveFacts(trx, companyId, facts));
  return { read, stored: facts.length, skipped, companyId };
}

/** One SEC company facts file, or a folder of them, where a bad file is skipped and counted. */
export async function importFacts(platform, path, report) {
  if (!(await stat(path)).isDirectory()) return importFile(platform, path, report);
  const names = (await readdir(path)).filter((name) => /\.json$/i.test(name)).sort();
  const total = { read: 0, stored: 0, skipped: 0 };
  for (const [index, name] of names.entries()) {
    try {
      const counts = await importFile(platform, join(path, name), report);
      for (const key of Object.keys(total)) total[key] += counts[key];
    } catch (error) {
      total.skipped += 1;
      report.skip(name, error.message);
    }
    if (index % 100 === 99) report.progress(`${index + 1} of ${names.length} files`);
  }
  if (!total.stored) throw invalid('The folder holds no company facts that can be read.');
  return total;
}
