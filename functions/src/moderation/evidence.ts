import type {Firestore, Query} from 'firebase-admin/firestore';
import type {Report} from '../../../domain/moderation/types';
import {getReports} from './store';

function queryReportsWithMedia(db: Firestore, mediaUrl: string): Query<Report> {
  return getReports(db)
    .where('copyMediaUrls', 'array-contains', mediaUrl)
    .limit(1);
}

/** Whether a report's copy holds the stored `mediaUrl`, which opens it to moderators. */
export async function isMediaReported(
  db: Firestore,
  mediaUrl: string,
): Promise<boolean> {
  const snapshot = await queryReportsWithMedia(db, mediaUrl).get();
  return !snapshot.empty;
}

/** Whether an open report holds the stored `mediaUrl`, so that its file must be kept. */
export async function isMediaUnderReview(
  db: Firestore,
  mediaUrl: string,
): Promise<boolean> {
  const snapshot = await queryReportsWithMedia(db, mediaUrl)
    .where('state', '==', 'open')
    .get();
  return !snapshot.empty;
}
