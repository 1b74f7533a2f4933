import {z} from 'zod/v3';
import {citySchema} from '../locations';
import {MAX_BIO_LENGTH} from '../profiles/details';
import type {Profile} from '../profiles/types';
import {createPublicTextSchema, nameSchema} from '../publicText';
import type {Club} from './types';

export const clubDetailsSchema = z
  .object({
    name: nameSchema,
    city: citySchema,
    bio: createPublicTextSchema({
      maxLength: MAX_BIO_LENGTH,
      isOptional: true,
      isMultiline: true,
    }),
  })
  .strict();

export type ClubDetails = z.output<typeof clubDetailsSchema>;

export function createClub(profile: Profile): Club {
  return {
    id: profile.userId,
    managerId: profile.userId,
    name: profile.displayName,
    logoUrl: null,
    bio: '',
    city: profile.city,
    verification: 'none',
  };
}

/** Documents prove one name, so a new name ends a verification and a pending request alike. */
export function endsVerification(club: Club, {name}: ClubDetails): boolean {
  return (
    name !== club.name &&
    (club.verification === 'verified' || club.verification === 'pending')
  );
}
