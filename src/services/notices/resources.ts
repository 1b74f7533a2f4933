import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {MAX_UNREAD_NOTICES, type Notice} from '../../../domain/notices/types';
import {createQueryResource, type LiveResource} from '../core/resources';

export function getUnreadNoticesResource(
  userId: string,
): LiveResource<Notice[]> {
  return createQueryResource(
    ['unreadNotices'],
    db =>
      query(
        collection(db, 'notices'),
        where('recipientId', '==', userId),
        where('isRead', '==', false),
        orderBy('createdAt', 'desc'),
        limit(MAX_UNREAD_NOTICES),
      ),
    {isMirrored: true},
  );
}
