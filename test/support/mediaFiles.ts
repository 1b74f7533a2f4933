import {readFileSync} from 'node:fs';
import sharp from 'sharp';

export const PDF_BYTES = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj',
    '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj',
    '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]>>endobj',
    'trailer<</Root 1 0 R>>',
    '%%EOF',
  ].join('\n'),
);

/** Returns a sharp pipeline of a plain green image. */
export function createImage(width = 64, height = 48) {
  return sharp({create: {width, height, channels: 3, background: 'green'}});
}

export function createPhoto() {
  return createImage().jpeg().toBuffer();
}

/** test/fixtures/clips/README.md lists the files. */
export function readClip(name) {
  return readFileSync(`test/fixtures/clips/${name}`);
}

/** Returns a sharp pipeline of noise, which compresses poorly. */
export function createNoisyImage(width, height) {
  return sharp({
    create: {
      width,
      height,
      channels: 3,
      noise: {type: 'gaussian', mean: 128, sigma: 30},
    },
  });
}

export function truncateBytes(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length * 0.7));
}

/** Overwrites the duration in a clip's `mvhd` box, and leaves its packets as they are. */
export function setHeaderDuration(clip, seconds) {
  const timescalePosition = clip.indexOf('mvhd') + 16;
  clip.writeUInt32BE(
    seconds * clip.readUInt32BE(timescalePosition),
    timescalePosition + 4,
  );
  return clip;
}
