import { dataOption, withPlatform } from '../data.js';

const describe = ({ id, published, broker, title }) =>
  [id, published.slice(0, 10), broker, title].join('\t');

async function list({ store }, company) {
  const { findCompanyId } = await import('../../companies/importers/company.js');
  const { listRecords } = await import('../../companies/records.js');
  const companyId = await findCompanyId(store.db, company);
  if (!companyId) throw new Error(`There is no company ${company}.`);
  for (const report of await listRecords(store.db, 'reports', companyId)) {
    console.log(describe(report));
  }
}

async function remove({ store }, id) {
  const { removeReport } = await import('../../companies/reports/store.js');
  const { title } = await store.write((trx) => removeReport(trx, id));
  console.log(`Removed ${title}.`);
}

export function register(program) {
  const report = program.command('report').description('list and withdraw research reports');

  report
    .command('list <company>')
    .description("list a company's reports with their ids")
    .addOption(dataOption())
    .action((company, options) => withPlatform(options, (platform) => list(platform, company)));

  report
    .command('remove <id>')
    .description('withdraw a report and erase its PDF')
    .addOption(dataOption())
    .action((id, options) => withPlatform(options, (platform) => remove(platform, id)));
}
