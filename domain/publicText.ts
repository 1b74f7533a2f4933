import {z} from 'zod/v3';
import {findContactDetails} from './contactDetails';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from './limits';
import {Refusal} from './refusal';
import {createTextSchema, type TextOptions, type TextSchema} from './schemas';
import {toIssueMessage} from './validation';

/** Text that other users can read. It may hold no phone number or e-mail address. */
export function createPublicTextSchema(options: TextOptions): TextSchema {
  return createTextSchema(options).pipe(
    z
      .string()
      .refine(
        text => findContactDetails(text).every(({kind}) => kind === 'handle'),
        toIssueMessage('textHasContactDetails'),
      ),
  );
}

export const nameSchema = createPublicTextSchema({maxLength: MAX_NAME_LENGTH});

export const noteSchema = createPublicTextSchema({
  maxLength: MAX_NOTE_LENGTH,
  isOptional: true,
  isMultiline: true,
});

/**
 * The additional rule for public text written by or to a minor. Throws a
 * Refusal that names the first key of `fields` whose value has a social handle.
 */
export function assertNoSocialHandles(fields: Record<string, string>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (findContactDetails(text).some(({kind}) => kind === 'handle')) {
      throw new Refusal('textHasSocialHandle', {}, field);
    }
  }
}
