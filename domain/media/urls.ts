import {z} from 'zod/v3';

const MAX_URL_LENGTH = 500;

export const mediaUrlSchema = z.string().min(1).max(MAX_URL_LENGTH);

/** Returns the stored form of a media URL. It is relative to the `web` function, which can therefore move. */
export function toMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

/** Reverses `toMediaUrl`. Returns null for any other URL. */
export function parseMediaId(url: string): string | null {
  return /^\/media\/([A-Za-z0-9]{1,64})$/.exec(url)?.[1] ?? null;
}
