import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { backendFor } from './backend.js';

const FMD = fileURLToPath(new URL('../cli/fmd.js', import.meta.url));

const SQLITE_COMMANDS = ['demo', 'backup', 'restore', 'move-to-postgres'];

async function spawnFmd(args, env, bin = FMD) {
  const dataDir = args.includes('--data') && args[args.indexOf('--data') + 1];
  const chooses = !dataDir || env?.DATABASE_URL || SQLITE_COMMANDS.includes(args[0]);
  const { databaseUrl, natsUrl } = chooses ? {} : await backendFor(dataDir);
  // Never the developer's own DATABASE_URL.
  const settings = { FMD_LOG_LEVEL: 'error', DATABASE_URL: databaseUrl, NATS_URL: natsUrl };
  return spawn(process.execPath, [bin, ...args], { env: { ...process.env, ...settings, ...env } });
}

/** Runs an `fmd` command to its end: `{ code, stdout, stderr }`. */
export async function fmd(args, { input = '', env } = {}) {
  const child = await spawnFmd(args, env);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}

/** Starts `fmd serve` or `fmd demo`, on a free port unless `args` names one. `bin` is another fmd. */
export async function launch(args, { env, bin } = {}) {
  const child = await spawnFmd(args.includes('--port') ? args : [...args, '--port', '0'], env, bin);
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'exit');
  let output = '';
  for await (const line of createInterface(child.stdout)) {
    output += `${line}\n`;
    const url = /^Ready at (\S+)\/app\/$/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    const stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    };
    return { url, output, feedKey: /fmd_\S+/.exec(output)?.[0], pid: child.pid, stop };
  }
  throw new Error(`fmd ${args[0]} ended before it was ready.`);
}
