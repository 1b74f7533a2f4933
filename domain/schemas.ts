import {z} from 'zod/v3';
import {LANGUAGES} from './language';
import {sanitizeLine, sanitizeText} from './text';
import {isCalendarDate} from './time';
import {toIssueMessage} from './validation';

/** A user id or a client-generated id. It has no "_", which joins composite ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

/** One to four ids joined by "_". */
export const compositeIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9]{1,64}(_[A-Za-z0-9]{1,64}){0,3}$/);

/** The id of the document for an ordered pair, such as a follow or a block. */
export function toPairId(firstId: string, secondId: string): string {
  return `${firstId}_${secondId}`;
}

/** The id of the document for a pair whose order does not matter. */
export function toUnorderedPairId(firstId: string, secondId: string): string {
  return [firstId, secondId].sort().join('_');
}

export const emptySchema = z.object({}).strict();

export const cursorSchema = z.string().max(500).nullable().default(null);

export const pageSchema = z.object({cursor: cursorSchema}).strict();

export const languageSchema = z.enum(LANGUAGES);

export const dateSchema = z
  .string()
  .refine(isCalendarDate, toIssueMessage('dateInvalid'));

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH, toIssueMessage('emailInvalid'))
  // A Turkish keyboard capitalises "i" as "İ", which toLowerCase does not reverse.
  .transform(text => sanitizeLine(text).replace(/İ/g, 'i').toLowerCase())
  .pipe(z.string().email(toIssueMessage('emailInvalid')));

export interface TextOptions {
  maxLength: number;
  /** Accepts the empty string. */
  isOptional?: boolean;
  /** Keeps line breaks. */
  isMultiline?: boolean;
}

export type TextSchema = z.ZodType<string, z.ZodTypeDef, string>;

/** Raw input longer than this multiple of `maxLength` is refused before it is normalised. */
const RAW_LENGTH_FACTOR = 10;

export function createTextSchema({
  maxLength,
  isOptional = false,
  isMultiline = false,
}: TextOptions): TextSchema {
  const tooLongMessage = toIssueMessage('textTooLong', {maxLength});
  return z
    .string()
    .max(maxLength * RAW_LENGTH_FACTOR, tooLongMessage)
    .transform(isMultiline ? sanitizeText : sanitizeLine)
    .pipe(
      z
        .string()
        .min(isOptional ? 0 : 1, toIssueMessage('textRequired'))
        .max(maxLength, tooLongMessage),
    );
}
