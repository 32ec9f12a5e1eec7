import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, sep } from 'node:path';

const require = createRequire(import.meta.url);
const WORKBOX = ['core', 'routing', 'strategies', 'precaching'].map((part) =>
  require.resolve(`workbox-${part}/build/workbox-${part}.prod.js`),
);
const SOURCE = new URL('../app/service-worker.js', import.meta.url);
const SHELL_FILE = /^(index\.html|favicon\.ico|(_expo|assets)\/.*\.(js|css|png|ttf))$/;

const textOf = (file) => readFileSync(file, 'utf8').replace(/^\/\/# sourceMappingURL.*$/m, '');

/** Writes sw.js into a built web app. Its text changes with any file, which makes browsers update. */
export function writeServiceWorker(dist) {
  const shell = readdirSync(dist, { recursive: true })
    .map((file) => file.replaceAll(sep, '/'))
    .filter((url) => SHELL_FILE.test(url))
    .sort()
    .map((url) => ({
      url,
      revision: createHash('sha256')
        .update(readFileSync(join(dist, url)))
        .digest('hex'),
    }));
  const parts = [...WORKBOX.map(textOf), `const SHELL = ${JSON.stringify(shell)};`, textOf(SOURCE)];
  writeFileSync(join(dist, 'sw.js'), parts.join('\n'));
}
