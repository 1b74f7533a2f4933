import {Linking} from 'react-native';
import {createHttpMediaStore} from '../../httpMediaStore';
import type {MediaPlatform} from '../../media';
import type {FirebaseClients} from '../../types';
import {camera} from './camera';
import {draftFiles} from './draftFiles';
import {picker} from './picker';
import {resizePhoto} from './resizePhoto';

export function createNativeMedia(
  {auth}: FirebaseClients,
  publicUrl: string,
): MediaPlatform {
  return {
    // React Native reads a `{uri}` body natively, so the file never enters JavaScript memory.
    store: createHttpMediaStore(auth, publicUrl, async file => ({
      uri: await draftFiles.getUri(file),
    })),
    files: draftFiles,
    picker,
    camera,
    resizePhoto,
    openPermissionSettings: () => Linking.openSettings(),
  };
}
