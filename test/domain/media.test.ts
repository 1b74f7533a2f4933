import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {applyLike} from '../../domain/feed/likes';
import {readClipSeconds} from '../../domain/media/clipDuration';
import {requireClipDuration} from '../../domain/media/limits';
import {isTruncatedImage} from '../../domain/media/truncatedImage';
import {createNoisyImage, readClip, truncateBytes} from '../support/mediaFiles';

function toByteSource(bytes) {
  return {
    byteCount: bytes.length,
    readBytes: async (position, length) =>
      bytes.subarray(position, position + length),
  };
}

describe('requireClipDuration', () => {
  it('accepts 10.03 s as 10.0 s', () =>
    assert.equal(requireClipDuration(10.03), 10));

  for (const seconds of [10.1, 10.4, 10.9]) {
    it(`refuses ${seconds} s`, () =>
      assert.throws(() => requireClipDuration(seconds), {code: 'clipTooLong'}));
  }

  for (const seconds of [0, NaN, Infinity]) {
    it(`refuses ${seconds} as unknown`, () =>
      assert.throws(() => requireClipDuration(seconds), {
        code: 'clipLengthUnknown',
      }));
  }
});

describe('readClipSeconds', () => {
  for (const [name, expectedSeconds] of Object.entries({
    '10.4s.mp4': 10.4,
    'rotated-position.mov': 3,
    'fragmented-8s.mp4': 8,
    'fragmented-12s.mp4': 12,
  })) {
    it(`reads ${expectedSeconds} s from ${name}`, async () => {
      assert.equal(
        await readClipSeconds(toByteSource(readClip(name))),
        expectedSeconds,
      );
    });
  }

  it("ignores a vendor's trailer", async () => {
    const clip = Buffer.concat([
      readClip('3s.mp4'),
      Buffer.from('vendor trailer'),
    ]);

    assert.equal(await readClipSeconds(toByteSource(clip)), 3);
  });

  for (const name of ['10s.mp4', 'rotated-position.mov']) {
    it(`refuses a truncated ${name}`, () =>
      assert.rejects(
        readClipSeconds(toByteSource(truncateBytes(readClip(name)))),
        {code: 'fileDamaged'},
      ));
  }
});

describe('isTruncatedImage', () => {
  for (const format of ['JPEG', 'PNG']) {
    const createBytes = () =>
      createNoisyImage(400, 400).toFormat(format.toLowerCase()).toBuffer();

    it(`detects a truncated ${format}`, async () => {
      assert.equal(
        await isTruncatedImage(
          toByteSource(truncateBytes(await createBytes())),
          format,
        ),
        true,
      );
    });

    it(`accepts a complete ${format} with a long trailer`, async () => {
      const bytes = Buffer.concat([await createBytes(), Buffer.alloc(100_000)]);

      assert.equal(await isTruncatedImage(toByteSource(bytes), format), false);
    });
  }
});

describe('applyLike', () => {
  it('counts a repeated like once', () => {
    const item = {isLiked: false, share: {likeCount: 4}};

    assert.equal(applyLike(applyLike(item, true), true).share.likeCount, 5);
  });

  it('stays at zero when a like is removed before the server counted it', () => {
    assert.equal(
      applyLike({isLiked: true, share: {likeCount: 0}}, false).share.likeCount,
      0,
    );
  });
});
