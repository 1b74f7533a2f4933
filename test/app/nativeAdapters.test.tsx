import * as fileSystem from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import {deleteApp} from 'firebase/app';
import {signInWithCustomToken} from 'firebase/auth';
import {createCrashReporter} from '../../src/platform/native/crashReporter';
import {
  fromPickerDate,
  toPickerDate,
} from '../../src/platform/native/dateInput';
import {createFirebaseClients} from '../../src/platform/native/firebase';
import {shareSheet} from '../../src/platform/native/shareSheet';
import {installFakeClock} from './offline/fakeClock';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/var/app/Caches',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

describe('createFirebaseClients', () => {
  // Auth leaves its request timer running after a failed `fetch`.
  installFakeClock();

  const options = {projectId: 'demo-jest', apiKey: 'test'};
  const idToken = `header.${btoa(JSON.stringify({sub: 'user1', iat: 0, exp: 3600}))}.signature`;

  async function signInAndClose() {
    const body = {
      idToken,
      refreshToken: 'stored-refresh-token',
      expiresIn: '3600',
      access_token: idToken,
      refresh_token: 'stored-refresh-token',
      expires_in: '3600',
      users: [{localId: 'user1'}],
    };
    global.fetch = jest.fn(async () => ({ok: true, json: async () => body}));
    const {auth} = createFirebaseClients(options);
    await signInWithCustomToken(auth, 'custom-token');
    await deleteApp(auth.app);
  }

  it('stores the refresh token but no ID token', async () => {
    await signInAndClose();

    const storage = createAsyncStorage('auth');
    const storedText = JSON.stringify(
      await storage.getMany(await storage.getAllKeys()),
    );
    expect(storedText).toContain('stored-refresh-token');
    expect(storedText).not.toContain(idToken);
  });

  it('restores the user after a restart without a network', async () => {
    await signInAndClose();
    global.fetch = jest.fn(() =>
      Promise.reject(new TypeError('Network request failed')),
    );

    const {auth} = createFirebaseClients(options);
    await auth.authStateReady();

    expect(auth.currentUser?.uid).toBe('user1');
    await deleteApp(auth.app);
  });
});

describe('the date picker conversion', () => {
  it.each([
    ['date', '2008-02-29'],
    ['date', '1983-07-31'],
    ['time', '00:00'],
    ['time', '23:30'],
  ])('keeps the %s %s', (mode, value) => {
    expect(fromPickerDate(mode, toPickerDate({mode, value}))).toBe(value);
  });
});

describe('createCrashReporter', () => {
  it('passes errors to Sentry', () => {
    const error = new Error('Render failed');

    createCrashReporter('dsn').reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });

  it('removes personal data from events', () => {
    createCrashReporter('dsn');
    const {beforeSend} = Sentry.init.mock.lastCall[0];

    const event = beforeSend({
      user: {id: 'user1'},
      exception: {
        values: [{value: 'ali@example.com opened /media/1?ticket=secret'}],
      },
    });

    expect(event).toEqual({
      exception: {values: [{value: '[email] opened /media/1'}]},
    });
  });
});

describe('shareSheet', () => {
  it('removes the directory of the files that it has shared', async () => {
    await shareSheet.shareFile({
      name: 'data.json',
      type: 'application/json',
      text: '{}',
    });

    await shareSheet.removeSharedFiles();

    const [removedDirectory] = fileSystem.unlink.mock.lastCall;
    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      `${removedDirectory}/data.json`,
      '{}',
      'utf8',
    );
  });
});
