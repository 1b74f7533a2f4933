import {PAGE_SIZE} from '../../../domain/limits';
import {
  CONVERSATION_PAGE_SIZE,
  isListedConversation,
} from '../../../domain/messages/conversation';
import type {Conversation} from '../../../domain/messages/types';
import {
  getRecentConversationsResource,
  getRecentRequestsResource,
} from '../../services/messages/resources';
import {useAccount} from '../accounts/useAccount';
import {useLiveResource} from '../core/useLiveResource';
import {useInbox} from './useInbox';
import {useRefetchOnMismatch} from './useRefetchOnMismatch';

function toMembershipKey({id, memberIds}: Conversation): string {
  return [id, ...memberIds].join('/');
}

/** Returns the tab's badge count. The tab bar is always mounted, so this also adds and removes the inbox's rows. */
export function useMessagesBadge(): number {
  const userId = useAccount().id;
  const {conversations, requests, unreadConversationCount, requestCount} =
    useInbox();
  const recentConversations = useLiveResource(
    getRecentConversationsResource(userId),
  ).data;
  const recentRequests = useLiveResource(
    getRecentRequestsResource(userId),
  ).data;

  const liveKeys = recentConversations
    ?.filter(isListedConversation)
    .map(toMembershipKey);
  const isListenerFull = recentConversations?.length === CONVERSATION_PAGE_SIZE;
  const firstPage = isListenerFull
    ? conversations.data?.slice(0, liveKeys?.length)
    : conversations.data;
  useRefetchOnMismatch(
    liveKeys,
    firstPage?.map(({conversation}) => toMembershipKey(conversation)),
    conversations.refetch,
  );
  useRefetchOnMismatch(
    recentRequests?.map(({id}) => id),
    requests.data?.slice(0, PAGE_SIZE).map(({request}) => request.id),
    requests.refetch,
  );
  return unreadConversationCount + requestCount;
}
