import {useMemo} from 'react';
import {countUnreadMessages} from '../../../domain/messages/conversation';
import type {
  Conversation,
  ConversationView,
  IncomingRequest,
  ReadMark,
} from '../../../domain/messages/types';
import {
  getConversationListResource,
  getRecentConversationsResource,
  getRecentReadMarksResource,
  getRequestListResource,
} from '../../services/messages/resources';
import {useAccount} from '../accounts/useAccount';
import {useLiveResource} from '../core/useLiveResource';
import {usePagedResource, type PagedResourceState} from '../core/useResource';

export interface ConversationListItem extends ConversationView {
  unreadCount: number;
}

export interface Inbox {
  conversations: PagedResourceState<ConversationListItem>;
  requests: PagedResourceState<IncomingRequest>;
  /** The number of conversations that have an unread message. */
  unreadConversationCount: number;
  requestCount: number;
  isReconnecting: boolean;
}

function applyLiveData(
  view: ConversationView,
  userId: string,
  recentConversations: Conversation[] = [],
  readMarks: ReadMark[] = [],
): ConversationListItem {
  const {id, updatedAt} = view.conversation;
  const conversation =
    recentConversations.find(
      recent => recent.id === id && recent.updatedAt >= updatedAt,
    ) ?? view.conversation;
  const readSequence = Math.max(
    view.readSequence,
    readMarks.find(mark => mark.conversationId === id)?.sequence ?? 0,
  );
  return {
    ...view,
    conversation,
    readSequence,
    unreadCount: countUnreadMessages(conversation, userId, readSequence),
  };
}

/** Commands supply the rows and their names. Listeners keep previews, order and counts current. */
export function useInbox(): Inbox {
  const userId = useAccount().id;
  const list = usePagedResource(getConversationListResource());
  const requests = usePagedResource(getRequestListResource());
  const recent = useLiveResource(getRecentConversationsResource(userId));
  const readMarks = useLiveResource(getRecentReadMarksResource(userId)).data;
  const items = useMemo(
    () =>
      list.data
        ?.map(view => applyLiveData(view, userId, recent.data, readMarks))
        .sort(
          (first, second) =>
            second.conversation.updatedAt - first.conversation.updatedAt,
        ),
    [list.data, userId, recent.data, readMarks],
  );
  return {
    conversations: {...list, data: items},
    requests,
    unreadConversationCount:
      items?.filter(({unreadCount}) => unreadCount > 0).length ?? 0,
    requestCount: requests.data?.length ?? 0,
    isReconnecting: recent.isReconnecting,
  };
}
