import {hashKey} from '@tanstack/react-query';
import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import App from '../../../App';
import {getMirrorKeyPrefix} from '../../../src/services/offline/mirror';
import {createAuthDouble, createMemoryStorage} from '../../support/device';
import {advanceClock} from '../offline/fakeClock';
import {createTestPlatform} from '../testPlatform';
import {createMirroredData} from './mirroredData';

/** A browser draws a string anywhere. A phone draws it only inside Text. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(findStringsOutsideText);
}

/** Lets storage reads, failing requests and a sheet's animation finish, then checks the tree's strings. */
export async function settleApp() {
  await act(() => advanceClock());
  await act(() => advanceClock(500));
  expect([screen.toJSON()].flat().flatMap(findStringsOutsideText)).toEqual([]);
}

function createSignedInStorage(userId) {
  const mirrorEntries = createMirroredData(userId).map(([queryKey, data]) => [
    getMirrorKeyPrefix(userId) + hashKey(queryKey),
    JSON.stringify({queryKey, data, savedAt: Date.now()}),
  ]);
  return createMemoryStorage({
    'session/v1': JSON.stringify({ownerId: userId, isSignedIn: true}),
    ...Object.fromEntries(mirrorEntries),
  });
}

/** Mounts the whole app from the mirror of `userId`, without a network. It needs the fake clock. */
export async function launchApp(userId, initialUrl = null) {
  const urlListeners = new Set();
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return {remove: () => urlListeners.delete(listener)};
  });
  const onPress = jest.fn();
  const platform = createTestPlatform({
    storage: createSignedInStorage(userId),
    notices: {
      pushGateway: {permission: async () => 'denied'},
      localNotices: {onPress},
    },
  });
  platform.firebase = {...platform.firebase, auth: createAuthDouble()};
  platform.firebase.auth.setUser(userId);

  render(<App platform={platform} />);
  await settleApp();
  return {
    reportError: platform.crashReporter.reportError,
    async openLink(path) {
      act(() =>
        urlListeners.forEach(listener => listener({url: `verkac://${path}`})),
      );
      await settleApp();
    },
    async pressNotice(kind, targetId) {
      onPress.mock.lastCall[0]({
        notice: {id: 'notice', recipientId: userId, kind, targetId},
      });
      await settleApp();
      await settleApp();
    },
  };
}
