import {useTranslation} from 'react-i18next';
import {getProfilePath} from '../../../domain/profiles/profile';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {useAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';

export function useShareProfile(): (profile: ProfileSummary) => void {
  const {t} = useTranslation();
  const {showRefusal} = useFeedback();
  return useAction(
    ({shareSheet, publicUrl}, profile: ProfileSummary) =>
      shareSheet.shareText(
        t('profiles.shareMessage', {
          name: profile.displayName,
          url: `${publicUrl}/${getProfilePath(profile)}`,
        }),
      ),
    {onRefusal: showRefusal},
  ).run;
}
