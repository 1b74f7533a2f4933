import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {
  isKnownNotice,
  NOTICE_KINDS,
  type NoticeItem,
  type NoticeTopic,
} from '../../../domain/notices/types';
import {getInboxResource} from '../../services/notices/resources';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {usePagedResource, type PagedResourceState} from '../core/useResource';
import {useUnreadNotices} from './useUnreadNotices';

/** These ask for no action, so seeing them in the inbox counts as reading them. */
const INFORMATIONAL_TOPICS: NoticeTopic[] = [
  'social',
  'endorsements',
  'matchAlerts',
];

interface Inbox {
  state: PagedResourceState<NoticeItem>;
  unreadIds: Set<string>;
  markAllRead(): void;
}

function useMarkSeenOnExit(items: NoticeItem[], unreadIds: Set<string>): void {
  const {run} = useCommand('markNoticesRead');
  const markSeenNotices = useEffectEvent(() => {
    const noticeIds = items
      .map(({notice}) => notice)
      .filter(
        ({id, kind}) =>
          unreadIds.has(id) &&
          INFORMATIONAL_TOPICS.includes(NOTICE_KINDS[kind].topic),
      )
      .map(({id}) => id);
    if (noticeIds.length > 0) {
      run({noticeIds});
    }
  });
  useEffect(() => () => markSeenNotices(), []);
}

function useRefetchOnNewNotice(refetch: () => unknown): void {
  const latestTime = useUnreadNotices()[0]?.createdAt ?? 0;
  const fetchedTime = useRef(latestTime);
  useEffect(() => {
    if (latestTime > fetchedTime.current) {
      fetchedTime.current = latestTime;
      refetch();
    }
  }, [latestTime, refetch]);
}

export function useInbox(): Inbox {
  const {showRefusal} = useFeedback();
  const state = usePagedResource(getInboxResource());
  const items = useMemo(
    () => state.data?.filter(({notice}) => isKnownNotice(notice)),
    [state.data],
  );
  const unreadNotices = useUnreadNotices();
  const unreadIds = useMemo(
    () => new Set(unreadNotices.map(({id}) => id)),
    [unreadNotices],
  );
  const markRead = useCommand('markNoticesRead', {onRefusal: showRefusal});
  useRefetchOnNewNotice(state.refetch);
  useMarkSeenOnExit(items ?? [], unreadIds);
  return {
    state: {...state, data: items},
    unreadIds,
    markAllRead: () => markRead.run({noticeIds: [...unreadIds]}),
  };
}
