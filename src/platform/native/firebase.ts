import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {initializeFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {REGION} from '../../../domain/deployment';
import {createFirestoreCache} from '../firestoreCache';
import type {FirebaseClients} from '../types';
import {createAuthStorage} from './authStorage';

export function createFirebaseClients(
  options: FirebaseOptions,
): FirebaseClients {
  const app = initializeApp(options);
  const storage = createAuthStorage(createAsyncStorage('auth'));
  return {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(storage),
    }),
    // The streaming transport stalls on some Android networks.
    db: initializeFirestore(app, {
      experimentalForceLongPolling: true,
      localCache: createFirestoreCache(),
    }),
    functions: getFunctions(app, REGION),
  };
}
