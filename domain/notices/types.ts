/** The group that a user can mute, and that selects the tab whose badge counts the notice. */
export type NoticeTopic =
  | 'matches'
  | 'matchAlerts'
  | 'messages'
  | 'clubs'
  | 'endorsements'
  | 'social'
  | 'moderation';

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

interface NoticeKindDefinition {
  topic: NoticeTopic;
  targetType: NoticeTargetType;
  /** An urgent notice that stays unread is also sent by e-mail. */
  isUrgent: boolean;
}

function defineKind(
  topic: NoticeTopic,
  targetType: NoticeTargetType,
  priority: 'normal' | 'urgent' = 'normal',
): NoticeKindDefinition {
  return {topic, targetType, isUrgent: priority === 'urgent'};
}

export const NOTICE_KINDS = {
  responseReceived: defineKind('matches', 'match', 'urgent'),
  responseApproved: defineKind('matches', 'match', 'urgent'),
  responseDeclined: defineKind('matches', 'match'),
  playerRemoved: defineKind('matches', 'match', 'urgent'),
  playerWithdrew: defineKind('matches', 'match', 'urgent'),
  slotOpened: defineKind('matches', 'match', 'urgent'),
  matchChanged: defineKind('matches', 'match', 'urgent'),
  matchCancelled: defineKind('matches', 'match', 'urgent'),
  matchInvitation: defineKind('matches', 'match', 'urgent'),
  matchReminder: defineKind('matches', 'match', 'urgent'),
  matchPlayed: defineKind('matches', 'match'),
  matchAlert: defineKind('matchAlerts', 'match'),
  requestReceived: defineKind('messages', 'messageRequest'),
  requestAccepted: defineKind('messages', 'conversation'),
  messageReceived: defineKind('messages', 'conversation'),
  applicationReceived: defineKind('clubs', 'announcement'),
  applicationShortlisted: defineKind('clubs', 'application'),
  applicationOffered: defineKind('clubs', 'application', 'urgent'),
  applicationRejected: defineKind('clubs', 'application'),
  offerAccepted: defineKind('clubs', 'announcement'),
  offerDeclined: defineKind('clubs', 'announcement'),
  rosterInvitation: defineKind('clubs', 'club', 'urgent'),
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

/** notices/{id}. It holds ids only: names are looked up when it is shown. */
export interface Notice {
  id: string;
  recipientId: string;
  kind: NoticeKind;
  /** Null when the system caused the notice, or the actor must stay unknown. */
  actorId: string | null;
  targetId: string;
  isRead: boolean;
  createdAt: number;
}

/** Badges count at most this many unread notices. */
export const MAX_UNREAD_NOTICES = 100;
