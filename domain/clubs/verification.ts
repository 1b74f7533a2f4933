import {z} from 'zod/v3';
import {MAX_NOTE_LENGTH} from '../limits';
import {mediaUrlSchema} from '../media/urls';
import {REVIEW_DEADLINE_MS} from '../moderation/types';
import {createPublicTextSchema} from '../publicText';
import {toIssueMessage} from '../validation';
import type {VerificationRequest} from './types';

export const MAX_DOCUMENT_COUNT = 5;

const COUNT_MESSAGE = toIssueMessage('verificationDocumentCount', {
  maxCount: MAX_DOCUMENT_COUNT,
});

export const documentUrlsSchema = z
  .array(mediaUrlSchema)
  .min(1, COUNT_MESSAGE)
  .max(MAX_DOCUMENT_COUNT, COUNT_MESSAGE)
  .transform(urls => [...new Set(urls)]);

export const rejectionSchema = z
  .object({
    reason: createPublicTextSchema({
      maxLength: MAX_NOTE_LENGTH,
      isMultiline: true,
    }),
  })
  .strict();

export function createVerificationRequest(
  clubId: string,
  docUrls: string[],
  now: number,
): VerificationRequest {
  return {
    clubId,
    state: 'pending',
    docUrls,
    submittedAt: now,
    dueAt: now + REVIEW_DEADLINE_MS,
    decidedAt: null,
    rejectionReason: null,
  };
}
