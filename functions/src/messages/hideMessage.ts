import type {Transaction} from 'firebase-admin/firestore';
import type {MessageKey} from '../../../domain/messages/types';
import type {Context} from '../core/context';
import {readDocuments} from '../core/firestore';
import {getConversationRef, getHiddenMessageRef, getMessageRef} from './store';

/**
 * Reads a message and returns a function that hides or restores it, preview
 * included. Call that function after the transaction's last read. It does
 * nothing if the message is missing, erased or already in the requested state.
 */
export async function prepareMessageHiding(
  {db}: Context,
  transaction: Transaction,
  key: MessageKey,
): Promise<(hidden: boolean) => void> {
  const conversationRef = getConversationRef(db, key.conversationId);
  const messageRef = getMessageRef(db, key);
  const hiddenRef = getHiddenMessageRef(db, key);
  const [conversation, message, hiddenMessage] = await readDocuments(
    transaction,
    [conversationRef, messageRef, hiddenRef],
  );
  return hidden => {
    if (!message || message.isDeleted || message.hidden === hidden) {
      return;
    }
    // One denied document would deny a whole listener, so the text moves and a marker stays.
    if (hidden) {
      transaction.set(hiddenRef, {
        ...key,
        senderId: message.senderId,
        text: message.text,
      });
    } else {
      transaction.delete(hiddenRef);
    }
    const updated = {
      ...message,
      hidden,
      text: hidden ? '' : (hiddenMessage?.text ?? ''),
    };
    transaction.set(messageRef, updated);
    if (conversation?.lastMessage?.id === message.id) {
      transaction.update(conversationRef, {lastMessage: updated});
    }
  };
}
