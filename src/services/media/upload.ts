import {HOUR_MS} from '../../../domain/time';
import type {Platform} from '../../platform/types';
import {sendRequest} from '../core/request';
import type {PreparedFile} from './prepareFile';

/** An outer bound. The MediaStore fails a stalled upload much sooner. */
const UPLOAD_TIMEOUT_MS = HOUR_MS;

/** Uploads `file` and returns its URL. Rejects only with a Refusal. */
export async function uploadFile(
  platform: Platform,
  file: PreparedFile,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  const {url} = await sendRequest(
    platform,
    () => platform.media.store.upload(file, file.kind, onProgress, signal),
    UPLOAD_TIMEOUT_MS,
  );
  return url;
}
