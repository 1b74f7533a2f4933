import {useTranslation} from 'react-i18next';
import {useFeedback} from '../core/useFeedback';
import {useSession} from './useSession';

/** Returns a function that signs out after a confirmation, which warns of unsent drafts. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const {outbox, signOutAndErase} = useSession();
  const {requestConfirmation} = useFeedback();
  return async () => {
    const count = outbox.getState().entries.length;
    const isConfirmed = await requestConfirmation({
      title: t('accounts.signOut.title'),
      message:
        count > 0
          ? t('accounts.signOut.unsentDrafts', {count})
          : t('accounts.signOut.message'),
      confirmLabel: t('accounts.signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await signOutAndErase();
    }
  };
}
