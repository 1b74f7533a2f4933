import {toViewer} from '../../../domain/accounts/access';
import {isMinorAt} from '../../../domain/age';
import type {Match} from '../../../domain/matches/types';
import type {Profile} from '../../../domain/profiles/types';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import type {Reader} from '../core/firestore';
import {readMutualFollowIds} from '../profiles/mutualFollows';
import {
  readVisibleProfiles,
  type VisibilityOptions,
} from '../profiles/visibility';

/** Another user's match gets the same refusal as a missing one. */
export function requireOwnMatch(
  match: Match | undefined,
  callerId: string,
): Match {
  if (match?.creatorId !== callerId) {
    throw new Refusal('matchNotAvailable');
  }
  return match;
}

/** Removes the profiles that `needsMutualFollow` selects and that lack it with the caller. */
async function filterByMutualFollow(
  {db, callerId}: CallerContext,
  profiles: Map<string, Profile>,
  needsMutualFollow: (profile: Profile) => boolean,
  reader?: Reader,
): Promise<Map<string, Profile>> {
  const ids = [...profiles.values()]
    .filter(needsMutualFollow)
    .map(({userId}) => userId);
  const mutualIds = await readMutualFollowIds(db, callerId, ids, reader);
  return new Map(
    [...profiles].filter(([id]) => !ids.includes(id) || mutualIds.includes(id)),
  );
}

/** Returns the profiles of those `creatorIds` whose matches the caller may open. */
export async function readAccessibleOrganisers(
  context: CallerContext,
  creatorIds: string[],
  options: VisibilityOptions = {},
): Promise<Map<string, Profile>> {
  const {db, caller, now} = context;
  const isCallerAdult = !isMinorAt(caller.birthDate, now);
  return filterByMutualFollow(
    context,
    await readVisibleProfiles(db, toViewer(caller), creatorIds, options),
    organiser =>
      organiser.isMinor && isCallerAdult && organiser.userId !== caller.id,
    options.reader,
  );
}

/** Returns the profiles of those `playerIds` who may join a match of the caller's. */
export async function readEligiblePlayers(
  context: CallerContext,
  playerIds: string[],
  reader: Reader,
): Promise<Map<string, Profile>> {
  const {db, caller, now} = context;
  return filterByMutualFollow(
    context,
    await readVisibleProfiles(db, toViewer(caller), playerIds, {reader}),
    player => !player.isMinor && isMinorAt(caller.birthDate, now),
    reader,
  );
}
