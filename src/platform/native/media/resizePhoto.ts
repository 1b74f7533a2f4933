import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {ResizeOptions} from '../../media';

export async function resizePhoto(
  uri: string,
  {maxSidePixels, quality}: ResizeOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Native bitmaps are released at once: a 12-megapixel one holds 48 MB.
  const nativeObjects: {release(): void}[] = [context];
  try {
    // A rendered image is upright. The dimensions that a picker reports may not be.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSidePixels) {
      const size =
        image.width >= image.height
          ? {width: maxSidePixels}
          : {height: maxSidePixels};
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({format: SaveFormat.JPEG, compress: quality}))
      .uri;
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}
