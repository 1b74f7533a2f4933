import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../../domain/profiles/types';
import {useHasBlocked} from '../../../hooks/blocks/useBlocks';
import {useActiveProfile} from '../../../hooks/profiles/useActiveProfile';
import ButtonRow from '../../ui/ButtonRow';
import EmptyState from '../../ui/EmptyState';
import Hint from '../../ui/Hint';
import EndorseButton from '../endorsements/EndorseButton';
import MessageRequestButton from '../messages/MessageRequestButton';
import FollowButton from './FollowButton';
import PlayerProfile from './PlayerProfile';
import SignInButton from './SignInButton';

export default function OtherPlayerProfile({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const viewer = useActiveProfile();
  const hasBlocked = useHasBlocked(profile.userId);
  if (hasBlocked) {
    return (
      <EmptyState
        icon={Ban}
        title={t('profiles.blocked.title')}
        message={t('profiles.blocked.message')}
      />
    );
  }
  return (
    <PlayerProfile profile={profile} isOwn={false}>
      {viewer ? (
        <ButtonRow>
          <FollowButton profile={profile} />
          <MessageRequestButton profile={profile} />
          <EndorseButton profile={profile} />
        </ButtonRow>
      ) : (
        <SignInButton />
      )}
      {viewer?.kind === 'club' && !viewer.isVerified && (
        <Hint icon={Info} text={t('refusals.endorserClubUnverified')} />
      )}
    </PlayerProfile>
  );
}
