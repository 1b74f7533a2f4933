export type FeedRefusalCode = 'shareMediaRequired' | 'shareNotAvailable';
