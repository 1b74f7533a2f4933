import type {ProfileSummary} from '../profiles/types';
import type {CaseStatus} from './cases';
import type {MaskedContent, TextSegment} from './masking';
import type {AuditEntry, Report, ReportCase, ReportTargetType} from './types';

/** A case shows its oldest reports, and its newest decisions, up to this count. */
export const MAX_CASE_ENTRIES = 50;

/** A report as a moderator sees it: without its reporter and without contact details. */
export interface ReportView extends Pick<
  Report,
  'id' | 'source' | 'reason' | 'createdAt'
> {
  note: TextSegment[];
  content: MaskedContent | null;
  precedingContent: MaskedContent[];
}

export interface QueueItem {
  reportCase: ReportCase;
  firstReport: ReportView;
  /** Null after the author's deletion. */
  author: ProfileSummary | null;
}

export interface QueueCounts {
  openCaseCount: number;
  overdueCaseCount: number;
  verificationCount: number;
  endorsementCount: number;
}

export interface DecisionView {
  entry: AuditEntry;
  subject: ProfileSummary | null;
  moderator: ProfileSummary | null;
}

export interface CaseView {
  reportCase: ReportCase;
  status: CaseStatus;
  reports: ReportView[];
  /** Null if the target was deleted. */
  currentContent: MaskedContent | null;
  /** The authors of the content above by user id, except deleted ones. */
  authors: Record<string, ProfileSummary>;
  decisions: DecisionView[];
  /** How many other cases about the same author led to an action. */
  otherActionedCaseCount: number;
}

/** `hide` and `suspend` select the decisions that are still in force. */
export const DECISION_FILTERS = ['all', 'hide', 'suspend'] as const;
export type DecisionFilter = (typeof DECISION_FILTERS)[number];

/** The notice that tells the author of an action. A suspension has its own screen. */
export const AUTHOR_NOTICE_KINDS = {
  hide: 'contentHidden',
  restore: 'contentRestored',
  reinstate: 'accountReinstated',
} as const;

type NotifiedAction = keyof typeof AUTHOR_NOTICE_KINDS;

export function isNotifiedAction(action: string): action is NotifiedAction {
  return action in AUTHOR_NOTICE_KINDS;
}

/** An action as its subject sees it: without the moderator and the reports. */
export interface OwnActionView extends Pick<
  AuditEntry,
  'reason' | 'createdAt'
> {
  action: NotifiedAction;
  targetType: ReportTargetType;
  /** The subject's own text. Empty if there is none. */
  text: string;
}
