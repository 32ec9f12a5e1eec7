import { Option } from 'commander';
import { importCommand } from '../importing.js';

const load = (name) => import(`../../companies/importers/${name}.js`);

export function register(parent) {
  importCommand(
    parent,
    'facts',
    'SEC company facts JSON: files or a folder',
    async (platform, file, _options, report) =>
      (await load('facts')).importFacts(platform, file, report),
  );

  importCommand(
    parent,
    'filings',
    'SEC submissions JSON',
    async (platform, file, _options, report) =>
      (await load('filings')).importFilings(platform, file, report),
  );

  for (const section of ['holders', 'deals', 'events']) {
    const command = importCommand(
      parent,
      section,
      `company ${section} from CSV`,
      async (platform, ...rest) => (await load('tables')).importSection(platform, section, ...rest),
    )
      .addOption(
        new Option('--date-order <order>', 'how to read 03/04/2025').choices(['dmy', 'mdy']),
      )
      .addOption(new Option('--decimal <mark>', 'the decimal mark').choices(['point', 'comma']))
      .option('--replace', `remove the other ${section} of each company in the file`);
    if (section === 'events') {
      command.option('--tz <zone>', 'the zone of times that name none, such as America/New_York');
    }
  }

  importCommand(parent, 'report', 'a research report as PDF', async (...args) =>
    (await load('report')).importReport(...args),
  )
    .requiredOption('--company <id>', 'a company id, instrument code or CIK')
    .requiredOption('--title <text>', "the report's title")
    .requiredOption('--broker <name>', 'who wrote it')
    .requiredOption('--published <day>', 'YYYY-MM-DD');
}
