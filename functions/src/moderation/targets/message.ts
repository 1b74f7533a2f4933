import {parseMessageTargetId} from '../../../../domain/messages/conversation';
import {PRECEDING_MESSAGE_COUNT} from '../../../../domain/moderation/types';
import {readDocuments} from '../../core/firestore';
import {prepareMessageHiding} from '../../messages/hideMessage';
import {readLatestMessages} from '../../messages/readMessages';
import {
  getConversationRef,
  getHiddenMessageRef,
  getMessageRef,
} from '../../messages/store';
import {toMessageContent} from '../messageContent';
import type {TargetLoader} from './types';

/** Membership, now or after the message was sent, gives access, so a chat that a block has frozen can still be reported. */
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
    checkCallerAccess: async () =>
      conversation.memberIds.includes(callerId) ||
      message.createdAt <= (conversation.participants[callerId]?.leftAt ?? 0),
    async readPrecedingContent() {
      const messages = await readLatestMessages(db, transaction, {
        conversationId: conversation.id,
        maxCreatedAt: message.createdAt - 1,
        maxCount: PRECEDING_MESSAGE_COUNT,
      });
      return messages.map(toMessageContent);
    },
    writeHidden: await prepareMessageHiding(context, transaction, key),
  };
};
