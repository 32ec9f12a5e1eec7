import { dataOption } from '../data.js';

function loadBackups() {
  if (process.env.DATABASE_URL) {
    throw new Error('DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL.');
  }
  return import('../../ops/backup.js');
}

export function register(program) {
  program
    .command('backup')
    .description('copy the database to a file, also while the server runs')
    .argument('<file>', 'the backup to create')
    .addOption(dataOption())
    .action(async (file, { data }) => {
      await (await loadBackups()).backUp(data, file);
      console.log(`Backed up ${data} to ${file}.`);
    });

  program
    .command('restore')
    .description('make a new data folder from a backup')
    .argument('<file>', 'the backup to read')
    .addOption(dataOption())
    .action(async (file, { data }) => {
      await (await loadBackups()).restore(file, data);
      console.log(`Restored ${file} to ${data}.`);
    });
}
