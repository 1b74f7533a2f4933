import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {getLocationName} from '../../../domain/matches/lifecycle';
import type {NoticeItem} from '../../../domain/notices/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {readPage} from '../core/pagination';
import {markNoticesRead} from './markNoticesRead';
import {resolveNotices, type ResolvedNotice} from './resolveNotices';
import {getNotices} from './store';

function toNoticeItem({notice, actor, match}: ResolvedNotice): NoticeItem {
  return {
    notice,
    actor: actor && toProfileSummary(actor),
    match: match && {
      startsAt: match.startsAt,
      neighbourhood: getLocationName(match),
    },
  };
}

export async function listNotices(
  context: CallerContext,
  {cursor}: ParsedInput<'listNotices'>,
): Promise<Page<NoticeItem>> {
  const {items: notices, nextCursor} = await readPage(
    getNotices(context.db).where('recipientId', '==', context.callerId),
    {orderBy: 'createdAt', direction: 'desc', cursor},
  );
  const resolvedNotices = await resolveNotices(context, notices);

  // An omitted notice cannot be opened, so it would stay in the badge count.
  const omittedIds = notices
    .filter(
      ({id, isRead}) =>
        !isRead && !resolvedNotices.some(({notice}) => notice.id === id),
    )
    .map(({id}) => id);
  if (omittedIds.length > 0) {
    await markNoticesRead(context, {noticeIds: omittedIds});
  }
  return {items: resolvedNotices.map(toNoticeItem), nextCursor};
}

export async function getNotice(
  context: CallerContext,
  {noticeId}: ParsedInput<'getNotice'>,
): Promise<NoticeItem | null> {
  const {db, callerId} = context;
  const notice = await readDocument(db, getNotices(db).doc(noticeId));
  if (notice?.recipientId !== callerId) {
    return null;
  }
  const [resolvedNotice] = await resolveNotices(context, [notice]);
  return resolvedNotice ? toNoticeItem(resolvedNotice) : null;
}
