import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import type {CrashReporter, FirebaseClients, Platform} from '../types';
import {dateInput} from './dateInput';
import {createNativeMedia} from './media';
import {createNativeNotices} from './notices';
import {shareSheet} from './shareSheet';

export function createNativePlatform(
  firebase: FirebaseClients,
  publicUrl: string,
  crashReporter: CrashReporter,
): Platform {
  return {
    firebase,
    publicUrl,
    linkOrigins: [publicUrl],
    storage: createAsyncStorage('app'),
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    generateUuid: randomUUID,
    crashReporter,
    dateInput,
    shareSheet,
    media: createNativeMedia(firebase, publicUrl),
    notices: createNativeNotices(firebase),
  };
}
