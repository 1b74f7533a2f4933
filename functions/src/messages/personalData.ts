import {FieldValue, type Firestore, type Query} from 'firebase-admin/firestore';
import type {Conversation, Message} from '../../../domain/messages/types';
import type {PersonalData} from '../core/area';
import {
  deleteQuery,
  forEachBatch,
  forEachDocument,
  readAllPages,
  readDocument,
} from '../core/firestore';
import {
  getConversationRef,
  getConversations,
  getHiddenMessages,
  getMessageRequests,
  getMessages,
  getReadMarks,
} from './store';

const ERASED_FIELDS = {
  text: 'deleted',
  presetKey: null,
  flagged: false,
  hidden: false,
  isDeleted: true,
} satisfies Partial<Message>;

function queryConversationsOf(
  db: Firestore,
  userId: string,
): Query<Conversation> {
  return getConversations(db).where('participantIds', 'array-contains', userId);
}

function queryMessagesOf(
  db: Firestore,
  conversationId: string,
  userId: string,
): Query<Message> {
  return getMessages(db, conversationId).where('senderId', '==', userId);
}

/** The user leaves `participantIds` last, so an interrupted erasure finds the conversation again. */
async function eraseFromConversation(
  db: Firestore,
  conversationId: string,
  userId: string,
): Promise<void> {
  await forEachBatch(queryMessagesOf(db, conversationId, userId), documents => {
    const batch = db.batch();
    documents.forEach(({ref}) => batch.update(ref, ERASED_FIELDS));
    return batch.commit();
  });
  const conversationRef = getConversationRef(db, conversationId);
  await db.runTransaction(async transaction => {
    const lastMessage =
      (await readDocument(transaction, conversationRef))?.lastMessage ?? null;
    transaction.update(conversationRef, {
      lastMessage:
        lastMessage?.senderId === userId
          ? {...lastMessage, ...ERASED_FIELDS}
          : lastMessage,
      memberIds: FieldValue.arrayRemove(userId),
      participantIds: FieldValue.arrayRemove(userId),
      [`participants.${userId}`]: FieldValue.delete(),
    });
  });
}

export const messagesPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const pages: Message[][] = [];
    await forEachDocument(queryConversationsOf(db, userId), async ({id}) =>
      pages.push(await readAllPages(queryMessagesOf(db, id, userId))),
    );
    const [
      hiddenMessages,
      sentMessageRequests,
      receivedMessageRequests,
      readMarks,
    ] = await Promise.all([
      readAllPages(getHiddenMessages(db).where('senderId', '==', userId)),
      readAllPages(getMessageRequests(db).where('fromId', '==', userId)),
      readAllPages(getMessageRequests(db).where('toId', '==', userId)),
      readAllPages(getReadMarks(db, userId)),
    ]);
    const messages = pages
      .flat()
      .sort((first, second) => first.createdAt - second.createdAt);
    return {
      messages,
      hiddenMessages,
      sentMessageRequests,
      receivedMessageRequests,
      readMarks,
    };
  },

  async eraseData({db}, userId) {
    await deleteQuery(getMessageRequests(db).where('fromId', '==', userId));
    await deleteQuery(getMessageRequests(db).where('toId', '==', userId));
    await forEachDocument(queryConversationsOf(db, userId), ({id}) =>
      eraseFromConversation(db, id, userId),
    );
    await deleteQuery(getHiddenMessages(db).where('senderId', '==', userId));
    await deleteQuery(getReadMarks(db, userId));
  },
};
