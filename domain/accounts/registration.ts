import {z} from 'zod/v3';
import {ADULT_AGE, ageOn, MAXIMUM_AGE, MINIMUM_AGE} from '../age';
import {citySchema} from '../locations';
import {positionsSchema} from '../profiles/positions';
import {nameSchema} from '../publicText';
import {dateSchema, emailSchema, languageSchema} from '../schemas';
import {toIssueMessage} from '../validation';

export const ACCOUNT_TYPES = ['player', 'club'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export type AgeGroup = 'invalid' | 'underage' | 'minor' | 'adult';

export function getAgeGroup(birthDate: string, now: number): AgeGroup {
  const age = ageOn(birthDate, new Date(now));
  if (age < 0 || age > MAXIMUM_AGE) {
    return 'invalid';
  }
  if (age < MINIMUM_AGE) {
    return 'underage';
  }
  return age < ADULT_AGE ? 'minor' : 'adult';
}

export const identitySchema = z
  .object({
    accountType: z.enum(ACCOUNT_TYPES),
    displayName: nameSchema,
    city: citySchema,
    positions: positionsSchema,
  })
  .strict()
  .refine(
    ({accountType, positions}) =>
      accountType === 'club' || positions.length > 0,
    {path: ['positions'], message: toIssueMessage('positionRequired')},
  );

export const agreementSchema = z.object({
  /** Null for adults. */
  guardianEmail: emailSchema.nullable(),
  hasAcceptedTerms: z
    .boolean()
    .refine(Boolean, toIssueMessage('termsRequired')),
});

export const registrationSchema = agreementSchema
  .extend({
    birthDate: dateSchema,
    identity: identitySchema,
    language: languageSchema,
  })
  .strict();

export type Identity = z.output<typeof identitySchema>;
export type Registration = z.output<typeof registrationSchema>;
