import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {redactReport} from '../../../domain/moderation/reports';
import {getAccountRef} from '../accounts/store';
import type {Context} from '../core/context';
import {readDocument, readDocuments, readFanOutPage} from '../core/firestore';
import {sweepDocuments} from '../core/isolation';
import type {JobDefinition} from '../core/jobs';
import {getReportCases, getReports} from './store';

const SETTLEMENT_PAGE_SIZE = 50;

async function readDeletedUserIds(
  db: Firestore,
  transaction: Transaction,
  userIds: string[],
): Promise<string[]> {
  const accounts = await readDocuments(
    transaction,
    userIds.map(id => getAccountRef(db, id)),
  );
  return userIds.filter(
    (_id, index) => (accounts[index]?.accountState ?? 'deleted') === 'deleted',
  );
}

/** Gives a report the state of its case, and removes deleted users' content from its copy. */
function finalizeReport(db: Firestore, reportId: string): Promise<void> {
  const reference = getReports(db).doc(reportId);
  return db.runTransaction(async transaction => {
    const report = await readDocument(transaction, reference);
    const reportCase =
      report &&
      (await readDocument(transaction, getReportCases(db).doc(report.caseId)));
    if (report && reportCase) {
      const deletedIds = await readDeletedUserIds(
        db,
        transaction,
        report.copyAuthorIds,
      );
      transaction.set(reference, {
        ...redactReport(report, deletedIds),
        state: reportCase.state,
        redactAt: null,
      });
    }
  });
}

/** A job, because a case can have any number of reports. */
export const settleReportsJob: JobDefinition<{caseId: string}> = {
  kind: 'settleReports',
  async runPage({db}, {caseId}, cursor) {
    const page = await readFanOutPage(
      getReports(db).where('caseId', '==', caseId),
      cursor,
      SETTLEMENT_PAGE_SIZE,
    );
    for (const {id} of page.items) {
      await finalizeReport(db, id);
    }
    return page.nextCursor;
  },
};

export function redactExpiredCopies(context: Context): Promise<void> {
  const {db, now} = context;
  return sweepDocuments(
    context,
    getReports(db).where('redactAt', '<=', now),
    ({id}) => finalizeReport(db, id),
  );
}
