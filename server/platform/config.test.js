import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

test('a setting that cannot be used is refused by name', () => {
  const wrong = { FMD_RATE_LIMIT: '0', FMD_LOG_LEVEL: 'loud', FMD_TRUSTED_PROXIES: 'true' };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(() => readConfig({ [name]: value }), new RegExp(`${name} must be`));
  }
  const { trustedProxies } = readConfig({ FMD_TRUSTED_PROXIES: '127.0.0.0/8, ::1' });
  assert.deepEqual(trustedProxies, ['127.0.0.0/8', '::1']);
});

test('an address that cannot work stops the start, and an empty setting is none', () => {
  for (const name of ['FMD_PUBLIC_URL', 'FMD_SMTP_URL', 'FMD_ALLOWED_ORIGINS']) {
    assert.throws(() => readConfig({ [name]: 'example.com:587' }), new RegExp(name));
  }
  const config = readConfig({ FMD_PUBLIC_URL: '', FMD_ALLOWED_ORIGINS: 'http://localhost:8081/' });
  assert.deepEqual(
    [config.publicUrl, config.allowedOrigins],
    [undefined, ['http://localhost:8081']],
  );
});
