import {z} from 'zod/v3';
import {citySchema} from '../locations';
import {createPublicTextSchema, nameSchema} from '../publicText';
import type {RefusalCode} from '../refusalCodes';
import {toIssueMessage} from '../validation';
import {positionsSchema} from './positions';
import {AVAILABILITIES, FEET, type Profile} from './types';

export const MAX_BIO_LENGTH = 500;
const HEIGHT_RANGE_CM = {minimum: 120, maximum: 230};
const WEIGHT_RANGE_KG = {minimum: 30, maximum: 200};

/** A height below this value is in metres. */
const MAX_HEIGHT_METRES = 3;

/** Returns null for blank `text`, and NaN unless it is a decimal with an optional unit. */
function parseMeasurement(text: string, unitPattern: RegExp): number | null {
  if (text.trim() === '') {
    return null;
  }
  const decimal = text.trim().replace(unitPattern, '').trim().replace(',', '.');
  return /^\d+(\.\d+)?$/.test(decimal) ? Number(decimal) : NaN;
}

/** Parses "182", "1,82" or "1.82" to whole centimetres. */
function parseHeight(text: string): number | null {
  const value = parseMeasurement(text, /c?m$/i);
  return value === null
    ? null
    : Math.round(value < MAX_HEIGHT_METRES ? value * 100 : value);
}

function parseWeight(text: string): number | null {
  const value = parseMeasurement(text, /kg$/i);
  return value === null ? null : Math.round(value);
}

function createMeasurementSchema(
  parseText: (text: string) => number | null,
  range: {minimum: number; maximum: number},
  code: RefusalCode,
) {
  return z
    .string()
    .transform(parseText)
    .refine(
      value =>
        value === null || (value >= range.minimum && value <= range.maximum),
      toIssueMessage(code, range),
    );
}

/** The fields that a player writes. firestore.rules enforces the same bounds. */
export const profileFormSchema = z.object({
  displayName: nameSchema,
  city: citySchema,
  positions: positionsSchema.refine(
    positions => positions.length > 0,
    toIssueMessage('positionRequired'),
  ),
  foot: z.enum(FEET).nullable(),
  heightCm: createMeasurementSchema(
    parseHeight,
    HEIGHT_RANGE_CM,
    'heightInvalid',
  ),
  weightKg: createMeasurementSchema(
    parseWeight,
    WEIGHT_RANGE_KG,
    'weightInvalid',
  ),
  availability: z
    .array(z.enum(AVAILABILITIES))
    .transform(selected =>
      AVAILABILITIES.filter(option => selected.includes(option)),
    ),
  bio: createPublicTextSchema({
    maxLength: MAX_BIO_LENGTH,
    isOptional: true,
    isMultiline: true,
  }),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileDetails = z.output<typeof profileFormSchema>;

export function toProfileFormValues(profile: Profile): ProfileFormValues {
  const {displayName, city, positions, foot, availability, bio} = profile;
  return {
    displayName,
    city,
    positions,
    foot,
    heightCm: String(profile.heightCm ?? ''),
    weightKg: String(profile.weightKg ?? ''),
    availability,
    bio,
  };
}
