import 'expo/virtual/streams';
import {registerRootComponent} from 'expo';
import App from './App';
import {createNativePlatform} from './src/platform/native';
import {createCrashReporter} from './src/platform/native/crashReporter';
import {createFirebaseClients} from './src/platform/native/firebase';

// Babel inlines each EXPO_PUBLIC_ variable when the release bundle is built.
const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
const firebase = createFirebaseClients({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});
const platform = createNativePlatform(
  firebase,
  process.env.EXPO_PUBLIC_URL,
  crashReporter,
);

registerRootComponent(() => <App platform={platform} />);
