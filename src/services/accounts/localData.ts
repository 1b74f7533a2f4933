import {Image} from 'expo-image';
import type {Platform} from '../../platform/types';
import {removeDraftFiles} from '../media/localMedia';
import {getMirrorKeyPrefix} from '../offline/mirror';
import {getUserKeyPrefix, removeByPrefix} from '../offline/storage';

/** Removes what the server can supply again: the mirror, cached photos and data exports. */
export async function eraseCachedData(
  {storage, shareSheet, crashReporter}: Platform,
  userId: string,
): Promise<void> {
  await removeByPrefix(storage, getMirrorKeyPrefix(userId));
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    shareSheet.removeSharedFiles(),
  ]).catch(crashReporter.reportError);
}

/** Removes the cached data, the drafts and their files. The user's session must be closed. */
export async function eraseLocalData(
  platform: Platform,
  userId: string,
): Promise<void> {
  await eraseCachedData(platform, userId);
  await removeByPrefix(platform.storage, getUserKeyPrefix(userId));
  await removeDraftFiles(platform.media).catch(
    platform.crashReporter.reportError,
  );
}
