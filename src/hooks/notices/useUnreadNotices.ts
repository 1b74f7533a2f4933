import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import {
  isKnownNotice,
  NOTICE_KINDS,
  type Notice,
  type NoticeTargetType,
  type NoticeTopic,
} from '../../../domain/notices/types';
import {getUnreadNoticesResource} from '../../services/notices/resources';
import {useOptionalAccount} from '../accounts/useAccount';
import {useCommand} from '../core/useAction';
import {useIsOnline} from '../core/useIsOnline';
import {useLiveResource} from '../core/useLiveResource';

const NO_NOTICES: Notice[] = [];

export const UnreadNoticesContext = createContext(NO_NOTICES);

/** The app's one listener for unread notices. */
export function useUnreadNoticesListener(): Notice[] {
  const account = useOptionalAccount();
  const resource =
    account?.accountState === 'active'
      ? getUnreadNoticesResource(account.id)
      : null;
  const {data} = useLiveResource(resource);
  return useMemo(() => data?.filter(isKnownNotice) ?? NO_NOTICES, [data]);
}

export function useUnreadNotices(): Notice[] {
  return useContext(UnreadNoticesContext);
}

export function useUnreadNoticeCount(topics: NoticeTopic[]): number {
  return useUnreadNotices().filter(({kind}) =>
    topics.includes(NOTICE_KINDS[kind].topic),
  ).length;
}

/** Returns the unread notices of `targetType`, limited to `targetId` if it is given. */
export function useTargetNotices(
  targetType: NoticeTargetType,
  targetId?: string,
): Notice[] {
  return useUnreadNotices().filter(
    notice =>
      NOTICE_KINDS[notice.kind].targetType === targetType &&
      (targetId === undefined || notice.targetId === targetId),
  );
}

/** Marks the notices of `useTargetNotices` as read while the screen is focused. */
export function useMarkNoticesRead(
  targetType: NoticeTargetType,
  targetId?: string,
): void {
  const notices = useTargetNotices(targetType, targetId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const {run} = useCommand('markNoticesRead');
  const markRead = useEffectEvent(() =>
    run({noticeIds: notices.map(({id}) => id)}),
  );
  const noticesKey = notices.map(({id, createdAt}) => id + createdAt).join();
  useEffect(() => {
    if (isFocused && isOnline && noticesKey !== '') {
      markRead();
    }
  }, [isFocused, isOnline, noticesKey]);
}
