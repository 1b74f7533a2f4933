import type {CommandResult, ParsedInput} from '../../../domain/commands';
import {
  isNotifiedAction,
  type OwnActionView,
} from '../../../domain/moderation/views';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {getAuditLog, getHidingRef, getReports} from './store';

export async function getHiddenReason(
  {db, callerId}: CallerContext,
  target: ParsedInput<'getHiddenReason'>,
): Promise<CommandResult<'getHiddenReason'>> {
  const entry = await readDocument(db, getHidingRef(db, target));
  return entry?.subjectId === callerId ? {reason: entry.reason} : null;
}

export async function getOwnModerationAction(
  {db, callerId}: CallerContext,
  {actionId}: ParsedInput<'getOwnModerationAction'>,
): Promise<OwnActionView> {
  const entry = await readDocument(db, getAuditLog(db).doc(actionId));
  if (
    entry?.subjectId !== callerId ||
    !entry.caseId ||
    !entry.targetType ||
    !isNotifiedAction(entry.action)
  ) {
    throw new Refusal('notAvailable');
  }
  const {action, targetType, reason, createdAt} = entry;
  const firstReport =
    action === 'reinstate'
      ? undefined
      : await readDocument(db, getReports(db).doc(entry.caseId));
  return {
    action,
    targetType,
    reason,
    createdAt,
    text: firstReport?.content?.text ?? '',
  };
}
