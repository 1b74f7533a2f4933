const STAND_IN_PATTERN = /^(dev|test)\//;
const FIREBASE_APP_PATTERN = /node_modules\/@firebase\/app\/dist\//;
const FIREBASE_AUTH_PATTERN = /node_modules\/@firebase\/auth\/dist\//;
const REACT_NATIVE_AUTH_DIRECTORY = 'node_modules/@firebase/auth/dist/rn/';

/** `modulePaths` are relative to the project root. */
export function assertNoStandIns(modulePaths: string[]): void {
  const standIns = modulePaths.filter(path => STAND_IN_PATTERN.test(path));
  if (standIns.length > 0) {
    throw new Error(`The release contains ${standIns.join(', ')}.`);
  }
}

/** Either fault crashes the app at launch with "Component auth has not been registered yet". */
export function assertFirebaseBuilds(modulePaths: string[]): void {
  const appModules = modulePaths.filter(path =>
    FIREBASE_APP_PATTERN.test(path),
  );
  if (appModules.length !== 1) {
    throw new Error(
      `Expected one build of @firebase/app, found [${appModules.join(', ')}].`,
    );
  }
  const authModules = modulePaths.filter(path =>
    FIREBASE_AUTH_PATTERN.test(path),
  );
  if (
    authModules.length === 0 ||
    authModules.some(path => !path.startsWith(REACT_NATIVE_AUTH_DIRECTORY))
  ) {
    throw new Error(
      `Expected the React Native build of @firebase/auth, found [${authModules.join(', ')}].`,
    );
  }
}
