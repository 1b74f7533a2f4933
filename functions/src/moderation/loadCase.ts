import type {Transaction} from 'firebase-admin/firestore';
import type {Account} from '../../../domain/accounts/types';
import {canReviewCase, type CaseStatus} from '../../../domain/moderation/cases';
import type {ReportCase} from '../../../domain/moderation/types';
import {Refusal} from '../../../domain/refusal';
import {getAccountRef} from '../accounts/store';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {getReportCases} from './store';
import {loadTarget} from './targets';
import type {LoadedTarget} from './targets/types';

export interface LoadedCase {
  reportCase: ReportCase;
  target: LoadedTarget | null;
  author: Account | undefined;
  status: CaseStatus;
}

function getTargetState(
  target: LoadedTarget | null,
): CaseStatus['targetState'] {
  if (!target) {
    return 'deleted';
  }
  return target.isHidden ? 'hidden' : 'visible';
}

function getAuthorState(
  author: Account | undefined,
): CaseStatus['authorState'] {
  if (!author || author.accountState === 'deleted') {
    return 'deleted';
  }
  return author.suspension ? 'suspended' : 'unrestricted';
}

/** A case that the caller may not review gets the same refusal as a missing one. */
export async function loadCase(
  context: CallerContext,
  transaction: Transaction,
  caseId: string,
): Promise<LoadedCase> {
  const {db, callerId} = context;
  const reportCase = await readDocument(
    transaction,
    getReportCases(db).doc(caseId),
  );
  if (!reportCase || !canReviewCase(callerId, reportCase)) {
    throw new Refusal('reportCaseNotAvailable');
  }
  const [storedTarget, author] = await Promise.all([
    loadTarget(context, transaction, reportCase),
    readDocument(transaction, getAccountRef(db, reportCase.authorId)),
  ]);
  // Clients choose ids, so another user can reuse the id of a deleted target.
  const target =
    storedTarget?.content.authorId === reportCase.authorId
      ? storedTarget
      : null;
  const status = {
    caseState: reportCase.state,
    targetState: getTargetState(target),
    authorState: getAuthorState(author),
  };
  return {reportCase, target, author, status};
}
