import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { saveCompanies } from '../../market/reference.js';
import { temporaryFolder } from '../../testing/files.js';
import { startServer } from '../../testing/server.js';
import { importSection } from '../importers/tables.js';

/** A server with one company, `tarn`, and ways to import and list its sections. */
export async function startWithCompany(t, options) {
  const server = await startServer(t, options);
  await saveCompanies(server.store, [{ id: 'tarn', name: 'Tarn Stores' }]);
  const user = await server.signIn();
  const skips = [];
  const report = { skip: (place, reason) => skips.push(`${place}: ${reason}`) };
  const path = join(temporaryFolder(), 'input');
  const file = (content) => {
    writeFileSync(path, content);
    return path;
  };
  const load = (section, text, flags = {}) =>
    importSection(server, section, file(text), flags, report);
  const list = async (section, id = 'tarn') =>
    (await user.get(`/companies/${id}/${section}`)).body[section];
  return { server, user, skips, report, file, load, list };
}
