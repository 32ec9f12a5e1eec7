import { lockDataFolder } from '../../platform/database/folder.js';
import { dataOption } from '../data.js';

async function move({ data }) {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the PostgreSQL database to fill.');
  await lockDataFolder(data);
  const { moveToPostgres } = await import('../../ops/move.js');
  const { createLog } = await import('../../platform/log.js');
  const count = await moveToPostgres(data, DATABASE_URL, createLog('error'));
  console.log(`Copied ${count} rows to PostgreSQL. ${data} is kept as it was.`);
}

export function register(program) {
  program
    .command('move-to-postgres')
    .description('copy the SQLite store to DATABASE_URL; stop the server first')
    .addOption(dataOption())
    .action(move);
}
