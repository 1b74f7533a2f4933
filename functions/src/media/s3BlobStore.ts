import {AwsClient} from 'aws4fetch';
import {MINUTE_MS} from '../../../domain/time';
import type {BlobStore} from './blobStore';

interface S3Options {
  /** The bucket's URL, such as https://media.example.com/verkac. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const RETRY_COUNT = 3;

export function createS3BlobStore({
  bucketUrl,
  ...credentials
}: S3Options): BlobStore {
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    retries: RETRY_COUNT,
  });
  const getObjectUrl = (key: string): string =>
    `${bucketUrl.replace(/\/$/, '')}/${key}`;

  async function sendObjectRequest(
    key: string,
    request: RequestInit,
  ): Promise<void> {
    const response = await client.fetch(getObjectUrl(key), {
      ...request,
      signal: AbortSignal.timeout(MINUTE_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(
        `S3 ${request.method} of key "${key}" returned ${response.status}: ${body}`,
      );
    }
  }

  return {
    putBlob: (key, bytes, contentType) =>
      sendObjectRequest(key, {
        method: 'PUT',
        body: new Uint8Array(bytes),
        headers: {
          'Content-Type': contentType,
          'Cache-Control': 'private, max-age=0',
        },
      }),
    deleteBlob: key => sendObjectRequest(key, {method: 'DELETE'}),
    async createSignedUrl(key, lifetimeSeconds) {
      const request = await client.sign(
        `${getObjectUrl(key)}?X-Amz-Expires=${lifetimeSeconds}`,
        {
          aws: {signQuery: true},
        },
      );
      return request.url;
    },
  };
}
