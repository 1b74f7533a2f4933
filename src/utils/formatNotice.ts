import {t} from 'i18next';
import {NOTICE_KINDS, type NoticeItem} from '../../domain/notices/types';
import {joinDetails} from './formatProfile';
import {formatDayAndTime} from './formatTime';

export function formatNoticeText({notice, actor}: NoticeItem): string {
  return t(`notices.kinds.${notice.kind}`, {
    name: actor?.displayName ?? t('notices.unknownActor'),
  });
}

/** Returns "Tomorrow 21:00 · Moda", or null for a notice that names no match. */
export function formatNoticeMatch(
  {match}: NoticeItem,
  now: number,
): string | null {
  return (
    match &&
    joinDetails(formatDayAndTime(match.startsAt, now), match.neighbourhood)
  );
}

export function formatLocalNotice(
  item: NoticeItem,
  now: number,
): {title: string; body: string} {
  return {
    title: t(`notices.topics.${NOTICE_KINDS[item.notice.kind].topic}.label`),
    body: [formatNoticeText(item), formatNoticeMatch(item, now)]
      .filter(Boolean)
      .join(' '),
  };
}
