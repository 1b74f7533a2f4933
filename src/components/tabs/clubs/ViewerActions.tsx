import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useAccountPhase} from '../../../hooks/accounts/useAccount';
import {spacing} from '../../../styles/tokens';
import Row from '../../ui/Row';
import MessageRequestButton from '../messages/MessageRequestButton';
import FollowButton from '../profiles/FollowButton';
import SignInButton from '../profiles/SignInButton';

export default function ViewerActions({
  club,
}: {
  club: ProfileSummary;
}): ReactElement {
  return useAccountPhase() === 'active' ? (
    <Row isWrapping style={styles.actions}>
      <View style={styles.followButton}>
        <FollowButton profile={club} />
      </View>
      <MessageRequestButton profile={club} />
    </Row>
  ) : (
    <SignInButton />
  );
}

const styles = StyleSheet.create({
  actions: {rowGap: spacing.sm},
  followButton: {flexGrow: 1},
});
