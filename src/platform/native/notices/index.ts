import type {NoticesPlatform} from '../../notices';
import type {FirebaseClients} from '../../types';

export function createNativeNotices(
  _firebase: FirebaseClients,
): NoticesPlatform {
  return {};
}
