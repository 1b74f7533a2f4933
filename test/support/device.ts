/** The AsyncStorage calls that the app uses, on a Map that tests can inspect. */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** The Auth calls that the app uses. It stays in its restore until the first `setUser`. */
export function createAuthDouble() {
  const listeners = new Set();
  let completeRestore;
  const restored = new Promise(resolve => (completeRestore = resolve));
  const auth = {
    currentUser: null,
    authStateReady: () => restored,
    onAuthStateChanged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setUser(uid) {
      auth.currentUser = uid && {uid, getIdToken: async () => 'token'};
      completeRestore();
      listeners.forEach(listener => listener(auth.currentUser));
    },
    signOut: async () => auth.setUser(null),
  };
  return auth;
}

/** The part of a Platform that the offline layer uses. */
export function createDevice(storage = createMemoryStorage()) {
  const reportedErrors = [];
  return {
    storage,
    reportedErrors,
    crashReporter: {reportError: error => reportedErrors.push(error)},
    firebase: {auth: createAuthDouble()},
  };
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, {resolve, reject}),
  );
  return deferred;
}
