import type {Language} from '../language';

/** settings/{userId}, written by its owner. */
export interface UserSettings {
  /** The language of mail to this user. */
  language: Language;
  shownInScouting: boolean;
  /** Who may send a message request. `following`: only users whom the owner follows. */
  requestsFrom: 'everyone' | 'following' | 'nobody';
}

export function createDefaultSettings(language: Language): UserSettings {
  return {language, shownInScouting: true, requestsFrom: 'everyone'};
}
