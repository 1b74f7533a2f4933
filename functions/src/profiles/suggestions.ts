import {toViewer} from '../../../domain/accounts/access';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {ProfileSummary} from '../../../domain/profiles/types';
import type {CallerContext} from '../core/context';
import {readDocuments, readQuery} from '../core/firestore';
import {getFollowRef, getProfiles} from './store';
import {readVisibleProfiles, requireVisibleProfile} from './visibility';

const MAX_CANDIDATES = 40;
const MAX_SUGGESTIONS = 8;

/**
 * Returns the most followed players of the caller's city whom the caller does
 * not follow. It never introduces an adult and a minor to each other.
 */
export async function listSuggestedPlayers({
  db,
  caller,
}: CallerContext): Promise<ProfileSummary[]> {
  const viewer = toViewer(caller);
  const {city, isMinor} = await requireVisibleProfile(db, viewer, caller.id);
  const candidates = await readQuery(
    getProfiles(db)
      .where('city', '==', city)
      .where('kind', '==', 'player')
      .where('isMinor', '==', isMinor)
      .where('accountState', '==', 'active')
      .where('hidden', '==', false)
      .orderBy('followerCount', 'desc')
      .limit(MAX_CANDIDATES),
  );
  const follows = await readDocuments(
    db,
    candidates.map(({userId}) => getFollowRef(db, caller.id, userId)),
  );
  const unfollowedIds = candidates
    .map(({userId}) => userId)
    .filter((userId, index) => userId !== caller.id && !follows[index]);
  const profiles = await readVisibleProfiles(
    db,
    viewer,
    unfollowedIds.slice(0, MAX_SUGGESTIONS),
  );
  return [...profiles.values()].map(toProfileSummary);
}
