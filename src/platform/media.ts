export type MediaPlatform = Record<string, never>;
