import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Profile} from '../../../../domain/profiles/types';
import {useHasBlocked} from '../../../hooks/blocks/useBlocks';
import {useActiveProfile} from '../../../hooks/profiles/useActiveProfile';
import {spacing} from '../../../styles/tokens';
import EmptyState from '../../ui/EmptyState';
import Hint from '../../ui/Hint';
import Row from '../../ui/Row';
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
        <Row isWrapping style={styles.actions}>
          <View style={styles.action}>
            <FollowButton profile={profile} />
          </View>
          <View style={styles.action}>
            <MessageRequestButton profile={profile} />
          </View>
          <View style={styles.action}>
            <EndorseButton profile={profile} />
          </View>
        </Row>
      ) : (
        <SignInButton />
      )}
      {viewer?.kind === 'club' && !viewer.isVerified && (
        <Hint icon={Info} text={t('refusals.endorserClubUnverified')} />
      )}
    </PlayerProfile>
  );
}

const styles = StyleSheet.create({
  actions: {rowGap: spacing.sm},
  action: {flexGrow: 1},
});
