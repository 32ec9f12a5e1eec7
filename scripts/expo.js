import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const APP = new URL('../app/', import.meta.url);

/** Runs Expo's CLI in app/ with no network. Its output goes to standard error. */
export function expo(...args) {
  const { status } = spawnSync(
    process.execPath,
    [createRequire(APP).resolve('expo/bin/cli'), ...args],
    {
      cwd: fileURLToPath(APP),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      stdio: ['ignore', 2, 2],
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
