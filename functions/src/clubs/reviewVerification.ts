import type {
  VerificationQueueItem,
  VerificationRequest,
} from '../../../domain/clubs/types';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {writeAuditEntry} from '../moderation/auditLog';
import {writeNotice} from '../notices/writeNotice';
import {getProfileRef} from '../profiles/store';
import {readClubAndRequest, writeClub} from './clubStore';
import {getVerificationRequestRef, getVerificationRequests} from './store';

const OUTCOMES = {
  verified: {
    auditAction: 'approveVerification',
    noticeKind: 'verificationApproved',
  },
  rejected: {
    auditAction: 'rejectVerification',
    noticeKind: 'verificationRejected',
  },
} as const;

interface Decision extends Pick<
  VerificationRequest,
  'clubId' | 'submittedAt' | 'rejectionReason'
> {
  state: keyof typeof OUTCOMES;
}

export async function listVerificationQueue(
  {db}: CallerContext,
  {cursor}: ParsedInput<'listVerificationQueue'>,
): Promise<Page<VerificationQueueItem>> {
  const page = await readPage(
    getVerificationRequests(db).where('state', '==', 'pending'),
    {orderBy: 'dueAt', cursor},
  );
  const profiles = await readDocuments(
    db,
    page.items.map(({clubId}) => getProfileRef(db, clubId)),
  );
  const items = page.items.flatMap((request, index) => {
    const profile = profiles[index];
    return profile && profile.accountState !== 'deleted'
      ? {request, club: toProfileSummary(profile)}
      : [];
  });
  return {items, nextCursor: page.nextCursor};
}

async function decideVerification(
  context: CallerContext,
  {clubId, submittedAt, state, rejectionReason}: Decision,
): Promise<void> {
  const {db, callerId, now} = context;
  if (clubId === callerId) {
    throw new Refusal('permissionDenied');
  }
  await db.runTransaction(async transaction => {
    const {club, request} = await readClubAndRequest(db, transaction, clubId);
    const reviewedState =
      request?.submittedAt === submittedAt ? request.state : null;
    if (reviewedState === state) {
      return;
    }
    if (reviewedState !== 'pending') {
      throw new Refusal('verificationNotPending');
    }
    const {auditAction, noticeKind} = OUTCOMES[state];
    transaction.update(getVerificationRequestRef(db, clubId), {
      state,
      rejectionReason,
      decidedAt: now,
    });
    writeClub(db, transaction, {...club, verification: state});
    writeAuditEntry(context, transaction, {
      action: auditAction,
      subjectId: clubId,
      reason: rejectionReason ?? '',
    });
    writeNotice(context, transaction, {
      kind: noticeKind,
      recipientId: clubId,
      actorId: null,
      targetId: clubId,
    });
  });
}

export function approveVerification(
  context: CallerContext,
  input: ParsedInput<'approveVerification'>,
): Promise<void> {
  return decideVerification(context, {
    ...input,
    state: 'verified',
    rejectionReason: null,
  });
}

export function rejectVerification(
  context: CallerContext,
  {reason, ...input}: ParsedInput<'rejectVerification'>,
): Promise<void> {
  return decideVerification(context, {
    ...input,
    state: 'rejected',
    rejectionReason: reason,
  });
}
