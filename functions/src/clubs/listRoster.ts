import type {Firestore} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import {MAX_LISTED_INVITATIONS} from '../../../domain/clubs/roster';
import type {RosterMember, RosterStatus} from '../../../domain/clubs/types';
import type {ParsedInput} from '../../../domain/commands';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {ProfileSummary} from '../../../domain/profiles/types';
import type {Viewer} from '../../../domain/visibility';
import type {CallerContext} from '../core/context';
import {readDocuments, readQuery} from '../core/firestore';
import {getFollowRef, getProfileRef} from '../profiles/store';
import {readVisibleProfiles} from '../profiles/visibility';
import {readClubLinks} from './rosterQueries';
import {readRosterState} from './rosterStore';
import {getInvitations} from './store';

/** An adult from outside the club sees only those minors who follow them. */
async function filterMinorsForOutsider(
  db: Firestore,
  viewerId: string,
  members: RosterMember[],
): Promise<RosterMember[]> {
  const minors = members.filter(({profile}) => profile.isMinor);
  if (minors.length === 0) {
    return members;
  }
  const [viewerProfile, ...follows] = await readDocuments(db, [
    getProfileRef(db, viewerId),
    ...minors.map(({profile}) => getFollowRef(db, profile.userId, viewerId)),
  ]);
  if (viewerProfile?.isMinor) {
    return members;
  }
  const followerIds = new Set(follows.map(follow => follow?.followerId));
  return members.filter(
    ({profile}) => !profile.isMinor || followerIds.has(profile.userId),
  );
}

/** Returns the club's members whom `viewer` may see. */
export async function readRoster(
  db: Firestore,
  viewer: Viewer,
  clubId: string,
): Promise<RosterMember[]> {
  const links = await readClubLinks(db, clubId);
  const playerIds = links.map(({playerId}) => playerId);
  const profiles = await readVisibleProfiles(db, viewer, playerIds);
  const members = links.flatMap(({playerId, since}) => {
    const profile = profiles.get(playerId);
    return profile ? {profile: toProfileSummary(profile), since} : [];
  });
  // readVisibleProfiles has already removed every minor for a visitor.
  if (viewer.id === null || [clubId, ...playerIds].includes(viewer.id)) {
    return members;
  }
  return filterMinorsForOutsider(db, viewer.id, members);
}

export async function getRosterStatus(
  {db, callerId}: CallerContext,
  {playerId}: ParsedInput<'getRosterStatus'>,
): Promise<RosterStatus> {
  return (await readRosterState(db, {clubId: callerId, playerId})).status;
}

export async function listRosterInvitations({
  db,
  caller,
}: CallerContext): Promise<ProfileSummary[]> {
  const isManager = caller.role === 'club_manager';
  const invitations = await readQuery(
    getInvitations(db)
      .where(isManager ? 'clubId' : 'playerId', '==', caller.id)
      .where('state', '==', 'pending')
      .orderBy('updatedAt', 'desc')
      .limit(MAX_LISTED_INVITATIONS),
  );
  const profiles = await readVisibleProfiles(
    db,
    toViewer(caller),
    invitations.map(({clubId, playerId}) => (isManager ? playerId : clubId)),
  );
  return [...profiles.values()].map(toProfileSummary);
}
