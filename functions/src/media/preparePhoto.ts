import {MAX_PHOTO_MEGAPIXELS} from '../../../domain/media/limits';
import {Refusal} from '../../../domain/refusal';
import type {PreparedUpload} from './preparedUpload';

const MAX_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;
const MAX_SIDE_PIXELS = {photo: 2048, document: 3508};
const JPEG_QUALITY = 82;

/** Decoding a progressive JPEG takes about 6 bytes a pixel, so larger images are not decoded in parallel. */
const MAX_PARALLEL_PIXEL_COUNT = 13_000_000;

let lastExclusiveTask: Promise<unknown> = Promise.resolve();

function runExclusively<Result>(
  runTask: () => Promise<Result>,
): Promise<Result> {
  const task = lastExclusiveTask.then(runTask, runTask);
  lastExclusiveTask = task;
  return task;
}

/** Re-encodes the image as an upright JPEG. sharp writes no metadata by default. */
export async function preparePhoto(
  bytes: Buffer,
  kind: 'photo' | 'document',
): Promise<PreparedUpload> {
  // Loaded on demand, which keeps it out of the other functions' cold starts.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  const {width, height} = await sharp(bytes, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new Refusal('photoTooManyPixels', {
      maxMegapixels: MAX_PHOTO_MEGAPIXELS,
    });
  }
  const maxSide = MAX_SIDE_PIXELS[kind];
  // The default, "warning", also rejects the harmless irregularities of some phone cameras.
  const image = sharp(bytes, {failOn: 'error'})
    .autoOrient()
    .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY});
  const encodeImage = () => image.toBuffer({resolveWithObject: true});
  const {data, info} = await (width * height > MAX_PARALLEL_PIXEL_COUNT
    ? runExclusively(encodeImage)
    : encodeImage());
  return {
    bytes: data,
    contentType: 'image/jpeg',
    width: info.width,
    height: info.height,
    durationSec: null,
  };
}
