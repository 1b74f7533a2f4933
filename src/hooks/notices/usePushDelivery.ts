import {focusManager} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef} from 'react';
import {
  isKnownNotice,
  NOTICE_KINDS,
  type NoticeItem,
} from '../../../domain/notices/types';
import type {PushMessage} from '../../platform/notices';
import {callCommand} from '../../services/core/commands';
import {registerPushToken} from '../../services/notices/pushToken';
import {formatLocalNotice} from '../../utils/formatNotice';
import {useAccount} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useIsOnline} from '../core/useIsOnline';
import {usePlatform} from '../core/usePlatform';
import {useSettings} from '../settings/useSettings';
import {useIsNoticeOnScreen, useOpenNotice} from './useOpenNotice';
import {usePushPermission} from './usePushPermission';
import {useUnreadNotices} from './useUnreadNotices';

/** Stores the device's token once per launch, as soon as there is permission and a connection. */
function useTokenRegistration(isGranted: boolean): void {
  const userId = useAccount().id;
  const isOnline = useIsOnline();
  const isRegistered = useRef(false);
  const {run} = useAction(platform => registerPushToken(platform, userId), {
    onSuccess() {
      isRegistered.current = true;
    },
  });
  const registerToken = useEffectEvent(() => run());
  useEffect(() => {
    if (isGranted && isOnline && !isRegistered.current) {
      registerToken();
    }
  }, [isGranted, isOnline]);
}

/** Shows each message of the gateway as a local notice, unless it is muted or its screen is open. */
function useMessageDisplay(isGranted: boolean): void {
  const {pushGateway, localNotices} = usePlatform().notices;
  const userId = useAccount().id;
  const mutedTopics = useSettings().data?.mutedPushTopics ?? [];
  const isOnScreen = useIsNoticeOnScreen();

  const shouldDisplay = (item: NoticeItem): boolean =>
    isKnownNotice(item.notice) &&
    !item.notice.isRead &&
    !mutedTopics.includes(NOTICE_KINDS[item.notice.kind].topic) &&
    !(focusManager.isFocused() && isOnScreen(item));

  const {run} = useAction(async (platform, noticeId: string) => {
    const item = await callCommand(platform, 'getNotice', {noticeId});
    if (item && shouldDisplay(item)) {
      await localNotices.displayNotice({
        item,
        ...formatLocalNotice(item, Date.now()),
      });
    }
  });
  const handleMessage = useEffectEvent(
    ({noticeId, recipientId}: PushMessage) => {
      if (recipientId === userId) {
        run(noticeId);
      }
    },
  );
  useEffect(
    () =>
      isGranted
        ? pushGateway.onMessage(message => handleMessage(message))
        : undefined,
    [isGranted, pushGateway],
  );
}

function usePressHandling(): void {
  const {localNotices} = usePlatform().notices;
  const userId = useAccount().id;
  const openNotice = useOpenNotice();
  const handlePress = useEffectEvent((item: NoticeItem) => {
    if (item.notice.recipientId === userId) {
      openNotice(item);
    }
  });
  useEffect(() => {
    // The launching press is reported at once, and the navigator above mounts after this effect.
    return localNotices.onPress(item =>
      requestAnimationFrame(() => handlePress(item)),
    );
  }, [localNotices]);
}

/** Keeps the tray and the app icon's badge equal to the unread notices, and clears both at sign-out. */
function useTraySync(isGranted: boolean): void {
  const {
    notices: {localNotices},
    crashReporter: {reportError},
  } = usePlatform();
  const unreadNotices = useUnreadNotices();
  const previousIds = useRef<string[]>([]);
  useEffect(() => {
    if (!isGranted) {
      return;
    }
    const unreadIds = unreadNotices.map(({id}) => id);
    const readIds = previousIds.current.filter(id => !unreadIds.includes(id));
    previousIds.current = unreadIds;
    if (readIds.length > 0) {
      localNotices.cancelNotices(readIds).catch(reportError);
    }
    localNotices.setBadgeCount(unreadIds.length).catch(reportError);
  }, [isGranted, unreadNotices, localNotices, reportError]);
  useEffect(() => {
    const clearTray = (): void => {
      Promise.all([
        localNotices.cancelNotices(),
        localNotices.setBadgeCount(0),
      ]).catch(reportError);
    };
    return isGranted ? clearTray : undefined;
  }, [isGranted, localNotices, reportError]);
}

/** Connects an active account to the push gateway and the notification tray. */
export function usePushDelivery(): void {
  const isGranted = usePushPermission() === 'granted';
  useTokenRegistration(isGranted);
  useMessageDisplay(isGranted);
  usePressHandling();
  useTraySync(isGranted);
}
