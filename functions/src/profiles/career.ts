import type {Firestore} from 'firebase-admin/firestore';
import type {ParsedInput} from '../../../domain/commands';
import {sortCareerRows, type CareerRow} from '../../../domain/profiles/career';
import type {Profile} from '../../../domain/profiles/types';
import {sanitizeLine} from '../../../domain/text';
import type {Viewer} from '../../../domain/visibility';
import {readViewer} from '../accounts/store';
import {readConfirmedClubIds} from '../clubs/rosterQueries';
import type {PublicContext} from '../core/context';
import {maskPublicText} from './maskText';
import {readCareerEntries} from './store';
import {readVisibleProfiles, requireVisibleProfile} from './visibility';

/**
 * The only path by which other users read a career, so typed names are masked
 * here. A linked row takes the club's own name, so that a confirmation cannot
 * be shown beside another name.
 */
export async function readCareerRows(
  db: Firestore,
  viewer: Viewer,
  player: Profile,
): Promise<CareerRow[]> {
  const entries = await readCareerEntries(db, player.userId);
  const clubIds = entries.flatMap(({clubId}) => clubId ?? []);
  const [profiles, confirmedClubIds] = await Promise.all([
    readVisibleProfiles(db, viewer, clubIds),
    readConfirmedClubIds(db, player.userId, clubIds),
  ]);
  const rows = entries.map(entry => {
    const club = entry.clubId ? profiles.get(entry.clubId) : undefined;
    return club?.kind === 'club'
      ? {
          ...entry,
          clubName: club.displayName,
          isConfirmed: confirmedClubIds.has(club.userId),
        }
      : {
          ...entry,
          clubName: maskPublicText(sanitizeLine(entry.clubName), player),
          clubId: null,
          isConfirmed: false,
        };
  });
  return sortCareerRows(rows);
}

export async function getCareer(
  {db, callerId}: PublicContext,
  {userId}: ParsedInput<'getCareer'>,
): Promise<CareerRow[]> {
  const viewer = await readViewer(db, callerId);
  const player = await requireVisibleProfile(db, viewer, userId, {
    ignoresOwnBlocks: true,
  });
  return readCareerRows(db, viewer, player);
}
