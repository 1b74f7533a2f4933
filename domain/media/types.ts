export const MEDIA_KINDS = ['photo', 'video', 'document'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

/** The kinds that the camera and the photo library provide. */
export type VisualKind = Exclude<MediaKind, 'document'>;

/** Random access to a file, so that a clip is inspected without loading all of it. */
export interface ByteSource {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(position: number, length: number): Promise<Uint8Array>;
}
