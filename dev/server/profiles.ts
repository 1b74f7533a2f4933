import type {CareerDetails} from '../../domain/profiles/career';
import type {ProfileDetails} from '../../domain/profiles/details';
import {
  getCareerEntries,
  getProfileRef,
} from '../../functions/src/profiles/store';
import {generateId, type LocalServer, type LocalUser} from './localServer';

/** Writes profile fields as the player's app would. */
export async function writeProfileDetails(
  {db}: LocalServer,
  player: LocalUser,
  details: Partial<ProfileDetails>,
): Promise<void> {
  await getProfileRef(db, player.id).update(details);
}

/** Writes career entries as the player's app would, from the first slot on. */
export async function writeCareer(
  {db}: LocalServer,
  player: LocalUser,
  entries: CareerDetails[],
): Promise<void> {
  await Promise.all(
    entries.map((details, slot) =>
      getCareerEntries(db, player.id)
        .doc(String(slot))
        .set({...details, id: generateId(), userId: player.id}),
    ),
  );
}
