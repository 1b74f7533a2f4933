import {Refusal} from '../refusal';
import {MINUTE_MS} from '../time';
import type {Conversation, Message, MessageKey, Participation} from './types';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_PAGE_SIZE = 50;
export const CONVERSATION_PAGE_SIZE = 30;

/** A member gets at most one notice per conversation in this interval. */
const NOTICE_INTERVAL_MS = MINUTE_MS;

/** The id of a message as a report's target and as a hidden message. */
export function toMessageTargetId({
  conversationId,
  messageId,
}: MessageKey): string {
  return `${conversationId}_${messageId}`;
}

export function parseMessageTargetId(targetId: string): MessageKey {
  const separatorIndex = targetId.lastIndexOf('_');
  if (separatorIndex === -1) {
    throw new Refusal('notAvailable');
  }
  return {
    conversationId: targetId.slice(0, separatorIndex),
    messageId: targetId.slice(separatorIndex + 1),
  };
}

/** Returns the other member of a direct chat of `userId`, and null for any other `conversationId`. */
export function parseDirectPartnerId(
  conversationId: string,
  userId: string,
): string | null {
  return getPartnerId(conversationId.split('_'), userId);
}

/** Returns the other member if `memberIds` are `userId` and exactly one more. */
export function getPartnerId(
  memberIds: string[],
  userId: string,
): string | null {
  return memberIds.length === 2 && memberIds.includes(userId)
    ? (memberIds.find(id => id !== userId) ?? null)
    : null;
}

export function createParticipation(now: number): Participation {
  return {
    joinedAt: now,
    leftAt: null,
    sentSequence: 0,
    notifiedAt: 0,
    isKnownAdult: false,
  };
}

export function createConversation(
  {id, kind, memberIds}: Pick<Conversation, 'id' | 'kind' | 'memberIds'>,
  now: number,
): Conversation {
  return {
    id,
    kind,
    matchId: kind === 'match' ? id : null,
    memberIds,
    participantIds: memberIds,
    participants: Object.fromEntries(
      memberIds.map(userId => [userId, createParticipation(now)]),
    ),
    lastMessage: null,
    updatedAt: now,
  };
}

/** Another user's conversation gets the same refusal as a missing one. */
export function requireMembership(
  conversation: Conversation | undefined,
  userId: string,
): Conversation {
  if (!conversation?.memberIds.includes(userId)) {
    throw new Refusal('chatNotAvailable');
  }
  return conversation;
}

/** A match's chat is listed once a player has joined or a message exists. */
export function isListedConversation({
  memberIds,
  lastMessage,
}: Conversation): boolean {
  return memberIds.length > 1 || lastMessage !== null;
}

export function updateParticipants(
  conversation: Conversation,
  userIds: string[],
  changes: Partial<Participation>,
): Conversation {
  const entries = Object.entries(conversation.participants).map(
    ([userId, participation]) => [
      userId,
      userIds.includes(userId) ? {...participation, ...changes} : participation,
    ],
  );
  return {...conversation, participants: Object.fromEntries(entries)};
}

/** Returns the next message of `conversation`, and the conversation that ends with it. */
export function appendMessage(
  conversation: Conversation,
  content: Pick<Message, 'id' | 'senderId' | 'text' | 'presetKey' | 'flagged'>,
  now: number,
): {conversation: Conversation; message: Message} {
  const {lastMessage} = conversation;
  const message: Message = {
    ...content,
    conversationId: conversation.id,
    // Requests can commit in another order than they started.
    createdAt: Math.max(now, (lastMessage?.createdAt ?? 0) + 1),
    sequence: (lastMessage?.sequence ?? 0) + 1,
    hidden: false,
    isDeleted: false,
  };
  return {
    message,
    conversation: {
      ...updateParticipants(conversation, [message.senderId], {
        sentSequence: message.sequence,
      }),
      lastMessage: message,
      updatedAt: message.createdAt,
    },
  };
}

export function listMembersDueNotice(
  {memberIds, participants}: Conversation,
  senderId: string,
  now: number,
): string[] {
  return memberIds.filter(
    id =>
      id !== senderId &&
      now - (participants[id]?.notifiedAt ?? 0) >= NOTICE_INTERVAL_MS,
  );
}

/** Counts the messages after the user's read mark and after their own latest message. */
export function countUnreadMessages(
  {lastMessage, participants}: Conversation,
  userId: string,
  readSequence: number,
): number {
  const seenSequence = Math.max(
    readSequence,
    participants[userId]?.sentSequence ?? 0,
  );
  return Math.max(0, (lastMessage?.sequence ?? 0) - seenSequence);
}
