// Builds the web app into app/dist, unless it was built from these very sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expo } from './expo.js';
import { writeServiceWorker } from './service-worker.js';

const STAMP = 'app/dist/sources.sha256';

const scriptsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .map((file) => join(folder, file));

const hash = createHash('sha256');
const sources = ['package-lock.json', 'app/index.js', 'app/App.js', 'app/app.config.js'];
for (const file of [
  ...sources,
  'app/service-worker.js',
  ...scriptsIn('app/src'),
  ...scriptsIn('app/public'),
  ...scriptsIn('core'),
].sort()) {
  hash.update(file).update(readFileSync(file));
}
const stamp = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  expo('export', '--platform', 'web');
  writeServiceWorker('app/dist');
  for (const file of scriptsIn('app/dist'))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  writeFileSync(STAMP, stamp);
}
