import {z} from 'zod/v3';
import {createPublicTextSchema} from '../publicText';
import {Refusal} from '../refusal';
import type {Viewer} from '../visibility';
import {SHARE_KINDS, type Share} from './types';

export const MAX_SHARE_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 300;

export const shareContentSchema = z
  .object({
    kind: z.enum(SHARE_KINDS),
    text: createPublicTextSchema({
      maxLength: MAX_SHARE_LENGTH,
      isOptional: true,
      isMultiline: true,
    }),
  })
  .strict();

export type ShareContent = z.output<typeof shareContentSchema>;

export const commentContentSchema = z
  .object({
    text: createPublicTextSchema({
      maxLength: MAX_COMMENT_LENGTH,
      isMultiline: true,
    }),
  })
  .strict();

/** A text share needs text and has no media. A photo or clip needs its media. */
export function assertCompleteShare(
  {kind, text}: ShareContent,
  hasMedia: boolean,
): void {
  if (kind !== 'text' && !hasMedia) {
    throw new Refusal('shareMediaRequired');
  }
  if (kind === 'text' && hasMedia) {
    throw new Refusal('invalidInput', {}, 'mediaUrl');
  }
  if (kind === 'text' && text === '') {
    throw new Refusal('textRequired', {}, 'text');
  }
}

/** Whether a `viewer` who may see the author's profile may also see `share`. */
export function canViewShare(viewer: Viewer, share: Share): boolean {
  return (
    viewer.id === share.authorId ||
    (!share.hidden && (viewer.isActive || !share.wasAuthorMinor))
  );
}
