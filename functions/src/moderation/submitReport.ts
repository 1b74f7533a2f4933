import type {Transaction} from 'firebase-admin/firestore';
import type {ParsedInput} from '../../../domain/commands';
import {addReportToCase, buildCase} from '../../../domain/moderation/cases';
import {buildReport, toTargetKey} from '../../../domain/moderation/reports';
import type {ReportCase, ReportTarget} from '../../../domain/moderation/types';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {deriveId} from '../core/crypto';
import {readDocument, readQuery} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {getReportCases, getReports} from './store';
import {loadTarget} from './targets';
import type {LoadedTarget} from './targets/types';

/** A target that the caller may not see gets the same refusal as a missing one. */
async function requireReportableTarget(
  context: CallerContext,
  transaction: Transaction,
  reportTarget: ReportTarget,
): Promise<LoadedTarget> {
  const target = await loadTarget(context, transaction, reportTarget);
  if (target?.content.authorId === context.callerId) {
    throw new Refusal('reportTargetIsOwn');
  }
  if (!target || target.isHidden || !(await target.checkCallerAccess())) {
    throw new Refusal('reportTargetNotAvailable');
  }
  return target;
}

/** Returns the target's open case, if any. Refuses a caller who already has a report in it. */
async function readJoinableCase(
  {db, callerId}: CallerContext,
  transaction: Transaction,
  target: ReportTarget,
  authorId: string,
): Promise<ReportCase | undefined> {
  const [openCase] = await readQuery(
    getReportCases(db)
      .where('targetKey', '==', toTargetKey(target))
      .where('authorId', '==', authorId)
      .where('state', '==', 'open')
      .limit(1),
    transaction,
  );
  if (!openCase) {
    return undefined;
  }
  const [ownReport] = await readQuery(
    getReports(db)
      .where('caseId', '==', openCase.id)
      .where('reporterId', '==', callerId)
      .limit(1),
    transaction,
  );
  if (ownReport) {
    throw new Refusal('reportAlreadyOpen');
  }
  return openCase;
}

export function submitReport(
  context: CallerContext,
  {reportId, ...input}: ParsedInput<'submitReport'>,
): Promise<void> {
  const {db, caller, now} = context;
  const id = deriveId('report', caller.id, reportId);
  return db.runTransaction(async transaction => {
    if (await readDocument(transaction, getReports(db).doc(id))) {
      return;
    }
    const target = await requireReportableTarget(context, transaction, input);
    const {authorId} = target.content;
    const openCase = await readJoinableCase(
      context,
      transaction,
      input,
      authorId,
    );
    const precedingContent = (await target.readPrecedingContent?.()) ?? [];
    await consumeRateLimit(context, transaction, {
      name: 'reports',
      subjectId: caller.id,
    });

    const report = buildReport(
      {
        ...input,
        id,
        caseId: openCase?.id ?? id,
        reporterId: caller.id,
        source: caller.role === 'club_manager' ? 'club' : 'player',
      },
      {content: target.content, precedingContent},
      now,
    );
    transaction.set(getReports(db).doc(id), report);
    transaction.set(
      getReportCases(db).doc(report.caseId),
      openCase
        ? addReportToCase(openCase, report)
        : buildCase(report, authorId),
    );
  });
}
