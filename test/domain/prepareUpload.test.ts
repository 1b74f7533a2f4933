import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {crc32} from 'node:zlib';
import fc from 'fast-check';
import {BufferSource, Input, MP4} from 'mediabunny';
import sharp from 'sharp';
import {MEGABYTE} from '../../domain/media/limits';
import {prepareUpload} from '../../functions/src/media/prepareUpload';
import {
  createImage,
  createNoisyImage,
  createPhoto,
  PDF_BYTES,
  readClip,
  setHeaderDuration,
  truncateBytes,
} from '../support/mediaFiles';
import {countOutcomes} from '../support/outcomes';
import {assertProperty} from '../support/property';

const LATITUDE = '41.0082';

describe('prepareUpload for photos', () => {
  it('turns a rotated photo upright', async () => {
    const photo = await createImage(64, 48)
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();

    const {bytes} = await prepareUpload(photo, 'photo');

    const {width, height, orientation} = await sharp(bytes).metadata();
    assert.deepEqual([width, height, orientation], [48, 64, undefined]);
  });

  it('removes the position from EXIF and XMP', async () => {
    const photo = await createImage()
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 30/1'}})
      .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${LATITUDE}</x:xmpmeta>`)
      .jpeg()
      .toBuffer();
    const listMetadata = async bytes =>
      Object.keys(await sharp(bytes).metadata()).filter(key =>
        ['exif', 'xmp'].includes(key),
      );
    assert.deepEqual(await listMetadata(photo), ['exif', 'xmp']);

    const {bytes} = await prepareUpload(photo, 'photo');

    assert.deepEqual(await listMetadata(bytes), []);
  });

  for (const format of ['png', 'webp']) {
    it(`converts ${format} to JPEG`, async () => {
      const {bytes, contentType} = await prepareUpload(
        await createImage().toFormat(format).toBuffer(),
        'photo',
      );

      assert.deepEqual(
        [contentType, (await sharp(bytes).metadata()).format],
        ['image/jpeg', 'jpeg'],
      );
    });
  }

  it('decodes a large photo that is queued with a damaged one', async () => {
    const photo = await createImage(4400, 3000).jpeg().toBuffer();

    const outcomes = await countOutcomes(
      [truncateBytes(photo), photo].map(bytes => prepareUpload(bytes, 'photo')),
    );

    assert.deepEqual(outcomes, {fileDamaged: 1, success: 1});
  });

  it('refuses more than 110 million pixels without decoding them', async () => {
    const png = await createImage().png().toBuffer();
    png.writeUInt32BE(11_000, 16);
    png.writeUInt32BE(10_001, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

    await assert.rejects(prepareUpload(png, 'photo'), {
      code: 'photoTooManyPixels',
    });
  });

  for (const format of ['jpeg', 'png', 'webp']) {
    it(`refuses a truncated ${format}`, async () => {
      const photo = await createNoisyImage(200, 200)
        .toFormat(format)
        .toBuffer();

      await assert.rejects(prepareUpload(truncateBytes(photo), 'photo'), {
        code: 'fileDamaged',
      });
    });
  }
});

describe('prepareUpload for clips', () => {
  for (const [name, expectedSeconds] of [
    ['10s.mp4', 10],
    ['fragmented-8s.mp4', 8],
  ]) {
    it(`accepts ${name}`, async () => {
      assert.equal(
        (await prepareUpload(readClip(name), 'video')).durationSec,
        expectedSeconds,
      );
    });
  }

  for (const name of ['10.4s.mp4', '12s.mp4', 'fragmented-12s.mp4']) {
    it(`refuses ${name}`, () =>
      assert.rejects(prepareUpload(readClip(name), 'video'), {
        code: 'clipTooLong',
      }));
  }

  it('refuses a 12 s clip whose header claims 5 s', () =>
    assert.rejects(
      prepareUpload(setHeaderDuration(readClip('12s.mp4'), 5), 'video'),
      {code: 'clipTooLong'},
    ));

  for (const name of ['rotated-position.mov', 'position-key.mov']) {
    it(`removes the position from ${name}`, async () => {
      assert.ok(readClip(name).includes(LATITUDE));

      const {bytes} = await prepareUpload(readClip(name), 'video');

      assert.ok(!bytes.includes(LATITUDE));
    });
  }

  it('removes the frames that trimming left before the start', async () => {
    const {bytes, durationSec} = await prepareUpload(
      readClip('trimmed.mp4'),
      'video',
    );

    const clip = new Input({source: new BufferSource(bytes), formats: [MP4]});
    const track = await clip.getPrimaryVideoTrack();
    const {packetCount} = await track.computePacketStats();
    assert.deepEqual([packetCount, durationSec], [30, 3]);
  });

  it('keeps all played frames of a trimmed clip that has no later key frame', async () => {
    const {durationSec} = await prepareUpload(
      readClip('trimmed-one-key-frame.mp4'),
      'video',
    );

    assert.equal(durationSec, 2.3);
  });

  it('keeps the rotation', async () => {
    const {width, height} = await prepareUpload(
      readClip('rotated-position.mov'),
      'video',
    );

    assert.deepEqual([width, height], [48, 64]);
  });

  it('refuses a truncated clip', () =>
    assert.rejects(prepareUpload(truncateBytes(readClip('10s.mp4')), 'video'), {
      code: 'fileDamaged',
    }));

  it('accepts or refuses, and never crashes on, a clip with one corrupt byte', () => {
    const {length} = readClip('3s.mp4');
    return assertProperty(
      fc.asyncProperty(fc.nat(length - 1), fc.nat(255), async (index, byte) => {
        const clip = readClip('3s.mp4').fill(byte, index, index + 1);
        await prepareUpload(clip, 'video').then(
          ({durationSec}) => assert.ok(durationSec <= 10),
          error => assert.equal(error.name, 'Refusal'),
        );
      }),
      100,
    );
  });
});

describe('prepareUpload for any kind', () => {
  it('keeps a PDF as it is', async () => {
    const {bytes, contentType} = await prepareUpload(PDF_BYTES, 'document');

    assert.deepEqual([bytes, contentType], [PDF_BYTES, 'application/pdf']);
  });

  it('refuses a truncated PDF', () =>
    assert.rejects(prepareUpload(truncateBytes(PDF_BYTES), 'document'), {
      code: 'fileDamaged',
    }));

  it('refuses an empty file', () =>
    assert.rejects(prepareUpload(Buffer.alloc(0), 'photo'), {
      code: 'fileEmpty',
    }));

  it('refuses an unknown format', () =>
    assert.rejects(prepareUpload(Buffer.from('<html></html>'), 'document'), {
      code: 'fileFormatUnknown',
    }));

  for (const [kind, maxMegabytes] of [
    ['photo', 10],
    ['video', 30],
    ['document', 10],
  ]) {
    it(`refuses a ${kind} over ${maxMegabytes} MB`, () =>
      assert.rejects(
        prepareUpload(Buffer.alloc(maxMegabytes * MEGABYTE + 1), kind),
        {code: 'fileTooLarge', params: {maxMegabytes}},
      ));
  }

  for (const [fileFormat, createBytes, kind, code] of [
    [
      'HEIC',
      () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
      'photo',
      'photoFormatUnsupported',
    ],
    ['PDF', () => PDF_BYTES, 'photo', 'photoFormatUnsupported'],
    ['WebM', () => readClip('1s.webm'), 'video', 'clipFormatUnsupported'],
    ['JPEG', createPhoto, 'video', 'clipFormatUnsupported'],
    ['MP4', () => readClip('3s.mp4'), 'document', 'documentFormatUnsupported'],
  ]) {
    it(`refuses ${fileFormat} as a ${kind} by name`, async () => {
      await assert.rejects(prepareUpload(await createBytes(), kind), {
        code,
        params: {fileFormat},
      });
    });
  }
});
