/** Path prefixes of the links that open a page on `web` and a screen in the app. */
export const LINK_PREFIXES = {profile: 'p', club: 'c', match: 'm'} as const;

export type LinkTarget = keyof typeof LINK_PREFIXES;

/** Returns a path without a leading slash, such as "m/abc". */
export function getLinkPath(target: LinkTarget, id: string): string {
  return `${LINK_PREFIXES[target]}/${id}`;
}
