import type {ReactNativeAsyncStorage} from 'firebase/auth';

function removeIdToken(serializedValue: string): string {
  return JSON.stringify(JSON.parse(serializedValue), (key, value) =>
    key === 'stsTokenManager'
      ? {refreshToken: value.refreshToken, expirationTime: 0}
      : value,
  );
}

/** Wraps `storage` so that Firebase Auth persists the refresh token but no ID token. */
export function createAuthStorage(
  storage: ReactNativeAsyncStorage,
): ReactNativeAsyncStorage {
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, removeIdToken(value)),
    removeItem: key => storage.removeItem(key),
  };
}
