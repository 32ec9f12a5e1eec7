const { execFileSync } = require('node:child_process');

test('the app asks only for the permissions that it uses', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.sort()).toEqual(['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR']);
  // The development client adds the local network, and removes it from release builds.
  const reasons = Object.keys(ios.infoPlist).filter((key) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key),
  );
  expect(reasons.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ]);
});
