import type {Transaction} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import {isMinorAt} from '../../../domain/age';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {
  appendMessage,
  createConversation,
} from '../../../domain/messages/conversation';
import {
  assertAgeRule,
  assertCanSendRequest,
  PRESET_TEXTS,
  type FollowState,
} from '../../../domain/messages/requests';
import type {
  IncomingRequest,
  MessageRequest,
} from '../../../domain/messages/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {Refusal} from '../../../domain/refusal';
import {toUnorderedPairId} from '../../../domain/schemas';
import {getAccountRef} from '../accounts/store';
import type {CallerContext} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {consumeRateLimit} from '../core/rateLimits';
import {writeNotice} from '../notices/writeNotice';
import {getFollowRef} from '../profiles/store';
import {readVisibleProfiles} from '../profiles/visibility';
import {getSettingsRef} from '../settings/store';
import {
  getConversationRef,
  getMessageRequestRef,
  getMessageRequests,
  getMessages,
} from './store';

const OPENING_MESSAGE_ID = 'request';

/** Throws `profileNotAvailable` unless the caller may act on `otherId`. */
async function readFollowState(
  {db, caller, now}: CallerContext,
  transaction: Transaction,
  otherId: string,
): Promise<FollowState> {
  const [other, outgoingFollow, incomingFollow] = await readDocuments(
    transaction,
    [
      getAccountRef(db, otherId),
      getFollowRef(db, caller.id, otherId),
      getFollowRef(db, otherId, caller.id),
    ],
  );
  const profiles = await readVisibleProfiles(db, toViewer(caller), [otherId], {
    reader: transaction,
  });
  if (!other || !profiles.has(otherId)) {
    throw new Refusal('profileNotAvailable');
  }
  return {
    isMixedAge:
      isMinorAt(caller.birthDate, now) !== isMinorAt(other.birthDate, now),
    followsOther: outgoingFollow !== undefined,
    isFollowedByOther: incomingFollow !== undefined,
  };
}

export async function sendMessageRequest(
  context: CallerContext,
  {toId, presetKey}: ParsedInput<'sendMessageRequest'>,
): Promise<void> {
  const {db, callerId: fromId, now} = context;
  if (toId === fromId) {
    throw new Refusal('invalidInput', {}, 'toId');
  }
  const requestRef = getMessageRequestRef(db, fromId, toId);
  await db.runTransaction(async transaction => {
    const [outgoing, incoming, settings] = await readDocuments(transaction, [
      requestRef,
      getMessageRequestRef(db, toId, fromId),
      getSettingsRef(db, toId),
    ]);
    const isReplay =
      outgoing?.state === 'pending' && outgoing.presetKey === presetKey;
    if (isReplay) {
      return;
    }
    const followState = await readFollowState(context, transaction, toId);
    const requestsFrom = settings?.requestsFrom ?? 'everyone';
    assertCanSendRequest(
      {outgoing, incoming, requestsFrom, ...followState},
      now,
    );
    await consumeRateLimit(context, transaction, {
      name: 'messageRequests',
      subjectId: fromId,
    });
    transaction.set(requestRef, {
      id: requestRef.id,
      fromId,
      toId,
      presetKey,
      state: 'pending',
      createdAt: now,
      answeredAt: null,
    });
    writeNotice(context, transaction, {
      recipientId: toId,
      kind: 'requestReceived',
      actorId: fromId,
      targetId: requestRef.id,
    });
  });
}

function writeDirectConversation(
  {db, now}: CallerContext,
  transaction: Transaction,
  id: string,
  {fromId, toId, presetKey}: MessageRequest,
): void {
  const {conversation, message} = appendMessage(
    createConversation({id, kind: 'direct', memberIds: [fromId, toId]}, now),
    {
      id: OPENING_MESSAGE_ID,
      senderId: fromId,
      text: PRESET_TEXTS[presetKey],
      presetKey,
      flagged: false,
    },
    now,
  );
  transaction.create(getConversationRef(db, id), conversation);
  transaction.create(getMessages(db, id).doc(message.id), message);
}

export async function acceptMessageRequest(
  context: CallerContext,
  {fromId}: ParsedInput<'acceptMessageRequest'>,
): Promise<{conversationId: string}> {
  const {db, callerId, now} = context;
  const conversationId = toUnorderedPairId(fromId, callerId);
  const requestRef = getMessageRequestRef(db, fromId, callerId);
  await db.runTransaction(async transaction => {
    const request = await readDocument(transaction, requestRef);
    if (request?.state === 'accepted') {
      return;
    }
    if (request?.state !== 'pending') {
      throw new Refusal('messageRequestNotAvailable');
    }
    assertAgeRule(await readFollowState(context, transaction, fromId));
    transaction.update(requestRef, {state: 'accepted', answeredAt: now});
    writeDirectConversation(context, transaction, conversationId, request);
    writeNotice(context, transaction, {
      recipientId: fromId,
      kind: 'requestAccepted',
      actorId: callerId,
      targetId: conversationId,
    });
  });
  return {conversationId};
}

export async function declineMessageRequest(
  {db, callerId, now}: CallerContext,
  {fromId}: ParsedInput<'declineMessageRequest'>,
): Promise<void> {
  const requestRef = getMessageRequestRef(db, fromId, callerId);
  await db.runTransaction(async transaction => {
    const request = await readDocument(transaction, requestRef);
    if (request?.state === 'pending') {
      transaction.update(requestRef, {state: 'declined', answeredAt: now});
    } else if (request?.state !== 'declined') {
      throw new Refusal('messageRequestNotAvailable');
    }
  });
}

export async function listMessageRequests(
  {db, caller}: CallerContext,
  {cursor}: ParsedInput<'listMessageRequests'>,
): Promise<Page<IncomingRequest>> {
  const {items: requests, nextCursor} = await readPage(
    getMessageRequests(db)
      .where('toId', '==', caller.id)
      .where('state', '==', 'pending'),
    {orderBy: 'createdAt', direction: 'desc', cursor},
  );
  const senders = await readVisibleProfiles(
    db,
    toViewer(caller),
    requests.map(({fromId}) => fromId),
  );
  const items = requests.flatMap(request => {
    const sender = senders.get(request.fromId);
    return sender ? [{request, sender: toProfileSummary(sender)}] : [];
  });
  return {items, nextCursor};
}
