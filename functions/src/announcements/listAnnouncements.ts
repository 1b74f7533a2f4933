import type {Firestore, Query} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import {resolveApplication} from '../../../domain/announcements/stateMachine';
import type {
  Announcement,
  AnnouncementItem,
} from '../../../domain/announcements/types';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {Refusal} from '../../../domain/refusal';
import type {Viewer} from '../../../domain/visibility';
import type {CallerContext} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {readVisibleProfiles} from '../profiles/visibility';
import {
  getAnnouncementRef,
  getAnnouncements,
  getApplicationCountsRef,
  getApplicationRef,
  toApplicationId,
} from './store';

/** Returns those of `announcements` that `viewer` may see, each with its club. */
async function readItems(
  db: Firestore,
  viewer: Viewer,
  announcements: Announcement[],
): Promise<AnnouncementItem[]> {
  const viewerId = viewer.isActive ? viewer.id : null;
  const ownIds = announcements
    .filter(({clubId}) => clubId === viewerId)
    .map(({id}) => id);
  const [clubs, applications, ownCounts] = await Promise.all([
    readVisibleProfiles(
      db,
      viewer,
      announcements.map(({clubId}) => clubId),
    ),
    readDocuments(
      db,
      viewerId
        ? announcements.map(({id}) =>
            getApplicationRef(db, toApplicationId(id, viewerId)),
          )
        : [],
    ),
    readDocuments(
      db,
      ownIds.map(id => getApplicationCountsRef(db, id)),
    ),
  ]);
  return announcements.flatMap((announcement, index) => {
    const club = clubs.get(announcement.clubId);
    if (!club || (announcement.hidden && announcement.clubId !== viewerId)) {
      return [];
    }
    const application = applications[index];
    return {
      announcement,
      club: toProfileSummary(club),
      application: application
        ? resolveApplication(application, announcement)
        : null,
      counts: ownCounts[ownIds.indexOf(announcement.id)] ?? null,
    };
  });
}

async function readItemPage(
  db: Firestore,
  viewer: Viewer,
  query: Query<Announcement>,
  cursor: string | null,
): Promise<Page<AnnouncementItem>> {
  const {items, nextCursor} = await readPage(query, {
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
  });
  return {items: await readItems(db, viewer, items), nextCursor};
}

export function readClubAnnouncements(
  db: Firestore,
  viewer: Viewer,
  {clubId, state}: Pick<Announcement, 'clubId' | 'state'>,
  cursor: string | null = null,
): Promise<Page<AnnouncementItem>> {
  const query = getAnnouncements(db)
    .where('clubId', '==', clubId)
    .where('state', '==', state);
  return readItemPage(db, viewer, query, cursor);
}

export function listOwnAnnouncements(
  {db, caller}: CallerContext,
  {state, cursor}: ParsedInput<'listOwnAnnouncements'>,
): Promise<Page<AnnouncementItem>> {
  return readClubAnnouncements(
    db,
    toViewer(caller),
    {clubId: caller.id, state},
    cursor,
  );
}

export function listAnnouncements(
  {db, caller}: CallerContext,
  {city, position, cursor}: ParsedInput<'listAnnouncements'>,
): Promise<Page<AnnouncementItem>> {
  let query = getAnnouncements(db)
    .where('state', '==', 'open')
    .where('hidden', '==', false);
  if (city !== null) {
    query = query.where('city', '==', city);
  }
  if (position !== null) {
    query = query.where('position', '==', position);
  }
  return readItemPage(db, toViewer(caller), query, cursor);
}

export async function getAnnouncement(
  {db, caller}: CallerContext,
  {announcementId}: ParsedInput<'getAnnouncement'>,
): Promise<AnnouncementItem> {
  const announcement = await readDocument(
    db,
    getAnnouncementRef(db, announcementId),
  );
  const [item] = await readItems(
    db,
    toViewer(caller),
    announcement ? [announcement] : [],
  );
  if (!item) {
    throw new Refusal('announcementNotAvailable');
  }
  return item;
}
