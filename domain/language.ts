export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns English for an English BCP 47 `locale`, and Turkish for any other. */
export function toLanguage(locale: string): Language {
  return /^en\b/i.test(locale) ? 'en' : 'tr';
}
