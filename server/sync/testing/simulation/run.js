// npm run test:sync -- [--seeds 10000] [--first 0]
// Runs the batches that hold those seeds, on every core.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { addCounts, BATCH, simulateBatch } from './index.js';

async function main() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '10000' },
      first: { type: 'string', default: '0' },
    },
  });
  const [first, seeds] = [Number(values.first), Number(values.seeds)];
  if (!(first >= 0 && seeds > 0)) throw new Error('--first and --seeds take whole numbers.');
  const end = Math.ceil((first + seeds) / BATCH);
  let next = Math.floor(first / BATCH);
  const totals = { seeds: 0, failedBatches: 0 };

  async function work() {
    const child = fork(new URL(import.meta.url));
    child.on('exit', (code) => code && process.exit(code));
    while (next < end) {
      child.send({ batch: next++ });
      const [counts] = await once(child, 'message');
      console.log(JSON.stringify(addCounts(totals, { seeds: BATCH, ...counts })));
    }
    child.disconnect();
  }
  await Promise.all(Array.from({ length: Math.min(end - next, availableParallelism()) }, work));
  if (totals.failedBatches > 0) process.exitCode = 1;
}

async function answer({ batch }) {
  const counts = await simulateBatch(batch).catch((error) => {
    console.error(error);
    return { failedBatches: 1 };
  });
  process.send(counts);
}

if (process.send) process.on('message', answer);
else await main();
