// npm run test:cluster -- [WORD...]
// The fault tests, and the server's whole suite again on PostgreSQL and NATS.
import { findTests, runTests } from '../scripts/node-tests.js';
import { startNats, startPostgres } from './services.js';

const files = findTests(['cluster', 'server'], process.argv.slice(2));
const services = [];
try {
  services.push(await startPostgres({ fsync: false }));
  services.push(await startNats());
  const [FMD_TEST_POSTGRES, FMD_TEST_NATS] = services.map(({ url }) => url);
  process.exitCode = await runTests(files, { FMD_TEST_POSTGRES, FMD_TEST_NATS });
} finally {
  for (const service of services) await service.stop();
}
