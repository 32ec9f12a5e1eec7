// npm run test:install
// Installs the last commit outside the checkout, as an operator would, and runs its stand-in.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { launch } from '../server/testing/cli.js';
import { temporaryFolder } from '../server/testing/files.js';
import { connectTo } from '../server/testing/stream.js';

const SQLITE_ADDON = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

// `npm run` hands this checkout's settings down, and an operator's shell has none of them.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_local)/.test(name),
  ),
);
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

async function install(source, ...flags) {
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--no-audit', '--prefer-offline', ...flags, source);
  return folder;
}

async function checkStandIn(t, folder) {
  const bin = join(folder, 'node_modules/.bin/fmd');
  const { url, stop } = await launch(['demo', '--data', join(folder, 'demo-data')], { bin });
  t.after(() => stop());
  async function get(path) {
    const response = await fetch(new URL(path, url));
    assert.equal(response.status, 200, path);
    return response.text();
  }
  const [, script] = /<script src="(.+?)"/.exec(await get('/'));
  assert.match(await get(script), /Watchlists/);
  await get('/report-viewer/index.html');

  const signIn = await fetch(`${url}/auth/token`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ userId: 'analyst', password: DEMO_PASSWORD }),
  });
  const stream = await connectTo(url);
  await stream.auth((await signIn.json()).accessToken);
  const [first] = await stream.watch(['ALDB.N']);
  await stream.quote('ALDB.N', ({ last }) => last !== first.last);
  assert.deepEqual(await stop(), [0, null]);
}

test('fmd demo serves the app and live prices from npm pack', async (t) => {
  const packs = temporaryFolder();
  const { stdout } = await npm('.', 'pack', '--json', '--pack-destination', packs);
  const [{ filename, files }] = JSON.parse(stdout);
  assert.deepEqual(
    files.filter(({ path }) => /\.test\.js$|\/testing\//.test(path)),
    [],
  );
  // The next test has SQLite compiled, which takes minutes where no binary can be downloaded.
  const folder = await install(join(packs, filename), '--ignore-scripts');
  cpSync(SQLITE_ADDON, join(folder, SQLITE_ADDON));
  await checkStandIn(t, folder);
});

test('fmd demo serves the app and live prices from a git URL', async (t) => {
  await checkStandIn(t, await install(`git+${pathToFileURL(resolve('.'))}`));
});
