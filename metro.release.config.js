/** The Metro configuration of every release bundle: Gradle's, Xcode's and `npm run bundle`'s. */
const config = require('./metro.config');
const {requireSettings} = require('./scripts/settings');

const settings = requireSettings([
  'PUBLIC_URL',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'SENTRY_DSN',
]);

// babel-preset-expo inlines only the variables that have this prefix.
Object.assign(process.env, {
  EXPO_PUBLIC_URL: settings.PUBLIC_URL,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: settings.FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: settings.FIREBASE_API_KEY,
  EXPO_PUBLIC_SENTRY_DSN: settings.SENTRY_DSN,
});

// Metro's cache key ignores inlined values, so it would reuse those of an earlier build.
module.exports = {...config, cacheVersion: JSON.stringify(settings)};
