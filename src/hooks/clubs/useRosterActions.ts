import {useTranslation} from 'react-i18next';
import type {CommandAction} from '../core/useAction';
import {useClubCommand} from './useClubCommand';

export function useRemoveFromRoster(
  playerName: string,
): CommandAction<'removeFromRoster'> {
  const {t} = useTranslation();
  return useClubCommand('removeFromRoster', {
    successMessage: t('clubs.roster.remove.done'),
    confirmation: {
      title: t('clubs.roster.remove.title', {name: playerName}),
      message: t('clubs.roster.remove.message'),
      confirmLabel: t('clubs.roster.remove.action'),
      isDestructive: true,
    },
  });
}

export function useLeaveRoster(): CommandAction<'leaveRoster'> {
  const {t} = useTranslation();
  return useClubCommand('leaveRoster', {
    confirmation: {
      title: t('clubs.roster.leave.title'),
      message: t('clubs.roster.leave.message'),
      confirmLabel: t('clubs.roster.leave.action'),
      isDestructive: true,
    },
  });
}

export function useCancelInvitation(): CommandAction<'cancelRosterInvitation'> {
  const {t} = useTranslation();
  return useClubCommand('cancelRosterInvitation', {
    successMessage: t('clubs.invitations.cancelled'),
  });
}
