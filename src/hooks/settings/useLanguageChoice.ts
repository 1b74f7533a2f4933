import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '../../../domain/language';
import {
  readLanguage,
  readLanguageChoice,
  saveLanguageChoice,
} from '../../services/settings/language';
import {
  getSettingsResource,
  saveSettings,
} from '../../services/settings/resources';
import {useAccount} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {useIsOnline} from '../core/useIsOnline';
import {useLanguage} from '../core/useLanguage';
import {usePlatform} from '../core/usePlatform';
import {useSettings} from './useSettings';

const QUERY_KEY = ['languageChoice'];

interface LanguageChoice {
  /** Null follows the device. */
  choice: Language | null;
  selectChoice(choice: Language | null): void;
}

export function useLanguageChoice(): LanguageChoice {
  const {i18n} = useTranslation();
  const platform = usePlatform();
  const {showRefusal} = useFeedback();
  const {data = null} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readLanguageChoice(platform),
  });
  const {run} = useAction(
    async (_platform, choice: Language | null) => {
      await saveLanguageChoice(platform, choice);
      await i18n.changeLanguage(await readLanguage(platform));
    },
    {invalidates: [QUERY_KEY], onRefusal: showRefusal},
  );
  return {choice: data, selectChoice: run};
}

/** Copies the app's language to the settings, where it selects the language of mail. Retries on reconnection. */
export function useMailLanguageSync(): void {
  const userId = useAccount().id;
  const language = useLanguage();
  const mailLanguage = useSettings().data?.language;
  const isOnline = useIsOnline();
  const {run} = useAction(
    platform => saveSettings(platform, userId, {language}),
    {
      invalidates: [getSettingsResource(userId).key],
    },
  );
  const saveLanguage = useEffectEvent(() => run());
  useEffect(() => {
    if (isOnline && mailLanguage !== undefined && mailLanguage !== language) {
      saveLanguage();
    }
  }, [isOnline, language, mailLanguage]);
}
