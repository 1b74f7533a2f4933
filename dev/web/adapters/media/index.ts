import {createHttpMediaStore} from '../../../../src/platform/httpMediaStore';
import type {MediaPlatform} from '../../../../src/platform/media';
import {resizePhoto} from '../../../../src/platform/native/media/resizePhoto';
import type {FirebaseClients} from '../../../../src/platform/types';
import {camera} from './camera';
import {draftFiles, readBlob} from './draftFiles';
import {picker} from './picker';

/** A page cannot open the browser's site settings. */
async function openPermissionSettings(): Promise<void> {
  // eslint-disable-next-line no-alert
  window.alert(
    'Change the permission with the site settings button in the address bar.',
  );
}

export function createBrowserMedia(
  {auth}: FirebaseClients,
  publicUrl: string,
): MediaPlatform {
  return {
    store: createHttpMediaStore(auth, publicUrl, readBlob),
    files: draftFiles,
    picker,
    camera,
    resizePhoto,
    openPermissionSettings,
  };
}
