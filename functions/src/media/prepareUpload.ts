import * as logger from 'firebase-functions/logger';
import {requireFormat} from '../../../domain/media/formats';
import {assertFileSize} from '../../../domain/media/limits';
import type {MediaKind} from '../../../domain/media/types';
import {Refusal} from '../../../domain/refusal';
import {prepareClip} from './prepareClip';
import type {PreparedUpload} from './preparedUpload';
import {preparePhoto} from './preparePhoto';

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
  if (error instanceof Refusal) {
    throw error;
  }
  logger.warn(`An upload could not be decoded: ${error}`);
  throw new Refusal('fileDamaged');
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
  const preparation =
    kind === 'video' ? prepareClip(bytes) : preparePhoto(bytes, kind);
  return preparation.catch(refuseUndecodableFile);
}
