import {commands} from '../../../domain/commands';
import {getAccountResource} from '../../../src/services/accounts/resources';
import {SessionManager} from '../../../src/services/accounts/sessionManager';
import {getInboxResource} from '../../../src/services/notices/resources';
import {outboxOperations} from '../../../src/services/offline/outboxOperations';
import {readLanguage} from '../../../src/services/settings/language';
import {createDevice, createMemoryStorage} from '../../support/device';
import {advanceClock, installFakeClock} from './fakeClock';
import storedFormatV1 from './storedFormatV1.json';

installFakeClock();

const ACCOUNT_KEY = getAccountResource('ali').key;

/** Launches on a device where "ali" is signed in. Auth stalls until the test calls `setUser`. */
async function launchApp(storage = createMemoryStorage(storedFormatV1)) {
  const files = {listNames: async () => ['draft.jpg'], removeFile: jest.fn()};
  const device = {
    ...createDevice(storage),
    media: {files},
    shareSheet: {removeSharedFiles: jest.fn()},
  };
  const sessions = [];
  const manager = new SessionManager(
    device,
    session => sessions.push(session),
    device.crashReporter.reportError,
  );
  manager.start();
  await advanceClock();
  return {
    ...device,
    sessions,
    getSession: () => sessions.at(-1),
    getStoredKeys: () => [...storage.values.keys()].sort(),
    async setUser(userId) {
      device.firebase.auth.setUser(userId);
      await advanceClock();
    },
    async startSignOut() {
      void manager.signOutAndErase();
      await advanceClock();
    },
  };
}

describe('stored format v1', () => {
  it('restores a mirrored document', async () => {
    const {queryClient} = (await launchApp()).getSession();

    expect(queryClient.getQueryData(ACCOUNT_KEY)).toMatchObject({
      id: 'ali',
      accountState: 'active',
    });
  });

  it('restores a mirrored list', async () => {
    const {queryClient} = (await launchApp()).getSession();

    expect(queryClient.getQueryData(getInboxResource().key).pages).toEqual([
      {items: [], nextCursor: null},
    ]);
  });

  it('restores a draft whose payload the server still accepts', async () => {
    const [entry] = (await launchApp()).getSession().outbox.getState().entries;

    expect(entry).toMatchObject({
      sequence: 7,
      kind: 'sendMessage',
      refusal: {code: 'serverBusy'},
    });
    expect(commands.sendMessage.input.parse(entry.payload).text).toBe(
      'Yoldayım',
    );
  });

  it('has exactly one operation for each stored kind', () => {
    expect(outboxOperations.map(({kind}) => kind).sort()).toEqual([
      'careerEntry',
      'comment',
      'follow',
      'like',
      'profileDetails',
      'sendMessage',
      'share',
    ]);
  });

  it('restores the language', async () => {
    expect(
      await readLanguage({
        storage: createMemoryStorage(storedFormatV1),
        locale: 'tr-TR',
      }),
    ).toBe('en');
  });
});

describe('SessionManager', () => {
  it('opens the stored session while Auth is still restoring', async () => {
    expect((await launchApp()).getSession().userId).toBe('ali');
  });

  it('keeps that session when Auth restores the same user', async () => {
    const app = await launchApp();

    await app.setUser('ali');

    expect(app.sessions).toHaveLength(1);
  });

  it('launches with a corrupt draft', async () => {
    const app = await launchApp(
      createMemoryStorage({...storedFormatV1, 'user/ali/outbox/v1/8': '{"seq'}),
    );

    expect(app.getSession().outbox.getState().entries).toHaveLength(1);
  });

  it("shows a visitor none of the user's data after an involuntary sign-out", async () => {
    const app = await launchApp();

    await app.setUser(null);

    expect(
      app.getSession().queryClient.getQueryData(ACCOUNT_KEY),
    ).toBeUndefined();
  });

  it('stores only the drafts after an involuntary sign-out', async () => {
    const app = await launchApp();

    await app.setUser(null);

    expect(app.getStoredKeys()).toEqual([
      'language/v1',
      'session/v1',
      'user/ali/outbox/v1/7',
    ]);
    expect(app.media.files.removeFile).not.toHaveBeenCalled();
  });

  it('returns the drafts to the same user after an involuntary sign-out', async () => {
    const app = await launchApp();
    await app.setUser(null);

    await app.setUser('ali');

    expect(app.getSession().outbox.getState().entries).toHaveLength(1);
  });

  it("gives a second account nothing of the first's", async () => {
    const app = await launchApp();
    await app.setUser(null);

    await app.setUser('berk');

    expect(app.getSession().queryClient.getQueryCache().getAll()).toEqual([]);
    expect(app.getSession().outbox.getState().entries).toEqual([]);
    expect(app.getStoredKeys()).toEqual(['language/v1', 'session/v1']);
  });

  it('keeps only the language after a chosen sign-out', async () => {
    const app = await launchApp();
    await app.setUser('ali');

    await app.startSignOut();

    expect(app.getStoredKeys()).toEqual(['language/v1']);
    expect(app.firebase.auth.currentUser).toBeNull();
  });

  it('removes the draft files at a chosen sign-out', async () => {
    const app = await launchApp();

    await app.startSignOut();

    expect(app.media.files.removeFile).toHaveBeenCalledWith('draft.jpg');
  });

  it('removes the data export at a chosen sign-out', async () => {
    const app = await launchApp();

    await app.startSignOut();

    expect(app.shareSheet.removeSharedFiles).toHaveBeenCalled();
  });

  it('signs out at once while Auth is stalled, and stays signed out', async () => {
    const app = await launchApp();

    await app.startSignOut();
    expect(app.getSession().userId).toBeNull();
    await app.setUser('ali');

    expect(app.sessions.map(({userId}) => userId)).toEqual(['ali', null]);
  });

  it('completes an interrupted sign-out at the next launch', async () => {
    const interruptedApp = await launchApp();
    await interruptedApp.startSignOut();

    const app = await launchApp(interruptedApp.storage);
    await app.setUser('ali');

    expect(app.sessions.map(({userId}) => userId)).toEqual([null]);
    expect(app.firebase.auth.currentUser).toBeNull();
  });
});
