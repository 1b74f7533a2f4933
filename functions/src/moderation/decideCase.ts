import type {Transaction} from 'firebase-admin/firestore';
import {isMinorAt} from '../../../domain/age';
import type {ParsedInput} from '../../../domain/commands';
import {
  getAvailableActions,
  getStateAfterAction,
} from '../../../domain/moderation/cases';
import type {AuditEntry} from '../../../domain/moderation/types';
import {
  AUTHOR_NOTICE_KINDS,
  isNotifiedAction,
} from '../../../domain/moderation/views';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {Refusal} from '../../../domain/refusal';
import {updateAccount} from '../accounts/store';
import type {CallerContext, Context} from '../core/context';
import {deriveId} from '../core/crypto';
import {readDocument} from '../core/firestore';
import {enqueueJob} from '../core/jobs';
import {writeNotice} from '../notices/writeNotice';
import {writeAuditEntry} from './auditLog';
import {loadCase, type LoadedCase} from './loadCase';
import {settleReportsJob} from './settlement';
import {
  getAuditLog,
  getHidingRef,
  getReportCases,
  getSuspensionRef,
} from './store';

type Decision = ParsedInput<'decideReportCase'>;

function assertDecisionAllowed(
  {reportCase, author, status}: LoadedCase,
  {action, reason, seenReportCount}: Decision,
  now: number,
): void {
  if (!getAvailableActions(status).includes(action)) {
    throw new Refusal('moderationActionUnavailable');
  }
  if (action === 'dismiss' && reportCase.reportCount > seenReportCount) {
    throw new Refusal('reportCaseChanged');
  }
  if (author && isMinorAt(author.birthDate, now)) {
    assertNoSocialHandles({reason});
  }
}

function writeSanction(
  {db, now}: Context,
  transaction: Transaction,
  {reportCase, target, author}: LoadedCase,
  entry: AuditEntry,
): void {
  const {action, reason} = entry;
  if (action === 'hide' && target) {
    target.writeHidden(true);
    transaction.set(getHidingRef(db, reportCase), entry);
  } else if (action === 'restore' && target) {
    target.writeHidden(false);
    transaction.delete(getHidingRef(db, reportCase));
  } else if (action === 'suspend' && author) {
    updateAccount(db, transaction, author, {
      suspension: {reason, suspendedAt: now},
    });
    transaction.set(getSuspensionRef(db, author.id), entry);
  } else if (action === 'reinstate' && author) {
    updateAccount(db, transaction, author, {suspension: null});
    transaction.delete(getSuspensionRef(db, author.id));
  }
}

export function decideReportCase(
  context: CallerContext,
  decision: Decision,
): Promise<void> {
  const {db, callerId, now} = context;
  const {caseId, actionId, action, reason} = decision;
  const entryId = deriveId('moderationAction', callerId, actionId);
  return db.runTransaction(async transaction => {
    if (await readDocument(transaction, getAuditLog(db).doc(entryId))) {
      return;
    }
    const loadedCase = await loadCase(context, transaction, caseId);
    assertDecisionAllowed(loadedCase, decision, now);

    const {authorId, targetType, state} = loadedCase.reportCase;
    const entry = writeAuditEntry(context, transaction, {
      id: entryId,
      action,
      subjectId: authorId,
      reason,
      caseId,
      targetType,
    });
    writeSanction(context, transaction, loadedCase, entry);
    if (isNotifiedAction(action)) {
      writeNotice(context, transaction, {
        recipientId: authorId,
        kind: AUTHOR_NOTICE_KINDS[action],
        actorId: null,
        targetId: entryId,
      });
    }
    const nextState = getStateAfterAction(state, action);
    if (nextState !== state) {
      transaction.update(getReportCases(db).doc(caseId), {
        state: nextState,
        remindAt: null,
      });
      enqueueJob(context, transaction, settleReportsJob, {caseId});
    }
  });
}
