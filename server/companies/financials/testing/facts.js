import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '../../../testing/files.js';
import { importFacts } from '../../importers/facts.js';

/** `days` is `start/end` or one day. A fact is from a 10-K filed on 2027-02-20 unless it says otherwise. */
export function fact(days, val, fields) {
  const [end, start] = days.split('/').reverse();
  return { start, end, val, form: '10-K', filed: '2027-02-20', ...fields };
}

/** Imports a file in which each US GAAP concept, or `taxonomy:Concept`, has a list of facts. */
export function loadFacts(server, concepts) {
  const facts = {};
  for (const [key, entries] of Object.entries(concepts)) {
    const [name, taxonomy = 'us-gaap'] = key.split(':').reverse();
    const usual = /PerShare/.test(name) ? 'USD/shares' : /Shares/.test(name) ? 'shares' : 'USD';
    const units = {};
    for (const { unit = usual, ...entry } of entries) (units[unit] ??= []).push(entry);
    (facts[taxonomy] ??= {})[name] = { units };
  }
  return loadDocument(server, { cik: 42, entityName: 'TARN STORES', facts });
}

export function loadDocument(server, document) {
  const file = join(temporaryFolder(), 'facts.json');
  writeFileSync(file, JSON.stringify(document));
  return importFacts(server, file, { skip() {}, progress() {} });
}

export async function readerOf(server) {
  const user = await server.signIn();
  const table = async (id, period) =>
    (await user.get(`/companies/${id}/financials?period=${period}`)).body;
  const at = async (id, period, end) =>
    (await table(id, period)).periods.find((each) => each.end === end);
  return { user, table, at };
}
