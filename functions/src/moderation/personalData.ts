import {redactReport} from '../../../domain/moderation/reports';
import type {AuditAction} from '../../../domain/moderation/types';
import {DAY_MS} from '../../../domain/time';
import type {PersonalData} from '../core/area';
import type {Context} from '../core/context';
import {
  deleteQuery,
  forEachDocument,
  readAllPages,
  readDocument,
} from '../core/firestore';
import {getAuditLog, getReports, getSanctions} from './store';

/** Short of the 30 days that bound an erasure, so that the media sweep can delete the files in time. */
const OPEN_COPY_RETENTION_MS = 27 * DAY_MS;

/** A dismissal is omitted: its reason is a note for other moderators and can describe the reporter. */
const EXPORTED_ACTIONS: AuditAction[] = [
  'hide',
  'restore',
  'suspend',
  'reinstate',
  'grantModerator',
  'revokeModerator',
];

/** An open report keeps its copy, so that deleting an account destroys no evidence. */
function eraseCopiedContent({db, now}: Context, userId: string): Promise<void> {
  return forEachDocument(
    getReports(db).where('copyAuthorIds', 'array-contains', userId),
    ({ref}) =>
      db.runTransaction(async transaction => {
        const report = await readDocument(transaction, ref);
        if (report?.state === 'open') {
          transaction.update(ref, {
            redactAt: report.redactAt ?? now + OPEN_COPY_RETENTION_MS,
          });
        } else if (report) {
          transaction.set(ref, redactReport(report, [userId]));
        }
      }),
  );
}

export const moderationPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const [reports, entries] = await Promise.all([
      readAllPages(getReports(db).where('reporterId', '==', userId)),
      readAllPages(getAuditLog(db).where('subjectId', '==', userId)),
    ]);
    return {
      reportsSent: reports.map(
        ({targetType, targetId, reason, note, state, createdAt}) => ({
          targetType,
          targetId,
          reason,
          note,
          state,
          createdAt,
        }),
      ),
      moderationActions: entries
        .filter(({action}) => EXPORTED_ACTIONS.includes(action))
        .map(({action, targetType, reason, createdAt}) => ({
          action,
          targetType,
          reason,
          createdAt,
        })),
    };
  },

  async eraseData(context, userId) {
    const {db} = context;
    await eraseCopiedContent(context, userId);
    await forEachDocument(
      getReports(db).where('reporterId', '==', userId),
      ({ref}) => ref.update({reporterId: null, note: ''}),
    );
    await forEachDocument(
      getAuditLog(db).where('subjectId', '==', userId),
      ({ref}) => ref.update({reason: ''}),
    );
    await deleteQuery(getSanctions(db).where('subjectId', '==', userId));
  },
};
