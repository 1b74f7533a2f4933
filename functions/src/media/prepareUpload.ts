import {requireFormat} from '../../../domain/media/formats';
import {assertFileSize} from '../../../domain/media/limits';
import type {MediaKind} from '../../../domain/media/types';
import {Refusal} from '../../../domain/refusal';
import type {PreparedUpload} from './preparedUpload';

/** PDF readers look for the end-of-file marker in this many final bytes. */
const PDF_TRAILER_LENGTH = 1024;

function preparePdf(bytes: Buffer): PreparedUpload {
  if (!bytes.subarray(-PDF_TRAILER_LENGTH).includes('%%EOF')) {
    throw new Refusal('fileDamaged');
  }
  return {
    bytes,
    contentType: 'application/pdf',
    width: null,
    height: null,
    durationSec: null,
  };
}

function refuseUndecodableFile(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('fileDamaged');
}

/**
 * Checks `bytes` against the limits of `kind`, turns a photo upright, and removes
 * the metadata of a photo or clip. Rejects with a Refusal.
 */
export async function prepareUpload(
  bytes: Buffer,
  kind: MediaKind,
): Promise<PreparedUpload> {
  assertFileSize(bytes.length, kind);
  if (requireFormat(bytes, kind) === 'PDF') {
    return preparePdf(bytes);
  }
  // The codecs load on demand, which keeps them out of the other functions' cold starts.
  if (kind === 'video') {
    const {prepareClip} = await import('./prepareClip');
    return prepareClip(bytes).catch(refuseUndecodableFile);
  }
  const {preparePhoto} = await import('./preparePhoto');
  return preparePhoto(bytes, kind).catch(refuseUndecodableFile);
}
