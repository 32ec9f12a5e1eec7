const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { dependencies } = require('./package.json');

let config;
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  config = JSON.parse(output);
});

/** Gradle merges each library's manifest into the app's, which Expo's own view leaves out. */
function askedByLibraries() {
  const folders = [join(__dirname, 'node_modules'), join(__dirname, '../node_modules')];
  return Object.keys(dependencies)
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .map((library) => join(library, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8').replace(/<!--.*?-->/gs, ''))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

test('Android asks only for the permissions that the app uses', () => {
  const own = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const removed = own.filter(({ $ }) => $['tools:node'] === 'remove');
  const nameOf = ({ $ }) => $['android:name'];
  const asked = [...new Set([...own.map(nameOf), ...askedByLibraries()])]
    .filter((name) => !removed.map(nameOf).includes(name))
    .map((name) => name.replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_CALENDAR',
  ]);
});

test('iOS asks only for the calendar', () => {
  // The development client adds the local network, and removes it from release builds.
  const reasons = Object.keys(config._internal.modResults.ios.infoPlist).filter((key) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key),
  );
  expect(reasons.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ]);
});

test('both platforms open fmd:// links', () => {
  const { ios, android } = config._internal.modResults;
  const [activity] = android.manifest.manifest.application[0].activity;
  const filters = activity['intent-filter'].flatMap(({ data = [] }) => data);
  expect(filters.map(({ $ }) => $['android:scheme'])).toContain('fmd');
  expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'fmd',
  );
});

test('the icons and the splash are our own files', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const images = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
  expect(images.filter((image) => !existsSync(join(__dirname, image)))).toEqual([]);
});
