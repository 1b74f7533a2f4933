import type {QueryClient} from '@tanstack/react-query';
import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import {PAGE_SIZE} from '../../../domain/limits';
import {
  CONVERSATION_PAGE_SIZE,
  MESSAGE_PAGE_SIZE,
  toMessageTargetId,
} from '../../../domain/messages/conversation';
import type {
  Conversation,
  ConversationDetails,
  ConversationView,
  HiddenMessage,
  IncomingRequest,
  Message,
  MessageKey,
  MessageRequest,
  ReadMark,
} from '../../../domain/messages/types';
import {toPairId} from '../../../domain/schemas';
import {listCachedItems} from '../core/cachedItems';
import {
  createCommandResource,
  createDocumentResource,
  createPagedCommandResource,
  createQueryResource,
  MIRRORED,
  type LiveResource,
  type PagedResource,
  type Resource,
} from '../core/resources';

export function getConversationListResource(): PagedResource<ConversationView> {
  return createPagedCommandResource('listConversations', {}, MIRRORED);
}

/** The documents behind the first page of `getConversationListResource`. */
export function getRecentConversationsResource(
  userId: string,
): LiveResource<Conversation[]> {
  return createQueryResource(
    ['recentConversations'],
    db =>
      query(
        collection(db, 'conversations'),
        where('memberIds', 'array-contains', userId),
        orderBy('updatedAt', 'desc'),
        limit(CONVERSATION_PAGE_SIZE),
      ),
    MIRRORED,
  );
}

export function getRecentReadMarksResource(
  userId: string,
): LiveResource<ReadMark[]> {
  return createQueryResource(
    ['recentReadMarks'],
    db =>
      query(
        collection(db, 'users', userId, 'readMarks'),
        orderBy('readAt', 'desc'),
        limit(CONVERSATION_PAGE_SIZE),
      ),
    MIRRORED,
  );
}

export function getConversationResource(
  conversationId: string,
): LiveResource<Conversation | null> {
  return createDocumentResource(['conversations', conversationId]);
}

export function getConversationDetailsResource(
  conversationId: string,
): Resource<ConversationDetails> {
  return createCommandResource('getConversation', {conversationId}, MIRRORED);
}

/** Returns the conversation's row from the loaded list, so that its screen opens at once and offline. */
export function findListedConversation(
  queryClient: QueryClient,
  conversationId: string,
): ConversationView | undefined {
  return listCachedItems<ConversationView>(queryClient, [
    getConversationListResource().key,
  ]).find(({conversation}) => conversation.id === conversationId);
}

/** One page of messages, newest first: the latest, or those created before `beforeTimestamp`. */
export function getMessagePageResource(
  conversationId: string,
  beforeTimestamp: number | null = null,
): Resource<Message[]> & LiveResource<Message[]> {
  return createQueryResource(
    ['messages', conversationId, beforeTimestamp],
    db => {
      const latest = query(
        collection(db, 'conversations', conversationId, 'messages'),
        orderBy('createdAt', 'desc'),
        limit(MESSAGE_PAGE_SIZE),
      );
      return beforeTimestamp === null
        ? latest
        : query(latest, startAfter(beforeTimestamp));
    },
    {isMirrored: beforeTimestamp === null},
  );
}

export function getHiddenMessageResource(
  key: MessageKey,
): Resource<HiddenMessage | null> {
  return createDocumentResource(['hiddenMessages', toMessageTargetId(key)]);
}

export function getRequestListResource(): PagedResource<IncomingRequest> {
  return createPagedCommandResource('listMessageRequests', {}, MIRRORED);
}

/** The documents behind the first page of `getRequestListResource`. */
export function getRecentRequestsResource(
  userId: string,
): LiveResource<MessageRequest[]> {
  return createQueryResource(['recentMessageRequests'], db =>
    query(
      collection(db, 'messageRequests'),
      where('toId', '==', userId),
      where('state', '==', 'pending'),
      orderBy('createdAt', 'desc'),
      limit(PAGE_SIZE),
    ),
  );
}

export function getRequestResource(
  fromId: string,
  toId: string,
): LiveResource<MessageRequest | null> {
  return createDocumentResource(['messageRequests', toPairId(fromId, toId)]);
}
