import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {
  Announcement,
  Application,
  ApplicationCounts,
} from '../../../domain/announcements/types';
import {deriveId} from '../core/crypto';
import {getCollection} from '../core/firestore';

export function getAnnouncements(
  db: Firestore,
): CollectionReference<Announcement> {
  return getCollection(db, 'announcements');
}

export function getAnnouncementRef(
  db: Firestore,
  announcementId: string,
): DocumentReference<Announcement> {
  return getAnnouncements(db).doc(announcementId);
}

export function getApplications(
  db: Firestore,
): CollectionReference<Application> {
  return getCollection(db, 'applications');
}

export function getApplicationRef(
  db: Firestore,
  applicationId: string,
): DocumentReference<Application> {
  return getApplications(db).doc(applicationId);
}

/** One id per pair. It is a hash, so that a page cursor contains no player id. */
export function toApplicationId(
  announcementId: string,
  playerId: string,
): string {
  return deriveId('application', announcementId, playerId);
}

export function getApplicationCountsRef(
  db: Firestore,
  announcementId: string,
): DocumentReference<ApplicationCounts> {
  return getCollection<ApplicationCounts>(db, 'applicationCounts').doc(
    announcementId,
  );
}
