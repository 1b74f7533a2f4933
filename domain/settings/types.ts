import type {Language} from '../language';
import type {NoticeTopic} from '../notices/types';

export const REQUEST_AUDIENCES = ['everyone', 'following', 'nobody'] as const;

/** settings/{userId}, written by its owner. */
export interface UserSettings {
  /** The language of mail to this user. */
  language: Language;
  shownInScouting: boolean;
  /** Who may send a message request. `following`: only users whom the owner follows. */
  requestsFrom: (typeof REQUEST_AUDIENCES)[number];
  /** Muting affects neither the inbox nor the badges. */
  mutedPushTopics: NoticeTopic[];
  mutedMailTopics: NoticeTopic[];
}

export function createDefaultSettings(language: Language): UserSettings {
  return {
    language,
    shownInScouting: true,
    requestsFrom: 'everyone',
    mutedPushTopics: [],
    mutedMailTopics: [],
  };
}
