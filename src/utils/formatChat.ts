import {t} from 'i18next';
import type {Account} from '../../domain/accounts/types';
import {isMinorAt} from '../../domain/age';
import {getTextForMinor} from '../../domain/messages/timeline';
import type {
  ChatParticipant,
  Conversation,
  ConversationView,
  Message,
} from '../../domain/messages/types';
import {getFirstName} from '../../domain/text';
import {toTurkeyDate, toTurkeyTime} from '../../domain/time';
import {joinDetails} from './formatProfile';
import {formatDate, getRelativeDayName} from './formatTime';

export function findParticipant(
  {others}: ConversationView,
  userId: string,
): ChatParticipant | undefined {
  return others.find(other => other.userId === userId);
}

export function formatParticipantName(
  participant: Pick<ChatParticipant, 'profile'> | undefined,
): string {
  return participant?.profile?.displayName ?? t('messages.unavailableUser');
}

/** Returns the partner's name, or "Fikirtepe · 21:00" for a match. */
export function formatChatTitle({
  conversation,
  others,
  match,
}: ConversationView): string {
  if (conversation.kind === 'direct') {
    return formatParticipantName(others[0]);
  }
  return match
    ? joinDetails(match.neighbourhood, toTurkeyTime(match.startsAt))
    : t('messages.chat.matchTitle');
}

/** Returns what `viewer` reads for `message`: its text, or the marker that replaces it. */
export function formatMessageText(
  conversation: Conversation,
  message: Message,
  viewer: Account,
): string {
  if (message.isDeleted) {
    return t('messages.message.deleted');
  }
  if (message.hidden) {
    return t('messages.message.hidden');
  }
  if (message.presetKey) {
    return t(`messages.presets.${message.presetKey}`);
  }
  return isMinorAt(viewer.birthDate, Date.now())
    ? getTextForMinor(conversation, message, viewer.id)
    : message.text;
}

export function formatPreview(view: ConversationView, viewer: Account): string {
  const {conversation} = view;
  const {lastMessage} = conversation;
  if (!lastMessage) {
    return t('messages.list.noMessages');
  }
  const text = formatMessageText(conversation, lastMessage, viewer).replace(
    /\s+/g,
    ' ',
  );
  if (lastMessage.senderId === viewer.id) {
    return `${t('messages.you')}: ${text}`;
  }
  const sender = findParticipant(view, lastMessage.senderId);
  if (sender?.isBlockedByViewer) {
    return t('messages.message.blocked');
  }
  return conversation.kind === 'match' && sender?.profile
    ? `${getFirstName(sender.profile.displayName)}: ${text}`
    : text;
}

/** Returns "18:24" for today, otherwise "Yesterday" or "7 Jan". */
export function formatActivityTime(timestamp: number, now: number): string {
  const date = toTurkeyDate(timestamp);
  return date === toTurkeyDate(now)
    ? toTurkeyTime(timestamp)
    : (getRelativeDayName(date, now) ?? formatDate(date, 'D MMM'));
}
