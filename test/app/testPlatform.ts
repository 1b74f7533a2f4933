import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {dateInput} from '../../src/platform/native/dateInput';
import {createFirebaseClients} from '../../src/platform/native/firebase';
import {createTestMedia} from './media/testMedia';

let firebase;
let storageCount = 0;

/** A platform with empty storage and no network: every `fetch` fails. */
export function createTestPlatform(overrides = {}) {
  global.fetch = jest.fn(() =>
    Promise.reject(new TypeError('Network request failed')),
  );
  firebase ??= createFirebaseClients({projectId: 'demo-jest', apiKey: 'test'});
  storageCount += 1;
  return {
    firebase,
    publicUrl: 'http://127.0.0.1:1',
    linkOrigins: [],
    storage: createAsyncStorage(`test-${storageCount}`),
    locale: 'en-GB',
    crashReporter: {reportError: jest.fn()},
    dateInput,
    shareSheet: {shareText: jest.fn(), shareFile: jest.fn()},
    media: createTestMedia(),
    ...overrides,
  };
}
