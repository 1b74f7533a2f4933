import type {Match} from '../matches/types';
import type {ProfileSummary} from '../profiles/types';

export const PRESET_KEYS = [
  'playTogether',
  'availableThisWeek',
  'trial',
] as const;
export type PresetKey = (typeof PRESET_KEYS)[number];

/** messageRequests/{fromId}_{toId} */
export interface MessageRequest {
  id: string;
  fromId: string;
  toId: string;
  presetKey: PresetKey;
  state: 'pending' | 'accepted' | 'declined';
  createdAt: number;
  answeredAt: number | null;
}

/** conversations/{conversationId}/messages/{id} */
export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  /** Empty while `hidden`, and "deleted" after the sender's erasure. */
  text: string;
  /** Strictly increasing within a conversation. */
  createdAt: number;
  /** The position in the conversation, from 1 and without gaps. */
  sequence: number;
  /** Set on the accepted request that opens a direct chat, so that the app can translate it. */
  presetKey: PresetKey | null;
  flagged: boolean;
  hidden: boolean;
  isDeleted: boolean;
}

export interface MessageKey {
  conversationId: string;
  messageId: string;
}

/** hiddenMessages/{conversationId}_{messageId}: the text of a hidden message. */
export interface HiddenMessage extends MessageKey {
  senderId: string;
  text: string;
}

/** What a conversation records of one user. Every member can read it. */
export interface Participation {
  joinedAt: number;
  /** When the user withdrew or was removed from the match. Null for a member. */
  leftAt: number | null;
  /** The `sequence` of the user's latest message, or 0. */
  sentSequence: number;
  /** When a new-message notice was last due to the user, or 0. */
  notifiedAt: number;
  /** Adulthood is permanent, so a known adult's account is not read again. */
  isKnownAdult: boolean;
}

/**
 * conversations/{id}. A match's conversation has the match's id, and a direct
 * one has the unordered pair id of its members.
 */
export interface Conversation {
  id: string;
  kind: 'direct' | 'match';
  matchId: string | null;
  memberIds: string[];
  /** Current and former members: the keys of `participants`, as a field that can be queried. */
  participantIds: string[];
  participants: Record<string, Participation>;
  lastMessage: Message | null;
  updatedAt: number;
}

/** users/{userId}/readMarks/{conversationId}, written by its owner. */
export interface ReadMark {
  conversationId: string;
  sequence: number;
  readAt: number;
}

/** Another participant, as the viewer may see them. */
export interface ChatParticipant {
  userId: string;
  /** Null if the account is not active or its profile is hidden. */
  profile: ProfileSummary | null;
  isBlockedByViewer: boolean;
}

export interface ConversationView {
  conversation: Conversation;
  others: ChatParticipant[];
  /** Null for a direct chat, and if the viewer may no longer open the match. */
  match: Pick<Match, 'neighbourhood' | 'startsAt'> | null;
  readSequence: number;
}

export type ReadOnlyReason =
  'chatClosed' | 'chatExpired' | 'chatNeedsMutualFollow';

export interface ChatAccess {
  /** The members include both an adult and a minor. */
  isMixedAge: boolean;
  readOnlyReason: ReadOnlyReason | null;
}

export type ConversationDetails = ConversationView & ChatAccess;

export interface IncomingRequest {
  request: MessageRequest;
  sender: ProfileSummary;
}
