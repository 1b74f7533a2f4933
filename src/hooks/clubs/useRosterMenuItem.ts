import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {getRosterStatusResource} from '../../services/clubs/resources';
import {useAccountPhase, useIsClubManager} from '../accounts/useAccount';
import {useResource} from '../core/useResource';
import {useClubCommand} from './useClubCommand';
import {useCancelInvitation, useRemoveFromRoster} from './useRosterActions';

interface RosterMenuItem {
  label: string;
  icon: typeof UserPlus;
  isDestructive?: boolean;
  onPress(): void;
}

/** Returns MenuSheet's item that invites or removes a player, or false unless a manager views a player. */
export function useRosterMenuItem({
  userId: playerId,
  kind,
  displayName,
}: ProfileSummary): RosterMenuItem | false {
  const {t} = useTranslation();
  const isActive = useAccountPhase() === 'active';
  const canManage = useIsClubManager() && isActive && kind === 'player';
  const {data: status} = useResource(
    canManage ? getRosterStatusResource(playerId) : null,
  );
  const invite = useClubCommand('inviteToRoster', {
    successMessage: t('clubs.invitations.sent'),
  });
  const cancel = useCancelInvitation();
  const remove = useRemoveFromRoster(displayName);

  switch (status) {
    case 'none':
      return {
        label: t('clubs.invitations.send'),
        icon: UserPlus,
        onPress: () => invite.run({playerId}),
      };
    case 'invited':
      return {
        label: t('clubs.invitations.cancel'),
        icon: UserX,
        onPress: () => cancel.run({playerId}),
      };
    case 'member':
      return {
        label: t('clubs.roster.remove.action'),
        icon: UserMinus,
        isDestructive: true,
        onPress: () => remove.run({playerId}),
      };
    default:
      return false;
  }
}
