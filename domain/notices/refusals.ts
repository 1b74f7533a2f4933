export type NoticesRefusalCode = never;
