import {collection, limit, orderBy, query} from 'firebase/firestore';
import type {
  CommentListItem,
  FeedPointer,
  ShareListItem,
} from '../../../domain/feed/types';
import {
  createCommandResource,
  createPagedCommandResource,
  createQueryResource,
  MIRRORED,
  type LiveResource,
  type PagedResource,
  type Resource,
} from '../core/resources';

export function getFeedResource(): PagedResource<ShareListItem> {
  return createPagedCommandResource('listFeed', {}, MIRRORED);
}

export function getProfileSharesResource(
  authorId: string,
): PagedResource<ShareListItem> {
  return createPagedCommandResource('listProfileShares', {authorId}, MIRRORED);
}

export function getShareResource(shareId: string): Resource<ShareListItem> {
  return createCommandResource('getShare', {shareId});
}

export function getCommentsResource(
  shareId: string,
): PagedResource<CommentListItem> {
  return createPagedCommandResource('listComments', {shareId});
}

export function getNewestPointerResource(
  userId: string,
): LiveResource<FeedPointer[]> {
  return createQueryResource(['newestFeedPointer'], db =>
    query(
      collection(db, 'feeds', userId, 'pointers'),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
  );
}
