import {z} from 'zod/v3';
import {MINIMUM_AGE} from '../age';
import {ATTRIBUTES} from '../endorsements/types';
import {citySchema} from '../locations';
import {positionSchema} from '../profiles/positions';

/** The top of the age scale. It stands for this age and every older one. */
export const TOP_SCOUTING_AGE = 40;

const ageSchema = z.number().int().min(MINIMUM_AGE).max(TOP_SCOUTING_AGE);

export const scoutingFilterSchema = z
  .object({
    city: citySchema.nullable().default(null),
    position: positionSchema.nullable().default(null),
    minAge: ageSchema.default(MINIMUM_AGE),
    maxAge: ageSchema.default(TOP_SCOUTING_AGE),
    attribute: z.enum(ATTRIBUTES).nullable().default(null),
  })
  .strict();

export type ScoutingFilter = z.output<typeof scoutingFilterSchema>;
export type AgeRange = Pick<ScoutingFilter, 'minAge' | 'maxAge'>;

export const FULL_AGE_RANGE: AgeRange = {
  minAge: MINIMUM_AGE,
  maxAge: TOP_SCOUTING_AGE,
};
export const EMPTY_SCOUTING_FILTER = scoutingFilterSchema.parse({});

export function hasAgeLimit({minAge, maxAge}: AgeRange): boolean {
  return minAge > MINIMUM_AGE || maxAge < TOP_SCOUTING_AGE;
}

export function listAges({minAge, maxAge}: AgeRange): number[] {
  return Array.from(
    {length: maxAge - minAge + 1},
    (_item, index) => minAge + index,
  );
}

/** A first selection starts a range at `age`, and a second one extends it to `age`. */
export function selectAge({minAge, maxAge}: AgeRange, age: number): AgeRange {
  const anchorAge = minAge === maxAge ? minAge : age;
  return {minAge: Math.min(anchorAge, age), maxAge: Math.max(anchorAge, age)};
}
