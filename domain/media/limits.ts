import {Refusal} from '../refusal';
import {MINUTE_MS} from '../time';
import type {MediaKind} from './types';

export const MEGABYTE = 1024 * 1024;

export const MAX_MEGABYTES: Record<MediaKind, number> = {
  photo: 10,
  video: 30,
  document: 10,
};

export const MAX_CLIP_SECONDS = 10;
export const MAX_PHOTO_MEGAPIXELS = 110;
export const TICKET_LIFETIME_MS = 15 * MINUTE_MS;

export function assertFileSize(byteCount: number, kind: MediaKind): void {
  if (byteCount === 0) {
    throw new Refusal('fileEmpty');
  }
  if (byteCount > MAX_MEGABYTES[kind] * MEGABYTE) {
    throw new Refusal('fileTooLarge', {maxMegabytes: MAX_MEGABYTES[kind]});
  }
}

/** Returns `seconds` rounded to a tenth, or throws if it is unknown or over the limit. */
export function requireClipDuration(seconds: number): number {
  const durationSec = Math.round(seconds * 10) / 10;
  if (!Number.isFinite(durationSec) || durationSec <= 0) {
    throw new Refusal('clipLengthUnknown');
  }
  if (durationSec > MAX_CLIP_SECONDS) {
    throw new Refusal('clipTooLong', {maxSeconds: MAX_CLIP_SECONDS});
  }
  return durationSec;
}
