import {toViewer} from '../../../domain/accounts/access';
import {canViewShare} from '../../../domain/feed/share';
import type {Share} from '../../../domain/feed/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {readDocument, type Reader} from '../core/firestore';
import {getProfileRef} from '../profiles/store';
import {readVisibleProfiles} from '../profiles/visibility';
import {getShareRef} from './store';

/** Throws the same refusal for a missing share and for one that the caller may not see. */
export async function readVisibleShare(
  {db, caller}: CallerContext,
  shareId: string,
  reader: Reader = db,
): Promise<{share: Share; author: ProfileSummary}> {
  const viewer = toViewer(caller);
  const share = await readDocument(reader, getShareRef(db, shareId));
  if (share && canViewShare(viewer, share)) {
    const profiles = await readVisibleProfiles(db, viewer, [share.authorId], {
      reader,
    });
    const author = profiles.get(share.authorId);
    if (author) {
      return {share, author: toProfileSummary(author)};
    }
  }
  throw new Refusal('shareNotAvailable');
}

/** Checks the state again inside a transaction, so that no text is written after an erasure has started. */
export async function readCallerAsAuthor(
  {db, callerId}: CallerContext,
  reader: Reader,
): Promise<ProfileSummary> {
  const profile = await readDocument(reader, getProfileRef(db, callerId));
  if (profile?.accountState !== 'active') {
    throw new Refusal('permissionDenied');
  }
  return toProfileSummary(profile);
}
