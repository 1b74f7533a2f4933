import type {Transaction} from 'firebase-admin/firestore';
import {toViewer} from '../../../../domain/accounts/access';
import type {CallerContext} from '../../core/context';
import {readVisibleProfiles} from '../../profiles/visibility';

/** The caller's own blocks are ignored, so that someone can block first and report afterwards. */
export async function canViewAuthors(
  {db, caller}: CallerContext,
  transaction: Transaction,
  authorIds: string[],
): Promise<boolean> {
  const profiles = await readVisibleProfiles(db, toViewer(caller), authorIds, {
    reader: transaction,
    ignoresOwnBlocks: true,
  });
  return authorIds.every(id => profiles.has(id));
}
