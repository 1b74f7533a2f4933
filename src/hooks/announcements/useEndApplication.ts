import {useTranslation} from 'react-i18next';
import {useClubCommand} from '../clubs/useClubCommand';
import type {Action} from '../core/useAction';

const COMMAND_BY_EVENT = {
  withdraw: 'withdrawApplication',
  decline: 'declineOffer',
  reject: 'rejectApplication',
} as const;

/** Ends an application with `event` after a confirmation. */
export function useEndApplication(
  event: keyof typeof COMMAND_BY_EVENT,
): Action<{applicationId: string}> {
  const {t} = useTranslation();
  return useClubCommand(COMMAND_BY_EVENT[event], {
    confirmation: {
      title: t(`announcements.confirm.${event}.title`),
      message: t(`announcements.confirm.${event}.message`),
      confirmLabel: t(`announcements.actions.${event}`),
      isDestructive: true,
    },
  });
}
