import {MAX_NAME_LENGTH} from '../../../domain/limits';
import {MAX_BIO_LENGTH} from '../../../domain/profiles/details';
import type {Profile} from '../../../domain/profiles/types';
import {sanitizeLine, sanitizeText} from '../../../domain/text';
import {isProfileAvailable} from '../../../domain/visibility';
import type {DocumentEvent} from '../core/area';
import type {Context} from '../core/context';
import {hasChangedFields} from '../core/documentEvents';
import {readDocument} from '../core/firestore';
import {maskPublicText} from './maskText';
import {createSearchCard} from './search';
import {getProfileRef, getSearchCards} from './store';

const WATCHED_FIELDS: (keyof Profile)[] = [
  'displayName',
  'bio',
  'accountState',
  'hidden',
];

/** Replaces a name that consists of invisible characters only. */
const FALLBACK_NAME = '?';

function sanitiseText(profile: Profile): Pick<Profile, 'displayName' | 'bio'> {
  return {
    displayName:
      maskPublicText(sanitizeLine(profile.displayName), profile).slice(
        0,
        MAX_NAME_LENGTH,
      ) || FALLBACK_NAME,
    bio: maskPublicText(sanitizeText(profile.bio), profile).slice(
      0,
      MAX_BIO_LENGTH,
    ),
  };
}

/** Masks contact details that a player wrote directly, and updates the search card. */
export async function handleProfileWrite(
  {db}: Context,
  event: DocumentEvent,
): Promise<void> {
  const {documentId: userId} = event;
  if (!hasChangedFields(event, WATCHED_FIELDS)) {
    return;
  }
  const profileRef = getProfileRef(db, userId);
  const cardRef = getSearchCards(db).doc(userId);
  await db.runTransaction(async transaction => {
    const profile = await readDocument(transaction, profileRef);
    if (!profile) {
      transaction.delete(cardRef);
      return;
    }
    const {displayName, bio} =
      profile.kind === 'player' ? sanitiseText(profile) : profile;
    if (displayName !== profile.displayName || bio !== profile.bio) {
      transaction.update(profileRef, {displayName, bio});
    }
    if (isProfileAvailable(profile)) {
      transaction.set(cardRef, createSearchCard({...profile, displayName}));
    } else {
      transaction.delete(cardRef);
    }
  });
}
