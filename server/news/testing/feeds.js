import { readFileSync } from 'node:fs';
import { sample } from '../../testing/files.js';

export const rss = (...items) =>
  `<rss version="2.0"><channel><title>T</title>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`;

/** The samples' own table, as `{ file, items, headline, time }`. */
export function expectedSamples() {
  const sections = readFileSync(sample('EXPECTED.md'), 'utf8').split(/^## /m);
  return sections
    .find((section) => section.startsWith('news'))
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()))
    .filter(([, , items]) => items > 0)
    .map(([, file, items, headline, time]) => ({ file, items: Number(items), headline, time }));
}
