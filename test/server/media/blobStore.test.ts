import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {after, before, describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import express from 'express';
import {HOST} from '../../../dev/environment';
import {createBlobRouter} from '../../../dev/server/blobRouter';
import {createDirectoryBlobStore} from '../../../dev/server/directoryBlobStore';
import {createStack} from '../../../dev/server/stack';
import {MEGABYTE} from '../../../domain/media/limits';
import {createS3BlobStore} from '../../../functions/src/media/s3BlobStore';

function describeBlobStoreContract(store) {
  async function putBlob(testContext, bytes = Buffer.from('0123456789')) {
    const key = randomBytes(10).toString('hex');
    await store.putBlob(key, bytes, 'video/mp4');
    testContext.after(() => store.deleteBlob(key));
    return {key, url: await store.createSignedUrl(key, 300)};
  }

  it('returns a 30 MB blob intact, with its content type', async testContext => {
    const bytes = randomBytes(30 * MEGABYTE);

    const response = await fetch((await putBlob(testContext, bytes)).url);

    assert.equal(response.headers.get('Content-Type'), 'video/mp4');
    assert.ok(bytes.equals(Buffer.from(await response.arrayBuffer())));
  });

  for (const [range, expectedBody, expectedRange] of [
    ['0-1', '01', '0-1'],
    ['7-', '789', '7-9'],
    ['-2', '89', '8-9'],
  ]) {
    it(`answers the range ${range}`, async testContext => {
      const response = await fetch((await putBlob(testContext)).url, {
        headers: {Range: `bytes=${range}`},
      });

      assert.deepEqual(
        [
          response.status,
          response.headers.get('Content-Range'),
          await response.text(),
        ],
        [206, `bytes ${expectedRange}/10`, expectedBody],
      );
    });
  }

  it('forbids shared caches to keep a blob', async testContext => {
    const response = await fetch((await putBlob(testContext)).url);

    assert.match(response.headers.get('Cache-Control'), /private/);
  });

  it('refuses an unsigned URL', async testContext => {
    const {url} = await putBlob(testContext);

    assert.equal((await fetch(url.split('?')[0])).status, 403);
  });

  it("refuses another key's signature", async testContext => {
    const first = await putBlob(testContext);
    const second = await putBlob(testContext);

    assert.equal(
      (await fetch(first.url.replace(first.key, second.key))).status,
      403,
    );
  });

  it('refuses an expired URL', async testContext => {
    const url = await store.createSignedUrl(
      (await putBlob(testContext)).key,
      1,
    );

    await sleep(1200);

    assert.equal((await fetch(url)).status, 403);
  });

  it('answers 404 after a repeated deletion', async testContext => {
    const {key, url} = await putBlob(testContext);

    await store.deleteBlob(key);
    await store.deleteBlob(key);

    assert.equal((await fetch(url)).status, 404);
  });
}

describe('the directory BlobStore', () => {
  const stack = createStack(0, mkdtempSync(`${tmpdir()}/verkac-blobs-`));
  let httpServer;
  before(async () => {
    httpServer = express().use(createBlobRouter(stack)).listen(0, HOST);
    await once(httpServer, 'listening');
    stack.ports.app = httpServer.address().port;
  });
  after(() => {
    httpServer.close().closeAllConnections();
    rmSync(stack.dataDirectory, {recursive: true});
  });

  describeBlobStoreContract(createDirectoryBlobStore(stack));
});

// docs/feed-and-media.md describes how to run this against a real server.
if (process.env.VERKAC_TEST_S3_BUCKET_URL) {
  describe('the S3 BlobStore', () =>
    describeBlobStoreContract(
      createS3BlobStore({
        bucketUrl: process.env.VERKAC_TEST_S3_BUCKET_URL,
        region: process.env.VERKAC_TEST_S3_REGION ?? 'us-east-1',
        accessKeyId: process.env.VERKAC_TEST_S3_ACCESS_KEY_ID,
        secretAccessKey: process.env.VERKAC_TEST_S3_SECRET_ACCESS_KEY,
      }),
    ));
}
