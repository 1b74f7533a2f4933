import type {Notice, NoticeItem} from '../../../domain/notices/types';
import {createUnreadNoticesQuery} from '../../platform/listenerGateway';
import {
  createPagedCommandResource,
  createQueryResource,
  MIRRORED,
  type LiveResource,
  type PagedResource,
} from '../core/resources';

export function getUnreadNoticesResource(
  userId: string,
): LiveResource<Notice[]> {
  return createQueryResource(
    ['unreadNotices'],
    db => createUnreadNoticesQuery(db, userId),
    MIRRORED,
  );
}

export function getInboxResource(): PagedResource<NoticeItem> {
  return createPagedCommandResource('listNotices', {}, MIRRORED);
}
