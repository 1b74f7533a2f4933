import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from './useFeedback';

/**
 * Asks before the screen closes with unsaved input. Returns a function that
 * turns the question off, to be called after a successful save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestConfirmation} = useFeedback();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const canClose =
      isDisabled.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabled.current = true;
  };
}
