import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fmd, launch } from '../testing/cli.js';
import { temporaryFolder } from '../testing/files.js';
import { PASSWORD } from '../testing/server.js';

const KILLS = 20;
const LISTS = ['a', 'b', 'c', 'd'];

test(`no acknowledged write is lost over ${KILLS} kills of the server`, async (t) => {
  const data = ['--data', temporaryFolder()];
  const add = ['user', 'add', 'analyst', '--status', 'active', '--password-stdin', ...data];
  await fmd(add, { input: PASSWORD });
  let server = await launch(['serve', ...data]);
  t.after(() => server.stop('SIGKILL'));
  const headers = { 'content-type': 'application/json' };
  async function call(method, path, body) {
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    assert.equal(response.status, 200);
    return response.json();
  }
  const tokens = await call('POST', '/auth/token', { userId: 'analyst', password: PASSWORD });
  headers.authorization = `Bearer ${tokens.accessToken}`;
  const acknowledged = new Map();

  for (let round = 0; round < KILLS; round++) {
    let left = 8 + round;
    let exited;
    const keepWriting = async (id) => {
      while (!exited) {
        const version = acknowledged.get(id) ?? 0;
        const list = { name: `v${version + 1}`, items: [], version };
        acknowledged.set(id, (await call('PUT', `/watchlists/${id}`, list)).version);
        if (--left === 0) exited = server.stop('SIGKILL');
      }
    };
    await Promise.all(
      LISTS.map((id) => keepWriting(id).catch((error) => assert.ok(exited, error))),
    );
    await exited;

    server = await launch(['serve', ...data]);
    const { watchlists } = await call('GET', '/watchlists');
    for (const [id, version] of acknowledged) {
      assert.ok(watchlists.find((list) => list.id === id).version >= version);
    }
    for (const { id, name, version } of watchlists) {
      assert.equal(name, `v${version}`);
      acknowledged.set(id, version);
    }
  }
});
