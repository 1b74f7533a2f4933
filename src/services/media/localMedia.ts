import {Image} from 'expo-image';
import type {MediaPlatform} from '../../platform/media';

/** Removes every draft file except `keptNames`. */
export async function removeDraftFiles(
  {files}: MediaPlatform,
  keptNames: string[] = [],
): Promise<void> {
  const names = await files.listNames();
  await Promise.all(
    names
      .filter(name => !keptNames.includes(name))
      .map(name => files.removeFile(name)),
  );
}

/** Removes the draft files and the cached photos of a user who has left this device. */
export async function eraseLocalMedia(media: MediaPlatform): Promise<void> {
  await Promise.all([
    removeDraftFiles(media),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
