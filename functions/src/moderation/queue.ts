import type {Firestore, Query} from 'firebase-admin/firestore';
import type {CommandResult, ParsedInput} from '../../../domain/commands';
import {canReviewCase} from '../../../domain/moderation/cases';
import type {ReportCase} from '../../../domain/moderation/types';
import type {QueueCounts} from '../../../domain/moderation/views';
import {getVerificationRequests} from '../clubs/store';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {getQueuedEndorsements} from '../endorsements/store';
import {getReportCases, getReports} from './store';
import {readConsoleProfiles, toReportView} from './views';

function queryOpenCases(db: Firestore): Query<ReportCase> {
  return getReportCases(db).where('state', '==', 'open');
}

export async function listReportCases(
  {db, callerId}: CallerContext,
  {cursor}: ParsedInput<'listReportCases'>,
): Promise<CommandResult<'listReportCases'>> {
  const page = await readPage(queryOpenCases(db), {orderBy: 'dueAt', cursor});
  const cases = page.items.filter(reportCase =>
    canReviewCase(callerId, reportCase),
  );
  const [firstReports, authors] = await Promise.all([
    readDocuments(
      db,
      cases.map(({id}) => getReports(db).doc(id)),
    ),
    readConsoleProfiles(
      db,
      cases.map(({authorId}) => authorId),
    ),
  ]);
  const items = cases.flatMap((reportCase, index) => {
    const report = firstReports[index];
    const author = authors.get(reportCase.authorId) ?? null;
    return report
      ? [{reportCase, firstReport: toReportView(report), author}]
      : [];
  });
  return {items, nextCursor: page.nextCursor};
}

async function countDocuments<Data>(query: Query<Data>): Promise<number> {
  const snapshot = await query.count().get();
  return snapshot.data().count;
}

async function countReviewableCases(
  query: Query<ReportCase>,
  callerId: string,
): Promise<number> {
  const [totalCount, ownCount] = await Promise.all([
    countDocuments(query),
    countDocuments(query.where('partyIds', 'array-contains', callerId)),
  ]);
  return totalCount - ownCount;
}

export async function countModerationQueues({
  db,
  callerId,
  now,
}: CallerContext): Promise<QueueCounts> {
  const [openCaseCount, overdueCaseCount, verificationCount, endorsementCount] =
    await Promise.all([
      countReviewableCases(queryOpenCases(db), callerId),
      countReviewableCases(
        queryOpenCases(db).where('dueAt', '<', now),
        callerId,
      ),
      countDocuments(
        getVerificationRequests(db).where('state', '==', 'pending'),
      ),
      countDocuments(getQueuedEndorsements(db)),
    ]);
  return {openCaseCount, overdueCaseCount, verificationCount, endorsementCount};
}
