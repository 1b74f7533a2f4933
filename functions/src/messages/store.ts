import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import type {Conversation} from '../../../domain/messages/types';
import {getCollection} from '../core/firestore';

export function getConversationRef(
  db: Firestore,
  conversationId: string,
): DocumentReference<Conversation> {
  return getCollection<Conversation>(db, 'conversations').doc(conversationId);
}
