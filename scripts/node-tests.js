import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

/** The test files under `roots` whose paths hold any of `words`, or all of them. */
export function findTests(roots, words) {
  const files = roots
    .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => join(root, file)))
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .filter((file) => words.length === 0 || words.some((word) => file.includes(word)));
  if (files.length > 0) return files;
  console.error(`No test file matches ${words.join(', ')}.`);
  process.exit(1);
}

/** Runs them with Node's test runner, and gives its exit code. */
export async function runTests(files, env) {
  // Node would leave a core idle, which on two cores means one file at a time.
  const concurrency = `--test-concurrency=${Math.min(availableParallelism(), 4)}`;
  const flags = ['--test', '--test-reporter=spec', '--test-timeout=600000', concurrency];
  const runner = spawn(process.execPath, [...flags, ...files], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [code] = await once(runner, 'exit');
  return code ?? 1;
}
