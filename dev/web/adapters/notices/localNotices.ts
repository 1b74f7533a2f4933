import type {NoticeItem} from '../../../../domain/notices/types';
import type {LocalNotices} from '../../../../src/platform/notices';

export function createBrowserLocalNotices(): LocalNotices {
  const notifications = new Map<string, Notification>();
  const pressHandlers = new Set<(item: NoticeItem) => void>();
  const pageTitle = document.title;
  return {
    async displayNotice({item, title, body}) {
      const notification = new Notification(title, {body, tag: item.notice.id});
      notification.onclick = () =>
        pressHandlers.forEach(handler => handler(item));
      notifications.set(item.notice.id, notification);
    },
    async cancelNotices(noticeIds = [...notifications.keys()]) {
      for (const id of noticeIds) {
        notifications.get(id)?.close();
        notifications.delete(id);
      }
    },
    async setBadgeCount(count) {
      document.title = count > 0 ? `(${count}) ${pageTitle}` : pageTitle;
    },
    onPress(handler) {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },
    async openSystemSettings() {
      // A page cannot open the browser's site settings.
      // eslint-disable-next-line no-alert
      window.alert('Allow notifications in the site settings of your browser.');
    },
  };
}
