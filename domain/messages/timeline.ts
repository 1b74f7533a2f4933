import {maskContactDetails} from '../contactDetails';
import {toTurkeyDate} from '../time';
import type {Conversation, Message} from './types';

export type TimelineItem = {key: string; timestamp: number} & (
  | {kind: 'day'}
  | {kind: 'join'; userId: string}
  | {kind: 'message'; message: Message}
);

export function hasOlderMessages(messages: Message[]): boolean {
  return (messages[0]?.sequence ?? 1) > 1;
}

/**
 * Returns the text of `message` for a minor. Messages from before the minor
 * joined may have skipped the contact check, so their contact details are masked.
 */
export function getTextForMinor(
  {participants}: Conversation,
  {text, createdAt}: Message,
  minorId: string,
): string {
  return createdAt < (participants[minorId]?.joinedAt ?? 0)
    ? maskContactDetails(text)
    : text;
}

function listJoins({
  kind,
  memberIds,
  participantIds: [organiserId],
  participants,
}: Conversation): TimelineItem[] {
  return Object.entries(participants)
    .filter(
      ([userId]) =>
        kind === 'match' &&
        userId !== organiserId &&
        memberIds.includes(userId),
    )
    .map(([userId, {joinedAt}]) => ({
      kind: 'join',
      key: `join/${userId}`,
      timestamp: joinedAt,
      userId,
    }));
}

/** Returns the loaded `messages` with the joins and day separators among them, oldest first. */
export function buildTimeline(
  conversation: Conversation,
  messages: Message[],
): TimelineItem[] {
  const loadedSince = hasOlderMessages(messages)
    ? (messages[0]?.createdAt ?? 0)
    : 0;
  const events = [
    ...listJoins(conversation).filter(
      ({timestamp}) => timestamp >= loadedSince,
    ),
    ...messages.map((message): TimelineItem => ({
      kind: 'message',
      key: message.id,
      timestamp: message.createdAt,
      message,
    })),
  ].sort((first, second) => first.timestamp - second.timestamp);

  const items: TimelineItem[] = [];
  let currentDate = '';
  for (const event of events) {
    const date = toTurkeyDate(event.timestamp);
    if (date !== currentDate) {
      // The key follows the event: a list that anchors on a separator would jump when older messages move it.
      items.push({
        kind: 'day',
        key: `day/${event.key}`,
        timestamp: event.timestamp,
      });
      currentDate = date;
    }
    items.push(event);
  }
  return items;
}
