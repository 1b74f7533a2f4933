import {HOUR_MS} from '../time';

export const REVIEW_DEADLINE_MS = 24 * HOUR_MS;

/** How many earlier messages the report of a message copies. */
export const PRECEDING_MESSAGE_COUNT = 5;

/** How many chat messages a former member's report of a match copies. */
export const MATCH_CHAT_MESSAGE_COUNT = 50;

export const REPORT_TARGET_TYPES = [
  'profile',
  'share',
  'comment',
  'message',
  'match',
  'club',
  'announcement',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export interface ReportTarget {
  targetType: ReportTargetType;
  /** For a message: `{conversationId}_{messageId}`. */
  targetId: string;
}

/** Most severe first. */
export const REPORT_REASONS = [
  'childSafety',
  'contactDetails',
  'harassment',
  'inappropriate',
  'fakeAccount',
  'misleading',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type ReportState = 'open' | 'actioned' | 'dismissed';

/** One user's content, in the same shape for every target type. */
export interface Content {
  authorId: string;
  text: string;
  media: {kind: 'photo' | 'video'; url: string} | null;
  /** Null for a profile or club. */
  createdAt: number | null;
}

export interface ContentCopy {
  /** Null after its author's erasure. */
  content: Content | null;
  /** The messages before a message, oldest first, the share of a comment, or the chat of a match that the reporter has left. */
  precedingContent: Content[];
}

/** reports/{id} */
export interface Report extends ReportTarget, ContentCopy {
  id: string;
  caseId: string;
  /** Null for an automatic report and after the reporter's erasure. */
  reporterId: string | null;
  source: 'player' | 'club' | 'automatic';
  reason: ReportReason;
  note: string;
  state: ReportState;
  createdAt: number;
  dueAt: number;
  /** The authors and the media URLs in the copy, for queries. */
  copyAuthorIds: string[];
  copyMediaUrls: string[];
  /** When erased users' content leaves the copy if the report is still open. */
  redactAt: number | null;
}

/** reportCases/{id}: the reports on one target up to a decision. It has its first report's id. */
export interface ReportCase extends ReportTarget {
  id: string;
  targetKey: string;
  authorId: string;
  /** The author and, for a message or a match's chat, the others in that exchange. */
  partyIds: string[];
  state: ReportState;
  reasons: ReportReason[];
  reportCount: number;
  createdAt: number;
  dueAt: number;
  /** Null once moderators were e-mailed or the case is settled. */
  remindAt: number | null;
}

export const CASE_ACTIONS = [
  'dismiss',
  'hide',
  'restore',
  'suspend',
  'reinstate',
] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];

export type AuditAction =
  | CaseAction
  | 'approveVerification'
  | 'rejectVerification'
  | 'releaseEndorsement'
  | 'discardEndorsement'
  | 'grantModerator'
  | 'revokeModerator';

/** auditLog/{id} */
export interface AuditEntry {
  id: string;
  action: AuditAction;
  /** Null for the operator's script. */
  moderatorId: string | null;
  /** The user or club that the action concerns. */
  subjectId: string;
  reason: string;
  /** Set for a CaseAction. */
  caseId: string | null;
  targetType: ReportTargetType | null;
  createdAt: number;
}
