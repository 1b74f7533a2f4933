import type {Firestore} from 'firebase-admin/firestore';
import type {ParsedInput} from '../../../domain/commands';
import {maskContent} from '../../../domain/moderation/masking';
import type {ReportCase} from '../../../domain/moderation/types';
import {
  MAX_CASE_ENTRIES,
  type CaseView,
} from '../../../domain/moderation/views';
import type {CallerContext} from '../core/context';
import {readQuery} from '../core/firestore';
import {loadCase} from './loadCase';
import {getAuditLog, getReportCases, getReports} from './store';
import {readConsoleProfiles, readDecisionViews, toReportView} from './views';

async function countOtherActionedCases(
  db: Firestore,
  {authorId, state}: ReportCase,
): Promise<number> {
  const snapshot = await getReportCases(db)
    .where('authorId', '==', authorId)
    .where('state', '==', 'actioned')
    .count()
    .get();
  return snapshot.data().count - (state === 'actioned' ? 1 : 0);
}

export async function getReportCase(
  context: CallerContext,
  {caseId}: ParsedInput<'getReportCase'>,
): Promise<CaseView> {
  const {db} = context;
  const {reportCase, target, status} = await db.runTransaction(
    transaction => loadCase(context, transaction, caseId),
    {readOnly: true},
  );
  const [reports, entries, otherActionedCaseCount] = await Promise.all([
    readQuery(
      getReports(db)
        .where('caseId', '==', caseId)
        .orderBy('createdAt')
        .limit(MAX_CASE_ENTRIES),
    ),
    readQuery(
      getAuditLog(db)
        .where('caseId', '==', caseId)
        .orderBy('createdAt', 'desc')
        .limit(MAX_CASE_ENTRIES),
    ),
    countOtherActionedCases(db, reportCase),
  ]);
  const [authors, decisions] = await Promise.all([
    readConsoleProfiles(
      db,
      reports.flatMap(({copyAuthorIds}) => copyAuthorIds),
    ),
    readDecisionViews(db, entries),
  ]);
  return {
    reportCase,
    status,
    reports: reports.map(toReportView),
    currentContent: target && maskContent(target.content),
    authors: Object.fromEntries(authors),
    decisions,
    otherActionedCaseCount,
  };
}
