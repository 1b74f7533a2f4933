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
