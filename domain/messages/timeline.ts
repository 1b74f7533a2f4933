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

  return events.flatMap((event, index): TimelineItem[] => {
    const {timestamp} = event;
    const date = toTurkeyDate(timestamp);
    const previous = events[index - 1];
    // The list anchors on its first row, so that row must not move when older messages load.
    const startsDay = previous
      ? toTurkeyDate(previous.timestamp) !== date
      : !hasOlderMessages(messages);
    return startsDay
      ? [{kind: 'day', key: `day/${date}`, timestamp}, event]
      : [event];
  });
}
