import type {NoticesPlatform} from '../../../../src/platform/notices';

export function createBrowserNotices(): NoticesPlatform {
  return {};
}
