import { Refusal } from '@fmd/core/errors.js';
import { InvalidArgumentError, Option } from 'commander';
import { inFile } from '../importing.js';

const HELP = `
The file is CSV with a timestamp, or a date and a time, and last, or bid and ask, oldest first.
volume (the day's total) and yield are optional. The feed key is read from FMD_FEED_KEY.

Example:
  FMD_FEED_KEY=$(fmd key add replay) fmd replay ticks.csv --ric USD/JPY --speed 60`;

function readSpeed(text) {
  if (text === 'max') return Infinity;
  if (!(Number(text) > 0)) throw new InvalidArgumentError('Give a number above 0, or max.');
  return Number(text);
}

function readUrl(text) {
  if (/^https?:\/\/./.test(text)) return text;
  throw new InvalidArgumentError('Begin it with http:// or https://.');
}

async function replay(file, options) {
  const key = process.env.FMD_FEED_KEY;
  if (!key) throw new Error('Set FMD_FEED_KEY to a key from `fmd key add`.');
  const { replayTicks } = await import('../../market/replay.js');
  const skip = (line, reason) => console.error(`${file}: skipped line ${line}: ${reason}`);
  const { accepted, skipped } = await replayTicks(file, { ...options, key, skip }).catch(
    (error) => {
      throw error.syscall || error instanceof Refusal ? inFile(file, error) : error;
    },
  );
  if (accepted === 0) throw new Error(`${file}: No tick was accepted.`);
  console.log(`Sent ${accepted} ticks, skipped ${skipped}.`);
}

export function register(program) {
  program
    .command('replay <file>')
    .description('publish a tick file to a server, each tick stamped as it is sent')
    .requiredOption('--ric <symbol>', 'the instrument that the ticks are for')
    .option('--url <address>', "the server's address", readUrl, 'http://127.0.0.1:8080')
    .option('--speed <n|max>', "how many times faster than the file's own pace", readSpeed, 1)
    .addOption(
      new Option('--decimal <mark>', 'for a file that leaves it in doubt').choices([
        'point',
        'comma',
      ]),
    )
    .addHelpText('after', HELP)
    .action(replay);
}
