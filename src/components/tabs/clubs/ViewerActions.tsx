import type {ReactElement} from 'react';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useAccountPhase} from '../../../hooks/accounts/useAccount';
import ButtonRow from '../../ui/ButtonRow';
import MessageRequestButton from '../messages/MessageRequestButton';
import FollowButton from '../profiles/FollowButton';
import SignInButton from '../profiles/SignInButton';

export default function ViewerActions({
  club,
}: {
  club: ProfileSummary;
}): ReactElement {
  return useAccountPhase() === 'active' ? (
    <ButtonRow>
      <FollowButton profile={club} />
      <MessageRequestButton profile={club} />
    </ButtonRow>
  ) : (
    <SignInButton />
  );
}
