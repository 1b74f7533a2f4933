import {readClipSeconds} from '../../../domain/media/clipDuration';
import {
  detectFormat,
  requireFormat,
  SIGNATURE_LENGTH,
  type FileFormat,
} from '../../../domain/media/formats';
import {
  assertFileSize,
  requireClipDuration,
} from '../../../domain/media/limits';
import {isTruncatedImage} from '../../../domain/media/truncatedImage';
import type {ByteSource, MediaKind} from '../../../domain/media/types';
import {Refusal} from '../../../domain/refusal';
import type {
  LocalFile,
  MediaPlatform,
  ResizeOptions,
} from '../../platform/media';

/** `avatar` is a profile photo or a club's logo. */
export type FilePurpose = MediaKind | 'avatar';

/** A checked file that is ready to upload. */
export interface PreparedFile extends LocalFile {
  kind: MediaKind;
  durationSec: number | null;
}

const TARGET_PHOTO_BYTES = 600_000;

/** The steps are tried in order until one gives a file under `TARGET_PHOTO_BYTES`. */
const RESIZE_STEPS: Record<
  Exclude<FilePurpose, 'video'>,
  [ResizeOptions, ...ResizeOptions[]]
> = {
  avatar: [{maxSidePixels: 640, quality: 0.8}],
  document: [{maxSidePixels: 3000, quality: 0.8}],
  photo: [
    {maxSidePixels: 1600, quality: 0.75},
    {maxSidePixels: 1280, quality: 0.6},
    {maxSidePixels: 960, quality: 0.45},
  ],
};

/** Formats that the server refuses, but that a device may be able to convert to JPEG. */
const CONVERTIBLE_FORMATS: (FileFormat | undefined)[] = [
  'HEIC',
  'AVIF',
  'GIF',
  'BMP',
  'TIFF',
];

async function encodePhoto(
  {files, resizePhoto}: MediaPlatform,
  uri: string,
  [firstStep, ...laterSteps]: [ResizeOptions, ...ResizeOptions[]],
): Promise<LocalFile> {
  let file = await files.importFile(await resizePhoto(uri, firstStep));
  for (const step of laterSteps) {
    if (file.byteCount >= TARGET_PHOTO_BYTES) {
      await files.removeFile(file.name);
      file = await files.importFile(await resizePhoto(uri, step));
    }
  }
  return file;
}

async function convertOriginal(
  media: MediaPlatform,
  original: LocalFile,
  purpose: FilePurpose,
): Promise<PreparedFile> {
  const kind = purpose === 'avatar' ? 'photo' : purpose;
  const source: ByteSource = {
    byteCount: original.byteCount,
    readBytes: (position, length) =>
      media.files.readBytes(original, position, length),
  };
  if (original.byteCount === 0) {
    throw new Refusal('fileEmpty');
  }
  const signature = await source.readBytes(0, SIGNATURE_LENGTH);
  const format = detectFormat(signature);
  if (purpose === 'video' || !CONVERTIBLE_FORMATS.includes(format)) {
    requireFormat(signature, kind);
  }
  if (purpose === 'video' || format === 'PDF') {
    const durationSec =
      purpose === 'video'
        ? requireClipDuration(await readClipSeconds(source))
        : null;
    assertFileSize(original.byteCount, kind);
    return {...original, kind, durationSec};
  }
  if (await isTruncatedImage(source, format)) {
    throw new Refusal('fileDamaged');
  }
  try {
    const photo = await encodePhoto(
      media,
      await media.files.getUri(original),
      RESIZE_STEPS[purpose],
    );
    return {...photo, kind, durationSec: null};
  } catch {
    // The decoder gives no reason, so the most specific one that applies is reported.
    requireFormat(signature, kind);
    assertFileSize(original.byteCount, kind);
    throw new Refusal('fileDamaged');
  }
}

/** Copies a picked file into the draft directory, checks its bytes, and resizes an image. */
export async function prepareFile(
  media: MediaPlatform,
  uri: string,
  purpose: FilePurpose,
): Promise<PreparedFile> {
  const original = await media.files.importFile(uri);
  let prepared: PreparedFile | undefined;
  try {
    prepared = await convertOriginal(media, original, purpose);
    return prepared;
  } finally {
    if (prepared?.name !== original.name) {
      await media.files.removeFile(original.name);
    }
  }
}

/** Returns a copy with its own lifetime, so that a form and the outbox each own a file. */
export async function copyPreparedFile(
  {files}: MediaPlatform,
  file: PreparedFile,
): Promise<PreparedFile> {
  return {...file, ...(await files.importFile(await files.getUri(file)))};
}
