import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fmd, launch } from '../server/testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../server/testing/files.js';
import { button, expect, signIn, test } from './support/fixtures.js';
import { createList, pickResult, row } from './support/watchlists.js';

const PASSWORD = 'a long enough password';

async function run(args, options) {
  const { code, stdout, stderr } = await fmd(args, options);
  expect(code, stderr).toBe(0);
  return stdout.trim();
}

test('an empty server takes real instruments and ticks, and the row follows them', async ({
  page,
}) => {
  test.skip(Boolean(needsSamples.skip), 'The samples are absent.');
  test.slow();
  const data = ['--data', temporaryFolder()];
  const pair = join(temporaryFolder(), 'pair.csv');
  await writeFile(
    pair,
    'ric,name,assetClass,currency,exchange,decimals\nUSD/JPY,US dollar / yen,fx,JPY,FX,3\n',
  );
  const account = ['--status', 'active', '--entitlements', 'realtime', '--password-stdin'];
  await run(['user', 'add', 'trader', ...account, ...data], { input: PASSWORD });
  const env = { FMD_FEED_KEY: await run(['key', 'add', 'desk', ...data]) };
  const tickers = sample('instruments/company_tickers_exchange.json');
  await run(['import', 'instruments', tickers, pair, ...data]);

  const server = await launch(['serve', ...data]);
  try {
    await signIn(page, server, 'trader', PASSWORD);
    await createList(page, 'Desk');
    await button(page, 'Add').tap();
    await pickResult(page, 'Apple', 'AAPL');
    await pickResult(page, 'USD/JPY');
    await button(page, 'Done').tap();
    await expect(row(page, 'AAPL')).toContainText('Apple Inc.');
    await expect(row(page, 'USD/JPY')).toContainText('No price');

    const ticks = sample('ticks/truefx-usdjpy-ticks.csv');
    await run(['replay', ticks, '--ric', 'USD/JPY', '--url', server.url, '--speed', 'max'], {
      env,
    });
    await expect(row(page, 'USD/JPY')).toContainText('86.845');
  } finally {
    await server.stop();
  }
});
