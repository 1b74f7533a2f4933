import {maskContactDetails} from '../../../domain/contactDetails';
import type {Profile} from '../../../domain/profiles/types';

/** Masks the contact details that the public text of `author` may not hold. */
export function maskPublicText(
  text: string,
  author: Pick<Profile, 'isMinor'>,
): string {
  return author.isMinor
    ? maskContactDetails(text)
    : maskContactDetails(text, ['phone', 'email']);
}
