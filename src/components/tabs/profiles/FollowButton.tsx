import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useFollow} from '../../../hooks/profiles/useFollow';
import {joinDetails} from '../../../utils/formatProfile';
import Button from '../../ui/Button';

/** Renders nothing for a visitor or on one's own profile. */
export default function FollowButton({
  profile,
}: {
  profile: ProfileSummary;
}): ReactElement | null {
  const {t} = useTranslation();
  const follow = useFollow(profile);
  if (!follow) {
    return null;
  }
  const {isFollowing, isWaiting, toggleFollow} = follow;
  const label = t(
    isFollowing ? 'profiles.follow.following' : 'profiles.follow.follow',
  );
  return (
    <Button
      variant={isFollowing ? 'secondary' : 'primary'}
      size="small"
      icon={isWaiting ? Clock : undefined}
      label={label}
      accessibilityLabel={joinDetails(
        `${label}: ${profile.displayName}`,
        isWaiting && t('profiles.follow.waiting'),
      )}
      onPress={toggleFollow}
    />
  );
}
