import {toLanguage, type Language} from '../../../domain/language';
import type {Platform} from '../../platform/types';

const LANGUAGE_STORAGE_KEY = 'language/v1';

/** Returns the language chosen in Settings, or null if the app follows the device. */
export async function readLanguageChoice({
  storage,
}: Platform): Promise<Language | null> {
  const choice = await storage.getItem(LANGUAGE_STORAGE_KEY);
  return choice === null ? null : toLanguage(choice);
}

export function saveLanguageChoice(
  {storage}: Platform,
  choice: Language | null,
): Promise<void> {
  return choice === null
    ? storage.removeItem(LANGUAGE_STORAGE_KEY)
    : storage.setItem(LANGUAGE_STORAGE_KEY, choice);
}

/** Returns the language chosen in Settings, or else the device's. */
export async function readLanguage(platform: Platform): Promise<Language> {
  return (await readLanguageChoice(platform)) ?? toLanguage(platform.locale);
}
