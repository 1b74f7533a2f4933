import type {Context} from '../core/context';
import {readDocument, type Writer} from '../core/firestore';
import {enqueueJob, type JobDefinition} from '../core/jobs';
import {getComments, getShareRef} from './store';

export const commentRecountJob: JobDefinition<{shareId: string}> = {
  kind: 'commentRecount',
  runPage: ({db}, {shareId}) =>
    db.runTransaction(async transaction => {
      const shareRef = getShareRef(db, shareId);
      if (await readDocument(transaction, shareRef)) {
        const aggregate = await transaction.get(
          getComments(db)
            .where('shareId', '==', shareId)
            .where('hidden', '==', false)
            .count(),
        );
        transaction.update(shareRef, {commentCount: aggregate.data().count});
      }
      return null;
    }),
};

/** Corrects a share's `commentCount` after a comment is hidden or restored. It reads nothing. */
export function enqueueCommentRecount(
  context: Context,
  writer: Writer,
  shareId: string,
): void {
  enqueueJob(context, writer, commentRecountJob, {shareId});
}
