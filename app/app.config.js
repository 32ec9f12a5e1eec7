module.exports = {
  name: 'Financial Market Data',
  slug: 'financial-market-data',
  version: '1.0.0',
  scheme: 'fmd',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.financialmarketdata', supportsTablet: true },
  android: {
    package: 'app.financialmarketdata',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#210F47' },
    blockedPermissions: [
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
    ['expo-splash-screen', { image: './assets/icon.png', backgroundColor: '#210F47' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      { calendarPermission: 'Adds company events to your calendar.', remindersPermission: false },
    ],
  ],
};
