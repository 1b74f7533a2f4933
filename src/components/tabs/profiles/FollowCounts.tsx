import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FOLLOW_DIRECTIONS,
  type Profile,
} from '../../../../domain/profiles/types';
import {useActiveProfile} from '../../../hooks/profiles/useActiveProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {formatDecimal} from '../../../utils/formatPoints';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

/** The two counts, which open their lists. A visitor cannot open them. */
export default function FollowCounts({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isVisitor = useActiveProfile() === null;
  const {userId, followerCount, followingCount} = profile;
  const counts = {
    followers: {
      count: followerCount,
      label: t('profiles.follow.followerCount', {count: followerCount}),
    },
    following: {
      count: followingCount,
      label: t('profiles.follow.followingCount'),
    },
  };
  return (
    <Row gap="md" isWrapping>
      {FOLLOW_DIRECTIONS.map(direction => (
        <Touchable
          key={direction}
          disabled={isVisitor}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('Follows', {userId, direction}),
            )
          }
          style={commonStyles.center}>
          <Typography variant="meta" color="muted">
            <Typography variant="metaStrong">
              {formatDecimal(counts[direction].count)}
            </Typography>{' '}
            {counts[direction].label}
          </Typography>
        </Touchable>
      ))}
    </Row>
  );
}
