import type {Match} from '../matches/types';
import type {ProfileSummary} from '../profiles/types';
import {MINUTE_MS} from '../time';

export const NOTICE_TOPICS = [
  'matches',
  'matchAlerts',
  'messages',
  'clubs',
  'endorsements',
  'social',
  'moderation',
] as const;

/** The group that a user can mute, and that selects the tab whose badge counts the notice. */
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

/** The topics that can have urgent kinds. */
export const MAIL_TOPICS = ['matches', 'clubs'] as const;

/** The entity that a notice's `targetId` identifies. */
export type NoticeTargetType =
  | 'match'
  | 'messageRequest'
  | 'conversation'
  | 'announcement'
  | 'application'
  | 'club'
  | 'profile'
  | 'share'
  | 'moderationAction';

interface NoticeKindDefinition<IsUrgent extends boolean> {
  topic: NoticeTopic;
  targetType: NoticeTargetType;
  /** An urgent notice that stays unread is also sent by e-mail. */
  isUrgent: IsUrgent;
}

function defineKind(
  topic: NoticeTopic,
  targetType: NoticeTargetType,
): NoticeKindDefinition<false> {
  return {topic, targetType, isUrgent: false};
}

function defineUrgentKind(
  topic: (typeof MAIL_TOPICS)[number],
  targetType: NoticeTargetType,
): NoticeKindDefinition<true> {
  return {topic, targetType, isUrgent: true};
}

export const NOTICE_KINDS = {
  responseReceived: defineUrgentKind('matches', 'match'),
  responseApproved: defineUrgentKind('matches', 'match'),
  responseDeclined: defineKind('matches', 'match'),
  playerRemoved: defineUrgentKind('matches', 'match'),
  playerWithdrew: defineUrgentKind('matches', 'match'),
  slotOpened: defineUrgentKind('matches', 'match'),
  matchChanged: defineUrgentKind('matches', 'match'),
  matchCancelled: defineUrgentKind('matches', 'match'),
  matchPaused: defineUrgentKind('matches', 'match'),
  matchResumed: defineUrgentKind('matches', 'match'),
  matchInvitation: defineUrgentKind('matches', 'match'),
  matchReminder: defineUrgentKind('matches', 'match'),
  matchPlayed: defineKind('matches', 'match'),
  matchAlert: defineKind('matchAlerts', 'match'),
  requestReceived: defineKind('messages', 'messageRequest'),
  requestAccepted: defineKind('messages', 'conversation'),
  messageReceived: defineKind('messages', 'conversation'),
  applicationReceived: defineKind('clubs', 'announcement'),
  applicationShortlisted: defineKind('clubs', 'application'),
  applicationOffered: defineUrgentKind('clubs', 'application'),
  applicationRejected: defineKind('clubs', 'application'),
  trialCancelled: defineUrgentKind('clubs', 'application'),
  offerAccepted: defineKind('clubs', 'announcement'),
  offerDeclined: defineKind('clubs', 'announcement'),
  rosterInvitation: defineUrgentKind('clubs', 'club'),
  rosterJoined: defineKind('clubs', 'club'),
  rosterLeft: defineKind('clubs', 'club'),
  rosterRemoved: defineKind('clubs', 'club'),
  verificationApproved: defineKind('clubs', 'club'),
  verificationRejected: defineKind('clubs', 'club'),
  endorsementReceived: defineKind('endorsements', 'profile'),
  endorsementPendingReview: defineKind('endorsements', 'profile'),
  followReceived: defineKind('social', 'profile'),
  likeReceived: defineKind('social', 'share'),
  commentReceived: defineKind('social', 'share'),
  contentHidden: defineKind('moderation', 'moderationAction'),
  contentRestored: defineKind('moderation', 'moderationAction'),
  accountReinstated: defineKind('moderation', 'moderationAction'),
};

export type NoticeKind = keyof typeof NOTICE_KINDS;

export type UrgentNoticeKind = {
  [Kind in NoticeKind]: (typeof NOTICE_KINDS)[Kind]['isUrgent'] extends true
    ? Kind
    : never;
}[NoticeKind];

export const URGENT_MAIL_DELAY_MS = 5 * MINUTE_MS;

/** notices/{id}. It holds ids only: names are looked up when it is shown. */
export interface Notice {
  id: string;
  recipientId: string;
  kind: NoticeKind;
  /** Null when the system caused the notice, or the actor must stay unknown. */
  actorId: string | null;
  targetId: string;
  isRead: boolean;
  /** When an urgent notice is mailed if it is still unread. Null for other kinds, and afterwards. */
  mailAt: number | null;
  createdAt: number;
}

/** A notice with what its recipient may see of the actor and the match. */
export interface NoticeItem {
  notice: Notice;
  actor: ProfileSummary | null;
  match: Pick<Match, 'startsAt' | 'neighbourhood'> | null;
}

/** A newer server can write a kind that this version of the app does not know. */
export function isKnownNotice({kind}: Notice): boolean {
  return kind in NOTICE_KINDS;
}

/** Badges count at most this many unread notices. */
export const MAX_UNREAD_NOTICES = 100;
