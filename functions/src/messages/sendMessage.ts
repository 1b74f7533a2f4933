import {requireActiveAccount} from '../../../domain/accounts/access';
import type {ParsedInput} from '../../../domain/commands';
import {addsContactDetails} from '../../../domain/contactDetails';
import {
  appendMessage,
  listMembersDueNotice,
  requireMembership,
  updateParticipants,
} from '../../../domain/messages/conversation';
import type {Message} from '../../../domain/messages/types';
import {PRECEDING_MESSAGE_COUNT} from '../../../domain/moderation/types';
import {Refusal} from '../../../domain/refusal';
import {getAccountRef} from '../accounts/store';
import {getBlockRef} from '../blocks/store';
import type {TokenContext} from '../core/context';
import {readDocuments, type Reader} from '../core/firestore';
import {getRateCounterRef, incrementRateCounter} from '../core/rateLimits';
import {writeAutomaticReport} from '../moderation/automaticReport';
import {writeNotice} from '../notices/writeNotice';
import {listChatAccessRefs, readChatAccess} from './chatAccess';
import {prefetchDocuments} from './prefetchDocuments';
import {readLatestMessages} from './readMessages';
import {getConversationRef, getMessageRef} from './store';

/** Returns those of `userIds` who have not blocked the caller. */
async function selectNoticeRecipients(
  {db, callerId}: TokenContext,
  reader: Reader,
  userIds: string[],
): Promise<string[]> {
  const blocks = await readDocuments(
    reader,
    userIds.map(id => getBlockRef(db, id, callerId)),
  );
  return userIds.filter((_id, index) => !blocks[index]);
}

/** Between adults, a message usually costs one read round trip and three writes. */
export function sendMessage(
  context: TokenContext,
  {conversationId, messageId, text}: ParsedInput<'sendMessage'>,
): Promise<Message> {
  const {db, callerId, now} = context;
  const rateKey = {name: 'messages', subjectId: callerId} as const;
  const counterRef = getRateCounterRef(db, rateKey);
  const conversationRef = getConversationRef(db, conversationId);
  const messageRef = getMessageRef(db, {conversationId, messageId});
  const references = [
    getAccountRef(db, callerId),
    counterRef,
    conversationRef,
    messageRef,
  ] as const;

  return db.runTransaction(async transaction => {
    const reader = await prefetchDocuments(transaction, [
      ...references,
      ...listChatAccessRefs(context, conversationId),
    ]);
    const [account, counter, storedConversation, storedMessage] =
      await readDocuments(reader, references);
    requireActiveAccount(account);
    const current = requireMembership(storedConversation, callerId);
    if (storedMessage?.senderId === callerId) {
      return storedMessage;
    }
    if (storedMessage) {
      throw new Refusal('invalidInput', {}, 'messageId');
    }
    const {adultIds, isMixedAge, readOnlyReason} = await readChatAccess(
      context,
      reader,
      current,
    );
    if (readOnlyReason) {
      throw new Refusal(readOnlyReason);
    }
    const nextCounter = incrementRateCounter(counter, rateKey, now);
    const dueIds = listMembersDueNotice(current, callerId, now);
    const recipientIds = await selectNoticeRecipients(context, reader, dueIds);
    const flagged =
      isMixedAge && addsContactDetails(current.lastMessage?.text ?? '', text);
    const precedingMessages = flagged
      ? await readLatestMessages(db, transaction, {
          conversationId,
          maxCreatedAt: current.lastMessage?.createdAt ?? now,
          maxCount: PRECEDING_MESSAGE_COUNT,
        })
      : [];

    const withAdults = updateParticipants(current, adultIds, {
      isKnownAdult: true,
    });
    // Members can read `notifiedAt`, so it also advances for those who blocked the sender.
    const withNotices = updateParticipants(withAdults, dueIds, {
      notifiedAt: now,
    });
    const {conversation, message} = appendMessage(
      withNotices,
      {id: messageId, senderId: callerId, text, presetKey: null, flagged},
      now,
    );
    transaction.set(messageRef, message);
    transaction.set(conversationRef, conversation);
    transaction.set(counterRef, nextCounter);
    if (flagged) {
      writeAutomaticReport(context, transaction, {
        conversationId,
        message,
        precedingMessages,
      });
    }
    for (const recipientId of recipientIds) {
      writeNotice(context, transaction, {
        recipientId,
        kind: 'messageReceived',
        actorId: callerId,
        targetId: conversationId,
      });
    }
    return message;
  });
}
