import {MAX_NOTE_LENGTH} from '../limits';
import {
  parseDirectPartnerId,
  parseMessageTargetId,
} from '../messages/conversation';
import {createPublicTextSchema} from '../publicText';
import {HOUR_MS} from '../time';
import {toTargetKey} from './reports';
import {
  CASE_ACTIONS,
  type CaseAction,
  type Report,
  type ReportCase,
  type ReportState,
} from './types';

/** Moderators are e-mailed this long before a case is due. */
const REMINDER_LEAD_MS = 4 * HOUR_MS;

/** The author reads it, so it is public text. */
export const decisionReasonSchema = createPublicTextSchema({
  maxLength: MAX_NOTE_LENGTH,
  isMultiline: true,
});

function listPartyIds(
  {targetType, targetId, copyAuthorIds}: Report,
  authorId: string,
): string[] {
  if (targetType === 'match') {
    return copyAuthorIds;
  }
  if (targetType !== 'message') {
    return [authorId];
  }
  const partnerId = parseDirectPartnerId(
    parseMessageTargetId(targetId).conversationId,
    authorId,
  );
  return partnerId ? [authorId, partnerId] : copyAuthorIds;
}

/** A party has a conflict of interest, and could identify a reporter from a note. */
export function canReviewCase(
  moderatorId: string,
  {partyIds}: ReportCase,
): boolean {
  return !partyIds.includes(moderatorId);
}

export function buildCase(firstReport: Report, authorId: string): ReportCase {
  const {id, targetType, targetId, reason, createdAt, dueAt} = firstReport;
  return {
    id,
    targetType,
    targetId,
    targetKey: toTargetKey(firstReport),
    authorId,
    partyIds: listPartyIds(firstReport, authorId),
    state: 'open',
    reasons: [reason],
    reportCount: 1,
    createdAt,
    dueAt,
    remindAt: dueAt - REMINDER_LEAD_MS,
  };
}

/** The case keeps the deadline of its first report. */
export function addReportToCase(
  reportCase: ReportCase,
  report: Report,
): ReportCase {
  const newPartyIds = listPartyIds(report, reportCase.authorId);
  return {
    ...reportCase,
    partyIds: [...new Set([...reportCase.partyIds, ...newPartyIds])],
    reasons: [...new Set([...reportCase.reasons, report.reason])],
    reportCount: reportCase.reportCount + 1,
  };
}

export function isOverdue(
  {dueAt}: Pick<ReportCase, 'dueAt'>,
  now: number,
): boolean {
  return now > dueAt;
}

/** The current state of a case, of its target and of the target's author. */
export interface CaseStatus {
  caseState: ReportState;
  targetState: 'visible' | 'hidden' | 'deleted';
  authorState: 'unrestricted' | 'suspended' | 'deleted';
}

export function getAvailableActions({
  caseState,
  targetState,
  authorState,
}: CaseStatus): CaseAction[] {
  const hasAuthor = authorState !== 'deleted';
  const availability: Record<CaseAction, boolean> = {
    dismiss: caseState === 'open',
    hide: hasAuthor && targetState === 'visible',
    restore: hasAuthor && targetState === 'hidden',
    suspend: authorState === 'unrestricted',
    reinstate: authorState === 'suspended',
  };
  return CASE_ACTIONS.filter(action => availability[action]);
}

/** Restoring and reinstating leave the case as it is. */
export function getStateAfterAction(
  state: ReportState,
  action: CaseAction,
): ReportState {
  if (action === 'dismiss') {
    return 'dismissed';
  }
  return action === 'hide' || action === 'suspend' ? 'actioned' : state;
}
