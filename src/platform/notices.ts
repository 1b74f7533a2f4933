export type NoticesPlatform = Record<string, never>;
