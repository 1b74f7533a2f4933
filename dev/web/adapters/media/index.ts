import type {MediaPlatform} from '../../../../src/platform/media';
import type {FirebaseClients} from '../../../../src/platform/types';

export function createBrowserMedia(
  _firebase: FirebaseClients,
  _publicUrl: string,
): MediaPlatform {
  return {};
}
