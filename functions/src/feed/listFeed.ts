import {requireActiveAccount, toViewer} from '../../../domain/accounts/access';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {canViewShare} from '../../../domain/feed/share';
import type {ShareListItem} from '../../../domain/feed/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {canViewProfile} from '../../../domain/visibility';
import {getAccountRef} from '../accounts/store';
import type {TokenContext} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {getFollowRef, getProfileRef} from '../profiles/store';
import {getLikeRef, getPointers, getShareRef} from './store';

/** Takes two sequential round trips, and reads the account plus at most five documents per share. */
export async function listFeed(
  {db, callerId}: TokenContext,
  {cursor}: ParsedInput<'listFeed'>,
): Promise<Page<ShareListItem>> {
  const [account, {items: pointers, nextCursor}] = await Promise.all([
    readDocument(db, getAccountRef(db, callerId)),
    readPage(getPointers(db, callerId), {
      orderBy: 'createdAt',
      direction: 'desc',
      cursor,
    }),
  ]);
  const viewer = toViewer(requireActiveAccount(account));
  const authorIds = [...new Set(pointers.map(({authorId}) => authorId))];
  const [shares, likes, profiles, follows] = await Promise.all([
    readDocuments(
      db,
      pointers.map(({shareId}) => getShareRef(db, shareId)),
    ),
    readDocuments(
      db,
      pointers.map(({shareId}) => getLikeRef(db, {shareId, userId: callerId})),
    ),
    readDocuments(
      db,
      authorIds.map(id => getProfileRef(db, id)),
    ),
    readDocuments(
      db,
      authorIds.map(id => getFollowRef(db, callerId, id)),
    ),
  ]);

  // A block in either direction deletes the follow as it commits, and the rules refuse
  // a new one. One read of the follow therefore covers both blocks and an unfollow.
  const authors = profiles.filter(
    (profile, index) =>
      profile &&
      (follows[index] || profile.userId === callerId) &&
      canViewProfile(viewer, profile, false),
  );
  const items = shares.flatMap((share, index) => {
    const author = authors.find(profile => profile?.userId === share?.authorId);
    return share && author && canViewShare(viewer, share)
      ? {
          share,
          author: toProfileSummary(author),
          isLiked: likes[index] !== undefined,
        }
      : [];
  });
  return {items, nextCursor};
}
