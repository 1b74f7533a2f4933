module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/app'],
  testTimeout: 120_000,
  maxWorkers: 2,
  setupFiles: ['./test/app/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!@?(react-native|react-navigation|expo|firebase|shopify|lucide|notifee|standard-navigation))',
  ],
};
