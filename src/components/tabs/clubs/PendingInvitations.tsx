import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRosterInvitations} from '../../../hooks/clubs/useClub';
import {useCancelInvitation} from '../../../hooks/clubs/useRosterActions';
import Column from '../../ui/Column';
import IconButton from '../../ui/IconButton';
import SectionHeading from '../../ui/SectionHeading';
import RosterRow from './RosterRow';

/** The players whom the manager has invited. Renders nothing if there are none. */
export default function PendingInvitations(): ReactElement | null {
  const {t} = useTranslation();
  const players = useRosterInvitations().data ?? [];
  const cancel = useCancelInvitation();
  if (players.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeading
        title={t('clubs.invitations.pending')}
        count={players.length}
      />
      <View>
        {players.map(profile => (
          <RosterRow
            key={profile.userId}
            profile={profile}
            action={
              <IconButton
                icon={X}
                color="muted"
                label={`${t('clubs.invitations.cancel')}: ${profile.displayName}`}
                onPress={() => cancel.run({playerId: profile.userId})}
              />
            }
          />
        ))}
      </View>
    </Column>
  );
}
