import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SAMPLES = fileURLToPath(new URL('../../../shared/data/', import.meta.url));

/** Real files that may not be redistributed, kept beside the checkout. */
export const sample = (path) => join(SAMPLES, path);

/** Test options: `test('…', needsSamples, …)`. */
export const needsSamples = { skip: !existsSync(SAMPLES) && '../shared/data is absent' };

/** A new folder that is removed when the process ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'fmd-'));
  folders.push(folder);
  return folder;
}

const folders = [];
process.once('exit', () => {
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});
