import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import type {Query} from 'firebase-admin/firestore';
import type {Page} from '../../../domain/command';
import {Refusal} from '../../../domain/refusal';
import type {ServerConfig} from './config';
import {computeHmac} from './crypto';
import {readPage, type PageOptions} from './pagination';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function encryptCursor(key: Buffer, cursor: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  return Buffer.concat([
    nonce,
    cipher.update(cursor),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64url');
}

function decryptCursor(key: Buffer, cursor: string): string {
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const decipher = createDecipheriv(
      ALGORITHM,
      key,
      bytes.subarray(0, NONCE_BYTES),
      {authTagLength: TAG_BYTES},
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    throw new Refusal('invalidInput', {}, 'cursor');
  }
}

/** `readPage` with an encrypted cursor, for a query whose last document the caller may not be allowed to identify. */
export async function readEncryptedPage<Data>(
  config: ServerConfig,
  query: Query<Data>,
  options: PageOptions,
): Promise<Page<Data>> {
  const key = Buffer.from(
    computeHmac(config, 'cursor', options.orderBy),
    'hex',
  );
  const {items, nextCursor} = await readPage(query, {
    ...options,
    cursor: options.cursor && decryptCursor(key, options.cursor),
  });
  return {items, nextCursor: nextCursor && encryptCursor(key, nextCursor)};
}
