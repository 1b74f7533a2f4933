export type ModerationRefusalCode = never;
