export type MediaDependencies = Record<string, never>;

export const MEDIA_SECRETS: string[] = [];

export function createMediaDependencies(): MediaDependencies {
  return {};
}
