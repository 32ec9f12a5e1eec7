// npm run test:node -- [WORD...]
import { findTests, runTests } from './node-tests.js';

process.exitCode = await runTests(findTests(['core', 'server'], process.argv.slice(2)));
