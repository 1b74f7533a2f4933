import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {SECOND_MS} from '../../domain/time';
import {computeHmac} from '../../functions/src/core/crypto';
import type {BlobStore} from '../../functions/src/media/blobStore';
import {getAppUrl} from '../environment';
import {createLocalConfig, type Stack} from './stack';

export function getBlobPaths(
  {dataDirectory}: Stack,
  key: string,
): {bytesPath: string; contentTypePath: string} {
  const bytesPath = path.join(dataDirectory, 'blobs', key);
  return {bytesPath, contentTypePath: `${bytesPath}.type`};
}

export function computeBlobSignature(
  stack: Stack,
  key: string,
  expiresAt: number,
): string {
  return computeHmac(createLocalConfig(stack), 'blob', key, String(expiresAt));
}

/** Keeps files in the stack's data directory. `createBlobRouter` serves its signed URLs. */
export function createDirectoryBlobStore(stack: Stack): BlobStore {
  return {
    async putBlob(key, bytes, contentType) {
      const {bytesPath, contentTypePath} = getBlobPaths(stack, key);
      await mkdir(path.dirname(bytesPath), {recursive: true});
      await writeFile(contentTypePath, contentType);
      await writeFile(bytesPath, bytes);
    },
    async deleteBlob(key) {
      const {bytesPath, contentTypePath} = getBlobPaths(stack, key);
      await rm(bytesPath, {force: true});
      await rm(contentTypePath, {force: true});
    },
    async createSignedUrl(key, lifetimeSeconds) {
      const expiresAt = Date.now() + lifetimeSeconds * SECOND_MS;
      const signature = computeBlobSignature(stack, key, expiresAt);
      return `${getAppUrl(stack.ports)}/dev/blobs/${key}?expiresAt=${expiresAt}&signature=${signature}`;
    },
  };
}
