const path = require('node:path');

const inPackage = (file) =>
  path.join(path.dirname(require.resolve('react/package.json')), '..', file);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/native.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': inPackage('lucide-react-native/dist/cjs/icons/$1.js'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
};
