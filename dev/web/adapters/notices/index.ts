import {getAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {createListenerGateway} from '../../../../src/platform/listenerGateway';
import type {NoticesPlatform} from '../../../../src/platform/notices';
import {createFixedTokenGateway} from '../../../pushGateway';
import {createBrowserLocalNotices} from './localNotices';

export function createBrowserNotices(): NoticesPlatform {
  const listenerGateway = createListenerGateway(
    {auth: getAuth(), db: getFirestore()},
    {
      getPermission: async () =>
        Notification.permission === 'default'
          ? 'undetermined'
          : Notification.permission,
      requestPermission: () => Notification.requestPermission(),
    },
  );
  const pushGateway = createFixedTokenGateway(listenerGateway);
  Object.assign(window, {emitPushMessage: pushGateway.emitMessage});
  return {pushGateway, localNotices: createBrowserLocalNotices()};
}
