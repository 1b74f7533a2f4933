import type {MediaPlatform} from '../../media';
import type {FirebaseClients} from '../../types';

export function createNativeMedia(
  _firebase: FirebaseClients,
  _publicUrl: string,
): MediaPlatform {
  return {};
}
