import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {createListenerGateway} from '../../listenerGateway';
import type {NoticesPlatform, PushPermission} from '../../notices';
import type {FirebaseClients} from '../../types';
import {createNotifeeNotices} from './notifeeNotices';

async function getPermission(): Promise<PushPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

export function createNativeNotices(
  firebase: FirebaseClients,
): NoticesPlatform {
  return {
    pushGateway: createListenerGateway(firebase, {
      getPermission,
      requestPermission: () => notifee.requestPermission(),
    }),
    localNotices: createNotifeeNotices(),
  };
}
