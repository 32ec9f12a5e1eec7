import { dataOption, withPlatform } from './data.js';

const SHOWN_SKIPS = 20;
const FILE_FAULTS = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name the files in it.',
  EACCES: 'You may not read this file.',
};

/** The error, worded for the operator and led by the file that caused it. */
export const inFile = (file, error, more = '') =>
  new Error(`${file}: ${FILE_FAULTS[error.code] ?? error.message}${more}`, { cause: error });

/**
 * Adds `fmd import <kind> <files...>` and returns the command, for options of its own.
 * `importFile(platform, file, options, report)` gives `{ read, stored, skipped }` and may call
 * `report.skip(place, reason)` and `report.progress(text)`.
 */
export function importCommand(parent, kind, description, importFile) {
  return parent
    .command(`${kind} <files...>`)
    .description(description)
    .addOption(dataOption())
    .option('--json', 'print only {read, stored, skipped}')
    .action((files, options) =>
      withPlatform(options, async (platform) => {
        const total = { read: 0, stored: 0, skipped: 0 };
        for (const [done, file] of files.entries()) {
          const { read, stored, skipped, ...more } = await importFile(
            platform,
            file,
            options,
            createReport(file),
          ).catch((error) => {
            throw inFile(file, error, done > 0 ? ' The files before it were imported.' : '');
          });
          total.read += read;
          total.stored += stored;
          total.skipped += skipped;
          Object.assign(total, more);
        }
        console.log(
          options.json
            ? JSON.stringify(total)
            : `Read ${total.read}, stored ${total.stored}, skipped ${total.skipped}.`,
        );
      }),
    );
}

function createReport(file) {
  let skips = 0;
  return {
    progress: (text) => console.error(`${file}: ${text}`),
    skip(place, reason) {
      skips += 1;
      if (skips <= SHOWN_SKIPS) console.error(`${file}: skipped ${place}: ${reason}`);
      if (skips === SHOWN_SKIPS + 1) console.error(`${file}: further skips are only counted.`);
    },
  };
}
