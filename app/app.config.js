const INDIGO = '#210F47';
// The icon's drawing alone, inside the circle that Android's masks leave.
const MARK = './assets/mark.png';

module.exports = {
  name: 'Financial Market Data',
  slug: 'financial-market-data',
  version: '1.0.0',
  scheme: 'fmd',
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.financialmarketdata', supportsTablet: true },
  android: {
    package: 'app.financialmarketdata',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: INDIGO },
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: '#E6E0E9' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-background-task',
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [{ name: 'notification', path: './assets/notification.png', type: 'small' }],
        },
      },
    ],
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: INDIGO }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Adds the company events that you choose to your calendar, and updates them.',
        remindersPermission: false,
      },
    ],
  ],
};
