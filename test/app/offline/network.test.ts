import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {FirebaseError} from 'firebase/app';
import {enableNetwork} from 'firebase/firestore';
import {Refusal} from '../../../domain/refusal';
import {monitorConnectivity} from '../../../src/services/core/connectivity';
import {toRefusal} from '../../../src/services/core/errors';
import {startListener} from '../../../src/services/core/listener';
import {sendRequest, sendWithToken} from '../../../src/services/core/request';
import {createDeferred, createDevice} from '../../support/device';
import {advanceClock, installFakeClock} from './fakeClock';

jest.mock('firebase/firestore', () => ({
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
}));

installFakeClock();

describe('startListener', () => {
  let subscriptions;
  let callbacks;
  let stopListener;

  beforeEach(() => {
    subscriptions = [];
    callbacks = {onData: jest.fn(), onRefusal: jest.fn()};
    const subscribe = (_platform, observer) => {
      const subscription = {
        ...observer,
        startedAt: Date.now(),
        unsubscribe: jest.fn(),
      };
      subscriptions.push(subscription);
      return subscription.unsubscribe;
    };
    stopListener = startListener(createDevice(), {subscribe}, callbacks);
  });

  /** Fails the current subscription and returns the seconds until the next one. */
  async function measureBackoff() {
    const failedAt = Date.now();
    subscriptions.at(-1).onError(new FirebaseError('unavailable', ''));
    await jest.advanceTimersToNextTimerAsync();
    return (subscriptions.at(-1).startedAt - failedAt) / 1000;
  }

  it('resubscribes after 2, 4, 8 and then 30 seconds', async () => {
    const delays = [];
    for (let index = 0; index < 5; index += 1) {
      delays.push(await measureBackoff());
    }

    expect(delays).toEqual([2, 4, 8, 30, 30]);
  });

  it('resets the back-off after a snapshot from the server', async () => {
    await measureBackoff();
    await measureBackoff();

    subscriptions.at(-1).onSnapshot(['message'], false);

    expect(await measureBackoff()).toBe(2);
  });

  it("ignores the empty snapshot from the SDK's cache at an offline start", () => {
    subscriptions[0].onSnapshot([], true);

    expect(callbacks.onData).not.toHaveBeenCalled();
  });

  it('reports offline when the first snapshot takes 15 seconds', async () => {
    await advanceClock(15_000);

    expect(callbacks.onRefusal.mock.calls).toMatchObject([[{code: 'offline'}]]);
  });

  it('reports offline when the SDK falls back to its cache', () => {
    subscriptions[0].onSnapshot(['message'], false);

    subscriptions[0].onSnapshot(['message'], true);

    expect(callbacks.onRefusal.mock.calls).toMatchObject([[{code: 'offline'}]]);
  });

  it('unsubscribes when it stops', () => {
    stopListener();

    expect(subscriptions[0].unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('does not resubscribe after it stops', async () => {
    subscriptions[0].onError(new FirebaseError('unavailable', ''));

    stopListener();
    await advanceClock(60_000);

    expect(subscriptions).toHaveLength(1);
  });
});

describe('sendRequest', () => {
  it('refuses a hanging request after 15 seconds and marks the device offline', async () => {
    const outcome = sendRequest(
      createDevice(),
      () => createDeferred().promise,
    ).catch(({code}) => code);

    await advanceClock(15_000);

    expect(await outcome).toBe('timeout');
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('marks the device online after a reply', async () => {
    onlineManager.setOnline(false);

    await sendRequest(createDevice(), async () => 'reply');

    expect(onlineManager.isOnline()).toBe(true);
  });

  it("stays online after the server's refusal", async () => {
    await expect(
      sendRequest(createDevice(), () =>
        Promise.reject(new Refusal('textTooLong')),
      ),
    ).rejects.toMatchObject({code: 'textTooLong'});
    expect(onlineManager.isOnline()).toBe(true);
  });
});

describe('sendWithToken', () => {
  async function startStalledRequest() {
    const device = createDevice();
    const {auth} = device.firebase;
    const refresh = createDeferred();
    const send = jest.fn();
    auth.setUser('ali');
    auth.currentUser.getIdToken = () => refresh.promise;
    const outcome = sendWithToken(device, send).catch(({code}) => code);
    await advanceClock();
    return {auth, refresh, send, outcome};
  }

  it('does not send a request that timed out during the token refresh', async () => {
    const {refresh, send, outcome} = await startStalledRequest();
    await advanceClock(15_000);

    refresh.resolve('token');
    await advanceClock();

    expect(await outcome).toBe('timeout');
    expect(send).not.toHaveBeenCalled();
  });

  it("does not send one user's request with the next user's token", async () => {
    const {auth, refresh, send, outcome} = await startStalledRequest();

    auth.setUser('berk');
    refresh.resolve('token');

    expect(await outcome).toBe('unauthenticated');
    expect(send).not.toHaveBeenCalled();
  });
});

describe('toRefusal', () => {
  it.each([
    ['functions/internal', 'offline'],
    ['auth/network-request-failed', 'offline'],
    ['unavailable', 'offline'],
    ['functions/deadline-exceeded', 'timeout'],
    ['functions/unknown', 'serverBusy'],
    ['permission-denied', 'notAvailable'],
    ['auth/user-token-expired', 'unauthenticated'],
  ])('maps %s to %s', (firebaseCode, expectedCode) => {
    expect(
      toRefusal(createDevice(), new FirebaseError(firebaseCode, '')).code,
    ).toBe(expectedCode);
  });

  it("keeps the server's reason", () => {
    const details = {
      code: 'textTooLong',
      params: {maxLength: 300},
      field: 'text',
    };
    const error = Object.assign(
      new FirebaseError('functions/failed-precondition', ''),
      {details},
    );

    expect(toRefusal(createDevice(), error).toData()).toEqual(details);
  });

  it('reports an unknown error', () => {
    const device = createDevice();
    const error = new TypeError('undefined is not a function');

    expect(toRefusal(device, error).code).toBe('unexpectedError');
    expect(device.reportedErrors).toEqual([error]);
  });
});

describe('monitorConnectivity', () => {
  let stopMonitor;
  const reportConnection = type =>
    NetInfo.addEventListener.mock.lastCall[0]({
      type,
      isConnected: type !== 'none',
    });

  beforeEach(() => {
    global.fetch = jest.fn(async () => ({status: 204}));
    stopMonitor = monitorConnectivity({
      ...createDevice(),
      publicUrl: 'http://127.0.0.1:1',
    });
    enableNetwork.mockClear();
  });
  afterEach(() => stopMonitor());

  it('stays online when NetInfo is wrong', async () => {
    reportConnection('none');
    await advanceClock();

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('goes offline when the server is unreachable too', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    reportConnection('none');
    await advanceClock();

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('returns online within 3 seconds without a NetInfo event', async () => {
    onlineManager.setOnline(false);

    await advanceClock(3000);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it("does not take a captive portal's page for the server", async () => {
    fetch.mockResolvedValue({status: 200});
    onlineManager.setOnline(false);

    await advanceClock(3000);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it.each([
    [['none', 'wifi'], 1],
    [['wifi', 'cellular'], 1],
    [['wifi', 'wifi', 'none'], 0],
  ])(
    'for the connections %j restarts Firestore %i times',
    async (types, restartCount) => {
      types.forEach(reportConnection);
      await advanceClock();

      expect(enableNetwork).toHaveBeenCalledTimes(restartCount);
    },
  );

  it('sends no probe while online', async () => {
    await advanceClock(60_000);

    expect(fetch).not.toHaveBeenCalled();
  });
});
