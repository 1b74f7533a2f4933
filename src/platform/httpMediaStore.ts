import type {Auth} from 'firebase/auth';
import {parseMediaId} from '../../domain/media/urls';
import {Refusal, type RefusalData} from '../../domain/refusal';
import {MINUTE_MS} from '../../domain/time';
import type {LocalFile, MediaStore} from './media';

/** A slow upload may take any time, but it fails after this long without progress. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

type RequestBody = Parameters<XMLHttpRequest['send']>[0];

interface MediaRequest {
  method: 'POST' | 'DELETE';
  url: string;
  idToken: string;
  body?: RequestBody;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** A proxy's error page is not JSON, so its `response` is null. */
function parseResponse<Result>({status, response}: XMLHttpRequest): Result {
  const body = response as (Result & {refusal?: RefusalData}) | null;
  if (body?.refusal) {
    throw Refusal.fromData(body.refusal);
  }
  if (!body || status >= 300) {
    throw new Refusal('serverBusy');
  }
  return body;
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
async function sendMediaRequest<Result>({
  method,
  url,
  idToken,
  body,
  signal,
  onProgress,
}: MediaRequest): Promise<Result> {
  const request = new XMLHttpRequest();
  const abortRequest = (): void => request.abort();
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    await new Promise((resolve, reject) => {
      if (signal?.aborted) {
        throw new Refusal('uploadCancelled');
      }
      request.onload = resolve;
      request.onerror = () => reject(new Refusal('offline'));
      request.ontimeout = () => reject(new Refusal('timeout'));
      request.onabort = () =>
        reject(new Refusal(signal?.aborted ? 'uploadCancelled' : 'timeout'));
      request.upload.onprogress = ({loaded, total}) => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
        onProgress?.(total > 0 ? Math.min(loaded / total, 1) : 0);
      };
      request.open(method, url);
      request.responseType = 'json';
      request.setRequestHeader('Authorization', `Bearer ${idToken}`);
      request.setRequestHeader('Content-Type', 'application/octet-stream');
      request.send(body);
    });
    return parseResponse(request);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

async function getIdToken(auth: Auth): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new Refusal('unauthenticated');
  }
  return auth.currentUser.getIdToken();
}

/** Uploads to the `web` function at `publicUrl`. */
export function createHttpMediaStore(
  auth: Auth,
  publicUrl: string,
  createBody: (file: LocalFile) => Promise<RequestBody>,
): MediaStore {
  return {
    upload: async (file, kind, onProgress, signal) =>
      sendMediaRequest({
        method: 'POST',
        url: `${publicUrl}/uploads?kind=${kind}`,
        idToken: await getIdToken(auth),
        body: await createBody(file),
        signal,
        onProgress,
      }),
    async remove(url) {
      await sendMediaRequest({
        method: 'DELETE',
        url: `${publicUrl}/uploads/${parseMediaId(url)}`,
        idToken: await getIdToken(auth),
      });
    },
  };
}
