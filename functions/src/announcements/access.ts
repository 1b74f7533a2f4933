import type {Transaction} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import type {Announcement} from '../../../domain/announcements/types';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {readVisibleProfiles} from '../profiles/visibility';

export function requireOwnAnnouncement(
  announcement: Announcement | undefined,
  clubId: string,
): Announcement {
  if (announcement?.clubId !== clubId) {
    throw new Refusal('announcementNotAvailable');
  }
  return announcement;
}

export function requireUnhiddenAnnouncement(
  announcement: Announcement | undefined,
): Announcement {
  if (!announcement || announcement.hidden) {
    throw new Refusal('announcementNotAvailable');
  }
  return announcement;
}

/** Returns `candidate` if the calling player may see both it and its club. */
export async function requireVisibleAnnouncement(
  {db, caller}: CallerContext,
  transaction: Transaction,
  candidate: Announcement | undefined,
): Promise<Announcement> {
  const announcement = requireUnhiddenAnnouncement(candidate);
  const clubs = await readVisibleProfiles(
    db,
    toViewer(caller),
    [announcement.clubId],
    {reader: transaction},
  );
  if (clubs.size === 0) {
    throw new Refusal('announcementNotAvailable');
  }
  return announcement;
}
