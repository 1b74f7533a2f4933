import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {toMessageTargetId} from '../../../domain/messages/conversation';
import type {
  Conversation,
  HiddenMessage,
  Message,
  MessageKey,
  MessageRequest,
  ReadMark,
} from '../../../domain/messages/types';
import {toPairId} from '../../../domain/schemas';
import {getCollection} from '../core/firestore';

export function getConversations(
  db: Firestore,
): CollectionReference<Conversation> {
  return getCollection(db, 'conversations');
}

export function getConversationRef(
  db: Firestore,
  conversationId: string,
): DocumentReference<Conversation> {
  return getConversations(db).doc(conversationId);
}

export function getMessages(
  db: Firestore,
  conversationId: string,
): CollectionReference<Message> {
  return getCollection(db, `conversations/${conversationId}/messages`);
}

export function getMessageRef(
  db: Firestore,
  {conversationId, messageId}: MessageKey,
): DocumentReference<Message> {
  return getMessages(db, conversationId).doc(messageId);
}

export function getHiddenMessages(
  db: Firestore,
): CollectionReference<HiddenMessage> {
  return getCollection(db, 'hiddenMessages');
}

export function getHiddenMessageRef(
  db: Firestore,
  key: MessageKey,
): DocumentReference<HiddenMessage> {
  return getHiddenMessages(db).doc(toMessageTargetId(key));
}

export function getMessageRequests(
  db: Firestore,
): CollectionReference<MessageRequest> {
  return getCollection(db, 'messageRequests');
}

export function getMessageRequestRef(
  db: Firestore,
  fromId: string,
  toId: string,
): DocumentReference<MessageRequest> {
  return getMessageRequests(db).doc(toPairId(fromId, toId));
}

export function getReadMarks(
  db: Firestore,
  userId: string,
): CollectionReference<ReadMark> {
  return getCollection(db, `users/${userId}/readMarks`);
}
