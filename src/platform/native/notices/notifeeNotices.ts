import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {
  NOTICE_KINDS,
  type NoticeItem,
  type NoticeTopic,
} from '../../../../domain/notices/types';
import type {LocalNotice, LocalNotices} from '../../notices';

const HEADS_UP_TOPICS: NoticeTopic[] = [
  'matches',
  'matchAlerts',
  'messages',
  'clubs',
];

/** Notifee renders an Android body as HTML, and the body holds users' names. */
function escapeBody(body: string): string {
  return Platform.OS === 'android'
    ? body.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : body;
}

async function displayNotice({item, title, body}: LocalNotice): Promise<void> {
  const {topic} = NOTICE_KINDS[item.notice.kind];
  await notifee.createChannel({
    id: topic,
    name: title,
    sound: 'default',
    importance: HEADS_UP_TOPICS.includes(topic)
      ? AndroidImportance.HIGH
      : AndroidImportance.DEFAULT,
  });
  await notifee.displayNotification({
    id: item.notice.id,
    title,
    body: escapeBody(body),
    data: {item: JSON.stringify(item)},
    android: {
      channelId: topic,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {threadId: topic, sound: 'default'},
  });
}

/** Call it while the entry module loads: notifee needs its background handler by then. */
export function createNotifeeNotices(): LocalNotices {
  let pressHandler: ((item: NoticeItem) => void) | null = null;
  let pendingItem: NoticeItem | null = null;

  function deliverPendingPress(): void {
    if (pressHandler && pendingItem) {
      pressHandler(pendingItem);
      pendingItem = null;
    }
  }

  function recordPress(notification: Notification | undefined): void {
    const serializedItem = notification?.data?.item;
    if (typeof serializedItem === 'string') {
      pendingItem = JSON.parse(serializedItem) as NoticeItem;
      deliverPendingPress();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => recordPress(initial?.notification));
  }

  return {
    displayNotice,
    cancelNotices: noticeIds => notifee.cancelDisplayedNotifications(noticeIds),
    setBadgeCount: count => notifee.setBadgeCount(count),
    onPress(handler) {
      pressHandler = handler;
      deliverPendingPress();
      return () => {
        pressHandler = null;
      };
    },
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
  };
}
