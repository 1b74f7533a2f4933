import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {Router} from 'express';
import {areSecretsEqual} from '../../functions/src/core/crypto';
import {computeBlobSignature, getBlobPaths} from './directoryBlobStore';
import type {Stack} from './stack';

/** Serves the directory BlobStore's signed URLs. `sendFile` answers Range requests. */
export function createBlobRouter(stack: Stack): Router {
  return Router().get('/dev/blobs/:key', async ({params, query}, response) => {
    const expiresAt = Number(query.expiresAt);
    const expectedSignature = computeBlobSignature(
      stack,
      params.key,
      expiresAt,
    );
    if (
      !areSecretsEqual(String(query.signature), expectedSignature) ||
      expiresAt <= Date.now()
    ) {
      response.sendStatus(403);
      return;
    }
    const {bytesPath, contentTypePath} = getBlobPaths(stack, params.key);
    if (!existsSync(bytesPath)) {
      response.sendStatus(404);
      return;
    }
    response
      .type(await readFile(contentTypePath, 'utf8'))
      .set('Cache-Control', 'private, max-age=0')
      .sendFile(bytesPath, {dotfiles: 'allow'});
  });
}
