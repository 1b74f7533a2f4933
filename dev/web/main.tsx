import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {initializeApp} from 'firebase/app';
import {indexedDBLocalPersistence, initializeAuth} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import App from '../../App';
import {REGION} from '../../domain/deployment';
import {createFirestoreCache} from '../../src/platform/firestoreCache';
import type {Platform} from '../../src/platform/types';
import {connectEmulators, FIREBASE_OPTIONS} from '../connectEmulators';
import {DEFAULT_APP_PORT, getFunctionUrl, getPorts} from '../environment';
import DateWheel from './adapters/DateWheel';
import {createBrowserMedia} from './adapters/media';
import {createBrowserNotices} from './adapters/notices';
import {shareSheet} from './adapters/shareSheet';
import {registerFonts} from './fonts';
import {startSidePanel} from './sidePanel';

const ports = getPorts(Number(window.location.port) - DEFAULT_APP_PORT);
const publicUrl = getFunctionUrl(ports, 'web');
const app = initializeApp(FIREBASE_OPTIONS);
const firebase = {
  auth: initializeAuth(app, {persistence: indexedDBLocalPersistence}),
  db: initializeFirestore(app, {localCache: createFirestoreCache()}),
  functions: getFunctions(app, REGION),
};
connectEmulators(firebase, ports);

// The emulator keeps re-running the queries of a page that left without closing its stream.
window.addEventListener('pagehide', () => disableNetwork(firebase.db));
window.addEventListener(
  'pageshow',
  ({persisted}) => persisted && enableNetwork(firebase.db),
);

const platform: Platform = {
  firebase,
  publicUrl,
  linkOrigins: [window.location.origin],
  storage: createAsyncStorage('app'),
  locale: navigator.language,
  generateUuid: () => crypto.randomUUID(),
  crashReporter: {reportError: error => console.error(error)},
  dateInput: {kind: 'wheel', Wheel: DateWheel},
  shareSheet,
  media: createBrowserMedia(firebase, publicUrl),
  notices: createBrowserNotices(),
};

registerFonts();
startSidePanel();
registerRootComponent(() => <App platform={platform} />);
