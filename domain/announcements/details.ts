import {z} from 'zod/v3';
import {citySchema} from '../locations';
import {POSITIONS} from '../profiles/positions';
import {createPublicTextSchema} from '../publicText';
import {toIssueMessage} from '../validation';

export const MAX_DESCRIPTION_LENGTH = 1000;

export const announcementDetailsSchema = z
  .object({
    position: z.string().pipe(
      z.enum(POSITIONS, {
        message: toIssueMessage('announcementPositionRequired'),
      }),
    ),
    city: citySchema,
    description: createPublicTextSchema({
      maxLength: MAX_DESCRIPTION_LENGTH,
      isMultiline: true,
    }),
  })
  .strict();

export type AnnouncementFormValues = z.input<typeof announcementDetailsSchema>;
