import type {NoticeItem} from '../../domain/notices/types';

/** Android reports `denied` also before the user has been asked. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** It holds ids only, so no name or text passes through a gateway. */
export interface PushMessage {
  noticeId: string;
  recipientId: string;
}

export interface PushGateway {
  /** Asks for permission if needed, and returns the device's token or null. */
  register(): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  permission(): Promise<PushPermission>;
}

export interface LocalNotice {
  item: NoticeItem;
  /** The translated topic, which also names the Android channel. */
  title: string;
  body: string;
}

/** The system's notification tray. */
export interface LocalNotices {
  displayNotice(notice: LocalNotice): Promise<void>;
  /** Removes the displayed notices with `noticeIds`, or all of them. */
  cancelNotices(noticeIds?: string[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  onPress(handler: (item: NoticeItem) => void): () => void;
  openSystemSettings(): Promise<void>;
}

export interface NoticesPlatform {
  pushGateway: PushGateway;
  localNotices: LocalNotices;
}
