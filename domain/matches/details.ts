import {z} from 'zod/v3';
import {MAX_NOTE_LENGTH} from '../limits';
import {citySchema, districtSchema, getDistricts} from '../locations';
import {createPublicTextSchema, nameSchema, noteSchema} from '../publicText';
import {Refusal} from '../refusal';
import {addDays, toTurkeyDate} from '../time';
import {toIssueMessage} from '../validation';
import {MAX_DAYS_AHEAD} from './schedule';
import {MATCH_LEVELS, type Match, type MatchDetails} from './types';

export const MAX_MISSING_COUNT = 10;
export const MAX_KEEPER_COUNT = 2;
const MAX_FEE = 10_000;
export const TEAM_SIZES = [5, 6, 7, 8, 9, 10, 11];

/** 1 January 10000: later values have no four-digit year. */
const MAX_TIMESTAMP = 253_402_214_400_000;

function createIntegerSchema(
  minimum: number,
  maximum: number,
  message: string,
): z.ZodNumber {
  return z
    .number({message})
    .int(message)
    .min(minimum, message)
    .max(maximum, message);
}

export const matchDetailsSchema = z
  .object({
    startsAt: createIntegerSchema(
      0,
      MAX_TIMESTAMP,
      toIssueMessage('dateInvalid'),
    ),
    city: citySchema,
    district: districtSchema,
    neighbourhood: nameSchema,
    missingCount: createIntegerSchema(
      1,
      MAX_MISSING_COUNT,
      toIssueMessage('missingCountInvalid'),
    ),
    keeperCount: createIntegerSchema(
      0,
      MAX_KEEPER_COUNT,
      toIssueMessage('keeperCountInvalid'),
    ).default(0),
    addressPrivate: createPublicTextSchema({maxLength: MAX_NOTE_LENGTH}),
    note: noteSchema.default(''),
    teamSize: z
      .number()
      .refine(size => TEAM_SIZES.includes(size))
      .nullable()
      .default(null),
    level: z.enum(MATCH_LEVELS).nullable().default(null),
    fee: createIntegerSchema(0, MAX_FEE, toIssueMessage('feeInvalid'))
      .nullable()
      .default(null),
  })
  .strict();

/** The rules that span several fields or depend on the time. */
export function assertValidDetails(details: MatchDetails, now: number): void {
  if (details.startsAt <= now) {
    throw new Refusal('matchInPast', {}, 'date');
  }
  if (
    toTurkeyDate(details.startsAt) > addDays(toTurkeyDate(now), MAX_DAYS_AHEAD)
  ) {
    throw new Refusal('matchTooFarAhead', {}, 'date');
  }
  if (!getDistricts(details.city).includes(details.district)) {
    throw new Refusal('districtRequired', {}, 'district');
  }
  if (details.keeperCount > details.missingCount) {
    throw new Refusal('keeperCountInvalid', {}, 'keeperCount');
  }
}

export function toMatchDetails(match: Match): MatchDetails {
  return {
    startsAt: match.startsAt,
    city: match.city,
    district: match.district,
    neighbourhood: match.neighbourhood,
    missingCount: match.missingCount,
    keeperCount: match.keeperCount,
    note: match.note,
    teamSize: match.teamSize,
    level: match.level,
    fee: match.fee,
  };
}
