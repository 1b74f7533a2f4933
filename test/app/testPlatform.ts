import {randomUUID} from 'node:crypto';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {deleteApp} from 'firebase/app';
import {disableNetwork} from 'firebase/firestore';
import {dateInput} from '../../src/platform/native/dateInput';
import {createFirebaseClients} from '../../src/platform/native/firebase';
import {createTestMedia} from './media/testMedia';

let firebase;
let storageCount = 0;

// Firestore's timers would keep the Jest process alive.
afterAll(() => firebase && deleteApp(firebase.db.app));

/** A platform with empty storage and no network: Firestore is offline, and every `fetch` fails. */
export function createTestPlatform(overrides = {}) {
  global.fetch = jest.fn(() =>
    Promise.reject(new TypeError('Network request failed')),
  );
  firebase ??= createFirebaseClients({projectId: 'demo-jest', apiKey: 'test'});
  void disableNetwork(firebase.db);
  storageCount += 1;
  return {
    firebase,
    publicUrl: 'http://127.0.0.1:1',
    linkOrigins: [],
    storage: createAsyncStorage(`test-${storageCount}`),
    locale: 'en-GB',
    crashReporter: {reportError: jest.fn()},
    generateUuid: randomUUID,
    dateInput,
    shareSheet: {
      shareText: jest.fn(),
      shareFile: jest.fn(),
      removeSharedFiles: jest.fn(),
    },
    media: createTestMedia(),
    ...overrides,
  };
}
