import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import type {ShareListItem} from '../../../domain/feed/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {Refusal} from '../../../domain/refusal';
import {readViewer} from '../accounts/store';
import type {CallerContext, PublicContext} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {readVisibleProfiles} from '../profiles/visibility';
import {readVisibleShare} from './access';
import {getVisibleShares} from './publicShares';
import {getLikeRef} from './store';

export async function getShare(
  context: CallerContext,
  {shareId}: ParsedInput<'getShare'>,
): Promise<ShareListItem> {
  const {db, callerId} = context;
  const [{share, author}, like] = await Promise.all([
    readVisibleShare(context, shareId),
    readDocument(db, getLikeRef(db, {shareId, userId: callerId})),
  ]);
  return {share, author, isLiked: like !== undefined};
}

export async function listProfileShares(
  {db, callerId}: PublicContext,
  {authorId, cursor}: ParsedInput<'listProfileShares'>,
): Promise<Page<ShareListItem>> {
  const viewer = await readViewer(db, callerId);
  const [profiles, {items: shares, nextCursor}] = await Promise.all([
    readVisibleProfiles(db, viewer, [authorId], {ignoresOwnBlocks: true}),
    readPage(getVisibleShares(db, viewer, authorId), {
      orderBy: 'createdAt',
      direction: 'desc',
      cursor,
    }),
  ]);
  const profile = profiles.get(authorId);
  if (!profile) {
    throw new Refusal('profileNotAvailable');
  }
  const likes = await readDocuments(
    db,
    callerId === null
      ? []
      : shares.map(({id}) => getLikeRef(db, {shareId: id, userId: callerId})),
  );
  const author = toProfileSummary(profile);
  return {
    items: shares.map((share, index) => ({
      share,
      author,
      isLiked: likes[index] !== undefined,
    })),
    nextCursor,
  };
}
