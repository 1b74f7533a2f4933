import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {
  Comment,
  FeedPointer,
  Like,
  Share,
} from '../../../domain/feed/types';
import {toPairId} from '../../../domain/schemas';
import {getCollection, type Writer} from '../core/firestore';

/** likeMarkers/{shareId}_{userId}. It outlasts its like, so that a pair causes one notice. */
interface LikeMarker extends Like {
  /** Whether the share's `likeCount` includes this pair. */
  isCounted: boolean;
}

export function getShares(db: Firestore): CollectionReference<Share> {
  return getCollection(db, 'shares');
}

export function getShareRef(
  db: Firestore,
  shareId: string,
): DocumentReference<Share> {
  return getShares(db).doc(shareId);
}

export function getComments(db: Firestore): CollectionReference<Comment> {
  return getCollection(db, 'comments');
}

export function getCommentRef(
  db: Firestore,
  commentId: string,
): DocumentReference<Comment> {
  return getComments(db).doc(commentId);
}

export function getLikes(db: Firestore): CollectionReference<Like> {
  return getCollection(db, 'likes');
}

export function getLikeRef(
  db: Firestore,
  {shareId, userId}: Like,
): DocumentReference<Like> {
  return getLikes(db).doc(toPairId(shareId, userId));
}

export function getLikeMarkers(db: Firestore): CollectionReference<LikeMarker> {
  return getCollection(db, 'likeMarkers');
}

/** deletedShares/{shareId} reserves the id, so that no later share inherits its comments, likes or reports. */
export function getTombstoneRef(
  db: Firestore,
  shareId: string,
): DocumentReference<{deletedAt: number}> {
  return getCollection<{deletedAt: number}>(db, 'deletedShares').doc(shareId);
}

export function getPointers(
  db: Firestore,
  userId: string,
): CollectionReference<FeedPointer> {
  return getCollection(db, `feeds/${userId}/pointers`);
}

export function writePointer(
  db: Firestore,
  writer: Writer,
  userId: string,
  {id, authorId, createdAt}: Share,
): void {
  writer.set(getPointers(db, userId).doc(id), {
    shareId: id,
    authorId,
    createdAt,
  });
}
