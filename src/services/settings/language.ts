import {toLanguage, type Language} from '../../../domain/language';
import type {Platform} from '../../platform/types';

export const LANGUAGE_STORAGE_KEY = 'language/v1';

/** Returns the language chosen in Settings, or else the device's. */
export async function readLanguage({
  storage,
  locale,
}: Platform): Promise<Language> {
  return toLanguage((await storage.getItem(LANGUAGE_STORAGE_KEY)) ?? locale);
}
