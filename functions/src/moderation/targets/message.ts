import {parseMessageTargetId} from '../../../../domain/messages/conversation';
import {PRECEDING_MESSAGE_COUNT} from '../../../../domain/moderation/types';
import {readDocuments, readQuery} from '../../core/firestore';
import {prepareMessageHiding} from '../../messages/hideMessage';
import {
  getConversationRef,
  getHiddenMessageRef,
  getMessageRef,
  getMessages,
} from '../../messages/store';
import {toMessageContent} from '../messageContent';
import type {TargetLoader} from './types';

/** Membership alone gives access, so a chat that a block has frozen can still be reported. */
export const loadMessage: TargetLoader = async (
  context,
  transaction,
  targetId,
) => {
  const {db, callerId} = context;
  const key = parseMessageTargetId(targetId);
  const [conversation, message, hiddenMessage] = await readDocuments(
    transaction,
    [
      getConversationRef(db, key.conversationId),
      getMessageRef(db, key),
      getHiddenMessageRef(db, key),
    ],
  );
  if (!conversation || !message || message.isDeleted) {
    return null;
  }
  return {
    content: toMessageContent({
      ...message,
      text: hiddenMessage?.text ?? message.text,
    }),
    isHidden: message.hidden,
    checkCallerAccess: async () => conversation.memberIds.includes(callerId),
    async readPrecedingContent() {
      const messages = await readQuery(
        getMessages(db, conversation.id)
          .where('createdAt', '<', message.createdAt)
          .orderBy('createdAt', 'desc')
          .limit(PRECEDING_MESSAGE_COUNT),
        transaction,
      );
      return messages.reverse().map(toMessageContent);
    },
    writeHidden: await prepareMessageHiding(context, transaction, key),
  };
};
