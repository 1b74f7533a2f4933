export type FeedRefusalCode = never;
