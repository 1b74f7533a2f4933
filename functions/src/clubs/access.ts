import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import type {Profile} from '../../../domain/profiles/types';
import {Refusal} from '../../../domain/refusal';
import type {Viewer} from '../../../domain/visibility';
import type {CallerContext} from '../core/context';
import type {Reader} from '../core/firestore';
import {readVisibleProfiles} from '../profiles/visibility';

/** Returns the club's profile, or null if `clubId` is not a club that `viewer` may see. */
export async function readVisibleClub(
  db: Firestore,
  viewer: Viewer,
  clubId: string,
  reader: Reader = db,
): Promise<Profile | null> {
  // A viewer who has blocked the club can still open its page, to unblock it.
  const profiles = await readVisibleProfiles(db, viewer, [clubId], {
    reader,
    ignoresOwnBlocks: true,
  });
  const profile = profiles.get(clubId);
  return profile?.kind === 'club' ? profile : null;
}

/** Reads the calling club and a player. Refuses unless each may see the other. */
export async function readClubAndPlayer(
  {db, caller}: CallerContext,
  transaction: Transaction,
  playerId: string,
): Promise<{club: Profile; player: Profile}> {
  const profiles = await readVisibleProfiles(
    db,
    toViewer(caller),
    [caller.id, playerId],
    {reader: transaction},
  );
  const club = profiles.get(caller.id);
  const player = profiles.get(playerId);
  if (!club || club.hidden) {
    throw new Refusal('clubHidden');
  }
  if (player?.kind !== 'player') {
    throw new Refusal('profileNotAvailable');
  }
  return {club, player};
}
