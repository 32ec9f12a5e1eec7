import { Option } from 'commander';
import { importCommand } from '../importing.js';

const withConventions = (command) =>
  command
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2025').choices(['dmy', 'mdy']))
    .addOption(new Option('--decimal <mark>', 'the decimal mark').choices(['point', 'comma']));

const series =
  (source) =>
  async (...job) => {
    const module = await import('../../history/imports/series.js');
    return module.importSeries(module[source], ...job);
  };

async function bars(platform, file, options, report) {
  const { importBars } = await import('../../history/imports/bars.js');
  return importBars(platform, file, options, report);
}

export function register(parent) {
  withConventions(importCommand(parent, 'bars', "one instrument's daily or intraday bars", bars))
    .requiredOption('--ric <ric>', 'the instrument, which is added if new')
    .option('--tz <zone>', 'the zone of times that name none, such as America/New_York')
    .option('--columns <names>', 'the columns in order, such as date,open,high,low,close')
    .addOption(
      new Option('--adjusted <answer>', 'whether prices allow for splits').choices(['yes', 'no']),
    )
    .addOption(
      new Option('--interval <kind>', 'where the file misleads').choices(['daily', 'intraday']),
    )
    .option('--overwrite', 'store the file although it seems to be of another instrument')
    .option('--name <name>', "the instrument's name")
    .option('--asset-class <class>', 'its asset class')
    .option('--currency <code>', 'its currency')
    .option('--exchange <mic>', 'its venue');
  for (const [kind, description, source] of [
    ['fx', 'ECB euro reference rates', 'ECB_RATES'],
    ['rates', 'US Treasury par yields', 'TREASURY_RATES'],
  ]) {
    withConventions(importCommand(parent, kind, description, series(source))).option(
      '--overwrite',
      'store the file although most of its figures differ from the stored ones',
    );
  }
}
