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
