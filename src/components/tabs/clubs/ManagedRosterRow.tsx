import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RosterMember} from '../../../../domain/clubs/types';
import {useRemoveFromRoster} from '../../../hooks/clubs/useRosterActions';
import IconButton from '../../ui/IconButton';
import RosterRow from './RosterRow';

export default function ManagedRosterRow(member: RosterMember): ReactElement {
  const {t} = useTranslation();
  const {userId: playerId, displayName} = member.profile;
  const remove = useRemoveFromRoster(displayName);
  return (
    <RosterRow
      {...member}
      action={
        <IconButton
          icon={UserMinus}
          color="muted"
          label={`${t('clubs.roster.remove.action')}: ${displayName}`}
          onPress={() => remove.run({playerId})}
        />
      }
    />
  );
}
