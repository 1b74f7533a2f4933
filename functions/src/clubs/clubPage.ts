import type {Firestore} from 'firebase-admin/firestore';
import type {ClubPage} from '../../../domain/clubs/types';
import type {ParsedInput} from '../../../domain/commands';
import {Refusal} from '../../../domain/refusal';
import type {Viewer} from '../../../domain/visibility';
import {readViewer} from '../accounts/store';
import {readClubAnnouncements} from '../announcements/listAnnouncements';
import type {PublicContext} from '../core/context';
import {readVisibleClub} from './access';
import {readRoster} from './listRoster';
import {readRosterState} from './rosterStore';

/** Returns null if `clubId` is not a club that `viewer` may see. */
async function readClubPage(
  db: Firestore,
  viewer: Viewer,
  clubId: string,
): Promise<ClubPage | null> {
  const profile = await readVisibleClub(db, viewer, clubId);
  if (!profile) {
    return null;
  }
  const [roster, announcementPage, rosterState] = await Promise.all([
    readRoster(db, viewer, clubId),
    readClubAnnouncements(db, viewer, {clubId, state: 'open'}),
    viewer.isActive && viewer.id !== null
      ? readRosterState(db, {clubId, playerId: viewer.id})
      : null,
  ]);
  return {
    profile,
    roster,
    announcements: announcementPage.items,
    rosterStatus: rosterState?.status ?? 'none',
  };
}

export async function getClubPage(
  {db, callerId}: PublicContext,
  {clubId}: ParsedInput<'getClubPage'>,
): Promise<ClubPage> {
  const page = await readClubPage(db, await readViewer(db, callerId), clubId);
  if (!page) {
    throw new Refusal('profileNotAvailable');
  }
  return page;
}
