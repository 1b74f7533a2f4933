import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {useSuggestedPlayers} from '../../../hooks/profiles/useProfileLists';
import {commonStyles} from '../../../styles/commonStyles';
import Column from '../../ui/Column';
import ProfileRow from '../../ui/ProfileRow';
import SectionHeading from '../../ui/SectionHeading';
import Skeleton from '../../ui/Skeleton';
import FollowButton from './FollowButton';

/** Players to follow from the user's city. It pads itself, and renders nothing if there are none. */
export default function SuggestedPlayers(): ReactElement | null {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  const {data: players, refusal} = useSuggestedPlayers();
  if (!players && !refusal) {
    return <Skeleton rowCount={3} />;
  }
  if (!players?.length) {
    return null;
  }
  return (
    <Column gap="lg" style={commonStyles.padded}>
      <SectionHeading title={t('profiles.suggestions')} />
      {players.map(player => (
        <ProfileRow
          key={player.userId}
          profile={player}
          onPress={() => openProfile(player)}
          trailing={<FollowButton profile={player} />}
        />
      ))}
    </Column>
  );
}
