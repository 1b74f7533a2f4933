import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import type {avatarSizes} from '../../../styles/tokens';
import Avatar from '../../ui/Avatar';
import IconCircle from '../../ui/IconCircle';

interface Props {
  /** Without a profile, an anonymous figure is drawn. */
  profile: ProfileSummary | null | undefined;
  size: keyof typeof avatarSizes;
}

export default function ParticipantAvatar({
  profile,
  size,
}: Props): ReactElement {
  return profile ? (
    <Avatar profile={profile} size={size} />
  ) : (
    <IconCircle icon={UserRound} size={size} />
  );
}
